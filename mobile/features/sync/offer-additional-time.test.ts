import type { TimeEntry } from '@tenths/api-client'
import { buildServerTimeEntry, buildTimer } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { loseRequest } from '@/test/test-phone'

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

/** Creates a phone that has added an hour to `TIMER` offline, after another phone discarded it. */
async function createPhoneWithAdditionalTime() {
  const { phone, mockApi } = await createMockPhone()
  const { phone: otherPhone } = await createMockPhone(mockApi)
  mockApi.putEntries([DRAFT])
  await phone.timerStore.saveTimer(TIMER)
  await phone.sync()
  await otherPhone.sync()
  await otherPhone.timerActions.discardTimer(TIMER.id)
  await otherPhone.sync()
  await phone.timerActions.adjustTimer(TIMER.id, 3600)
  return { phone, mockApi }
}

/** Returns the offer of the additional time, once the server's draft has `draftChange`. */
async function createOffer(draftChange: Partial<TimeEntry>) {
  const { phone, mockApi } = await createPhoneWithAdditionalTime()
  mockApi.putEntries([{ ...DRAFT, ...draftChange }])
  await phone.sync()
  return phone.entryStore.findEntry((entry) => entry.conflict !== null)
}

test('additional time that a push finds is offered although the pull of timers fails', async () => {
  const { phone } = await createPhoneWithAdditionalTime()
  phone.interceptOnce('/timers/sync', async (request, sendRequest) => {
    const response = await sendRequest(request)
    phone.interceptOnce('/timers/sync', loseRequest)
    return response
  })

  expect(await phone.sync()).toMatchObject({ isOffline: true, conflictCount: 1 })
})

describe('the offer from a timer whose continued draft moved to another matter', () => {
  test('has the codes and `billable` of the draft', async () => {
    expect(await createOffer(MOVED_DETAILS)).toMatchObject(MOVED_DETAILS)
  })

  test('has the matter of a draft that was released with the timer', async () => {
    const offer = await createOffer({ ...MOVED_DETAILS, status: 'released', timerId: TIMER.id })

    expect(offer).toMatchObject({ matterId: 'matter-2' })
  })

  test('has the matter of the timer if the draft was released without it', async () => {
    const offer = await createOffer({ ...MOVED_DETAILS, status: 'released' })

    expect(offer).toMatchObject({ matterId: 'matter-1' })
  })
})
