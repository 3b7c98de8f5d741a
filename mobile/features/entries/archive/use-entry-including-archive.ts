import { useQueryClient } from '@tanstack/react-query'
import { useAccount } from '@/features/account/account-context'
import { useEntry } from '@/features/account/account-hooks'
import type { LocalEntry } from '@/features/sync/local-entry'
import { ARCHIVE_QUERY_KEY, omitStoredEntries } from './archived-entries'

/** Finds an entry in the store, or else among the archived entries that a list has fetched. */
export function useEntryIncludingArchive(id: string | undefined): LocalEntry | undefined {
  const { entryStore } = useAccount()
  const queryClient = useQueryClient()
  const storedEntry = useEntry(id)
  if (storedEntry) return storedEntry

  const archivedCopies = queryClient
    .getQueriesData<LocalEntry[]>({ queryKey: ARCHIVE_QUERY_KEY })
    .flatMap(([, archivedEntries]) => archivedEntries ?? [])
    .filter((entry) => entry.id === id)
  return omitStoredEntries(archivedCopies, entryStore)[0]
}
