import type { Violation } from '@tenths/api-client'
import { isDraftIncomplete, type RequirementContext } from '@/features/rules/entry-state'
import { validateRelease } from '@/features/rules/validate-release'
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

/**
 * Returns the server's violations of `entry`, without those of a code or period that has reopened.
 * If none is left, returns those of a code or period that was closed after the refusal.
 */
export function listUnresolvedViolations(
  entry: LocalEntry,
  context: RequirementContext,
): Violation[] {
  const releaseContext = { ...context, otherMinutes: 0, wasRejected: entry.wasRejected }
  const localViolations = validateRelease(entry, releaseContext)
  const invalidFields = localViolations.map(({ field }) => field)
  const serverViolations = entry.violations.filter(
    (violation) => !canReopen(violation) || invalidFields.includes(violation.field),
  )
  return serverViolations.length > 0 ? serverViolations : localViolations.filter(canReopen)
}

function canReopen({ reason }: Violation): boolean {
  return reason === 'closed' || reason === 'date_locked'
}
