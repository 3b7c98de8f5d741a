import { getEntrySeconds, type EntryRecord } from './entry-record'
import { findRecordForTimer } from './entry-index'
import type { SyncContext } from './sync-context'
import { listTimesBeyondStop, type TimerStop } from './time-beyond-stop'
import {
  appendAdditionalTime,
  applyTimerEdit,
  deriveActiveTimer,
  type LocalTimer,
  type TimerRecord,
} from './timer-record'

type StopContext = Pick<SyncContext, 'timerRecords' | 'entryRecords' | 'clock' | 'createId'>

/**
 * Queues a stop for each timer that has an entry but is not marked as stopped, which happens when
 * this phone or another is interrupted between the two writes of Stop.
 */
export function finishStops(context: StopContext): Promise<void> {
  return queueStops(context, context.timerRecords.listRecords())
}

/** Skips the timers that have `entrySeconds`, whose offers need the next pull of timers. */
export function finishStopsBeforePull(context: StopContext): Promise<void> {
  const records = context.timerRecords
    .listRecords()
    .filter(({ entrySeconds }) => entrySeconds === undefined)
  return queueStops(context, records)
}

async function queueStops(context: StopContext, records: readonly TimerRecord[]): Promise<void> {
  const { timerRecords, entryRecords, createId } = context

  function finishStop(record: TimerRecord | undefined): TimerRecord | undefined {
    const timer = record && deriveActiveTimer(record)
    const entryRecord = record && findRecordForTimer(entryRecords, record.id)
    if (!timer || !entryRecord) return record

    const isStoppedHere = isOwnStop(record, entryRecord)
    // A continued draft includes earlier time, so only the other phone knows the timer's share.
    if (!isStoppedHere && entryRecord.id !== timer.id) return record

    const stop = inferStop(timer, record, entryRecord)
    const stoppedTimer: LocalTimer = { ...timer, ...stop, state: 'stopped', startedAt: null }
    const stopped = applyTimerEdit(record, stoppedTimer, createId())
    if (isStoppedHere) return stopped

    // The other phone's stop does not derive from this phone's base, so it overrides no time.
    const inferred = { ...stopped, baseTimer: undefined, overriddenTime: undefined }
    return listTimesBeyondStop(record, stop, context).reduce(appendAdditionalTime, inferred)
  }

  await timerRecords.updateRecords(records.map(({ id }) => [id, finishStop]))
}

/** Whether this phone's Stop wrote `entryRecord`. An edit of another phone's entry is not a stop. */
export function isOwnStop({ hiddenAt }: TimerRecord, entryRecord: EntryRecord): boolean {
  return !hiddenAt && isLastWriteLocal(entryRecord)
}

function isLastWriteLocal({ localChange, serverRow, ownVersions }: EntryRecord): boolean {
  return localChange !== undefined || ownVersions?.last === serverRow?.version
}

/** An entry does not store the time of Stop, so the result has the timer's `updatedAt`. */
function inferStop(
  timer: LocalTimer,
  { entrySeconds }: TimerRecord,
  { serverRow, localChange }: EntryRecord,
): TimerStop {
  const recordedSeconds = entrySeconds ?? getEntrySeconds(localChange?.entry ?? serverRow)
  return {
    accumulatedSeconds: recordedSeconds ?? timer.accumulatedSeconds,
    updatedAt: timer.updatedAt,
  }
}
