import { getISODay } from 'date-fns/getISODay'
import { parseWorkDate, type WorkDate } from '@/lib/work-date'

export interface WorkSchedule {
  dailyGoalMinutes: number
  /** ISO weekday numbers; 1 is Monday. */
  workingDays: readonly number[]
  daysOff: ReadonlySet<WorkDate>
}

export function createWorkSchedule(
  firm: { dailyGoalMinutes: number; workingDays: readonly number[] },
  preferences: { dailyGoalMinutes: number | null; daysOff: readonly WorkDate[] },
): WorkSchedule {
  return {
    dailyGoalMinutes: preferences.dailyGoalMinutes ?? firm.dailyGoalMinutes,
    workingDays: firm.workingDays,
    daysOff: new Set(preferences.daysOff),
  }
}

/** Whether the firm works on the weekday of `date`, regardless of the user's days off. */
function isWorkingWeekday(date: WorkDate, schedule: WorkSchedule): boolean {
  return schedule.workingDays.includes(getISODay(parseWorkDate(date)))
}

/** Returns 0 for a day off and for a weekday on which the firm does not work. */
export function getDailyGoalMinutes(date: WorkDate, schedule: WorkSchedule): number {
  const hasGoal = isWorkingWeekday(date, schedule) && !schedule.daysOff.has(date)
  return hasGoal ? schedule.dailyGoalMinutes : 0
}

export function isDayShort(
  date: WorkDate,
  recordedMinutes: number,
  schedule: WorkSchedule,
): boolean {
  return recordedMinutes < getDailyGoalMinutes(date, schedule)
}
