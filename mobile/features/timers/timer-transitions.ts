import type { TimerInput } from '@tenths/api-client'
import { min } from 'date-fns/min'
import { subSeconds } from 'date-fns/subSeconds'
import type { LocalTimer } from '@/features/sync/timer-store'
import { toWorkDate, type WorkDate } from '@/lib/work-date'
import { calculateElapsedSeconds, clampSeconds } from './elapsed-time'

/** A timer that has not started is stored as paused with no elapsed time. */
export function buildUnstartedTimer(id: string, at: Date): LocalTimer {
  return {
    id,
    clientId: null,
    matterId: null,
    taskId: null,
    activityCodeId: null,
    labels: {},
    state: 'paused',
    startedAt: null,
    accumulatedSeconds: 0,
    date: toWorkDate(at),
    note: '',
    continuedEntryId: null,
    updatedAt: at.toISOString(),
  }
}

export function hasStarted(timer: TimerInput): boolean {
  return timer.state === 'running' || timer.accumulatedSeconds > 0
}

/** Whether `timer` has recorded time on a work date other than `today`. */
export function isFromAnotherDay(timer: TimerInput, today: WorkDate): boolean {
  return hasStarted(timer) && timer.date !== today
}

/** The first recorded time, whether from a start or an adjustment, fixes the work date. */
function getWorkDate(timer: TimerInput, at: Date): WorkDate {
  return hasStarted(timer) ? timer.date : toWorkDate(at)
}

export function toPausedTimer<Timer extends TimerInput>(timer: Timer, at: Date): Timer {
  return {
    ...timer,
    state: 'paused',
    startedAt: null,
    accumulatedSeconds: calculateElapsedSeconds(timer, at),
    updatedAt: at.toISOString(),
  }
}

export function toRunningTimer<Timer extends TimerInput>(timer: Timer, at: Date): Timer {
  return {
    ...toPausedTimer(timer, at),
    state: 'running',
    startedAt: at.toISOString(),
    date: getWorkDate(timer, at),
  }
}

export function toStoppedTimer<Timer extends TimerInput>(timer: Timer, at: Date): Timer {
  return { ...toPausedTimer(timer, at), state: 'stopped' }
}

/** Adds `deltaSeconds`, which can be negative, to the elapsed time. The result is at least zero. */
export function toAdjustedTimer<Timer extends TimerInput>(
  timer: Timer,
  deltaSeconds: number,
  at: Date,
): Timer {
  const accumulatedSeconds = timer.accumulatedSeconds + deltaSeconds
  // accumulatedSeconds cannot be negative, so the rest of a deduction moves startedAt forward.
  const startedAt =
    timer.startedAt && accumulatedSeconds < 0
      ? min([subSeconds(timer.startedAt, accumulatedSeconds), at]).toISOString()
      : timer.startedAt
  return {
    ...timer,
    startedAt,
    accumulatedSeconds: clampSeconds(accumulatedSeconds),
    date: getWorkDate(timer, at),
    updatedAt: at.toISOString(),
  }
}
