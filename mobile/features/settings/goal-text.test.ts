import { parseAnnualTarget, parseDailyGoal } from './goal-text'

describe('parseDailyGoal', () => {
  test.each([
    ['7.5', 450],
    ['7,5', 450],
    ['7:30', 450],
    ['24', 1440],
  ])('reads "%s" as %i minutes', (text, expectedMinutes) => {
    expect(parseDailyGoal(text)).toBe(expectedMinutes)
  })

  test.each(['', '0', '-1', '24.1', 'abc'])('refuses "%s"', (text) => {
    expect(parseDailyGoal(text)).toBeNull()
  })
})

describe('parseAnnualTarget', () => {
  test.each(['1800', ' 1800 ', '1,800', '1.800', '1 800'])('reads "%s" as 1,800 hours', (text) => {
    expect(parseAnnualTarget(text)).toBe(108_000)
  })

  test.each(['', '0', '-5', '8785', '1800.5', '1e3'])('refuses "%s"', (text) => {
    expect(parseAnnualTarget(text)).toBeNull()
  })
})
