import type { EntryInput } from '@tenths/api-client'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LoadingState } from '@/components/data/loading-state'
import { Screen } from '@/components/layout/screen'
import { useAccount } from '@/features/account/account-context'
import { useCodes } from '@/features/codes/use-codes'
import { useEntryIncludingArchive } from '@/features/entries/archive/use-entry-including-archive'
import { useGoBack } from '@/lib/use-go-back'
import { useToday } from '@/lib/use-today'
import { isWorkDate } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import { EntryEditor } from './entry-editor'
import { createNewValues } from './form/new-values'
import type { FormSnapshot } from './unsaved-form-store'
import { useFormContext } from './use-form-context'

type NewEntryProps = Pick<EntryInput, 'kind'>
type NewEntryParams = { date?: string; matterId?: string; duplicateOf?: string }

export function NewEntryScreen({ kind }: NewEntryProps): ReactElement {
  const { t } = useTranslation('editor')
  const { date, matterId, duplicateOf } = useLocalSearchParams<NewEntryParams>()
  const goBack = useGoBack()
  const { isReady, loadFailed } = useCodes()

  // Only a preselected matter needs the code lists at once, to find its client.
  if (matterId && !isReady && !loadFailed) {
    return (
      <Screen title={t(`title.${kind}`)} onBack={goBack}>
        <LoadingState />
      </Screen>
    )
  }
  return <NewEntryEditor kind={kind} date={date} matterId={matterId} duplicateOf={duplicateOf} />
}

function NewEntryEditor({
  kind,
  date,
  matterId,
  duplicateOf,
}: NewEntryProps & NewEntryParams): ReactElement {
  const { activityQueue } = useAccount()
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

  useEffect(() => {
    if (duplicateOf) activityQueue.recordEvent('entry_duplicated')
  }, [activityQueue, duplicateOf])

  return <EntryEditor snapshot={snapshot} />
}
