import { useQueryClient } from '@tanstack/react-query'
import { useEntry } from '@/features/account/account-hooks'
import type { LocalEntry } from '@/features/sync/local-entry'
import { ARCHIVE_QUERY_KEY } from './archived-entries'

/** Finds an entry in the store, or else among the archived entries that a list has fetched. */
export function useEntryIncludingArchive(id: string | undefined): LocalEntry | undefined {
  const queryClient = useQueryClient()

  return (
    useEntry(id) ??
    queryClient
      .getQueriesData<LocalEntry[]>({ queryKey: ARCHIVE_QUERY_KEY })
      .flatMap(([, archivedEntries]) => archivedEntries ?? [])
      .find((entry) => entry.id === id)
  )
}
