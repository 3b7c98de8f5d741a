import type { EntryRecord } from './entry-record'
import type { RecordStore } from './record-store'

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
