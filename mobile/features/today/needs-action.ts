import { sortNewestFirst } from '@/features/entries/day-groups'
import {
  ENTRY_PROBLEMS,
  findEntryProblem,
  type EntryProblem,
} from '@/features/entries/entry-problems'
import type { RequirementContext } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'

export interface ProblemGroup {
  problem: EntryProblem
  entries: LocalEntry[]
}

/** Groups the entries of every date that need the user's action, the most urgent problem first. */
export function groupByProblem(
  entries: readonly LocalEntry[],
  context: RequirementContext,
): ProblemGroup[] {
  const problemEntries = sortNewestFirst(
    entries.filter((entry) => findEntryProblem(entry, context)),
  )
  return ENTRY_PROBLEMS.map((problem) => ({
    problem,
    entries: problemEntries.filter((entry) => findEntryProblem(entry, context) === problem),
  })).filter((group) => group.entries.length > 0)
}
