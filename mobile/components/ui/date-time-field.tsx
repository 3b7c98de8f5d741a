import { useState, type ReactElement } from 'react'
import type { DateTimePickerProps } from '@/services/services'
import { useServices } from '@/services/services-context'
import type { FieldProps } from './field'
import { PickerField } from './picker-field'

const MODE_ICONS = { date: 'calendar-outline', time: 'time-outline' } as const

interface DateTimeFieldProps extends FieldProps {
  mode: DateTimePickerProps['mode']
  displayValue: string | null
  pickerValue: Date
  onChange(value: Date): void
}

/** A field that opens the platform's date or time picker. */
export function DateTimeField({
  mode,
  displayValue,
  pickerValue,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function confirmValue(value: Date): void {
    setIsPickerOpen(false)
    onChange(value)
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        value={displayValue}
        icon={MODE_ICONS[mode]}
        onPress={() => setIsPickerOpen(true)}
      />
      <DateTimePicker
        isOpen={isPickerOpen}
        mode={mode}
        title={fieldProps.label}
        value={pickerValue}
        onConfirm={confirmValue}
        onCancel={() => setIsPickerOpen(false)}
      />
    </>
  )
}
