import type { ReactElement } from 'react'
import { parseTimeOfDay, toTimeOfDay, type TimeOfDay } from '@/lib/time-of-day'
import { useFormatters } from '@/lib/use-formatters'
import { useServices } from '@/services/services-context'
import { DateTimeField } from './date-time-field'
import type { FieldProps } from './field'

interface TimeFieldProps extends FieldProps {
  value: TimeOfDay | null
  /** Where the picker opens while `value` is null. Defaults to the current time. */
  initialTime?: TimeOfDay | null
  onChange(value: TimeOfDay): void
}

export function TimeField({
  value,
  initialTime,
  onChange,
  ...fieldProps
}: TimeFieldProps): ReactElement {
  const { clock } = useServices()
  const { formatTime } = useFormatters()

  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      displayValue={value && formatTime(parseTimeOfDay(value))}
      pickerValue={parseTimeOfDay(value || initialTime || toTimeOfDay(clock()))}
      onChange={(selectedTime) => onChange(toTimeOfDay(selectedTime))}
    />
  )
}
