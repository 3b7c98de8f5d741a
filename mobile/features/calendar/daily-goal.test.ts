import { createWorkSchedule, getDailyGoalMinutes, isDayShort } from './daily-goal'

const FIRM = { dailyGoalMinutes: 450, workingDays: [1, 2, 3, 4, 5] }
const PREFERENCES = { dailyGoalMinutes: null, daysOff: [] }
const FRIDAY = '2027-01-22'
const SUNDAY = '2027-01-24'

describe('getDailyGoalMinutes', () => {
  it('returns the firm default on a working day', () => {
    expect(getDailyGoalMinutes(FRIDAY, createWorkSchedule(FIRM, PREFERENCES))).toBe(450)
  })

  it('prefers the goal that the user set', () => {
    const schedule = createWorkSchedule(FIRM, { ...PREFERENCES, dailyGoalMinutes: 360 })
    expect(getDailyGoalMinutes(FRIDAY, schedule)).toBe(360)
  })

  it('returns 0 on a day that is not in workingDays', () => {
    expect(getDailyGoalMinutes(SUNDAY, createWorkSchedule(FIRM, PREFERENCES))).toBe(0)
  })

  it('reads weekday 7 as Sunday', () => {
    const schedule = createWorkSchedule({ ...FIRM, workingDays: [7] }, PREFERENCES)
    expect(getDailyGoalMinutes(SUNDAY, schedule)).toBe(450)
  })

  it('returns 0 on a day off', () => {
    const schedule = createWorkSchedule(FIRM, { ...PREFERENCES, daysOff: [FRIDAY] })
    expect(getDailyGoalMinutes(FRIDAY, schedule)).toBe(0)
  })
})

describe('isDayShort', () => {
  const schedule = createWorkSchedule(FIRM, PREFERENCES)

  it('is true one minute below the goal', () => {
    expect(isDayShort(FRIDAY, 449, schedule)).toBe(true)
  })

  it('is false at the goal', () => {
    expect(isDayShort(FRIDAY, 450, schedule)).toBe(false)
  })

  it('is false for an empty day that has no goal', () => {
    expect(isDayShort(SUNDAY, 0, schedule)).toBe(false)
  })
})
