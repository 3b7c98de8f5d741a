import { use, useEffect, useId, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from './icon'
import { LinkButton } from './link-button'
import { Text } from './text'
import { ToastStateContext, useToastControls } from './toast-context'

// Clears the tab bar and the buttons of a pinned footer.
const BOTTOM_OFFSET_POINTS = 76
const TOP_OFFSET_POINTS = 8

// Only the action takes touches; the rest of the toast lets them reach the content below.
const styles = StyleSheet.create({
  toast: { pointerEvents: 'box-none' },
  message: { pointerEvents: 'none' },
})

/** A sheet covers the app's window, so each has its own outlet. The newest one shows the toast. */
export function ToastOutlet({ edge }: { edge: 'top' | 'bottom' }): ReactElement | null {
  const outletId = useId()
  const insets = useSafeAreaInsets()
  const { hideToast, registerOutlet } = useToastControls()
  const { toast, activeOutletId } = use(ToastStateContext)

  useEffect(() => registerOutlet(outletId), [outletId, registerOutlet])

  if (!toast || activeOutletId !== outletId) return null

  const { message, tone, action } = toast
  const position =
    edge === 'top'
      ? { top: insets.top + TOP_OFFSET_POINTS }
      : { bottom: insets.bottom + BOTTOM_OFFSET_POINTS }

  return (
    <View
      className="absolute left-4 right-4 min-h-12 flex-row items-center gap-4 rounded-control bg-foreground px-4 py-3"
      style={[styles.toast, position]}
    >
      <View className="flex-1 flex-row items-center gap-2" style={styles.message}>
        <Icon
          name={tone === 'error' ? 'alert-circle' : 'checkmark-circle'}
          color="primary-foreground"
        />
        <Text role="alert" color="primary-foreground" className="flex-1">
          {message}
        </Text>
      </View>
      {action && (
        <LinkButton
          label={action.label}
          color="primary-foreground"
          onPress={() => {
            hideToast()
            action.onPress()
          }}
        />
      )}
    </View>
  )
}
