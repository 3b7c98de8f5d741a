import { useMemo, useState } from 'react'
import { useOpenEntries } from '@/features/account/account-hooks'
import { isEditableDraft } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'
import { listSplitParts } from '@/features/sync/split-drafts'
import { useFrozenValue } from '@/lib/use-frozen-value'

/**
 * Returns the editable drafts in `entryIds`, and those split from them since the caller mounted.
 * No id is added while `isShown`, because a sync could add one just before the user confirms.
 */
export function useReleaseDrafts(entryIds: readonly string[], isShown: boolean): LocalEntry[] {
  const entries = useOpenEntries()
  const [initialIds] = useState(() => new Set(entries.map((entry) => entry.id)))

  const currentIds = useMemo(() => {
    const newEntries = entries.filter((entry) => !initialIds.has(entry.id))
    const newParts = entryIds.flatMap((entryId) => listSplitParts(newEntries, entryId))
    return new Set([...entryIds, ...newParts.map((part) => part.id)])
  }, [entries, entryIds, initialIds])
  const listedIds = useFrozenValue(currentIds, isShown)

  return useMemo(
    () => entries.filter((entry) => listedIds.has(entry.id) && isEditableDraft(entry)),
    [entries, listedIds],
  )
}
