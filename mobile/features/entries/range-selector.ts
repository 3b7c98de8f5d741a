import type { EntryQueries } from '@/features/sync/entry-queries'
import type { LocalEntry } from '@/features/sync/local-entry'
import { addDaysToWorkDate, isInRange, listWorkDates, type DateRange } from '@/lib/work-date'

/** A longer range covers most of the stored entries, so a scan is faster than a lookup per date. */
const MAX_INDEXED_DAY_COUNT = 366

/** Returns a selector for `useEntryQuery` that lists the stored entries in `range`. */
export function createRangeSelector(range: DateRange): (queries: EntryQueries) => LocalEntry[] {
  if (range.to >= addDaysToWorkDate(range.from, MAX_INDEXED_DAY_COUNT)) {
    return (queries) => queries.getSnapshot().filter((entry) => isInRange(entry.date, range))
  }
  const dates = listWorkDates(range)
  return (queries) => queries.listEntriesOnDates(dates)
}
