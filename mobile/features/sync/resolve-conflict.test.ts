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

describe('after the app is killed between storing a copy and ending its conflict', () => {
  async function interruptCopy() {
    const phone = await createConflict({ status: 'released' })
    const { setItem } = phone.storage
    jest
      .spyOn(phone.storage, 'setItem')
      .mockImplementationOnce(setItem)
      .mockRejectedValueOnce(new Error('process killed'))
    const resolution = phone.entryStore.resolveConflict(phone.getEntry(ID), { keep: 'phone' })
    await expect(resolution).rejects.toThrow('process killed')
    await phone.relaunch()
    return phone
  }

  test('a sync ends the conflict', async () => {
    const phone = await interruptCopy()

    expect(await phone.sync()).toMatchObject({ conflictCount: 0 })
  })

  test('repeating the choice makes no second copy, although the first was edited', async () => {
    const phone = await interruptCopy()
    await phone.entryStore.saveEntry(buildEdit({ id: COPY_ID, narrative: 'Edited copy' }))

    await phone.entryStore.resolveConflict(phone.getEntry(ID), { keep: 'phone' })

    expect(phone.entryStore.listUnsyncedInputs()).toMatchObject([{ narrative: 'Edited copy' }])
  })

  test('the conflict remains if the user deletes the copy', async () => {
    const phone = await interruptCopy()

    await phone.entryStore.deleteEntry(phone.getEntry(COPY_ID))

    expect(await phone.sync()).toMatchObject({ conflictCount: 1 })
  })
})
