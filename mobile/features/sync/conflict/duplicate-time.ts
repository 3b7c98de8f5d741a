import { getEntryMinutes, sumMinutes } from '@/features/rules/day-totals'
import type { EntryConflict, LocalEntry } from '../local-entry'
import { listSplitParts } from '../split-drafts'

interface DuplicateTime {
  minutes: number
  /** What already has that time. */
  source: 'serverParts' | 'unsentParts' | 'release'
  /** The entries that another phone split from the server's version. */
  serverParts: LocalEntry[]
}

/**
 * Returns the time that a split or a longer offer would count twice if the user kept the phone's
 * version of `conflict` with its `splitDrafts`, or null if there is none.
 */
export function findDuplicateTime(
  { kind, phoneVersion, serverVersion, tombstone }: EntryConflict,
  splitDrafts: readonly LocalEntry[],
  entries: readonly LocalEntry[],
): DuplicateTime | null {
  // The parts of a deleted entry remain on the server.
  const original = serverVersion ?? tombstone
  if (!original) return null

  // The phone's version already omits the parts that are older than its `baseVersion`.
  const serverParts = listSplitParts(entries, original.id).filter(
    (part) => part.baseVersion > (phoneVersion?.baseVersion ?? 0) && !splitDrafts.includes(part),
  )
  const phoneMinutes = sumMinutes(phoneVersion ? [phoneVersion, ...splitDrafts] : splitDrafts)
  const serverMinutes = getEntryMinutes(original)
  const isReleased = serverVersion?.status === 'released'
  // The phone's version replaces a draft, but is saved in addition to a released entry.
  const addedMinutes = isReleased ? phoneMinutes : phoneMinutes - serverMinutes
  if (addedMinutes <= 0) return null

  const retainedEntries = isReleased ? [serverVersion, ...serverParts] : serverParts
  const minutes = Math.min(addedMinutes, sumMinutes(retainedEntries))
  if (serverParts.length > 0) return { minutes, source: 'serverParts', serverParts }
  const overlapsServerVersion = splitDrafts.length > 0 || kind === 'additional_time'
  if (isReleased && overlapsServerVersion) return { minutes, source: 'release', serverParts }

  // The other phone sends its parts after the shortened original, so they can still be unsent.
  const isEditConflict = kind === 'edited_elsewhere' || kind === 'released_elsewhere'
  if (!isEditConflict || phoneMinutes <= serverMinutes) return null
  return { minutes: addedMinutes, source: 'unsentParts', serverParts }
}
