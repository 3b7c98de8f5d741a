import type { EntryInput } from '@tenths/api-client'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useAccount } from '@/features/account/account-context'
import { useEntryIncludingArchive } from '@/features/entries/archive/use-entry-including-archive'
import { useToday } from '@/lib/use-today'
import { isWorkDate } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import { EntryEditor } from './entry-editor'
import { createNewValues } from './form/new-values'
import type { FormSnapshot } from './unsaved-form-store'
import { useFormContext } from './use-form-context'

type NewEntryParams = { date?: string; duplicateOf?: string; sameMatterAs?: string }

export function NewEntryScreen({ kind }: Pick<EntryInput, 'kind'>): ReactElement {
  const { date, duplicateOf, sameMatterAs } = useLocalSearchParams<NewEntryParams>()
  const { activityQueue } = useAccount()
  const { crypto } = useServices()
  const today = useToday()
  const original = useEntryIncludingArchive(duplicateOf)
  const previous = useEntryIncludingArchive(sameMatterAs)
  const context = useFormContext()
  const [snapshot] = useState<FormSnapshot>(() => {
    const values = createNewValues(
      { id: crypto.createUuid(), kind, date: isWorkDate(date) ? date : today, original, previous },
      context,
    )
    return { values, base: { values, version: null } }
  })

  useEffect(() => {
    if (duplicateOf) activityQueue.recordEvent('entry_duplicated')
  }, [activityQueue, duplicateOf])

  return <EntryEditor snapshot={snapshot} />
}
