import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { HOURS_KEYBOARD } from '@/components/ui/hours-keyboard'
import { TextField } from '@/components/ui/text-field'
import { MAX_DURATION_SECONDS, MAX_NUMBER_TEXT_LENGTH } from '@/features/rules/limits'
import { parseHours } from '@/features/rules/parse-hours'

interface ElapsedTimeSheetProps {
  roundingMinutes: number
  onSave(seconds: number): void
  onClose(): void
}

/** Sets the elapsed time directly, for a timer that was left running for hours. */
export function ElapsedTimeSheet({
  roundingMinutes,
  onSave,
  onClose,
}: ElapsedTimeSheetProps): ReactElement {
  const { t } = useTranslation(['timers', 'common'])
  const [text, setText] = useState('')
  const [refusedText, setRefusedText] = useState<string>()

  function saveElapsedTime(): void {
    const seconds = parseHours(text, roundingMinutes)
    if (seconds === null || seconds > MAX_DURATION_SECONDS) {
      setRefusedText(text)
      return
    }
    onSave(seconds)
    onClose()
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t('adjust.title')}
      confirmLabel={t('common:save')}
      onConfirm={saveElapsedTime}
    >
      <TextField
        label={t('adjust.label')}
        hint={t('adjust.hint')}
        error={text === refusedText ? t('adjust.invalid') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveElapsedTime}
        keyboardType={HOURS_KEYBOARD}
        enterKeyHint="done"
        maxLength={MAX_NUMBER_TEXT_LENGTH}
        autoCorrect={false}
        autoFocus
      />
    </ConfirmSheet>
  )
}
