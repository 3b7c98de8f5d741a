import { use, useEffect, useId, type ReactElement } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { Icon } from './icon'
import { LinkButton } from './link-button'
import { Text } from './text'
import { ToastStateContext, useToastControls } from './toast-context'

// Only the action takes touches; the rest of the toast lets them reach the content below.
const styles = StyleSheet.create({
  toast: { pointerEvents: 'box-none' },
  message: { pointerEvents: 'none' },
})

interface ToastOutletProps {
  position: { top: number } | { bottom: number }
  /** Shows a confirmation from before the outlet mounted. By default, mounting hides it. */
  keepsConfirmation?: boolean
  onLayout?: ViewProps['onLayout']
}

/** Each screen and sheet has an outlet. The last one mounted is on top, so it shows the toast. */
export function ToastOutlet({
  position,
  keepsConfirmation = false,
  onLayout,
}: ToastOutletProps): ReactElement | null {
  const outletId = useId()
  const { hideToast, hideConfirmation, registerOutlet } = useToastControls()
  const { toast, activeOutletId } = use(ToastStateContext)

  useEffect(() => registerOutlet(outletId), [outletId, registerOutlet])
  useEffect(() => {
    if (!keepsConfirmation) hideConfirmation()
  }, [keepsConfirmation, hideConfirmation])

  if (!toast || activeOutletId !== outletId) return null

  const { message, tone, action } = toast

  return (
    <View
      className="absolute left-4 right-4 my-2 min-h-12 flex-row items-center gap-4 rounded-control bg-foreground px-4 py-3"
      style={[styles.toast, position]}
      onLayout={onLayout}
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
            hideToast(toast)
            action.onPress()
          }}
        />
      )}
    </View>
  )
}
