import { applyCodeChange, type CodeChange } from '@/features/codes/code-selection'
import { suggestValues } from '@/features/rules/last-used'
import type { FormContext } from './form-context'
import { formatRateInput, type ExpenseFormValues, type FormValues } from './form-values'

/**
 * Applies a picked client or matter, and fills in the task, activity and user-defined fields last
 * used with the matter. A value that the user chose stays; one filled in for the previous matter
 * is replaced.
 */
export function changeClientOrMatter<Values extends FormValues>(
  values: Values,
  change: CodeChange,
  context: FormContext,
): Values {
  const { codes } = context
  const currentTaskId = values.kind === 'time' ? values.taskId : null
  const { clientId, matterId, taskId } = applyCodeChange(
    { ...values, taskId: currentTaskId },
    change,
    codes,
  )
  if (matterId === values.matterId) return { ...values, clientId }

  const entries = context.entries.filter((entry) => entry.id !== values.id)
  const previous = suggestValues(values, { ...context, entries })
  const next = suggestValues({ ...values, matterId }, { ...context, entries })
  const chosenUdf = Object.entries(values.udf).filter(([key, value]) => value !== previous.udf[key])
  const udf = { ...next.udf, ...Object.fromEntries(chosenUdf) }
  if (values.kind === 'expense') return { ...values, clientId, matterId, udf }

  const chosenTaskId = taskId === previous.taskId ? null : taskId
  const chosenActivityId =
    values.activityCodeId === previous.activityCodeId ? null : values.activityCodeId
  return {
    ...values,
    clientId,
    matterId,
    udf,
    taskId: chosenTaskId ?? next.taskId,
    activityCodeId: chosenActivityId ?? next.activityCodeId,
    // An entry that was non-billable only because of its matter becomes billable on another.
    billable: values.billable || codes.getMatter(values.matterId)?.billable === false,
  }
}

/** Applies a picked expense code's fixed quantity and its rate. */
export function changeExpenseCode(
  values: ExpenseFormValues,
  expenseCodeId: string | null,
  { codes, decimalSeparator }: FormContext,
): ExpenseFormValues {
  const code = codes.getExpenseCode(expenseCodeId)
  const previousCode = codes.getExpenseCode(values.expenseCodeId)
  const previousRate = formatRateInput(previousCode?.unitRate ?? null, decimalSeparator)
  const typedRate = values.unitRate === previousRate ? '' : values.unitRate
  return {
    ...values,
    expenseCodeId,
    quantity: code?.requiresQuantity === false ? '1' : values.quantity,
    unitRate: code?.unitRate ? formatRateInput(code.unitRate, decimalSeparator) : typedRate,
  }
}
