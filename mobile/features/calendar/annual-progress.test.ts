import { buildTimeInput } from '@/test/builders'
import { calculateRequiredDailyMinutes, sumBillableMinutesToDate } from './annual-progress'

const SCHEDULE = {
  dailyGoalMinutes: 450,
  workingDays: [1, 2, 3, 4, 5],
  daysOff: new Set(['2027-12-31']),
}

describe('sumBillableMinutesToDate', () => {
  it('includes 1 January and today', () => {
    const entries = [buildTimeInput({ date: '2027-01-01' }), buildTimeInput({ date: '2027-01-22' })]
    expect(sumBillableMinutesToDate(entries, '2027-01-22')).toBe(120)
  })

  it.each([
    ['non-billable time', { billable: false }],
    ['the previous year', { date: '2026-12-31' }],
    ['a future date', { date: '2027-01-23' }],
  ])('omits %s', (_description, overrides) => {
    expect(sumBillableMinutesToDate([buildTimeInput(overrides)], '2027-01-22')).toBe(0)
  })
})

describe('calculateRequiredDailyMinutes', () => {
  it('divides the remainder among the working days left, without days off', () => {
    expect(calculateRequiredDailyMinutes(1200, '2027-12-25', SCHEDULE)).toBe(300)
  })

  it('rounds up to a tenth of an hour', () => {
    expect(calculateRequiredDailyMinutes(1201, '2027-12-25', SCHEDULE)).toBe(306)
  })

  it('returns null when no working day is left', () => {
    expect(calculateRequiredDailyMinutes(1200, '2027-12-31', SCHEDULE)).toBeNull()
  })
})
