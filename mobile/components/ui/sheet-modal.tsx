import {
  createContext,
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { RevealInputContext } from '../layout/reveal-input-context'

interface SheetModalProps {
  title: string
  onRequestClose(): void
  children: ReactNode
}

type SetNestedSheet = (sheet: SheetModalProps | null) => void

const NestedSheetContext = createContext<SetNestedSheet | null>(null)

/**
 * Shows a sheet above the app. A sheet inside another shares its Modal: iOS does not dismiss a
 * Modal that is presenting a second one, so unmounting both would leave the screen blocked.
 */
export function SheetModal(props: SheetModalProps): ReactElement {
  const setNestedSheet = use(NestedSheetContext)
  if (!setNestedSheet) return <HostModal {...props} />
  return <NestedSheetPortal sheet={props} setNestedSheet={setNestedSheet} />
}

function HostModal(sheet: SheetModalProps): ReactElement {
  const [nestedSheet, setNestedSheet] = useState<SheetModalProps | null>(null)
  const { title, onRequestClose } = nestedSheet ?? sheet

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onRequestClose}
    >
      {/* On Android a Modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        {/* The sheet's inputs must not scroll the form that renders the sheet. */}
        <RevealInputContext value={null}>
          <View aria-hidden={nestedSheet !== null} collapsable={false} className="flex-1">
            <NestedSheetContext value={setNestedSheet}>{sheet.children}</NestedSheetContext>
          </View>
          {nestedSheet && <View style={StyleSheet.absoluteFill}>{nestedSheet.children}</View>}
        </RevealInputContext>
      </GestureHandlerRootView>
    </Modal>
  )
}

interface NestedSheetPortalProps {
  sheet: SheetModalProps
  setNestedSheet: SetNestedSheet
}

function NestedSheetPortal({ sheet, setNestedSheet }: NestedSheetPortalProps): null {
  useLayoutEffect(() => {
    setNestedSheet(sheet)
    return () => setNestedSheet(null)
  }, [sheet, setNestedSheet])
  return null
}
