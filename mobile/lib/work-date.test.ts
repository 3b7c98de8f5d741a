import {
  addDaysToWorkDate,
  getMonthRange,
  getWeekRange,
  isWorkDate,
  listWorkDates,
  parseWorkDate,
  toWorkDate,
} from './work-date'

test.each([
  [0, 1],
  [23, 59],
])('work at %i:%i local time is dated that day', (hours, minutes) => {
  expect(toWorkDate(new Date(2027, 6, 14, hours, minutes))).toBe('2027-07-14')
})

test('a work date starts at local midnight', () => {
  expect(parseWorkDate('2027-07-14')).toEqual(new Date(2027, 6, 14))
})

test.each(['2000-01-01', '2028-02-29', '2099-12-31'])('%s is a work date', (value) => {
  expect(isWorkDate(value)).toBe(true)
})

test.each([
  '1999-12-31',
  '2100-01-01',
  '2027-02-29',
  '2027-1-5',
  '2027-01-05T10:00',
  '',
  undefined,
])('%p is not a work date', (value) => {
  expect(isWorkDate(value)).toBe(false)
})

test('adding days crosses the end of a year', () => {
  expect(addDaysToWorkDate('2026-12-31', 1)).toBe('2027-01-01')
})

test.each([
  [1, { from: '2027-01-18', to: '2027-01-24' }],
  [0, { from: '2027-01-24', to: '2027-01-30' }],
] as const)('with weekStartsOn %i, Sunday 24 January is in %j', (weekStartsOn, expectedRange) => {
  expect(getWeekRange('2027-01-24', weekStartsOn)).toEqual(expectedRange)
})

test('a month range includes the leap day', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ from: '2028-02-01', to: '2028-02-29' })
})

test('a range lists both of its bounds', () => {
  expect(listWorkDates({ from: '2027-01-31', to: '2027-02-01' })).toEqual([
    '2027-01-31',
    '2027-02-01',
  ])
})

test('a reversed range lists no dates', () => {
  expect(listWorkDates({ from: '2027-02-01', to: '2027-01-31' })).toEqual([])
})
