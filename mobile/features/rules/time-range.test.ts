import { TZDate } from '@date-fns/tz'
import { formatHours, roundUpSeconds } from './hours'
import { calculateRangeSeconds } from './time-range'

function calculateLondonHours(date: string, startTime: string, endTime: string) {
  const day = new TZDate(`${date}T12:00:00Z`, 'Europe/London')
  return formatHours(roundUpSeconds(calculateRangeSeconds(day, startTime, endTime), 6))
}

it('measures a range within one day', () => {
  expect(calculateLondonHours('2027-01-22', '09:00', '10:30')).toBe('1.5')
})

it('ends on the next day when the end is before the start', () => {
  expect(calculateLondonHours('2027-01-22', '23:30', '00:45')).toBe('1.3')
})

it('omits the hour that is skipped when daylight saving time starts', () => {
  expect(calculateLondonHours('2027-03-28', '00:30', '03:30')).toBe('2.0')
})

it('counts the hour that repeats when daylight saving time ends', () => {
  expect(calculateLondonHours('2027-10-31', '00:30', '03:30')).toBe('4.0')
})

it('returns zero, not 24 hours, when both times are equal', () => {
  expect(calculateLondonHours('2027-01-22', '09:00', '09:00')).toBe('0.0')
})

it('is never negative when the start falls in the skipped hour', () => {
  expect(calculateLondonHours('2027-03-28', '01:45', '02:00')).toBe('0.0')
})
