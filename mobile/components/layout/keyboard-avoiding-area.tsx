import type { ReactElement, ReactNode } from 'react'
import { KeyboardAvoidingView } from 'react-native'

interface KeyboardAvoidingAreaProps {
  /** The height of the empty space that ends `children`, which the keyboard may cover. */
  bottomInset: number
  children: ReactNode
}

/**
 * Shrinks a full-screen area to the space above the keyboard. Edge-to-edge Android does not resize
 * the window, so it needs padding just as iOS does.
 */
export function KeyboardAvoidingArea({
  bottomInset,
  children,
}: KeyboardAvoidingAreaProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      className="flex-1"
    >
      {children}
    </KeyboardAvoidingView>
  )
}
