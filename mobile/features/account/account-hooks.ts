import type { FirmSettings, Preferences } from '@tenths/api-client'
import { useMemo, useSyncExternalStore } from 'react'
import type { EntryQueries } from '@/features/sync/entry-queries'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { AccountSettings } from '@/features/sync/settings-store'
import type { SyncStatus } from '@/features/sync/sync-status'
import type { LocalTimer } from '@/features/sync/timer-store'
import { deriveObservable } from '@/lib/observable'
import { useObservable } from '@/lib/use-observable'
import { requireSettings } from './account'
import { useAccount } from './account-context'

export function useEntries(): readonly LocalEntry[] {
  return useObservable(useAccount().entryStore)
}

/** Unlike `useEntries`, it reads only what `selectEntries` does. Pass a stable function. */
export function useEntryQuery(
  selectEntries: (queries: EntryQueries) => LocalEntry[],
): readonly LocalEntry[] {
  const { entryStore } = useAccount()
  const entries = useMemo(
    () => deriveObservable([entryStore.revision], () => selectEntries(entryStore)),
    [entryStore, selectEntries],
  )
  return useObservable(entries)
}

export function useOpenEntries(): readonly LocalEntry[] {
  return useEntryQuery(useAccount().entryStore.listOpenEntries)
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
  return useObservable(useAccount().syncedPreferences)
}

export function useSyncStatus(): SyncStatus {
  return useObservable(useAccount().syncEngine.status)
}

/** Whether the firm's licence has lapsed. Unlike `useSyncStatus`, it causes no render on each sync. */
export function useIsReadOnly(): boolean {
  const { status } = useAccount().syncEngine
  return useSyncExternalStore(status.subscribe, () => status.getSnapshot().isLicenceLapsed)
}
