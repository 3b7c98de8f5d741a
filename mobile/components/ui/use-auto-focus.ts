import { useEffect, type RefObject } from 'react'
import { Platform, type TextInput } from 'react-native'

const ANDROID_FOCUS_DELAY_MS = 250

/**
 * Returns the value for the input's `autoFocus` prop. Android ignores a keyboard request until the
 * input's window has focus, which a sheet's window gains after it mounts, so there this hook
 * focuses the input itself.
 */
export function useAutoFocus(inputRef: RefObject<TextInput | null>, autoFocus: boolean): boolean {
  const isDelayed = autoFocus && Platform.OS === 'android'

  useEffect(() => {
    if (!isDelayed) return undefined
    const timeoutId = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [inputRef, isDelayed])

  return autoFocus && !isDelayed
}
