import { addDays } from 'date-fns/addDays'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { parse } from 'date-fns/parse'

/** Whether a range of `HH:mm` times runs past midnight. */
export function isOvernightRange(startTime: string, endTime: string): boolean {
  return endTime < startTime
}

/**
 * Returns the seconds that elapse between two `HH:mm` times, the first of them on `startDay`.
 * It subtracts instants, so a daylight-saving change within the range is counted.
 */
export function calculateRangeSeconds(startDay: Date, startTime: string, endTime: string): number {
  const endDay = isOvernightRange(startTime, endTime) ? addDays(startDay, 1) : startDay
  const start = parse(startTime, 'HH:mm', startDay)
  const end = parse(endTime, 'HH:mm', endDay)
  // A start time that a clock change skips resolves to an hour later, which can be after the end.
  return Math.max(differenceInSeconds(end, start), 0)
}
