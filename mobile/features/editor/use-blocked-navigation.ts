import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'
import { Keyboard } from 'react-native'

interface BlockedNavigation {
  /** Repeats the navigation that was blocked; null if there is none. */
  resumeNavigation: (() => void) | null
  forgetNavigation: () => void
}

/** While `isBlocking`, holds back the header's Back, Android's Back and the iOS swipe alike. */
export function useBlockedNavigation(isBlocking: boolean): BlockedNavigation {
  const navigation = useNavigation()
  const [blocked, setBlocked] = useState<{ resume: () => void } | null>(null)

  usePreventRemove(isBlocking, ({ data }) => {
    Keyboard.dismiss()
    setBlocked({ resume: () => navigation.dispatch(data.action) })
  })

  return { resumeNavigation: blocked?.resume ?? null, forgetNavigation: () => setBlocked(null) }
}
