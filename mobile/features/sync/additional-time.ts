import type { TimerInput } from '@tenths/api-client'
import { isAfter } from 'date-fns/isAfter'
import { isEqual } from 'date-fns/isEqual'
import { calculateElapsedSeconds } from '@/features/timers/elapsed-time'
import { deriveOfferId } from './derived-ids'
import {
  deriveActiveTimer,
  type AdditionalTime,
  type LocalTimer,
  type TimerRecord,
} from './timer-record'

/** A smaller difference is treated as clock skew between two phones. */
export const MIN_ADDITIONAL_SECONDS = 60

/** When a timer was stopped, and at what elapsed time. */
export type TimerStop = Pick<TimerInput, 'accumulatedSeconds' | 'updatedAt'>

/** Two states that two phones derived from `base`, of which `winner` replaces `loser`. */
export interface TimerConflict {
  base: TimerInput
  winner: TimerInput
  loser: LocalTimer
}

/** Lists the time on this phone's timer that `stop` does not include. */
export function listTimesBeyondStop(
  record: TimerRecord,
  stop: TimerStop,
  now: Date,
): AdditionalTime[] {
  const { localChange, baseTimer, hiddenAt } = record
  const timer = deriveActiveTimer(record)
  if (!timer || !(localChange || isStopOfOlderState(stop, timer))) return []
  // The user cannot pause a hidden timer, and starting another does not pause it either.
  const endedAt = hiddenAt ? new Date(hiddenAt) : now

  function listTimeSince(baseline: TimerStop, state: LocalTimer): AdditionalTime[] {
    const seconds = calculateElapsedSeconds(state, endedAt) - baseline.accumulatedSeconds
    const time = createAdditionalTime(state, seconds)
    return time ? [time] : []
  }

  if (!localChange || !baseTimer) return listTimeSince(stop, timer)
  if (baseTimer.state !== 'paused') {
    // Every phone that has the base timed the same period, so their offers take the base's id.
    return listTimeSince(stop, { ...timer, updatedAt: baseTimer.updatedAt })
  }
  // The base's time is a separate offer, because every phone that has the base makes that one too.
  // Two phones that each resumed a paused timer recorded separate periods, so both count in full.
  return [...listTimeSince(stop, { ...timer, ...baseTimer }), ...listTimeSince(baseTimer, timer)]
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
