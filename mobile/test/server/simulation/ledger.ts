import type { EntryInput } from '@tenths/api-client'
import type { EntryRow } from '../support/rows'

/** What the user did with one version of an entry's content. */
export interface VersionHistory {
  /** The app told the user that this version was saved. */
  isConfirmed: boolean
  /** The app told the user that this version was queued for release. */
  isReleaseConfirmed: boolean
  /** The app told the user that this version was deleted. */
  isDeleteConfirmed: boolean
  /** How often the user, looking at this version, edited, deleted or declined it. */
  supersededCount: number
  /** The user asked to release this version, whether or not the app confirmed it. */
  isReleaseRequested: boolean
  /** The user saved this version again: by undo, in a conflict, or on a second phone. */
  isSavedAgain: boolean
  /** The conflicts, as `phoneIndex/entryId`, in which the user saved this as a new draft. */
  copyKeys: Set<string>
  /** The entries that those conflicts were on. */
  copiedEntryIds: Set<string>
}

/**
 * The independent record of what the user did and was told. It is written only from the user's
 * side of the stores, and knows nothing of versions, mutations or the server.
 */
export interface Ledger {
  versions: Map<string, VersionHistory>
  phonesByEntryId: Map<string, Set<number>>
  startedTimerIds: Set<string>
  /** Timers that the user tried to stop or discard. The value is true if the app confirmed it. */
  endedTimers: Map<string, boolean>
}

export function createLedger(): Ledger {
  return {
    versions: new Map(),
    phonesByEntryId: new Map(),
    startedTimerIds: new Set(),
    endedTimers: new Map(),
  }
}

/** Identifies a version by content. The simulation gives every edit and timer a unique text. */
export function getFingerprint(entry: EntryInput | EntryRow): string {
  const [text, seconds] =
    'description' in entry ? [entry.description, null] : [entry.narrative, entry.unroundedSeconds]
  return JSON.stringify([text, seconds, entry.date, entry.matterId])
}

export function getHistory(ledger: Ledger, entry: EntryInput): VersionHistory {
  const history = ledger.versions.get(getFingerprint(entry)) ?? {
    isConfirmed: false,
    isReleaseConfirmed: false,
    isDeleteConfirmed: false,
    supersededCount: 0,
    isReleaseRequested: false,
    isSavedAgain: false,
    copyKeys: new Set(),
    copiedEntryIds: new Set(),
  }
  ledger.versions.set(getFingerprint(entry), history)
  return history
}

export function recordWriter(ledger: Ledger, entryId: string, phoneIndex: number): void {
  const phoneIndexes = ledger.phonesByEntryId.get(entryId) ?? new Set()
  ledger.phonesByEntryId.set(entryId, phoneIndexes.add(phoneIndex))
}
