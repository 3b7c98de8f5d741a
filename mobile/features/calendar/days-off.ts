import type { WorkDate } from '@/lib/work-date'

/** The API's limit on `Preferences.daysOff`. */
const MAX_DAYS_OFF = 2000

/** Adds or removes `date`. At `MAX_DAYS_OFF`, an addition evicts the oldest stored date. */
export function toggleDayOff(daysOff: readonly WorkDate[], date: WorkDate): WorkDate[] {
  if (daysOff.includes(date)) return daysOff.filter((dayOff) => dayOff !== date)
  const retainedDates = [...daysOff].sort().slice(-(MAX_DAYS_OFF - 1))
  return [...retainedDates, date].sort()
}
