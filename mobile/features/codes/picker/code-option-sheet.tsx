import type { Task } from '@tenths/api-client'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OptionSheet } from '@/components/ui/option-sheet'
import { formatCode } from '../code-labels'
import { useCodes } from '../use-codes'

export interface CodeOptionSheetProps {
  kind: 'task' | 'activity' | 'expenseCode'
  /** Closed rows are left out. */
  rows: readonly Pick<Task, 'id' | 'code' | 'label' | 'open'>[]
  isOpen: boolean
  value: string | null
  onChange(id: string | null): void
  onClose(): void
}

/** Picks from one of the short code lists. */
export function CodeOptionSheet({
  kind,
  rows,
  value,
  onChange,
  ...sheetProps
}: CodeOptionSheetProps): ReactElement {
  const { t } = useTranslation('codes')
  const { isReady, loadFailed } = useCodes()
  const notReadyMessage = t(loadFailed ? 'loadFailed' : 'loading')

  return (
    <OptionSheet
      {...sheetProps}
      title={t(`${kind}.title`)}
      options={rows
        .filter((row) => row.open)
        .map((row) => ({ value: row.id, label: formatCode(row.code, row.label) }))}
      selectedValue={value}
      onSelect={onChange}
      onClear={value ? () => onChange(null) : undefined}
      emptyMessage={isReady ? t(`${kind}.noMatches`) : notReadyMessage}
    />
  )
}
