import type { EntryInput } from '@tenths/api-client'
import { Redirect, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useAccount } from '@/features/account/account-context'
import { useEntryIncludingArchive } from '@/features/entries/archive/use-entry-including-archive'
import { useServices } from '@/services/services-context'
import { EntryEditor } from './entry-editor'
import { getEntryHref } from './entry-routes'
import { convertToFormValues } from './form/form-values'
import { MissingEntryScreen } from './missing-entry-screen'

/** Opens a stored entry, or the unsaved input that has its id. */
export function StoredEntryScreen({ kind }: Pick<EntryInput, 'kind'>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <StoredEntryEditor key={id} kind={kind} id={id} />
}

function StoredEntryEditor({ kind, id }: Pick<EntryInput, 'kind' | 'id'>): ReactElement {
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
