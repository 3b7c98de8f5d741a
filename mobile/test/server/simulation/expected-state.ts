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
  /** The user's requests to release this version, confirmed or not, less the confirmed withdrawals. */
  releaseRequestCount: number
  /** The user saved this version again: by undo or withdrawal, in a conflict, or on a second phone. */
  isSavedAgain: boolean
  /** The conflicts, as `phoneIndex/entryId`, in which the user saved this as a new draft. */
  copyKeys: Set<string>
  /** The entries that those conflicts were on, except for timer conflicts. */
  copiedEntryIds: Set<string>
  /** The accepted offers that the user replaced with this longer version. */
  lengthenedOfferIds: Set<string>
}

/** The bounds on the seconds that one timer puts in itself, its entries and its offers. */
export interface TimerHistory {
  /** The longest reading of each running period, by its start. Their sum is the upper bound. */
  secondsByStart: Map<number, number>
  /** The longest reading at which the user paused, resumed or ended it. This is the lower bound. */
  confirmedSeconds: number
  /** The offers of states that the user also acted on. Their text warns that they can count twice. */
  contestedOfferIds: Set<string>
  /** The phones that stopped or discarded it. A second stop can cover an offer beyond the first. */
  endingPhoneIndexes: Set<number>
  /** The user discarded, deleted or declined some of its time, or it continues another entry. */
  canBeShorter: boolean
  /** The user added another timer to its entry, or kept a second copy of that entry. */
  canBeLonger: boolean
}

/**
 * The independent record of what the user did and was told. It is written only from the user's
 * side of the stores, and knows nothing of versions, mutations or the server.
 */
export interface ExpectedState {
  versions: Map<string, VersionHistory>
  phonesByOriginId: Map<string, Set<number>>
  /** Keyed by origin id. */
  timers: Map<string, TimerHistory>
  /** The latest instant that any phone's clock has read. */
  latestInstant: Date
  startedTimerIds: Set<string>
  /** Timers that the user tried to stop or discard. The value is true if the app confirmed it. */
  endedTimers: Map<string, boolean>
}

export function createExpectedState(): ExpectedState {
  return {
    versions: new Map(),
    phonesByOriginId: new Map(),
    timers: new Map(),
    latestInstant: new Date(0),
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

export function getHistory(expectedState: ExpectedState, entry: EntryInput): VersionHistory {
  const history = expectedState.versions.get(getFingerprint(entry)) ?? {
    isConfirmed: false,
    isReleaseConfirmed: false,
    isDeleteConfirmed: false,
    supersededCount: 0,
    releaseRequestCount: 0,
    isSavedAgain: false,
    copyKeys: new Set(),
    copiedEntryIds: new Set(),
    lengthenedOfferIds: new Set(),
  }
  expectedState.versions.set(getFingerprint(entry), history)
  return history
}

export function recordWriter(
  expectedState: ExpectedState,
  entryId: string,
  phoneIndex: number,
): void {
  const phoneIndexes = expectedState.phonesByOriginId.get(getOriginId(entryId)) ?? new Set()
  expectedState.phonesByOriginId.set(getOriginId(entryId), phoneIndexes.add(phoneIndex))
}

/** Returns the first group of `id`, which a timer or entry shares with its offers and copies. */
export function getOriginId(id: string): string {
  return id.slice(0, 8)
}

/** `id` names the timer, or an entry made from it. */
export function getTimerHistory(expectedState: ExpectedState, id: string): TimerHistory {
  const history = expectedState.timers.get(getOriginId(id)) ?? {
    secondsByStart: new Map(),
    confirmedSeconds: 0,
    contestedOfferIds: new Set(),
    endingPhoneIndexes: new Set(),
    canBeShorter: false,
    canBeLonger: false,
  }
  expectedState.timers.set(getOriginId(id), history)
  return history
}
