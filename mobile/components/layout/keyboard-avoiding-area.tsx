import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/**
 * Shrinks a full-screen area to the space above the keyboard. Edge-to-edge Android does not resize
 * the window, so it needs padding just as iOS does. The keyboard may cover the bottom inset.
 */
export function KeyboardAvoidingArea({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets()

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      className="flex-1"
    >
      {children}
    </KeyboardAvoidingView>
  )
}
