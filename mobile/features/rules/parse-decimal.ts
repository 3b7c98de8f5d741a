import Decimal from 'decimal.js'
import { MAX_NUMBER_TEXT_LENGTH } from './limits'

const CURRENCY_PREFIX = /^(?:[A-Z]{0,2}[$£€¥₹₩₪₦₱]|[A-Z]{3})\s*/
const CURRENCY_SUFFIX = /\s*(?:[$£€¥₹₩₪₦₱]|[A-Z]{3})$/
const UNGROUPED_NUMBER = /^(?:\d+(?:[.,]\d*)?|[.,]\d+)$/
// Groups of two digits occur in Indian notation. The decimal separator differs from the group's.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/

/** The symbols whose letters are not the country code, with which a currency code starts. */
const LOCAL_SYMBOL_BY_CURRENCY: Record<string, string | undefined> = {
  AUD: 'A$',
  BMD: 'BD$',
  BND: 'B$',
  BRL: 'R$',
  BSD: 'B$',
  CAD: 'C$',
  DOP: 'RD$',
  EGP: 'E£',
  FJD: 'F$',
  GBP: 'UK£',
  GYD: 'G$',
  JMD: 'J$',
  KYD: 'CI$',
  LBP: 'L£',
  LRD: 'L$',
  NAD: 'N$',
  NIO: 'C$',
  SBD: 'SI$',
  SGD: 'S$',
  SYP: 'S£',
  TOP: 'T$',
  TWD: 'NT$',
  USD: 'U$',
  XAF: 'CFA',
  XCD: 'EC$',
  XOF: 'CFA',
  XPF: 'CFP',
}

/**
 * Parses a typed quantity or rate into a decimal string, or returns null. Both `.` and `,` are
 * accepted in any locale; `decimalSeparator` only decides an ambiguous figure such as `1,250`.
 */
export function parseDecimal(text: string, decimalSeparator: string): string | null {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return null
  const figure = text.trim().replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '')
  const [, groupedDigits, groupSeparator, fraction = ''] = GROUPED_NUMBER.exec(figure) ?? []

  if (UNGROUPED_NUMBER.test(figure) && (!groupedDigits || groupSeparator === decimalSeparator)) {
    return new Decimal(figure.replace(',', '.')).toFixed()
  }
  if (!groupedDigits) return null
  return new Decimal(`${groupedDigits.replace(/\D/g, '')}.${fraction}`).toFixed()
}

/** Whether `text` has a symbol or code that is not `currency`'s own, such as `USD`, `$` or `US$`. */
export function hasForeignCurrency(
  text: string,
  currency: string,
  currencySymbol: string,
): boolean {
  if (text.length > MAX_NUMBER_TEXT_LENGTH) return false
  const countryCode = currency.slice(0, 2)
  return [CURRENCY_PREFIX, CURRENCY_SUFFIX].some((pattern) => {
    const label = pattern.exec(text.trim())?.[0].trim()
    if (!label) return false
    const sign = label.replace(/[A-Z]/g, '')
    const ownLabels = [currency, LOCAL_SYMBOL_BY_CURRENCY[currency]]
    // Hermes ignores `narrowSymbol`, so on a phone `currencySymbol` can be `US$` instead of `$`.
    // NFKC converts the Japanese locale's full-width yen sign.
    if (currencySymbol.normalize('NFKC').includes(sign)) ownLabels.push(sign, countryCode + sign)
    return !ownLabels.includes(label)
  })
}

/** Formats a stored decimal as field text that `parseDecimal` reads back unchanged. */
export function formatDecimalInput(
  value: string | null,
  decimalSeparator: string,
  minimumPlaces = 0,
): string {
  if (value === null) return ''
  const decimal = new Decimal(value)
  const text = decimal.toFixed(Math.max(decimal.decimalPlaces(), minimumPlaces))
  return decimalSeparator === ',' ? text.replace('.', ',') : text
}
