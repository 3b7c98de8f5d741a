import { useMemo } from 'react'
import { useAccount } from '@/features/account/account-context'
import type { DateRange } from '@/lib/work-date'
import { useStoredEntries } from '../use-stored-entries'
import { fetchArchivedEntries, omitStoredEntries } from './archived-entries'
import { useArchiveQuery, type ArchiveResult } from './use-archive-query'
import { useArchiveRange } from './use-archive-range'

/** Returns the stored entries in `range` at once, and adds archived ones when they arrive. */
export function useEntriesInRange(range: DateRange, isFetchEnabled: boolean = true): ArchiveResult {
  const { api, entryStore } = useAccount()
  const storedEntries = useStoredEntries(range)
  const archiveRange = useArchiveRange(range)
  const { entries: archivedEntries, archiveRequest } = useArchiveQuery(
    archiveRange,
    archiveRange ? () => fetchArchivedEntries(api, archiveRange) : null,
    isFetchEnabled,
  )

  const entries = useMemo(
    () => [...storedEntries, ...omitStoredEntries(archivedEntries, entryStore)],
    [storedEntries, archivedEntries, entryStore],
  )
  return { entries, archiveRequest }
}
