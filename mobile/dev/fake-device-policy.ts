import type { KeyValueStorage } from '@/lib/key-value-storage'
import { createObservable, type Observable, type WritableObservable } from '@/lib/observable'
import type { DevicePolicy } from '@/services/services'

export interface DevicePolicyResults {
  isAdminActive: boolean
  isPinSet: boolean
  isStorageEncrypted: boolean
}

export interface FakeDevicePolicy extends DevicePolicy {
  /** Null until the app runs a check, which it does only for a firm with a security policy. */
  results: Observable<DevicePolicyResults | null>
  /** The dev panel stands in for the phone's settings app. */
  isPanelOpen: WritableObservable<boolean>
  updateResults(changes: Partial<DevicePolicyResults>): Promise<void>
}

interface FakeDevicePolicyOptions {
  storage: KeyValueStorage
  isAdminSupported: boolean
}

const STORAGE_KEY = 'dev.device-policy'

const DEFAULT_RESULTS: DevicePolicyResults = {
  isAdminActive: false,
  isPinSet: false,
  isStorageEncrypted: true,
}

/** Keeps its results in `storage`, so that they survive a reload as a phone's settings would. */
export function createFakeDevicePolicy({
  storage,
  isAdminSupported,
}: FakeDevicePolicyOptions): FakeDevicePolicy {
  const results = createObservable<DevicePolicyResults | null>(null)
  const isPanelOpen = createObservable(false)

  async function loadResults(): Promise<DevicePolicyResults> {
    const json = await storage.getItem(STORAGE_KEY)
    const currentResults = results.getSnapshot() ?? {
      ...DEFAULT_RESULTS,
      ...JSON.parse(json ?? '{}'),
    }
    results.setSnapshot(currentResults)
    return currentResults
  }

  async function updateResults(changes: Partial<DevicePolicyResults>): Promise<void> {
    const nextResults = { ...(await loadResults()), ...changes }
    results.setSnapshot(nextResults)
    await storage.setItem(STORAGE_KEY, JSON.stringify(nextResults))
  }

  return {
    results,
    isPanelOpen,
    updateResults,
    isAdminSupported,
    isAdminActive: async () => (await loadResults()).isAdminActive,
    isPinSet: async () => (await loadResults()).isPinSet,
    isStorageEncrypted: async () => (await loadResults()).isStorageEncrypted,
    requestAdmin: () => updateResults({ isAdminActive: true }),
    async removeAdmin() {
      if (results.getSnapshot()) await updateResults({ isAdminActive: false })
      results.setSnapshot(null)
    },
    openPinSettings: async () => isPanelOpen.setSnapshot(true),
    openEncryptionSettings: async () => isPanelOpen.setSnapshot(true),
  }
}
