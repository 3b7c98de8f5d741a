import { buildServerTimeEntry } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { splitDraft } from '@/test/split-draft'
import { failWrites } from '@/test/storage-faults'
import { syncWithActionDuringWrite } from '@/test/sync-with-action'

const DRAFT = buildServerTimeEntry({ durationMinutes: 60, unroundedSeconds: 3600 })
const DRAFT_KEY = `entry/${DRAFT.id}`
const TWO_HOURS = { durationMinutes: 120, unroundedSeconds: 7200 }

async function createPhoneWithDraft() {
  const { phone, mockApi } = await createMockPhone()
  mockApi.putEntries([DRAFT])
  await phone.sync()
  return { phone, mockApi }
}

test('a split keeps its new draft while a pull stores the release of the original', async () => {
  const { phone, mockApi } = await createPhoneWithDraft()
  mockApi.putEntries([{ ...DRAFT, status: 'released' }])

  await syncWithActionDuringWrite(phone, DRAFT_KEY, () => splitDraft(phone, DRAFT.id, 24))

  const part = phone.entryStore.findEntry(({ splitFromId }) => splitFromId === DRAFT.id)
  expect(part).toMatchObject({ durationMinutes: 24 })
})

test('a split that cannot shorten the original adds no draft while a pull changes its hours', async () => {
  const { phone, mockApi } = await createPhoneWithDraft()
  mockApi.putEntries([{ ...DRAFT, ...TWO_HOURS }])

  const sync = syncWithActionDuringWrite(phone, DRAFT_KEY, () => {
    failWrites(phone.storage, new RegExp(DRAFT_KEY))
    return splitDraft(phone, DRAFT.id, 24)
  })

  await expect(sync).rejects.toThrow('Storage is full')
  expect(phone.entryStore.getSnapshot()).toMatchObject([{ durationMinutes: 120 }])
})

test('an undone deletion takes the hours that a pull was storing during the deletion', async () => {
  const { phone, mockApi } = await createPhoneWithDraft()
  const shownEntry = phone.getEntry(DRAFT.id)
  mockApi.putEntries([{ ...DRAFT, ...TWO_HOURS }])
  await syncWithActionDuringWrite(phone, DRAFT_KEY, () => phone.entryStore.deleteEntry(shownEntry))

  await phone.entryStore.restoreEntry(shownEntry)
  await phone.sync()

  expect(phone.getEntry(DRAFT.id).conflict?.phoneVersion).toMatchObject({ durationMinutes: 120 })
})
