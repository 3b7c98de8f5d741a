import { secondsInMinute } from 'date-fns/constants'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { FieldProps } from '@/components/ui/field'
import { HOURS_KEYBOARD } from '@/components/ui/hours-keyboard'
import { IconButton } from '@/components/ui/icon-button'
import { TextField } from '@/components/ui/text-field'
import {
  formatHours,
  getMinimumMinutes,
  getRoundingMinutes,
  roundUpSeconds,
} from '@/features/rules/hours'
import { getUnroundedSeconds } from '@/features/rules/round-entry'
import { useRuleContext } from '@/features/rules/use-rule-context'
import { useServices } from '@/services/services-context'
import { resolveDuration, stepHours, type DurationValues } from '../form/duration-input'
import { MAX_INPUT_LENGTH } from '../form/form-values'

// "15" is read as hours, but is more often meant as minutes.
const TWO_DIGIT_NUMBER = /^[1-9]\d$/

interface HoursInputProps extends Pick<FieldProps, 'accessory' | 'error' | 'errorAction'> {
  values: DurationValues
  onChangeText: (text: string) => void
}

/** A stepper that also takes typed hours. It shows the rounded hours unless the user is typing. */
export function HoursInput({
  values,
  onChangeText,
  error,
  ...fieldProps
}: HoursInputProps): ReactElement {
  const { t } = useTranslation('editor', { keyPrefix: 'hours' })
  const { haptics } = useServices()
  const context = useRuleContext()
  const [isFocused, setIsFocused] = useState(false)
  const [isTyping, setIsTyping] = useState(false)

  const { duration } = values
  const client = context.codes.getClient(values.clientId)
  const roundingMinutes = getRoundingMinutes(context.firm, client)
  const { durationMinutes, unroundedSeconds } = resolveDuration(values, context)
  const hours = durationMinutes === null ? null : formatHours(durationMinutes)
  const text = duration.source === 'text' ? duration.text : null

  function getHint(): string | undefined {
    if (durationMinutes === null) return undefined
    if (duration.source === 'stored' && duration.durationMinutes !== durationMinutes) {
      const storedHours = formatHours(duration.durationMinutes)
      return durationMinutes > roundUpSeconds(getUnroundedSeconds(duration), roundingMinutes)
        ? t('raisedToMinimum', { hours: storedHours })
        : t('reRounded', { hours: storedHours, minutes: roundingMinutes })
    }
    if (text === null) return undefined
    const trimmedText = text.trim()
    if (TWO_DIGIT_NUMBER.test(trimmedText)) return t('readAsHours', { text: trimmedText })
    if (unroundedSeconds === durationMinutes * secondsInMinute) return undefined
    return isTyping ? t('bills', { hours }) : t('roundedFrom', { text: trimmedText })
  }

  function stepByUnits(unitCount: number): void {
    haptics.playSelection()
    onChangeText(stepHours(values, unitCount, context))
  }

  return (
    <TextField
      {...fieldProps}
      label={t('label')}
      isEmphasized
      value={(isTyping ? (text ?? hours) : (hours ?? text)) ?? ''}
      placeholder={formatHours(0)}
      hint={getHint()}
      // Partial input such as "0." does not parse, so its error is hidden until blur.
      error={isFocused && durationMinutes === null ? undefined : error}
      keyboardType={HOURS_KEYBOARD}
      returnKeyType="done"
      maxLength={MAX_INPUT_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={(typedText) => {
        setIsTyping(true)
        onChangeText(typedText)
      }}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false)
        setIsTyping(false)
      }}
      leading={
        <IconButton
          icon="remove"
          color="link"
          label={t('decrease', { count: roundingMinutes })}
          isDisabled={(durationMinutes ?? 0) <= getMinimumMinutes(context.firm, client)}
          onPress={() => stepByUnits(-1)}
        />
      }
      trailing={
        <IconButton
          icon="add"
          color="link"
          label={t('increase', { count: roundingMinutes })}
          onPress={() => stepByUnits(1)}
        />
      }
    />
  )
}
