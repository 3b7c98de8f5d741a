import { getQueryIndexKeys } from './entry-queries'
import type { EntryRecord } from './entry-record'
import { listTimerIds } from './entry-timers'
import type { RecordStore } from './record-store'
import { getSplitIndexKey } from './split-drafts'
import { UNSYNCED_INDEX_KEY } from './sync-record'

export function getEntryIndexKeys(record: EntryRecord): string[] {
  const { serverRow, localChange } = record
  const indexKeys = getQueryIndexKeys(record)
  if (localChange) indexKeys.push(UNSYNCED_INDEX_KEY)
  for (const timerId of [serverRow, localChange?.entry].flatMap(listTimerIds)) {
    indexKeys.push(getTimerIndexKey(timerId))
  }
  for (const draftId of localChange?.splitDraftIds ?? []) indexKeys.push(getSplitIndexKey(draftId))
  return indexKeys
}

export function findRecordForTimer(
  records: RecordStore<EntryRecord>,
  timerId: string,
): EntryRecord | undefined {
  return records.getRecord(timerId) ?? records.findRecords(getTimerIndexKey(timerId))[0]
}

function getTimerIndexKey(timerId: string): string {
  return `timer/${timerId}`
}
