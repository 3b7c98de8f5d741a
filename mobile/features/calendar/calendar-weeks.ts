import type { Day } from 'date-fns'
import { daysInWeek } from 'date-fns/constants'
import { getWeekRange, listWorkDates, type DateRange, type WorkDate } from '@/lib/work-date'

/** Returns the whole weeks that cover `range`, so the first and last can include dates outside it. */
export function listCalendarWeeks(range: DateRange, weekStartsOn: Day): WorkDate[][] {
  const dates = listWorkDates({
    from: getWeekRange(range.from, weekStartsOn).from,
    to: getWeekRange(range.to, weekStartsOn).to,
  })
  return Array.from({ length: dates.length / daysInWeek }, (_, weekIndex) =>
    dates.slice(weekIndex * daysInWeek, (weekIndex + 1) * daysInWeek),
  )
}
