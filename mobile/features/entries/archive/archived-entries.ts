import type { ApiClient, EntryPage } from '@tenths/api-client'
import type { EntryQueries } from '@/features/sync/entry-queries'
import { convertServerEntry, type LocalEntry } from '@/features/sync/local-entry'
import { addDaysToWorkDate, MIN_WORK_DATE, type DateRange, type WorkDate } from '@/lib/work-date'

const PAGE_SIZE = 500
const EARLIER_ENTRY_PAGE_SIZE = 20

/** The archive is the set of released entries that are too old for the phone to retain. */
export const ARCHIVE_QUERY_KEY = ['archivedEntries'] as const

/** Returns the part of `range` before `retentionStartDate`, or null if there is none. */
export function getArchiveRange(range: DateRange, retentionStartDate: WorkDate): DateRange | null {
  if (range.from >= retentionStartDate) return null
  if (range.to < retentionStartDate) return range
  return { from: range.from, to: addDaysToWorkDate(retentionStartDate, -1) }
}

/** Reads every page, because totals cover the whole range and pages are not in date order. */
export async function fetchArchivedEntries(
  api: Pick<ApiClient, 'listEntries'>,
  range: DateRange,
): Promise<LocalEntry[]> {
  const entriesById = new Map<string, LocalEntry>()
  let page: EntryPage | undefined
  do {
    page = await api.listEntries({
      ...range,
      status: 'released',
      limit: PAGE_SIZE,
      updatedSince: page?.cursor,
    })
    for (const entry of page.entries) entriesById.set(entry.id, convertServerEntry(entry))
  } while (page.hasMore)
  return [...entriesById.values()]
}

/** Returns one released time entry dated before `date`, if the server has any. */
export async function fetchEarlierTimeEntry(
  api: Pick<ApiClient, 'listEntries'>,
  date: WorkDate,
): Promise<LocalEntry[]> {
  let page: EntryPage | undefined
  do {
    page = await api.listEntries({
      from: MIN_WORK_DATE,
      to: date,
      status: 'released',
      limit: EARLIER_ENTRY_PAGE_SIZE,
      updatedSince: page?.cursor,
    })
    const earlierEntry = page.entries.find((entry) => entry.kind === 'time' && entry.date < date)
    if (earlierEntry) return [convertServerEntry(earlierEntry)]
  } while (page.hasMore)
  return []
}

/** A stored entry or tombstone replaces its archived copy, which sync does not update. */
export function omitStoredEntries(
  archivedEntries: readonly LocalEntry[],
  store: Pick<EntryQueries, 'hasRecord'>,
): LocalEntry[] {
  return archivedEntries.filter((entry) => !store.hasRecord(entry.id))
}
