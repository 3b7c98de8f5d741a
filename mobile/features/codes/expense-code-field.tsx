import type { ReactElement } from 'react'
import type { CodeFieldProps } from './code-field-props'
import { CodeOptionField } from './picker/code-option-field'
import { useCodes } from './use-codes'

interface ExpenseCodeFieldProps extends CodeFieldProps {
  /** The codes that this client prohibits are not offered. */
  clientId: string | null
}

export function ExpenseCodeField({
  clientId,
  labels,
  ...fieldProps
}: ExpenseCodeFieldProps): ReactElement {
  const codes = useCodes()
  const prohibitedIds = codes.getClient(clientId)?.guidelines?.prohibitedExpenseCodeIds ?? []

  return (
    <CodeOptionField
      {...fieldProps}
      kind="expenseCode"
      rows={codes.expenseCodes.filter((code) => !prohibitedIds.includes(code.id))}
      selectedCode={
        codes.getExpenseCode(fieldProps.value) ?? {
          code: labels?.expenseCode,
          label: labels?.expenseLabel,
        }
      }
    />
  )
}
