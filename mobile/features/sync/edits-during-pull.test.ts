import { buildServerTimeEntry } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { splitDraft } from '@/test/split-draft'
import { syncWithActionDuringWrite } from '@/test/sync-with-action'

const DRAFT = buildServerTimeEntry({ durationMinutes: 60, unroundedSeconds: 3600 })
const DRAFT_KEY = `entry/${DRAFT.id}`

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
