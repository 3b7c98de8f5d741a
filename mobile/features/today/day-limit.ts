import type { FirmSettings } from '@tenths/api-client'
import { sumMinutesByDate } from '@/features/entries/entry-totals'
import { isOverDayLimit } from '@/features/rules/day-totals'
import type { LocalEntry } from '@/features/sync/local-entry'
import { compareText } from '@/lib/compare-text'
import type { WorkDate } from '@/lib/work-date'

export interface DayOverLimit {
  date: WorkDate
  totalMinutes: number
}

/** Lists the dates above `maxDayHours` that have time the user can still correct, latest first. */
export function listDaysOverLimit(
  entries: readonly LocalEntry[],
  firm: Pick<FirmSettings, 'maxDayHours'>,
): DayOverLimit[] {
  const editableDates = new Set(
    entries.filter((entry) => entry.kind === 'time' && entry.isEditable).map((entry) => entry.date),
  )
  return [...sumMinutesByDate(entries.filter((entry) => editableDates.has(entry.date)))]
    .map(([date, totalMinutes]) => ({ date, totalMinutes }))
    .filter(({ totalMinutes }) => isOverDayLimit(totalMinutes, firm))
    .sort((first, second) => compareText(second.date, first.date))
}
