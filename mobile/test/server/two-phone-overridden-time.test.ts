import { loseResponse, type TestPhone } from '../test-phone'
import { setUpGoServer } from './test-account'
import { acceptOffers, createPhones, listOffers, recordHourOnB } from './two-phones'

const getServer = setUpGoServer()

/** The first timer request is refused as stale. The second applies, and its response is lost. */
function loseOverrideResponse(phone: TestPhone) {
  phone.interceptOnce('/timers/sync', (request, sendRequest) => {
    phone.interceptOnce('/timers/sync', loseResponse)
    return sendRequest(request)
  })
}

test("B's offline hour is offered on B when A's later resume syncs first", async () => {
  const { phoneA, phoneB, syncBoth, id } = await recordHourOnB(getServer())
  await phoneA.timerActions.resumeTimer(id)

  await syncBoth()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 3600 }])
  expect(listOffers(phoneA)).toEqual([])
})

test('accepting an offer leaves its timer running on both phones', async () => {
  const { phoneA, phoneB, syncBoth, id } = await recordHourOnB(getServer())
  await phoneA.timerActions.resumeTimer(id)
  await syncBoth()

  await acceptOffers(phoneB)
  await syncBoth()

  for (const { entryStore, timerStore } of [phoneA, phoneB]) {
    expect(entryStore.getSnapshot()).toMatchObject([{ syncState: 'synced' }])
    expect(timerStore.getTimer(id)).toMatchObject({ state: 'running' })
  }
})

test("B's synced hour is offered on A when A's later resume replaces it", async () => {
  const { phoneA, phoneB, syncBoth, id } = await recordHourOnB(getServer())
  await phoneB.sync()
  await phoneA.timerActions.resumeTimer(id)

  await syncBoth()

  expect(phoneB.timerStore.getTimer(id)).toMatchObject({
    state: 'running',
    accumulatedSeconds: 1200,
  })
  expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 3600 }])
  expect(listOffers(phoneB)).toEqual([])
})

test("B's synced hour is offered once after a lost response and a relaunch", async () => {
  const { phoneA, phoneB, syncBoth, id } = await recordHourOnB(getServer())
  await phoneB.sync()
  await phoneA.timerActions.resumeTimer(id)
  loseOverrideResponse(phoneA)
  await phoneA.sync()
  await phoneA.relaunch()

  await syncBoth()

  expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 3600 }])
})

test("B's synced hour is offered when offline A stops after two hours of its own", async () => {
  const { account, phoneA, phoneB, setTime, syncBoth, id } = await recordHourOnB(getServer())
  await phoneB.sync()
  await phoneA.timerActions.resumeTimer(id)
  setTime('15:00')
  await phoneA.timerActions.stopTimer(id)

  await syncBoth()

  expect(await account.listEntryRows()).toMatchObject([{ unroundedSeconds: 8400 }])
  expect([phoneA, phoneB].flatMap(listOffers)).toMatchObject([{ unroundedSeconds: 3600 }])
})

test("A's stop that overrides B's hour counts as an unsynced timer if its response is lost", async () => {
  const { phoneA, phoneB, setTime, id } = await recordHourOnB(getServer())
  await phoneB.sync()
  await phoneA.timerActions.resumeTimer(id)
  setTime('15:00')
  await phoneA.timerActions.stopTimer(id)
  loseOverrideResponse(phoneA)

  const status = await phoneA.sync()

  expect(status).toMatchObject({ unsyncedTimerCount: 1, unsyncedEntryCount: 0 })
})

test("B's synced hour is offered with its later time when A has stopped an older state", async () => {
  const { phoneA, phoneB, setTime, syncBoth, id } = await recordHourOnB(getServer())
  await phoneB.sync()
  await phoneA.timerActions.stopTimer(id)
  await phoneB.timerActions.resumeTimer(id)
  setTime('13:30')

  await syncBoth()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 3600 }, { unroundedSeconds: 1800 }])
})

test("a later edit of the note keeps B's offline hour on the timer", async () => {
  const { phoneA, phoneB, syncBoth, id } = await recordHourOnB(getServer())
  await phoneA.timerActions.updateTimer(id, { note: 'Later' })

  await syncBoth()

  expect(phoneA.timerStore.getTimer(id)).toMatchObject({ note: 'Later', accumulatedSeconds: 4800 })
  expect([phoneA, phoneB].flatMap(listOffers)).toEqual([])
})

test("an offline edit of the note does not undo the other phone's earlier pause", async () => {
  const { phoneA, phoneB, setTime, syncBoth } = await createPhones(getServer())
  const id = await phoneA.timerActions.startTimer()
  await syncBoth()
  setTime('10:30')
  await phoneA.timerActions.pauseTimer(id)
  setTime('14:00')
  await phoneB.timerActions.updateTimer(id, { note: 'Later' })

  await syncBoth()

  const expected = { note: 'Later', state: 'paused', accumulatedSeconds: 1800 }
  expect(phoneA.timerStore.getTimer(id)).toMatchObject(expected)
})

test('an offline pause replaces a later automatic pause, and nothing is offered', async () => {
  const { phoneA, phoneB, setTime, syncBoth } = await createPhones(getServer())
  const id = await phoneA.timerActions.startTimer()
  await phoneA.sync()
  setTime('10:10')
  await phoneA.timerActions.pauseTimer(id)
  setTime('10:20')
  await phoneB.timerActions.startTimer()
  await phoneB.sync()

  await syncBoth()

  expect(phoneB.timerStore.getTimer(id)?.accumulatedSeconds).toBe(600)
  expect([phoneA, phoneB].flatMap(listOffers)).toEqual([])
})

describe('an hour that two phones offer', () => {
  async function offerOnTwoPhones() {
    const { account, phoneA, phoneB, id } = await recordHourOnB(getServer())
    await phoneB.sync()
    const phoneC = await account.createPhone()
    await phoneA.timerActions.discardTimer(id)
    for (const phone of [phoneA, phoneB, phoneC]) await phone.sync()
    expect([phoneB, phoneC].flatMap(listOffers)).toHaveLength(2)
    return { account, phoneB, phoneC }
  }

  test('makes one draft if it is accepted on both', async () => {
    const { account, phoneB, phoneC } = await offerOnTwoPhones()

    for (const phone of [phoneB, phoneC]) {
      await acceptOffers(phone)
      await phone.sync()
    }

    expect(await account.listEntryRows()).toMatchObject([{ unroundedSeconds: 3600 }])
  })

  test('is withdrawn on one once it is accepted on the other', async () => {
    const { phoneB, phoneC } = await offerOnTwoPhones()
    await acceptOffers(phoneB)
    await phoneB.sync()

    await phoneC.sync()

    expect(listOffers(phoneC)).toEqual([])
  })
})
