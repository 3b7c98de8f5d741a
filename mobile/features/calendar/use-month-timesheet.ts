import { useCallback, useMemo } from 'react'
import { useEntryQuery } from '@/features/account/account-hooks'
import {
  useEntriesInRange,
  type ArchiveRequest,
} from '@/features/entries/archive/use-entries-in-range'
import type { DateRange } from '@/lib/work-date'
import { selectEarlierTimeEntry } from './earlier-time-entry'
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
