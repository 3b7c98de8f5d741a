import { ApiRefusalError, isRefusal, type ApiClient, type Settings } from '@tenths/api-client'
import type { Clock } from '@/lib/clock'
import { adoptEpoch } from './adopt-epoch'
import type { CheckpointStore } from './checkpoint-store'
import { pruneEntries } from './retention'
import { accountSettingsSchema } from './settings-store'
import type { SyncContext } from './sync-context'
import { syncEntries } from './sync-entries'
import { syncPreferences } from './sync-preferences'
import type { SyncStores } from './sync-stores'
import { syncTimers } from './sync-timers'

/** A step of another feature. Throwing fails the run, which is then retried. */
export type SyncStep = (api: ApiClient) => Promise<void>

export interface SyncRunOptions {
  stores: SyncStores
  api: ApiClient
  clock: Clock
  reportError: (error: unknown) => void
  /** Run in order after entries and timers, so a long code download delays no entry. */
  extraSteps?: readonly SyncStep[]
  /** While it returns true, the entry's release stays queued and everything else syncs. */
  isReleaseDeferred?: SyncContext['isReleaseDeferred']
}

/** Runs every step once. Any step can be interrupted and repeated. */
export async function runSync(options: SyncRunOptions, isFirstRun: boolean): Promise<void> {
  const {
    stores,
    api,
    clock,
    reportError,
    extraSteps = [],
    isReleaseDeferred = () => false,
  } = options
  const { checkpoint, entryRecords, timerRecords } = stores.internals

  const settings = await fetchSettings(api, checkpoint)
  await stores.settingsStore.updateValue(() => accountSettingsSchema.parse(settings))
  const context = {
    ...stores.internals,
    api,
    clock,
    reportError,
    isReleaseDeferred,
    syncEpoch: settings.syncEpoch,
  }

  await adoptEpoch(context)
  // Downloading everything again recovers each unreadable record that the server has.
  if (isFirstRun && entryRecords.countUnreadable() > 0) {
    await checkpoint.updateValue((current) => ({ ...current, entryCursor: undefined }))
  }
  if (isFirstRun && timerRecords.countUnreadable() > 0) {
    await checkpoint.updateValue((current) => ({ ...current, timerCursor: undefined }))
  }
  await syncEntries(context)
  await syncTimers(context)
  await syncPreferences(context, settings.preferences)
  for (const runStep of extraSteps) await runStep(api)
  if (isFirstRun) await pruneEntries(entryRecords, clock())

  await checkpoint.updateValue((current) => ({ ...current, lastSyncedAt: clock().toISOString() }))
}

/** Also stores the licence state, so that the app is read-only after an offline launch too. */
async function fetchSettings(api: ApiClient, checkpoint: CheckpointStore): Promise<Settings> {
  const storeLicenceState = (isLicenceLapsed: boolean): Promise<void> =>
    checkpoint.updateValue((current) => ({ ...current, isLicenceLapsed }))

  try {
    const settings = await api.getSettings()
    if (!settings.firm.licenceActive) throw new ApiRefusalError(403, 'licence')
    await storeLicenceState(false)
    return settings
  } catch (error) {
    if (isRefusal(error, 'licence')) await storeLicenceState(true)
    throw error
  }
}
