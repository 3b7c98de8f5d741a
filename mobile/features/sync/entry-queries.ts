import { memoizeByIdentity } from '@/lib/memoize'
import { deriveObservable, type Observable } from '@/lib/observable'
import type { WorkDate } from '@/lib/work-date'
import type { EntryRecord } from './entry-record'
import { deriveLocalEntry, type LocalEntry } from './local-entry'
import type { RecordStore } from './record-store'

const OPEN_INDEX_KEY = 'open'

/** After each change, `getSnapshot` takes time in proportion to the stored entries. */
export interface EntryQueries extends Observable<readonly LocalEntry[]> {
  /** Changes with any entry, and is read in constant time. */
  revision: Observable<number>
  getEntry: (id: string) => LocalEntry | undefined
  /** Unlike `getEntry`, it also finds the tombstone of a deleted entry. */
  hasRecord: (id: string) => boolean
  /** Stops at the first match. */
  findEntry: (predicate: (entry: LocalEntry) => boolean) => LocalEntry | undefined
  listEntriesOnDates: (dates: readonly WorkDate[]) => LocalEntry[]
  /** Omits the entries that are both released and synced. */
  listOpenEntries: () => LocalEntry[]
}

export function getQueryIndexKeys({ serverRow, localChange }: EntryRecord): string[] {
  const isReleased = serverRow?.status === 'released'
  const shownEntry = isReleased ? serverRow : (localChange?.entry ?? serverRow)
  if (!shownEntry || (serverRow?.isDeleted && !localChange)) return []
  const dateKey = getDateIndexKey(shownEntry.date)
  return isReleased && !localChange ? [dateKey] : [dateKey, OPEN_INDEX_KEY]
}

function getDateIndexKey(date: WorkDate): string {
  return `date/${date}`
}

export function createEntryQueries(records: RecordStore<EntryRecord>): EntryQueries {
  const getLocalEntry = memoizeByIdentity(deriveLocalEntry)

  function convertRecords(list: readonly EntryRecord[]): LocalEntry[] {
    return list.map(getLocalEntry).filter((entry) => entry !== undefined)
  }

  return {
    ...deriveObservable([records.revision], () => convertRecords(records.listRecords())),
    revision: records.revision,
    getEntry(id) {
      const record = records.getRecord(id)
      return record && getLocalEntry(record)
    },
    hasRecord: (id) => records.getRecord(id) !== undefined,
    findEntry(predicate) {
      for (const record of records.iterateRecords()) {
        const entry = getLocalEntry(record)
        if (entry && predicate(entry)) return entry
      }
      return undefined
    },
    listEntriesOnDates: (dates) =>
      convertRecords(dates.flatMap((date) => records.findRecords(getDateIndexKey(date)))),
    listOpenEntries: () => convertRecords(records.findRecords(OPEN_INDEX_KEY)),
  }
}
