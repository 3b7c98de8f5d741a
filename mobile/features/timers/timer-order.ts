import { compareDesc } from 'date-fns/compareDesc'
import type { LocalTimer } from '@/features/sync/timer-store'

/** Returns the running timer first, then the others from the most recently used. */
export function sortTimers(timers: readonly LocalTimer[]): LocalTimer[] {
  return [...timers].sort(
    (first, second) =>
      Number(second.state === 'running') - Number(first.state === 'running') ||
      compareDesc(first.updatedAt, second.updatedAt),
  )
}
