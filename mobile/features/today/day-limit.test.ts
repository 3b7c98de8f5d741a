import { buildLocalTimeEntry } from '@/test/builders'
import { listDaysOverLimit } from './day-limit'

const FIRM = { maxDayHours: '24' }

describe('listDaysOverLimit', () => {
  it('counts drafts and released entries together', () => {
    const entries = [
      buildLocalTimeEntry({ status: 'released', durationMinutes: 1410 }),
      buildLocalTimeEntry({ durationMinutes: 60 }),
    ]
    expect(listDaysOverLimit(entries, FIRM)).toEqual([{ date: '2027-01-22', totalMinutes: 1470 }])
  })

  it('accepts a date exactly at the limit', () => {
    expect(listDaysOverLimit([buildLocalTimeEntry({ durationMinutes: 1440 })], FIRM)).toEqual([])
  })

  it('omits a date whose time is all released', () => {
    const entry = buildLocalTimeEntry({ status: 'released', durationMinutes: 900 })
    expect(listDaysOverLimit([entry], { maxDayHours: '12' })).toEqual([])
  })

  it('lists the latest date first', () => {
    const entries = ['2027-01-19', '2027-01-21'].map((date) =>
      buildLocalTimeEntry({ date, durationMinutes: 1800 }),
    )
    expect(listDaysOverLimit(entries, FIRM).map((day) => day.date)).toEqual([
      '2027-01-21',
      '2027-01-19',
    ])
  })
})
