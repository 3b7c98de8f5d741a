import { getPresetRange, setRangeBound } from './date-ranges'

describe('getPresetRange', () => {
  it.each([
    ['thisWeek', '2027-01-18', '2027-01-24'],
    ['lastWeek', '2027-01-11', '2027-01-17'],
    ['thisMonth', '2027-01-01', '2027-01-31'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
    ['thisYear', '2027-01-01', '2027-12-31'],
    ['last12Months', '2026-01-22', '2027-01-24'],
    ['allDates', '2000-01-01', '2099-12-31'],
  ] as const)('resolves %s to %s through %s', (preset, from, to) => {
    expect(getPresetRange(preset, '2027-01-22', 1)).toEqual({ from, to })
  })

  it('starts the week on Sunday where the locale does', () => {
    expect(getPresetRange('thisWeek', '2027-01-22', 0).from).toBe('2027-01-17')
  })

  it('resolves lastMonth to February on 31 March', () => {
    expect(getPresetRange('lastMonth', '2027-03-31', 1)).toEqual({
      from: '2027-02-01',
      to: '2027-02-28',
    })
  })
})

describe('setRangeBound', () => {
  const range = { from: '2027-01-10', to: '2027-01-20' }

  it('keeps the other bound while the order is valid', () => {
    expect(setRangeBound(range, 'from', '2027-01-05')).toEqual({
      from: '2027-01-05',
      to: '2027-01-20',
    })
  })

  it.each([
    ['from', '2027-01-25'],
    ['to', '2027-01-05'],
  ] as const)('moves the other bound when %s crosses it', (bound, date) => {
    expect(setRangeBound(range, bound, date)).toEqual({ from: date, to: date })
  })
})
