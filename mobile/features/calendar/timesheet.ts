import type { EntryInput } from '@tenths/api-client'
import { sumMinutesByDate } from '@/features/entries/entry-totals'
import { listWorkDates, type DateRange, type WorkDate } from '@/lib/work-date'
import { getDailyGoalMinutes, isDayShort, type WorkSchedule } from './daily-goal'

export interface Timesheet {
  minutesByDate: ReadonlyMap<WorkDate, number>
  schedule: WorkSchedule
  today: WorkDate
  /** The date of the first time entry, or `today`. No earlier date counts against the goal. */
  startDate: WorkDate
}

export interface DaySummary {
  date: WorkDate
  recordedMinutes: number
  goalMinutes: number
  /** The shortfall of a completed day. It is 0 today, because the day is still in progress. */
  missingMinutes: number
  /** Whether the date has a goal and lies between `startDate` and `today`, inclusive. */
  isGoalDue: boolean
  isDayOff: boolean
  isToday: boolean
}

/** The totals stop at `today`, unless the period begins after it. */
export interface PeriodSummary {
  days: DaySummary[]
  recordedMinutes: number
  goalMinutes: number
}

export function createTimesheet(
  entries: readonly EntryInput[],
  schedule: WorkSchedule,
  today: WorkDate,
): Timesheet {
  const minutesByDate = sumMinutesByDate(entries)
  const startDate = [...minutesByDate.keys()].reduce(
    (earliestDate, date) => (date < earliestDate ? date : earliestDate),
    today,
  )
  return { minutesByDate, schedule, today, startDate }
}

export function summarizeDay(date: WorkDate, timesheet: Timesheet): DaySummary {
  const { minutesByDate, schedule, today, startDate } = timesheet
  const recordedMinutes = minutesByDate.get(date) ?? 0
  const goalMinutes = getDailyGoalMinutes(date, schedule)
  const isGoalDue = goalMinutes > 0 && date >= startDate && date <= today
  const isShort = isGoalDue && date < today && isDayShort(date, recordedMinutes, schedule)
  return {
    date,
    recordedMinutes,
    goalMinutes,
    missingMinutes: isShort ? goalMinutes - recordedMinutes : 0,
    isGoalDue,
    isDayOff: schedule.daysOff.has(date),
    isToday: date === today,
  }
}

export function summarizePeriod(range: DateRange, timesheet: Timesheet): PeriodSummary {
  const days = listWorkDates(range).map((date) => summarizeDay(date, timesheet))
  const isFuture = range.from > timesheet.today
  return {
    days,
    recordedMinutes: days
      .filter((day) => isFuture || day.date <= timesheet.today)
      .reduce((total, day) => total + day.recordedMinutes, 0),
    goalMinutes: days
      .filter((day) => isFuture || day.isGoalDue)
      .reduce((total, day) => total + day.goalMinutes, 0),
  }
}
