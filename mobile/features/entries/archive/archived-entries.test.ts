import { buildEdit, buildLocalTimeEntry, buildServerTimeEntry } from '@/test/builders'
import { openTestStores } from '@/test/open-test-stores'
import { fetchArchivedEntries, getArchiveRange, omitStoredEntries } from './archived-entries'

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
