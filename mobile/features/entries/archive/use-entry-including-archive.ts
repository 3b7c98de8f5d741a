import { useAccount } from '@/features/account/account-context'
import { useEntry } from '@/features/account/account-hooks'
import type { LocalEntry } from '@/features/sync/local-entry'
import { ARCHIVE_QUERY_KEY } from './archived-entries'

/** Finds an entry in the store, or else among the archived entries that a list has fetched. */
export function useEntryIncludingArchive(id: string | undefined): LocalEntry | undefined {
  const { queryClient } = useAccount()

  return (
    useEntry(id) ??
    queryClient
      .getQueriesData<LocalEntry[]>({ queryKey: ARCHIVE_QUERY_KEY })
      .flatMap(([, archivedEntries]) => archivedEntries ?? [])
      .find((entry) => entry.id === id)
  )
}
