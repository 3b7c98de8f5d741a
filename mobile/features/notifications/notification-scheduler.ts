import { useCallback, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  useEntryQuery,
  useFirmSettings,
  useIsReadOnly,
  usePreferences,
} from '@/features/account/account-hooks'
import { createWorkSchedule } from '@/features/calendar/daily-goal'
import { sumMinutesByDate } from '@/features/entries/entry-totals'
import { useRunningTimer } from '@/features/timers/use-running-timer'
import { useFormatters } from '@/lib/use-formatters'
import { useToday } from '@/lib/use-today'
import { useServices } from '@/services/services-context'
import { listReminderDates, planNotifications } from './notification-plan'
import { buildNotification } from './notification-text'
import { createNotificationUpdater } from './notification-updater'
import { useNotificationPermission } from './use-notification-permission'

/** Schedules notifications from the stores. As a hook it would re-render the layout on each change. */
export function NotificationScheduler(): null {
  const { t } = useTranslation('notifications')
  const { clock, crashReporter, notifications } = useServices()
  const { formatTime } = useFormatters()
  const { permission, requestPermission } = useNotificationPermission()
  const [updateNotifications] = useState(() => createNotificationUpdater(notifications))
  const today = useToday()
  const entries = useEntryQuery(
    useCallback((queries) => queries.listEntriesOnDates(listReminderDates(today)), [today]),
  )
  const firm = useFirmSettings()
  const preferences = usePreferences()
  const eveningReminderTime = useIsReadOnly() ? null : preferences.eveningReminderTime
  const timerStartedAt = useRunningTimer()?.startedAt
  const hasNotifications = Boolean(timerStartedAt ?? eveningReminderTime)
  const shouldRequestPermission = permission === 'undetermined' && hasNotifications

  useEffect(() => {
    if (shouldRequestPermission) void requestPermission()
  }, [requestPermission, shouldRequestPermission])

  // Every input of the plan causes a render, and an unchanged plan reaches no native call.
  useEffect(() => {
    if (!permission) return
    const plan = planNotifications({
      now: clock(),
      timerStartedAt: timerStartedAt ? new Date(timerStartedAt) : null,
      eveningReminderTime,
      minutesByDate: sumMinutesByDate(entries),
      schedule: createWorkSchedule(firm, preferences),
    })
    // Revoking permission cancels nothing, so an outdated notification could fire once it is restored.
    const expected =
      permission === 'granted'
        ? plan.map((planned) => buildNotification(planned, t, formatTime))
        : []
    updateNotifications(expected).catch(crashReporter.recordError)
  })

  return null
}
