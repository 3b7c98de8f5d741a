import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LinkButton } from '@/components/ui/link-button'
import { TextField } from '@/components/ui/text-field'
import { useFirmSettings, usePreferences } from '@/features/account/account-hooks'
import { formatHours } from '@/features/rules/hours'
import { MAX_NUMBER_TEXT_LENGTH } from '@/features/rules/limits'
import { FormSheet } from './form-sheet'
import { formatAnnualTarget, parseAnnualTarget, parseDailyGoal } from './goal-text'
import { useUpdatePreferences } from './use-update-preferences'

const GOALS = {
  dailyGoal: {
    field: 'dailyGoalMinutes',
    parseText: parseDailyGoal,
    formatMinutes: formatHours,
    inputMode: 'decimal',
  },
  annualTarget: {
    field: 'annualTargetMinutes',
    parseText: parseAnnualTarget,
    formatMinutes: formatAnnualTarget,
    inputMode: 'numeric',
  },
} as const

interface GoalSheetProps {
  goal: keyof typeof GOALS
  onClose: () => void
}

/** Open for as long as it is mounted, so that each opening starts from the stored value. */
export function GoalSheet({ goal, onClose }: GoalSheetProps): ReactElement {
  const { t } = useTranslation('settings')
  const { field, parseText, formatMinutes, inputMode } = GOALS[goal]
  const firmHours = formatHours(useFirmSettings().dailyGoalMinutes)
  const storedMinutes = usePreferences()[field]
  const updatePreferences = useUpdatePreferences()
  const [initialText] = useState(storedMinutes === null ? '' : formatMinutes(storedMinutes))
  const [text, setText] = useState(initialText)
  const [wasSubmitted, setWasSubmitted] = useState(false)
  const minutes = parseText(text)
  const isValid = minutes !== null || text.trim() === ''

  async function saveGoal(value: number | null): Promise<void> {
    if (await updatePreferences({ [field]: value })) onClose()
  }

  function submitText(): void {
    setWasSubmitted(true)
    if (isValid) void saveGoal(minutes)
  }

  return (
    <FormSheet
      hasChanges={() => text !== initialText}
      onClose={onClose}
      title={t(`${goal}.title`)}
      description={t(`${goal}.description`, { hours: firmHours })}
      onConfirm={submitText}
    >
      <TextField
        label={t(`${goal}.label`)}
        accessory={
          storedMinutes !== null && (
            <LinkButton
              label={t(`${goal}.reset`)}
              size="small"
              placement="fieldLabel"
              onPress={() => saveGoal(null)}
            />
          )
        }
        placeholder={goal === 'dailyGoal' ? firmHours : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={wasSubmitted && !isValid ? t(`${goal}.error`) : undefined}
        inputMode={inputMode}
        maxLength={MAX_NUMBER_TEXT_LENGTH}
        autoFocus
      />
    </FormSheet>
  )
}
