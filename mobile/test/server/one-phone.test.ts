import { createScopedStorage } from '@/lib/scoped-storage'
import { createMemoryStorage } from '../memory-storage'
import { loseResponse } from '../test-phone'
import { closeMatter, rejectEntry, setLicenceActive } from './support/firm-actions'
import { signIn } from './support/sign-in'
import { createTestAccount, setUpGoServer } from './test-account'

const getServer = setUpGoServer()

/** Creates a phone with one draft that has not synced. */
async function createPhoneWithDraft() {
  const account = await createTestAccount(getServer())
  const phone = await account.createPhone()
  const edit = account.buildEdit({ narrative: 'First wording' })
  await phone.entryStore.saveEntry(edit)
  return { account, phone, edit, id: edit.entry.id }
}

test('a release whose response is lost is released once, with no conflict', async () => {
  const { account, phone, edit, id } = await createPhoneWithDraft()
  await phone.entryStore.releaseEntries([edit])
  phone.interceptOnce('/entries/push', loseResponse)
  await phone.sync()

  await phone.sync()

  expect(await account.listEntryRows()).toMatchObject([{ status: 'released', releaseCount: 1 }])
  expect(phone.getEntry(id)).toMatchObject({ status: 'released', syncState: 'synced' })
})

test('an edit between a lost response and its retry gives one entry and no conflict', async () => {
  const { account, phone, id } = await createPhoneWithDraft()
  phone.interceptOnce('/entries/push', loseResponse)
  await phone.sync()
  await phone.editNarrative(id, 'Second wording')
  await phone.relaunch()

  await phone.sync()

  expect(await account.listEntryRows()).toMatchObject([{ narrative: 'Second wording' }])
  expect(phone.getEntry(id).syncState).toBe('synced')
})

test('an edit while a push is in flight survives and syncs next', async () => {
  const { account, phone, id } = await createPhoneWithDraft()
  phone.interceptOnce('/entries/push', async (request, sendRequest) => {
    await phone.editNarrative(id, 'Second wording')
    return sendRequest(request)
  })

  await phone.sync()

  expect(await account.listEntryRows()).toMatchObject([{ narrative: 'Second wording' }])
})

test('an editor left open while its draft syncs saves without a conflict', async () => {
  const { account, phone, id } = await createPhoneWithDraft()
  await phone.sync()

  await phone.entryStore.saveEntry(account.buildEdit({ id, narrative: 'Second wording' }))
  await phone.sync()

  expect(phone.getEntry(id)).toMatchObject({ narrative: 'Second wording', syncState: 'synced' })
})

test('a deleted entry stays deleted after a reinstall', async () => {
  const { account, phone, id } = await createPhoneWithDraft()
  await phone.sync()
  await phone.entryStore.deleteEntry(phone.getEntry(id))
  await phone.sync()

  const reinstalledPhone = await account.createPhone()

  expect(reinstalledPhone.entryStore.getSnapshot()).toEqual([])
})

test('undo restores a draft after its deletion has synced', async () => {
  const { account, phone, id } = await createPhoneWithDraft()
  const entry = phone.getEntry(id)
  await phone.entryStore.deleteEntry(entry)
  await phone.sync()

  await phone.entryStore.restoreEntry(entry)
  await phone.sync()

  expect(await account.listEntryRows()).toMatchObject([{ id, narrative: 'First wording' }])
})

test('one invalid entry among 50 shows its reason while 49 sync', async () => {
  const { account, phone, id } = await createPhoneWithDraft()
  await phone.editNarrative(id, 'x'.repeat(4001))
  for (let index = 0; index < 49; index += 1) await phone.entryStore.saveEntry(account.buildEdit())

  await phone.sync()

  expect(await account.listEntryRows()).toHaveLength(49)
  expect(phone.getEntry(id).violations).toMatchObject([{ field: 'narrative', reason: 'too_long' }])
})

test('an entry that the server cannot store can be deleted', async () => {
  const { phone, id } = await createPhoneWithDraft()
  await phone.sync()
  await phone.editNarrative(id, 'x'.repeat(4001))
  await phone.sync()

  await phone.entryStore.deleteEntry(phone.getEntry(id))
  const status = await phone.sync()

  expect(phone.entryStore.getSnapshot()).toEqual([])
  expect(status.unsyncedEntryCount).toBe(0)
})

test('a queued release returns to draft with the reason if its matter has closed', async () => {
  const { account, phone, edit, id } = await createPhoneWithDraft()
  await phone.entryStore.releaseEntries([edit])
  await closeMatter(getServer().database, account.firm.id, account.firm.matterId)

  await phone.sync()

  expect(phone.getEntry(id)).toMatchObject({
    status: 'draft',
    isEditable: true,
    violations: [{ field: 'matterId', reason: 'closed' }],
  })
})

test('retrying a release does not undo a rejection made in between', async () => {
  const { account, phone, edit, id } = await createPhoneWithDraft()
  await phone.entryStore.releaseEntries([edit])
  phone.interceptOnce('/entries/push', loseResponse)
  await phone.sync()
  await rejectEntry(getServer().database, account.user.id, id, 'Name the subject')

  await phone.sync()

  expect(phone.getEntry(id)).toMatchObject({ status: 'rejected', rejectReason: 'Name the subject' })
})

test('after a 401, the queue syncs when the same user signs in', async () => {
  const { account, phone } = await createPhoneWithDraft()
  await account.api.revokeToken()
  expect(await phone.sync()).toMatchObject({ needsSignIn: true, unsyncedEntryCount: 1 })

  const session = await signIn(getServer().baseUrl, account.user)
  await phone.relaunch(session.token)

  expect(await phone.sync()).toMatchObject({ needsSignIn: false, unsyncedEntryCount: 0 })
  expect(await account.listEntryRows()).toHaveLength(1)
})

test("a different user on the same phone neither sees nor sends the first user's queue", async () => {
  const deviceStorage = createMemoryStorage()
  async function signInNewUser() {
    const account = await createTestAccount(getServer())
    const scope = { firmId: account.firm.id, userId: account.user.id }
    const phone = await account.createPhone({ storage: createScopedStorage(deviceStorage, scope) })
    return { account, phone }
  }
  const firstUser = await signInNewUser()
  await firstUser.phone.entryStore.saveEntry(firstUser.account.buildEdit())

  const secondUser = await signInNewUser()

  expect(secondUser.phone.entryStore.getSnapshot()).toEqual([])
  expect(await secondUser.account.listEntryRows()).toEqual([])
})

test('the queue is kept while the licence is lapsed and syncs after renewal', async () => {
  const { account, phone } = await createPhoneWithDraft()
  await setLicenceActive(getServer().database, account.firm.id, false)
  expect(await phone.sync()).toMatchObject({ isLicenceLapsed: true, unsyncedEntryCount: 1 })

  await setLicenceActive(getServer().database, account.firm.id, true)

  expect(await phone.sync()).toMatchObject({ isLicenceLapsed: false, unsyncedEntryCount: 0 })
})

test('a first download pages through more entries than one response holds', async () => {
  const { account, phone } = await createPhoneWithDraft()
  for (let index = 0; index < 449; index += 1) await phone.entryStore.saveEntry(account.buildEdit())
  await phone.sync()

  const newPhone = await account.createPhone()

  expect(newPhone.entryStore.getSnapshot()).toHaveLength(450)
})

test('an entry saved offline keeps the time at which it was created', async () => {
  const account = await createTestAccount(getServer())
  const phone = await account.createPhone()
  const edit = account.buildEdit()
  phone.now = new Date('2024-03-04T09:15:00Z')
  await phone.entryStore.saveEntry(edit)

  await phone.sync()

  expect(phone.getEntry(edit.entry.id).createdAt).toBe('2024-03-04T09:15:00Z')
})
