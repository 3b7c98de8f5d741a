import { findDuplicateTime } from '@/features/sync/conflict/duplicate-time'
import { convertToEdit } from '@/features/sync/entry-store'
import { splitDraft } from '../split-draft'
import { loseResponse, type TestPhone } from '../test-phone'
import { createTestAccount, setUpGoServer } from './test-account'

const getServer = setUpGoServer()

/** Creates two phones that have both synced one draft of 60 minutes. */
async function createSharedDraft() {
  const account = await createTestAccount(getServer())
  const otherPhone = await account.createPhone()
  const edit = account.buildEdit()
  await otherPhone.entryStore.saveEntry(edit)
  await otherPhone.sync()

  async function listRows() {
    const rows = await account.listEntryRows()
    return rows.map((row) => `${row.durationMinutes} ${row.status}`).sort()
  }

  return { phone: await account.createPhone(), otherPhone, id: edit.entry.id, listRows }
}

function releaseEntry(phone: TestPhone, id: string) {
  return phone.entryStore.releaseEntries([convertToEdit(phone.getEntry(id))])
}

test('a split and the release of its new draft sync in one run', async () => {
  const { phone, id, listRows } = await createSharedDraft()
  await releaseEntry(phone, await splitDraft(phone, id, 24))

  await phone.sync()

  expect(await listRows()).toEqual(['24 released', '36 draft'])
})

test('a part of an entry that was released elsewhere is not released too', async () => {
  const { phone, otherPhone, id, listRows } = await createSharedDraft()
  await releaseEntry(phone, await splitDraft(phone, id, 24))
  await releaseEntry(otherPhone, id)
  await otherPhone.sync()

  await phone.sync()

  expect(await listRows()).toEqual(['60 released'])
})

test.each([
  ['server', ['60 draft']],
  ['phone', ['18 draft', '36 draft', '6 draft']],
] as const)(
  "keeping the %s's version of a repeated split keeps 60 minutes",
  async (keep, expected) => {
    const { phone, otherPhone, id, listRows } = await createSharedDraft()
    const partId = await splitDraft(phone, id, 24)
    await releaseEntry(phone, await splitDraft(phone, partId, 6))
    await otherPhone.editNarrative(id, 'Edited elsewhere')
    await otherPhone.sync()
    await phone.relaunch()
    await phone.sync()

    await phone.entryStore.resolveConflict(phone.getEntry(id), { keep })
    await phone.sync()

    expect(await listRows()).toEqual(expected)
  },
)

test('keeping an edit of the narrative does not restore time that was split off elsewhere', async () => {
  const { phone, otherPhone, id, listRows } = await createSharedDraft()
  await splitDraft(otherPhone, id, 24)
  await otherPhone.sync()
  await phone.editNarrative(id, 'Edited here')
  await phone.sync()

  await phone.entryStore.resolveConflict(phone.getEntry(id), { keep: 'phone' })
  await phone.sync()

  expect(await listRows()).toEqual(['24 draft', '36 draft'])
})

test('the same split on two phones adds its new draft once', async () => {
  const { phone, otherPhone, id, listRows } = await createSharedDraft()
  await splitDraft(phone, id, 24)
  await splitDraft(otherPhone, id, 24)
  await otherPhone.sync()

  await phone.sync()

  expect(await listRows()).toEqual(['24 draft', '36 draft'])
})

test('a conflict after the server accepted the split does not discard its new draft', async () => {
  const { phone, otherPhone, id, listRows } = await createSharedDraft()
  await splitDraft(phone, id, 24)
  phone.interceptOnce('/entries/push', loseResponse)
  await phone.sync()
  await phone.editNarrative(id, 'Edited here')
  await otherPhone.sync()
  await otherPhone.editNarrative(id, 'Edited elsewhere')
  await otherPhone.sync()
  await phone.sync()

  await phone.entryStore.resolveConflict(phone.getEntry(id), { keep: 'server' })
  await phone.sync()

  expect(await listRows()).toEqual(['24 draft', '36 draft'])
})

describe('an offline edit of an entry that another phone splits and deletes', () => {
  async function deleteAndFindDuplicateTime(phone: TestPhone, otherPhone: TestPhone, id: string) {
    await otherPhone.entryStore.deleteEntry(otherPhone.getEntry(id))
    await otherPhone.sync()
    await phone.sync()
    return findDuplicateTime(phone.getEntry(id).conflict!, [], phone.entryStore.getSnapshot())
  }

  test('duplicates the part if the edit preceded the split', async () => {
    const { phone, otherPhone, id } = await createSharedDraft()
    await phone.editNarrative(id, 'Edited here')
    await splitDraft(otherPhone, id, 24)

    expect(await deleteAndFindDuplicateTime(phone, otherPhone, id)).toMatchObject({ minutes: 24 })
  })

  test('duplicates nothing if the edit followed the split', async () => {
    const { phone, otherPhone, id } = await createSharedDraft()
    await splitDraft(otherPhone, id, 24)
    await otherPhone.sync()
    await phone.sync()
    await phone.editNarrative(id, 'Edited here')

    expect(await deleteAndFindDuplicateTime(phone, otherPhone, id)).toBeNull()
  })
})
