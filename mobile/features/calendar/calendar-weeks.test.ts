import { listCalendarWeeks } from './calendar-weeks'

const JANUARY = { from: '2027-01-01', to: '2027-01-31' }

describe('listCalendarWeeks', () => {
  it('pads the first week with the end of the previous month', () => {
    expect(listCalendarWeeks(JANUARY, 1)[0]).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ])
  })

  it('starts each week on the first weekday of the locale', () => {
    expect(listCalendarWeeks(JANUARY, 0).map((dates) => dates[0])).toEqual([
      '2026-12-27',
      '2027-01-03',
      '2027-01-10',
      '2027-01-17',
      '2027-01-24',
      '2027-01-31',
    ])
  })

  it('adds no week to a month of exactly four weeks', () => {
    expect(listCalendarWeeks({ from: '2027-02-01', to: '2027-02-28' }, 1)).toHaveLength(4)
  })
})
