import { selectEarlierTimeEntry } from '@/features/calendar/earlier-time-entry'
import type { EntryQueries } from '@/features/sync/entry-queries'
import type { LocalEntry } from '@/features/sync/local-entry'
import { listWorkDates, type DateRange, type WorkDate } from '@/lib/work-date'

/**
 * Returns the entries of `week` and `today`, and one time entry from before `week` if any exists.
 * With that entry, a timesheet counts the whole week against the goal.
 */
export function selectWeekEntries(
  queries: EntryQueries,
  week: DateRange,
  today: WorkDate,
): LocalEntry[] {
  const dates = new Set([...listWorkDates(week), today])
  const entries = queries.listEntriesOnDates([...dates])
  // The earlier entry can be one of today's.
  return [...new Set([...selectEarlierTimeEntry(queries, week.from), ...entries])]
}

/** Returns every entry on the dates that have an open entry. */
export function selectEntriesOnOpenDates(queries: EntryQueries): LocalEntry[] {
  const dates = new Set(queries.listOpenEntries().map((entry) => entry.date))
  return queries.listEntriesOnDates([...dates])
}
