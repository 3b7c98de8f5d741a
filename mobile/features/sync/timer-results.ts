import type { Timer, TimerInput, TimerMutationResult } from '@tenths/api-client'
import { isAfter } from 'date-fns'
import { calculateElapsedSeconds } from '@/features/timers/elapsed-time'
import type { SyncContext } from './sync-context'
import { selectNewerRow } from './sync-record'
import {
  deriveActiveTimer,
  type AdditionalTime,
  type TimerChange,
  type TimerRecord,
} from './timer-record'

/** A smaller difference is treated as clock skew between two phones. */
const MIN_ADDITIONAL_SECONDS = 60

type ResultContext = Pick<SyncContext, 'clock' | 'createId'>

/** When a timer was stopped, and at what elapsed time. */
export type TimerStop = Pick<TimerInput, 'accumulatedSeconds' | 'updatedAt'>

/** Returns `record` after the server's answer to its `sentMutation`. */
export function applyTimerResult(
  record: TimerRecord | undefined,
  result: TimerMutationResult,
  context: ResultContext,
): TimerRecord | undefined {
  if (!record?.localChange || record.sentMutation?.mutationId !== result.mutationId) return record

  if (result.timer?.state !== 'stopped') return applyOutcome(record, record.localChange, result)

  // On a retry, the other phone can have stopped the timer after seeing this very mutation.
  const { sentMutation, localChange } = record
  const knownRecord = result.isApplied
    ? {
        ...record,
        serverRow: { ...result.timer, ...sentMutation.timer },
        localChange: localChange.mutationId === result.mutationId ? undefined : localChange,
      }
    : record
  return closeRecord(knownRecord, result.timer, context)
}

function applyOutcome(
  record: TimerRecord,
  localChange: TimerChange,
  result: TimerMutationResult,
): TimerRecord | undefined {
  const serverRow = selectNewerRow(record.serverRow, result.timer)
  const answered = { ...record, serverRow, sentMutation: undefined }
  if (localChange.mutationId !== result.mutationId) {
    const baseVersion = result.appliedVersion ?? localChange.baseVersion
    return { ...answered, localChange: { ...localChange, baseVersion } }
  }

  const isActive = localChange.timer.state !== 'stopped'
  if (isActive && result.reason === 'unstorable') return { ...answered, isUnstorable: true }
  // The server has the timer's entry but not yet its stop; `finishStops` handles that case.
  if (isActive && result.reason === 'already_stopped') return answered
  return serverRow || record.additionalTime ? { ...answered, localChange: undefined } : undefined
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

/** Returns the time on this phone's timer that `stop` does not include, if there is any. */
export function findAdditionalTime(
  record: TimerRecord,
  stop: TimerStop,
  { clock, createId }: ResultContext,
): AdditionalTime | undefined {
  const timer = deriveActiveTimer(record)
  if (!timer) return undefined

  // The other phone stopped an older state if this phone's last action had not synced, came after
  // the stop, or added nothing to the stop's elapsed time.
  const isUnknownToStop =
    record.localChange !== undefined ||
    isAfter(timer.updatedAt, stop.updatedAt) ||
    stop.accumulatedSeconds <= timer.accumulatedSeconds
  if (!isUnknownToStop) return undefined

  // Two phones that each resumed a paused timer recorded separate periods, so both count in full.
  const baseline =
    record.localChange && record.serverRow?.state === 'paused' ? record.serverRow : stop
  const seconds = calculateElapsedSeconds(timer, clock()) - baseline.accumulatedSeconds
  return seconds >= MIN_ADDITIONAL_SECONDS ? { entryId: createId(), seconds, timer } : undefined
}

function closeRecord(
  record: TimerRecord,
  stop: TimerStop,
  context: ResultContext,
): TimerRecord | undefined {
  const additionalTime = record.additionalTime ?? findAdditionalTime(record, stop, context)
  return additionalTime && { id: record.id, additionalTime }
}
