import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LinkButton } from '@/components/ui/link-button'
import { Text } from '@/components/ui/text'
import { TextField } from '@/components/ui/text-field'
import { ActivityCodeField } from '@/features/codes/activity-code-field'
import { MatterField } from '@/features/codes/matter-field'
import { TaskField } from '@/features/codes/task-field'
import { expandAbbreviation } from '@/features/rules/abbreviations'
import { getEntryMinutes } from '@/features/rules/day-totals'
import { getEntryText } from '@/features/rules/entry-text'
import { formatHours } from '@/features/rules/hours'
import { useViolationMessage } from '@/features/rules/use-violation-message'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import { CodeFieldRow } from '../fields/code-field-row'
import { HoursInput } from '../fields/hours-input'
import { MAX_INPUT_LENGTH, type TimeFormValues } from '../form/form-values'
import { useFormContext } from '../use-form-context'
import type { PlannedPart } from './split-plan'

interface SplitPartCardProps {
  part: PlannedPart
  partNumber: number
  /** The last part's hours are what the others leave, and cannot be edited. */
  isLast: boolean
  onChange: (values: TimeFormValues) => void
  onChangeMatter: (matterId: string | null) => void
  onRemove?: () => void
}

export function SplitPartCard({
  part,
  partNumber,
  isLast,
  onChange,
  onChangeMatter,
  onRemove,
}: SplitPartCardProps): ReactElement {
  const { t } = useTranslation('editor')
  const { abbreviations, codes } = useFormContext()
  const getViolationMessage = useViolationMessage()
  const isStacked = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  const { values, entry, violations } = part
  const minutes = getEntryMinutes(entry)

  function getError(field: string): string | undefined {
    const violation = violations.find((candidate) => candidate.field === field)
    return violation && getViolationMessage(violation)
  }

  /** Shows the narrative as it will be stored, with a final abbreviation expanded. */
  function commitNarrative(): void {
    const narrative = getEntryText(entry)
    if (narrative !== values.narrative) onChange({ ...values, narrative })
  }

  return (
    <View className="gap-3 rounded-control border border-border bg-card p-3">
      <View className="flex-row flex-wrap justify-between gap-3">
        <View className="items-start gap-3">
          <Text role="heading" aria-level={2} variant="heading">
            {t('split.part', { number: partNumber })}
          </Text>
          {onRemove && (
            <LinkButton
              label={t('split.remove')}
              accessibilityLabel={t('split.removePart', { number: partNumber })}
              color="destructive"
              size="small"
              onPress={onRemove}
            />
          )}
        </View>
        <View className={isStacked ? 'w-full' : 'w-44'}>
          {isLast ? (
            <TextField
              isEmphasized
              isReadOnly
              label={t('split.remainder')}
              value={formatHours(minutes)}
              error={minutes === 0 ? t('split.noRemainder') : getError('durationMinutes')}
            />
          ) : (
            <HoursInput
              values={values}
              error={getError('durationMinutes')}
              onChangeText={(text) => onChange({ ...values, duration: { source: 'text', text } })}
            />
          )}
        </View>
      </View>
      <TextField
        multiline
        label={t('fields.narrative')}
        value={values.narrative}
        maxLength={MAX_INPUT_LENGTH}
        error={getError('narrative')}
        onChangeText={(text) =>
          onChange({
            ...values,
            narrative: expandAbbreviation(values.narrative, text, abbreviations),
          })
        }
        onBlur={commitNarrative}
      />
      <MatterField value={values.matterId} clientId={null} onChange={onChangeMatter} />
      <CodeFieldRow
        selectedCodes={[codes.getTask(values.taskId), codes.getActivityCode(values.activityCodeId)]}
      >
        <TaskField
          value={values.taskId}
          matterId={values.matterId}
          onChange={(taskId) => onChange({ ...values, taskId })}
        />
        <ActivityCodeField
          value={values.activityCodeId}
          onChange={(activityCodeId) => onChange({ ...values, activityCodeId })}
        />
      </CodeFieldRow>
    </View>
  )
}
