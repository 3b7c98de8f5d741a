import { useField, useSelector, type DeepValue } from '@tanstack/react-form'
import isDeepEqual from 'fast-deep-equal'
import { createContext, use } from 'react'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { FormValues } from './form/form-values'
import type { EntryForm, FieldName } from './use-entry-form'

export interface Editor {
  form: EntryForm
  /** The stored entry; undefined while it is new, or once it is deleted. */
  entry: LocalEntry | undefined
  /** The form's id in totals and validation: the new draft's if `entry` is locked or deleted. */
  draftId: string
  isReadOnly: boolean
  /** Records the vertical `offset` of `fieldNames`, for scrolling to an error. */
  setFieldOffset: (fieldNames: readonly FieldName[], offset: number) => void
}

export const EditorContext = createContext<Editor | null>(null)

export function useEditor(): Editor {
  const editor = use(EditorContext)
  if (!editor) throw new Error('useEditor was called outside EntryEditor')
  return editor
}

/** Renders the caller again only when the result of `select` changes. */
export function useFormSelector<Selected>(select: (values: FormValues) => Selected): Selected {
  return useSelector(useEditor().form.store, (state) => select(state.values), {
    compare: isDeepEqual,
  })
}

interface EntryField<Value> {
  value: Value
  onChange: (value: Value) => void
  error: string | undefined
  isReadOnly: boolean
}

/** Returns the props that bind a control to one field of the form. */
export function useEntryField<Name extends FieldName>(
  name: Name,
): EntryField<DeepValue<FormValues, Name>> {
  const { form, isReadOnly } = useEditor()
  const { state, handleChange } = useField({ form, name })
  const error: unknown = state.meta.errorMap.onChange
  return {
    value: state.value,
    onChange: handleChange,
    error: typeof error === 'string' && !isReadOnly ? error : undefined,
    isReadOnly,
  }
}
