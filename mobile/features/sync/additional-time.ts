import type { TimerInput } from '@tenths/api-client'
import { isEqual } from 'date-fns/isEqual'
import { calculateElapsedSeconds } from '@/features/timers/elapsed-time'
import { deriveOfferId } from './derived-ids'
import type { AdditionalTime, LocalTimer } from './timer-record'

/** A smaller difference is treated as clock skew between two phones. */
export const MIN_ADDITIONAL_SECONDS = 60

/** Two states that two phones derived from `base`, of which `winner` replaces `loser`. */
export interface TimerConflict {
  base: TimerInput
  winner: TimerInput
  loser: LocalTimer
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

export function createAdditionalTime(
  timer: LocalTimer,
  seconds: number,
): AdditionalTime | undefined {
  if (seconds < MIN_ADDITIONAL_SECONDS) return undefined
  return { entryId: deriveOfferId(timer), seconds, timer }
}
