import { convertToEdit } from '@/features/sync/entry-store'
import { loseRequest } from '../test-phone'
import { setUpGoServer } from './test-account'
import { acceptOffers, createPhones, listOffers, recordHourOnB } from './two-phones'

const getServer = setUpGoServer()

describe('a one-hour draft to which A adds a shared timer of 30 minutes, then another', () => {
  async function continueDraftTwice() {
    const context = await createPhones(getServer())
    const { account, phoneA, setTime, syncBoth } = context
    const edit = account.buildEdit()
    const draftId = edit.entry.id
    await phoneA.entryStore.saveEntry(edit)
    const timerId = await phoneA.timerActions.startTimer({ continuedEntryId: draftId })
    await syncBoth()
    setTime('10:30')
    await phoneA.timerActions.stopTimer(timerId)
    const laterTimerId = await phoneA.timerActions.startTimer({ continuedEntryId: draftId })
    setTime('11:00')
    await phoneA.timerActions.stopTimer(laterTimerId)
    return { ...context, draftId, timerId }
  }

  async function stopAsNewEntryOnB() {
    const context = await continueDraftTwice()
    const { phoneB, draftId, timerId } = context
    await phoneB.entryStore.deleteEntry(phoneB.getEntry(draftId))
    await phoneB.timerActions.stopTimer(timerId)
    return context
  }

  test("blocks offline B's new entry for the earlier timer", async () => {
    const { account, phoneB, syncBoth, timerId } = await stopAsNewEntryOnB()

    await syncBoth()

    expect(await account.listEntryRows()).toMatchObject([{ durationMinutes: 120 }])
    expect(phoneB.getEntry(timerId).conflict?.kind).toBe('timer_already_recorded')
  })

  test("is blocked as a new draft if B's entry for the earlier timer syncs first", async () => {
    const { account, phoneA, phoneB, draftId } = await stopAsNewEntryOnB()
    await phoneB.sync()
    await phoneA.sync()

    await phoneA.entryStore.resolveConflict(phoneA.getEntry(draftId), { keep: 'phone' })

    expect(await phoneA.sync()).toMatchObject({ conflictCount: 1 })
    expect(await account.listEntryRows()).toMatchObject([{ durationMinutes: 60 }])
  })

  test("ends the earlier timer on B before A's stop arrives", async () => {
    const { phoneA, phoneB } = await continueDraftTwice()
    phoneA.interceptOnce('/timers/sync', loseRequest)
    await phoneA.sync()

    await phoneB.sync()

    expect(phoneB.timerStore.getSnapshot()).toEqual([])
  })
})

describe("B's synced hour, which A replaces and accepts as a draft", () => {
  async function acceptHourOnA() {
    const context = await recordHourOnB(getServer())
    const { phoneA, phoneB, setTime, id } = context
    await phoneB.sync()
    await phoneA.timerActions.resumeTimer(id)
    setTime('13:10')
    await phoneA.timerActions.pauseTimer(id)
    await phoneA.sync()
    await acceptOffers(phoneA)
    await phoneA.sync()
    setTime('14:00')
    return context
  }

  test('is deducted from the timer that offline B resumes', async () => {
    const { phoneA, phoneB, syncBoth, id } = await acceptHourOnA()
    await phoneB.timerActions.resumeTimer(id)

    await syncBoth()

    const expected = { state: 'running', accumulatedSeconds: 1200 }
    expect(phoneA.timerStore.getTimer(id)).toMatchObject(expected)
    expect(listOffers(phoneB)).toMatchObject([{ unroundedSeconds: 600 }])
  })

  test('is not deducted once its draft is deleted', async () => {
    const { phoneA, phoneB, syncBoth, id } = await acceptHourOnA()
    await phoneA.entryStore.deleteEntry(phoneA.entryStore.getSnapshot()[0]!)
    await phoneB.timerActions.resumeTimer(id)

    await syncBoth()

    expect(phoneA.timerStore.getTimer(id)?.accumulatedSeconds).toBe(4800)
  })

  test("is not deducted from B's later time if its draft was lengthened", async () => {
    const { account, phoneA, phoneB, setTime, syncBoth, id } = await acceptHourOnA()
    const { id: draftId, baseVersion } = phoneA.entryStore.getSnapshot()[0]!
    const edit = account.buildEdit({ id: draftId, durationMinutes: 120, unroundedSeconds: 7200 })
    await phoneA.entryStore.saveEntry({ ...edit, baseVersion })
    await phoneB.timerActions.resumeTimer(id)
    setTime('15:00')
    await phoneB.timerActions.pauseTimer(id)

    await syncBoth()

    expect(phoneA.timerStore.getTimer(id)?.accumulatedSeconds).toBe(3600)
  })

  test("blocks the entry of offline B's stop", async () => {
    const { account, phoneB, syncBoth, id } = await acceptHourOnA()
    await phoneB.timerActions.stopTimer(id)

    await syncBoth()

    expect(await account.listEntryRows()).toMatchObject([{ unroundedSeconds: 3600 }])
    expect(phoneB.getEntry(id).conflict?.kind).toBe('timer_already_recorded')
  })

  test("lets the entry of B's stop sync once the user keeps it", async () => {
    const { phoneB, id } = await acceptHourOnA()
    await phoneB.timerActions.stopTimer(id)
    await phoneB.sync()

    await phoneB.entryStore.resolveConflict(phoneB.getEntry(id), { keep: 'phone' })
    await phoneB.sync()

    expect(phoneB.getEntry(id).syncState).toBe('synced')
  })
})

describe('an entry that A releases while offline B and C edit it', () => {
  async function acceptOnBothPhones(narrativeOnC: string) {
    const { account, phoneA, phoneB, syncBoth } = await createPhones(getServer())
    const edit = account.buildEdit()
    const { id } = edit.entry
    await phoneA.entryStore.saveEntry(edit)
    await syncBoth()
    const phoneC = await account.createPhone()
    await phoneA.entryStore.releaseEntries([convertToEdit(phoneA.getEntry(id))])
    await phoneB.editNarrative(id, 'Edited')
    await phoneC.editNarrative(id, narrativeOnC)
    for (const phone of [phoneA, phoneB, phoneC]) await phone.sync()

    for (const phone of [phoneB, phoneC]) {
      await phone.entryStore.resolveConflict(phone.getEntry(id), { keep: 'phone' })
      await phone.sync()
    }
    const drafts = (await account.listEntryRows()).filter(({ status }) => status === 'draft')
    return { drafts, conflictCount: phoneC.engine.status.getSnapshot().conflictCount }
  }

  test('makes one draft if the same edit is accepted on both', async () => {
    const expected = { drafts: [{ narrative: 'Edited' }], conflictCount: 0 }
    expect(await acceptOnBothPhones('Edited')).toMatchObject(expected)
  })

  test('makes two versions of one draft if different edits are accepted', async () => {
    const expected = { drafts: [{ narrative: 'Edited' }], conflictCount: 1 }
    expect(await acceptOnBothPhones('Edited on C')).toMatchObject(expected)
  })
})
