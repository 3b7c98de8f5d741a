import { router, useNavigation, useRoute } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'

interface BlockedNavigation {
  /** Repeats the navigation that was blocked; null if there is none. */
  resumeNavigation: (() => void) | null
  cancelNavigation: () => void
}

/** While `isBlocking`, intercepts the header's Back, Android's Back and the iOS back swipe. */
export function useBlockedNavigation(isBlocking: boolean): BlockedNavigation {
  const navigation = useNavigation()
  const route = useRoute()
  const [blocked, setBlocked] = useState<{ resume: () => void } | null>(null)

  function dismissCoveringScreens(): void {
    const routes = navigation.getState()?.routes ?? []
    const coveringCount = routes.length - 1 - routes.findIndex(({ key }) => key === route.key)
    if (coveringCount > 0) router.dismiss(coveringCount)
  }

  usePreventRemove(isBlocking, ({ data }) => {
    // The user has to see the input that the confirmation is about.
    dismissCoveringScreens()
    setBlocked({ resume: () => navigation.dispatch(data.action) })
  })

  return { resumeNavigation: blocked?.resume ?? null, cancelNavigation: () => setBlocked(null) }
}
