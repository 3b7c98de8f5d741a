import { addHours } from 'date-fns/addHours'
import { parseISO } from 'date-fns/parseISO'
import { LONG_TIMER_HOURS } from '@/features/rules/entry-state'
import { isDayShort, type WorkSchedule } from '@/features/calendar/daily-goal'
import { addDaysToWorkDate, listWorkDates, toWorkDate, type WorkDate } from '@/lib/work-date'

/** Reminders are scheduled ahead, so that they also fire on days when the app is not opened. */
const REMINDER_DAY_COUNT = 14

/** Holds no client, matter or narrative text, because notifications appear on the lock screen. */
export type PlannedNotification =
  | { kind: 'timerRunning'; id: string; startedAt: Date }
  | { kind: 'longTimer'; id: string; at: Date }
  | { kind: 'eveningReminder'; id: string; at: Date; recordedMinutes: number; goalMinutes: number }

export interface NotificationPlanInput {
  now: Date
  /** The last start or resume of the running timer; null if no timer is running. */
  timerStartedAt: Date | null
  /** Local time of day as `HH:mm`; null disables the reminder. */
  eveningReminderTime: string | null
  minutesByDate: ReadonlyMap<WorkDate, number>
  schedule: WorkSchedule
}

/** Returns every notification that should be shown or scheduled at `input.now`. */
export function planNotifications(input: NotificationPlanInput): PlannedNotification[] {
  return [...planTimerNotifications(input), ...planEveningReminders(input)].filter(
    (notification) => notification.kind === 'timerRunning' || notification.at > input.now,
  )
}

export function listReminderDates(today: WorkDate): WorkDate[] {
  return listWorkDates({ from: today, to: addDaysToWorkDate(today, REMINDER_DAY_COUNT - 1) })
}

function planTimerNotifications({ timerStartedAt }: NotificationPlanInput): PlannedNotification[] {
  if (!timerStartedAt) return []
  return [
    { kind: 'timerRunning', id: 'timer-running', startedAt: timerStartedAt },
    { kind: 'longTimer', id: 'long-timer', at: addHours(timerStartedAt, LONG_TIMER_HOURS) },
  ]
}

function planEveningReminders(input: NotificationPlanInput): PlannedNotification[] {
  const { now, eveningReminderTime, minutesByDate, schedule } = input
  if (!eveningReminderTime) return []

  return listReminderDates(toWorkDate(now))
    .map((date) => ({ date, recordedMinutes: minutesByDate.get(date) ?? 0 }))
    .filter(({ date, recordedMinutes }) => isDayShort(date, recordedMinutes, schedule))
    .map(({ date, recordedMinutes }) => ({
      kind: 'eveningReminder',
      id: `evening-reminder-${date}`,
      at: parseISO(`${date}T${eveningReminderTime}`),
      recordedMinutes,
      goalMinutes: schedule.dailyGoalMinutes,
    }))
}
