import { getEntryMinutes } from '@/features/rules/day-totals'
import type { EntryStore } from '@/features/sync/entry-store'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { buildEdit, buildLocalTimeEntry } from '@/test/builders'
import { createMemoryStorage } from '@/test/memory-storage'
import { openTestStores } from '@/test/open-test-stores'
import { completePendingSplit, storeSplit } from './store-split'

const original = buildLocalTimeEntry({ baseVersion: 0 })
const drafts = [
  buildEdit({ id: original.id, durationMinutes: 30, unroundedSeconds: 1800 }),
  buildEdit({ durationMinutes: 18, unroundedSeconds: 1080 }),
  buildEdit({ durationMinutes: 12, unroundedSeconds: 720 }),
]

/** Stores a one-hour draft in storage that fails once `writeLimit` further writes have succeeded. */
async function openLimitedStores(writeLimit: number) {
  const backingStorage = createMemoryStorage()
  const quota = { writeCount: Infinity }
  function consumeQuota() {
    if (quota.writeCount === 0) throw new Error('Storage is full')
    quota.writeCount -= 1
  }
  const storage: KeyValueStorage = {
    ...backingStorage,
    async setItem(key, value) {
      consumeQuota()
      await backingStorage.setItem(key, value)
    },
    async removeItem(key) {
      consumeQuota()
      await backingStorage.removeItem(key)
    },
  }
  const { entryStore } = await openTestStores({ storage })
  await entryStore.saveEntry(buildEdit({ id: original.id }))
  quota.writeCount = writeLimit
  return { backingStorage, quota, stores: { storage, entryStore } }
}

function listMinutes(entryStore: EntryStore) {
  return entryStore
    .getSnapshot()
    .map(getEntryMinutes)
    .sort((left, right) => right - left)
}

it('replaces the original with its parts', async () => {
  const { stores } = await openLimitedStores(Infinity)

  await storeSplit(stores, original, drafts)

  expect(listMinutes(stores.entryStore)).toEqual([30, 18, 12])
})

it('links the new drafts to the shortened original', async () => {
  const { stores } = await openLimitedStores(Infinity)

  await storeSplit(stores, original, drafts)

  expect(stores.entryStore.listSplitDraftIds(original.id)).toHaveLength(2)
})

it('names the original in each new draft', async () => {
  const { stores } = await openLimitedStores(Infinity)

  await storeSplit(stores, original, drafts)

  const splitFromIds = stores.entryStore.getSnapshot().map((entry) => entry.splitFromId)
  expect(splitFromIds).toEqual([undefined, original.id, original.id])
})

it.each([
  [0, [60]],
  [1, [60]],
  [2, [30, 18, 12]],
  [3, [30, 18, 12]],
  [4, [30, 18, 12]],
])('after a kill at write %d, relaunches with the minutes %p', async (writeLimit, expected) => {
  const { backingStorage, stores } = await openLimitedStores(writeLimit)
  await expect(storeSplit(stores, original, drafts)).rejects.toThrow('Storage is full')

  const { entryStore } = await openTestStores({ storage: backingStorage })
  await completePendingSplit({ storage: backingStorage, entryStore })

  expect(listMinutes(entryStore)).toEqual(expected)
})

it.each([0, 1, 2, 3, 4])(
  'splits once when retried after a failure at write %d',
  async (writeLimit) => {
    const { quota, stores } = await openLimitedStores(writeLimit)
    await expect(storeSplit(stores, original, drafts)).rejects.toThrow('Storage is full')

    quota.writeCount = Infinity
    await storeSplit(stores, original, drafts)

    expect(listMinutes(stores.entryStore)).toEqual([30, 18, 12])
  },
)

it.each([
  ['the same drafts', true, drafts],
  ['another draft', false, [...drafts, buildEdit()]],
])('after the commit point, a retry with %s resolves to %s', async (_name, expected, retried) => {
  const { quota, stores } = await openLimitedStores(2)
  await expect(storeSplit(stores, original, drafts)).rejects.toThrow('Storage is full')

  quota.writeCount = Infinity

  expect(await storeSplit(stores, original, retried)).toBe(expected)
})
