import Decimal from 'decimal.js'
import fc from 'fast-check'
import { formatDecimalInput, parseDecimal } from './parse-decimal'

const separators = fc.constantFrom('.', ',')
const rates = fc
  .bigInt(0n, 999_999_999_999n)
  .map((significand) => new Decimal(`${significand}e-4`).toFixed())

describe.each(['.', ','])('with %p as the decimal separator', (decimalSeparator) => {
  it.each([
    ['12.50', '12.5'],
    ['12,50', '12.5'],
    ['$12.50', '12.5'],
    ['12,50 €', '12.5'],
    ['US$12.50', '12.5'],
    ['0.655', '0.655'],
    ['0,655', '0.655'],
    ['.5', '0.5'],
    ['1,250.00', '1250'],
    ['1.250,00', '1250'],
    ['1 250,5', '1250.5'],
    ['1,250,000', '1250000'],
    ['1,25,000.50', '125000.5'],
    ['1250,125', '1250.125'],
  ])('reads %p as %s', (text, expected) => {
    expect(parseDecimal(text, decimalSeparator)).toBe(expected)
  })

  it.each(['', '$', 'abc', '-1', '1e3', '1.2.3', '1,25.00', '1,250,00', '12 50', '0x10'])(
    'refuses %p',
    (text) => {
      expect(parseDecimal(text, decimalSeparator)).toBeNull()
    },
  )
})

it.each([
  ['1,250', '.', '1250'],
  ['1,250', ',', '1.25'],
  ['1.250', '.', '1.25'],
  ['1.250', ',', '1250'],
])('reads the ambiguous %p by the decimal separator %p as %s', (text, separator, expected) => {
  expect(parseDecimal(text, separator)).toBe(expected)
})

it('reads back any stored rate from its field text', () => {
  fc.assert(
    fc.property(rates, separators, fc.nat(2), (rate, separator, minDecimalPlaces) => {
      expect(parseDecimal(formatDecimalInput(rate, separator, minDecimalPlaces), separator)).toBe(
        rate,
      )
    }),
  )
})

it('reads a number with two decimal places from any locale, with either separator', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN')
  fc.assert(
    fc.property(fc.nat(), locales, separators, (cents, locale, separator) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 })
      expect(parseDecimal(text, separator)).toBe(new Decimal(cents).div(100).toFixed())
    }),
  )
})

it('returns null or a plain non-negative decimal for any text', () => {
  const numericText = fc.string({ unit: fc.constantFrom(..."0123456789.,' $-e") })
  fc.assert(
    fc.property(
      fc.oneof(numericText, fc.string({ unit: 'binary' })),
      separators,
      (text, separator) => {
        expect(parseDecimal(text, separator) ?? '0').toMatch(/^\d+(\.\d+)?$/)
      },
    ),
    { numRuns: 2000 },
  )
})
