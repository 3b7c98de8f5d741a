import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { DateField } from '@/components/ui/date-field'
import { FieldRow } from '@/components/ui/field-row'
import type { DateRange } from '@/lib/work-date'
import { setRangeBound } from '../date-ranges'

interface CustomRangeSheetProps {
  initialRange: DateRange
  onSelect(range: DateRange): void
  onClose(): void
}

export function CustomRangeSheet({
  initialRange,
  onSelect,
  onClose,
}: CustomRangeSheetProps): ReactElement {
  const { t } = useTranslation('entries')
  const [range, setRange] = useState(initialRange)

  function confirmRange(): void {
    onClose()
    onSelect(range)
  }

  return (
    <ConfirmSheet
      isOpen
      title={t('range.custom')}
      confirmLabel={t('range.confirm')}
      onConfirm={confirmRange}
      onClose={onClose}
    >
      <FieldRow>
        <DateField
          label={t('range.from')}
          value={range.from}
          onChange={(date) => setRange(setRangeBound(range, 'from', date))}
        />
        <DateField
          label={t('range.to')}
          value={range.to}
          onChange={(date) => setRange(setRangeBound(range, 'to', date))}
        />
      </FieldRow>
    </ConfirmSheet>
  )
}
