import { createFormatters } from './formatters'

const formatters = createFormatters('en-GB')

test.each([
  ['en-GB', 'Friday 22 January'],
  ['en-US', 'Friday, January 22'],
  ['de-DE', 'Freitag, 22. Januar'],
])('a long date in %s is %s', (languageTag, expectedText) => {
  expect(createFormatters(languageTag).formatLongDate('2027-01-22')).toBe(expectedText)
})

test('a time is shown in the local zone', () => {
  expect(formatters.formatTime(new Date(2027, 0, 22, 14, 16))).toBe('14:16')
})

test('a past instant is shown as a distance', () => {
  expect(
    formatters.formatTimeAgo(new Date('2027-01-22T14:28:00Z'), new Date('2027-01-22T14:30:40Z')),
  ).toBe('2 minutes ago')
})

test('an instant after a clock that was set back is never shown in the future', () => {
  expect(
    formatters.formatTimeAgo(new Date('2027-01-22T15:00:00Z'), new Date('2027-01-22T14:30:00Z')),
  ).toBe('0 seconds ago')
})

test.each([
  ['37.5', 'USD', '$37.50'],
  ['1250', 'GBP', '£1,250.00'],
  ['0.655', 'USD', '$0.655'],
])('%s %s is shown as %s', (amount, currency, expectedText) => {
  expect(formatters.formatCurrency(amount, currency)).toBe(expectedText)
})

test.each(['en-GB', 'de-DE', 'ar-EG', 'bn-BD', 'he-IL'])(
  'the symbol of EUR in %s is €',
  (languageTag) => {
    expect(createFormatters(languageTag).getCurrencySymbol('EUR')).toBe('€')
  },
)
