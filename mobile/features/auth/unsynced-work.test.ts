import type { SyncStatus } from '@/features/sync/sync-status'
import { listUnsyncedWork } from './unsynced-work'

test('an unreadable record counts as an unsynced entry', () => {
  const status = {
    unsyncedEntryCount: 0,
    queuedReleaseCount: 0,
    unsyncedTimerCount: 0,
    unsyncedPreferenceCount: 0,
    unreadableEntryCount: 1,
  } as SyncStatus

  expect(listUnsyncedWork({ status, unsentReceiptCount: 0, unsavedFormCount: 0 })).toEqual([
    { kind: 'entries', count: 1 },
  ])
})
