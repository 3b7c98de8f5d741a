import { buildLocalTimeEntry, buildTimer } from '@/test/builders'
import { listRecentIds } from './recent-codes'

describe('listRecentIds', () => {
  it('lists each matter once, by its latest entry or timer', () => {
    const entries = [
      buildLocalTimeEntry({ matterId: 'second', date: '2027-01-04' }),
      buildLocalTimeEntry({ matterId: 'third', date: '2027-01-11' }),
      buildLocalTimeEntry({ matterId: 'second', date: '2027-01-21' }),
      buildLocalTimeEntry({ matterId: null }),
    ]
    const timers = [buildTimer({ matterId: 'first', date: '2027-01-22' })]

    expect(listRecentIds('matterId', entries, timers)).toEqual(['first', 'second', 'third'])
  })

  it('orders the entries of one date by createdAt', () => {
    const entries = [
      buildLocalTimeEntry({ matterId: 'second', createdAt: '2027-01-22T09:00:00Z' }),
      buildLocalTimeEntry({ matterId: 'first', createdAt: '2027-01-22T11:00:00Z' }),
    ]

    expect(listRecentIds('matterId', entries, [])).toEqual(['first', 'second'])
  })
})
