import type { EntryInput } from '@tenths/api-client'
import { endsWithWord, expandFinalAbbreviation } from '@/features/rules/abbreviations'
import { isBillable } from '@/features/rules/billable'
import { hasForeignCurrency } from '@/features/rules/currency-labels'
import { getEntryText, isCopiedText } from '@/features/rules/entry-text'
import { parseDecimal } from '@/features/rules/parse-decimal'
import { sanitizeText } from '@/features/rules/storable-text'
import { getUdfValue, listUdfDefs } from '@/features/rules/udf-rules'
import { resolveDuration } from './duration-input'
import type { FormContext } from './form-context'
import type { FormValues } from './form-values'

/** Converts typed input to the entry that would be stored. An unparsable number becomes null. */
export function buildEntry(values: FormValues, context: FormContext): EntryInput {
  const udf = buildUdfValues(values, context)
  if (values.kind === 'expense') {
    return {
      ...values,
      udf,
      quantity: parseDecimal(values.quantity, context.decimalSeparator),
      unitRate: parseUnitRate(values.unitRate, context),
      description: sanitizeText(completeText(values, context)),
    }
  }

  const { duration: _duration, ...entry } = values
  return {
    ...entry,
    ...resolveDuration(values, context),
    udf,
    billable: isBillable(values, context.codes),
    narrative: sanitizeText(completeText(values, context)),
  }
}

export function parseUnitRate(text: string, context: FormContext): string | null {
  if (hasForeignCurrency(text, context.firm.currency, context.currencySymbol)) return null
  return parseDecimal(text, context.decimalSeparator)
}

/** Returns the narrative or description with its last word expanded, since no space follows it. */
export function completeText(values: FormValues, { entries, abbreviations }: FormContext): string {
  const text = getEntryText(values)
  if (!abbreviations.some(({ shortcut }) => endsWithWord(text, shortcut))) return text
  if (isCopiedText(text, entries)) return text
  const stored = entries.find(({ id }) => id === values.id)
  return expandFinalAbbreviation(stored ? getEntryText(stored) : '', text, abbreviations)
}

// The values of fields that the firm has removed are dropped, which also bounds their number.
function buildUdfValues(
  { kind, udf }: FormValues,
  { firm, decimalSeparator }: FormContext,
): EntryInput['udf'] {
  const pairs = listUdfDefs(firm, kind).map(({ key, type }) => {
    const value = sanitizeText(getUdfValue(udf, key))
    return [key, type === 'number' ? normalizeNumber(value, decimalSeparator) : value] as const
  })
  return Object.fromEntries(pairs.filter(([, value]) => value !== ''))
}

/** Resolves commas and a leading decimal point. Other text keeps its leading and trailing zeros. */
function normalizeNumber(text: string, decimalSeparator: string): string {
  if (!/,|^-?\./.test(text)) return text
  const sign = text.startsWith('-') ? '-' : ''
  const magnitude = parseDecimal(text.slice(sign.length), decimalSeparator)
  return magnitude === null ? text : sign + magnitude
}
