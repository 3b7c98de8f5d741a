import { skipToken, useQuery } from '@tanstack/react-query'
import { ApiUnreachableError } from '@tenths/api-client'
import type { LocalEntry } from '@/features/sync/local-entry'
import { ARCHIVE_QUERY_KEY } from './archived-entries'

const NO_ENTRIES: readonly LocalEntry[] = []

export interface ArchiveRequest {
  status: 'loading' | 'offline' | 'failed'
  retry(): void
}

export interface ArchiveResult {
  entries: readonly LocalEntry[]
  /** Null once `entries` is complete. */
  archiveRequest: ArchiveRequest | null
}

/** Caches the result of `fetchEntries` under `cacheKey`. Pass null if nothing has to be fetched. */
export function useArchiveQuery(
  cacheKey: unknown,
  fetchEntries: (() => Promise<LocalEntry[]>) | null,
  isFetchEnabled: boolean,
): ArchiveResult {
  const { data, error, refetch } = useQuery({
    queryKey: [...ARCHIVE_QUERY_KEY, cacheKey],
    queryFn: fetchEntries ?? skipToken,
    enabled: isFetchEnabled,
    // A released entry changes only by rejection, which sync delivers to the store.
    staleTime: Infinity,
    // Each attempt can take the whole request timeout, so the user chooses whether to retry.
    retry: false,
    networkMode: 'always',
  })

  const entries = data ?? NO_ENTRIES
  if (!fetchEntries || data) return { entries, archiveRequest: null }
  return { entries, archiveRequest: { status: getRequestStatus(error), retry: () => refetch() } }
}

function getRequestStatus(error: Error | null): ArchiveRequest['status'] {
  if (!error) return 'loading'
  return error instanceof ApiUnreachableError ? 'offline' : 'failed'
}
