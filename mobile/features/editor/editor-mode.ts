import { isEntryLocked } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'

/**
 * - `locked`: the entry is released or queued.
 * - `missing`: the entry is deleted.
 * - `detached`: it is either of those, but the form holds changes, which can become a new draft.
 * - `unlicensed`: the firm's licence has lapsed.
 */
export type EditorMode = 'editable' | 'locked' | 'unlicensed' | 'missing' | 'detached'

interface EditorState {
  entry: LocalEntry | undefined
  isNew: boolean
  hasChanges: boolean
  isLicenceLapsed: boolean
}

export function getEditorMode({
  entry,
  isNew,
  hasChanges,
  isLicenceLapsed,
}: EditorState): EditorMode {
  const isMissing = !entry && !isNew
  const isLocked = entry !== undefined && isEntryLocked(entry)
  if (hasChanges && (isMissing || isLocked)) return 'detached'
  if (isMissing) return 'missing'
  if (isLicenceLapsed) return 'unlicensed'
  return isLocked ? 'locked' : 'editable'
}
