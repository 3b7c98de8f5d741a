import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { endOfYear } from 'date-fns/endOfYear'
import { formatISO } from 'date-fns/formatISO'
import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'
import type { Day } from 'date-fns'
import { startOfYear } from 'date-fns/startOfYear'

/** A calendar date as `YYYY-MM-DD`, with no time zone. Lexical order is chronological order. */
export type WorkDate = string

/** Both bounds are inclusive. */
export interface DateRange {
  from: WorkDate
  to: WorkDate
}

export const MIN_WORK_DATE: WorkDate = '2000-01-01'
export const MAX_WORK_DATE: WorkDate = '2099-12-31'

/** Returns the calendar date of `instant` in the phone's time zone. */
export function toWorkDate(instant: Date): WorkDate {
  return formatISO(instant, { representation: 'date' })
}

/** Returns the start of `workDate` in the phone's time zone. */
export function parseWorkDate(workDate: WorkDate): Date {
  return parseISO(workDate)
}

export function isWorkDate(value: unknown): value is WorkDate {
  return (
    typeof value === 'string' &&
    /^\d{4}-\d{2}-\d{2}$/.test(value) &&
    value >= MIN_WORK_DATE &&
    value <= MAX_WORK_DATE &&
    isValid(parseWorkDate(value))
  )
}

export function addDaysToWorkDate(workDate: WorkDate, dayCount: number): WorkDate {
  return toWorkDate(addDays(parseWorkDate(workDate), dayCount))
}

export function getWeekRange(workDate: WorkDate, weekStartsOn: Day): DateRange {
  const from = toWorkDate(startOfWeek(parseWorkDate(workDate), { weekStartsOn }))
  return { from, to: addDaysToWorkDate(from, 6) }
}

export function getMonthRange(workDate: WorkDate): DateRange {
  const date = parseWorkDate(workDate)
  return { from: toWorkDate(startOfMonth(date)), to: toWorkDate(endOfMonth(date)) }
}

/** Returns every date in `range` in ascending order; none if `from` is after `to`. */
export function listWorkDates({ from, to }: DateRange): WorkDate[] {
  if (from > to) return []
  return eachDayOfInterval({ start: parseWorkDate(from), end: parseWorkDate(to) }).map(toWorkDate)
}

export function isInRange(date: WorkDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to
}

export function addMonthsToWorkDate(workDate: WorkDate, monthCount: number): WorkDate {
  return toWorkDate(addMonths(parseWorkDate(workDate), monthCount))
}

export function getYearRange(workDate: WorkDate): DateRange {
  const date = parseWorkDate(workDate)
  return { from: toWorkDate(startOfYear(date)), to: toWorkDate(endOfYear(date)) }
}
