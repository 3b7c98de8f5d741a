import type { LocalEntry } from '@/features/sync/local-entry'
import type { TestPhone } from '../test-phone'
import type { GoServer } from './support/go-server'
import { createTestAccount, type TestAccount } from './test-account'

export interface TwoPhones {
  account: TestAccount
  phoneA: TestPhone
  phoneB: TestPhone
  /** Sets both clocks to `time`, given as `HH:mm`. */
  setTime: (time: string) => void
  /** Syncs A, then B, then A again. */
  syncBoth: () => Promise<void>
}

/** Creates two phones whose clocks read 10:00. */
export async function createPhones(server: GoServer): Promise<TwoPhones> {
  const account = await createTestAccount(server)
  const phoneA = await account.createPhone()
  const phoneB = await account.createPhone()

  return {
    account,
    phoneA,
    phoneB,
    setTime(time) {
      phoneA.now = phoneB.now = new Date(`2027-01-22T${time}:00Z`)
    },
    async syncBoth() {
      for (const phone of [phoneA, phoneB, phoneA]) await phone.sync()
    },
  }
}

/** Creates two phones that have both synced a timer, paused at 10:20 after 20 minutes. */
export async function createPausedTimer(server: GoServer): Promise<TwoPhones & { id: string }> {
  const phones = await createPhones(server)
  const id = await phones.phoneA.timerActions.startTimer()
  phones.setTime('10:20')
  await phones.phoneA.timerActions.pauseTimer(id)
  await phones.syncBoth()
  return { ...phones, id }
}

/** Lists the additional time that `phone` offers as new drafts. */
export function listOffers(phone: TestPhone): LocalEntry[] {
  const entries = phone.entryStore.getSnapshot()
  return entries.filter((entry) => entry.conflict?.kind === 'additional_time')
}

/** Creates a shared timer of 20 minutes, to which offline B has added 11:00 to 12:00. */
export async function recordHourOnB(server: GoServer): Promise<TwoPhones & { id: string }> {
  const context = await createPausedTimer(server)
  const { phoneB, setTime, id } = context
  setTime('11:00')
  await phoneB.timerActions.resumeTimer(id)
  setTime('12:00')
  await phoneB.timerActions.pauseTimer(id)
  setTime('13:00')
  return context
}

export async function acceptOffers(phone: TestPhone): Promise<void> {
  for (const offer of listOffers(phone)) {
    await phone.entryStore.resolveConflict(offer, { keep: 'phone' })
  }
}

export async function sumRecordedMinutes(account: TestAccount): Promise<number> {
  const rows = await account.listEntryRows()
  return rows.reduce((sum, { unroundedSeconds }) => sum + (unroundedSeconds ?? 0), 0) / 60
}
