import { sumMinutes } from '@/features/rules/day-totals'
import type { LocalEntry } from '@/features/sync/local-entry'
import { compareText } from '@/lib/compare-text'
import { groupByDate } from '@/lib/group-by-date'
import type { WorkDate } from '@/lib/work-date'

export type DayGroupItem =
  | { type: 'header'; key: string; date: WorkDate; totalMinutes: number }
  | { type: 'entry'; key: string; entry: LocalEntry; indexInDay: number; dayEntryCount: number }

/** The id breaks ties, so that rows keep their order when the store's order changes. */
export function sortNewestFirst(entries: readonly LocalEntry[]): LocalEntry[] {
  return [...entries].sort(
    (first, second) =>
      compareText(second.date, first.date) ||
      Date.parse(second.createdAt) - Date.parse(first.createdAt) ||
      compareText(first.id, second.id),
  )
}

/** Flattens `entries` for a virtualised list: each date's header, followed by its entries. */
export function groupByDay(entries: readonly LocalEntry[]): DayGroupItem[] {
  const entriesByDate = groupByDate(sortNewestFirst(entries))
  return [...entriesByDate].flatMap(([date, dayEntries]): DayGroupItem[] => [
    { type: 'header', key: date, date, totalMinutes: sumMinutes(dayEntries) },
    ...dayEntries.map((entry, indexInDay) => ({
      type: 'entry' as const,
      key: entry.id,
      entry,
      indexInDay,
      dayEntryCount: dayEntries.length,
    })),
  ])
}
