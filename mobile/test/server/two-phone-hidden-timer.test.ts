import { convertToEdit } from '@/features/sync/entry-store'
import { loseRequest } from '../test-phone'
import { setUpGoServer } from './test-account'
import { createPausedTimer, createPhones, listOffers, recordHourOnB } from './two-phones'

const getServer = setUpGoServer()

test("B's offer ends when a pull of A's entry hides the timer, not at the next sync", async () => {
  const { phoneA, phoneB, setTime, id } = await createPausedTimer(getServer())
  await phoneA.timerActions.stopTimer(id)
  await phoneA.sync()
  setTime('11:00')
  await phoneB.timerActions.resumeTimer(id)
  setTime('12:00')
  phoneB.interceptOnce('/timers/sync', loseRequest)
  await phoneB.sync()
  setTime('18:00')
  await phoneB.relaunch()

  await phoneB.sync()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 3600 }])
})

test("B's offer ends when a push result with A's continued draft hides the timer", async () => {
  const { account, phoneA, phoneB, setTime, syncBoth } = await createPhones(getServer())
  const edit = account.buildEdit()
  await phoneA.entryStore.saveEntry(edit)
  const id = await phoneA.timerActions.startTimer({ continuedEntryId: edit.entry.id })
  setTime('10:20')
  await phoneA.timerActions.pauseTimer(id)
  await syncBoth()
  await phoneA.timerActions.stopTimer(id)
  await phoneA.sync()
  setTime('11:00')
  await phoneB.timerActions.resumeTimer(id)
  await phoneB.entryStore.saveEntry(convertToEdit(phoneB.getEntry(edit.entry.id)))
  setTime('12:00')
  phoneB.interceptOnce('/entries', loseRequest)
  await phoneB.sync()
  setTime('18:00')

  await phoneB.sync()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 3600 }])
})

test("B's hour is offered if B saves A's entry before either phone syncs the timer", async () => {
  const { phoneA, phoneB, id } = await recordHourOnB(getServer())
  await phoneA.timerActions.stopTimer(id)
  for (const phone of [phoneA, phoneB]) {
    phone.interceptOnce('/timers/sync', loseRequest)
    await phone.sync()
  }
  await phoneB.entryStore.saveEntry(convertToEdit(phoneB.getEntry(id)))

  await phoneB.sync()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 3600 }])
})

test("the time in B's interrupted Stop is not offered again after A discards the timer", async () => {
  const { account, phoneA, phoneB, syncBoth, id } = await recordHourOnB(getServer())
  await phoneA.timerActions.discardTimer(id)
  jest.spyOn(phoneB.timerStore, 'saveTimer').mockRejectedValueOnce(new Error('Write failed'))
  await expect(phoneB.timerActions.stopTimer(id)).rejects.toThrow('Write failed')

  await syncBoth()

  expect(await account.listEntryRows()).toMatchObject([{ unroundedSeconds: 4800 }])
  expect(listOffers(phoneB)).toEqual([])
})

describe("B's synced hour on a timer that A's entry hides before B's timer request is lost", () => {
  async function hideTimerOnB() {
    const { phoneA, phoneB, id } = await recordHourOnB(getServer())
    await phoneB.sync()
    await phoneA.timerActions.stopTimer(id)
    await phoneA.sync()
    phoneB.interceptOnce('/timers/sync', loseRequest)
    return { phoneB, status: await phoneB.sync() }
  }

  test('counts as an unsynced timer', async () => {
    const { status } = await hideTimerOnB()

    expect(status).toMatchObject({ unsyncedTimerCount: 1, unsyncedEntryCount: 0 })
  })

  test('counts only as its offer after the next sync', async () => {
    const { phoneB } = await hideTimerOnB()

    const status = await phoneB.sync()

    expect(status).toMatchObject({ unsyncedTimerCount: 0, unsyncedEntryCount: 1 })
  })
})
