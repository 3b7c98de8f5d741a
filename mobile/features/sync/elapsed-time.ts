import type { TimerInput } from '@tenths/api-client'
import { differenceInSeconds } from 'date-fns'

/** The result is never below `accumulatedSeconds`, even if the clock was set back. */
export function calculateElapsedSeconds(
  timer: Pick<TimerInput, 'accumulatedSeconds' | 'startedAt'>,
  now: Date,
): number {
  if (timer.startedAt === null) return timer.accumulatedSeconds
  return timer.accumulatedSeconds + Math.max(0, differenceInSeconds(now, timer.startedAt))
}
