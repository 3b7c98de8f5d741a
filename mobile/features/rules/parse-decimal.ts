import Decimal from 'decimal.js'
import { removeCurrencyLabels } from './currency-labels'
import { MAX_NUMBER_TEXT_LENGTH } from './limits'

const UNGROUPED_NUMBER = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/
// Groups of two digits occur in Indian notation. The decimal separator differs from the group's.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/

/**
 * Parses a typed quantity or rate into a decimal string, or returns null. Both `.` and `,` are
 * accepted in any locale; `decimalSeparator` only decides an ambiguous number such as `1,250`.
 */
export function parseDecimal(text: string, decimalSeparator: string): string | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null
  const numberText = removeCurrencyLabels(text)
  const [, groupedDigits, groupSeparator, fraction = ''] = GROUPED_NUMBER.exec(numberText) ?? []

  if (
    UNGROUPED_NUMBER.test(numberText) &&
    (!groupedDigits || groupSeparator === decimalSeparator)
  ) {
    return new Decimal(numberText.replace(',', '.')).toFixed()
  }
  if (!groupedDigits) return null
  return new Decimal(`${groupedDigits.replace(/\D/g, '')}.${fraction}`).toFixed()
}

/** Formats a stored decimal as field text that `parseDecimal` reads back unchanged. */
export function formatDecimalInput(
  value: string | null,
  decimalSeparator: string,
  minDecimalPlaces = 0,
): string {
  if (value === null) return ''
  const decimal = new Decimal(value)
  const text = decimal.toFixed(Math.max(decimal.decimalPlaces(), minDecimalPlaces))
  return decimalSeparator === ',' ? text.replace('.', ',') : text
}
