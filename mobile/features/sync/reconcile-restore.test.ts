import { randomUUID } from 'node:crypto'
import type { Entry } from '@tenths/api-client'
import type { MockApi } from '@/dev/api/mock-api'
import { getUserData } from '@/dev/api/mock-state'
import { getEntryMinutes } from '@/features/rules/day-totals'
import { buildServerTimeEntry } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { splitDraft } from '@/test/split-draft'
import { syncWithActionDuringWrite } from '@/test/sync-with-action'
import { loseResponse } from '@/test/test-phone'
import { failWrites } from '@/test/storage-faults'

const ORIGINAL = buildServerTimeEntry()
const SHORTENED = { ...ORIGINAL, durationMinutes: 36, unroundedSeconds: 2160 }
const PART = buildServerTimeEntry({
  durationMinutes: 24,
  unroundedSeconds: 1440,
  splitFromId: ORIGINAL.id,
})

async function createSyncedPhone(entries: Entry[]) {
  const { phone, mockApi } = await createMockPhone()
  mockApi.putEntries(entries)
  await phone.sync()
  return { phone, mockApi }
}

function restoreBackup(mockApi: MockApi, entries: Entry[]) {
  const userData = getUserData(mockApi.state)
  userData.entries.clear()
  userData.resultsByMutationId.clear()
  mockApi.putEntries(entries)
  mockApi.state.syncEpoch = randomUUID()
}

test('a second restore leaves the hours of an edit that is still in conflict', async () => {
  const lengthened = { ...ORIGINAL, durationMinutes: 120, unroundedSeconds: 7200 }
  const { phone, mockApi } = await createSyncedPhone([lengthened])
  await phone.editNarrative(ORIGINAL.id, 'Edited here')
  restoreBackup(mockApi, [ORIGINAL])
  await phone.sync()
  restoreBackup(mockApi, [{ ...ORIGINAL, narrative: 'In an older backup' }])

  await phone.sync()

  expect(phone.getEntry(ORIGINAL.id).conflict?.phoneVersion).toMatchObject({
    durationMinutes: 120,
  })
})

test('choosing the server’s version while a restore removes it keeps the entry', async () => {
  const earlierEntry = buildServerTimeEntry()
  const { phone, mockApi } = await createSyncedPhone([earlierEntry, ORIGINAL])
  mockApi.putEntries([{ ...ORIGINAL, narrative: 'Edited elsewhere' }])
  await phone.editNarrative(ORIGINAL.id, 'Edited here')
  await phone.sync()
  const shownEntry = phone.getEntry(ORIGINAL.id)
  restoreBackup(mockApi, [])

  await syncWithActionDuringWrite(phone, `entry/${earlierEntry.id}`, () =>
    Promise.allSettled([phone.entryStore.resolveConflict(shownEntry, { keep: 'server' })]),
  )

  expect(phone.getEntry(ORIGINAL.id).conflict).toMatchObject({ kind: 'missing_after_restore' })
})

describe('the missing part of a split', () => {
  test('still needs its own choice after the original is kept, if it had been released', async () => {
    const { phone, mockApi } = await createSyncedPhone([SHORTENED, { ...PART, status: 'released' }])
    restoreBackup(mockApi, [ORIGINAL])
    await phone.sync()

    await phone.entryStore.resolveConflict(phone.getEntry(ORIGINAL.id), { keep: 'phone' })

    expect(phone.getEntry(PART.id).conflict).toMatchObject({ wasReleased: true })
  })

  test.each([
    ['no original', []],
    ['only the tombstone of the original', [{ ...ORIGINAL, isDeleted: true }]],
  ])('is independent if the backup has %s', async (_name, backup) => {
    const { phone, mockApi } = await createSyncedPhone([SHORTENED, PART])
    restoreBackup(mockApi, backup)

    await phone.sync()

    expect(phone.entryStore.listSplitDraftIds(ORIGINAL.id)).toEqual([])
  })

  test('depends on the original through a part that was deleted', async () => {
    const { phone, mockApi } = await createSyncedPhone([SHORTENED, PART])
    const nestedPartId = await splitDraft(phone, PART.id, 6)
    await phone.entryStore.deleteEntry(phone.getEntry(PART.id))
    await phone.sync()
    restoreBackup(mockApi, [ORIGINAL])

    await phone.sync()

    expect(phone.entryStore.listSplitDraftIds(ORIGINAL.id)).toEqual([nestedPartId])
  })

  test('is not resent if its response was lost', async () => {
    const { phone, mockApi } = await createSyncedPhone([SHORTENED])
    await phone.entryStore.createEntryIfAbsent({
      entry: PART,
      labels: {},
      splitFromId: ORIGINAL.id,
    })
    phone.interceptOnce('/entries/push', loseResponse)
    await phone.sync()
    restoreBackup(mockApi, [ORIGINAL])

    await phone.sync()

    expect(mockApi.getEntries().map(getEntryMinutes)).toEqual([60])
  })

  test("is not included in an edit of the narrative that predates the other phone's split", async () => {
    const { phone, mockApi } = await createSyncedPhone([ORIGINAL])
    await phone.editNarrative(ORIGINAL.id, 'Edited here')
    mockApi.putEntries([SHORTENED, PART])
    await phone.sync()
    restoreBackup(mockApi, [ORIGINAL])

    await phone.sync()

    expect(phone.getEntry(ORIGINAL.id).conflict?.phoneVersion).toMatchObject({
      durationMinutes: 36,
    })
  })

  test('is not sent if the user kept it during an interrupted recovery', async () => {
    const { phone, mockApi } = await createSyncedPhone([SHORTENED, PART])
    restoreBackup(mockApi, [ORIGINAL])
    const restoreWrites = failWrites(phone.storage, new RegExp(ORIGINAL.id))
    await phone.sync()
    await phone.entryStore.resolveConflict(phone.getEntry(PART.id), { keep: 'phone' })
    restoreWrites()

    await phone.sync()

    expect(phone.getEntry(PART.id).syncState).toBe('local')
  })
})
