import isDeepEqual from 'fast-deep-equal'
import type { Clock } from '@/lib/clock'
import { memoizeByIdentity } from '@/lib/memoize'
import { deriveObservable, type Observable } from '@/lib/observable'
import type { EnqueueTask } from '@/lib/task-queue'
import type { EntryRecord } from './entry-record'
import { findRecordForTimer } from './entry-index'
import { finishStopsBeforePull } from './finish-stops'
import type { RecordStore } from './record-store'
import {
  applyTimerEdit,
  deriveActiveTimer,
  type LocalTimer,
  type TimerRecord,
} from './timer-record'

export type { LocalTimer }

/** The running and paused timers. A timer counts as stopped once an entry or tombstone has it. */
export interface TimerStore extends Observable<readonly LocalTimer[]> {
  /** Unlike the snapshot, it reflects each write of a pulled page that is still being stored. */
  getTimer: (id: string) => LocalTimer | undefined
  /** Lists the current result of `getTimer` for each timer. */
  listTimers: () => LocalTimer[]
  /** Runs tasks in call order. The sync engine writes no timer while one is running. */
  enqueueTask: EnqueueTask
  /** A stopped `timer` must carry its final elapsed time in `accumulatedSeconds`. */
  saveTimer: (timer: LocalTimer) => Promise<void>
  /** Completes each interrupted Stop. Call it before adding another timer's time to an entry. */
  finishStops: () => Promise<void>
}

interface TimerStoreOptions {
  records: RecordStore<TimerRecord>
  entryRecords: RecordStore<EntryRecord>
  clock: Clock
  createId: () => string
  onEdit: () => void
  enqueueTask: EnqueueTask
}

export function createTimerStore(options: TimerStoreOptions): TimerStore {
  const { records, entryRecords, clock, createId, onEdit, enqueueTask } = options
  const getActiveTimer = memoizeByIdentity(deriveActiveTimer)

  function getTimer(id: string): LocalTimer | undefined {
    const record = records.getRecord(id)
    return record && !findRecordForTimer(entryRecords, id) ? getActiveTimer(record) : undefined
  }

  function listTimers(): LocalTimer[] {
    return records.listRecords().flatMap(({ id }) => getTimer(id) ?? [])
  }

  const timers = deriveObservable(
    [records.revision, entryRecords.revision],
    listTimers,
    isDeepEqual,
  )

  return {
    ...timers,
    getTimer,
    listTimers,
    enqueueTask,
    async saveTimer(timer) {
      await records.updateRecord(timer.id, (record) => applyTimerEdit(record, timer, createId()))
      onEdit()
    },
    finishStops: () =>
      finishStopsBeforePull({ timerRecords: records, entryRecords, clock, createId }),
  }
}
