import { splitDraft } from '../split-draft'
import { loseRequest, type TestPhone } from '../test-phone'
import { setUpGoServer } from './test-account'
import {
  acceptOffers,
  createPausedTimer,
  listOffers,
  recordHourOnB,
  sumRecordedMinutes,
} from './two-phones'

const getServer = setUpGoServer()

function keepPhoneVersion(phone: TestPhone, id: string) {
  return phone.entryStore.resolveConflict(phone.getEntry(id), { keep: 'phone' })
}

async function addTimerToDraft(phone: TestPhone, draftId: string, seconds: number) {
  const timerId = await phone.timerActions.startTimer({ continuedEntryId: draftId })
  await phone.timerActions.adjustTimer(timerId, seconds)
  await phone.timerActions.stopTimer(timerId)
}

/** B's hour has synced, and offline A has stopped the timer at 20 minutes. */
async function stopOlderStateOnA() {
  const context = await recordHourOnB(getServer())
  await context.phoneB.sync()
  await context.phoneA.timerActions.stopTimer(context.id)
  return context
}

test("A offers B's synced hour if B never syncs again", async () => {
  const { phoneA } = await stopOlderStateOnA()

  await phoneA.sync()

  expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 3600 }])
})

describe('B resumes at 11:00 and syncs, and A syncs its stop of the paused timer at 12:00', () => {
  async function stopWhileRunningOnB() {
    const context = await createPausedTimer(getServer())
    const { account, phoneA, phoneB, setTime, id } = context
    setTime('11:00')
    await phoneB.timerActions.resumeTimer(id)
    await phoneB.sync()
    const phoneC = await account.createPhone()
    setTime('12:00')
    await phoneA.timerActions.stopTimer(id)
    await phoneA.sync()
    return { ...context, phoneC }
  }

  async function acceptOnA() {
    const context = await stopWhileRunningOnB()
    const { phoneA, phoneC, setTime } = context
    await acceptOffers(phoneA)
    await phoneA.sync()
    setTime('12:30')
    phoneC.now = phoneA.now
    return context
  }

  test('A offers the hour for which the timer ran on B', async () => {
    const { phoneA } = await stopWhileRunningOnB()

    expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 3600 }])
  })

  test("at 12:30, B offers only the time after A's accepted offer", async () => {
    const { phoneB } = await acceptOnA()

    await phoneB.sync()

    expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 1800 }])
  })

  test("at 12:30, B offers all its time if A's accepted offer is deleted", async () => {
    const { phoneA, phoneB, id } = await acceptOnA()
    const acceptedOffer = phoneA.entryStore.getSnapshot().find((entry) => entry.id !== id)!
    await phoneA.entryStore.deleteEntry(acceptedOffer)
    await phoneA.sync()

    await phoneB.sync()

    expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 5400 }])
  })

  test('B also offers that time if it had synced a note after resuming', async () => {
    const { phoneA, phoneB, setTime, id } = await createPausedTimer(getServer())
    setTime('11:00')
    await phoneB.timerActions.resumeTimer(id)
    setTime('11:05')
    await phoneB.timerActions.updateTimer(id, { note: 'Call' })
    await phoneB.sync()
    setTime('12:00')
    await phoneA.timerActions.stopTimer(id)
    await phoneA.sync()
    await acceptOffers(phoneA)
    await phoneA.sync()
    setTime('12:30')

    await phoneB.sync()

    expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 1800 }])
  })

  describe('A deletes its accepted 60 minutes, B has an offer of 90, and offline C has paused', () => {
    async function deleteOfferOnA() {
      const context = await stopWhileRunningOnB()
      const { phoneA, phoneB, phoneC, setTime, id } = context
      const offerId = listOffers(phoneA)[0]!.id
      setTime('12:30')
      phoneC.now = phoneB.now
      await phoneC.timerActions.pauseTimer(id)
      await phoneB.sync()
      await acceptOffers(phoneA)
      await phoneA.entryStore.deleteEntry(phoneA.getEntry(offerId))
      await phoneA.sync()
      return { ...context, offerId }
    }

    test("B's open offer is recorded once", async () => {
      const { account, phoneB, phoneC } = await deleteOfferOnA()
      for (const phone of [phoneB, phoneC]) await phone.sync()

      for (const phone of [phoneB, phoneC]) {
        expect(listOffers(phone)).toMatchObject([{ unroundedSeconds: 5400 }])
        await acceptOffers(phone)
        await phone.sync()
      }

      expect(await sumRecordedMinutes(account)).toBe(110)
    })

    test('C offers nothing if B accepted offline and keeps that as a new draft', async () => {
      const { phoneB, phoneC, offerId } = await deleteOfferOnA()
      await acceptOffers(phoneB)
      await phoneB.sync()
      await keepPhoneVersion(phoneB, offerId)
      await phoneB.sync()

      await phoneC.sync()

      expect(listOffers(phoneC)).toEqual([])
    })

    test('B has no conflict if it accepts the same time after C', async () => {
      const { phoneB, phoneC } = await deleteOfferOnA()
      await phoneC.sync()
      await acceptOffers(phoneC)
      for (const phone of [phoneC, phoneB]) await phone.sync()

      await acceptOffers(phoneB)

      expect(await phoneB.sync()).toMatchObject({ conflictCount: 0 })
    })
  })

  test('at 12:30, a phone that only pulled the running timer offers nothing', async () => {
    const { phoneC } = await acceptOnA()

    await phoneC.sync()

    expect(listOffers(phoneC)).toEqual([])
  })

  test('at 13:00, B offers only the time after the offers accepted on A and C', async () => {
    const { phoneB, phoneC, setTime, id } = await acceptOnA()
    await phoneC.timerActions.updateTimer(id, { note: 'Call' })
    await phoneC.sync()
    await acceptOffers(phoneC)
    await phoneC.sync()
    setTime('13:00')

    await phoneB.sync()

    expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 1800 }])
  })

  test("at 12:30, B deducts both C's kept stop and the rest of A's offer", async () => {
    const { phoneA, phoneB, phoneC, setTime, id } = await stopWhileRunningOnB()
    phoneC.now = new Date('2027-01-22T11:40:00Z')
    await phoneC.timerActions.stopTimer(id)
    await phoneC.sync()
    await keepPhoneVersion(phoneC, id)
    await phoneC.sync()
    await phoneA.sync()
    await acceptOffers(phoneA)
    await phoneA.sync()
    setTime('12:30')

    await phoneB.sync()

    expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 1800 }])
  })
})

test("B offers the time after A's accepted offer if a deduction moved its startedAt", async () => {
  const { phoneA, phoneB, setTime, id } = await createPausedTimer(getServer())
  await phoneA.timerActions.stopTimer(id)
  setTime('11:00')
  await phoneB.timerActions.resumeTimer(id)
  setTime('11:40')
  await phoneB.timerActions.adjustTimer(id, -1800)
  await phoneB.sync()
  setTime('12:00')
  await phoneA.sync()
  await acceptOffers(phoneA)
  await phoneA.sync()
  setTime('12:30')

  await phoneB.sync()

  expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 1800 }])
})

test('the hour is recorded once if both phones accept their offers', async () => {
  const { account, phoneA, phoneB, syncBoth } = await stopOlderStateOnA()
  await syncBoth()

  await acceptOffers(phoneA)
  await acceptOffers(phoneB)
  await syncBoth()

  expect(await sumRecordedMinutes(account)).toBe(80)
})

describe("B's entry has synced without B's stop", () => {
  async function syncOnlyEntryOfB() {
    const context = await recordHourOnB(getServer())
    const { phoneB, id } = context
    await phoneB.sync()
    await phoneB.timerActions.stopTimer(id)
    phoneB.interceptOnce('/timers/sync', loseRequest)
    await phoneB.sync()
    return context
  }

  test.each(['stopTimer', 'discardTimer'] as const)('A offers nothing after %s', async (action) => {
    const { phoneA, id } = await syncOnlyEntryOfB()
    await phoneA.timerActions[action](id)

    await phoneA.sync()

    expect(listOffers(phoneA)).toEqual([])
  })

  test("A offers nothing if it keeps B's version before its own stop syncs", async () => {
    const { phoneA, id } = await syncOnlyEntryOfB()
    await phoneA.timerActions.stopTimer(id)
    phoneA.interceptOnce('/timers/sync', loseRequest)
    await phoneA.sync()
    await phoneA.entryStore.resolveConflict(phoneA.getEntry(id), { keep: 'server' })

    await phoneA.sync()

    expect(listOffers(phoneA)).toEqual([])
  })
})

test("keeping B's version, which B has split, withdraws A's offer", async () => {
  const { phoneA, phoneB, syncBoth, id } = await stopOlderStateOnA()
  await phoneB.timerActions.stopTimer(id)
  await splitDraft(phoneB, id, 42)
  await syncBoth()

  await keepPhoneVersion(phoneB, id)
  await syncBoth()

  expect(listOffers(phoneA)).toEqual([])
})

test("keeping B's 80 minutes over A's 30 reduces A's offer to 10", async () => {
  const { phoneA, phoneB, syncBoth, id } = await recordHourOnB(getServer())
  await phoneB.sync()
  await phoneA.timerActions.adjustTimer(id, 600)
  await phoneA.timerActions.stopTimer(id)
  await phoneB.timerActions.stopTimer(id)
  await syncBoth()

  await keepPhoneVersion(phoneB, id)
  await syncBoth()
  await phoneA.sync()

  expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 600 }])
})

test("another timer in B's kept version does not reduce A's offer", async () => {
  const { phoneA, phoneB, syncBoth, id } = await recordHourOnB(getServer())
  await phoneB.sync()
  await phoneA.timerActions.adjustTimer(id, 600)
  await phoneA.timerActions.stopTimer(id)
  await phoneB.timerActions.stopTimer(id)
  await addTimerToDraft(phoneB, id, 1800)
  await syncBoth()

  await keepPhoneVersion(phoneB, id)
  await syncBoth()

  expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 600 }])
})

describe('B has also stopped the timer, at 80 minutes', () => {
  async function stopOnBothPhones() {
    const context = await stopOlderStateOnA()
    await context.phoneB.timerActions.stopTimer(context.id)
    await context.syncBoth()
    return context
  }

  test("keeping B's version withdraws A's offer", async () => {
    const { phoneA, phoneB, syncBoth, id } = await stopOnBothPhones()

    await keepPhoneVersion(phoneB, id)
    await syncBoth()

    expect(phoneA.entryStore.getSnapshot()).toMatchObject([{ id, unroundedSeconds: 4800 }])
  })

  test("keeping A's version leaves A's offer", async () => {
    const { phoneA, phoneB, syncBoth, id } = await stopOnBothPhones()

    await phoneB.entryStore.resolveConflict(phoneB.getEntry(id), { keep: 'server' })
    await syncBoth()

    expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 3600 }])
  })

  test("keeping A's version and adding another timer's hour to it leaves A's offer", async () => {
    const { phoneA, phoneB, syncBoth, id } = await stopOnBothPhones()

    await phoneB.entryStore.resolveConflict(phoneB.getEntry(id), { keep: 'server' })
    await addTimerToDraft(phoneB, id, 3600)
    await syncBoth()

    expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 3600 }])
  })

  test("keeping B's version over one that A has continued reduces A's offer", async () => {
    const { phoneA, phoneB, syncBoth, id } = await stopOnBothPhones()
    await addTimerToDraft(phoneA, id, 1800)
    await syncBoth()

    await keepPhoneVersion(phoneB, id)
    await syncBoth()

    expect(listOffers(phoneA)).toMatchObject([{ unroundedSeconds: 1800 }])
  })

  test("accepting A's offer adds a warning to B's open conflict", async () => {
    const { phoneA, phoneB, syncBoth, id } = await stopOnBothPhones()

    await acceptOffers(phoneA)
    await syncBoth()

    expect(phoneB.getEntry(id).conflict?.kind).toBe('timer_already_recorded')
  })

  test.each([
    ['phoneA', 'phoneB'],
    ['phoneB', 'phoneA'],
  ] as const)('if both choose offline and %s syncs first, %s is blocked', async (first, second) => {
    const context = await stopOnBothPhones()
    const { account, phoneA, phoneB, id } = context
    await keepPhoneVersion(phoneB, id)
    await acceptOffers(phoneA)

    await context[first].sync()
    await context[second].sync()

    const conflictKinds = context[second].entryStore
      .getSnapshot()
      .flatMap(({ conflict }) => conflict?.kind ?? [])
    expect(conflictKinds).toEqual(['timer_already_recorded'])
    expect(await sumRecordedMinutes(account)).toBe(80)
  })

  test("B's timer record is removed once the kept version has synced", async () => {
    const { phoneB, id } = await stopOnBothPhones()

    await keepPhoneVersion(phoneB, id)
    await phoneB.sync()

    expect(phoneB.internals.timerRecords.listRecords()).toEqual([])
  })
})
