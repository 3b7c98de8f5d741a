import type { Entry, TimerInput } from '@tenths/api-client'
import { addMilliseconds } from 'date-fns/addMilliseconds'

// Phones that make a draft of the same time derive the same UUID, so the server stores one entry.

const LAST_GROUP_LENGTH = 12

/** Returns the id of the draft that offers the time of the last action on `timer`. */
export function deriveOfferId({ id, updatedAt }: TimerInput): string {
  return replaceLastGroup(id, Date.parse(updatedAt))
}

/** Returns `timer` with the next offer id, for the time that remains after its offer is accepted. */
export function advanceOfferId<Timer extends TimerInput>(timer: Timer): Timer {
  return { ...timer, updatedAt: addMilliseconds(timer.updatedAt, 1).toISOString() }
}

/** Returns the id that replaces `offerId` after one `advanceOfferId`. */
export function deriveNextOfferId(offerId: string): string {
  return replaceLastGroup(offerId, parseLastGroup(offerId) + 1)
}

/** Whether `entryId` has the form of an offer for an action that followed the last on `timer`. */
export function isLaterOfferId(entryId: string, timer: TimerInput): boolean {
  const hasTimerPrefix = entryId.startsWith(getIdPrefix(timer.id))
  return hasTimerPrefix && entryId !== timer.id && entryId > deriveOfferId(timer)
}

/** Returns the id of the draft that keeps an edit of the released or deleted `entry`. */
export function deriveCopyId({ id, version }: Entry): string {
  return replaceLastGroup(id, parseLastGroup(id) + version)
}

/** Returns the part of `id` that every id derived from it shares. */
export function getIdPrefix(id: string): string {
  return id.slice(0, -LAST_GROUP_LENGTH)
}

function parseLastGroup(id: string): number {
  return parseInt(id.slice(-LAST_GROUP_LENGTH), 16)
}

function replaceLastGroup(id: string, value: number): string {
  const digits = value.toString(16).padStart(LAST_GROUP_LENGTH, '0')
  return getIdPrefix(id) + digits.slice(-LAST_GROUP_LENGTH)
}
