import type { TimeEntry, TimeEntryInput } from '@tenths/api-client'
import { buildEdit, buildServerTimeEntry } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { loseResponse } from '@/test/test-phone'

const ID = 'entry-1'
const NINETY_MINUTES = { durationMinutes: 90, unroundedSeconds: 5400 }
const THIRTY_MINUTES = { durationMinutes: 30, unroundedSeconds: 1800 }

/** Creates the conflict between offline `edits` of a 60-minute draft and `serverChange`. */
async function createConflict(edits: Partial<TimeEntryInput>[], serverChange: Partial<TimeEntry>) {
  const { phone, mockApi } = await createMockPhone()
  mockApi.putEntries([buildServerTimeEntry({ id: ID })])
  await phone.sync()
  for (const edit of edits) await phone.entryStore.saveEntry(buildEdit({ id: ID, ...edit }, 1))
  mockApi.putEntries([buildServerTimeEntry({ id: ID, ...serverChange })])
  await phone.relaunch()
  await phone.sync()
  return { phone, mockApi }
}

test('keeping an edit of the narrative keeps a timer that was added elsewhere', async () => {
  const serverChange = { ...NINETY_MINUTES, timerId: 'timer-1' }
  const { phone, mockApi } = await createConflict([{ narrative: 'Edited here' }], serverChange)

  await phone.entryStore.resolveConflict(phone.getEntry(ID), { keep: 'phone' })
  await phone.sync()

  expect(mockApi.getEntries()).toMatchObject([
    { narrative: 'Edited here', durationMinutes: 90, timerId: 'timer-1' },
  ])
})

test("the phone's version has its own duration if an earlier offline edit altered it", async () => {
  const edits = [THIRTY_MINUTES, { ...THIRTY_MINUTES, narrative: 'Edited here' }]

  const { phone } = await createConflict(edits, NINETY_MINUTES)

  expect(phone.getEntry(ID).conflict?.phoneVersion).toMatchObject({ durationMinutes: 30 })
})

test("the phone's version does not copy the duration of a released entry", async () => {
  const serverChange = { ...NINETY_MINUTES, status: 'released' } as const

  const { phone } = await createConflict([{ narrative: 'Edited here' }], serverChange)

  expect(phone.getEntry(ID).conflict?.phoneVersion).toMatchObject({ durationMinutes: 60 })
})

test('a duration that the user kept in one conflict is not replaced in the next', async () => {
  const { phone, mockApi } = await createConflict([{ narrative: 'Edited here' }], NINETY_MINUTES)
  await phone.entryStore.resolveConflict(phone.getEntry(ID), { keep: 'phone' })
  mockApi.putEntries([buildServerTimeEntry({ id: ID, ...THIRTY_MINUTES })])

  await phone.sync()

  expect(phone.getEntry(ID).conflict?.phoneVersion).toMatchObject({ durationMinutes: 90 })
})

test("the phone's version has its own duration if only the unrounded time was altered", async () => {
  const { phone } = await createConflict([{ unroundedSeconds: 3500 }], NINETY_MINUTES)

  expect(phone.getEntry(ID).conflict?.phoneVersion).toMatchObject({ unroundedSeconds: 3500 })
})

test('an edit of the narrative after a lost response takes the duration set elsewhere', async () => {
  const { phone, mockApi } = await createMockPhone()
  await phone.entryStore.saveEntry(buildEdit({ id: ID }))
  phone.interceptOnce('/entries/push', loseResponse)
  await phone.sync()
  await phone.editNarrative(ID, 'Edited here')
  mockApi.putEntries([buildServerTimeEntry({ id: ID, ...NINETY_MINUTES })])

  await phone.sync()

  expect(phone.getEntry(ID).conflict?.phoneVersion).toMatchObject({ durationMinutes: 90 })
})
