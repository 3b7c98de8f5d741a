import type { Entry } from '@tenths/api-client'
import { findRecordForTimer } from './entry-index'
import { getEntrySeconds } from './entry-record'
import { listTimerIds } from './entry-timers'
import type { SyncContext } from './sync-context'
import { deriveActiveTimer, type TimerRecord } from './timer-record'

/**
 * Sets `hiddenAt` on each visible timer that one of `serverEntries` stops, and calls `storeEntries`.
 * That write hides the timer, and the run can fail before it reaches the timer steps.
 */
export async function markHiddenTimers(
  { timerRecords, entryRecords, clock }: SyncContext,
  serverEntries: Entry[],
  storeEntries: () => Promise<void>,
): Promise<void> {
  const visibleTimerIds = serverEntries
    .flatMap((entry) => [...new Set([entry.id, ...listTimerIds(entry)])])
    .filter((id) => timerRecords.getRecord(id) && !findRecordForTimer(entryRecords, id))

  function markRecord(record: TimerRecord | undefined): TimerRecord | undefined {
    if (!record || !deriveActiveTimer(record)) return record
    const entrySeconds = getEntrySeconds(serverEntries.find(({ id }) => id === record.id))
    return { ...record, hiddenAt: clock().toISOString(), entrySeconds }
  }

  if (visibleTimerIds.length === 0) return storeEntries()
  await timerRecords.updateRecords(visibleTimerIds.map((id) => [id, markRecord]))
  await storeEntries()
  // A timer action during `storeEntries` clears `hiddenAt`.
  await timerRecords.updateRecords(
    visibleTimerIds.map((id) => [id, (record) => (record?.hiddenAt ? record : markRecord(record))]),
  )
}
