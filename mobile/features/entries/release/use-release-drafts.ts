import { useMemo, useState } from 'react'
import { useOpenEntries } from '@/features/account/account-hooks'
import { isEditableDraft } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'
import { listSplitParts } from '@/features/sync/split-drafts'

/** Returns the editable drafts in `entryIds`, and those split from them since the caller mounted. */
export function useReleaseDrafts(entryIds: readonly string[]): LocalEntry[] {
  const entries = useOpenEntries()
  const [initialIds] = useState(() => new Set(entries.map((entry) => entry.id)))

  return useMemo(() => {
    const newEntries = entries.filter((entry) => !initialIds.has(entry.id))
    const newParts = entryIds.flatMap((entryId) => listSplitParts(newEntries, entryId))
    const ids = new Set([...entryIds, ...newParts.map((part) => part.id)])
    return entries.filter((entry) => ids.has(entry.id) && isEditableDraft(entry))
  }, [entries, entryIds, initialIds])
}
