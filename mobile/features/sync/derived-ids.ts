import type { Entry, TimerInput } from '@tenths/api-client'

// Phones that make a draft of the same time derive the same UUID, so the server stores one entry.

const LAST_GROUP_LENGTH = 12

/** Returns the id of the draft that offers the time of the last action on `timer`. */
export function deriveOfferId({ id, updatedAt }: TimerInput): string {
  return replaceLastGroup(id, Date.parse(updatedAt))
}

/** Returns the id of the draft that keeps an edit of the released or deleted `entry`. */
export function deriveCopyId({ id, version }: Entry): string {
  return replaceLastGroup(id, parseInt(id.slice(-LAST_GROUP_LENGTH), 16) + version)
}

function replaceLastGroup(id: string, value: number): string {
  const digits = value.toString(16).padStart(LAST_GROUP_LENGTH, '0')
  return id.slice(0, -LAST_GROUP_LENGTH) + digits.slice(-LAST_GROUP_LENGTH)
}
