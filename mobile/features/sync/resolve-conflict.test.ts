import type { TimeEntry } from '@tenths/api-client'
import { buildEdit, buildServerTimeEntry } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'

const ID = '00000001-0000-4000-8000-000000000000'
const COPY_ID = '00000001-0000-4000-8000-000000000001'

/** Creates the conflict between the release of a timer's entry and the server's `serverChange`. */
async function createConflict(serverChange: Partial<TimeEntry>) {
  const { phone, mockApi } = await createMockPhone()
  await phone.entryStore.releaseEntries([buildEdit({ id: ID, timerId: ID, narrative: 'Kept' })])
  mockApi.putEntries([buildServerTimeEntry({ id: ID, timerId: ID, ...serverChange })])
  await phone.sync()
  return phone
}

test("keeping the phone's version of a release saves a draft", async () => {
  const phone = await createConflict({ status: 'draft' })

  await phone.entryStore.resolveConflict(phone.getEntry(ID), { keep: 'phone' })

  expect(phone.getEntry(ID)).toMatchObject({ narrative: 'Kept', isQueued: false })
})

test('the copy of a released entry does not name its timer', async () => {
  const phone = await createConflict({ status: 'released' })

  await phone.entryStore.resolveConflict(phone.getEntry(ID), { keep: 'phone' })

  expect(phone.getEntry(COPY_ID)).toMatchObject({ narrative: 'Kept', timerId: null })
})

test('a copy gets another id if the derived one has an unsent edit', async () => {
  const phone = await createConflict({ status: 'released' })
  await phone.entryStore.saveEntry(buildEdit({ id: COPY_ID, narrative: 'Earlier copy' }))

  await phone.entryStore.resolveConflict(phone.getEntry(ID), { keep: 'phone' })

  expect(phone.entryStore.listUnsyncedInputs()).toMatchObject([
    { narrative: 'Earlier copy' },
    { narrative: 'Kept' },
  ])
})
