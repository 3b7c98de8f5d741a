import type { TimerInput } from '@tenths/api-client'
import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { hoursToSeconds } from 'date-fns/hoursToSeconds'
import { secondsToHours } from 'date-fns/secondsToHours'
import { secondsToMinutes } from 'date-fns/secondsToMinutes'
import { MINUTES_IN_TENTH } from '@/features/rules/hours'
import { MAX_DURATION_SECONDS } from '@/features/rules/limits'

/** From this value the hours take two digits, and a clock needs a smaller type size to fit. */
export const WIDE_CLOCK_SECONDS = hoursToSeconds(10)

export type TimerTiming = Pick<TimerInput, 'startedAt' | 'accumulatedSeconds'>

/** Limits `seconds` to the range that the server stores. */
export function clampSeconds(seconds: number): number {
  return Math.min(Math.max(seconds, 0), MAX_DURATION_SECONDS)
}

/** The result is never below `accumulatedSeconds`, even if the clock is set back before `startedAt`. */
export function calculateElapsedSeconds(timer: TimerTiming, now: Date): number {
  const runningSeconds = timer.startedAt ? differenceInSeconds(now, timer.startedAt) : 0
  return clampSeconds(timer.accumulatedSeconds + Math.max(runningSeconds, 0))
}

/** Formats `seconds` as `H:MM:SS`. Hours do not wrap at 24. */
export function formatElapsedTime(seconds: number): string {
  const minutesText = String(secondsToMinutes(seconds) % 60).padStart(2, '0')
  const secondsText = String(seconds % 60).padStart(2, '0')
  return `${secondsToHours(seconds)}:${minutesText}:${secondsText}`
}

/** Counts the tenths begun in the last hour of `minutes`: 18 gives 3, 60 gives 10 and 66 gives 1. */
export function countTenthsInHour(minutes: number): number {
  const tenthCount = Math.ceil(minutes / MINUTES_IN_TENTH)
  return tenthCount === 0 ? 0 : ((tenthCount - 1) % 10) + 1
}
