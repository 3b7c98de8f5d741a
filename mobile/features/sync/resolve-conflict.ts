import type { EntryInput } from '@tenths/api-client'
import { copyAsNewDraft, finishCopies, type ConflictContext } from './conflict-copies'
import { extractEntryInput, extractServerState, type EntryChange } from './entry-record'
import { discardLocalChange } from './entry-results'
import { detachTimers } from './entry-timers'
import { deriveLocalEntry, type LocalEntry } from './local-entry'
import { listSplitDraftIds } from './split-drafts'
import { withdrawRelease } from './withdraw-release'

export interface ConflictChoice {
  keep: 'phone' | 'server'
  /** Replaces the content of the phone's version, for example to round its duration. */
  entry?: EntryInput | null
}

/**
 * Ends the conflict that the user saw as `shownEntry`. The phone's version is always kept as a
 * draft, never released, and as a new entry if the server's is released or deleted. Drafts
 * split from it are kept or discarded with it, because the server's version includes their time.
 */
export async function resolveConflict(
  { records, createId }: ConflictContext,
  shownEntry: LocalEntry,
  choice: ConflictChoice,
): Promise<void> {
  await finishCopies(records)
  const { id } = shownEntry
  const record = records.getRecord(id)
  if (!record?.conflictReason || !record.localChange) return

  const conflict = deriveLocalEntry(record)?.conflict
  const shownVersion = shownEntry.conflict?.serverVersion?.version
  if (conflict?.serverVersion?.version !== shownVersion) {
    throw new Error(`Cannot resolve entry ${id}: server version ${shownVersion} is out of date`)
  }

  function endConflict(localChange?: EntryChange): Promise<void> {
    return records.updateRecord(id, (current) => {
      if (!current?.conflictReason) return current
      // Reconciling a database restore replaces the change, and can remove the server's version.
      if (current.localChange?.mutationId !== record?.localChange?.mutationId) {
        throw new Error(`Cannot resolve entry ${id}: its localChange has been replaced`)
      }
      if (!localChange) return discardLocalChange(current)
      return { ...extractServerState(current), localChange }
    })
  }

  const updateDraft = choice.keep === 'server' ? discardLocalChange : withdrawRelease
  await records.updateRecords(
    listSplitDraftIds(records, id).map((draftId) => [
      draftId,
      (draft) => draft && updateDraft(draft),
    ]),
  )
  if (choice.keep === 'server') return endConflict()

  const { serverRow, localChange } = record
  const entry = extractEntryInput(choice.entry ?? conflict?.phoneVersion ?? localChange.entry)
  const keptChange: EntryChange = {
    ...localChange,
    mutationId: createId(),
    action: localChange.action === 'delete' ? 'delete' : 'save',
    baseVersion: serverRow?.version ?? 0,
    entry: record.conflictReason === 'timer_already_recorded' ? detachTimers(entry) : entry,
    // The user has now chosen this duration.
    isDurationUnchanged: false,
  }
  const isServerRowFinal = serverRow?.status === 'released' || serverRow?.isDeleted
  if (!isServerRowFinal) return endConflict(keptChange)

  if (keptChange.action === 'save') {
    await copyAsNewDraft({ records, createId }, serverRow, keptChange, localChange.mutationId)
  }
  return endConflict()
}
