import type { Entry, EntryMutation, EntryMutationResult } from '@tenths/api-client'
import { includesAcceptedTime, isStopOfSharedTimer } from './accepted-time'
import { finishCopies } from './conflict-copies'
import { replaceServerRow, type EntryChange, type EntryRecord } from './entry-record'
import { applyEntryResult, resolveRedundantConflict } from './entry-results'
import { markHiddenTimers } from './mark-hidden-timers'
import { pushChanges } from './push-changes'
import { getRetentionStartDate } from './retention'
import { isSplitPending, omitSyncedDraftIds } from './split-drafts'
import type { SyncContext } from './sync-context'
import { selectNewerRow, UNSYNCED_INDEX_KEY } from './sync-record'
import { withdrawRecordedOffers } from './withdrawn-offers'

export async function syncEntries(context: SyncContext): Promise<void> {
  await finishCopies(context.entryRecords)
  // The pull can show that another phone has already recorded part of a stopped timer's time.
  await pushEntries(context, (record) => isStopOfSharedTimer(context, record))
  await pullEntries(context)
  await reviewBlockedChanges(context)
  await withdrawRecordedOffers(context)
  await pushEntries(context)
}

function pushEntries(
  context: SyncContext,
  isAwaitingPull: (record: EntryRecord) => boolean = () => false,
): Promise<void> {
  const { api, entryRecords, syncEpoch, createId } = context
  return pushChanges({
    records: entryRecords,
    isBlocked: (record) =>
      record.conflictReason !== undefined ||
      record.violations !== undefined ||
      isAwaitingPull(record) ||
      isSplitPending(entryRecords, record.id),
    isDeferred: ({ action, entry }) => action === 'release' && context.isReleaseDeferred(entry),
    async sendMutations(changes) {
      const mutations = changes.map(convertToMutation)
      return (await api.pushEntries({ syncEpoch, mutations })).results
    },
    wrapResultWrite(results: EntryMutationResult[], writeResults) {
      const serverEntries = results.flatMap(({ entry }) => entry ?? [])
      return markHiddenTimers(context, serverEntries, writeResults)
    },
    applyResult: (record, result) => applyEntryResult(record, result, createId),
  })
}

/** The cursor is stored after its page, so an interrupted pull repeats rows and skips none. */
async function pullEntries(context: SyncContext): Promise<void> {
  const { api, entryRecords, checkpoint, clock } = context
  // With any entry stored, the filter could hide the release of an old draft.
  const isFirstDownload =
    !checkpoint.getSnapshot().entryCursor && entryRecords.listRecords().length === 0
  const releasedFrom = isFirstDownload ? getRetentionStartDate(clock()) : undefined

  let hasMore = true
  while (hasMore) {
    const updatedSince = checkpoint.getSnapshot().entryCursor
    const page = await api.listEntries({ updatedSince, releasedFrom })
    await markHiddenTimers(context, page.entries, () =>
      entryRecords.updateRecords(
        page.entries.map((entry) => [entry.id, (record) => applyPulledEntry(record, entry)]),
      ),
    )
    await checkpoint.updateValue((current) => ({ ...current, entryCursor: page.cursor }))
    hasMore = page.hasMore
  }
}

/** A pull can change what a blocked change is waiting for. */
function reviewBlockedChanges(context: SyncContext): Promise<void> {
  const { entryRecords, createId } = context

  function reviewRecord(record: EntryRecord | undefined): EntryRecord | undefined {
    if (record?.violations && record.serverRow?.status === 'released') {
      // The entry is now read-only, so the edit can only be corrected as a new draft.
      return { ...record, violations: undefined, conflictReason: 'changed_elsewhere' }
    }
    const isOrdinaryChange =
      !record?.conflictReason || record.conflictReason === 'changed_elsewhere'
    if (record && isOrdinaryChange && includesAcceptedTime(context, record)) {
      return { ...record, conflictReason: 'timer_already_recorded' }
    }
    return record && resolveRedundantConflict(omitSyncedDraftIds(entryRecords, record), createId)
  }

  const records = entryRecords.findRecords(UNSYNCED_INDEX_KEY)
  return entryRecords.updateRecords(records.map(({ id }) => [id, reviewRecord]))
}

function applyPulledEntry(record: EntryRecord | undefined, entry: Entry): EntryRecord {
  const serverRow = selectNewerRow(record?.serverRow, entry)
  if (record && serverRow === record.serverRow) return record
  return replaceServerRow(record ?? { id: entry.id }, serverRow)
}

function convertToMutation(change: EntryChange): EntryMutation {
  const { mutationId, action, baseVersion, entry, warnings, createdAt, splitFromId } = change
  return { mutationId, action, baseVersion, entry, warnings, createdAt, splitFromId }
}
