import { randomUUID } from 'node:crypto'
import { createApiClient } from '@tenths/api-client'
import { createCodeStore } from '@/features/codes/code-store'
import { convertToEdit } from '@/features/sync/entry-store'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { SyncStep } from '@/features/sync/run-sync'
import { createSyncEngine, type SyncEngine } from '@/features/sync/sync-engine'
import type { SyncStatus } from '@/features/sync/sync-status'
import { openSyncStores, type SyncStores } from '@/features/sync/sync-stores'
import type { Clock } from '@/lib/clock'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { buildFirmSettings } from './builders'
import { createMemoryStorage } from './memory-storage'
import { createTestTimerActions, type TestTimerActions } from './test-timer-actions'

export type SendRequest = (request: Request) => Promise<Response>

/** Handles a request in place of the network. `sendRequest` reaches the server. */
export type Interceptor = (request: Request, sendRequest: SendRequest) => Promise<Response>

interface RunningApp extends SyncStores {
  engine: SyncEngine
  timerActions: TestTimerActions
}

/** The app's stores, timer actions and sync engine without screens. It has no sync triggers. */
export interface TestPhone extends RunningApp {
  storage: KeyValueStorage
  now: Date
  reportedErrors: unknown[]
  /** The delay of each retry that the engine scheduled. */
  retryDelaysMs: number[]
  sync: () => Promise<SyncStatus>
  /** Discards everything in memory and starts again from storage, optionally with a new token. */
  relaunch: (token?: string) => Promise<void>
  /** Passes the next request to `path` to `interceptor`. Returns a function that cancels this. */
  interceptOnce: (path: string, interceptor: Interceptor) => () => void
  /** Throws if the phone does not show the entry. */
  getEntry: (id: string) => LocalEntry
  editNarrative: (id: string, narrative: string) => Promise<void>
}

export interface TestPhoneOptions {
  baseUrl: string
  token: string
  sendRequest?: SendRequest
  storage?: KeyValueStorage
  createId?: () => string
  extraSteps?: readonly SyncStep[]
}

export async function createTestPhone(options: TestPhoneOptions): Promise<TestPhone> {
  const { baseUrl, sendRequest = fetch, createId = randomUUID, extraSteps } = options
  const interceptors = new Map<string, Interceptor>()
  const device = {
    storage: options.storage ?? createMemoryStorage(),
    now: new Date('2027-01-22T10:00:00Z'),
    reportedErrors: [] as unknown[],
    retryDelaysMs: [] as number[],
  }
  const clock: Clock = () => device.now
  const reportError = (error: unknown): void => void device.reportedErrors.push(error)
  let { token } = options

  function routeRequest(request: Request): Promise<Response> {
    const { pathname } = new URL(request.url)
    const interceptor = interceptors.get(pathname)
    interceptors.delete(pathname)
    return interceptor ? interceptor(request, sendRequest) : sendRequest(request)
  }

  function recordRetry(_retry: () => void, delayMs: number): () => void {
    device.retryDelaysMs.push(delayMs)
    return () => undefined
  }

  async function launchApp(): Promise<RunningApp> {
    const { storage } = device
    const stores = await openSyncStores({ storage, clock, createId, reportError })
    const api = createApiClient({ baseUrl, token, fetch: routeRequest })
    return {
      ...stores,
      engine: createSyncEngine({
        stores,
        api,
        clock,
        reportError,
        extraSteps,
        schedule: recordRetry,
      }),
      timerActions: createTestTimerActions({
        ...stores,
        codeStore: createCodeStore({ storage }),
        getFirmSettings: buildFirmSettings,
        getPreferences: stores.syncedPreferences.getSnapshot,
        recordEvent: () => undefined,
        clock,
        createId,
      }),
    }
  }

  const phone: TestPhone = Object.assign(device, await launchApp(), {
    async sync() {
      await phone.engine.requestSync()
      return phone.engine.status.getSnapshot()
    },
    async relaunch(newToken = token) {
      token = newToken
      await phone.engine.dispose()
      Object.assign(phone, await launchApp())
    },
    interceptOnce(path: string, interceptor: Interceptor) {
      interceptors.set(path, interceptor)
      return () => void interceptors.delete(path)
    },
    getEntry(id: string) {
      const entry = phone.entryStore.getEntry(id)
      if (!entry) throw new Error(`The phone shows no entry ${id}`)
      return entry
    },
    editNarrative(id: string, narrative: string) {
      const entry = { ...phone.getEntry(id), narrative }
      return phone.entryStore.saveEntry(convertToEdit(entry))
    },
  })
  return phone
}

export const loseRequest: Interceptor = () => Promise.reject(new Error('Network request failed'))

export const loseResponse: Interceptor = async (request, sendRequest) => {
  await (await sendRequest(request)).text()
  throw new Error('Network request failed')
}
