import { useMemo } from 'react'
import type { ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const TAB_BAR_HEIGHT = 56

/** A screen that hides the tab bar restores it with this style. */
export function useTabBarStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets()
  return useMemo(() => ({ height: TAB_BAR_HEIGHT + bottom, elevation: 0 }), [bottom])
}
