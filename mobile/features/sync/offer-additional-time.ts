import { getContinuableDraft } from '@/features/timers/timer-entry'
import type { EntryRecord } from './entry-record'
import { listTimerIds } from './entry-timers'
import { deriveLocalEntry, type LocalTimeEntry } from './local-entry'
import type { SyncContext } from './sync-context'
import type { AdditionalTime, LocalTimer } from './timer-record'

/** Moves each timer's additional time to an entry in conflict, where the user accepts or drops it. */
export async function offerAdditionalTime(context: SyncContext): Promise<void> {
  const { timerRecords, entryRecords } = context
  for (const { id, additionalTimes } of timerRecords.listRecords()) {
    if (!additionalTimes) continue
    await entryRecords.updateRecords(
      additionalTimes.map((time) => [
        time.entryId,
        (record) => record ?? createOfferRecord(time, context),
      ]),
    )
    await timerRecords.updateRecord(id, (record) =>
      record?.serverRow || record?.localChange
        ? { ...record, additionalTimes: undefined }
        : undefined,
    )
  }
}

/** Returns the continued entry if Stop has added `timer` to it, or can add it. */
function findContinuedEntry(
  timer: LocalTimer,
  { entryRecords }: SyncContext,
): LocalTimeEntry | undefined {
  if (!timer.continuedEntryId) return undefined
  const record = entryRecords.getRecord(timer.continuedEntryId)
  const entry = record && deriveLocalEntry(record)
  const hasTimer = entry?.kind === 'time' && listTimerIds(entry).includes(timer.id)
  return hasTimer ? entry : getContinuableDraft(timer, entry)
}

function createOfferRecord(
  { entryId, seconds, timer }: AdditionalTime,
  context: SyncContext,
): EntryRecord {
  const { clock, createId } = context
  // The continued entry's codes can have changed since the timer copied them.
  const details = findContinuedEntry(timer, context) ?? timer
  return {
    id: entryId,
    conflictReason: 'additional_time',
    localChange: {
      mutationId: createId(),
      action: 'save',
      baseVersion: 0,
      labels: details.labels,
      createdAt: clock().toISOString(),
      entry: {
        kind: 'time',
        id: entryId,
        date: timer.date,
        clientId: details.clientId,
        matterId: details.matterId,
        taskId: details.taskId,
        activityCodeId: details.activityCodeId,
        udf: {},
        // Left empty so that no total includes the time before the user accepts it.
        durationMinutes: null,
        unroundedSeconds: seconds,
        billable: details.billable ?? true,
        narrative: timer.note,
        // Marks the entry as timer time. No timer has this id, whereas `timer.id` would stop the timer.
        timerId: entryId,
      },
    },
  }
}
