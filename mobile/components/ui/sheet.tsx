import { useDeferredValue, useEffect, type ReactElement } from 'react'
import { Keyboard, Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { RevealInputContext } from '../layout/reveal-input-context'
import { SheetPanel, type SheetPanelProps } from './sheet-panel'

export interface SheetProps extends SheetPanelProps {
  isOpen: boolean
}

/** A bottom sheet. To show two at once, render the second among the children of the first. */
export function Sheet({ isOpen, ...panelProps }: SheetProps): ReactElement | null {
  // iOS refuses to present a Modal beside another. Opening one commit later than closing lets a
  // single event handler close one sheet and open its sibling.
  const isPresentable = useDeferredValue(isOpen, false)

  // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss()
  }, [isOpen])

  if (!isOpen || !isPresentable) return null

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      onRequestClose={() => panelProps.onClose()}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        {/* The sheet's inputs must not scroll the form that renders the sheet. */}
        <RevealInputContext value={null}>
          <SheetPanel {...panelProps} />
        </RevealInputContext>
      </GestureHandlerRootView>
    </Modal>
  )
}
