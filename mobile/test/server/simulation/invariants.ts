import { UNSYNCED_INDEX_KEY } from '@/features/sync/sync-record'
import type { EntryRow, TimerRow } from '../support/rows'
import { getSavedVersion, isTimerConflict } from './entry-actions'
import { InjectedError } from './faults'
import { getFingerprint, getOriginId, type VersionHistory } from './expected-state'
import type { Simulation } from './simulation'

const MAX_DAY_MINUTES = 24 * 60

/** Fails with `label` and the offending items in the message. */
export function expectEmptyList(label: string, items: unknown[]): void {
  expect({ [label]: items }).toEqual({ [label]: [] })
}

export function checkReleasedEntries({ releasedRows }: Simulation, rows: EntryRow[]): void {
  const minutesByDate = new Map<string, number>()
  for (const row of rows.filter(({ status }) => status === 'released')) {
    if (!releasedRows.has(row.id)) releasedRows.set(row.id, row)
    minutesByDate.set(row.date, (minutesByDate.get(row.date) ?? 0) + (row.durationMinutes ?? 0))
  }

  expect(rows).toEqual(expect.arrayContaining([...releasedRows.values()]))
  expectEmptyList(
    'dates over the daily limit',
    [...minutesByDate].filter(([, minutes]) => minutes > MAX_DAY_MINUTES),
  )
}

/** A conflict between two writes of one phone could make the user record the same time twice. */
export function checkNoSpuriousConflicts({ devices, expectedState }: Simulation): void {
  const spuriousConflicts = devices
    .flatMap(({ phone }) => phone.entryStore.getSnapshot())
    .filter(({ conflict }) => conflict && !isTimerConflict(conflict))
    .filter(({ id }) => (expectedState.phonesByOriginId.get(getOriginId(id))?.size ?? 0) < 2)
  expectEmptyList('conflicts on entries that only one phone wrote', spuriousConflicts)
}

export function checkNoDataLoss({ devices, expectedState }: Simulation, rows: EntryRow[]): void {
  const conflictFingerprints = devices
    .flatMap(({ phone }) => phone.entryStore.getSnapshot())
    .flatMap((entry) => (entry.conflict ? getFingerprint(getSavedVersion(entry) ?? entry) : []))

  /** Returns the versions, apart from those shown in a conflict, that `isViolation` accepts. */
  function findVersions(isViolation: (history: VersionHistory, rows: EntryRow[]) => boolean) {
    return [...expectedState.versions].filter(([fingerprint, history]) => {
      const matchingRows = rows.filter((row) => getFingerprint(row) === fingerprint)
      return !conflictFingerprints.includes(fingerprint) && isViolation(history, matchingRows)
    })
  }

  expectEmptyList(
    'lost saves',
    findVersions(
      (history, matches) =>
        history.isConfirmed && history.supersededCount === 0 && matches.length === 0,
    ),
  )
  expectEmptyList(
    'releases left as drafts with no reason',
    findVersions(
      (history, matches) =>
        history.isReleaseConfirmed &&
        !history.isSavedAgain &&
        matches.some((row) => row.status === 'draft' && row.violationCount === 0),
    ),
  )
  expectEmptyList(
    'releases that were withdrawn or never requested',
    findVersions(
      (history, matches) =>
        history.releaseRequestCount === 0 && matches.some((row) => row.status === 'released'),
    ),
  )
  expectEmptyList(
    'deleted entries that returned',
    findVersions(
      (history, matches) =>
        history.isDeleteConfirmed &&
        !history.isSavedAgain &&
        history.releaseRequestCount === 0 &&
        matches.length > 0,
    ),
  )
}

/** A version exists once, plus once for each conflict in which the user asked for a new draft. */
export function checkNoDuplicates(
  { expectedState }: Pick<Simulation, 'expectedState'>,
  rows: EntryRow[],
): void {
  const duplicates = rows.filter((row) => {
    const history = expectedState.versions.get(getFingerprint(row))
    const matches = rows.filter((other) => getFingerprint(other) === getFingerprint(row))
    if (!history) return matches.length > 1

    const { copyKeys, copiedEntryIds, lengthenedOfferIds } = history
    const originalCount = copiedEntryIds.size === 0 ? 1 : 0
    const otherRows = matches.filter(({ id }) => !copiedEntryIds.has(id))
    // A lengthened offer can equal its timer's entry. `checkTimerSeconds` checks their seconds.
    const hasTimerEntry = otherRows.some(
      ({ timerId }) => timerId !== null && expectedState.startedTimerIds.has(timerId),
    )
    const offerCount =
      hasTimerEntry && otherRows.some(({ id }) => lengthenedOfferIds.has(id)) ? 1 : 0
    return otherRows.length > originalCount + copyKeys.size + offerCount
  })
  expectEmptyList('duplicate entries', duplicates)
  expectEmptyList(
    'entries that share a timer',
    rows.filter((row) =>
      rows.some((other) => other !== row && row.timerId && other.timerId === row.timerId),
    ),
  )
}

export function checkTimers({ expectedState }: Simulation, rows: TimerRow[]): void {
  const activeIds = rows.filter(({ state }) => state !== 'stopped').map(({ id }) => id)

  expectEmptyList(
    'further running timers',
    rows.filter(({ state }) => state === 'running').slice(1),
  )
  expectEmptyList(
    'stopped timers that returned',
    activeIds.filter((id) => expectedState.endedTimers.get(id)),
  )
  expectEmptyList(
    'lost timers',
    [...expectedState.startedTimerIds].filter(
      (id) => !expectedState.endedTimers.has(id) && !activeIds.includes(id),
    ),
  )
}

export function checkPhonesEqualServer(
  { devices }: Simulation,
  entryRows: EntryRow[],
  timerRows: TimerRow[],
): void {
  const expectedEntries = entryRows.map((row) => [row.id, row.status, getFingerprint(row)])
  const expectedTimers = timerRows.filter(({ state }) => state !== 'stopped')

  for (const { phone } of devices) {
    const entries = sortById(phone.entryStore.getSnapshot())
    const actualEntries = entries.map((entry) => [entry.id, entry.status, getFingerprint(entry)])
    expect(actualEntries).toEqual(expectedEntries)
    expect(sortById(phone.timerStore.getSnapshot())).toMatchObject(expectedTimers)
    expect(phone.engine.status.getSnapshot().unsyncedEntryCount).toBe(0)
    expectEmptyList('unsynced timers', phone.internals.timerRecords.findRecords(UNSYNCED_INDEX_KEY))
    expectEmptyList(
      'reported errors',
      phone.reportedErrors.filter((error) => !(error instanceof InjectedError)),
    )
  }
}

function sortById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.id.localeCompare(right.id))
}
