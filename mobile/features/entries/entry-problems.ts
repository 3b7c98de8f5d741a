import { isDraftIncomplete, type RequirementContext } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'

/** In descending order of urgency. */
export const ENTRY_PROBLEMS = [
  'rejected',
  'refused',
  'conflict',
  'additionalTime',
  'incomplete',
] as const

export type EntryProblem = (typeof ENTRY_PROBLEMS)[number]

/** Returns why `entry` needs the user's action, or null. */
export function findEntryProblem(
  entry: LocalEntry,
  context: RequirementContext,
): EntryProblem | null {
  if (entry.conflict?.kind === 'additional_time') return 'additionalTime'
  if (entry.conflict) return 'conflict'
  if (!entry.isEditable) return null
  if (entry.status === 'rejected') return 'rejected'
  if (entry.violations.length > 0) return 'refused'
  return isDraftIncomplete(entry, context) ? 'incomplete' : null
}
