import type { EntryRecord } from './entry-record'
import type { SyncContext } from './sync-context'
import type { AdditionalTime } from './timer-record'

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

function createOfferRecord(
  { entryId, seconds, timer }: AdditionalTime,
  { clock, createId }: SyncContext,
): EntryRecord {
  return {
    id: entryId,
    conflictReason: 'additional_time',
    localChange: {
      mutationId: createId(),
      action: 'save',
      baseVersion: 0,
      labels: timer.labels,
      createdAt: clock().toISOString(),
      entry: {
        kind: 'time',
        id: entryId,
        date: timer.date,
        clientId: timer.clientId,
        matterId: timer.matterId,
        taskId: timer.taskId,
        activityCodeId: timer.activityCodeId,
        udf: {},
        // Left empty so that no total includes the time before the user accepts it.
        durationMinutes: null,
        unroundedSeconds: seconds,
        billable: timer.billable ?? true,
        narrative: timer.note,
        // Marks the entry as timer time. No timer has this id, whereas `timer.id` would stop the timer.
        timerId: entryId,
      },
    },
  }
}
