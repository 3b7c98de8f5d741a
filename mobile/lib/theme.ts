import { useSyncExternalStore } from 'react'
import { Appearance } from 'react-native'
import palettes from './colors.json'
import fontFamilies from './font-families.json'

export type ColorToken = keyof typeof palettes.light
export type Palette = Record<ColorToken, string>

/** Android cannot select a weight within a font loaded at run time, so each weight is a family. */
export const FONT_FAMILIES = fontFamilies

export const MOTION_DURATION_MS = 180

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener)
  return () => subscription.remove()
}

/** Subscribes once. react-native-web's useColorScheme resubscribes on each render and misses changes. */
export function useIsDark(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark')
}

/** Returns the current palette, for props that take a colour value instead of a class name. */
export function useColors(): Palette {
  return useIsDark() ? palettes.dark : palettes.light
}
