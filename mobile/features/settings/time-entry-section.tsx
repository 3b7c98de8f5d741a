import { router } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { Section } from '@/components/data/section'
import { SettingsRow } from '@/components/data/settings-row'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { useFirmSettings, useIsReadOnly, usePreferences } from '@/features/account/account-hooks'
import { createWorkSchedule } from '@/features/calendar/daily-goal'
import { TaskSheet } from '@/features/codes/task-sheet'
import { useCodes } from '@/features/codes/use-codes'
import { useValueLabels } from '@/features/entries/use-value-labels'
import { parseTimeOfDay } from '@/lib/time-of-day'
import { useFormatters } from '@/lib/use-formatters'
import { GoalSheet } from './goal-sheet'
import { convertTargetToHours } from './goal-text'
import { ReminderPermissionBanner } from './reminder-permission-banner'
import { ReminderSheet } from './reminder-sheet'
import { useUpdatePreferences } from './use-update-preferences'

type SheetName = 'defaultTask' | 'dailyGoal' | 'annualTarget' | 'reminder'

export function TimeEntrySection(): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const { formatTime } = useFormatters()
  const { formatDuration } = useValueLabels()
  const preferences = usePreferences()
  const { defaultTaskId, annualTargetMinutes, abbreviations, eveningReminderTime } = preferences
  const { dailyGoalMinutes } = createWorkSchedule(useFirmSettings(), preferences)
  const defaultTask = useCodes().getTask(defaultTaskId)
  const updatePreferences = useUpdatePreferences()
  const isReadOnly = useIsReadOnly()
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null)

  function createOpenHandler(sheet: SheetName): (() => void) | undefined {
    return isReadOnly ? undefined : () => setOpenSheet(sheet)
  }

  function closeSheet(): void {
    setOpenSheet(null)
  }

  return (
    <Section label={t('timeEntry.section')}>
      <ListGroup>
        <SettingsRow
          icon="pricetag-outline"
          label={t('timeEntry.defaultTask')}
          value={defaultTaskId ? defaultTask?.code : t('common:none')}
          description={defaultTask?.open === false ? t('timeEntry.defaultTaskClosed') : undefined}
          onPress={createOpenHandler('defaultTask')}
        />
        <SettingsRow
          icon="flag-outline"
          label={t('dailyGoal.title')}
          value={formatDuration(dailyGoalMinutes)}
          onPress={createOpenHandler('dailyGoal')}
        />
        <SettingsRow
          icon="trending-up-outline"
          label={t('annualTarget.title')}
          value={
            annualTargetMinutes
              ? t('annualTarget.value', { hours: convertTargetToHours(annualTargetMinutes) })
              : t('common:none')
          }
          onPress={createOpenHandler('annualTarget')}
        />
        <SettingsRow
          icon="text-outline"
          label={t('abbreviations.title')}
          value={abbreviations.length > 0 ? String(abbreviations.length) : t('common:none')}
          onPress={() => router.navigate('/abbreviations')}
        />
        <SettingsRow
          icon="notifications-outline"
          label={t('reminder.title')}
          value={
            eveningReminderTime
              ? formatTime(parseTimeOfDay(eveningReminderTime))
              : t('reminder.off')
          }
          onPress={createOpenHandler('reminder')}
        />
      </ListGroup>
      {openSheet !== 'reminder' && <ReminderPermissionBanner />}
      <TaskSheet
        isOpen={openSheet === 'defaultTask'}
        value={defaultTaskId}
        onChange={(taskId) => updatePreferences({ defaultTaskId: taskId })}
        onClose={closeSheet}
      />
      <SheetPresence>
        {(openSheet === 'dailyGoal' || openSheet === 'annualTarget') && (
          <GoalSheet goal={openSheet} onClose={closeSheet} />
        )}
      </SheetPresence>
      <ReminderSheet isOpen={openSheet === 'reminder'} onClose={closeSheet} />
    </Section>
  )
}
