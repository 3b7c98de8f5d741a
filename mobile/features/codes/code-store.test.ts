import { ApiRefusalError, type CodePage } from '@tenths/api-client'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { buildMatter, buildTask } from '@/test/builders'
import { buildCodePage, buildMatterPage, createCodeApi } from '@/test/code-pages'
import { createMemoryStorage } from '@/test/memory-storage'
import { createCodeStore } from './code-store'

async function downloadCodes(page: CodePage) {
  const storage = createMemoryStorage()
  const store = createCodeStore({ storage })
  await store.pullCodes(createCodeApi(page))
  return { storage, store }
}

async function pullClosedMatter() {
  const { store } = await downloadCodes(buildMatterPage(1))
  const matters = [buildMatter({ id: 'matter-0', open: false })]
  await store.pullCodes(createCodeApi(buildCodePage({ matters })))
  return store.getSnapshot()
}

async function reopenStore(storage: KeyValueStorage) {
  const store = createCodeStore({ storage })
  await store.loadCodes()
  return store
}

function trackWrittenKeys(storage: KeyValueStorage) {
  const setItem = jest.spyOn(storage, 'setItem')
  return () => setItem.mock.calls.map(([key]) => key)
}

describe('downloading', () => {
  it('writes chunks of 250 rows, then the cursor', async () => {
    const storage = createMemoryStorage()
    const getWrittenKeys = trackWrittenKeys(storage)

    await createCodeStore({ storage }).pullCodes(createCodeApi(buildMatterPage(251)))

    expect(getWrittenKeys()).toEqual([
      'codes/clients/0',
      'codes/matters/0',
      'codes/matters/1',
      'codes/checkpoint',
    ])
  })

  it('reports the received count after each page', async () => {
    const { pullCodes, downloadProgress } = createCodeStore({ storage: createMemoryStorage() })
    const reports: unknown[] = []
    downloadProgress.subscribe(() => reports.push(downloadProgress.getSnapshot()))

    await pullCodes(
      createCodeApi(
        buildCodePage({ tasks: [buildTask()], totalCount: 4, hasMore: true }),
        buildMatterPage(2, { totalCount: 4 }),
      ),
    )

    expect(reports).toEqual([
      { receivedCount: 1, totalCount: 4 },
      { receivedCount: 4, totalCount: 4 },
      null,
    ])
  })

  it('counts the stored rows in the progress of a resumed download', async () => {
    const { pullCodes, downloadProgress } = createCodeStore({ storage: createMemoryStorage() })
    const firstPage = buildCodePage({ tasks: [buildTask()], totalCount: 4, hasMore: true })
    await expect(pullCodes(createCodeApi(firstPage, new Error('offline')))).rejects.toThrow(
      'offline',
    )
    const reports: unknown[] = []
    downloadProgress.subscribe(() => reports.push(downloadProgress.getSnapshot()))

    await pullCodes(createCodeApi(buildMatterPage(2, { totalCount: 4 })))

    expect(reports).toEqual([{ receivedCount: 4, totalCount: 4 }, null])
  })

  it('lists tasks in code order', async () => {
    const tasks = [buildTask({ id: 'a', code: 'L330' }), buildTask({ id: 'b', code: 'L120' })]

    const { store } = await downloadCodes(buildCodePage({ tasks }))

    expect(store.getSnapshot().tasks.map((task) => task.code)).toEqual(['L120', 'L330'])
  })

  it('is not ready after an interrupted first download', async () => {
    const store = createCodeStore({ storage: createMemoryStorage() })
    const api = createCodeApi(buildMatterPage(1, { hasMore: true }), new Error('offline'))

    await expect(store.pullCodes(api)).rejects.toThrow('offline')

    expect(store.getSnapshot()).toMatchObject({ isReady: false, loadFailed: true })
  })

  it('writes nothing after it is disposed', async () => {
    const storage = createMemoryStorage()
    const store = createCodeStore({ storage })

    await store.pullCodes({
      async listCodes() {
        void store.dispose()
        return buildMatterPage(1)
      },
    })

    expect(await storage.getAllKeys()).toEqual([])
  })
})

describe('pulling changes', () => {
  it('continues from the stored cursor after a relaunch', async () => {
    const { storage } = await downloadCodes(buildMatterPage(1, { cursor: 'stored-cursor' }))
    const api = createCodeApi(buildCodePage())

    await createCodeStore({ storage }).pullCodes(api)

    expect(api.listCodes).toHaveBeenCalledWith({ updatedSince: 'stored-cursor' })
  })

  it('rewrites one chunk for one changed matter', async () => {
    const { storage, store } = await downloadCodes(buildMatterPage(600))
    const getWrittenKeys = trackWrittenKeys(storage)

    await store.pullCodes(
      createCodeApi(buildCodePage({ matters: [buildMatter({ id: 'matter-300' })] })),
    )

    expect(getWrittenKeys()).toEqual(['codes/matters/1', 'codes/checkpoint'])
  })

  it('keeps a closed matter for lookups', async () => {
    const codes = await pullClosedMatter()

    expect(codes.getMatter('matter-0')?.open).toBe(false)
  })

  it('hides a closed matter from search', async () => {
    const codes = await pullClosedMatter()

    expect(codes.searchMatters('harbour').ids).toEqual([])
  })

  it('stays ready when a pull of several pages is interrupted', async () => {
    const { store } = await downloadCodes(buildMatterPage(1))
    const api = createCodeApi(buildMatterPage(2, { hasMore: true }), new Error('offline'))

    await expect(store.pullCodes(api)).rejects.toThrow('offline')

    expect(store.getSnapshot().isReady).toBe(true)
  })

  it('neither writes nor notifies when nothing changed', async () => {
    const { storage, store } = await downloadCodes(buildMatterPage(1))
    const getWrittenKeys = trackWrittenKeys(storage)
    const listener = jest.fn()
    store.subscribe(listener)

    await store.pullCodes(createCodeApi(buildCodePage({ cursor: 'cursor-2' })))

    expect(getWrittenKeys()).toEqual([])
    expect(listener).not.toHaveBeenCalled()
  })

  it('requests a page again if its chunk could not be written', async () => {
    const { storage, store } = await downloadCodes(buildMatterPage(1))
    const page = buildMatterPage(2, { cursor: 'cursor-2' })
    const api = createCodeApi(page, page)
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('storage full'))
    await expect(store.pullCodes(api)).rejects.toThrow('storage full')

    await store.pullCodes(api)

    expect(api.listCodes).toHaveBeenLastCalledWith({ updatedSince: 'cursor-1' })
  })

  it('replaces every row when the sync epoch has changed', async () => {
    const { storage, store } = await downloadCodes(buildMatterPage(251))
    const refusal = new ApiRefusalError(409, 'sync_epoch_changed')

    await store.pullCodes(createCodeApi(refusal, buildMatterPage(1)))

    expect(store.getSnapshot().searchMatters('').ids).toEqual(['matter-0'])
    expect(await storage.getItem('codes/matters/1')).toBeNull()
  })
})

describe('loading', () => {
  it('searches the stored codes without the network', async () => {
    const { storage } = await downloadCodes(buildMatterPage(251))

    const codes = (await reopenStore(storage)).getSnapshot()

    expect(codes.isReady).toBe(true)
    expect(codes.searchMatters('alder 251').ids).toEqual(['matter-250'])
  })

  it('keeps the other chunks searchable when one is unreadable', async () => {
    const { storage } = await downloadCodes(buildMatterPage(251))
    await storage.setItem('codes/matters/0', '{"truncated')

    const codes = (await reopenStore(storage)).getSnapshot()

    expect(codes.isReady).toBe(false)
    expect(codes.searchMatters('').ids).toEqual(['matter-250'])
  })

  it('downloads everything again when a chunk is missing', async () => {
    const { storage } = await downloadCodes(buildMatterPage(1))
    await storage.removeItem('codes/matters/0')
    const api = createCodeApi(buildMatterPage(1))

    await createCodeStore({ storage }).pullCodes(api)

    expect(api.listCodes).toHaveBeenCalledWith({ updatedSince: undefined })
    expect((await reopenStore(storage)).getSnapshot().isReady).toBe(true)
  })

  it('downloads everything again when reading a chunk fails', async () => {
    const { storage } = await downloadCodes(buildMatterPage(1))
    const failingStorage: KeyValueStorage = {
      ...storage,
      getItem: (key) =>
        key === 'codes/matters/0' ? Promise.reject(new Error('Row too big')) : storage.getItem(key),
    }
    const api = createCodeApi(buildMatterPage(1))

    await createCodeStore({ storage: failingStorage }).pullCodes(api)

    expect(api.listCodes).toHaveBeenCalledWith({ updatedSince: undefined })
  })

  it('can be retried after a storage error', async () => {
    const { storage } = await downloadCodes(buildMatterPage(1))
    const store = createCodeStore({ storage })
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('read failed'))
    await expect(store.loadCodes()).rejects.toThrow('read failed')

    await store.loadCodes()

    expect(store.getSnapshot().isReady).toBe(true)
  })
})
