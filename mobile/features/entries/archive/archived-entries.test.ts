import { buildLocalTimeEntry, buildServerTimeEntry } from '@/test/builders'
import { fetchArchivedEntries, getArchiveRange, mergeArchivedEntries } from './archived-entries'

const RETENTION_START_DATE = '2025-12-22'
const OLD_RANGE = { from: '2025-03-01', to: '2025-03-31' }

describe('getArchiveRange', () => {
  it('returns null for a range that starts on the first retained date', () => {
    expect(
      getArchiveRange({ from: '2025-12-22', to: '2026-01-31' }, RETENTION_START_DATE),
    ).toBeNull()
  })

  it('returns the whole of a range that ends before the retained dates', () => {
    expect(getArchiveRange(OLD_RANGE, RETENTION_START_DATE)).toEqual(OLD_RANGE)
  })

  it('truncates a range that overlaps the retained dates', () => {
    expect(getArchiveRange({ from: '2025-12-01', to: '2025-12-31' }, RETENTION_START_DATE)).toEqual(
      { from: '2025-12-01', to: '2025-12-21' },
    )
  })
})

describe('fetchArchivedEntries', () => {
  it('follows the cursor to the last page', async () => {
    const listEntries = jest
      .fn()
      .mockResolvedValueOnce({
        entries: [buildServerTimeEntry({ id: 'a' })],
        cursor: 'first',
        hasMore: true,
      })
      .mockResolvedValueOnce({
        entries: [buildServerTimeEntry({ id: 'b' })],
        cursor: 'second',
        hasMore: false,
      })

    const entries = await fetchArchivedEntries({ listEntries }, OLD_RANGE)

    expect(listEntries.mock.calls.map(([query]) => query.updatedSince)).toEqual([
      undefined,
      'first',
    ])
    expect(entries.map((entry) => entry.id)).toEqual(['a', 'b'])
  })
})

describe('mergeArchivedEntries', () => {
  it('prefers the stored version of an entry that was rejected after it was fetched', () => {
    const entries = mergeArchivedEntries(
      [buildLocalTimeEntry({ id: 'a', status: 'rejected' })],
      [buildLocalTimeEntry({ id: 'a', status: 'released' })],
    )
    expect(entries.map((entry) => entry.status)).toEqual(['rejected'])
  })
})
