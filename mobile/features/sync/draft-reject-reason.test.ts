import { randomUUID } from 'node:crypto'
import { buildMatter, buildServerTimeEntry } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { convertToEdit } from './entry-store'

const REASON = 'Name the subject'
const DRAFT = buildServerTimeEntry()

async function pullRejectedEntry() {
  const { phone, mockApi } = await createMockPhone()
  mockApi.putEntries([{ ...DRAFT, narrative: 'Call', status: 'rejected', rejectReason: REASON }])
  await phone.sync()
  return { phone, mockApi }
}

async function saveRejectedEntry() {
  const { phone, mockApi } = await pullRejectedEntry()
  await phone.editNarrative(DRAFT.id, DRAFT.narrative)
  await phone.sync()
  return { phone, mockApi }
}

describe("a rejected entry that is saved as a draft keeps billing's reason", () => {
  test('when another phone saves it', async () => {
    const { phone, mockApi } = await pullRejectedEntry()
    mockApi.putEntries([DRAFT])

    await phone.sync()

    expect(phone.getEntry(DRAFT.id)).toMatchObject({ status: 'draft', rejectReason: REASON })
  })

  test("when the user keeps the phone's version of a conflict", async () => {
    const { phone, mockApi } = await saveRejectedEntry()
    await phone.editNarrative(DRAFT.id, 'Edited here')
    mockApi.putEntries([{ ...DRAFT, narrative: 'Edited elsewhere' }])
    await phone.sync()

    await phone.entryStore.resolveConflict(phone.getEntry(DRAFT.id), { keep: 'phone' })

    expect(phone.getEntry(DRAFT.id).rejectReason).toBe(REASON)
  })

  test('when a release is resent on a newer version and refused', async () => {
    const { phone, mockApi } = await saveRejectedEntry()
    await phone.entryStore.releaseEntries([convertToEdit(phone.getEntry(DRAFT.id))])
    mockApi.putEntries([DRAFT])
    mockApi.putCodes({ matters: [buildMatter({ open: false })] })

    await phone.sync()

    expect(phone.getEntry(DRAFT.id).rejectReason).toBe(REASON)
  })

  test.each([
    { content: 'the same content', narrative: DRAFT.narrative },
    { content: 'other content', narrative: 'In the backup' },
  ])('after a restore of a draft with $content', async ({ narrative }) => {
    const { phone, mockApi } = await saveRejectedEntry()
    mockApi.putEntries([{ ...DRAFT, narrative }])
    mockApi.state.syncEpoch = randomUUID()

    await phone.sync()

    expect(phone.getEntry(DRAFT.id).rejectReason).toBe(REASON)
  })
})
