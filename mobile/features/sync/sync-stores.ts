import type { Clock } from '@/lib/clock'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { createObservable } from '@/lib/observable'
import { createTaskQueue, type EnqueueTask } from '@/lib/task-queue'
import type { ValueStore } from '@/lib/value-store'
import { openCheckpointStore, type CheckpointStore } from './checkpoint-store'
import { getEntryIndexKeys } from './entry-index'
import { entryRecordSchema, type EntryRecord } from './entry-record'
import { createEntryStore, type EntryStore } from './entry-store'
import {
  createSyncedPreferences,
  openPreferenceRecord,
  type PreferenceRecord,
  type SyncedPreferences,
} from './synced-preferences'
import { openRecordStore, type RecordStore } from './record-store'
import { openSettingsStore, type SettingsStore } from './settings-store'
import { UNSYNCED_INDEX_KEY } from './sync-record'
import { timerRecordSchema, type TimerRecord } from './timer-record'
import { createTimerStore, type TimerStore } from './timer-store'

/** The stored state behind the stores. Only the sync engine uses it. */
export interface SyncInternals {
  entryRecords: RecordStore<EntryRecord>
  timerRecords: RecordStore<TimerRecord>
  preferenceRecord: ValueStore<PreferenceRecord>
  checkpoint: CheckpointStore
  createId: () => string
}

export interface SyncStores {
  entryStore: EntryStore
  timerStore: TimerStore
  settingsStore: SettingsStore
  syncedPreferences: SyncedPreferences
  /** Calls `listener` after each stored edit by the user, and never for the engine's writes. */
  subscribeToEdits: (listener: () => void) => () => void
  internals: SyncInternals
}

export interface SyncStoresOptions {
  /** Already scoped to one firm and user. */
  storage: KeyValueStorage
  clock: Clock
  /** Returns a random UUID. */
  createId: () => string
  reportError: (error: Error) => void
}

export async function openSyncStores(options: SyncStoresOptions): Promise<SyncStores> {
  const { storage, clock, createId, reportError } = options
  const [entryRecords, timerRecords, settingsStore, preferenceRecord, checkpoint] =
    await Promise.all([
      openRecordStore({
        storage,
        keyPrefix: 'entry/',
        schema: entryRecordSchema,
        getIndexKeys: getEntryIndexKeys,
      }),
      openRecordStore({
        storage,
        keyPrefix: 'timer/',
        schema: timerRecordSchema,
        getIndexKeys: (record) => (record.localChange ? [UNSYNCED_INDEX_KEY] : []),
      }),
      openSettingsStore(storage),
      openPreferenceRecord(storage),
      openCheckpointStore(storage),
    ])

  const unreadableCount = entryRecords.countUnreadable() + timerRecords.countUnreadable()
  if (unreadableCount > 0) {
    reportError(new Error(`Stored entry or timer records failed to parse: ${unreadableCount}`))
  }

  const editCount = createObservable(0)
  const onEdit = (): void => editCount.setSnapshot(editCount.getSnapshot() + 1)
  // A timer action reads a timer and then saves it, which would overwrite a row pulled in between.
  const enqueueTimerTask = createTaskQueue()
  return {
    entryStore: createEntryStore({ records: entryRecords, clock, createId, onEdit }),
    timerStore: createTimerStore({
      records: timerRecords,
      entryRecords,
      clock,
      createId,
      onEdit,
      enqueueTask: enqueueTimerTask,
    }),
    settingsStore,
    syncedPreferences: createSyncedPreferences(preferenceRecord, onEdit),
    subscribeToEdits: editCount.subscribe,
    internals: {
      entryRecords,
      timerRecords: serializeUpdates(timerRecords, enqueueTimerTask),
      preferenceRecord,
      checkpoint,
      createId,
    },
  }
}

function serializeUpdates<Stored>(
  records: RecordStore<Stored>,
  enqueueTask: EnqueueTask,
): RecordStore<Stored> {
  return {
    ...records,
    updateRecord: (id, updater) => enqueueTask(() => records.updateRecord(id, updater)),
    updateRecords: (updates) => enqueueTask(() => records.updateRecords(updates)),
  }
}
