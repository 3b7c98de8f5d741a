import type { TimeEntry } from '@tenths/api-client'
import { buildLocalTimeEntry, buildServerTimeEntry } from '@/test/builders'
import type { ConflictKind, EntryConflict } from '../local-entry'
import { findDuplicateTime } from './duplicate-time'

const ID = 'original'
const SERVER_PART = buildLocalTimeEntry({ durationMinutes: 24, splitFromId: ID, baseVersion: 7 })
const SPLIT_DRAFT = buildLocalTimeEntry({ durationMinutes: 24, splitFromId: ID, baseVersion: 6 })

/** Builds a conflict whose phone version is an edit of version 5. */
function buildDurationConflict(
  kind: ConflictKind,
  phoneMinutes: number,
  serverChange: Partial<TimeEntry>,
): EntryConflict {
  return {
    kind,
    phoneVersion: buildLocalTimeEntry({ id: ID, durationMinutes: phoneMinutes, baseVersion: 5 }),
    serverVersion: buildServerTimeEntry({ id: ID, ...serverChange }),
    wasReleased: false,
  }
}

describe('an entry that another phone shortened to 36 minutes', () => {
  test.each([
    [66, 24],
    [42, 6],
  ])('with %d minutes here duplicates %d of a 24-minute part', (phoneMinutes, expected) => {
    const conflict = buildDurationConflict('edited_elsewhere', phoneMinutes, {
      durationMinutes: 36,
    })

    expect(findDuplicateTime(conflict, [], [SERVER_PART])?.minutes).toBe(expected)
  })

  test('duplicates nothing with 36 minutes here', () => {
    const conflict = buildDurationConflict('edited_elsewhere', 36, { durationMinutes: 36 })

    expect(findDuplicateTime(conflict, [], [SERVER_PART])).toBeNull()
  })

  test('omits a part that is older than the edit', () => {
    const conflict = buildDurationConflict('edited_elsewhere', 66, { durationMinutes: 36 })
    const olderPart = buildLocalTimeEntry({ splitFromId: ID, baseVersion: 4 })

    const duplicateTime = findDuplicateTime(conflict, [], [olderPart, SERVER_PART])

    expect(duplicateTime?.serverParts).toEqual([SERVER_PART])
  })

  test('can duplicate the whole difference while no part has arrived', () => {
    const conflict = buildDurationConflict('edited_elsewhere', 66, { durationMinutes: 36 })

    expect(findDuplicateTime(conflict, [], [])).toMatchObject({
      minutes: 30,
      source: 'unsentParts',
    })
  })

  test('duplicates its own time too once it is released', () => {
    const conflict = buildDurationConflict('released_elsewhere', 66, {
      durationMinutes: 36,
      status: 'released',
    })

    expect(findDuplicateTime(conflict, [], [SERVER_PART])?.minutes).toBe(60)
  })
})

test('a longer offer duplicates the same offer that another phone has released', () => {
  const conflict = buildDurationConflict('additional_time', 120, { status: 'released' })

  expect(findDuplicateTime(conflict, [], [])).toMatchObject({ minutes: 60, source: 'release' })
})

test.each(['deleted_elsewhere', 'additional_time'] as const)(
  'a conflict of kind %s duplicates the part that was split from the deleted entry',
  (kind) => {
    const tombstone = buildServerTimeEntry({ id: ID, durationMinutes: 36, isDeleted: true })
    const conflict = { ...buildDurationConflict(kind, 60, {}), serverVersion: null, tombstone }

    expect(findDuplicateTime(conflict, [], [SERVER_PART])).toMatchObject({
      minutes: 24,
      source: 'serverParts',
    })
  },
)

describe('a split that a restore undid', () => {
  test("duplicates nothing if it replaces the backup's draft", () => {
    const conflict = buildDurationConflict('differs_after_restore', 36, { durationMinutes: 30 })

    expect(findDuplicateTime(conflict, [SPLIT_DRAFT], [SPLIT_DRAFT])).toBeNull()
  })

  test("duplicates all of the backup's released entry", () => {
    const conflict = buildDurationConflict('differs_after_restore', 36, { status: 'released' })

    const duplicateTime = findDuplicateTime(conflict, [SPLIT_DRAFT], [SPLIT_DRAFT])

    expect(duplicateTime).toMatchObject({ minutes: 60, source: 'release' })
  })

  test('duplicates the part of a split that another phone has repeated', () => {
    const conflict = buildDurationConflict('differs_after_restore', 36, { durationMinutes: 36 })

    const duplicateTime = findDuplicateTime(conflict, [SPLIT_DRAFT], [SPLIT_DRAFT, SERVER_PART])

    expect(duplicateTime).toMatchObject({ minutes: 24, serverParts: [SERVER_PART] })
  })
})
