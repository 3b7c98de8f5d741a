import type { FormContext } from './form-context'
import type { FormValues } from './form-values'

/** A draft saved before its code lost `requiresQuantity` stays editable until it is corrected. */
export function hasFixedQuantity(values: FormValues, codes: FormContext['codes']): boolean {
  return (
    values.kind === 'expense' &&
    values.quantity === '1' &&
    codes.getExpenseCode(values.expenseCodeId)?.requiresQuantity === false
  )
}
