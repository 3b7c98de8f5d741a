import { skipToken, useQuery } from '@tanstack/react-query'
import { ApiUnreachableError } from '@tenths/api-client'
import { useMemo } from 'react'
import { useAccount } from '@/features/account/account-context'
import { useEntries } from '@/features/account/account-hooks'
import type { LocalEntry } from '@/features/sync/local-entry'
import { getRetentionStartDate } from '@/features/sync/retention'
import { useToday } from '@/lib/use-today'
import { isInRange, parseWorkDate, type DateRange } from '@/lib/work-date'
import {
  ARCHIVE_QUERY_KEY,
  fetchArchivedEntries,
  getArchiveRange,
  mergeArchivedEntries,
} from './archived-entries'

export interface ArchiveRequest {
  status: 'loading' | 'offline' | 'failed'
  retry(): void
}

interface EntriesInRange {
  entries: readonly LocalEntry[]
  /** Null once `entries` is complete. */
  archiveRequest: ArchiveRequest | null
}

/** Returns the stored entries in `range` at once, and adds archived ones when they arrive. */
export function useEntriesInRange(
  { from, to }: DateRange,
  isFetchEnabled: boolean = true,
): EntriesInRange {
  const { api } = useAccount()
  const storedEntries = useEntries()
  const archiveRange = getArchiveRange(
    { from, to },
    getRetentionStartDate(parseWorkDate(useToday())),
  )

  const {
    data: archivedEntries,
    error,
    refetch,
  } = useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, archiveRange],
    queryFn: archiveRange ? () => fetchArchivedEntries(api, archiveRange) : skipToken,
    enabled: isFetchEnabled,
    // A released entry changes only by rejection, which sync delivers to the store.
    staleTime: Infinity,
    // Each attempt can take the whole request timeout, so the user chooses whether to retry.
    retry: false,
    networkMode: 'always',
  })

  const entries = useMemo(() => {
    const allEntries = archivedEntries
      ? mergeArchivedEntries(storedEntries, archivedEntries)
      : storedEntries
    return allEntries.filter((entry) => isInRange(entry.date, { from, to }))
  }, [storedEntries, archivedEntries, from, to])

  if (!archiveRange || archivedEntries) return { entries, archiveRequest: null }
  return { entries, archiveRequest: { status: getRequestStatus(error), retry: () => refetch() } }
}

function getRequestStatus(error: Error | null): ArchiveRequest['status'] {
  if (!error) return 'loading'
  return error instanceof ApiUnreachableError ? 'offline' : 'failed'
}
