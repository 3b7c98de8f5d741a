import { useDeferredValue, useEffect, type ReactElement } from 'react'
import { Keyboard, Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { RevealInputContext } from '../layout/reveal-input-context'
import { SheetDismissContext } from './sheet-dismiss-context'
import { SheetPanel, type SheetContentProps } from './sheet-panel'
import { useSheetMotion } from './use-sheet-motion'

export interface SheetProps extends SheetContentProps {
  isOpen: boolean
  onClose(): void
}

/** A bottom sheet. To show two at once, render the second among the children of the first. */
export function Sheet({ isOpen, ...modalProps }: SheetProps): ReactElement | null {
  // iOS refuses to present a Modal beside another. Opening one commit later than closing lets a
  // single event handler close one sheet and open its sibling.
  const isPresentable = useDeferredValue(isOpen, false)

  // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
  useEffect(() => {
    if (isOpen) Keyboard.dismiss()
  }, [isOpen])

  return isOpen && isPresentable ? <SheetModal {...modalProps} /> : null
}

function SheetModal({ onClose, ...contentProps }: Omit<SheetProps, 'isOpen'>): ReactElement {
  const motion = useSheetMotion(onClose)

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={contentProps.title}
      onRequestClose={motion.dismissSheet}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        {/* The sheet's inputs must not scroll the form that renders the sheet. */}
        <RevealInputContext value={null}>
          <SheetDismissContext value={motion.dismissSheet}>
            <SheetPanel {...contentProps} motion={motion} />
          </SheetDismissContext>
        </RevealInputContext>
      </GestureHandlerRootView>
    </Modal>
  )
}
