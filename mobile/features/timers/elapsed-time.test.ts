import { calculateElapsedSeconds, countTenthsInHour, formatElapsedTime } from './elapsed-time'

describe('calculateElapsedSeconds', () => {
  const runningTimer = { accumulatedSeconds: 120, startedAt: '2027-01-22T10:00:00Z' }

  it('adds the running interval to accumulatedSeconds', () => {
    expect(calculateElapsedSeconds(runningTimer, new Date('2027-01-22T10:10:00Z'))).toBe(720)
  })

  it('stays at accumulatedSeconds when the clock is set back', () => {
    expect(calculateElapsedSeconds(runningTimer, new Date('2027-01-22T09:00:00Z'))).toBe(120)
  })

  it('stops at the longest duration that the server stores', () => {
    expect(calculateElapsedSeconds(runningTimer, new Date('2037-01-22T10:00:00Z'))).toBe(36_000_000)
  })
})

describe('formatElapsedTime', () => {
  it.each([
    [0, '0:00:00'],
    [842, '0:14:02'],
    [108_000, '30:00:00'],
  ])('formats %i seconds as %s', (seconds, expected) => {
    expect(formatElapsedTime(seconds)).toBe(expected)
  })
})

describe('countTenthsInHour', () => {
  it.each([
    [0, 0],
    [18, 3],
    [60, 10],
    [66, 1],
  ])('counts %i minutes as %i', (minutes, expected) => {
    expect(countTenthsInHour(minutes)).toBe(expected)
  })
})
