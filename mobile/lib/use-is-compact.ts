import { useWindowDimensions } from 'react-native'

/** Below this width, two fields or two buttons no longer fit side by side. */
export const TWO_COLUMN_MIN_WIDTH = 290

/** Returns whether the window is narrower than `minWidth` points at the user's text size. */
export function useIsCompact(minWidth: number = 360): boolean {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < minWidth
}
