import { use, useDeferredValue, useEffect, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { useFrozenValue } from '@/lib/use-frozen-value'
import { SheetDismissContext } from './sheet-dismiss-context'
import { SheetModal } from './sheet-modal'
import { SheetPanel, type SheetContentProps } from './sheet-panel'
import { removeClosedSheets, SheetClosedContext, SheetPresence } from './sheet-presence'
import { useSheetMotion } from './use-sheet-motion'

export interface SheetProps extends SheetContentProps {
  isOpen: boolean
  /** Pass false to ignore the backdrop, a drag and Android Back. */
  isDismissible?: boolean
  onClose(): void
}

/** A bottom sheet. At most two show at once; render the second among the children of the first. */
export function Sheet({ isOpen, ...sheetProps }: SheetProps): ReactElement | null {
  // iOS refuses to present a Modal beside another, so this one mounts in a later commit than the
  // removal of a sibling that the same event handler closed.
  const isPresentable = useDeferredValue(isOpen, false)

  useEffect(() => {
    if (!isOpen) return
    removeClosedSheets()
    // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
    Keyboard.dismiss()
  }, [isOpen])

  return (
    <SheetPresence>{isOpen && isPresentable && <AnimatedSheet {...sheetProps} />}</SheetPresence>
  )
}

function AnimatedSheet(props: Omit<SheetProps, 'isOpen'>): ReactElement {
  const isClosed = use(SheetClosedContext)
  const { onClose, isDismissible = true, ...contentProps } = useFrozenValue(props, isClosed)
  const motion = useSheetMotion({ isClosed, isDismissible }, () => {
    if (!isClosed) onClose()
    removeClosedSheets()
  })

  return (
    <SheetModal title={contentProps.title} onRequestClose={motion.dismissSheet}>
      <SheetDismissContext value={motion.dismissSheet}>
        <SheetPanel {...contentProps} motion={motion} />
      </SheetDismissContext>
    </SheetModal>
  )
}
