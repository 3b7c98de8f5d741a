import type { EntryInput } from '@tenths/api-client'
import { sumMinutes } from '@/features/rules/day-totals'
import { MINUTES_IN_TENTH } from '@/features/rules/hours'
import { getYearRange, isInRange, listWorkDates, type WorkDate } from '@/lib/work-date'
import { getDailyGoalMinutes, type WorkSchedule } from './daily-goal'

/** Sums billable time from 1 January to `today`, inclusive. */
export function sumBillableMinutesToDate(entries: readonly EntryInput[], today: WorkDate): number {
  const range = { from: getYearRange(today).from, to: today }
  return sumMinutes(
    entries.filter(
      (entry) => entry.kind === 'time' && entry.billable && isInRange(entry.date, range),
    ),
  )
}

/**
 * Spreads `remainingMinutes` over the year's working days from `today` on, rounded up to a tenth of
 * an hour. Returns null if no working day is left.
 */
export function calculateRequiredDailyMinutes(
  remainingMinutes: number,
  today: WorkDate,
  schedule: WorkSchedule,
): number | null {
  const workingDayCount = listWorkDates({ from: today, to: getYearRange(today).to }).filter(
    (date) => getDailyGoalMinutes(date, schedule) > 0,
  ).length
  if (workingDayCount === 0) return null
  return Math.ceil(remainingMinutes / workingDayCount / MINUTES_IN_TENTH) * MINUTES_IN_TENTH
}
