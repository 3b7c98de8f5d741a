import type { Timer, TimerMutationResult } from '@tenths/api-client'
import { findRecordForTimer } from './entry-index'
import { isOwnStop } from './finish-stops'
import { resolveTimerConflict } from './resolve-timer-conflict'
import type { SyncContext } from './sync-context'
import { selectNewerRow } from './sync-record'
import { listTimesBeyondStop } from './time-beyond-stop'
import {
  appendAdditionalTime,
  getStoppedBase,
  type TimerChange,
  type TimerRecord,
} from './timer-record'

type ResultContext = Pick<SyncContext, 'entryRecords' | 'clock' | 'createId'>

/** Returns `record` after the server's `result` for its `sentMutation`. */
export function applyTimerResult(
  record: TimerRecord | undefined,
  result: TimerMutationResult,
  context: ResultContext,
): TimerRecord | undefined {
  if (!record?.localChange || record.sentMutation?.mutationId !== result.mutationId) return record

  const { sentMutation, localChange } = record
  const acknowledgedRecord = { ...record, sentMutation: undefined }
  const current =
    result.appliedVersion === undefined
      ? acknowledgedRecord
      : confirmMutation(acknowledgedRecord, sentMutation, result.appliedVersion)

  if (result.timer?.state === 'stopped') {
    // On a retry, the other phone can have stopped the timer after seeing this very mutation.
    // `serverRow` supplies the timing if an older server omits `beforeStop`.
    const serverRow = result.isApplied ? { ...result.timer, ...sentMutation.timer } : undefined
    return closeRecord({ ...current, serverRow }, result.timer, context)
  }

  const updated = { ...current, serverRow: selectNewerRow(record.serverRow, result.timer) }
  const isEditedSinceSent = localChange.mutationId !== result.mutationId
  if (result.isApplied || isEditedSinceSent) return updated
  return applyRefusal(updated, localChange, result, context)
}

/** Makes `mutation` the base of any later edit, and offers the time that it has overridden. */
function confirmMutation(record: TimerRecord, mutation: TimerChange, version: number): TimerRecord {
  const { localChange, overriddenTime } = record
  const laterChange = localChange?.mutationId === mutation.mutationId ? undefined : localChange
  return {
    ...appendAdditionalTime(record, overriddenTime),
    overriddenTime: undefined,
    localChange: laterChange && { ...laterChange, baseVersion: version },
    baseTimer: mutation.timer,
  }
}

function applyRefusal(
  record: TimerRecord,
  change: TimerChange,
  { reason, timer }: TimerMutationResult,
  context: ResultContext,
): TimerRecord | undefined {
  if (reason === 'version_mismatch' && timer) {
    return resolveTimerConflict(record, change, timer, context)
  }

  const isActive = change.timer.state !== 'stopped'
  if (isActive && reason === 'unstorable') return { ...record, isUnstorable: true }
  // The server has the timer's entry but not yet its stop; `finishStops` handles that case.
  if (isActive && reason === 'already_stopped') return record
  if (!record.serverRow && !record.additionalTimes) return undefined
  return { ...record, localChange: undefined, overriddenTime: undefined }
}

export function applyPulledTimer(
  record: TimerRecord | undefined,
  timer: Timer,
  context: ResultContext,
): TimerRecord | undefined {
  if (timer.state === 'stopped') return record && closeRecord(record, timer, context)
  const serverRow = selectNewerRow(record?.serverRow, timer)
  return serverRow === record?.serverRow ? record : { ...record, id: timer.id, serverRow }
}

/**
 * Whether two phones stopped the timer, and this phone's entry has not synced. `record` is kept until
 * then, because its `baseTimer` identifies the offers that overlap the entry.
 */
export function isAwaitingEntry(record: TimerRecord, { entryRecords }: ResultContext): boolean {
  if (record.serverRow?.state !== 'stopped' || !getStoppedBase(record)) return false
  return findRecordForTimer(entryRecords, record.id)?.localChange !== undefined
}

function closeRecord(
  record: TimerRecord,
  stop: Timer,
  context: ResultContext,
): TimerRecord | undefined {
  const stoppedRecord = { ...record, serverRow: stop, overriddenTime: undefined }
  if (isAwaitingEntry(stoppedRecord, context)) return stoppedRecord

  const entryRecord = findRecordForTimer(context.entryRecords, record.id)
  // After an interrupted Stop, `record` is still active but its time is already in the entry.
  const isRecorded = entryRecord && isOwnStop(record, entryRecord)
  const times = isRecorded ? [] : listTimesBeyondStop(record, stop, context)
  const { additionalTimes } = times.reduce(appendAdditionalTime, record)
  return additionalTimes && { id: record.id, additionalTimes }
}
