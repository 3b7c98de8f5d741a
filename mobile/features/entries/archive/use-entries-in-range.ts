import { skipToken, useQuery } from '@tanstack/react-query'
import { ApiUnreachableError } from '@tenths/api-client'
import { useMemo } from 'react'
import { useAccount } from '@/features/account/account-context'
import type { LocalEntry } from '@/features/sync/local-entry'
import { getRetentionStartDate } from '@/features/sync/retention'
import { useToday } from '@/lib/use-today'
import { parseWorkDate, type DateRange } from '@/lib/work-date'
import { useStoredEntries } from '../use-stored-entries'
import {
  ARCHIVE_QUERY_KEY,
  fetchArchivedEntries,
  getArchiveRange,
  omitStoredEntries,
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
  range: DateRange,
  isFetchEnabled: boolean = true,
): EntriesInRange {
  const { api, entryStore } = useAccount()
  const storedEntries = useStoredEntries(range)
  const archiveRange = getArchiveRange(range, getRetentionStartDate(parseWorkDate(useToday())))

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

  const entries = useMemo(
    () =>
      archivedEntries
        ? [...storedEntries, ...omitStoredEntries(archivedEntries, entryStore)]
        : storedEntries,
    [storedEntries, archivedEntries, entryStore],
  )

  if (!archiveRange || archivedEntries) return { entries, archiveRequest: null }
  return { entries, archiveRequest: { status: getRequestStatus(error), retry: () => refetch() } }
}

function getRequestStatus(error: Error | null): ArchiveRequest['status'] {
  if (!error) return 'loading'
  return error instanceof ApiUnreachableError ? 'offline' : 'failed'
}
