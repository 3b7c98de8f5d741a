import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FieldRow } from '@/components/ui/field-row'
import { TimeField } from '@/components/ui/time-field'
import { isOvernightRange } from '@/features/rules/time-range'
import type { DurationInput } from '../form/form-values'

interface PartialRange {
  startTime: string | null
  endTime: string | null
}

const EMPTY_RANGE: PartialRange = { startTime: null, endTime: null }

interface TimeRangeFieldsProps {
  duration: DurationInput
  /** Called once both times are chosen, so that choosing the first does not clear the hours. */
  onChange: (duration: DurationInput) => void
}

export function TimeRangeFields({ duration, onChange }: TimeRangeFieldsProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'hours' })
  const [incompleteRange, setIncompleteRange] = useState(EMPTY_RANGE)
  const range = duration.source === 'range' ? duration : incompleteRange
  const isOvernight =
    range.startTime && range.endTime && isOvernightRange(range.startTime, range.endTime)

  function changeRange({ startTime, endTime }: PartialRange): void {
    if (!startTime || !endTime) return setIncompleteRange({ startTime, endTime })
    setIncompleteRange(EMPTY_RANGE)
    onChange({ source: 'range', startTime, endTime })
  }

  return (
    <FieldRow>
      <TimeField
        label={t('start')}
        value={range.startTime}
        onChange={(startTime) => changeRange({ ...range, startTime })}
      />
      <TimeField
        label={t('end')}
        value={range.endTime}
        initialTime={range.startTime}
        hint={isOvernight ? t('endsNextDay') : undefined}
        onChange={(endTime) => changeRange({ ...range, endTime })}
      />
    </FieldRow>
  )
}
