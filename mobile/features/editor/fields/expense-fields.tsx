import type { ReactElement } from 'react'
import { ExpenseCodeField } from '@/features/codes/expense-code-field'
import { ReceiptsField } from '@/features/receipts/receipts-field'
import type { PickerState } from '@/features/receipts/use-attach-photos'
import { useEditor, useEntryField, useFormSelector } from '../editor-context'
import { changeExpenseCode } from '../form/code-changes'
import { replaceValues } from '../use-entry-form'
import { useFormContext } from '../use-form-context'
import { ClientMatterRows } from './client-matter-rows'
import { CodeFieldRow } from './code-field-row'
import { EntryDateField } from './entry-date-field'
import { FormRow } from './form-row'
import { QuantityRateRow } from './quantity-rate-row'
import { TextRow } from './text-row'
import { UdfRows } from './udf-rows'

export function ExpenseFields({ pickerState }: { pickerState: PickerState }): ReactElement {
  return (
    <>
      <DateCodeRow />
      <ClientMatterRows />
      <QuantityRateRow />
      <TextRow name="description" />
      <ReceiptsRow pickerState={pickerState} />
      <UdfRows kind="expense" />
    </>
  )
}

function DateCodeRow(): ReactElement {
  const { form, entry } = useEditor()
  const context = useFormContext()
  const clientId = useFormSelector((values) => values.clientId)
  const expenseCode = useEntryField('expenseCodeId')

  function applyExpenseCode(expenseCodeId: string | null): void {
    const { values } = form.state
    if (values.kind === 'expense')
      replaceValues(form, changeExpenseCode(values, expenseCodeId, context))
  }

  return (
    <FormRow fieldNames={['date', 'expenseCodeId']}>
      <CodeFieldRow selectedCodes={[context.codes.getExpenseCode(expenseCode.value)]}>
        <EntryDateField />
        <ExpenseCodeField
          {...expenseCode}
          clientId={clientId}
          labels={entry?.labels}
          onChange={applyExpenseCode}
        />
      </CodeFieldRow>
    </FormRow>
  )
}

function ReceiptsRow({ pickerState }: { pickerState: PickerState }): ReactElement {
  const { form, entry } = useEditor()
  const { value, error, isReadOnly } = useEntryField('receiptIds')

  return (
    <FormRow fieldNames={['receiptIds']}>
      <ReceiptsField
        receiptIds={value}
        error={error}
        isReadOnly={isReadOnly}
        isReleaseQueued={entry?.isQueued ?? false}
        pickerState={pickerState}
        onUpdate={(updater) => form.setFieldValue('receiptIds', updater)}
      />
    </FormRow>
  )
}
