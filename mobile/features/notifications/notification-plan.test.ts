import { planNotifications, type NotificationPlanInput } from './notification-plan'

const FRIDAY_AFTERNOON = new Date(2027, 0, 22, 14, 30)
const SCHEDULE = { dailyGoalMinutes: 450, workingDays: [1, 2, 3, 4, 5], daysOff: new Set<string>() }

function buildPlan(overrides: Partial<NotificationPlanInput> = {}) {
  return planNotifications({
    now: FRIDAY_AFTERNOON,
    timerStartedAt: null,
    eveningReminderTime: null,
    minutesByDate: new Map(),
    schedule: SCHEDULE,
    ...overrides,
  })
}

test('nothing is planned without a running timer or a reminder time', () => {
  expect(buildPlan()).toEqual([])
})

describe('a running timer', () => {
  test('has an ongoing notification, and one scheduled four hours after its start', () => {
    const timerStartedAt = new Date(2027, 0, 22, 14, 16)

    expect(buildPlan({ timerStartedAt })).toEqual([
      { kind: 'timerRunning', id: 'timer-running', startedAt: timerStartedAt },
      { kind: 'longTimer', id: 'long-timer', at: new Date(2027, 0, 22, 18, 16) },
    ])
  })

  test('has only the ongoing notification after four hours', () => {
    const plan = buildPlan({ timerStartedAt: new Date(2027, 0, 22, 9, 0) })

    expect(plan.map(({ kind }) => kind)).toEqual(['timerRunning'])
  })
})

describe('the evening reminder', () => {
  const eveningReminderTime = '18:00'

  test('gives the recorded time and the goal of a short day', () => {
    const plan = buildPlan({ eveningReminderTime, minutesByDate: new Map([['2027-01-22', 312]]) })

    expect(plan[0]).toEqual({
      kind: 'eveningReminder',
      id: 'evening-reminder-2027-01-22',
      at: new Date(2027, 0, 22, 18, 0),
      recordedMinutes: 312,
      goalMinutes: 450,
    })
  })

  test('covers the ten working days of the next two weeks', () => {
    expect(buildPlan({ eveningReminderTime })).toHaveLength(10)
  })

  test.each<[string, Partial<NotificationPlanInput>]>([
    ['has reached its goal', { minutesByDate: new Map([['2027-01-22', 450]]) }],
    ['is a day off', { schedule: { ...SCHEDULE, daysOff: new Set(['2027-01-22']) } }],
    ['is past the reminder time', { now: new Date(2027, 0, 22, 18, 1) }],
  ])('is next due on Monday when Friday %s', (_condition, overrides) => {
    const plan = buildPlan({ eveningReminderTime, ...overrides })

    expect(plan[0]?.id).toBe('evening-reminder-2027-01-25')
  })
})
