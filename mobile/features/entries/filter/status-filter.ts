import { getDisplayStatus } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'

export const STATUS_FILTERS = ['all', 'draft', 'queued', 'rejected', 'released'] as const

export type StatusFilter = (typeof STATUS_FILTERS)[number]
export type StatusCounts = Record<Exclude<StatusFilter, 'all'>, number>

export function filterByStatus(
  entries: readonly LocalEntry[],
  status: StatusFilter,
): readonly LocalEntry[] {
  return status === 'all' ? entries : entries.filter((entry) => getDisplayStatus(entry) === status)
}

export function countByStatus(entries: readonly LocalEntry[]): StatusCounts {
  const counts = { draft: 0, queued: 0, rejected: 0, released: 0 }
  for (const entry of entries) counts[getDisplayStatus(entry)] += 1
  return counts
}

export function includesReleased(status: StatusFilter): boolean {
  return status === 'all' || status === 'released'
}
