import type {
  CodeLabels,
  Entry,
  EntryInput,
  EntryStatus,
  ExpenseEntryInput,
  TimeEntryInput,
  Violation,
} from '@tenths/api-client'
import {
  extractEntryInput,
  getLiveServerRow,
  getRejectReason,
  type EntryChange,
  type EntryRecord,
} from './entry-record'
import { mergeDuration } from './merge-duration'

export type SyncState = 'local' | 'synced' | 'conflict'

export type ConflictKind =
  | 'edited_elsewhere'
  | 'released_elsewhere'
  | 'deleted_elsewhere'
  | 'additional_time'
  | 'timer_already_recorded'
  | 'missing_after_restore'
  | 'differs_after_restore'

export type EntryVersion = EntryInput & { labels: CodeLabels }

export interface EntryConflict {
  kind: ConflictKind
  /** What keeping the phone's version saves. Null if the entry was deleted on this phone. */
  phoneVersion: (EntryVersion & { baseVersion: number }) | null
  /** Null if the server has no such entry, or only its tombstone. */
  serverVersion: Entry | null
  /** The server's last content, if the entry has been deleted. */
  tombstone?: Entry
  /** Whether the entry had been released before the server was restored from a backup. */
  wasReleased: boolean
}

export interface LocalEntryState {
  labels: CodeLabels
  status: EntryStatus
  syncState: SyncState
  /** A release is waiting for the server. `status` stays `draft` until the server responds. */
  isQueued: boolean
  /** The queued release has not been sent, so `withdrawRelease` can make the entry a draft again. */
  canWithdrawRelease: boolean
  /** False while the entry is released, queued or in conflict. */
  isEditable: boolean
  /** Why the server refused the last save or release. */
  violations: Violation[]
  /** Stays set while a rejected entry is corrected as a draft. */
  rejectReason: string | null
  wasRejected: boolean
  /** Set exactly when `syncState` is `conflict`. */
  conflict: EntryConflict | null
  /** The version to pass back with an edit of this snapshot. */
  baseVersion: number
  createdAt: string
  /** The entry that this one was split from. */
  splitFromId?: string
}

export type LocalTimeEntry = TimeEntryInput & LocalEntryState
export type LocalExpenseEntry = ExpenseEntryInput & LocalEntryState
export type LocalEntry = LocalTimeEntry | LocalExpenseEntry

export function convertServerEntry(entry: Entry): LocalEntry {
  return {
    ...extractEntryInput(entry),
    labels: entry.labels,
    status: entry.status,
    syncState: 'synced',
    isQueued: false,
    canWithdrawRelease: false,
    isEditable: entry.status !== 'released',
    violations: entry.violations,
    rejectReason: entry.rejectReason,
    wasRejected: entry.wasRejected,
    conflict: null,
    baseVersion: entry.version,
    createdAt: entry.createdAt,
    splitFromId: entry.splitFromId,
  }
}

/** Returns the entry that screens show for `record`, or undefined if it is deleted. */
export function deriveLocalEntry(record: EntryRecord): LocalEntry | undefined {
  const { serverRow, localChange } = record
  const rejectReason = getRejectReason(record) ?? null
  if (!localChange) {
    if (!serverRow || serverRow.isDeleted) return undefined
    return { ...convertServerEntry(serverRow), rejectReason }
  }

  const conflict = record.conflictReason ? describeConflict(record, localChange) : null
  const syncState = conflict ? 'conflict' : 'local'
  // No local change can alter a released entry, so the server's version is the one that counts.
  if (serverRow?.status === 'released') {
    return { ...convertServerEntry(serverRow), syncState, conflict }
  }
  if (localChange.action === 'delete' && !conflict) return undefined

  const isQueued = localChange.action === 'release' && !conflict
  return {
    ...localChange.entry,
    labels: localChange.labels,
    status: 'draft',
    syncState,
    isQueued,
    canWithdrawRelease: isQueued && record.sentMutation?.action !== 'release',
    isEditable: !isQueued && !conflict,
    violations: record.violations ?? [],
    rejectReason,
    wasRejected: serverRow?.wasRejected ?? false,
    conflict,
    baseVersion: localChange.baseVersion,
    createdAt: localChange.createdAt,
    splitFromId: localChange.splitFromId,
  }
}

function describeConflict(record: EntryRecord, change: EntryChange): EntryConflict {
  const { action, labels, baseVersion } = change
  const kind = getConflictKind(record)
  const serverVersion = getLiveServerRow(record)
  const entry = kind === 'edited_elsewhere' ? mergeDuration(change, serverVersion) : change.entry
  return {
    kind,
    phoneVersion: action === 'delete' ? null : { ...entry, labels, baseVersion },
    serverVersion,
    tombstone: record.serverRow?.isDeleted ? record.serverRow : undefined,
    wasReleased: record.conflictReason === 'server_restored_after_release',
  }
}

/** The kind follows `serverRow`, which can change again while the user decides. */
function getConflictKind({ conflictReason, serverRow }: EntryRecord): ConflictKind {
  if (conflictReason === 'additional_time') return conflictReason
  if (conflictReason === 'timer_already_recorded') return conflictReason
  if (!serverRow) return 'missing_after_restore'
  if (conflictReason !== 'changed_elsewhere') return 'differs_after_restore'
  if (serverRow.isDeleted) return 'deleted_elsewhere'
  return serverRow.status === 'released' ? 'released_elsewhere' : 'edited_elsewhere'
}
