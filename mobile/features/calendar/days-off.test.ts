import { addDaysToWorkDate } from '@/lib/work-date'
import { toggleDayOff } from './days-off'

describe('toggleDayOff', () => {
  it('inserts a date in order', () => {
    expect(toggleDayOff(['2027-01-20'], '2027-01-12')).toEqual(['2027-01-12', '2027-01-20'])
  })

  it('removes a date that is already a day off', () => {
    expect(toggleDayOff(['2027-01-12', '2027-01-20'], '2027-01-12')).toEqual(['2027-01-20'])
  })

  it('evicts the oldest date to stay within the limit of the API', () => {
    const fullList = Array.from({ length: 2000 }, (_, index) =>
      addDaysToWorkDate('2010-01-01', index),
    )

    const daysOff = toggleDayOff(fullList, '2027-01-12')

    expect([daysOff.length, daysOff[0], daysOff.at(-1)]).toEqual([2000, '2010-01-02', '2027-01-12'])
  })
})
