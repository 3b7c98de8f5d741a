import type { FirmSettings, Preferences } from '@tenths/api-client'
import { useSyncExternalStore } from 'react'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { AccountSettings } from '@/features/sync/settings-store'
import type { SyncStatus } from '@/features/sync/sync-status'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useObservable } from '@/lib/use-observable'
import { requireSettings } from './account'
import { useAccount } from './account-context'

export function useEntries(): readonly LocalEntry[] {
  return useObservable(useAccount().entryStore)
}

export function useEntry(id: string | undefined): LocalEntry | undefined {
  const { entryStore } = useAccount()
  return useSyncExternalStore(entryStore.subscribe, () =>
    id ? entryStore.getEntry(id) : undefined,
  )
}

export function useTimers(): readonly LocalTimer[] {
  return useObservable(useAccount().timerStore)
}

export function useSettings(): AccountSettings {
  return requireSettings(useObservable(useAccount().settingsStore))
}

export function useFirmSettings(): FirmSettings {
  return useSettings().firm
}

export function usePreferences(): Preferences {
  return useObservable(useAccount().preferenceStore)
}

export function useSyncStatus(): SyncStatus {
  return useObservable(useAccount().syncEngine.status)
}

/** Whether the firm's licence has lapsed. Unlike `useSyncStatus`, it causes no render on each sync. */
export function useIsReadOnly(): boolean {
  const { status } = useAccount().syncEngine
  return useSyncExternalStore(status.subscribe, () => status.getSnapshot().isLicenceLapsed)
}
