import type { EntryInput } from '@tenths/api-client'
import type { EntryChange } from './entry-record'

export function hasSameDuration(left: EntryInput, right: EntryInput | undefined): boolean {
  return (
    left.kind === 'time' &&
    right?.kind === 'time' &&
    left.durationMinutes === right.durationMinutes &&
    left.unroundedSeconds === right.unroundedSeconds &&
    left.timerId === right.timerId
  )
}

/**
 * Returns the content of `change`, with the duration of `serverEntry` unless `change` altered it.
 * The stale duration would double the time that another phone split off, or drop a timer it added.
 */
export function mergeDuration(change: EntryChange, serverEntry: EntryInput | null): EntryInput {
  const { entry, isDurationUnchanged } = change
  if (!isDurationUnchanged || entry.kind !== 'time' || serverEntry?.kind !== 'time') return entry
  const { durationMinutes, unroundedSeconds, timerId, earlierTimerIds } = serverEntry
  return { ...entry, durationMinutes, unroundedSeconds, timerId, earlierTimerIds }
}
