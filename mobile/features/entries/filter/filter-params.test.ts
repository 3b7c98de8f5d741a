import { buildRangeParams, parseRangeParams, parseStatusParam } from './filter-params'

const CUSTOM_RANGE = { from: '2027-01-04', to: '2027-01-08' }

describe('parseRangeParams', () => {
  it('reads a custom range', () => {
    expect(parseRangeParams(CUSTOM_RANGE)).toEqual({ from: '2027-01-04', to: '2027-01-08' })
  })

  it('reads a range of one date', () => {
    expect(parseRangeParams({ from: '2027-01-04', to: '2027-01-04' })).toEqual({
      from: '2027-01-04',
      to: '2027-01-04',
    })
  })

  it('reads a preset that was merged over a custom range', () => {
    expect(parseRangeParams({ ...CUSTOM_RANGE, ...buildRangeParams('lastWeek') })).toBe('lastWeek')
  })

  it.each([
    ['no params', {}],
    ['an unknown preset', { range: 'constructor' }],
    ['one bound', { from: '2027-01-04' }],
    ['reversed bounds', { from: '2027-01-08', to: '2027-01-04' }],
    ['a date that does not exist', { from: '2027-02-01', to: '2027-02-30' }],
  ])('returns null for %s', (_description, params) => {
    expect(parseRangeParams(params)).toBeNull()
  })
})

describe('parseStatusParam', () => {
  it('reads a known status', () => {
    expect(parseStatusParam('rejected')).toBe('rejected')
  })

  it('falls back to all for an unknown status', () => {
    expect(parseStatusParam('deleted')).toBe('all')
  })
})
