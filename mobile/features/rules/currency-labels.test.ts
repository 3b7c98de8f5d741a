import { hasForeignCurrency } from './currency-labels'

it.each([
  ['80', 'USD', '$'],
  ['$80', 'USD', 'US$'],
  ['$80', 'CAD', 'CA$'],
  ['AU$80', 'AUD', 'A$'],
  ['S$80', 'SGD', 'SGD'],
  ['¥80', 'JPY', '￥'],
])('finds no foreign currency in %p for %s, shown as %s', (text, currency, currencySymbol) => {
  expect(hasForeignCurrency(text, currency, currencySymbol)).toBe(false)
})

it('finds a foreign currency in a symbol that shares only its first letter with the shown one', () => {
  expect(hasForeignCurrency('N$80', 'TWD', 'NT$')).toBe(true)
})
