import type { Entry, Timer } from '@tenths/api-client'
import {
  extractEntryInput,
  extractServerState,
  getLiveServerRow,
  hasSameContent,
  replaceServerRow,
  type EntryChange,
  type EntryRecord,
} from './entry-record'
import { resolveRedundantConflict } from './entry-results'
import { deriveLocalEntry } from './local-entry'
import { mergeDuration } from './merge-duration'
import type { RecordUpdate } from './record-store'
import { listSplitParts, type SplitPart } from './split-drafts'
import { convertToLocalTimer, createTimerChange, type TimerRecord } from './timer-record'

type UnkeyedChange = Omit<EntryChange, 'mutationId'>

/**
 * Returns the updates of `records` for a server that was restored from a backup and now has
 * `restoredRows`. They are idempotent, so an interrupted recovery can start again.
 */
export function reconcileEntries(
  records: readonly EntryRecord[],
  restoredRows: ReadonlyMap<string, Entry>,
  createId: () => string,
): RecordUpdate<EntryRecord>[] {
  const missingParts = records
    .filter(({ id }) => !restoredRows.has(id))
    .map(convertToSplitPart)
    .filter((part) => part.splitFromId)
  const livePartIds = missingParts.filter((part) => !part.isDeleted).map(({ id }) => id)
  const restoredIds = records.filter(({ id }) => restoredRows.has(id)).map(({ id }) => id)
  // In case of an interruption, a part is a conflict before a choice for its original can discard
  // it, and a deleted part links the two until the original is updated.
  const orderedIds = new Set([...livePartIds, ...restoredIds, ...records.map(({ id }) => id)])

  return [...orderedIds].map((id) => {
    const restoredRow = restoredRows.get(id)
    const parts = restoredRow && !restoredRow.isDeleted ? listSplitParts(missingParts, id) : []
    const missingPartIds = parts.filter((part) => !part.isDeleted).map((part) => part.id)
    return [id, (record) => reconcileEntry(record, restoredRow, missingPartIds, createId)]
  })
}

/**
 * `restoredRow` can include the time of `missingPartIds`, so they become the drafts of an unsent
 * split: they wait for this entry's conflict, and are discarded with the phone's version.
 */
function reconcileEntry(
  record: EntryRecord | undefined,
  restoredRow: Entry | undefined,
  missingPartIds: readonly string[],
  createId: () => string,
): EntryRecord | undefined {
  if (!record) return restoredRow && { id: restoredRow.id, serverRow: restoredRow }

  const { serverRow } = record
  // An unacknowledged release may have been applied, and billed, before the restore undid it.
  const isReleaseUnacknowledged = record.sentMutation?.action === 'release'
  // `tenths reset-sync` never reuses a version, so an equal version is the same row.
  if (serverRow?.version === restoredRow?.version && !isReleaseUnacknowledged) {
    // This server has not applied `sentMutation`, and resending it would not wait for a split.
    return record.sentMutation ? { ...record, sentMutation: undefined } : record
  }
  const restoredRecord = extractServerState(replaceServerRow(record, restoredRow))
  const hasUnsyncedWork = record.localChange !== undefined || missingPartIds.length > 0
  if (!hasUnsyncedWork && serverRow && restoredRow && hasSameState(serverRow, restoredRow)) {
    return restoredRecord
  }

  const wasReleased =
    isReleaseUnacknowledged ||
    serverRow?.status === 'released' ||
    record.conflictReason === 'server_restored_after_release'
  const change = getPhoneVersion(record)
  const splitDraftIds = [...new Set([...(change?.splitDraftIds ?? []), ...missingPartIds])]
  const conflictRecord: EntryRecord = {
    ...restoredRecord,
    localChange: change && { ...change, mutationId: createId(), splitDraftIds },
    conflictReason: wasReleased ? 'server_restored_after_release' : 'server_restored',
  }
  return resolveRedundantConflict(conflictRecord, createId)
}

/** A timer that differs is resent with no base version, so the later action wins. */
export function reconcileTimer(
  record: TimerRecord | undefined,
  restoredRow: Timer | undefined,
  createId: () => string,
): TimerRecord | undefined {
  if (!record?.serverRow || record.serverRow.version === restoredRow?.version) return record
  // A stop is final in any epoch. The next pull applies it.
  if (restoredRow?.state === 'stopped') return record

  const { id, serverRow, localChange, additionalTimes } = record
  const timer = localChange ? convertToLocalTimer(localChange) : serverRow
  return { id, additionalTimes, localChange: createTimerChange(timer, createId(), 0) }
}

function convertToSplitPart(record: EntryRecord): SplitPart & { isDeleted: boolean } {
  const { id, serverRow, localChange } = record
  const splitFromId = (serverRow ?? localChange)?.splitFromId
  return { id, splitFromId, isDeleted: deriveLocalEntry(record) === undefined }
}

function hasSameState(left: Entry, right: Entry): boolean {
  return (
    left.status === right.status &&
    left.isDeleted === right.isDeleted &&
    hasSameContent(left, right)
  )
}

function getPhoneVersion(record: EntryRecord): UnkeyedChange | undefined {
  const { serverRow, localChange } = record
  // A released entry cannot be deleted, so such a change says nothing about the entry's state.
  const isChangeVoid = serverRow?.status === 'released' && localChange?.action === 'delete'
  if (!localChange || isChangeVoid) return serverRow && convertToChange(serverRow)
  const liveRow = getLiveServerRow(record)
  // The restored row replaces `serverRow`, and a second restore must not merge that row's duration.
  return { ...localChange, entry: mergeDuration(localChange, liveRow), isDurationUnchanged: false }
}

function convertToChange(row: Entry): UnkeyedChange {
  return {
    action: row.isDeleted ? 'delete' : 'save',
    baseVersion: row.version,
    entry: extractEntryInput(row),
    labels: row.labels,
    createdAt: row.createdAt,
    splitFromId: row.splitFromId,
  }
}
