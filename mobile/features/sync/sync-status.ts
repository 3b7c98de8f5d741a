import isDeepEqual from 'fast-deep-equal'
import { deriveObservable, type Observable } from '@/lib/observable'
import { findRecordForTimer } from './entry-index'
import { UNSYNCED_INDEX_KEY } from './sync-record'
import type { SyncStores } from './sync-stores'
import { deriveActiveTimer, type TimerRecord } from './timer-record'

export interface RunStatus {
  /** The last run got no valid response from the server. */
  isOffline: boolean
  /** The server refused the token. Only a successful run clears this. */
  needsSignIn: boolean
  /** The last run ended with an unexpected error, such as full storage. */
  hasFailed: boolean
}

export interface UnsyncedCounts {
  /** Includes queued releases, deletions and conflicts. */
  unsyncedEntryCount: number
  queuedReleaseCount: number
  conflictCount: number
  /** Timers with a change that no entry includes, or with time that can still become an offer. */
  unsyncedTimerCount: number
  /** Edited fields of `Preferences`. A list is one field, however many of its items changed. */
  unsyncedPreferenceCount: number
  unreadableEntryCount: number
}

export interface SyncStatus extends RunStatus, UnsyncedCounts {
  isLicenceLapsed: boolean
  lastSyncedAt: string | null
  isFirstDownloadComplete: boolean
}

export function countUnsynced({ internals }: SyncStores): UnsyncedCounts {
  const records = internals.entryRecords.findRecords(UNSYNCED_INDEX_KEY)
  const queued = records.filter((record) => !record.conflictReason)
  const timers = internals.timerRecords
    .listRecords()
    .filter((record) => hasUnsyncedChange(record, internals) || hasPendingOffer(record))
  const { unsyncedValues } = internals.preferenceRecord.getSnapshot()
  return {
    unsyncedEntryCount: records.length,
    queuedReleaseCount: queued.filter((record) => record.localChange?.action === 'release').length,
    conflictCount: records.length - queued.length,
    unsyncedTimerCount: timers.length,
    unsyncedPreferenceCount: Object.keys(unsyncedValues).length,
    unreadableEntryCount: internals.entryRecords.countUnreadable(),
  }
}

/** Excludes a stop whose time is in an entry, because the entry is counted. */
function hasUnsyncedChange(
  record: TimerRecord,
  { entryRecords }: SyncStores['internals'],
): boolean {
  if (!record.localChange) return false
  return deriveActiveTimer(record) !== undefined || !findRecordForTimer(entryRecords, record.id)
}

/** Whether a later sync can make an offer from `record`, for time that no screen shows yet. */
function hasPendingOffer({ hiddenAt, overriddenTime, additionalTimes }: TimerRecord): boolean {
  return Boolean(hiddenAt ?? overriddenTime ?? additionalTimes)
}

export function deriveSyncStatus(
  stores: SyncStores,
  runStatus: Observable<RunStatus>,
): Observable<SyncStatus> {
  const { checkpoint, entryRecords, timerRecords, preferenceRecord } = stores.internals
  return deriveObservable(
    [runStatus, checkpoint, entryRecords.revision, timerRecords.revision, preferenceRecord],
    () => {
      const { isLicenceLapsed, lastSyncedAt } = checkpoint.getSnapshot()
      return {
        ...runStatus.getSnapshot(),
        ...countUnsynced(stores),
        isLicenceLapsed,
        lastSyncedAt,
        isFirstDownloadComplete: lastSyncedAt !== null,
      }
    },
    isDeepEqual,
  )
}
