import { isRefusal, type ApiClient, type CodePage } from '@tenths/api-client'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { createObservable, type Observable } from '@/lib/observable'
import { readStoredValue, writeStoredValue } from '@/lib/stored-value'
import { createTaskQueue } from '@/lib/task-queue'
import { createCodeCatalog, type CodeQueries } from './store/code-catalog'
import { CODE_KEY_PREFIX } from './store/code-list'
import { checkpointSchema, type Checkpoint } from './store/code-schemas'

const CHECKPOINT_KEY = `${CODE_KEY_PREFIX}checkpoint`

/** A new object after each change, so that it can be a `useMemo` dependency. */
export interface Codes extends CodeQueries {
  /** Whether every code is in memory. Until then, a failed lookup does not mean an unknown id. */
  isReady: boolean
  /** Whether codes are still missing after the last load or download ended. */
  loadFailed: boolean
}

export interface DownloadProgress {
  receivedCount: number
  totalCount: number
}

type CodeApi = Pick<ApiClient, 'listCodes'>

export interface CodeStore extends Observable<Codes> {
  /** Null unless rows are being downloaded. */
  downloadProgress: Observable<DownloadProgress | null>
  /** Reads the stored chunks once. After a storage error, the next call tries again. */
  loadCodes(): Promise<void>
  pullCodes(api: CodeApi): Promise<void>
  /** Nothing is written after this resolves. */
  dispose(): Promise<void>
}

function countPageRows({ clients, matters, tasks, activityCodes, expenseCodes }: CodePage): number {
  return clients.length + matters.length + tasks.length + activityCodes.length + expenseCodes.length
}

export function createCodeStore({ storage }: { storage: KeyValueStorage }): CodeStore {
  const disposal = new AbortController()
  const enqueueTask = createTaskQueue()
  let catalog = createCodeCatalog(storage, disposal.signal)
  let checkpoint: Checkpoint | null = null
  let pendingLoad: Promise<void> | null = null
  const codes = createObservable(buildSnapshot({ isInProgress: true }))
  const downloadProgress = createObservable<DownloadProgress | null>(null)

  function buildSnapshot({ isInProgress }: { isInProgress: boolean }): Codes {
    const isReady = checkpoint?.isComplete ?? false
    return { ...catalog.buildQueries(), isReady, loadFailed: !isReady && !isInProgress }
  }

  async function readStoredCodes(): Promise<void> {
    const stored = await readStoredValue(storage, CHECKPOINT_KEY, checkpointSchema)
    // An unreadable chunk drops the cursor. The other chunks stay searchable until the next pull.
    if (stored.status === 'found' && (await catalog.loadChunks(stored.value.chunkCounts))) {
      checkpoint = stored.value
    }
    codes.setSnapshot(buildSnapshot({ isInProgress: false }))
  }

  function loadCodes(): Promise<void> {
    pendingLoad ??= readStoredCodes().catch((error: unknown) => {
      pendingLoad = null
      codes.setSnapshot(buildSnapshot({ isInProgress: false }))
      throw error
    })
    return pendingLoad
  }

  async function fetchNextPage(api: CodeApi): Promise<CodePage> {
    try {
      return await api.listCodes({ updatedSince: checkpoint?.cursor })
    } catch (error) {
      if (!isRefusal(error, 'sync_epoch_changed')) throw error
      const firstPage = await api.listCodes({})
      checkpoint = null
      return firstPage
    }
  }

  /** A full download starts empty, because a restored database can lack rows that the phone has. */
  async function clearCodes(): Promise<void> {
    await storage.removeItem(CHECKPOINT_KEY)
    const keys = await storage.getAllKeys()
    await storage.multiRemove(keys.filter((key) => key.startsWith(CODE_KEY_PREFIX)))
    catalog = createCodeCatalog(storage, disposal.signal)
  }

  /** Writes the cursor after the chunks, so that an interrupted write repeats the page. */
  async function savePage(page: CodePage): Promise<void> {
    if (!checkpoint) await clearCodes()
    await catalog.savePage(page)
    if (disposal.signal.aborted) return
    const nextCheckpoint: Checkpoint = {
      cursor: page.cursor,
      isComplete: checkpoint?.isComplete || !page.hasMore,
      chunkCounts: catalog.countChunks(),
    }
    await writeStoredValue(storage, CHECKPOINT_KEY, nextCheckpoint)
    checkpoint = nextCheckpoint
    codes.setSnapshot(buildSnapshot({ isInProgress: page.hasMore }))
  }

  async function downloadPages(api: CodeApi): Promise<void> {
    const isResumed = checkpoint !== null && !checkpoint.isComplete
    let receivedCount = isResumed ? catalog.countRows() : 0
    let hasMore = true
    while (hasMore && !disposal.signal.aborted) {
      const page = await fetchNextPage(api)
      const rowCount = countPageRows(page)
      const isUpToDate = rowCount === 0 && !page.hasMore && checkpoint?.isComplete
      if (isUpToDate || disposal.signal.aborted) return
      await savePage(page)
      receivedCount += rowCount
      downloadProgress.setSnapshot({
        receivedCount,
        totalCount: Math.max(page.totalCount, receivedCount),
      })
      hasMore = page.hasMore
    }
  }

  async function pullCodes(api: CodeApi): Promise<void> {
    await loadCodes()
    try {
      await enqueueTask(() => downloadPages(api))
    } catch (error) {
      if (!checkpoint?.isComplete) codes.setSnapshot(buildSnapshot({ isInProgress: false }))
      throw error
    } finally {
      downloadProgress.setSnapshot(null)
    }
  }

  return {
    subscribe: codes.subscribe,
    getSnapshot: codes.getSnapshot,
    downloadProgress,
    loadCodes,
    pullCodes,
    async dispose() {
      disposal.abort()
      await enqueueTask(() => Promise.resolve())
    },
  }
}
