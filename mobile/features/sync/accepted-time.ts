import type { TimerInput } from '@tenths/api-client'
import { calculateElapsedSeconds } from '@/features/timers/elapsed-time'
import { toAdjustedTimer } from '@/features/timers/timer-transitions'
import { advanceOfferId, deriveOfferId, isLaterOfferId } from './derived-ids'
import { getEntrySeconds, type EntryRecord } from './entry-record'
import { listTimerIds } from './entry-timers'
import { listSplitParts } from './split-drafts'
import type { SyncContext } from './sync-context'
import { UNSYNCED_INDEX_KEY } from './sync-record'
import type { TimerRecord } from './timer-record'
import { isWithdrawnOffer } from './withdrawn-offers'

// While this phone is offline, another can replace its state of a timer and offer that state's time.
// Once the user accepts the offer, an action here on the same state would count the time again.

/** Whether the unsent change of `record` stops a timer that another phone can also have. */
export function isStopOfSharedTimer(context: SyncContext, record: EntryRecord): boolean {
  return listSharedStates(context, record).length > 0
}

/** Whether the unsent change of `record` includes time that the user accepted on another phone. */
export function includesAcceptedTime(context: SyncContext, record: EntryRecord): boolean {
  return listSharedStates(context, record).some(
    (timer) => getAcceptedSeconds(context, timer) > 0 || hasAcceptedOverlap(context, timer),
  )
}

/** Removes the time that the user accepted on another phone from each timer changed here. */
export function deductAcceptedTime(context: SyncContext): Promise<void> {
  const { timerRecords, clock, createId } = context

  function deductFromRecord(record: TimerRecord | undefined): TimerRecord | undefined {
    if (!record?.baseTimer || !record.localChange) return record
    const { baseTimer, localChange } = record
    const { state, updatedAt } = localChange.timer
    const now = clock()
    // The user can have lengthened the accepted draft.
    const baseSeconds = calculateElapsedSeconds(baseTimer, now)
    const seconds = Math.min(getAcceptedSeconds(context, baseTimer), baseSeconds)
    if (seconds === 0 || state === 'stopped') return record

    const timer = { ...toAdjustedTimer(localChange.timer, -seconds, now), updatedAt }
    // The reduced base needs an offer id of its own, so that each offer is deducted once.
    const { updatedAt: baseUpdatedAt } = advanceOfferId(baseTimer)
    return deductFromRecord({
      ...record,
      baseTimer: { ...toAdjustedTimer(baseTimer, -seconds, now), updatedAt: baseUpdatedAt },
      localChange: { ...localChange, mutationId: createId(), timer },
    })
  }

  const records = timerRecords.findRecords(UNSYNCED_INDEX_KEY)
  return timerRecords.updateRecords(records.map(({ id }) => [id, deductFromRecord]))
}

/** Lists the last synced state of each timer that the unsent change of `record` stops. */
function listSharedStates({ timerRecords }: SyncContext, record: EntryRecord): TimerInput[] {
  if (record.sentMutation || record.localChange?.action === 'delete') return []
  return listTimerIds(record.localChange?.entry).flatMap((timerId) => {
    const timerRecord = timerRecords.getRecord(timerId)
    return (timerRecord?.localChange ? timerRecord.baseTimer : timerRecord?.serverRow) ?? []
  })
}

/** A running `timer` also covers the time that another phone recorded with a later action. */
function hasAcceptedOverlap({ entryRecords }: SyncContext, timer: TimerInput): boolean {
  if (timer.state !== 'running') return false
  return entryRecords
    .listRecords()
    .some(({ id, serverRow }) => serverRow?.isDeleted === false && isLaterOfferId(id, timer))
}

/**
 * Returns the time in the synced draft that the user accepted for the last action on `timer`, and in
 * the parts that were split from it. A withdrawn offer counts, because the timer's entry has its time.
 */
export function getAcceptedSeconds(
  { entryRecords }: Pick<SyncContext, 'entryRecords'>,
  timer: TimerInput,
): number {
  const draft = entryRecords.getRecord(deriveOfferId(timer))?.serverRow
  if (!draft) return 0
  const serverRows = entryRecords.listRecords().flatMap(({ serverRow }) => serverRow ?? [])
  return [draft, ...listSplitParts(serverRows, draft.id)]
    .filter((entry) => !entry.isDeleted || isWithdrawnOffer(entry))
    .map((entry) => getEntrySeconds(entry) ?? 0)
    .reduce((total, seconds) => total + seconds, 0)
}
