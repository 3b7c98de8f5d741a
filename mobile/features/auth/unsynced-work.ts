import type { SyncStatus } from '@/features/sync/sync-status'

/** What clearing the phone's data would lose, by kind. A kind with a count of 0 is omitted. */
export type UnsyncedWork = { kind: 'entries' | 'releases' | 'receipts' | 'timers'; count: number }[]

export function listUnsyncedWork(status: SyncStatus, receiptCount: number): UnsyncedWork {
  // An unreadable record may hold an unsynced change, so it counts as one.
  const entryCount =
    status.unsyncedEntryCount - status.queuedReleaseCount + status.unreadableEntryCount
  const work: UnsyncedWork = [
    { kind: 'entries', count: entryCount },
    { kind: 'releases', count: status.queuedReleaseCount },
    { kind: 'receipts', count: receiptCount },
    { kind: 'timers', count: status.unsyncedTimerCount },
  ]
  return work.filter(({ count }) => count > 0)
}
