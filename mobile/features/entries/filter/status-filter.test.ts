import { buildLocalTimeEntry } from '@/test/builders'
import { countByStatus, filterByStatus, includesReleased } from './status-filter'

const ENTRIES = [
  buildLocalTimeEntry({ id: 'draft' }),
  buildLocalTimeEntry({ id: 'queued', isQueued: true }),
  buildLocalTimeEntry({ id: 'rejected', status: 'rejected' }),
  buildLocalTimeEntry({ id: 'released', status: 'released' }),
]

describe('filterByStatus', () => {
  it.each(['draft', 'queued', 'rejected', 'released'] as const)(
    'keeps only %s entries',
    (status) => {
      expect(filterByStatus(ENTRIES, status).map((entry) => entry.id)).toEqual([status])
    },
  )
})

describe('countByStatus', () => {
  it('counts each entry under one status', () => {
    expect(countByStatus(ENTRIES)).toEqual({
      draft: 1,
      queued: 1,
      rejected: 1,
      released: 1,
    })
  })
})

describe('includesReleased', () => {
  it.each([
    ['all', true],
    ['released', true],
    ['draft', false],
  ] as const)('for the filter %s is %s', (status, expected) => {
    expect(includesReleased(status)).toBe(expected)
  })
})
