import { useState, type ReactElement } from 'react'
import { useFormatters } from '@/lib/use-formatters'
import { parseWorkDate, toWorkDate, type WorkDate } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import type { FieldProps } from './field'
import { PickerField } from './picker-field'

interface DateFieldProps extends FieldProps {
  value: WorkDate
  onChange(value: WorkDate): void
}

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps): ReactElement {
  const { clock, DateTimePicker } = useServices()
  const { formatDateWithYear, formatShortDate } = useFormatters()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const date = parseWorkDate(value)
  const isCurrentYear = date.getFullYear() === clock().getFullYear()

  function confirmDate(selectedDate: Date): void {
    setIsPickerOpen(false)
    onChange(toWorkDate(selectedDate))
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        value={isCurrentYear ? formatShortDate(value) : formatDateWithYear(value)}
        icon="calendar-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        isOpen={isPickerOpen}
        mode="date"
        title={fieldProps.label}
        value={date}
        onConfirm={confirmDate}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  )
}
