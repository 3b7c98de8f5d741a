import type { EntryInput } from '@tenths/api-client'
import { isEntryLocked } from '@/features/rules/entry-state'
import { useEditor, useFormSelector } from './editor-context'
import { buildEntry } from './form/build-entry'
import { useFormContext } from './use-form-context'

/**
 * Like `useFormSelector`, but passes `select` the entry that a save would store. An unedited locked
 * entry is passed as stored, because the current rounding unit does not apply to it.
 */
export function useEntrySelector<Selected>(select: (entry: EntryInput) => Selected): Selected {
  const { entry, draftId, isReadOnly } = useEditor()
  const context = useFormContext()
  const lockedEntry = isReadOnly && entry && isEntryLocked(entry) ? entry : undefined
  return useFormSelector((values) =>
    select(lockedEntry ?? buildEntry({ ...values, id: draftId }, context)),
  )
}
