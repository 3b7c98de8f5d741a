import { useCallback, useMemo } from 'react'
import { useAccount } from '@/features/account/account-context'
import { useEntryQuery } from '@/features/account/account-hooks'
import { fetchEarlierTimeEntry } from '@/features/entries/archive/archived-entries'
import { useArchiveQuery, type ArchiveRequest } from '@/features/entries/archive/use-archive-query'
import { useArchiveRange } from '@/features/entries/archive/use-archive-range'
import { useEntriesInRange } from '@/features/entries/archive/use-entries-in-range'
import { useToday } from '@/lib/use-today'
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
  const { from, to } = month
  const isPastMonth = to < useToday()
  const isArchivedMonth = useArchiveRange(month) !== null
  const { entries, archiveRequest } = useEntriesInRange(month)
  const earlierEntries = useEntryQuery(
    useCallback((queries) => selectEarlierTimeEntry(queries, from), [from]),
  )

  // If the store has no earlier time entry, the archive can still have one.
  const needsEarlierArchive = isPastMonth && earlierEntries.length === 0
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
  // A retained month must render offline, so it does not wait for `earlierArchive`.
  if (!isArchivedMonth) return { timesheet, archiveRequest: null }
  return { timesheet, archiveRequest: archiveRequest ?? earlierArchive.archiveRequest }
}
