import { createApiClient, type ApiClient } from '@tenths/api-client'
import { openActivityQueue, type ActivityQueue } from '@/features/activity/activity-queue'
import { createCodeStore, type CodeStore } from '@/features/codes/code-store'
import { completePendingSplit } from '@/features/editor/split/store-split'
import { openUnsavedFormStore, type UnsavedFormStore } from '@/features/editor/unsaved-form-store'
import { openReceiptStore, type ReceiptStore } from '@/features/receipts/receipt-store'
import { createReceiptUploader } from '@/features/receipts/receipt-uploader'
import type { AccountSettings } from '@/features/sync/settings-store'
import { createSyncEngine, type SyncEngine } from '@/features/sync/sync-engine'
import { countUnsynced } from '@/features/sync/sync-status'
import { openSyncStores, type SyncStores } from '@/features/sync/sync-stores'
import { createTimerActions, type TimerActions } from '@/features/timers/timer-actions'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { createScopedStorage, type StorageScope } from '@/lib/scoped-storage'
import type { Services } from '@/services/services'
import { createClosableStorage } from './closable-storage'

export interface AccountCredentials extends StorageScope {
  /** Null if the secure store has lost the token. The server then returns 401, which prompts sign-in. */
  token: string | null
}

/** Everything that belongs to one firm, user and token. It is replaced when any of them changes. */
export interface Account extends AccountCredentials, Omit<SyncStores, 'internals'> {
  api: ApiClient
  /** Scoped to the firm and user, and cleared on sign-out. */
  storage: KeyValueStorage
  codeStore: CodeStore
  unsavedFormStore: UnsavedFormStore
  receiptStore: ReceiptStore
  activityQueue: ActivityQueue
  timerActions: TimerActions
  syncEngine: SyncEngine
  /** Cancels requests. Once it resolves, nothing more is written to `storage`. */
  dispose: () => Promise<void>
}

/** Reads what Today needs from storage. It loads no code list and sends no request. */
export async function openAccount(
  credentials: AccountCredentials,
  services: Pick<Services, 'apiUrl' | 'clock' | 'crashReporter' | 'crypto' | 'storage'>,
): Promise<Account> {
  const { apiUrl, clock } = services
  const createId = services.crypto.createUuid
  const reportError = services.crashReporter.recordError
  const storage = createClosableStorage(createScopedStorage(services.storage, credentials))
  const api = createApiClient({ baseUrl: apiUrl, token: credentials.token ?? undefined })

  const [stores, activityQueue, unsavedFormStore, receiptStore] = await Promise.all([
    openSyncStores({ storage, clock, createId, reportError }),
    openActivityQueue({ storage, clock, createId, reportError }),
    openUnsavedFormStore(storage),
    openReceiptStore(storage),
  ])
  const { entryStore, timerStore, settingsStore, syncedPreferences } = stores
  await completePendingSplit({ storage, entryStore }).catch(reportError)
  // Orphans are deleted at launch, when no pending Undo can restore a reference to one. The cleanup
  // is skipped while an entry is unreadable, because its references are unknown.
  if (countUnsynced(stores).unreadableEntryCount === 0) {
    const formValues = unsavedFormStore.listForms().map((form) => form.values)
    const owners = [...entryStore.getSnapshot(), ...entryStore.listUnsyncedInputs(), ...formValues]
    await receiptStore.deleteOrphans(owners).catch(reportError)
  }

  const codeStore = createCodeStore({ storage })
  const timerActions = createTimerActions({
    timerStore,
    entryStore,
    codeStore,
    getFirmSettings: () => requireSettings(settingsStore.getSnapshot()).firm,
    getPreferences: syncedPreferences.getSnapshot,
    recordEvent: activityQueue.recordEvent,
    clock,
    createId,
  })
  const receiptUploader = createReceiptUploader({
    api,
    entryStore,
    receiptStore,
    reportError,
    onSettled: () => void syncEngine.requestSync(),
  })
  const startUploads = async (): Promise<void> => void receiptUploader.requestUpload()
  const syncEngine: SyncEngine = createSyncEngine({
    stores,
    api,
    clock,
    reportError,
    isReleaseDeferred: receiptUploader.hasPendingReceipts,
    extraSteps: [startUploads, codeStore.pullCodes, activityQueue.flushEvents],
  })

  return {
    ...credentials,
    ...stores,
    api,
    storage,
    codeStore,
    unsavedFormStore,
    receiptStore,
    activityQueue,
    timerActions,
    syncEngine,
    async dispose() {
      await Promise.all([syncEngine.dispose(), receiptUploader.dispose(), codeStore.dispose()])
      await storage.close()
    },
  }
}

export function requireSettings(settings: AccountSettings | null): AccountSettings {
  if (!settings) throw new Error('Settings were read before the first download')
  return settings
}
