import type { Entry } from '@tenths/api-client'
import { MIN_ADDITIONAL_SECONDS } from './additional-time'
import { deriveOfferId } from './derived-ids'
import { getEntrySeconds, type EntryRecord } from './entry-record'
import { detachTimers, listTimerIds } from './entry-timers'
import { listSplitDraftIds } from './split-drafts'
import type { SyncContext } from './sync-context'
import { UNSYNCED_INDEX_KEY } from './sync-record'
import { getStoppedBase, type TimerRecord } from './timer-record'

// A phone whose stop missed time offers that time. If a second phone also stopped the timer, and the
// user keeps that longer version, the entry has the time. A tombstone with the offer's id records this.

/** Queues a tombstone for each offer whose time is in a stop that is about to be sent. */
export function withdrawRecordedOffers(context: SyncContext): Promise<void> {
  const { entryRecords } = context
  const tombstones = entryRecords
    .findRecords(UNSYNCED_INDEX_KEY)
    .flatMap((record) => buildTombstone(record, context) ?? [])
  return entryRecords.updateRecords(
    tombstones.map((tombstone) => [tombstone.id, (record) => record ?? tombstone]),
  )
}

/**
 * Whether `entry` is a tombstone from `withdrawRecordedOffers`. An accepted offer that the user deletes
 * is not, because it keeps its `timerId` and `durationMinutes`.
 */
export function isWithdrawnOffer(entry: Entry | undefined): boolean {
  if (entry?.kind !== 'time' || !entry.isDeleted) return false
  return entry.timerId === null && entry.durationMinutes === null && entry.unroundedSeconds !== null
}

function buildTombstone(record: EntryRecord, context: SyncContext): EntryRecord | undefined {
  const { serverRow, localChange } = record
  if (!isReplacingRemoteEntry(record) || localChange?.entry.kind !== 'time') return

  const { entry, labels, createdAt } = localChange
  const timerRecords = listTimerIds(entry).flatMap((id) => context.timerRecords.getRecord(id) ?? [])
  const isInServerRow = ({ id }: TimerRecord): boolean => listTimerIds(serverRow).includes(id)
  const sharedRecord = timerRecords.filter(isInServerRow).find(getStoppedBase)
  if (!sharedRecord?.baseTimer) return

  // A timer that only this phone added to the draft has none of the offer's time.
  const otherSeconds = timerRecords
    .filter((timerRecord) => !isInServerRow(timerRecord))
    .reduce((total, timerRecord) => total + getStopSeconds(timerRecord), 0)
  const keptSeconds = (entry.unroundedSeconds ?? 0) + sumSplitSeconds(record.id, context)
  const addedSeconds = keptSeconds - otherSeconds - (getEntrySeconds(serverRow) ?? 0)
  const unroundedSeconds = Math.min(addedSeconds, countSecondsBeyondRemoteStop(sharedRecord))
  if (unroundedSeconds < MIN_ADDITIONAL_SECONDS) return

  const id = deriveOfferId(sharedRecord.baseTimer)
  return {
    id,
    localChange: {
      mutationId: context.createId(),
      action: 'delete',
      baseVersion: 0,
      labels,
      createdAt,
      entry: detachTimers({ ...entry, id, durationMinutes: null, unroundedSeconds }),
    },
  }
}

/** Whether the next push replaces another phone's version of the entry with `localChange`. */
function isReplacingRemoteEntry(record: EntryRecord): boolean {
  const { serverRow, localChange, sentMutation, conflictReason, ownVersions } = record
  if (!serverRow || conflictReason || sentMutation || ownVersions) return false
  return localChange?.action !== 'delete' && localChange?.baseVersion === serverRow.version
}

function getStopSeconds({ localChange }: TimerRecord): number {
  return localChange?.timer.accumulatedSeconds ?? 0
}

/** Until the other phone's stop is pulled, the result is all the time of this phone's stop. */
function countSecondsBeyondRemoteStop(record: TimerRecord): number {
  const { serverRow } = record
  return (
    getStopSeconds(record) - (serverRow?.state === 'stopped' ? serverRow.accumulatedSeconds : 0)
  )
}

/** Returns the time in the unsent drafts that were split from `entryId`. */
function sumSplitSeconds(entryId: string, { entryRecords }: SyncContext): number {
  return listSplitDraftIds(entryRecords, entryId)
    .map((draftId) => entryRecords.getRecord(draftId)?.localChange)
    .filter((change) => change?.action !== 'delete')
    .reduce((total, change) => total + (getEntrySeconds(change?.entry) ?? 0), 0)
}
