import type { LocalEntry } from '@/features/sync/local-entry'
import type { LocalTimer } from '@/features/sync/timer-store'
import { compareText } from '@/lib/compare-text'

/** Lists the distinct clients or matters of the user's entries and timers, most recent first. */
export function listRecentIds(
  field: 'clientId' | 'matterId',
  entries: readonly LocalEntry[],
  timers: readonly LocalTimer[],
): string[] {
  const lastUseById = new Map<string, string>()

  function recordUse(id: string | null, sortKey: string): void {
    if (id && sortKey > (lastUseById.get(id) ?? '')) lastUseById.set(id, sortKey)
  }

  for (const entry of entries) recordUse(entry[field], `${entry.date} ${entry.createdAt}`)
  for (const timer of timers) recordUse(timer[field], `${timer.date} ${timer.updatedAt}`)

  return [...lastUseById]
    .sort(([, first], [, second]) => compareText(second, first))
    .map(([id]) => id)
}
