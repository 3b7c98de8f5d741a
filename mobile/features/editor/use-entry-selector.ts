import type { EntryInput } from '@tenths/api-client'
import { isEntryLocked } from '@/features/rules/entry-state'
import { useEditor, useFormSelector } from './editor-context'
import { buildEntry } from './form/build-entry'
import type { FormValues } from './form/form-values'
import { copyValues } from './form/new-values'
import { useFormContext } from './use-form-context'

/**
 * Like `useFormSelector`, but passes `select` the entry that a save would store. A read-only editor
 * passes unedited hours as stored, because it has no hint to explain a changed rounding unit.
 */
export function useEntrySelector<Selected>(select: (entry: EntryInput) => Selected): Selected {
  const { entry, draftId, isReadOnly } = useEditor()
  const context = useFormContext()

  function buildShownEntry(values: FormValues): EntryInput {
    if (isReadOnly && entry && isEntryLocked(entry)) return entry
    const draft = buildEntry(copyValues(values, draftId), context)
    const duration = values.kind === 'time' ? values.duration : undefined
    return isReadOnly && draft.kind === 'time' && duration?.source === 'stored'
      ? { ...draft, durationMinutes: duration.durationMinutes }
      : draft
  }

  return useFormSelector((values) => select(buildShownEntry(values)))
}
