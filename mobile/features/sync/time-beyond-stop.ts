import type { Timer, TimerInput } from '@tenths/api-client'
import { isAfter } from 'date-fns/isAfter'
import { isEqual } from 'date-fns/isEqual'
import { calculateElapsedSeconds } from '@/features/timers/elapsed-time'
import { getAcceptedSeconds } from './accepted-time'
import { createAdditionalTime } from './additional-time'
import { advanceOfferId, deriveOfferId } from './derived-ids'
import type { SyncContext } from './sync-context'
import {
  deriveActiveTimer,
  isOwnPeriod,
  type AdditionalTime,
  type LocalTimer,
  type TimerRecord,
} from './timer-record'

/** When a timer was stopped, at what elapsed time, and which state that replaced on the server. */
export type TimerStop = Pick<Timer, 'accumulatedSeconds' | 'updatedAt' | 'beforeStop'>

/** A stop from another phone, and the two states of the timer that it can have missed. */
interface StopComparison {
  stop: TimerStop
  /** The timer as this phone knows it. */
  localTimer: LocalTimer
  /** The server's last state before `stop`. */
  serverTimer: LocalTimer
  /** The instant up to which a running state is counted. */
  endedAt: Date
}

/** Lists the time on the server's timer and on this phone's that `stop` does not include. */
export function listTimesBeyondStop(
  record: TimerRecord,
  stop: TimerStop,
  context: Pick<SyncContext, 'entryRecords' | 'clock'>,
): AdditionalTime[] {
  const { serverRow, localChange, baseTimer, hiddenAt } = record
  const localTimer = deriveActiveTimer(record)
  if (!localTimer) return []
  // The user cannot pause a hidden timer, and starting another does not pause it either.
  const endedAt = hiddenAt ? new Date(hiddenAt) : context.clock()

  // Every phone that pulled time beyond the stop makes one offer, from the server's last state.
  const { startedAt, accumulatedSeconds, date, updatedAt } = serverRow ?? baseTimer ?? localTimer
  const pulledTimer = { ...localTimer, startedAt, accumulatedSeconds, date, updatedAt }
  const serverTimer = { ...pulledTimer, ...stop.beforeStop }
  const hasPulledMissedTime = listMissedTime(pulledTimer, stop, endedAt).length > 0
  const serverTimes = hasPulledMissedTime ? listMissedTime(serverTimer, stop, endedAt) : []
  if (!localChange) {
    // A phone that only pulled a running period has no evidence that the work went on.
    return isOwnPeriod(record, serverTimer)
      ? serverTimes.flatMap((time) => listUnacceptedTime(time, context))
      : serverTimes
  }
  if (!baseTimer) return listTimeBeyond(localTimer, stop.accumulatedSeconds, endedAt)
  if (baseTimer.state === 'paused') {
    // Two phones that each resumed a paused timer recorded separate periods, so both count in full.
    return [...serverTimes, ...listTimeBeyond(localTimer, baseTimer.accumulatedSeconds, endedAt)]
  }
  return listSharedPeriodTime(baseTimer, { stop, localTimer, serverTimer, endedAt }, context)
}

/** Every phone that has the running `baseTimer` timed the same period, so their offers take one id. */
function listSharedPeriodTime(
  baseTimer: TimerInput,
  { stop, localTimer, serverTimer, endedAt }: StopComparison,
  context: Pick<SyncContext, 'entryRecords'>,
): AdditionalTime[] {
  const hasLaterAction = isAfter(serverTimer.updatedAt, baseTimer.updatedAt)
  const { updatedAt } = hasLaterAction ? serverTimer : baseTimer
  const sharedTimer = { ...localTimer, updatedAt }
  const times = listTimeBeyond(sharedTimer, stop.accumulatedSeconds, endedAt)
  const hasLaterOffer = hasLaterAction && listMissedTime(serverTimer, stop, endedAt).length > 0
  if (hasLaterOffer && !context.entryRecords.getRecord(deriveOfferId(sharedTimer))) {
    // Accepting this offer can suppress the other phone's, so this one cannot be shorter.
    const serverSeconds =
      countServerSeconds(baseTimer, serverTimer, localTimer, endedAt) - stop.accumulatedSeconds
    return times.map((time) => ({ ...time, seconds: Math.max(time.seconds, serverSeconds) }))
  }
  return times.flatMap((time) => listUnacceptedTime(time, context))
}

/** Lists the part of `time` that the offers accepted on other phones do not include. */
function listUnacceptedTime(
  time: AdditionalTime,
  context: Pick<SyncContext, 'entryRecords'>,
): AdditionalTime[] {
  // A deleted draft has no accepted seconds, but still uses its id.
  if (!context.entryRecords.getRecord(time.entryId)?.serverRow) return [time]
  const acceptedSeconds = getAcceptedSeconds(context, time.timer)
  const remainder = createAdditionalTime(advanceOfferId(time.timer), time.seconds - acceptedSeconds)
  return remainder ? listUnacceptedTime(remainder, context) : []
}

function listMissedTime(timer: LocalTimer, stop: TimerStop, endedAt: Date): AdditionalTime[] {
  if (!isStopOfOlderState(stop, timer)) return []
  return listTimeBeyond(timer, stop.accumulatedSeconds, endedAt)
}

function listTimeBeyond(
  timer: LocalTimer,
  baselineSeconds: number,
  endedAt: Date,
): AdditionalTime[] {
  const time = createAdditionalTime(
    timer,
    calculateElapsedSeconds(timer, endedAt) - baselineSeconds,
  )
  return time ? [time] : []
}

/** A pause of `localTimer` ends the running period of `serverTimer`, unless that began later. */
function countServerSeconds(
  baseTimer: TimerInput,
  serverTimer: TimerInput,
  localTimer: TimerInput,
  endedAt: Date,
): number {
  if (isEqual(serverTimer.startedAt ?? 0, baseTimer.startedAt ?? 0)) {
    // `localTimer` has measured this period, so `serverTimer` can add only an adjustment.
    const adjustmentSeconds = serverTimer.accumulatedSeconds - baseTimer.accumulatedSeconds
    const adjustedSeconds = calculateElapsedSeconds(localTimer, endedAt) + adjustmentSeconds
    return Math.min(adjustedSeconds, calculateElapsedSeconds(serverTimer, endedAt))
  }
  const pausedAt = localTimer.state === 'paused' ? new Date(localTimer.updatedAt) : endedAt
  const isResumedLater = serverTimer.startedAt && isAfter(serverTimer.startedAt, pausedAt)
  return calculateElapsedSeconds(serverTimer, isResumedLater ? endedAt : pausedAt)
}

/** True if the last action on `timer` came after `stop`, or `stop` adds nothing to its time. */
function isStopOfOlderState(stop: TimerStop, timer: TimerInput): boolean {
  return (
    isAfter(timer.updatedAt, stop.updatedAt) || stop.accumulatedSeconds <= timer.accumulatedSeconds
  )
}
