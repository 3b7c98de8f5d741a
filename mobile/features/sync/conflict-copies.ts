import type { Entry } from '@tenths/api-client'
import { deriveCopyId, deriveNextOfferId, getIdPrefix } from './derived-ids'
import { hasSameContent, type EntryChange, type EntryRecord } from './entry-record'
import { discardLocalChange, resolveRedundantConflict } from './entry-results'
import { detachTimers, listTimerIds } from './entry-timers'
import type { RecordStore } from './record-store'
import { UNSYNCED_INDEX_KEY } from './sync-record'
import { isWithdrawnOffer } from './withdrawn-offers'

export interface ConflictContext {
  records: RecordStore<EntryRecord>
  createId: () => string
}

/**
 * Saves `change` as the one draft that all phones derive from `serverRow`. If that draft has another
 * unsent edit, the copy's id is `copiedMutationId`, which identifies the change that is in conflict.
 */
export function copyAsNewDraft(
  { records, createId }: ConflictContext,
  serverRow: Entry,
  change: EntryChange,
  copiedMutationId: string,
): Promise<void> {
  // A tombstone holds no time, so the server can still check the copy's timers against other entries.
  const content = serverRow.isDeleted ? change.entry : detachTimers(change.entry)
  const usesNextOfferId = isWithdrawnOffer(serverRow) || isDeletedTimerEntry(serverRow)
  // Other phones offer the time of a withdrawn or deleted offer under the next offer id.
  const sharedId = usesNextOfferId ? deriveNextOfferId(serverRow.id) : deriveCopyId(serverRow)
  const unsentChange = records.getRecord(sharedId)?.localChange
  const hasOtherEdit =
    unsentChange &&
    (unsentChange.action === 'delete' ||
      !hasSameContent(unsentChange.entry, { ...content, id: sharedId }))
  const id = hasOtherEdit || records.getRecord(copiedMutationId) ? copiedMutationId : sharedId
  const localChange = { ...change, baseVersion: 0, entry: { ...content, id } }
  const copy = { id, localChange, copiedMutationId }

  return records.updateRecord(id, (draft) => {
    if (!draft) return copy
    if (draft.localChange) return draft
    const conflict: EntryRecord = { ...draft, ...copy, conflictReason: 'changed_elsewhere' }
    return resolveRedundantConflict(conflict, createId)
  })
}

/** Whether `entry` is the tombstone of a draft that Stop or an offer created, or of its copy. */
function isDeletedTimerEntry(entry: Entry): boolean {
  return entry.isDeleted && listTimerIds(entry).map(getIdPrefix).includes(getIdPrefix(entry.id))
}

/** Ends each conflict whose change was copied just before a crash or a failed write. */
export function finishCopies(records: RecordStore<EntryRecord>): Promise<void> {
  const unsyncedRecords = records.findRecords(UNSYNCED_INDEX_KEY)
  const copiedMutationIds = new Set(
    unsyncedRecords
      // The user can have deleted the copy because the conflict showed the same time.
      .filter((record) => record.localChange?.action !== 'delete')
      .map((record) => record.copiedMutationId),
  )

  function discardCopiedChange(record: EntryRecord | undefined): EntryRecord | undefined {
    const isCopied = record?.localChange && copiedMutationIds.has(record.localChange.mutationId)
    return isCopied ? discardLocalChange(record) : record
  }

  return records.updateRecords(unsyncedRecords.map(({ id }) => [id, discardCopiedChange]))
}
