import type { EntryInput } from '@tenths/api-client'
import { buildExpenseInput, buildTimeInput } from '@/test/builders'
import { createTimesheet, summarizeDay, summarizePeriod } from './timesheet'

const TODAY = '2027-01-22'
const JANUARY = { from: '2027-01-01', to: '2027-01-31' }
const FEBRUARY = { from: '2027-02-01', to: '2027-02-28' }
const DECEMBER_ENTRY = buildTimeInput({ date: '2026-12-01' })

function buildTimesheet(entries: EntryInput[], daysOff: string[] = []) {
  const schedule = {
    dailyGoalMinutes: 450,
    workingDays: [1, 2, 3, 4, 5],
    daysOff: new Set(daysOff),
  }
  return createTimesheet(entries, schedule, TODAY)
}

function listShortDates(entries: EntryInput[]) {
  return summarizePeriod(JANUARY, buildTimesheet(entries))
    .days.filter((day) => day.missingMinutes > 0)
    .map((day) => day.date)
}

describe('summarizeDay', () => {
  it('reports the shortfall of a past working day', () => {
    const timesheet = buildTimesheet([buildTimeInput({ date: '2027-01-20', durationMinutes: 246 })])
    expect(summarizeDay('2027-01-20', timesheet).missingMinutes).toBe(204)
  })

  it('counts non-billable time towards the daily goal', () => {
    const entry = buildTimeInput({ date: '2027-01-20', durationMinutes: 450, billable: false })
    expect(summarizeDay('2027-01-20', buildTimesheet([entry])).missingMinutes).toBe(0)
  })

  it.each([
    ['today', TODAY],
    ['a future working day', '2027-01-25'],
    ['a Saturday', '2027-01-16'],
    ['a day off', '2027-01-12'],
  ])('reports no missing time for %s', (_description, date) => {
    const timesheet = buildTimesheet([DECEMBER_ENTRY], ['2027-01-12'])
    expect(summarizeDay(date, timesheet).missingMinutes).toBe(0)
  })
})

describe('summarizePeriod', () => {
  it('finds no short day for a user without entries', () => {
    expect(listShortDates([])).toEqual([])
  })

  it('finds short days only from the first time entry on', () => {
    expect(listShortDates([buildTimeInput({ date: '2027-01-20' })])).toEqual([
      '2027-01-20',
      '2027-01-21',
    ])
  })

  it('does not start the goal at a backdated expense', () => {
    expect(listShortDates([buildExpenseInput({ date: '2027-01-04' })])).toEqual([])
  })

  it('sums the goal of the working days up to today, without days off', () => {
    const timesheet = buildTimesheet([DECEMBER_ENTRY], ['2027-01-01'])
    expect(summarizePeriod(JANUARY, timesheet).goalMinutes).toBe(6750)
  })

  it('gives a new user the goal of today only', () => {
    expect(summarizePeriod(JANUARY, buildTimesheet([])).goalMinutes).toBe(450)
  })

  it('omits time dated in the future from the total to date', () => {
    const timesheet = buildTimesheet([
      buildTimeInput({ date: TODAY, durationMinutes: 30 }),
      buildTimeInput({ date: '2027-01-25', durationMinutes: 60 }),
    ])
    expect(summarizePeriod(JANUARY, timesheet).recordedMinutes).toBe(30)
  })

  it('sums the whole goal of a future month, without days off', () => {
    expect(summarizePeriod(FEBRUARY, buildTimesheet([], ['2027-02-01'])).goalMinutes).toBe(8550)
  })

  it('sums the time already recorded in a future month', () => {
    const timesheet = buildTimesheet([buildTimeInput({ date: '2027-02-01', durationMinutes: 60 })])
    expect(summarizePeriod(FEBRUARY, timesheet).recordedMinutes).toBe(60)
  })
})
