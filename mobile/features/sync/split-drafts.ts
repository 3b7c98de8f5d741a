import type { EntryRecord } from './entry-record'
import type { RecordStore } from './record-store'

export interface SplitPart {
  id: string
  splitFromId?: string
}

export function getSplitIndexKey(draftId: string): string {
  return `split/${draftId}`
}

/** Whether the server still counts the time of `draftId` in the entry that it was split from. */
export function isSplitPending(records: RecordStore<EntryRecord>, draftId: string): boolean {
  return records.findRecords(getSplitIndexKey(draftId)).length > 0
}

/** Lists the unsent drafts split from `entryId`, each after the drafts split from it in turn. */
export function listSplitDraftIds(records: RecordStore<EntryRecord>, entryId: string): string[] {
  const draftIds = records.getRecord(entryId)?.localChange?.splitDraftIds ?? []
  return draftIds.flatMap((draftId) => [...listSplitDraftIds(records, draftId), draftId])
}

/** Lists those of `entries` that were split from `entryId`, directly or from another of its parts. */
export function listSplitParts<Part extends SplitPart>(
  entries: readonly Part[],
  entryId: string,
): Part[] {
  // The server does not check `splitFromId`, so omitting `entryId` ends a cycle.
  const candidates = entries.filter(({ id }) => id !== entryId)
  return candidates
    .filter(({ splitFromId }) => splitFromId === entryId)
    .flatMap((part) => [part, ...listSplitParts(candidates, part.id)])
}

/** Removes from `splitDraftIds` the drafts that another phone has sent after a restore. */
export function omitSyncedDraftIds(
  records: RecordStore<EntryRecord>,
  record: EntryRecord,
): EntryRecord {
  const { localChange } = record
  const isSynced = (draftId: string): boolean => records.getRecord(draftId)?.serverRow !== undefined
  if (!localChange?.splitDraftIds?.some(isSynced)) return record
  const splitDraftIds = localChange.splitDraftIds.filter((draftId) => !isSynced(draftId))
  return { ...record, localChange: { ...localChange, splitDraftIds } }
}
