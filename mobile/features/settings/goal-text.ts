import { minutesInDay, minutesInHour, secondsInMinute } from 'date-fns/constants'
import { parseHours } from '@/features/rules/parse-hours'

const MAX_ANNUAL_TARGET_HOURS = 366 * 24
const GROUPED_INTEGER = /^(\d{1,4}|\d[.,\s]\d{3})$/

/** Returns the minutes in `text`, or null unless it is a duration of 1 minute to 24 hours. */
export function parseDailyGoal(text: string): number | null {
  const seconds = parseHours(text, 1)
  if (seconds === null) return null
  const minutes = Math.ceil(seconds / secondsInMinute)
  return minutes <= minutesInDay ? minutes : null
}

/**
 * Returns the minutes in `text`, or null unless it is 1 to 8,784 whole hours. Fractions are refused
 * so that `1,800` and `1.800` have one meaning in every locale.
 */
export function parseAnnualTarget(text: string): number | null {
  if (!GROUPED_INTEGER.test(text.trim())) return null
  const hours = Number(text.replace(/\D/g, ''))
  return hours >= 1 && hours <= MAX_ANNUAL_TARGET_HOURS ? hours * minutesInHour : null
}

export function convertTargetToHours(minutes: number): number {
  return Math.round(minutes / minutesInHour)
}

export function formatAnnualTarget(minutes: number): string {
  return String(convertTargetToHours(minutes))
}
