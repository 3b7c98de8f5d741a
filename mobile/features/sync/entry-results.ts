import type { Entry, EntryInput, EntryMutationResult, Violation } from '@tenths/api-client'
import { MIN_ADDITIONAL_SECONDS } from './additional-time'
import {
  advanceBaseVersion,
  extractServerState,
  getLiveServerRow,
  hasSameContent,
  replaceServerRow,
  type EntryChange,
  type EntryRecord,
} from './entry-record'
import { hasSameDuration } from './merge-duration'
import { selectNewerRow } from './sync-record'
import { isWithdrawnOffer } from './withdrawn-offers'

/** Returns `record` after the server's `result` for its `sentMutation`. */
export function applyEntryResult(
  record: EntryRecord | undefined,
  result: EntryMutationResult,
  createId: () => string,
): EntryRecord | undefined {
  if (!record?.localChange || record.sentMutation?.mutationId !== result.mutationId) return record

  const { sentMutation, localChange } = record
  const serverRow = selectNewerRow(record.serverRow, result.entry)
  const updatedRecord = { ...replaceServerRow(record, serverRow), sentMutation: undefined }
  const isEditedSinceSent = localChange.mutationId !== sentMutation.mutationId

  if (result.isApplied) {
    const ownVersions = extendOwnVersions(record.ownVersions, sentMutation, result)
    if (!isEditedSinceSent) return discardLocalChange({ ...updatedRecord, ownVersions })
    const baseVersion = advanceBaseVersion(localChange.baseVersion, ownVersions)
    const splitDraftIds = localChange.splitDraftIds?.filter(
      (draftId) => !sentMutation.splitDraftIds?.includes(draftId),
    )
    const isDurationUnchanged = hasSameDuration(localChange.entry, sentMutation.entry)
    const laterChange = { ...localChange, baseVersion, splitDraftIds, isDurationUnchanged }
    return { ...updatedRecord, ownVersions, localChange: laterChange }
  }
  if (result.reason === 'unstorable') {
    return isEditedSinceSent
      ? updatedRecord
      : markUnstorable(updatedRecord, localChange, result.violations)
  }
  const isTimeRecorded = result.reason === 'already_stopped' || isWithdrawnOffer(serverRow)
  const conflictReason = isTimeRecorded ? 'timer_already_recorded' : 'changed_elsewhere'
  return resolveRedundantConflict({ ...updatedRecord, conflictReason }, createId)
}

/** Resolves a conflict that leaves the user nothing to choose; returns any other unchanged. */
export function resolveRedundantConflict(
  record: EntryRecord,
  createId: () => string,
): EntryRecord | undefined {
  const { serverRow, localChange, conflictReason } = record
  if (!localChange || !conflictReason) return record
  // Two phones that make the same split agree on this entry, but each has its own new drafts.
  if (serverRow && localChange.splitDraftIds?.length) return record
  // Another phone has accepted or withdrawn an offer of the same time.
  if (conflictReason === 'additional_time' && serverRow) {
    if (isWithdrawnOffer(serverRow)) return deductWithdrawnTime(record, localChange, serverRow)
    return isLongerOffer(localChange.entry, serverRow) ? record : discardLocalChange(record)
  }

  const liveRow = getLiveServerRow(record)
  const isReleased = liveRow?.status === 'released'
  if (localChange.action === 'delete') {
    return !liveRow || isReleased ? discardLocalChange(record) : record
  }
  if (!liveRow || !hasSameContent(liveRow, localChange.entry)) return record
  if (isReleased) return discardLocalChange(record)
  // The user has to learn that a release was undone by a restore, or rejected by the firm.
  if (conflictReason === 'server_restored_after_release') return record
  if (localChange.action === 'save' || liveRow.status === 'rejected') {
    return discardLocalChange(record)
  }
  const release = { ...localChange, mutationId: createId(), baseVersion: liveRow.version }
  return { ...extractServerState(record), localChange: release }
}

/** Two phones can offer one running period up to different instants. The user then keeps one. */
function isLongerOffer(offer: EntryInput, accepted: Entry): boolean {
  return countSecondsBeyond(offer, accepted) >= MIN_ADDITIONAL_SECONDS
}

/** Reduces `offer` by the time of `tombstone`. The new `baseVersion` prevents a second deduction. */
function deductWithdrawnTime(
  record: EntryRecord,
  offer: EntryChange,
  tombstone: Entry,
): EntryRecord | undefined {
  if (offer.entry.kind !== 'time' || offer.baseVersion === tombstone.version) return record
  const unroundedSeconds = countSecondsBeyond(offer.entry, tombstone)
  if (unroundedSeconds < MIN_ADDITIONAL_SECONDS) return discardLocalChange(record)
  const entry = { ...offer.entry, unroundedSeconds }
  return { ...record, localChange: { ...offer, entry, baseVersion: tombstone.version } }
}

function countSecondsBeyond(offer: EntryInput, serverRow: Entry): number {
  if (offer.kind !== 'time' || serverRow.kind !== 'time') return 0
  return (offer.unroundedSeconds ?? 0) - (serverRow.unroundedSeconds ?? 0)
}

/** Returns `record` with only the server's state, or undefined if the server has none. */
export function discardLocalChange(record: EntryRecord): EntryRecord | undefined {
  return record.serverRow && { ...extractServerState(record), ownVersions: record.ownVersions }
}

function extendOwnVersions(
  ownVersions: EntryRecord['ownVersions'],
  { baseVersion }: EntryChange,
  { entry, appliedVersion }: EntryMutationResult,
): EntryRecord['ownVersions'] {
  // Deleting an id that the server does not know can succeed without writing a row.
  if (!entry || appliedVersion === undefined) return ownVersions
  const first = ownVersions?.last === baseVersion ? ownVersions.first : baseVersion
  return { first, last: appliedVersion }
}

function markUnstorable(
  record: EntryRecord,
  change: EntryChange,
  violations: Violation[],
): EntryRecord | undefined {
  if (change.action === 'delete') return discardLocalChange(record)
  return {
    ...record,
    localChange: { ...change, action: 'save' },
    violations: violations.length > 0 ? violations : [{ field: 'entry', reason: 'invalid' }],
  }
}
