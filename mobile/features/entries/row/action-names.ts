import { isEditableDraft } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'

export type EntryActionName =
  'release' | 'undoRelease' | 'continue' | 'startTimer' | 'duplicate' | 'delete'

export interface SwipeActionNames {
  leading: EntryActionName[]
  trailing: EntryActionName[]
}

export function listActionNames(entry: LocalEntry): EntryActionName[] {
  // It is unknown which version an action would apply to until the user resolves the conflict.
  if (entry.conflict) return []
  if (entry.canWithdrawRelease) return ['undoRelease', 'startTimer', 'duplicate']
  if (!isEditableDraft(entry)) return ['startTimer', 'duplicate']
  return entry.kind === 'time'
    ? ['release', 'continue', 'startTimer', 'duplicate', 'delete']
    : ['release', 'startTimer', 'duplicate', 'delete']
}

/** One side of a 320-point row fits three actions, so Continue replaces Start timer there. */
export function splitSwipeActions(names: readonly EntryActionName[]): SwipeActionNames {
  const omittedNames = names.includes('continue') ? ['release', 'startTimer'] : ['release']
  return {
    leading: names.filter((name) => name === 'release'),
    trailing: names.filter((name) => !omittedNames.includes(name)),
  }
}
