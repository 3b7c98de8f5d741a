import { buildEdit, buildMatter, buildServerTimeEntry } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { loseRequest, loseResponse } from '@/test/test-phone'
import { getSplitIndexKey } from './split-drafts'

const ID = 'entry-1'

async function createPhoneWithQueuedRelease() {
  const { phone, mockApi } = await createMockPhone()
  mockApi.putCodes({ matters: [buildMatter()] })
  await phone.sync()
  await phone.entryStore.releaseEntries([buildEdit({ id: ID, narrative: 'Queued wording' })])
  return { phone, mockApi }
}

test('a release queued offline is withdrawn to an editable draft with its content', async () => {
  const { phone } = await createPhoneWithQueuedRelease()
  phone.interceptOnce('/settings', loseRequest)
  await phone.sync()

  expect(await phone.entryStore.withdrawRelease(ID)).toBe(true)

  expect(phone.getEntry(ID)).toMatchObject({
    narrative: 'Queued wording',
    isEditable: true,
    canWithdrawRelease: false,
  })
})

test('a withdrawn release reaches the server as a draft after a relaunch', async () => {
  const { phone, mockApi } = await createPhoneWithQueuedRelease()
  await phone.entryStore.withdrawRelease(ID)
  await phone.relaunch()

  await phone.sync()

  expect(mockApi.getEntries()).toMatchObject([{ status: 'draft', narrative: 'Queued wording' }])
})

test('a release whose response was lost cannot be withdrawn', async () => {
  const { phone } = await createPhoneWithQueuedRelease()
  phone.interceptOnce('/entries/push', loseResponse)
  await phone.sync()

  expect(await phone.entryStore.withdrawRelease(ID)).toBe(false)

  expect(phone.getEntry(ID)).toMatchObject({ isQueued: true, canWithdrawRelease: false })
})

test('a release queued behind an unacknowledged save can be withdrawn', async () => {
  const { phone, mockApi } = await createMockPhone()
  await phone.entryStore.saveEntry(buildEdit({ id: ID, narrative: 'Saved wording' }))
  phone.interceptOnce('/entries/push', loseResponse)
  await phone.sync()
  await phone.entryStore.releaseEntries([buildEdit({ id: ID, narrative: 'Queued wording' })])

  await phone.entryStore.withdrawRelease(ID)
  await phone.sync()

  expect(mockApi.getEntries()).toMatchObject([{ status: 'draft', narrative: 'Queued wording' }])
})

test('a withdrawal made while a push is storing the release as sent is refused', async () => {
  const { phone, mockApi } = await createPhoneWithQueuedRelease()
  const { setItem } = phone.storage
  let withdrawal: Promise<boolean> | undefined
  jest.spyOn(phone.storage, 'setItem').mockImplementation((key, value) => {
    if (key === `entry/${ID}`) withdrawal ??= phone.entryStore.withdrawRelease(ID)
    return setItem(key, value)
  })

  await phone.sync()

  expect(await withdrawal).toBe(false)
  expect(mockApi.getEntries()).toMatchObject([{ status: 'released' }])
})

test('a push that selects a release while its withdrawal is being stored sends a draft', async () => {
  const { phone, mockApi } = await createPhoneWithQueuedRelease()
  const { entryRecords } = phone.internals
  const { findRecords } = entryRecords
  let withdrawal: Promise<boolean> | undefined
  // The push reads the split index while it selects a batch.
  jest.spyOn(entryRecords, 'findRecords').mockImplementation((indexKey) => {
    if (indexKey === getSplitIndexKey(ID)) withdrawal ??= phone.entryStore.withdrawRelease(ID)
    return findRecords(indexKey)
  })

  await phone.sync()

  expect(await withdrawal).toBe(true)
  expect(mockApi.getEntries()).toMatchObject([{ status: 'draft' }])
})

test('a release that has become a conflict is not withdrawn', async () => {
  const { phone, mockApi } = await createPhoneWithQueuedRelease()
  mockApi.putEntries([buildServerTimeEntry({ id: ID, narrative: 'Edited elsewhere' })])
  await phone.sync()

  expect(await phone.entryStore.withdrawRelease(ID)).toBe(false)

  expect(phone.getEntry(ID)).toMatchObject({ syncState: 'conflict', canWithdrawRelease: false })
})
