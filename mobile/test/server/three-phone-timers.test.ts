import { splitDraft } from '../split-draft'
import { loseRequest, type TestPhone } from '../test-phone'
import { setUpGoServer } from './test-account'
import {
  acceptOffers,
  createPausedTimer,
  createPhones,
  listOffers,
  recordHourOnB,
  sumRecordedMinutes,
} from './two-phones'

const getServer = setUpGoServer()

async function syncInOrder(...phones: TestPhone[]) {
  for (const phone of phones) await phone.sync()
}

/** Accepts on every phone before any of them syncs, so that none knows of another's choice. */
async function acceptAllOffers(...phones: TestPhone[]) {
  for (const phone of phones) await acceptOffers(phone)
  await syncInOrder(...phones)
}

describe('offline A stops at 20 minutes, B has added 60 and then 10, and C has pulled the 60', () => {
  async function stopAfterTwoAdditions() {
    const context = await createPausedTimer(getServer())
    const { account, phoneA, phoneB, setTime, id } = context
    setTime('11:00')
    await phoneB.timerActions.adjustTimer(id, 3600)
    await phoneB.sync()
    const phoneC = await account.createPhone()
    setTime('12:00')
    await phoneB.timerActions.adjustTimer(id, 600)
    await phoneB.sync()
    setTime('13:00')
    phoneC.now = phoneA.now
    await phoneA.timerActions.stopTimer(id)
    return { ...context, phoneC }
  }

  test('records 90 minutes if B and C both accept their offers', async () => {
    const { account, phoneA, phoneB, phoneC } = await stopAfterTwoAdditions()
    await syncInOrder(phoneA, phoneB, phoneC)

    await acceptAllOffers(phoneC, phoneB)

    expect(await sumRecordedMinutes(account)).toBe(90)
  })

  test('also records 5 minutes that C added offline', async () => {
    const { account, phoneA, phoneB, phoneC, id } = await stopAfterTwoAdditions()
    await phoneC.timerActions.adjustTimer(id, 300)
    await syncInOrder(phoneA, phoneB, phoneC)

    await acceptAllOffers(phoneC, phoneB)

    expect(await sumRecordedMinutes(account)).toBe(95)
  })

  test("also records 30 minutes that C adds to A's draft before it pulls the stop", async () => {
    const { account, phoneA, phoneB, phoneC, id } = await stopAfterTwoAdditions()
    phoneC.interceptOnce('/timers/sync', loseRequest)
    await syncInOrder(phoneA, phoneB, phoneC)
    const laterId = await phoneC.timerActions.startTimer({ continuedEntryId: id })
    await phoneC.timerActions.adjustTimer(laterId, 1800)
    await phoneC.timerActions.stopTimer(laterId)
    await phoneC.sync()

    await acceptAllOffers(phoneC, phoneB)

    expect(await sumRecordedMinutes(account)).toBe(120)
  })

  test("offers 70 minutes if C adds to A's draft and A's stop never arrives", async () => {
    const { phoneA, phoneC, id } = await stopAfterTwoAdditions()
    for (const phone of [phoneA, phoneC]) phone.interceptOnce('/timers/sync', loseRequest)
    await syncInOrder(phoneA, phoneC)
    const laterId = await phoneC.timerActions.startTimer({ continuedEntryId: id })
    await phoneC.timerActions.adjustTimer(laterId, 1800)
    await phoneC.timerActions.stopTimer(laterId)

    await phoneC.sync()

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 4200 }])
  })
})

test("C offers nothing if A's stop includes all the time that C has pulled", async () => {
  const { account, phoneA, phoneB, id } = await recordHourOnB(getServer())
  const phoneC = await account.createPhone()
  await phoneA.timerActions.stopTimer(id)

  await syncInOrder(phoneB, phoneA, phoneC)

  expect(listOffers(phoneC)).toEqual([])
})

describe('offline A stops at 20 minutes, B resumes at 11:00, and C pulls the running timer', () => {
  async function resumeAfterStop() {
    const context = await createPausedTimer(getServer())
    const { account, phoneA, phoneB, setTime, id } = context
    setTime('10:30')
    await phoneA.timerActions.stopTimer(id)
    setTime('11:00')
    await phoneB.timerActions.resumeTimer(id)
    await phoneB.sync()
    const phoneC = await account.createPhone()
    setTime('12:00')
    phoneC.now = new Date('2027-01-22T14:00:00Z')
    return { ...context, phoneC }
  }

  test("C's offer ends at B's pause at 12:00", async () => {
    const { phoneA, phoneB, phoneC, id } = await resumeAfterStop()
    await phoneB.timerActions.pauseTimer(id)

    await syncInOrder(phoneB, phoneA, phoneC)

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 3600 }])
  })

  test("without a pause, C's offer ends at its own sync at 14:00, not at A's", async () => {
    const { phoneA, phoneB, phoneC, id } = await resumeAfterStop()
    await phoneB.timerActions.updateTimer(id, { note: 'Later' })

    await syncInOrder(phoneB, phoneA, phoneC)

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 10_800 }])
  })
})

/** Creates three phones that have pulled a running timer, which offline A stops at 10:10. */
async function stopOnA() {
  const context = await createPhones(getServer())
  const { account, phoneA, setTime, syncBoth } = context
  const id = await phoneA.timerActions.startTimer()
  await syncBoth()
  const phoneC = await account.createPhone()

  function setAllTimes(time: string) {
    setTime(time)
    phoneC.now = phoneA.now
  }

  setAllTimes('10:10')
  await phoneA.timerActions.stopTimer(id)
  return { ...context, phoneC, setTime: setAllTimes, id }
}

/** Continues `stopOnA`: offline B pauses at 10:30, and offline C at 11:00. */
async function pauseAfterStop() {
  const context = await stopOnA()
  const { phoneB, phoneC, setTime, id } = context
  setTime('10:30')
  await phoneB.timerActions.pauseTimer(id)
  setTime('11:00')
  await phoneC.timerActions.pauseTimer(id)
  return context
}

test("offline C's stop is blocked if it covers a period that B paused and accepted", async () => {
  const { phoneA, phoneB, phoneC, setTime, id } = await stopOnA()
  setTime('10:30')
  await phoneB.timerActions.pauseTimer(id)
  await syncInOrder(phoneB, phoneA, phoneB)
  await acceptAllOffers(phoneB)
  setTime('11:00')
  await phoneC.timerActions.stopTimer(id)

  await phoneC.sync()

  expect(phoneC.getEntry(id).conflict?.kind).toBe('timer_already_recorded')
})

test('records 66 minutes at 11:00 if offline A stopped at 10:10, and B and C each added 6', async () => {
  const { account, phoneA, phoneB, phoneC, setTime, id } = await stopOnA()
  setTime('11:00')
  await phoneB.timerActions.adjustTimer(id, 360)
  await phoneC.timerActions.adjustTimer(id, 360)
  await syncInOrder(phoneB, phoneA, phoneC)

  await acceptAllOffers(phoneC)

  expect(await sumRecordedMinutes(account)).toBe(66)
})

describe("A's stop at 10:10 syncs, offline B pauses at 10:30, and offline C pauses at 11:00", () => {
  async function acceptOnB() {
    const context = await pauseAfterStop()
    await context.syncBoth()
    await acceptOffers(context.phoneB)
    return context
  }

  test("offers on C only the time after B's accepted offer", async () => {
    const { phoneB, phoneC } = await acceptOnB()

    await syncInOrder(phoneB, phoneC)

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 1800 }])
  })

  test("shows C's open offer as another version of B's accepted one", async () => {
    const { phoneB, phoneC } = await acceptOnB()

    await syncInOrder(phoneC, phoneB, phoneC)

    expect(listOffers(phoneC)).toMatchObject([
      { unroundedSeconds: 3000, conflict: { serverVersion: { unroundedSeconds: 1200 } } },
    ])
  })
})

describe("offline A stops at 10:10, B's pause at 10:30 syncs, and offline C pauses at 11:00", () => {
  async function syncPauseFirst() {
    const context = await pauseAfterStop()
    const { phoneA, phoneB } = context
    await syncInOrder(phoneB, phoneA, phoneB)
    return context
  }

  /** B accepts its offer of 20 minutes, and moves 6 of them to the draft `partId`. */
  async function splitOfferOnB() {
    const { account, phoneB, phoneC } = await syncPauseFirst()
    const offer = listOffers(phoneB)[0]!
    const { entry } = account.buildEdit({
      id: offer.id,
      durationMinutes: 20,
      unroundedSeconds: 1200,
    })
    await phoneB.entryStore.resolveConflict(offer, { keep: 'phone', entry })
    const partId = await splitDraft(phoneB, offer.id, 6)
    return { phoneB, phoneC, partId }
  }

  test("shows C's open offer as another version of B's accepted one", async () => {
    const { phoneB, phoneC } = await syncPauseFirst()
    await phoneC.sync()
    await acceptAllOffers(phoneB)

    await phoneC.sync()

    expect(listOffers(phoneC)).toMatchObject([
      { unroundedSeconds: 3000, conflict: { serverVersion: { unroundedSeconds: 1200 } } },
    ])
  })

  test("offers on C only the time after B's accepted offer", async () => {
    const { phoneB, phoneC } = await syncPauseFirst()
    await acceptAllOffers(phoneB)

    await phoneC.sync()

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 1800 }])
  })

  test("does not offer on C the time that was split from B's accepted offer", async () => {
    const { phoneB, phoneC } = await splitOfferOnB()

    await syncInOrder(phoneB, phoneC)

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 1800 }])
  })

  test("offers on C the time of a deleted part of B's accepted offer", async () => {
    const { phoneB, phoneC, partId } = await splitOfferOnB()
    await phoneB.sync()
    await phoneB.entryStore.deleteEntry(phoneB.getEntry(partId))

    await syncInOrder(phoneB, phoneC)

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 2160 }])
  })

  test("offers all of C's time if B's accepted offer is deleted", async () => {
    const { phoneB, phoneC } = await syncPauseFirst()
    const offerId = listOffers(phoneB)[0]!.id
    await acceptAllOffers(phoneB)
    await phoneB.entryStore.deleteEntry(phoneB.getEntry(offerId))

    await syncInOrder(phoneB, phoneC)

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 3000 }])
  })
})

describe("offline A stops at 10:10, offline C pauses at 10:30, and C accepts before B's next sync", () => {
  async function pauseOnC() {
    const context = await stopOnA()
    const { phoneA, phoneB, phoneC, setTime, id } = context
    setTime('10:30')
    await phoneC.timerActions.pauseTimer(id)

    async function acceptOnCThenB(time: string) {
      setTime(time)
      await syncInOrder(phoneB, phoneA, phoneC)
      await acceptAllOffers(phoneC)
      await phoneB.sync()
      await acceptAllOffers(phoneB)
    }

    return { ...context, acceptOnCThenB }
  }

  test('records 60 minutes if B paused at 11:00', async () => {
    const { account, phoneB, setTime, id, acceptOnCThenB } = await pauseOnC()
    setTime('11:00')
    await phoneB.timerActions.pauseTimer(id)

    await acceptOnCThenB('14:00')

    expect(await sumRecordedMinutes(account)).toBe(60)
  })

  test('records 120 minutes at 14:00 if B paused at 11:00 and resumed at 13:00', async () => {
    const { account, phoneB, setTime, id, acceptOnCThenB } = await pauseOnC()
    setTime('11:00')
    await phoneB.timerActions.pauseTimer(id)
    setTime('13:00')
    await phoneB.timerActions.resumeTimer(id)

    await acceptOnCThenB('14:00')

    expect(await sumRecordedMinutes(account)).toBe(120)
  })

  test('records 30 minutes if B only edited the note', async () => {
    const { account, phoneB, setTime, id, acceptOnCThenB } = await pauseOnC()
    setTime('11:00')
    await phoneB.timerActions.updateTimer(id, { note: 'Later' })

    await acceptOnCThenB('14:00')

    expect(await sumRecordedMinutes(account)).toBe(30)
  })

  test('records 30 minutes if B and then C only edited the note', async () => {
    const { account, phoneB, phoneC, setTime, id, acceptOnCThenB } = await pauseOnC()
    setTime('11:00')
    await phoneB.timerActions.updateTimer(id, { note: 'Later' })
    setTime('13:00')
    await phoneC.timerActions.updateTimer(id, { note: 'Latest' })

    await acceptOnCThenB('14:00')

    expect(await sumRecordedMinutes(account)).toBe(30)
  })

  test('records 96 minutes at 14:00 if B added 6 and C resumed at 13:00', async () => {
    const { account, phoneB, phoneC, setTime, id, acceptOnCThenB } = await pauseOnC()
    setTime('11:00')
    await phoneB.timerActions.adjustTimer(id, 360)
    setTime('13:00')
    await phoneC.timerActions.resumeTimer(id)

    await acceptOnCThenB('14:00')

    expect(await sumRecordedMinutes(account)).toBe(96)
  })
})

describe("C pulls B's resume at 11:00 but not B's edit, and offline A stops at 12:00", () => {
  async function acceptOnA(editTimer: (phone: TestPhone, id: string) => Promise<void>) {
    const context = await createPausedTimer(getServer())
    const { account, phoneA, phoneB, setTime, id } = context
    setTime('11:00')
    await phoneB.timerActions.resumeTimer(id)
    await phoneB.sync()
    const phoneC = await account.createPhone()
    setTime('11:40')
    await editTimer(phoneB, id)
    await phoneB.sync()
    setTime('12:00')
    await phoneA.timerActions.stopTimer(id)
    await phoneA.sync()
    const firstOfferId = listOffers(phoneA)[0]!.id
    await acceptAllOffers(phoneA)

    async function pauseAndSync(phone: TestPhone, time: string) {
      setTime(time)
      phoneC.now = phoneA.now
      await phone.timerActions.pauseTimer(id)
      await phone.sync()
    }

    return { ...context, phoneC, firstOfferId, pauseAndSync }
  }

  function editNote(phone: TestPhone, id: string) {
    return phone.timerActions.updateTimer(id, { note: 'Call' })
  }

  test.each([
    ['phoneB', 'phoneC'],
    ['phoneC', 'phoneB'],
  ] as const)('%s deducts the offers accepted on A and %s', async (second, first) => {
    const context = await acceptOnA(editNote)
    await context.pauseAndSync(context[first], '12:30')
    await acceptAllOffers(context[first])

    await context.pauseAndSync(context[second], '13:00')

    expect(listOffers(context[second])).toMatchObject([{ unroundedSeconds: 1800 }])
  })

  test("C offers the time of B's accepted offer if that draft is deleted", async () => {
    const { phoneB, phoneC, pauseAndSync } = await acceptOnA(editNote)
    await pauseAndSync(phoneB, '12:30')
    const offerId = listOffers(phoneB)[0]!.id
    await acceptAllOffers(phoneB)
    await phoneB.entryStore.deleteEntry(phoneB.getEntry(offerId))
    await phoneB.sync()

    await pauseAndSync(phoneC, '13:00')

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 3600 }])
  })

  test("C deducts B's accepted offer if A's is deleted", async () => {
    const { phoneA, phoneB, phoneC, firstOfferId, pauseAndSync } = await acceptOnA(editNote)
    await pauseAndSync(phoneB, '12:30')
    await acceptAllOffers(phoneB)
    await phoneA.entryStore.deleteEntry(phoneA.getEntry(firstOfferId))
    await phoneA.sync()

    await pauseAndSync(phoneC, '13:00')

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 5400 }])
  })

  test("C deducts A's accepted 54 minutes if B's edit subtracted 6", async () => {
    const { phoneC, pauseAndSync } = await acceptOnA((phone, id) =>
      phone.timerActions.adjustTimer(id, -360),
    )

    await pauseAndSync(phoneC, '13:00')

    expect(listOffers(phoneC)).toMatchObject([{ unroundedSeconds: 3960 }])
  })
})
