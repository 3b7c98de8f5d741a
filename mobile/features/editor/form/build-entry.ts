import type { EntryInput } from '@tenths/api-client'
import { sanitizeText } from '@/features/rules/limits'
import { parseDecimal } from '@/features/rules/parse-decimal'
import { getUdfValue, listUdfDefs } from '@/features/rules/udf-rules'
import { resolveDuration } from './duration-input'
import type { FormContext } from './form-context'
import type { FormValues } from './form-values'

/** Converts typed input to the entry that would be stored. An unreadable figure becomes null. */
export function buildEntry(values: FormValues, context: FormContext): EntryInput {
  const udf = buildUdfValues(values, context)
  if (values.kind === 'expense') {
    return {
      ...values,
      udf,
      quantity: parseDecimal(values.quantity, context.decimalSeparator),
      unitRate: parseDecimal(values.unitRate, context.decimalSeparator),
      description: sanitizeText(values.description),
    }
  }

  const { duration: _duration, ...entry } = values
  return {
    ...entry,
    ...resolveDuration(values, context),
    udf,
    billable: values.billable && context.codes.getMatter(values.matterId)?.billable !== false,
    narrative: sanitizeText(values.narrative),
  }
}

// The values of fields that the firm has removed are dropped, which also bounds their number.
function buildUdfValues({ kind, udf }: FormValues, { firm }: FormContext): EntryInput['udf'] {
  const pairs = listUdfDefs(firm, kind).map(({ key, type }) => {
    const value = sanitizeText(getUdfValue(udf, key))
    return [key, type === 'number' ? value.replace(',', '.') : value] as const
  })
  return Object.fromEntries(pairs.filter(([, value]) => value !== ''))
}
