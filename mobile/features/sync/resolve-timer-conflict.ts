import type { Timer, TimerInput } from '@tenths/api-client'
import { isAfter } from 'date-fns/isAfter'
import { isEqual } from 'date-fns/isEqual'
import { findOverriddenTime } from './additional-time'
import { findRecordForTimer } from './entry-index'
import { listTimerIds } from './entry-timers'
import type { SyncContext } from './sync-context'
import {
  appendAdditionalTime,
  convertToLocalTimer,
  createTimerChange,
  type TimerChange,
  type TimerRecord,
} from './timer-record'

/**
 * Returns `record` after the server refused `change` because it has the newer `serverRow`. A stop
 * wins, and otherwise the later action does. Time that only the loser recorded is offered.
 */
export function resolveTimerConflict(
  record: TimerRecord,
  change: TimerChange,
  serverRow: Timer,
  { entryRecords, clock, createId }: Pick<SyncContext, 'entryRecords' | 'clock' | 'createId'>,
): TimerRecord {
  const base = record.baseTimer
  const localTimer = convertToLocalTimer(change)
  const isStop = localTimer.state === 'stopped'
  const isLocalWinner = isStop || isAfter(localTimer.updatedAt, serverRow.updatedAt)
  const [winner, loser] = isLocalWinner ? [localTimer, serverRow] : [serverRow, localTimer]
  const cleared = { ...record, localChange: undefined, overriddenTime: undefined }

  // An edit of the note or codes must not undo the other phone's pause or resume.
  if (base && hasSameTiming(winner, base) && !hasSameTiming(loser, base)) {
    const { state, startedAt, accumulatedSeconds, date } = loser
    const merged = { ...winner, state, startedAt, accumulatedSeconds, date }
    const localChange = createTimerChange(merged, createId(), serverRow.version)
    return { ...cleared, localChange, baseTimer: serverRow }
  }

  const time = base && findOverriddenTime({ base, winner, loser }, clock())
  if (!isLocalWinner) return appendAdditionalTime(cleared, time)

  return {
    ...cleared,
    localChange: createTimerChange(localTimer, createId(), serverRow.version),
    overriddenTime: hasRemoteEntry(entryRecords, record.id) ? undefined : time,
  }
}

/** Whether another phone's entry has the timer. That entry includes the server's time. */
function hasRemoteEntry(entryRecords: SyncContext['entryRecords'], timerId: string): boolean {
  const record = findRecordForTimer(entryRecords, timerId)
  if (!record || !listTimerIds(record.serverRow).includes(timerId)) return false
  return record.conflictReason !== undefined || record.ownVersions === undefined
}

function hasSameTiming(left: TimerInput, right: TimerInput): boolean {
  return (
    left.state === right.state &&
    left.accumulatedSeconds === right.accumulatedSeconds &&
    isEqual(left.startedAt ?? 0, right.startedAt ?? 0)
  )
}
