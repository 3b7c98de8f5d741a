import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DateField } from '@/components/ui/date-field'
import { useEntryField } from '../editor-context'

export function EntryDateField(): ReactElement {
  const { t } = useTranslation('editor')
  const date = useEntryField('date')
  return <DateField {...date} label={t('fields.date')} />
}
