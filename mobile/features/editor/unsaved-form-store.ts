import { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { openValueStore } from '@/lib/value-store'
import { formValuesSchema } from './form/form-values'

const formBaseSchema = z.object({
  values: formValuesSchema,
  /** The entry's `baseVersion`; null until a new entry is first saved. */
  version: z.number().nullable(),
})

const formSnapshotSchema = z.object({
  base: formBaseSchema,
  values: formValuesSchema,
  /** Whether this form was waiting for the camera or the photo library. */
  isPickerOpen: z.boolean().optional(),
  /** The id that Save as new draft writes to, so that repeating it after a kill adds no draft. */
  newDraftId: z.string().optional(),
})

/** What the user's changes are relative to. */
export type FormBase = z.infer<typeof formBaseSchema>
export type FormSnapshot = z.infer<typeof formSnapshotSchema>

/** Holds the input of open editors, so that it survives the app being killed. */
export interface UnsavedFormStore {
  listForms: () => readonly FormSnapshot[]
  saveForm: (form: FormSnapshot) => Promise<void>
  deleteForm: (entryId: string) => Promise<void>
}

export async function openUnsavedFormStore(storage: KeyValueStorage): Promise<UnsavedFormStore> {
  const store = await openValueStore<FormSnapshot[]>({
    storage,
    key: 'unsaved-forms',
    schema: z.array(formSnapshotSchema),
    initialValue: [],
  })

  return {
    listForms: store.getSnapshot,
    saveForm: (form) => store.updateValue((forms) => [...omitForm(forms, form.values.id), form]),
    deleteForm: (entryId) => store.updateValue((forms) => omitForm(forms, entryId)),
  }
}

function omitForm(forms: readonly FormSnapshot[], entryId: string): FormSnapshot[] {
  return forms.filter((form) => form.values.id !== entryId)
}
