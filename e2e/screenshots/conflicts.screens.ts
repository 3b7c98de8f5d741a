import type { TimeEntryInput, TimerInput } from '@tenths/api-client'
import { deriveOfferId } from '@/features/sync/derived-ids'
import { toWorkDate } from '@/lib/work-date'
import { buildExpenseInput, buildTimeInput, buildTimer } from '@/test/builders'
import { createTestFirm, createTestUser, type TestFirm } from '@/test/server/support/accounts'
import { test as base } from '../support/fixtures'
import { OFFLINE_ERROR, type Phone } from '../support/phone'
import { captureScreen } from './capture'
import { createOtherDevice, type OtherDevice } from './other-device'

// After a restore, the server refuses the code cursor of the old epoch.
const STALE_CODE_CURSOR_ERROR = /^409 .*\/codes/

const test = base.extend<{ firm: TestFirm; otherDevice: OtherDevice }>({
  firm: async ({ server }, provideFixture) => {
    await provideFixture(await createTestFirm(server.database))
  },
  user: async ({ server, firm }, provideFixture) => {
    await provideFixture(await createTestUser(server.database, firm.id))
  },
  otherDevice: async ({ server, user }, provideFixture) => {
    await provideFixture(await createOtherDevice(server, user))
  },
})

function buildCodes(firm: TestFirm): Pick<TimeEntryInput, 'clientId' | 'matterId' | 'date'> {
  return { clientId: firm.clientId, matterId: firm.matterId, date: toWorkDate(new Date()) }
}

function buildDraft(firm: TestFirm, narrative: string): TimeEntryInput {
  return buildTimeInput({ ...buildCodes(firm), narrative })
}

function copyWithMinutes(entry: TimeEntryInput, durationMinutes: number): TimeEntryInput {
  return { ...entry, durationMinutes, unroundedSeconds: durationMinutes * 60 }
}

function buildRunningTimer(firm: TestFirm, note: string): TimerInput {
  const startedAt = new Date().toISOString()
  const { labels, ...timer } = buildTimer({ ...buildCodes(firm), note, accumulatedSeconds: 3500 })
  return { ...timer, startedAt, updatedAt: startedAt }
}

async function editEntry(
  phone: Phone,
  rowName: RegExp,
  valuesByField: Record<string, string>,
): Promise<void> {
  await phone.tapButton(rowName)
  for (const [field, value] of Object.entries(valuesByField))
    await phone.getField(field).fill(value)
  await phone.tapButton('Save draft')
}

async function splitEntryOffline(phone: Phone, rowName: RegExp): Promise<void> {
  await phone.tapButton(rowName)
  await phone.goOffline()
  await phone.tapButton('More actions')
  await phone.tapButton('Split')
  await phone.tapButton('Split into 2 drafts')
}

async function captureConflict(phone: Phone, rowName: RegExp, stateName: string): Promise<void> {
  await phone.tapButton(rowName)
  await captureScreen(phone.page, stateName)
  await phone.tapButton('Back')
}

test.beforeEach(async ({ phone, user, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.signIn(user)
})

test('conflicts between edits', async ({ phone, page, firm, otherDevice }) => {
  const draft = buildDraft(firm, 'Revise the lease')
  const expense = buildExpenseInput({ ...buildCodes(firm), expenseCodeId: firm.expenseCodeId })
  await otherDevice.pushEntry(draft)
  await otherDevice.pushEntry(expense)
  await phone.getButton(/Courier/).waitFor()
  await phone.goOffline()
  await editEntry(phone, /Revise/, { Narrative: 'Revise the lease after the board’s comments' })
  await editEntry(phone, /Courier/, { Quantity: '4' })
  await otherDevice.pushEntry(copyWithMinutes(draft, 84))
  await otherDevice.pushEntry({ ...expense, unitRate: '0.655' })
  await phone.goOnline()

  await captureConflict(phone, /Conflict.*Courier/, 'conflict-expense')
  await phone.tapButton(/Conflict.*Revise/)
  await page.getByRole('radio').first().click()
  await captureScreen(page, 'conflict')
})

test('conflicts with released and deleted entries', async ({ phone, page, firm, otherDevice }) => {
  const released = buildDraft(firm, 'Revise the lease')
  const deleted = buildDraft(firm, 'Research the notice period')
  await otherDevice.pushEntry(released)
  await otherDevice.pushEntry(deleted)
  await phone.getButton(/Research/).waitFor()
  await phone.goOffline()
  await editEntry(phone, /Revise/, { Narrative: 'Revise the lease after the board’s comments' })
  await editEntry(phone, /Research/, { Hours: '1.2' })
  await otherDevice.pushEntry(released, 'release')
  await otherDevice.pushEntry(deleted, 'delete')
  await phone.goOnline()

  await captureConflict(phone, /Conflict.*Revise/, 'conflict-released')
  await captureScreen(page, 'conflict-today')
  await phone.tapButton(/Conflict.*Research/)
  await captureScreen(page, 'conflict-deleted')
  await phone.tapButton('Discard')
  await captureScreen(page, 'conflict-discard')

  await phone.launchApp('/conflict/unknown')
  await phone.getHeading('Nothing to decide').waitFor()
  await captureScreen(page, 'conflict-resolved')
})

test('conflicts between splits', async ({ phone, firm, otherDevice }) => {
  const draft = buildDraft(firm, 'Revise the lease; call with client on exhibits')
  await otherDevice.pushEntry(draft)
  await splitEntryOffline(phone, /Revise/)
  await otherDevice.pushEntry(copyWithMinutes({ ...draft, narrative: 'Revise the lease' }, 36))
  const part = copyWithMinutes(buildDraft(firm, 'Call on the exhibit list'), 24)
  await otherDevice.pushEntry(part, 'save', draft.id)
  await phone.goOnline()

  await captureConflict(phone, /Conflict.*Revise/, 'conflict-split')
})

test('conflicts between a split and a release', async ({ phone, firm, otherDevice }) => {
  const draft = buildDraft(firm, 'Revise the lease; call with client on exhibits')
  await otherDevice.pushEntry(draft)
  await splitEntryOffline(phone, /Revise/)
  await otherDevice.pushEntry(draft, 'release')
  await phone.goOnline()

  await captureConflict(phone, /Conflict.*Revise/, 'conflict-split-released')
})

test('conflicts between timers', async ({ phone, firm, otherDevice }) => {
  const longerTimer = buildRunningTimer(firm, 'Review the second document production')
  await otherDevice.pushTimer(longerTimer)
  await phone.getButton('Stop timer').waitFor()
  const stop = { state: 'stopped', startedAt: null, accumulatedSeconds: 1200 } as const
  await otherDevice.pushTimer({ ...longerTimer, ...stop })
  await phone.getButton(/Extra time.*Review/).waitFor()
  await captureScreen(phone.page, 'today-additional-time')
  await captureConflict(phone, /Extra time.*Review/, 'conflict-additional-time')

  const recordedTimer = buildRunningTimer(firm, 'Prepare the deposition outline')
  await otherDevice.pushTimer(recordedTimer)
  await phone.getButton('Stop timer').waitFor()
  await phone.goOffline()
  await phone.tapButton('Stop timer')
  await phone.tapButton('Save draft')
  await otherDevice.pushEntry({
    ...buildDraft(firm, 'Revise the lease'),
    timerId: recordedTimer.id,
  })
  await phone.goOnline()
  await captureConflict(phone, /Conflict.*Prepare/, 'conflict-timer-recorded')
})

test('offer while the code lists load', async ({ phone, page, firm, otherDevice }) => {
  const timer = buildRunningTimer(firm, 'Review the second document production')
  await otherDevice.pushTimer(timer)
  await phone.getButton('Stop timer').waitFor()
  await otherDevice.pushTimer({ ...timer, state: 'stopped', accumulatedSeconds: 1200 })
  await phone.getButton(/Extra time.*Review/).waitFor()
  // AsyncStorage awaits the result of `getItem`, so the stored codes never finish loading.
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype
    const blockCodeRead = (key: string): unknown =>
      key.includes('codes/') ? new Promise(() => undefined) : getItem.call(localStorage, key)
    Object.assign(Storage.prototype, { getItem: blockCodeRead })
  })

  await phone.launchApp(`/conflict/${deriveOfferId(timer)}`)
  await page.getByLabel('Loading').waitFor()
  await captureScreen(page, 'conflict-loading')
})

test('conflict between two stops and an accepted offer', async ({ phone, firm, otherDevice }) => {
  const timer = buildRunningTimer(firm, 'Prepare the deposition outline')
  const draft = buildDraft(firm, timer.note)
  const offerId = deriveOfferId(timer)
  await otherDevice.pushTimer(timer)
  await phone.getButton('Stop timer').waitFor()
  await phone.goOffline()
  await phone.tapButton('Stop timer')
  await phone.tapButton('Save draft')
  await otherDevice.pushEntry(copyWithMinutes({ ...draft, id: timer.id, timerId: timer.id }, 24))
  await otherDevice.pushEntry(copyWithMinutes({ ...draft, id: offerId, timerId: offerId }, 36))
  await phone.goOnline()

  await captureConflict(phone, /Conflict.*Prepare/, 'conflict-two-stops')
})

test('conflict between an offer and its released part', async ({ phone, firm, otherDevice }) => {
  const timer = buildRunningTimer(firm, 'Review the second document production')
  const offerId = deriveOfferId(timer)
  await otherDevice.pushTimer(timer)
  await phone.getButton('Stop timer').waitFor()
  await otherDevice.pushTimer({ ...timer, state: 'stopped', accumulatedSeconds: 1200 })
  await phone.tapButton(/Extra time.*Review/)
  const offer = { ...buildDraft(firm, timer.note), id: offerId, timerId: offerId }
  await otherDevice.pushEntry(copyWithMinutes(offer, 18), 'release')
  await phone.page.getByText(/could count/).waitFor()

  await captureScreen(phone.page, 'conflict-additional-time-released')
})

test('conflicts after a restore', async ({ phone, server, firm, otherDevice, expectedErrors }) => {
  expectedErrors.push(STALE_CODE_CURSOR_ERROR)
  const missing = buildDraft(firm, 'Revise the lease')
  const differing = buildDraft(firm, 'Research the notice period')
  await otherDevice.pushEntry(missing, 'release')
  await otherDevice.pushEntry(differing, 'release')
  await phone.getButton(/Research/).waitFor()
  await server.database.query(
    `WITH missing AS (DELETE FROM entries WHERE id = $2),
       differing AS (
         UPDATE entries SET status = 'draft', released_at = NULL, duration_minutes = 30,
           version = version - 1
         WHERE id = $3
       )
     UPDATE firms SET sync_epoch = gen_random_uuid() WHERE id = $1`,
    [firm.id, missing.id, differing.id],
  )
  await phone.launchApp()

  await captureConflict(phone, /Conflict.*Revise/, 'conflict-restore-missing')
  await captureConflict(phone, /Conflict.*Research/, 'conflict-restore-differs')
})

test('conflicts of a split after a restore', async ({
  phone,
  server,
  firm,
  otherDevice,
  expectedErrors,
}) => {
  expectedErrors.push(STALE_CODE_CURSOR_ERROR)
  const original = copyWithMinutes(buildDraft(firm, 'Revise the lease'), 36)
  const part = copyWithMinutes(buildDraft(firm, 'Call on the exhibit list'), 24)
  await otherDevice.pushEntry(original)
  await otherDevice.pushEntry(part, 'release', original.id)
  await phone.getButton(/Call on/).waitFor()
  await server.database.query(
    `WITH part AS (DELETE FROM entries WHERE id = $2),
       original AS (
         UPDATE entries SET duration_minutes = 60, unrounded_seconds = 3600, version = version + 1
         WHERE id = $3
       )
     UPDATE firms SET sync_epoch = gen_random_uuid() WHERE id = $1`,
    [firm.id, part.id, original.id],
  )
  await phone.launchApp()

  await captureConflict(phone, /Conflict.*Revise/, 'conflict-restore-split')
  await captureConflict(phone, /Conflict.*Call on/, 'conflict-restore-split-part')
})
