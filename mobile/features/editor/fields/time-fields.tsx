import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SwitchRow } from '@/components/ui/switch-row'
import { ActivityCodeField } from '@/features/codes/activity-code-field'
import { TaskField } from '@/features/codes/task-field'
import { useCodes } from '@/features/codes/use-codes'
import { isMatterBillable } from '@/features/rules/billable'
import { useEditor, useEntryField, useFormSelector } from '../editor-context'
import { ClientMatterRows } from './client-matter-rows'
import { CodeFieldRow } from './code-field-row'
import { DateHoursRow } from './date-hours-row'
import { FormRow } from './form-row'
import { TextRow } from './text-row'
import { UdfRows } from './udf-rows'

export function TimeFields({ onSplit }: { onSplit?: () => void }): ReactElement {
  return (
    <>
      <DateHoursRow />
      <ClientMatterRows />
      <TextRow name="narrative" onSplit={onSplit} />
      <TaskActivityRow />
      <BillableRow />
      <UdfRows kind="time" />
    </>
  )
}

function TaskActivityRow(): ReactElement {
  const codes = useCodes()
  const labels = useEditor().entry?.labels
  const matterId = useFormSelector((values) => values.matterId)
  const task = useEntryField('taskId')
  const activity = useEntryField('activityCodeId')

  return (
    <FormRow fieldNames={['taskId', 'activityCodeId']}>
      <CodeFieldRow
        selectedCodes={[codes.getTask(task.value), codes.getActivityCode(activity.value)]}
      >
        <TaskField {...task} matterId={matterId} labels={labels} />
        <ActivityCodeField {...activity} labels={labels} />
      </CodeFieldRow>
    </FormRow>
  )
}

function BillableRow(): ReactElement {
  const { t } = useTranslation('editor')
  const codes = useCodes()
  const { value, onChange, isReadOnly } = useEntryField('billable')
  const isForcedOff = useFormSelector(
    ({ matterId }) => !isReadOnly && !isMatterBillable(matterId, codes),
  )

  return (
    <SwitchRow
      label={t('fields.billable')}
      hint={isForcedOff ? t('fields.nonBillableMatter') : undefined}
      value={value && !isForcedOff}
      isDisabled={isReadOnly || isForcedOff}
      onValueChange={onChange}
    />
  )
}
