import { usePathname, useSegments } from 'expo-router'
import { useState } from 'react'

/** `covered`: a stack screen is on top of the tabs. `inactive`: another tab is shown. */
type TabVisibility = 'visible' | 'covered' | 'inactive'

/** Returns the visibility of the tab that was shown when the caller mounted. */
export function useTabVisibility(): TabVisibility {
  const pathname = usePathname()
  const segments: string[] = useSegments()
  const [tabPathname] = useState(pathname)

  if (pathname === tabPathname) return 'visible'
  return segments.includes('(tabs)') ? 'inactive' : 'covered'
}
