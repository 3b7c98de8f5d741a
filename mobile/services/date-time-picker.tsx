import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, View } from 'react-native'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { useColors } from '@/lib/theme'
import { MAX_WORK_DATE, MIN_WORK_DATE, parseWorkDate } from '@/lib/work-date'
import { createPickerTimeZone, type PickerTimeZone } from './picker-time-zone'
import type { DateTimePickerProps } from './services'

type OpenPickerProps = Omit<DateTimePickerProps, 'isOpen'>

interface CalendarProps {
  timeZoneName: string
  minimumDate: Date
  maximumDate: Date
}

function buildCalendarProps(timeZone: PickerTimeZone): CalendarProps {
  return {
    timeZoneName: timeZone.name,
    minimumDate: timeZone.toPickerValue(parseWorkDate(MIN_WORK_DATE)),
    maximumDate: timeZone.toPickerValue(parseWorkDate(MAX_WORK_DATE)),
  }
}

/** Android's picker is a system dialog with its own buttons. */
export function AndroidDateTimePicker({ mode, value, onConfirm, onCancel }: OpenPickerProps): null {
  const confirmValue = useEffectEvent(onConfirm)
  const cancelPicker = useEffectEvent(onCancel)
  // Opening the dialog again would reset the user's selection, so later values are ignored.
  const [initialValue] = useState(value)

  useEffect(() => {
    const timeZone = createPickerTimeZone(initialValue)
    DateTimePickerAndroid.open({
      ...buildCalendarProps(timeZone),
      mode,
      value: timeZone.toPickerValue(initialValue),
      onValueChange: (_event, pickerValue) => confirmValue(timeZone.toLocalDate(pickerValue)),
      onDismiss: () => cancelPicker(),
      // Otherwise the owner keeps this mounted, and its field never opens the dialog again.
      onError: () => cancelPicker(),
    })
    return () => void DateTimePickerAndroid.dismiss(mode)
  }, [initialValue, mode])

  return null
}

/** The iOS picker is a view that reports every change, so a sheet adds Cancel and Done. */
export function IosDateTimePicker({
  mode,
  title,
  value,
  onConfirm,
  onCancel,
}: OpenPickerProps): ReactElement {
  const { t } = useTranslation()
  const colors = useColors()
  const [timeZone] = useState(() => createPickerTimeZone(value))
  const [pickerValue, setPickerValue] = useState(() => timeZone.toPickerValue(value))

  return (
    <ConfirmSheet
      isOpen
      title={title}
      confirmLabel={t('done')}
      onConfirm={() => onConfirm(timeZone.toLocalDate(pickerValue))}
      onClose={onCancel}
    >
      {/* The inline calendar is 320 points wide, so it needs the page padding too. */}
      <View className="-mx-4 items-center">
        <NativeDateTimePicker
          {...buildCalendarProps(timeZone)}
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={pickerValue}
          accentColor={colors.primary}
          onValueChange={(_event, nextValue) => setPickerValue(nextValue)}
        />
      </View>
    </ConfirmSheet>
  )
}

export function DateTimePicker({ isOpen, ...props }: DateTimePickerProps): ReactElement | null {
  if (Platform.OS === 'android') return isOpen ? <AndroidDateTimePicker {...props} /> : null
  return <SheetPresence>{isOpen && <IosDateTimePicker {...props} />}</SheetPresence>
}
