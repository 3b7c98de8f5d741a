import { useState, type ReactElement } from 'react'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { TextField } from '@/components/ui/text-field'
import { parseTimeOfDay, toTimeOfDay } from '@/lib/time-of-day'
import { isWorkDate, parseWorkDate, toWorkDate } from '@/lib/work-date'
import type { DateTimePickerProps } from '@/services/services'

const MODES = {
  date: {
    pattern: 'YYYY-MM-DD',
    formatValue: toWorkDate,
    parseText: parseWorkDate,
    isValidText: (text: string) => isWorkDate(text),
  },
  time: {
    pattern: 'HH:MM',
    formatValue: toTimeOfDay,
    parseText: parseTimeOfDay,
    isValidText: (text: string) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text),
  },
}

/** Stands in for the native pickers in the browser preview and in tests. */
export function TextDateTimePicker(props: DateTimePickerProps): ReactElement | null {
  return props.isOpen ? <TextPickerSheet {...props} /> : null
}

function TextPickerSheet({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const { pattern, formatValue, parseText, isValidText } = MODES[mode]
  const [text, setText] = useState(formatValue(value))
  const [error, setError] = useState<string>()

  function confirmText(): void {
    if (isValidText(text)) onConfirm(parseText(text))
    else setError(`Type a ${mode} as ${pattern}.`)
  }

  return (
    <ConfirmSheet
      isOpen
      title={title}
      confirmLabel="Done"
      onConfirm={confirmText}
      onClose={onCancel}
    >
      <TextField
        label="New value"
        hint={pattern}
        error={error}
        value={text}
        onChangeText={setText}
        onSubmitEditing={confirmText}
      />
    </ConfirmSheet>
  )
}
