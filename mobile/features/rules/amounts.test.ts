import { calculateAmount } from './amounts'
import { parseDecimal } from './parse-decimal'

it.each([
  ['3', '12.50', '.', '37.50'],
  ['3', '12,50', '.', '37.50'],
  ['3', '$12.50', '.', '37.50'],
  ['7', '0.655', '.', '4.59'],
  ['7', '0.655', ',', '4.59'],
  ['1', '1,250.00', ',', '1250.00'],
  ['1', '1.250,00', '.', '1250.00'],
  ['1', '1,250', '.', '1250.00'],
  ['1', '1,250', ',', '1.25'],
])('multiplies %s by %p, typed with separator %p, to %s', (quantity, rate, separator, expected) => {
  expect(calculateAmount(quantity, parseDecimal(rate, separator))).toBe(expected)
})

it('rounds half a cent up where a binary float rounds it down', () => {
  expect(calculateAmount('1', '1.005')).toBe('1.01')
})

it('rounds a product of 22 significant digits only once', () => {
  // The product is 99999949990100.00499999.
  expect(calculateAmount('999999.9999', '99999950.0001')).toBe('99999949990100.00')
})

it('returns null if the quantity or the rate is missing', () => {
  expect(calculateAmount(null, '12.5')).toBeNull()
  expect(calculateAmount('3', null)).toBeNull()
})
