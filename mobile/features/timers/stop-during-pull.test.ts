import type { TimeEntry } from '@tenths/api-client'
import { buildServerTimeEntry, buildTimer } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { syncWithActionDuringWrite } from '@/test/sync-with-action'
import type { TestPhone } from '@/test/test-phone'

const TIMER = buildTimer({ state: 'paused', startedAt: null, accumulatedSeconds: 4800 })
const DRAFT = buildServerTimeEntry({ unroundedSeconds: 3600 })
const LAST_PULLED_ENTRY = buildServerTimeEntry()

/** Creates a phone that shows `TIMER`, and whose next pull has `stopEntry` and one more entry. */
async function createPhoneBeforePull(stopEntry: TimeEntry, continuedEntryId: string | null) {
  const { phone, mockApi } = await createMockPhone()
  mockApi.putEntries([DRAFT])
  await phone.timerStore.saveTimer({ ...TIMER, continuedEntryId })
  await phone.sync()
  // A screen reads the snapshot on each notification, which caches it until the page is stored.
  phone.timerStore.subscribe(phone.timerStore.getSnapshot)
  mockApi.putEntries([stopEntry])
  mockApi.putEntries([LAST_PULLED_ENTRY])
  return phone
}

/** Syncs, and calls Stop while the write of the pulled entry `entryId` is pending. */
async function stopDuringWrite(phone: TestPhone, entryId: string): Promise<void> {
  await syncWithActionDuringWrite(phone, `entry/${entryId}`, () =>
    phone.timerActions.stopTimer(TIMER.id),
  )
  await phone.sync()
}

describe('Stop while a pull stores the entry of another phone’s Stop', () => {
  it('does not add the timer to its continued draft again', async () => {
    const stopEntry = { ...DRAFT, timerId: TIMER.id, unroundedSeconds: 8400 }
    const phone = await createPhoneBeforePull(stopEntry, DRAFT.id)

    await stopDuringWrite(phone, LAST_PULLED_ENTRY.id)

    expect(phone.getEntry(DRAFT.id)).toMatchObject({ unroundedSeconds: 8400 })
  })

  it.each([
    ['that entry', TIMER.id],
    ['a later entry', LAST_PULLED_ENTRY.id],
  ])('offers the additional time if the write of %s is pending', async (_name, entryId) => {
    const stopEntry = { ...DRAFT, id: TIMER.id, timerId: TIMER.id, unroundedSeconds: 1200 }
    const phone = await createPhoneBeforePull(stopEntry, null)

    await stopDuringWrite(phone, entryId)

    const conflicts = phone.entryStore.getSnapshot().filter((entry) => entry.conflict)
    expect(conflicts).toMatchObject([{ unroundedSeconds: 3600 }])
  })
})
