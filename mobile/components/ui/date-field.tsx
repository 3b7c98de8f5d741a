import type { ReactElement } from 'react'
import { useFormatters } from '@/lib/use-formatters'
import { parseWorkDate, toWorkDate, type WorkDate } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import { DateTimeField } from './date-time-field'
import type { FieldProps } from './field'

interface DateFieldProps extends FieldProps {
  value: WorkDate
  onChange(value: WorkDate): void
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { clock } = useServices()
  const { formatDateWithYear, formatShortDate } = useFormatters()
  const date = parseWorkDate(value)
  const isCurrentYear = date.getFullYear() === clock().getFullYear()

  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      displayValue={isCurrentYear ? formatShortDate(value) : formatDateWithYear(value)}
      pickerValue={date}
      onChange={(selectedDate) => onChange(toWorkDate(selectedDate))}
    />
  )
}
