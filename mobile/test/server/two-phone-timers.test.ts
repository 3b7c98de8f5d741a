import { loseRequest, loseResponse } from '../test-phone'
import { setUpGoServer } from './test-account'
import { createPausedTimer, createPhones, listOffers } from './two-phones'

const getServer = setUpGoServer()

test('a timer started later on an offline phone pauses the earlier one at that instant', async () => {
  const { phoneA, phoneB, setTime, syncBoth } = await createPhones(getServer())
  const idA = await phoneA.timerActions.startTimer()
  await phoneA.sync()
  setTime('10:20')
  const idB = await phoneB.timerActions.startTimer()
  setTime('11:00')

  await syncBoth()

  for (const { timerStore } of [phoneA, phoneB]) {
    expect(timerStore.getTimer(idA)).toMatchObject({ state: 'paused', accumulatedSeconds: 1200 })
    expect(timerStore.getTimer(idB)).toMatchObject({ state: 'running' })
  }
})

test.each(['phoneA', 'phoneB'] as const)(
  'of two actions on one timer, the later wins if %s syncs first',
  async (firstPhone) => {
    const context = await createPausedTimer(getServer())
    const { phoneA, phoneB, setTime, syncBoth, id } = context
    setTime('10:30')
    await phoneB.timerActions.updateTimer(id, { note: 'Earlier' })
    setTime('10:40')
    await phoneA.timerActions.updateTimer(id, { note: 'Later' })

    await context[firstPhone].sync()
    await syncBoth()

    expect(phoneB.timerStore.getTimer(id)?.note).toBe('Later')
  },
)

test('a timer started from a non-billable entry and stopped on another phone is non-billable', async () => {
  const { account, phoneA, phoneB, syncBoth } = await createPhones(getServer())
  const edit = account.buildEdit({ billable: false })
  await phoneA.entryStore.saveEntry(edit)
  const id = await phoneA.timerActions.startTimerFromEntry(phoneA.getEntry(edit.entry.id))
  await syncBoth()

  await phoneB.timerActions.stopTimer(id)

  expect(phoneB.getEntry(id)).toMatchObject({ billable: false })
})

test('an offline discard overrides a later resume that synced first', async () => {
  const { account, phoneA, phoneB, setTime, id } = await createPausedTimer(getServer())
  await phoneA.timerActions.discardTimer(id)
  setTime('11:00')
  await phoneB.timerActions.resumeTimer(id)
  await phoneB.sync()

  await phoneA.sync()

  expect(await account.listTimerRows()).toMatchObject([{ state: 'stopped' }])
})

test.each(['stopTimer', 'discardTimer'] as const)(
  'after %s on A, three hours resumed on offline B are offered as a new draft',
  async (action) => {
    const context = await createPausedTimer(getServer())
    const { account, phoneA, phoneB, setTime, syncBoth, id } = context
    await phoneA.timerActions[action](id)
    setTime('11:00')
    await phoneB.timerActions.resumeTimer(id)
    setTime('14:00')

    await syncBoth()

    expect(await account.listTimerRows()).toMatchObject([{ state: 'stopped' }])
    expect(phoneB.timerStore.getSnapshot()).toEqual([])
    expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 10_800 }])
  },
)

test('time that B synced is offered back when offline A stops an older state', async () => {
  const { phoneA, phoneB, setTime, syncBoth, id } = await createPausedTimer(getServer())
  setTime('11:00')
  await phoneB.timerActions.resumeTimer(id)
  await phoneB.sync()
  setTime('14:00')
  await phoneA.timerActions.stopTimer(id)

  await syncBoth()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 10_800 }])
})

test("additional time is offered once when A's entry arrives before its stop", async () => {
  const { phoneA, phoneB, setTime, syncBoth, id } = await createPausedTimer(getServer())
  await phoneA.timerActions.stopTimer(id)
  phoneA.interceptOnce('/timers/sync', loseRequest)
  setTime('11:00')
  await phoneB.timerActions.resumeTimer(id)
  setTime('14:00')

  await syncBoth()
  await syncBoth()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 10_800 }])
})

test("additional time on a continued draft does not subtract the draft's earlier time", async () => {
  const { account, phoneA, phoneB, setTime, syncBoth } = await createPhones(getServer())
  const edit = account.buildEdit({ unroundedSeconds: 3600 })
  await phoneA.entryStore.saveEntry(edit)
  const id = await phoneA.timerActions.startTimer({ continuedEntryId: edit.entry.id })
  await syncBoth()
  setTime('10:20')
  await phoneA.timerActions.stopTimer(id)
  phoneA.interceptOnce('/timers/sync', loseRequest)
  setTime('10:50')
  await phoneB.timerActions.pauseTimer(id)

  await syncBoth()
  await syncBoth()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 1800 }])
})

test('a phone that only pulled a running timer is offered nothing after the stop', async () => {
  const { phoneA, phoneB, setTime, syncBoth } = await createPhones(getServer())
  const id = await phoneA.timerActions.startTimer()
  await syncBoth()
  setTime('10:30')
  await phoneA.timerActions.stopTimer(id)
  setTime('18:00')

  await syncBoth()

  expect(listOffers(phoneB)).toEqual([])
})

test('a resume whose response was lost is not offered again if the stop included it', async () => {
  const { phoneA, phoneB, setTime, syncBoth, id } = await createPausedTimer(getServer())
  await phoneB.timerActions.resumeTimer(id)
  phoneB.interceptOnce('/timers/sync', loseResponse)
  await phoneB.sync()
  await phoneA.sync()
  setTime('11:00')
  await phoneA.timerActions.stopTimer(id)
  setTime('18:00')

  await syncBoth()

  expect(listOffers(phoneB)).toEqual([])
})

test('a paused timer stopped on both phones gives one entry and no conflict', async () => {
  const { account, phoneA, phoneB, syncBoth, id } = await createPausedTimer(getServer())
  await phoneA.timerActions.stopTimer(id)
  await phoneB.timerActions.stopTimer(id)

  await syncBoth()

  expect(await account.listEntryRows()).toMatchObject([{ id, unroundedSeconds: 1200 }])
  expect(phoneB.entryStore.getSnapshot()).toMatchObject([{ syncState: 'synced' }])
})

test('a timer stopped at different times on two phones gives one entry and a conflict', async () => {
  const { account, phoneA, phoneB, setTime, syncBoth } = await createPhones(getServer())
  const id = await phoneA.timerActions.startTimer()
  await syncBoth()
  setTime('10:30')
  await phoneA.timerActions.stopTimer(id)
  setTime('11:00')
  await phoneB.timerActions.stopTimer(id)

  await syncBoth()

  expect(await account.listEntryRows()).toHaveLength(1)
  expect(phoneB.entryStore.getSnapshot()).toMatchObject([
    { conflict: { phoneVersion: { durationMinutes: 60 }, serverVersion: { durationMinutes: 30 } } },
  ])
})

describe('a timer that A adds to its draft while offline B stops it as a new entry', () => {
  async function stopOnBothPhones() {
    const context = await createPhones(getServer())
    const { account, phoneA, phoneB, setTime, syncBoth } = context
    const edit = account.buildEdit()
    await phoneA.entryStore.saveEntry(edit)
    const id = await phoneA.timerActions.startTimer({ continuedEntryId: edit.entry.id })
    await syncBoth()
    setTime('10:30')
    await phoneA.timerActions.stopTimer(id)
    await phoneB.entryStore.deleteEntry(phoneB.getEntry(edit.entry.id))
    await phoneB.timerActions.stopTimer(id)
    await syncBoth()
    return { ...context, id }
  }

  test('is recorded once, and is a conflict on B', async () => {
    const { account, phoneB, id } = await stopOnBothPhones()

    expect(await account.listEntryRows()).toMatchObject([{ durationMinutes: 90 }])
    expect(phoneB.getEntry(id).conflict?.kind).toBe('timer_already_recorded')
  })

  test('syncs as a separate draft if the user keeps it', async () => {
    const { phoneB, id } = await stopOnBothPhones()

    await phoneB.entryStore.resolveConflict(phoneB.getEntry(id), { keep: 'phone' })
    await phoneB.sync()

    expect(phoneB.getEntry(id)).toMatchObject({ syncState: 'synced', durationMinutes: 30 })
  })
})

test('continuing the draft of an interrupted Stop on A does not reduce the time offered on B', async () => {
  const { phoneA, phoneB, setTime, syncBoth } = await createPhones(getServer())
  const id = await phoneA.timerActions.startTimer()
  await syncBoth()
  setTime('10:20')
  await phoneA.timerActions.pauseTimer(id)
  jest.spyOn(phoneA.timerStore, 'saveTimer').mockRejectedValueOnce(new Error('process killed'))
  await expect(phoneA.timerActions.stopTimer(id)).rejects.toThrow('process killed')
  const laterId = await phoneA.timerActions.startTimer({ continuedEntryId: id })
  setTime('11:20')
  await phoneA.timerActions.stopTimer(laterId)
  await phoneB.timerActions.pauseTimer(id)

  await syncBoth()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 3600 }])
})
