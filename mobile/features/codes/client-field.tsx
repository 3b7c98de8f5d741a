import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from '@/components/ui/picker-field'
import { Sheet } from '@/components/ui/sheet'
import type { CodeFieldProps } from './code-field-props'
import { ClientSearch } from './picker/client-search'
import { useCodes } from './use-codes'

export function ClientField({
  value,
  onChange,
  labels,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const { t } = useTranslation('codes')
  const client = useCodes().getClient(value)
  const [isOpen, setIsOpen] = useState(false)

  function selectClient(clientId: string | null): void {
    setIsOpen(false)
    onChange(clientId)
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('client.label')}
        value={value && (client?.name ?? labels?.clientName)}
        detail={value && (client?.number ?? labels?.clientNumber)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('client.title')} size="full">
        <ClientSearch selectedId={value} onSelect={selectClient} />
      </Sheet>
    </>
  )
}
