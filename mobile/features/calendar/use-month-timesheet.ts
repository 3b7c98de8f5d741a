import { useCallback, useMemo } from 'react'
import { useAccount } from '@/features/account/account-context'
import { useEntryQuery } from '@/features/account/account-hooks'
import { fetchEarlierTimeEntry } from '@/features/entries/archive/archived-entries'
import { useArchiveQuery, type ArchiveRequest } from '@/features/entries/archive/use-archive-query'
import { useArchiveRange } from '@/features/entries/archive/use-archive-range'
import { useEntriesInRange } from '@/features/entries/archive/use-entries-in-range'
import type { DateRange } from '@/lib/work-date'
import { selectEarlierTimeEntry } from './earlier-time-entry'
import type { Timesheet } from './timesheet'
import { useTimesheet } from './use-timesheet'

interface MonthTimesheet {
  timesheet: Timesheet
  /** Null once `timesheet` covers the whole month. */
  archiveRequest: ArchiveRequest | null
}

export function useMonthTimesheet(month: DateRange): MonthTimesheet {
  const { api } = useAccount()
  const { from } = month
  const { entries, archiveRequest } = useEntriesInRange(month)
  const earlierEntries = useEntryQuery(
    useCallback((queries) => selectEarlierTimeEntry(queries, from), [from]),
  )

  // Only the server has the released entries that precede an archived month.
  const needsEarlierArchive = useArchiveRange(month) !== null && earlierEntries.length === 0
  const earlierArchive = useArchiveQuery(
    { before: from },
    needsEarlierArchive ? () => fetchEarlierTimeEntry(api, from) : null,
    archiveRequest === null,
  )

  const timesheet = useTimesheet(
    useMemo(
      () => [...earlierArchive.entries, ...earlierEntries, ...entries],
      [earlierArchive.entries, earlierEntries, entries],
    ),
  )
  return { timesheet, archiveRequest: archiveRequest ?? earlierArchive.archiveRequest }
}
