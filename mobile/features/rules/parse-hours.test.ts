import fc from 'fast-check'
import { formatHours, roundUpSeconds } from './hours'
import { parseHours } from './parse-hours'

function parseMinutes(text: string, roundingMinutes: number) {
  const seconds = parseHours(text, roundingMinutes)
  return seconds === null ? null : roundUpSeconds(seconds, roundingMinutes)
}

const roundingUnits = fc.integer({ min: 1, max: 60 })

it.each([
  ['0.23', '0.3'],
  ['1.1', '1.1'],
  ['2.2', '2.2'],
  ['8.3', '8.3'],
  ['0,5', '0.5'],
  ['.5', '0.5'],
  [' 0.5 ', '0.5'],
  ['0:30', '0.5'],
  ['30m', '0.5'],
  ['30 min', '0.5'],
  ['1:15', '1.3'],
  ['1:15h', '1.3'],
  ['1.25 hrs.', '1.3'],
  ['1h15', '1.3'],
  ['1h 15m', '1.3'],
  ['1.25H', '1.3'],
  ['2.', '2.0'],
  ['90 minutes', '1.5'],
])('reads %p as %s h with a 6-minute unit', (text, expectedHours) => {
  expect(formatHours(parseMinutes(text, 6) ?? 0)).toBe(expectedHours)
})

it('keeps an exact multiple of a 15-minute unit', () => {
  expect(parseMinutes('1.5', 15)).toBe(90)
})

it('reads 0.17 as 10 minutes with a 10-minute unit, also when it is saved again', () => {
  expect(parseMinutes('0.17', 10)).toBe(10)
  expect(parseMinutes(formatHours(10), 10)).toBe(10)
})

it('returns the seconds before rounding', () => {
  expect(parseHours('0.23', 6)).toBe(828)
})

it.each(['0', '-1', 'abc', '1:75', '1e3', '1.2.3', '', '.', '0:00', '1h75', '1:5', '9'.repeat(25)])(
  'refuses %p',
  (text) => {
    expect(parseHours(text, 6)).toBeNull()
  },
)

it('reads the display of any multiple of any unit as that multiple', () => {
  fc.assert(
    fc.property(roundingUnits, fc.integer({ min: 1, max: 10_000 }), (unit, unitCount) => {
      expect(parseMinutes(formatHours(unit * unitCount), unit)).toBe(unit * unitCount)
    }),
  )
})

it('reads clock, unit and minute notation alike', () => {
  fc.assert(
    fc.property(fc.nat(99), fc.integer({ min: 1, max: 59 }), (hours, minutes) => {
      const expectedSeconds = hours * 3600 + minutes * 60
      expect(parseHours(`${hours}:${String(minutes).padStart(2, '0')}`, 6)).toBe(expectedSeconds)
      expect(parseHours(`${hours}h ${minutes}m`, 6)).toBe(expectedSeconds)
      expect(parseHours(`${hours * 60 + minutes}m`, 6)).toBe(expectedSeconds)
    }),
  )
})

it('returns null or a positive whole number for any text', () => {
  const numericText = fc.string({ unit: fc.constantFrom(...'0123456789.,:hm -e') })
  fc.assert(
    fc.property(
      fc.oneof(numericText, fc.string({ unit: 'binary' })),
      roundingUnits,
      (text, unit) => {
        const seconds = parseHours(text, unit)
        expect(seconds === null || (Number.isInteger(seconds) && seconds > 0)).toBe(true)
      },
    ),
    { numRuns: 2000 },
  )
})
