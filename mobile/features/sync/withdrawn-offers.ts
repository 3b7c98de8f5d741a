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

/** An accepted offer that the user deletes keeps its `timerId` and `durationMinutes`. */
export function isWithdrawnOffer(entry: Entry | undefined): boolean {
  if (entry?.kind !== 'time' || !entry.isDeleted) return false
  return entry.timerId === null && entry.durationMinutes === null && entry.unroundedSeconds !== null
}

function buildTombstone(record: EntryRecord, context: SyncContext): EntryRecord | undefined {
  const { serverRow, localChange, sentMutation, conflictReason, ownVersions } = record
  if (conflictReason || sentMutation || ownVersions || localChange?.action === 'delete') return
  if (serverRow?.kind !== 'time' || localChange?.entry.kind !== 'time') return

  const { entry, labels, createdAt } = localChange
  const timerRecords = listTimerIds(entry).flatMap((id) => context.timerRecords.getRecord(id) ?? [])
  const isInServerRow = ({ id }: TimerRecord): boolean => listTimerIds(serverRow).includes(id)
  const timer = timerRecords.filter(isInServerRow).map(getStoppedBase).find(Boolean)
  // A timer that was added to the draft after the choice has none of the offer's time.
  const laterSeconds = timerRecords
    .filter((timerRecord) => !isInServerRow(timerRecord))
    .reduce((total, { localChange }) => total + (localChange?.timer.accumulatedSeconds ?? 0), 0)
  const keptSeconds = (entry.unroundedSeconds ?? 0) + sumSplitSeconds(record.id, context)
  const unroundedSeconds = keptSeconds - laterSeconds - (serverRow.unroundedSeconds ?? 0)
  const replacesServerRow = localChange.baseVersion === serverRow.version
  if (!timer || !replacesServerRow || unroundedSeconds < MIN_ADDITIONAL_SECONDS) return

  const id = deriveOfferId(timer)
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

/** Returns the time in the unsent drafts that were split from `entryId`. */
function sumSplitSeconds(entryId: string, { entryRecords }: SyncContext): number {
  return listSplitDraftIds(entryRecords, entryId)
    .map((draftId) => entryRecords.getRecord(draftId)?.localChange)
    .filter((change) => change?.action !== 'delete')
    .reduce((total, change) => total + (getEntrySeconds(change?.entry) ?? 0), 0)
}
