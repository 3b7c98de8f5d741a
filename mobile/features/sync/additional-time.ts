import type { Timer, TimerInput } from '@tenths/api-client'
import { isAfter } from 'date-fns/isAfter'
import { isEqual } from 'date-fns/isEqual'
import { calculateElapsedSeconds } from '@/features/timers/elapsed-time'
import { getAcceptedSeconds } from './accepted-time'
import { deriveOfferId } from './derived-ids'
import type { SyncContext } from './sync-context'
import {
  deriveActiveTimer,
  type AdditionalTime,
  type LocalTimer,
  type TimerRecord,
} from './timer-record'

/** A smaller difference is treated as clock skew between two phones. */
export const MIN_ADDITIONAL_SECONDS = 60

/** When a timer was stopped, at what elapsed time, and which state that replaced on the server. */
export type TimerStop = Pick<Timer, 'accumulatedSeconds' | 'updatedAt' | 'beforeStop'>

/** Two states that two phones derived from `base`, of which `winner` replaces `loser`. */
export interface TimerConflict {
  base: TimerInput
  winner: TimerInput
  loser: LocalTimer
}

/** Lists the time on the server's timer and on this phone's that `stop` does not include. */
export function listTimesBeyondStop(
  record: TimerRecord,
  stop: TimerStop,
  context: Pick<SyncContext, 'entryRecords' | 'clock'>,
): AdditionalTime[] {
  const { serverRow, localChange, baseTimer, hiddenAt } = record
  const timer = deriveActiveTimer(record)
  if (!timer) return []
  // The user cannot pause a hidden timer, and starting another does not pause it either.
  const endedAt = hiddenAt ? new Date(hiddenAt) : context.clock()

  function listTimeBeyond(baselineSeconds: number, state: LocalTimer): AdditionalTime[] {
    const seconds = calculateElapsedSeconds(state, endedAt) - baselineSeconds
    const time = createAdditionalTime(state, seconds)
    return time ? [time] : []
  }

  function listMissedTime(state: LocalTimer): AdditionalTime[] {
    return isStopOfOlderState(stop, state) ? listTimeBeyond(stop.accumulatedSeconds, state) : []
  }

  // Every phone that pulled time beyond the stop makes one offer, from the server's last state.
  const pulledTimer = { ...timer, ...(serverRow ?? baseTimer) }
  const serverTimer = { ...pulledTimer, ...stop.beforeStop }
  const serverTimes = listMissedTime(pulledTimer).length > 0 ? listMissedTime(serverTimer) : []
  if (!localChange) return serverTimes
  if (!baseTimer) return listTimeBeyond(stop.accumulatedSeconds, timer)
  if (baseTimer.state === 'paused') {
    // Two phones that each resumed a paused timer recorded separate periods, so both count in full.
    return [...serverTimes, ...listTimeBeyond(baseTimer.accumulatedSeconds, timer)]
  }

  // Every phone that has a running base timed the same period, so their offers take one id.
  const hasLaterOffer =
    listMissedTime(serverTimer).length > 0 && isAfter(serverTimer.updatedAt, baseTimer.updatedAt)
  const sharedTimer = hasLaterOffer ? serverTimer : baseTimer
  const isIdUsed = context.entryRecords.getRecord(deriveOfferId(sharedTimer)) !== undefined
  if (hasLaterOffer && !isIdUsed) {
    // The other phone makes no offer once this one is accepted, so this one cannot be shorter.
    const serverSeconds =
      countServerSeconds(baseTimer, serverTimer, timer, endedAt) - stop.accumulatedSeconds
    const { updatedAt } = serverTimer
    const times = listTimeBeyond(stop.accumulatedSeconds, { ...timer, updatedAt })
    return times.map((time) => ({ ...time, seconds: Math.max(time.seconds, serverSeconds) }))
  }
  // Once an entry has the shared id, the remaining time takes the base's.
  const recordedSeconds = stop.accumulatedSeconds + getAcceptedSeconds(context, sharedTimer)
  return listTimeBeyond(recordedSeconds, { ...timer, updatedAt: baseTimer.updatedAt })
}

/** A pause of `localTimer` ends the running period of `serverTimer`, unless that began later. */
function countServerSeconds(
  baseTimer: TimerInput,
  serverTimer: TimerInput,
  localTimer: TimerInput,
  now: Date,
): number {
  if (isEqual(serverTimer.startedAt ?? 0, baseTimer.startedAt ?? 0)) {
    // `localTimer` has measured this period, so `serverTimer` can add only an adjustment.
    const adjustmentSeconds = serverTimer.accumulatedSeconds - baseTimer.accumulatedSeconds
    const adjustedSeconds = calculateElapsedSeconds(localTimer, now) + adjustmentSeconds
    return Math.min(adjustedSeconds, calculateElapsedSeconds(serverTimer, now))
  }
  const pausedAt = localTimer.state === 'paused' ? new Date(localTimer.updatedAt) : now
  const isResumedLater = serverTimer.startedAt && isAfter(serverTimer.startedAt, pausedAt)
  return calculateElapsedSeconds(serverTimer, isResumedLater ? now : pausedAt)
}

/** True if the last action on `timer` came after `stop`, or `stop` adds nothing to its time. */
export function isStopOfOlderState(stop: TimerStop, timer: TimerInput): boolean {
  return (
    isAfter(timer.updatedAt, stop.updatedAt) || stop.accumulatedSeconds <= timer.accumulatedSeconds
  )
}

/** Returns the time that only the loser of `conflict` recorded, if there is any. */
export function findOverriddenTime(conflict: TimerConflict, now: Date): AdditionalTime | undefined {
  const seconds =
    conflict.base.state === 'running'
      ? countSecondsBeyondWinner(conflict)
      : countSecondsSincePause(conflict, now)
  return createAdditionalTime(conflict.loser, seconds)
}

/** Both phones timed the same period, so only the difference at the winner's action is missing. */
function countSecondsBeyondWinner({ base, winner, loser }: TimerConflict): number {
  const instant = new Date(winner.updatedAt)
  const loserSeconds = calculateElapsedSeconds(loser, instant)
  // The server pauses a timer without changing `updatedAt`, and an edit of details records no time.
  const isAutomaticPause = isEqual(loser.updatedAt, base.updatedAt)
  if (isAutomaticPause || loserSeconds === calculateElapsedSeconds(base, instant)) return 0
  return loserSeconds - calculateElapsedSeconds(winner, instant)
}

/** The loser's ended periods count in full. One that is still running can overlap the winner's. */
function countSecondsSincePause({ base, winner, loser }: TimerConflict, now: Date): number {
  const winnerSeconds = Math.max(calculateElapsedSeconds(winner, now), base.accumulatedSeconds)
  return Math.max(
    loser.accumulatedSeconds - base.accumulatedSeconds,
    calculateElapsedSeconds(loser, now) - winnerSeconds,
  )
}

function createAdditionalTime(timer: LocalTimer, seconds: number): AdditionalTime | undefined {
  if (seconds < MIN_ADDITIONAL_SECONDS) return undefined
  return { entryId: deriveOfferId(timer), seconds, timer }
}
