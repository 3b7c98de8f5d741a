import type { TimeEntry } from '@tenths/api-client'
import { buildServerTimeEntry, buildTimer } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'

const DRAFT = buildServerTimeEntry()
const TIMER = buildTimer({ state: 'paused', startedAt: null, continuedEntryId: DRAFT.id })
const MOVED_DETAILS = {
  clientId: 'client-2',
  matterId: 'matter-2',
  taskId: 'task-2',
  activityCodeId: 'activity-2',
  billable: false,
  labels: { matterName: 'Patent Appeal' },
}

/** Returns the offer of an hour on `TIMER`, which another phone ended after `draftChange`. */
async function createOffer(draftChange: Partial<TimeEntry>) {
  const { phone, mockApi } = await createMockPhone()
  const { phone: otherPhone } = await createMockPhone(mockApi)
  mockApi.putEntries([DRAFT])
  await phone.timerStore.saveTimer(TIMER)
  await phone.sync()
  await otherPhone.sync()
  await otherPhone.timerActions.discardTimer(TIMER.id)
  await otherPhone.sync()
  mockApi.putEntries([{ ...DRAFT, ...draftChange }])
  await phone.timerActions.adjustTimer(TIMER.id, 3600)
  await phone.sync()
  return phone.entryStore.findEntry((entry) => entry.conflict !== null)
}

describe('the offer from a timer whose continued draft moved to another matter', () => {
  it('has the codes and `billable` of the draft', async () => {
    expect(await createOffer(MOVED_DETAILS)).toMatchObject(MOVED_DETAILS)
  })

  it('has the matter of a draft that was released with the timer', async () => {
    const offer = await createOffer({ ...MOVED_DETAILS, status: 'released', timerId: TIMER.id })

    expect(offer).toMatchObject({ matterId: 'matter-2' })
  })

  it('has the matter of the timer if the draft was released without it', async () => {
    const offer = await createOffer({ ...MOVED_DETAILS, status: 'released' })

    expect(offer).toMatchObject({ matterId: 'matter-1' })
  })
})
