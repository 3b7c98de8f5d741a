import type { TimerInput } from '@tenths/api-client'
import { isAfter, isEqual } from 'date-fns'
import { calculateElapsedSeconds } from '@/features/timers/elapsed-time'
import {
  deriveActiveTimer,
  type AdditionalTime,
  type LocalTimer,
  type TimerRecord,
} from './timer-record'

/** A smaller difference is treated as clock skew between two phones. */
const MIN_ADDITIONAL_SECONDS = 60

const UUID_LAST_GROUP_LENGTH = 12

/** When a timer was stopped, and at what elapsed time. */
export type TimerStop = Pick<TimerInput, 'accumulatedSeconds' | 'updatedAt'>

/** Two states that two phones derived from `base`, of which `winner` replaces `loser`. */
export interface TimerConflict {
  base: TimerInput
  winner: TimerInput
  loser: LocalTimer
}

/** Returns the time on this phone's timer that `stop` does not include, if there is any. */
export function findTimeBeyondStop(
  record: TimerRecord,
  stop: TimerStop,
  now: Date,
): AdditionalTime | undefined {
  const { localChange, baseTimer } = record
  const timer = deriveActiveTimer(record)
  if (!timer || !(localChange || isStopOfOlderState(stop, timer))) return undefined

  // Two phones that each resumed a paused timer recorded separate periods, so both count in full.
  const baseline = localChange && baseTimer?.state === 'paused' ? baseTimer : stop
  const seconds = calculateElapsedSeconds(timer, now) - baseline.accumulatedSeconds
  return createAdditionalTime(timer, seconds)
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
  return { entryId: deriveEntryId(timer), seconds, timer }
}

/** Phones that offer the time of the same action derive the same UUID, so it makes one draft. */
function deriveEntryId({ id, updatedAt }: TimerInput): string {
  const lastGroup = Date.parse(updatedAt).toString(16).padStart(UUID_LAST_GROUP_LENGTH, '0')
  return id.slice(0, -UUID_LAST_GROUP_LENGTH) + lastGroup
}
