import { useMemo } from 'react'
import { Platform, useWindowDimensions, type ViewStyle } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

const HEIGHT_WITHOUT_LABEL = 40
export const TAB_LABEL_LINE_HEIGHT = 16

/** A screen that hides the tab bar restores it with this style. */
export function useTabBarStyle(): ViewStyle {
  const { bottom } = useSafeAreaInsets()
  const { fontScale } = useWindowDimensions()
  // iOS does not scale tab labels; it shows them large on a long press.
  const labelScale = Platform.OS === 'android' ? fontScale : 1
  const height = HEIGHT_WITHOUT_LABEL + TAB_LABEL_LINE_HEIGHT * labelScale + bottom
  return useMemo(() => ({ height, elevation: 0 }), [height])
}
