import type { TFunction } from 'i18next'
import { LONG_TIMER_HOURS } from '@/features/rules/entry-state'
import { formatHours } from '@/features/rules/hours'
import type { LocalNotification } from '@/services/services'
import type { PlannedNotification } from './notification-plan'

export function buildNotification(
  planned: PlannedNotification,
  t: TFunction<'notifications'>,
  formatTime: (instant: Date) => string,
): LocalNotification {
  const { id } = planned
  const title = t(`${planned.kind}.title`)

  switch (planned.kind) {
    case 'timerRunning':
      return { id, title, body: t('timerRunning.body', { time: formatTime(planned.startedAt) }) }
    case 'longTimer':
      return { id, title, at: planned.at, body: t('longTimer.body', { hours: LONG_TIMER_HOURS }) }
    case 'eveningReminder': {
      const hours = {
        recorded: formatHours(planned.recordedMinutes),
        goal: formatHours(planned.goalMinutes),
      }
      const body =
        planned.recordedMinutes > 0
          ? t('eveningReminder.body', hours)
          : t('eveningReminder.emptyBody')
      return { id, title, at: planned.at, body }
    }
  }
}
