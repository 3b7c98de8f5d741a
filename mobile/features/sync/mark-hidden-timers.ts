import type { Entry } from '@tenths/api-client'
import { findRecordForTimer } from './entry-index'
import { listTimerIds } from './entry-timers'
import { getEntrySeconds } from './finish-stops'
import type { SyncContext } from './sync-context'
import { deriveActiveTimer, type TimerRecord } from './timer-record'

/**
 * Sets `hiddenAt` on each visible timer that one of `serverEntries` stops. Call it before storing
 * them: that write hides the timer, and the run can fail before it reaches the timer steps.
 */
export function markHiddenTimers(context: SyncContext, serverEntries: Entry[]): Promise<void> {
  const { timerRecords, entryRecords, clock } = context

  function markRecord(record: TimerRecord | undefined): TimerRecord | undefined {
    const isVisible =
      record && deriveActiveTimer(record) && !findRecordForTimer(entryRecords, record.id)
    if (!isVisible) return record
    const entrySeconds = getEntrySeconds(serverEntries.find(({ id }) => id === record.id))
    return { ...record, hiddenAt: clock().toISOString(), entrySeconds }
  }

  const timerIds = serverEntries
    .flatMap((entry) => [...new Set([entry.id, ...listTimerIds(entry)])])
    .filter((id) => timerRecords.getRecord(id))
  return timerRecords.updateRecords(timerIds.map((id) => [id, markRecord]))
}
