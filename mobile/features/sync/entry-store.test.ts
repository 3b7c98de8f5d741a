import { buildEdit, buildTimer } from '@/test/builders'
import { createMemoryStorage } from '@/test/memory-storage'
import { openTestStores } from '@/test/open-test-stores'

async function openStoreWithDraft() {
  const storage = createMemoryStorage()
  const stores = await openTestStores({ storage })
  await stores.entryStore.saveEntry(buildEdit({ id: 'entry-1', narrative: 'Saved' }))
  return { ...stores, storage, draft: stores.entryStore.getEntry('entry-1')! }
}

test('a saved draft survives a relaunch', async () => {
  const { storage } = await openStoreWithDraft()

  const { entryStore } = await openTestStores({ storage })

  expect(entryStore.getSnapshot()).toMatchObject([{ narrative: 'Saved', syncState: 'local' }])
})

test('a failed write rejects and leaves the entry as it was', async () => {
  const { entryStore, storage } = await openStoreWithDraft()
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'))

  const save = entryStore.saveEntry(buildEdit({ id: 'entry-1', narrative: 'Not saved' }))

  await expect(save).rejects.toThrow('Disk full')
  expect(entryStore.getEntry('entry-1')).toMatchObject({ narrative: 'Saved' })
})

test('a save writes one key', async () => {
  const { entryStore, storage } = await openStoreWithDraft()
  const setItem = jest.spyOn(storage, 'setItem')

  await entryStore.saveEntry(buildEdit({ id: 'entry-2' }))

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['entry/entry-2'])
})

test('a save keeps the identity of other entries', async () => {
  const { entryStore, draft } = await openStoreWithDraft()

  await entryStore.saveEntry(buildEdit({ id: 'entry-2' }))

  expect(entryStore.getSnapshot()[0]).toBe(draft)
})

test('a queued release is a read-only draft', async () => {
  const { entryStore } = await openStoreWithDraft()

  await entryStore.releaseEntries([buildEdit({ id: 'entry-1' })])

  const expected = { status: 'draft', isQueued: true, isEditable: false }
  expect(entryStore.getEntry('entry-1')).toMatchObject(expected)
})

test('a queued release cannot be deleted', async () => {
  const { entryStore, draft } = await openStoreWithDraft()
  await entryStore.releaseEntries([buildEdit({ id: 'entry-1' })])

  await expect(entryStore.deleteEntry(draft)).rejects.toThrow('queued for release')
})

test('a release with other content is refused while one is queued', async () => {
  const { entryStore } = await openStoreWithDraft()
  await entryStore.releaseEntries([buildEdit({ id: 'entry-1' })])

  const release = entryStore.releaseEntries([buildEdit({ id: 'entry-1', durationMinutes: 90 })])

  await expect(release).rejects.toThrow('queued for release')
})

test('listUnsyncedInputs omits a deleted entry', async () => {
  const { entryStore, draft } = await openStoreWithDraft()

  await entryStore.deleteEntry(draft)

  expect(entryStore.listUnsyncedInputs()).toEqual([])
})

test('releasing twice at once queues one release', async () => {
  const { entryStore } = await openTestStores()
  const edit = buildEdit()

  await Promise.all([entryStore.releaseEntries([edit]), entryStore.releaseEntries([edit])])

  expect(entryStore.getSnapshot()).toMatchObject([{ isQueued: true }])
})

test('releasing a batch notifies subscribers once', async () => {
  const { entryStore } = await openTestStores()
  const listener = jest.fn()
  entryStore.subscribe(listener)

  await entryStore.releaseEntries([buildEdit(), buildEdit()])

  expect(entryStore.getSnapshot()).toMatchObject([{ isQueued: true }, { isQueued: true }])
  expect(listener).toHaveBeenCalledTimes(1)
})

test('an edit after an unsynced split keeps its new drafts waiting', async () => {
  const { entryStore } = await openStoreWithDraft()
  await entryStore.saveEntry({ ...buildEdit({ id: 'entry-1' }), splitDraftIds: ['entry-2'] })

  await entryStore.saveEntry(buildEdit({ id: 'entry-1', narrative: 'Edited' }))

  expect(entryStore.listSplitDraftIds('entry-1')).toEqual(['entry-2'])
})

test('createEntryIfAbsent does not restore a deleted entry', async () => {
  const { entryStore, draft } = await openStoreWithDraft()
  await entryStore.deleteEntry(draft)

  await entryStore.createEntryIfAbsent(buildEdit({ id: 'entry-1' }))

  expect(entryStore.getSnapshot()).toEqual([])
})

test('a timer counts as stopped while a deleted entry refers to it', async () => {
  const { entryStore, timerStore } = await openTestStores()
  await timerStore.saveTimer(buildTimer({ id: 'timer-1' }))
  await entryStore.saveEntry(buildEdit({ id: 'entry-1', timerId: 'timer-1' }))

  await entryStore.deleteEntry(entryStore.getEntry('entry-1')!)

  expect(timerStore.getSnapshot()).toEqual([])
})

describe('an unreadable record', () => {
  async function openStoreWithUnreadableRecord() {
    const storage = createMemoryStorage()
    await storage.setItem('entry/entry-1', '{"narrative":"Privileged')
    const reportError = jest.fn()
    await openTestStores({ storage, reportError })
    return { storage, reportError }
  }

  test('stays in storage', async () => {
    const { storage } = await openStoreWithUnreadableRecord()

    expect(await storage.getItem('entry/entry-1')).toBe('{"narrative":"Privileged')
  })

  test('is reported without its text', async () => {
    const { reportError } = await openStoreWithUnreadableRecord()

    expect(reportError).toHaveBeenCalledWith(
      new Error('Stored entry or timer records failed to parse: 1'),
    )
  })
})
