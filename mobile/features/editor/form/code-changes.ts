import Decimal from 'decimal.js'
import { applyCodeChange, type CodeChange } from '@/features/codes/code-selection'
import { calculateAmount } from '@/features/rules/amounts'
import { isBillableOnOtherMatter } from '@/features/rules/billable'
import { suggestValues } from '@/features/rules/last-used'
import { parseDecimal } from '@/features/rules/parse-decimal'
import { parseUnitRate } from './build-entry'
import type { FormContext } from './form-context'
import { formatRateInput, type ExpenseFormValues, type FormValues } from './form-values'

/**
 * Applies a picked client or matter, and fills in the task, activity and user-defined fields last
 * used with the matter. A value equal to the previous matter's suggestion is replaced; any other
 * counts as the user's choice.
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
  const withClient = changeClient(values, clientId, context)
  if (matterId === values.matterId) return withClient

  const entries = context.entries.filter((entry) => entry.id !== values.id)
  const previous = suggestValues(values, { ...context, entries })
  const next = suggestValues({ ...values, matterId }, { ...context, entries })
  const chosenUdf = Object.entries(values.udf).filter(([key, value]) => value !== previous.udf[key])
  const udf = { ...next.udf, ...Object.fromEntries(chosenUdf) }
  if (values.kind === 'expense') return { ...withClient, matterId, udf }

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
    billable: isBillableOnOtherMatter(values, codes),
  }
}

/** Applies a picked expense code's fixed quantity and its rate. */
export function changeExpenseCode(
  values: ExpenseFormValues,
  expenseCodeId: string | null,
  context: FormContext,
): ExpenseFormValues {
  if (expenseCodeId === values.expenseCodeId) return values
  const code = context.codes.getExpenseCode(expenseCodeId)
  const typedRate = values.unitRate === formatDefaultRate(values, context) ? '' : values.unitRate
  const withCode = { ...values, expenseCodeId, unitRate: typedRate }
  const changed =
    code?.requiresQuantity === false ? convertToUnitQuantity(withCode, context) : withCode
  return { ...changed, unitRate: formatDefaultRate(changed, context) || changed.unitRate }
}

/** Sets `quantity` to 1 and `unitRate` to the amount, so that the amount does not change. */
function convertToUnitQuantity(values: ExpenseFormValues, context: FormContext): ExpenseFormValues {
  const { decimalSeparator } = context
  const amount = calculateAmount(
    parseDecimal(values.quantity, decimalSeparator),
    parseUnitRate(values.unitRate, context),
  )
  const unitRate = amount === null ? values.unitRate : formatRateInput(amount, decimalSeparator)
  return { ...values, quantity: '1', unitRate }
}

/** A rate that was filled in follows the client's cap; a typed rate stays. */
function changeClient<Values extends FormValues>(
  values: Values,
  clientId: string | null,
  context: FormContext,
): Values {
  const changed = { ...values, clientId }
  if (values.kind === 'time' || values.unitRate !== formatDefaultRate(values, context))
    return changed
  return {
    ...changed,
    unitRate: formatDefaultRate({ expenseCodeId: values.expenseCodeId, clientId }, context),
  }
}

/** Returns the expense code's rate, lowered to the client's cap, or '' if the code has no rate. */
function formatDefaultRate(
  { expenseCodeId, clientId }: Pick<ExpenseFormValues, 'expenseCodeId' | 'clientId'>,
  { codes, decimalSeparator }: FormContext,
): string {
  const code = codes.getExpenseCode(expenseCodeId)
  if (!code?.unitRate) return ''
  const cap = codes.getClient(clientId)?.guidelines?.unitRateCaps[code.id]
  const rate = cap && new Decimal(cap).lt(code.unitRate) ? cap : code.unitRate
  return formatRateInput(rate, decimalSeparator)
}
