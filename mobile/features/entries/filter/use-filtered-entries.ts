import { useMemo } from 'react'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { ArchiveRequest } from '../archive/use-archive-query'
import { useEntriesInRange } from '../archive/use-entries-in-range'
import { searchEntries } from './search-entries'
import { countByStatus, filterByStatus, includesReleased, type StatusCounts } from './status-filter'
import type { EntryFilter } from './use-entry-filter'

export interface FilteredEntries {
  entries: readonly LocalEntry[]
  /** A count is absent while it depends on older entries that have not been fetched. */
  statusCounts: Partial<StatusCounts>
  archiveRequest: ArchiveRequest | null
}

export function useFilteredEntries({ range, status, query }: EntryFilter): FilteredEntries {
  const needsArchive = includesReleased(status)
  const { entries: rangeEntries, archiveRequest } = useEntriesInRange(range, needsArchive)

  const matches = useMemo(() => searchEntries(rangeEntries, query), [rangeEntries, query])
  const entries = useMemo(() => filterByStatus(matches, status), [matches, status])
  const statusCounts = useMemo(() => countByStatus(matches), [matches])

  return {
    entries,
    statusCounts: archiveRequest ? { ...statusCounts, released: undefined } : statusCounts,
    archiveRequest: needsArchive ? archiveRequest : null,
  }
}
