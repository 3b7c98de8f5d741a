import { getISODay, parseISO } from 'date-fns'

export interface WorkSchedule {
  dailyGoalMinutes: number
  /** ISO weekday numbers; 1 is Monday. */
  workingDays: readonly number[]
  daysOff: ReadonlySet<string>
}

export function createWorkSchedule(
  firm: { dailyGoalMinutes: number; workingDays: readonly number[] },
  preferences: { dailyGoalMinutes: number | null; daysOff: readonly string[] },
): WorkSchedule {
  return {
    dailyGoalMinutes: preferences.dailyGoalMinutes ?? firm.dailyGoalMinutes,
    workingDays: firm.workingDays,
    daysOff: new Set(preferences.daysOff),
  }
}

/** Whether the firm works on the weekday of `date`, regardless of the user's days off. */
export function isWorkingWeekday(date: string, schedule: WorkSchedule): boolean {
  return schedule.workingDays.includes(getISODay(parseISO(date)))
}

/** Returns 0 for a day off and for a weekday on which the firm does not work. */
export function getDailyGoalMinutes(date: string, schedule: WorkSchedule): number {
  const hasGoal = isWorkingWeekday(date, schedule) && !schedule.daysOff.has(date)
  return hasGoal ? schedule.dailyGoalMinutes : 0
}

export function isDayShort(date: string, recordedMinutes: number, schedule: WorkSchedule): boolean {
  return recordedMinutes < getDailyGoalMinutes(date, schedule)
}
