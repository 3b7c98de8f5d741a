import {
  buildEdit,
  buildLocalTimeEntry,
  buildServerExpenseEntry,
  buildServerTimeEntry,
} from '@/test/builders'
import { openTestStores } from '@/test/open-test-stores'
import {
  fetchArchivedEntries,
  fetchEarlierTimeEntry,
  getArchiveRange,
  omitStoredEntries,
} from './archived-entries'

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

  it.each(['2025-12-22', '2025-12-31'])(
    'truncates a range that ends on the retained date %s',
    (to) => {
      expect(getArchiveRange({ from: '2025-12-01', to }, RETENTION_START_DATE)).toEqual({
        from: '2025-12-01',
        to: '2025-12-21',
      })
    },
  )
})

describe('fetchArchivedEntries', () => {
  it('requests only released entries, since the phone retains all others', async () => {
    const listEntries = jest.fn().mockResolvedValue({ entries: [], cursor: '', hasMore: false })

    await fetchArchivedEntries({ listEntries }, OLD_RANGE)

    expect(listEntries.mock.calls).toMatchObject([
      [{ from: '2025-03-01', to: '2025-03-31', status: 'released' }],
    ])
  })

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

describe('fetchEarlierTimeEntry', () => {
  it.each([
    ['an expense', buildServerExpenseEntry({ date: '2025-02-03' })],
    ['time on the date itself', buildServerTimeEntry({ date: '2025-03-01' })],
  ])('reads the next page after one with only %s', async (_description, skippedEntry) => {
    const earlierEntry = buildServerTimeEntry({ id: 'expected', date: '2025-02-04' })
    const listEntries = jest
      .fn()
      .mockResolvedValueOnce({ entries: [skippedEntry], cursor: 'first', hasMore: true })
      .mockResolvedValueOnce({ entries: [earlierEntry], cursor: 'second', hasMore: true })

    const entries = await fetchEarlierTimeEntry({ listEntries }, '2025-03-01')

    expect(entries.map((entry) => entry.id)).toEqual(['expected'])
  })
})

describe('omitStoredEntries', () => {
  it('omits the archived copy of an entry that the store has', async () => {
    const { entryStore } = await openTestStores()
    await entryStore.saveEntry(buildEdit({ id: 'a' }))

    const entries = omitStoredEntries(
      [buildLocalTimeEntry({ id: 'a' }), buildLocalTimeEntry({ id: 'b' })],
      entryStore,
    )

    expect(entries.map((entry) => entry.id)).toEqual(['b'])
  })
})
