import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FieldRow } from '@/components/ui/field-row'
import { LinkButton } from '@/components/ui/link-button'
import { TextField } from '@/components/ui/text-field'
import { getEntryMinutes, isOverDayLimit } from '@/features/rules/day-totals'
import { formatHours } from '@/features/rules/hours'
import { useEditor, useEntryField } from '../editor-context'
import { calculateDayMinutes } from '../form/validate-form'
import { useEntrySelector } from '../use-entry-selector'
import { useFormContext } from '../use-form-context'
import { DayEntriesSheet } from './day-entries-sheet'
import { EntryDateField } from './entry-date-field'
import { FormRow } from './form-row'
import { HoursInput } from './hours-input'
import { TimeRangeFields } from './time-range-fields'

export function DateHoursRow(): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'hours' })
  const { draftId } = useEditor()
  const { entries, firm } = useFormContext()
  const { value: duration, onChange, error, isReadOnly } = useEntryField('duration')
  const [isRangeShown, setIsRangeShown] = useState(duration.source === 'range')
  const [isDayOpen, setIsDayOpen] = useState(false)
  const { date, clientId, timerId, minutes, dayMinutes } = useEntrySelector((entry) => ({
    date: entry.date,
    clientId: entry.clientId,
    timerId: entry.kind === 'time' ? entry.timerId : null,
    minutes: getEntryMinutes(entry),
    dayMinutes: calculateDayMinutes(entry, entries),
  }))

  const dayEntries = entries.filter(
    (other) => other.date === date && other.kind === 'time' && other.id !== draftId,
  )
  const isDayOverLimit = dayEntries.length > 0 && isOverDayLimit(dayMinutes, firm)
  const viewDayAction = { label: t('viewDay'), onPress: () => setIsDayOpen(true) }

  return (
    <FormRow fieldNames={['date', 'duration']}>
      <FieldRow>
        <EntryDateField />
        {isReadOnly ? (
          <TextField label={t('label')} value={formatHours(minutes)} isEmphasized isReadOnly />
        ) : (
          <HoursInput
            values={{ duration, date, clientId, timerId }}
            error={error}
            errorAction={isDayOverLimit ? viewDayAction : undefined}
            accessory={
              <LinkButton
                label={t(isRangeShown ? 'hideRange' : 'showRange')}
                size="small"
                placement="fieldLabel"
                onPress={() => setIsRangeShown(!isRangeShown)}
              />
            }
            onChangeText={(text) => {
              setIsRangeShown(false)
              onChange({ source: 'text', text })
            }}
          />
        )}
      </FieldRow>
      {isRangeShown && !isReadOnly && (
        <View className="pt-1">
          <TimeRangeFields duration={duration} onChange={onChange} />
        </View>
      )}
      <DayEntriesSheet
        isOpen={isDayOpen}
        onClose={() => setIsDayOpen(false)}
        date={date}
        entries={dayEntries}
      />
    </FormRow>
  )
}
