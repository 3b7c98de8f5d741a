import { addHours } from 'date-fns/addHours'
import { buildServerTimeEntry, buildTimer } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { syncWithActionDuringWrite } from '@/test/sync-with-action'
import { loseRequest, type TestPhone } from '@/test/test-phone'
import type { TimerActions } from './timer-actions'

// At the test phones' clock, it has run for one hour.
const TIMER = buildTimer({ startedAt: '2027-01-22T09:00:00Z', updatedAt: '2027-01-22T09:00:00Z' })
const TIMER_KEY = `timer/${TIMER.id}`
const TIMER_MATTER = { clientId: 'client-1', matterId: 'matter-1', labels: {} }
const OTHER_MATTER = { ...TIMER_MATTER, matterId: 'matter-2' }

async function createPhonesWithTimer() {
  const { phone, mockApi } = await createMockPhone()
  const { phone: otherPhone } = await createMockPhone(mockApi)
  await phone.timerStore.saveTimer(TIMER)
  await phone.sync()
  await otherPhone.sync()
  // A screen reads the snapshot on each notification, which caches it until the page is stored.
  phone.timerStore.subscribe(phone.timerStore.getSnapshot)
  return { phone, otherPhone, mockApi }
}

function listOffers(phone: TestPhone) {
  return phone.entryStore.getSnapshot().filter((entry) => entry.conflict)
}

it('stores a pause without waiting for a pending request for timers', async () => {
  const { phone } = await createPhonesWithTimer()
  phone.interceptOnce('/timers/sync', async (request, sendRequest) => {
    await phone.timerActions.pauseTimer(TIMER.id)
    return sendRequest(request)
  })

  await phone.sync()

  expect(phone.timerStore.getTimer(TIMER.id)).toMatchObject({ state: 'paused' })
})

describe('while a pull stores 30 minutes that another phone added to a timer', () => {
  async function runDuringPull(action: (actions: TimerActions) => Promise<unknown>) {
    const { phone, otherPhone } = await createPhonesWithTimer()
    await otherPhone.timerActions.adjustTimer(TIMER.id, 1800)
    await otherPhone.sync()
    await syncWithActionDuringWrite(phone, TIMER_KEY, () => action(phone.timerActions))
    await phone.sync()
    return phone
  }

  it.each<[string, (actions: TimerActions) => Promise<unknown>, number]>([
    ['Pause', (actions) => actions.pauseTimer(TIMER.id), 5400],
    ['the start of another timer', (actions) => actions.switchToMatter(OTHER_MATTER), 5400],
    ['an adjustment', (actions) => actions.adjustTimer(TIMER.id, 360), 2160],
    ['an edit of the note', (actions) => actions.updateTimer(TIMER.id, { note: 'Call' }), 1800],
  ])('%s keeps them on the timer', async (_name, action, accumulatedSeconds) => {
    const phone = await runDuringPull(action)

    expect(phone.timerStore.getTimer(TIMER.id)).toMatchObject({ accumulatedSeconds })
  })

  it('Stop includes them in the draft', async () => {
    const phone = await runDuringPull((actions) => actions.stopTimer(TIMER.id))

    expect(phone.getEntry(TIMER.id)).toMatchObject({ unroundedSeconds: 5400 })
  })
})

describe('while a pull stores another phone’s Discard', () => {
  it('Pause does not restore the timer', async () => {
    const { phone, otherPhone } = await createPhonesWithTimer()
    await otherPhone.timerActions.discardTimer(TIMER.id)
    await otherPhone.sync()

    await syncWithActionDuringWrite(phone, TIMER_KEY, () => {
      phone.interceptOnce('/timers/sync', loseRequest)
      return phone.timerActions.pauseTimer(TIMER.id)
    })

    expect(phone.timerStore.getSnapshot()).toEqual([])
  })
})

describe('while a pull stores the entry of another phone’s Stop', () => {
  it('a switch to the stopped timer’s matter starts a new timer', async () => {
    const { phone, mockApi } = await createPhonesWithTimer()
    const laterEntry = buildServerTimeEntry()
    mockApi.putEntries([buildServerTimeEntry({ id: TIMER.id, timerId: TIMER.id })])
    mockApi.putEntries([laterEntry])

    await syncWithActionDuringWrite(phone, `entry/${laterEntry.id}`, () =>
      phone.timerActions.switchToMatter(TIMER_MATTER),
    )

    expect(phone.timerStore.getSnapshot()).toMatchObject([{ state: 'running' }])
  })

  it('an edit of the note does not extend the offer until the next sync', async () => {
    const { phone, otherPhone } = await createPhonesWithTimer()
    otherPhone.now = new Date('2027-01-22T09:20:00Z')
    await otherPhone.timerActions.stopTimer(TIMER.id)
    await otherPhone.sync()
    phone.interceptOnce('/timers/sync', loseRequest)

    await syncWithActionDuringWrite(phone, `entry/${TIMER.id}`, () =>
      phone.timerActions.updateTimer(TIMER.id, { note: 'Call' }),
    )
    phone.now = addHours(phone.now, 5)
    await phone.sync()

    expect(listOffers(phone)).toMatchObject([{ unroundedSeconds: 2400 }])
  })
})
