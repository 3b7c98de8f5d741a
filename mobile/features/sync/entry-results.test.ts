import type { EntryMutationResult } from '@tenths/api-client'
import { buildEdit, buildServerTimeEntry } from '@/test/builders'
import type { EntryChange, EntryRecord } from './entry-record'
import { applyEntryResult, resolveRedundantConflict } from './entry-results'

const id = 'entry-1'
const createId = () => 'new-mutation'
const SAVE: EntryChange = {
  ...buildEdit({ id }),
  mutationId: 'mutation-1',
  action: 'save',
  createdAt: '2027-01-22T10:00:00Z',
}

describe('applyEntryResult', () => {
  const result: EntryMutationResult = {
    mutationId: 'mutation-1',
    outcome: 'synced',
    isApplied: true,
    violations: [],
  }

  test("restarts ownVersions after another phone's write", () => {
    const change = { ...SAVE, baseVersion: 2 }
    const ownVersions = { first: 0, last: 1 }
    const record = { id, localChange: change, sentMutation: change, ownVersions }
    const entry = buildServerTimeEntry({ id, version: 3 })

    const updatedRecord = applyEntryResult(
      record,
      { ...result, entry, appliedVersion: 3 },
      createId,
    )

    expect(updatedRecord?.ownVersions).toEqual({ first: 2, last: 3 })
  })

  test('keeps a release that was queued after the unstorable save', () => {
    const localChange: EntryChange = { ...SAVE, mutationId: 'mutation-2', action: 'release' }
    const refusal: EntryMutationResult = { ...result, isApplied: false, reason: 'unstorable' }

    const updatedRecord = applyEntryResult(
      { id, localChange, sentMutation: SAVE },
      refusal,
      createId,
    )

    expect(updatedRecord).toEqual({ id, localChange })
  })
})

describe('resolveRedundantConflict', () => {
  const refusedRelease: EntryRecord = {
    id,
    localChange: { ...SAVE, action: 'release' },
    conflictReason: 'changed_elsewhere',
  }

  test('queues a release again on a newer draft with the same content', () => {
    const serverRow = buildServerTimeEntry({ id, version: 2 })

    const resolved = resolveRedundantConflict({ ...refusedRelease, serverRow }, createId)

    expect(resolved?.localChange).toMatchObject({
      mutationId: 'new-mutation',
      action: 'release',
      baseVersion: 2,
    })
  })

  test('drops a release of content that the firm has rejected', () => {
    const serverRow = buildServerTimeEntry({ id, status: 'rejected' })

    const resolved = resolveRedundantConflict({ ...refusedRelease, serverRow }, createId)

    expect(resolved).toEqual({ id, serverRow })
  })

  test('keeps a longer offer whose accepted draft was deleted', () => {
    const serverRow = buildServerTimeEntry({ id, unroundedSeconds: 600, isDeleted: true })
    const offer: EntryRecord = {
      id,
      serverRow,
      localChange: SAVE,
      conflictReason: 'additional_time',
    }

    expect(resolveRedundantConflict(offer, createId)).toBe(offer)
  })
})
