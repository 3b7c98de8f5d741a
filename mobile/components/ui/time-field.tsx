import { useState, type ReactElement } from 'react'
import { parseTimeOfDay, toTimeOfDay, type TimeOfDay } from '@/lib/time-of-day'
import { useFormatters } from '@/lib/use-formatters'
import { useServices } from '@/services/services-context'
import type { FieldProps } from './field'
import { PickerField } from './picker-field'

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
  const { clock, DateTimePicker } = useServices()
  const { formatTime } = useFormatters()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function confirmTime(selectedTime: Date): void {
    setIsPickerOpen(false)
    onChange(toTimeOfDay(selectedTime))
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        value={value && formatTime(parseTimeOfDay(value))}
        icon="time-outline"
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        isOpen={isPickerOpen}
        mode="time"
        title={fieldProps.label}
        value={parseTimeOfDay(value || initialTime || toTimeOfDay(clock()))}
        onConfirm={confirmTime}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  )
}
