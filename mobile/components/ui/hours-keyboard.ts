import { Platform } from 'react-native'

/** The decimal pads lack the colon and the letters of `1:15` and `30m`; these open on digits too. */
export const HOURS_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
} as const)
