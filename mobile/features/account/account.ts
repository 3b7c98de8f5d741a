import { QueryClient } from '@tanstack/react-query'
import { createApiClient, type ApiClient } from '@tenths/api-client'
import { openActivityQueue, type ActivityQueue } from '@/features/activity/activity-queue'
import { createCodeStore, type CodeStore } from '@/features/codes/code-store'
import { completePendingSplit } from '@/features/editor/split/store-split'
import { openUnsavedFormStore, type UnsavedFormStore } from '@/features/editor/unsaved-form-store'
import type { AccountSettings } from '@/features/sync/settings-store'
import { createSyncEngine, type SyncEngine } from '@/features/sync/sync-engine'
import { openSyncStores, type SyncStores } from '@/features/sync/sync-stores'
import { createTimerActions, type TimerActions } from '@/features/timers/timer-actions'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { createScopedStorage, type StorageScope } from '@/lib/scoped-storage'
import type { Services } from '@/services/services'
import { createClosableStorage } from './closable-storage'

export interface AccountCredentials extends StorageScope {
  /** Null if the secure store has lost the token. The server then answers 401, which prompts sign-in. */
  token: string | null
}

/** Everything that belongs to one firm, user and token. It is replaced when any of them changes. */
export interface Account extends AccountCredentials, Omit<SyncStores, 'internals'> {
  api: ApiClient
  /** Scoped to the firm and user, and cleared on sign-out. */
  storage: KeyValueStorage
  codeStore: CodeStore
  unsavedFormStore: UnsavedFormStore
  activityQueue: ActivityQueue
  timerActions: TimerActions
  syncEngine: SyncEngine
  queryClient: QueryClient
  /** Cancels requests. Once it resolves, nothing more is written to `storage`. */
  dispose: () => Promise<void>
}

/** Reads what Today needs from storage. It loads no code list and sends no request. */
export async function openAccount(
  credentials: AccountCredentials,
  services: Services,
): Promise<Account> {
  const { apiUrl, clock } = services
  const createId = services.crypto.createUuid
  const reportError = services.crashReporter.recordError
  const storage = createClosableStorage(createScopedStorage(services.storage, credentials))
  const api = createApiClient({ baseUrl: apiUrl, token: credentials.token ?? undefined })

  const [stores, activityQueue, unsavedFormStore] = await Promise.all([
    openSyncStores({ storage, clock, createId, reportError }),
    openActivityQueue({ storage, clock, createId, reportError }),
    openUnsavedFormStore(storage),
  ])
  const { entryStore, timerStore, settingsStore, preferenceStore } = stores
  await completePendingSplit({ storage, entryStore }).catch(reportError)

  const codeStore = createCodeStore({ storage })
  const timerActions = createTimerActions({
    timerStore,
    entryStore,
    codeStore,
    getFirmSettings: () => requireSettings(settingsStore.getSnapshot()).firm,
    getPreferences: preferenceStore.getSnapshot,
    clock,
    generateId: createId,
  })
  const syncEngine = createSyncEngine({
    stores,
    api,
    clock,
    reportError,
    extraSteps: [codeStore.pullCodes, activityQueue.flushEvents],
  })
  const queryClient = new QueryClient()

  return {
    ...credentials,
    ...stores,
    api,
    storage,
    codeStore,
    unsavedFormStore,
    activityQueue,
    timerActions,
    syncEngine,
    queryClient,
    async dispose() {
      await Promise.all([syncEngine.dispose(), codeStore.dispose()])
      await storage.close()
      queryClient.clear()
    },
  }
}

export function requireSettings(settings: AccountSettings | null): AccountSettings {
  if (!settings) throw new Error('Settings were read before the first download')
  return settings
}
