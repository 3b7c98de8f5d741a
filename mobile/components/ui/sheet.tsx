import { use, useDeferredValue, useEffect, type ReactElement } from 'react'
import { Keyboard, Modal } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useFrozenValue } from '@/lib/use-frozen-value'
import { RevealInputContext } from '../layout/reveal-input-context'
import { SheetDismissContext } from './sheet-dismiss-context'
import { SheetPanel, type SheetContentProps } from './sheet-panel'
import { removeClosedSheets, SheetClosedContext, SheetPresence } from './sheet-presence'
import { useSheetMotion } from './use-sheet-motion'

export interface SheetProps extends SheetContentProps {
  isOpen: boolean
  onClose(): void
}

/** A bottom sheet. To show two at once, render the second among the children of the first. */
export function Sheet({ isOpen, ...modalProps }: SheetProps): ReactElement | null {
  // iOS refuses to present a Modal beside another, so this one mounts in a later commit than the
  // removal of a sibling that the same event handler closed.
  const isPresentable = useDeferredValue(isOpen, false)

  useEffect(() => {
    if (!isOpen) return
    removeClosedSheets()
    // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
    Keyboard.dismiss()
  }, [isOpen])

  return <SheetPresence>{isOpen && isPresentable && <SheetModal {...modalProps} />}</SheetPresence>
}

function SheetModal(props: Omit<SheetProps, 'isOpen'>): ReactElement {
  const isClosed = use(SheetClosedContext)
  const { onClose, ...contentProps } = useFrozenValue(props, isClosed)
  const motion = useSheetMotion(isClosed, () => {
    if (!isClosed) onClose()
    removeClosedSheets()
  })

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
