import { z } from 'zod'
import { getUnroundedSeconds } from '@/features/rules/round-entry'
import { hasSameContent } from '@/features/sync/entry-record'
import { codeLabelsSchema, entryInputSchema } from '@/features/sync/entry-schema'
import type { EntryEdit, EntryStore } from '@/features/sync/entry-store'
import { inheritEarlierTimers } from '@/features/sync/entry-timers'
import type { LocalTimeEntry } from '@/features/sync/local-entry'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { readStoredValue, writeStoredValue } from '@/lib/stored-value'

const JOURNAL_KEY = 'pending-split'

const journalSchema = z.object({
  originalId: z.string(),
  originalSeconds: z.number(),
  newDrafts: z.array(z.object({ entry: entryInputSchema, labels: codeLabelsSchema })),
})

export type SplitDraft = Pick<EntryEdit, 'entry' | 'labels'>

interface SplitStores {
  storage: KeyValueStorage
  entryStore: EntryStore
}

/**
 * Replaces `original` with `drafts`, one of which has its id. Storage has no transactions, so the
 * new drafts go to a journal first. Shortening the original is the commit point: an interruption
 * before it changes nothing, and `completePendingSplit` finishes the work after it.
 * Resolves to false if `drafts` were not stored because the duration of `original` is out of date.
 */
export async function storeSplit(
  stores: SplitStores,
  original: LocalTimeEntry,
  drafts: readonly SplitDraft[],
): Promise<boolean> {
  const shortened = drafts.find(({ entry }) => entry.id === original.id)
  if (!shortened) throw new Error(`drafts must include the original entry ${original.id}`)
  const newDrafts = drafts.filter((draft) => draft !== shortened)

  await completePendingSplit(stores)
  const originalSeconds = getUnroundedSeconds(original)
  if (!hasDuration(stores.entryStore, original.id, originalSeconds)) {
    // A retry after a failure past the commit point has just been completed from its journal.
    return newDrafts.every(({ entry }) => stores.entryStore.getEntry(entry.id) !== undefined)
  }

  await writeStoredValue(stores.storage, JOURNAL_KEY, {
    originalId: original.id,
    originalSeconds,
    newDrafts,
  })
  try {
    await stores.entryStore.saveEntry({
      ...shortened,
      baseVersion: original.baseVersion,
      splitDraftIds: newDrafts.map(({ entry }) => entry.id),
    })
  } catch (error) {
    // `completePendingSplit` would treat a duration that a pull has changed as the commit point.
    await stores.storage.removeItem(JOURNAL_KEY)
    throw error
  }
  await completePendingSplit(stores)
  return true
}

/** Finishes or abandons an interrupted split. It runs at launch, and on the conflict screen. */
export async function completePendingSplit({ storage, entryStore }: SplitStores): Promise<void> {
  const journal = await readStoredValue(storage, JOURNAL_KEY, journalSchema)
  if (journal.status !== 'found') return

  const { originalId, originalSeconds, newDrafts } = journal.value
  // An original that was released elsewhere shows the server's duration even after the commit point.
  const unsentDraftIds = entryStore.listSplitDraftIds(originalId)
  const isCommitted =
    !hasDuration(entryStore, originalId, originalSeconds) ||
    newDrafts.some(({ entry }) => unsentDraftIds.includes(entry.id))
  if (isCommitted) {
    for (const draft of newDrafts) {
      await entryStore.createEntryIfAbsent({ ...draft, splitFromId: originalId })
    }
  }
  await storage.removeItem(JOURNAL_KEY)
}

/** Whether `storeSplit` has passed its commit point for `drafts`. */
export function isSplitCommitted(entryStore: EntryStore, drafts: readonly SplitDraft[]): boolean {
  return drafts.some((draft) => isDraftStored(entryStore, draft))
}

function isDraftStored(entryStore: EntryStore, { entry }: SplitDraft): boolean {
  const storedEntry = entryStore.getEntry(entry.id)
  if (!storedEntry) return false
  return hasSameContent(storedEntry, inheritEarlierTimers(entry, storedEntry))
}

function hasDuration(entryStore: EntryStore, entryId: string, seconds: number): boolean {
  const entry = entryStore.getEntry(entryId)
  return entry?.kind === 'time' && getUnroundedSeconds(entry) === seconds
}
