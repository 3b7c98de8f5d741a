import type { EntryRow, TimerRow } from '../support/rows'
import { getSavedVersion, isTimerConflict } from './entry-actions'
import { InjectedError } from './faults'
import { getFingerprint, getOriginId, type VersionHistory } from './ledger'
import type { World } from './world'

const MAX_DAY_MINUTES = 24 * 60

/** Fails with `label` and the offending items in the message. */
export function expectNone(label: string, items: unknown[]): void {
  expect({ [label]: items }).toEqual({ [label]: [] })
}

export function checkReleasedEntries({ releasedRows }: World, rows: EntryRow[]): void {
  const minutesByDate = new Map<string, number>()
  for (const row of rows.filter(({ status }) => status === 'released')) {
    if (!releasedRows.has(row.id)) releasedRows.set(row.id, row)
    minutesByDate.set(row.date, (minutesByDate.get(row.date) ?? 0) + (row.durationMinutes ?? 0))
  }

  expect(rows).toEqual(expect.arrayContaining([...releasedRows.values()]))
  expectNone(
    'dates over the daily limit',
    [...minutesByDate].filter(([, minutes]) => minutes > MAX_DAY_MINUTES),
  )
}

/** A phone that conflicts with itself invites the user to record the same time again. */
export function checkNoSpuriousConflicts({ devices, ledger }: World): void {
  const falseConflicts = devices
    .flatMap(({ phone }) => phone.entryStore.getSnapshot())
    .filter(({ conflict }) => conflict && !isTimerConflict(conflict))
    .filter(({ id }) => (ledger.phonesByOriginId.get(getOriginId(id))?.size ?? 0) < 2)
  expectNone('conflicts on entries that only one phone wrote', falseConflicts)
}

export function checkNoDataLoss({ devices, ledger }: World, rows: EntryRow[]): void {
  const conflictFingerprints = devices
    .flatMap(({ phone }) => phone.entryStore.getSnapshot())
    .flatMap((entry) => (entry.conflict ? getFingerprint(getSavedVersion(entry) ?? entry) : []))

  /** Returns the versions, apart from those shown in a conflict, that `isViolation` accepts. */
  function findVersions(isViolation: (history: VersionHistory, rows: EntryRow[]) => boolean) {
    return [...ledger.versions].filter(([fingerprint, history]) => {
      const matchingRows = rows.filter((row) => getFingerprint(row) === fingerprint)
      return !conflictFingerprints.includes(fingerprint) && isViolation(history, matchingRows)
    })
  }

  expectNone(
    'lost saves',
    findVersions(
      (history, matches) =>
        history.isConfirmed && history.supersededCount === 0 && matches.length === 0,
    ),
  )
  expectNone(
    'releases left as drafts with no reason',
    findVersions(
      (history, matches) =>
        history.isReleaseConfirmed &&
        !history.isSavedAgain &&
        matches.some((row) => row.status === 'draft' && row.violationCount === 0),
    ),
  )
  expectNone(
    'releases that were withdrawn or never requested',
    findVersions(
      (history, matches) =>
        history.releaseRequestCount === 0 && matches.some((row) => row.status === 'released'),
    ),
  )
  expectNone(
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
export function checkNoDuplicates({ ledger }: World, rows: EntryRow[]): void {
  const duplicates = rows.filter((row) => {
    const history = ledger.versions.get(getFingerprint(row))
    const matches = rows.filter((other) => getFingerprint(other) === getFingerprint(row))
    if (!history) return matches.length > 1

    const { copyKeys, copiedEntryIds } = history
    const originalCount = copiedEntryIds.size === 0 ? 1 : 0
    const otherRows = matches.filter(({ id }) => !copiedEntryIds.has(id))
    return otherRows.length > originalCount + copyKeys.size
  })
  expectNone('duplicate entries', duplicates)
  expectNone(
    'entries that share a timer',
    rows.filter((row) =>
      rows.some((other) => other !== row && row.timerId && other.timerId === row.timerId),
    ),
  )
}

export function checkTimers({ ledger }: World, rows: TimerRow[]): void {
  const activeIds = rows.filter(({ state }) => state !== 'stopped').map(({ id }) => id)

  expectNone('further running timers', rows.filter(({ state }) => state === 'running').slice(1))
  expectNone(
    'stopped timers that returned',
    activeIds.filter((id) => ledger.endedTimers.get(id)),
  )
  expectNone(
    'lost timers',
    [...ledger.startedTimerIds].filter(
      (id) => !ledger.endedTimers.has(id) && !activeIds.includes(id),
    ),
  )
}

export function checkPhonesEqualServer(
  { devices }: World,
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
    expect(phone.engine.status.getSnapshot()).toMatchObject({
      unsyncedEntryCount: 0,
      unsyncedTimerCount: 0,
    })
    expectNone(
      'reported errors',
      phone.reportedErrors.filter((error) => !(error instanceof InjectedError)),
    )
  }
}

function sortById<Item extends { id: string }>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => left.id.localeCompare(right.id))
}
