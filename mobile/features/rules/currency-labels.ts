import { MAX_NUMBER_TEXT_LENGTH } from './limits'

const CURRENCY_PREFIX = /^(?:[A-Z]{0,2}[$£€¥₹₩₪₦₱]|[A-Z]{3})\s*/
const CURRENCY_SUFFIX = /\s*(?:[$£€¥₹₩₪₦₱]|[A-Z]{3})$/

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

/** Removes the currency symbol or code from the start and the end of `text`. */
export function removeCurrencyLabels(text: string): string {
  return text.trim().replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '')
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
