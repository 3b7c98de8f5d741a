import { useCallback, useMemo } from 'react'
import { useEntryQuery } from '@/features/account/account-hooks'
import {
  useEntriesInRange,
  type ArchiveRequest,
} from '@/features/entries/archive/use-entries-in-range'
import type { EntryQueries } from '@/features/sync/entry-queries'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { DateRange, WorkDate } from '@/lib/work-date'
import type { Timesheet } from './timesheet'
import { useTimesheet } from './use-timesheet'

interface MonthTimesheet {
  timesheet: Timesheet
  /** Null once `timesheet` covers the whole month. */
  archiveRequest: ArchiveRequest | null
}

export function useMonthTimesheet({ from, to }: DateRange): MonthTimesheet {
  const { entries, archiveRequest } = useEntriesInRange({ from, to })
  const earlierEntries = useEntryQuery(
    useCallback((queries) => selectEarlierTimeEntry(queries, from), [from]),
  )
  const timesheet = useTimesheet(
    useMemo(() => [...earlierEntries, ...entries], [earlierEntries, entries]),
  )
  return { timesheet, archiveRequest }
}

/** One earlier time entry is enough to move the timesheet's `startDate` before `date`. */
function selectEarlierTimeEntry(queries: EntryQueries, date: WorkDate): LocalEntry[] {
  const earlierEntry = queries.findEntry((entry) => entry.kind === 'time' && entry.date < date)
  return earlierEntry ? [earlierEntry] : []
}
