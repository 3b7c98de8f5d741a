import type { EntryQueries } from '@/features/sync/entry-queries'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { WorkDate } from '@/lib/work-date'

/** One earlier time entry is enough to move the timesheet's `startDate` before `date`. */
export function selectEarlierTimeEntry(queries: EntryQueries, date: WorkDate): LocalEntry[] {
  const earlierEntry = queries.findEntry((entry) => entry.kind === 'time' && entry.date < date)
  return earlierEntry ? [earlierEntry] : []
}
