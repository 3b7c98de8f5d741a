import type { Entry, Timer } from '@tenths/api-client'
import {
  extractEntryInput,
  hasSameContent,
  type EntryChange,
  type EntryRecord,
} from './entry-record'
import { resolveRedundantConflict } from './entry-results'
import { createTimerChange, type TimerRecord } from './timer-record'

type UnkeyedChange = Omit<EntryChange, 'mutationId'>

/**
 * Returns `record` for a server that was restored from a backup and now has `restoredRow`.
 * Applying it twice gives the same state, so an interrupted recovery can start again.
 */
export function reconcileEntry(
  record: EntryRecord | undefined,
  restoredRow: Entry | undefined,
  createId: () => string,
): EntryRecord | undefined {
  if (!record) return restoredRow && { id: restoredRow.id, serverRow: restoredRow }

  const { id, serverRow } = record
  // An unacknowledged release may have been applied, and billed, before the restore undid it.
  const isReleaseUnacknowledged = record.sentMutation?.action === 'release'
  // `tenths reset-sync` never reuses a version, so an equal version is the same row.
  if (serverRow?.version === restoredRow?.version && !isReleaseUnacknowledged) return record
  if (!record.localChange && serverRow && restoredRow && hasSameState(serverRow, restoredRow)) {
    return { id, serverRow: restoredRow }
  }

  const wasReleased =
    isReleaseUnacknowledged ||
    serverRow?.status === 'released' ||
    record.conflictReason === 'server_restored_after_release'
  const change = getPhoneVersion(record)
  const conflictRecord: EntryRecord = {
    id,
    serverRow: restoredRow,
    localChange: change && { ...change, mutationId: createId() },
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
  const timer = localChange ? { ...localChange.timer, labels: localChange.labels } : serverRow
  return { id, additionalTimes, localChange: createTimerChange(timer, createId(), 0) }
}

function hasSameState(left: Entry, right: Entry): boolean {
  return (
    left.status === right.status &&
    left.isDeleted === right.isDeleted &&
    hasSameContent(left, right)
  )
}

function getPhoneVersion({ serverRow, localChange }: EntryRecord): UnkeyedChange | undefined {
  // A released entry cannot be deleted, so such a change says nothing about the entry's state.
  const isChangeVoid = serverRow?.status === 'released' && localChange?.action === 'delete'
  if (localChange && !isChangeVoid) return localChange
  return serverRow && convertToChange(serverRow)
}

function convertToChange(row: Entry): UnkeyedChange {
  return {
    action: row.isDeleted ? 'delete' : 'save',
    baseVersion: row.version,
    entry: extractEntryInput(row),
    labels: row.labels,
    createdAt: row.createdAt,
  }
}
