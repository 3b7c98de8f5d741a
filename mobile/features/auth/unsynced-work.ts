import type { SyncStatus } from '@/features/sync/sync-status'

type WorkKind = 'entries' | 'forms' | 'releases' | 'receipts' | 'timers' | 'preferences'

/** What clearing the phone's data would lose, by kind. A kind with a count of 0 is omitted. */
export type UnsyncedWork = { kind: WorkKind; count: number }[]

interface WorkSources {
  status: SyncStatus
  unsentReceiptCount: number
  unsavedFormCount: number
}

export function listUnsyncedWork(sources: WorkSources): UnsyncedWork {
  const { status, unsentReceiptCount, unsavedFormCount } = sources
  // An unreadable record may hold an unsynced change, so it counts as one.
  const entryCount =
    status.unsyncedEntryCount - status.queuedReleaseCount + status.unreadableEntryCount
  const work: UnsyncedWork = [
    { kind: 'entries', count: entryCount },
    { kind: 'forms', count: unsavedFormCount },
    { kind: 'releases', count: status.queuedReleaseCount },
    { kind: 'receipts', count: unsentReceiptCount },
    { kind: 'timers', count: status.unsyncedTimerCount },
    { kind: 'preferences', count: status.unsyncedPreferenceCount },
  ]
  return work.filter(({ count }) => count > 0)
}
