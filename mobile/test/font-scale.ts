import { Dimensions } from 'react-native'

/** Sets the system text size for the rest of a test. `setup.ts` resets it before the next. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } })
}
