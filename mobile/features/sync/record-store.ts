import type { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { createObservable, type Observable } from '@/lib/observable'
import { parseStoredValue, writeStoredValue } from '@/lib/stored-value'
import { createTaskQueue } from '@/lib/task-queue'
import { createRecordIndex } from './record-index'

/** Returns the new record, the same object to write nothing, or undefined to remove the record. */
export type RecordUpdater<Stored> = (record: Stored | undefined) => Stored | undefined

export type RecordUpdate<Stored> = readonly [id: string, updater: RecordUpdater<Stored>]

export interface RecordStore<Stored> {
  /** Changes after each update that wrote something. */
  revision: Observable<number>
  getRecord: (id: string) => Stored | undefined
  listRecords: () => Stored[]
  /** Unlike `listRecords`, it copies nothing, so a search can end early. */
  iterateRecords: () => Iterable<Stored>
  findRecords: (indexKey: string) => readonly Stored[]
  countUnreadable: () => number
  /** Serialised from read to write. Memory changes only after storage has the record. */
  updateRecord: (id: string, updater: RecordUpdater<Stored>) => Promise<void>
  /** Applies `updates` in order and notifies once. Other updates can run in between. */
  updateRecords: (updates: readonly RecordUpdate<Stored>[]) => Promise<void>
}

interface RecordStoreOptions<Stored> {
  storage: KeyValueStorage
  keyPrefix: string
  schema: z.ZodType<Stored>
  getIndexKeys: (record: Stored) => string[]
}

/** Loads records that are stored one per key, because multi-key writes are not atomic on iOS. */
export async function openRecordStore<Stored>({
  storage,
  keyPrefix,
  schema,
  getIndexKeys,
}: RecordStoreOptions<Stored>): Promise<RecordStore<Stored>> {
  const records = new Map<string, Stored>()
  const unreadableTexts = new Map<string, string>()
  const index = createRecordIndex(getIndexKeys)
  const revision = createObservable(0)
  const enqueueTask = createTaskQueue()
  let writeCount = 0

  function cacheRecord(id: string, record: Stored | undefined): void {
    index.replaceItem(records.get(id), record)
    if (record) records.set(id, record)
    else records.delete(id)
  }

  async function applyUpdate(id: string, updater: RecordUpdater<Stored>): Promise<void> {
    const record = updater(records.get(id))
    if (record === records.get(id)) return

    const key = keyPrefix + id
    const unreadableText = unreadableTexts.get(id)
    if (unreadableText) await storage.setItem(`unreadable/${key}`, unreadableText)
    await (record ? writeStoredValue(storage, key, record) : storage.removeItem(key))
    unreadableTexts.delete(id)
    cacheRecord(id, record)
    writeCount += 1
  }

  async function updateRecords(updates: readonly RecordUpdate<Stored>[]): Promise<void> {
    try {
      for (const [id, updater] of updates) await enqueueTask(() => applyUpdate(id, updater))
    } finally {
      revision.setSnapshot(writeCount)
    }
  }

  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix))
  for (const [key, text] of await storage.multiGet(keys)) {
    const id = key.slice(keyPrefix.length)
    const stored = parseStoredValue(text, schema)
    if (stored.status === 'found') cacheRecord(id, stored.value)
    else if (text !== null) unreadableTexts.set(id, text)
  }

  return {
    revision,
    getRecord: (id) => records.get(id),
    listRecords: () => [...records.values()],
    iterateRecords: () => records.values(),
    findRecords: index.findItems,
    countUnreadable: () => unreadableTexts.size,
    updateRecord: (id, updater) => updateRecords([[id, updater]]),
    updateRecords,
  }
}
