import type { Entry, EntryInput } from '@tenths/api-client'
import { deriveCopyId } from './derived-ids'
import {
  extractEntryInput,
  hasSameContent,
  type EntryChange,
  type EntryRecord,
} from './entry-record'
import { discardLocalChange, resolveRedundantConflict } from './entry-results'
import { detachTimers } from './entry-timers'
import { deriveLocalEntry, type LocalEntry } from './local-entry'
import type { RecordStore } from './record-store'
import { listSplitDraftIds } from './split-drafts'
import { withdrawRelease } from './withdraw-release'

export interface ConflictChoice {
  keep: 'phone' | 'server'
  /** Replaces the content of the phone's version, for example to round its duration. */
  entry?: EntryInput | null
}

interface ResolveContext {
  records: RecordStore<EntryRecord>
  createId: () => string
}

/**
 * Ends the conflict that the user saw as `shownEntry`. The phone's version is always kept as a
 * draft, never released, and as a new entry if the server's is released or deleted. Drafts
 * split from it are kept or discarded with it, because the server's version includes their time.
 */
export async function resolveConflict(
  { records, createId }: ResolveContext,
  shownEntry: LocalEntry,
  choice: ConflictChoice,
): Promise<void> {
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
      if (!localChange) return discardLocalChange(current)
      return { id, serverRow: current.serverRow, localChange }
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

/**
 * Saves `change` as the one draft that all phones derive from `serverRow`. If that draft has another
 * unsent edit, `fallbackId` is used, which must be the same on a retry after a crash.
 */
function copyAsNewDraft(
  { records, createId }: ResolveContext,
  serverRow: Entry,
  change: EntryChange,
  fallbackId: string,
): Promise<void> {
  // A tombstone holds no time, so the server can still check the copy's timers against other entries.
  const content = serverRow.isDeleted ? change.entry : detachTimers(change.entry)
  const sharedId = deriveCopyId(serverRow)
  const unsentChange = records.getRecord(sharedId)?.localChange
  const hasOtherEdit =
    unsentChange &&
    (unsentChange.action === 'delete' ||
      !hasSameContent(unsentChange.entry, { ...content, id: sharedId }))
  const id = hasOtherEdit || records.getRecord(fallbackId) ? fallbackId : sharedId
  const localChange = { ...change, baseVersion: 0, entry: { ...content, id } }

  return records.updateRecord(id, (draft) => {
    if (!draft) return { id, localChange }
    if (draft.localChange) return draft
    const conflict: EntryRecord = { ...draft, localChange, conflictReason: 'changed_elsewhere' }
    return resolveRedundantConflict(conflict, createId)
  })
}
