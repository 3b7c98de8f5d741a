import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet } from '@/components/ui/sheet'
import { SwitchRow } from '@/components/ui/switch-row'
import { TimeField } from '@/components/ui/time-field'
import { usePreferences } from '@/features/account/account-hooks'
import { ReminderPermissionBanner } from './reminder-permission-banner'
import { useUpdatePreferences } from './use-update-preferences'

const DEFAULT_REMINDER_TIME = '18:00'

interface ReminderSheetProps {
  isOpen: boolean
  onClose: () => void
}

export function ReminderSheet({ isOpen, onClose }: ReminderSheetProps): ReactElement {
  const { t } = useTranslation('settings')
  const { eveningReminderTime } = usePreferences()
  const updatePreferences = useUpdatePreferences()

  function setReminderEnabled(isEnabled: boolean): void {
    void updatePreferences({ eveningReminderTime: isEnabled ? DEFAULT_REMINDER_TIME : null })
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('reminder.title')}
      description={t('reminder.description')}
    >
      <SwitchRow
        label={t('reminder.enable')}
        value={eveningReminderTime !== null}
        onValueChange={setReminderEnabled}
      />
      {eveningReminderTime !== null && (
        <TimeField
          label={t('reminder.time')}
          value={eveningReminderTime}
          onChange={(time) => updatePreferences({ eveningReminderTime: time })}
        />
      )}
      <ReminderPermissionBanner />
    </Sheet>
  )
}
