import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { usePreferences } from '@/features/account/account-hooks'
import { useNotificationPermission } from '@/features/notifications/use-notification-permission'
import { useServices } from '@/services/services-context'

/** The reminder follows the user to a new phone, but the notification permission does not. */
export function ReminderPermissionBanner(): ReactElement | null {
  const { t } = useTranslation('settings')
  const { notifications, crashReporter } = useServices()
  const { eveningReminderTime } = usePreferences()
  const { permission, requestPermission } = useNotificationPermission()
  if (!eveningReminderTime || !permission || permission === 'granted') return null

  function openSettings(): void {
    notifications.openSettings().catch(crashReporter.recordError)
  }

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('reminder.permissionNeeded')}
      action={{
        label: t('reminder.allow'),
        onPress: permission === 'denied' ? openSettings : requestPermission,
      }}
    />
  )
}
