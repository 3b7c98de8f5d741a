import { buildClient, buildFirmSettings, buildGuidelines, buildTimeInput } from '@/test/builders'
import { sumMinutes } from './day-totals'
import {
  convertHoursToMinutes,
  formatHours,
  getRoundingMinutes,
  roundTimerSeconds,
  roundUpSeconds,
} from './hours'

it.each([
  [0, '0.0'],
  [18, '0.3'],
  [15, '0.25'],
  [10, '0.17'],
  [120, '2.0'],
])('shows %d minutes as %s', (minutes, expected) => {
  expect(formatHours(minutes)).toBe(expected)
})

it('rounds one second past a unit up to the next', () => {
  expect(roundUpSeconds(360, 6)).toBe(6)
  expect(roundUpSeconds(361, 6)).toBe(12)
})

it.each([
  ['0.17', 10],
  ['0.33', 20],
])('converts a limit of %s h to the nearest minute, %d', (hours, expectedMinutes) => {
  expect(convertHoursToMinutes(hours)).toBe(expectedMinutes)
})

it('prefers the client’s rounding unit to the firm’s', () => {
  const client = buildClient({ guidelines: buildGuidelines({ roundingMinutes: 15 }) })

  expect(getRoundingMinutes(buildFirmSettings(), client)).toBe(15)
})

it('raises a short timer to the first unit at or above the minimum', () => {
  expect(roundTimerSeconds(40, buildFirmSettings({ minEntryHours: '0.25' }), undefined)).toBe(18)
})

it('bills one unit for a timer stopped at once, even with no minimum', () => {
  expect(roundTimerSeconds(0, buildFirmSettings({ minEntryHours: '0' }), undefined)).toBe(6)
})

it.each([
  [[45, 360, 60], '7.75'],
  [[10, 10, 10], '0.5'],
])('totals the minutes %p, not their displayed hours, as %s', (durations, expected) => {
  const entries = durations.map((durationMinutes) => buildTimeInput({ durationMinutes }))

  expect(formatHours(sumMinutes(entries))).toBe(expected)
})
