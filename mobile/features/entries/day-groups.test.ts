import { buildLocalExpenseEntry, buildLocalTimeEntry } from '@/test/builders'
import { groupByDay, sortNewestFirst } from './day-groups'

describe('sortNewestFirst', () => {
  it('orders one date by creation time, whatever the precision of the timestamps', () => {
    const entries = sortNewestFirst([
      buildLocalTimeEntry({ id: 'earlier', createdAt: '2027-01-22T10:00:00Z' }),
      buildLocalTimeEntry({ id: 'later', createdAt: '2027-01-22T10:00:00.500Z' }),
    ])
    expect(entries.map((entry) => entry.id)).toEqual(['later', 'earlier'])
  })

  it('breaks a tie by id', () => {
    const entries = sortNewestFirst([
      buildLocalTimeEntry({ id: 'b' }),
      buildLocalTimeEntry({ id: 'a' }),
    ])
    expect(entries.map((entry) => entry.id)).toEqual(['a', 'b'])
  })
})

describe('groupByDay', () => {
  it('puts a header with the total before the entries of each date, latest date first', () => {
    const items = groupByDay([
      buildLocalTimeEntry({ id: 'a', date: '2027-01-21', durationMinutes: 24 }),
      buildLocalTimeEntry({ id: 'b', date: '2027-01-22', durationMinutes: 36 }),
      buildLocalExpenseEntry({ id: 'c', date: '2027-01-21' }),
    ])

    expect(items).toMatchObject([
      { type: 'header', date: '2027-01-22', totalMinutes: 36 },
      { key: 'b', indexInDay: 0, dayEntryCount: 1 },
      { type: 'header', date: '2027-01-21', totalMinutes: 24 },
      { key: 'a', indexInDay: 0, dayEntryCount: 2 },
      { key: 'c', indexInDay: 1, dayEntryCount: 2 },
    ])
  })
})
