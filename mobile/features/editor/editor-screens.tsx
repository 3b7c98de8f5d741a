import type { EntryInput } from '@tenths/api-client'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useAccount } from '@/features/account/account-context'
import { useEntryIncludingArchive } from '@/features/entries/archive/use-entry-including-archive'
import { useToday } from '@/lib/use-today'
import { isWorkDate } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import { EntryEditor } from './entry-editor'
import { getEntryHref } from './entry-routes'
import { convertToFormValues } from './form/form-values'
import { createNewValues } from './form/new-values'
import { MissingEntryScreen } from './missing-entry-screen'
import type { FormSnapshot } from './unsaved-form-store'
import { useFormContext } from './use-form-context'

interface EditorScreenProps {
  kind: EntryInput['kind']
}

export function NewEntryScreen({ kind }: EditorScreenProps): ReactElement {
  const { date, matterId, duplicateOf } = useLocalSearchParams<Record<string, string>>()
  const { crypto } = useServices()
  const today = useToday()
  const original = useEntryIncludingArchive(duplicateOf)
  const context = useFormContext()
  const [snapshot] = useState<FormSnapshot>(() => {
    const values = createNewValues(
      { id: crypto.createUuid(), kind, date: isWorkDate(date) ? date : today, matterId, original },
      context,
    )
    return { values, base: { values, version: null } }
  })

  return <EntryEditor snapshot={snapshot} />
}

/** Opens a stored entry, or the unsaved input that has its id. */
export function StoredEntryScreen({ kind }: EditorScreenProps): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <StoredEntryEditor key={id} kind={kind} id={id} />
}

function StoredEntryEditor({ kind, id }: EditorScreenProps & { id: string }): ReactElement {
  const { unsavedFormStore } = useAccount()
  const { decimalSeparator } = useServices().locale
  const entry = useEntryIncludingArchive(id)
  const [snapshot, setSnapshot] = useState(() =>
    unsavedFormStore.listForms().find(({ values }) => values.id === id),
  )

  if (snapshot) return <EntryEditor snapshot={snapshot} />
  if (entry?.conflict) return <Redirect href={getEntryHref(entry)} />
  if (entry) {
    // State keeps the editor open, with its input, if the entry is later deleted elsewhere.
    const values = convertToFormValues(entry, decimalSeparator)
    setSnapshot({ values, base: { values, version: entry.baseVersion } })
  }
  return <MissingEntryScreen kind={kind} />
}
