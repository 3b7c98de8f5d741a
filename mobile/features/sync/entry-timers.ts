import type { EntryInput } from '@tenths/api-client'

/** Lists the timers whose time `entry` holds, oldest first. */
export function listTimerIds(entry: EntryInput | undefined): string[] {
  if (entry?.kind !== 'time' || !entry.timerId) return []
  return [...(entry.earlierTimerIds ?? []), entry.timerId]
}

/** Returns `entry` with the timers of `replacedEntry` that precede its `timerId`. */
export function inheritEarlierTimers(
  entry: EntryInput,
  replacedEntry: EntryInput | undefined,
): EntryInput {
  if (entry.kind !== 'time') return entry
  if (!entry.timerId) return detachTimers(entry)
  const timerIds = listTimerIds(replacedEntry)
  const index = timerIds.indexOf(entry.timerId)
  const earlierTimerIds = index === -1 ? timerIds : timerIds.slice(0, index)
  return earlierTimerIds.length > 0 ? { ...entry, earlierTimerIds } : entry
}

/** The server allows one entry per timer. */
export function detachTimers(entry: EntryInput): EntryInput {
  return entry.kind === 'time' ? { ...entry, timerId: null, earlierTimerIds: undefined } : entry
}
