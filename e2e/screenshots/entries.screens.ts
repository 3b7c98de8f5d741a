import { randomUUID } from 'node:crypto'
import type { Locator } from '@playwright/test'
import type { EntryInput } from '@tenths/api-client'
import { addDaysToWorkDate, toWorkDate } from '@/lib/work-date'
import { buildExpenseInput, buildTimeInput } from '@/test/builders'
import { createTestFirm, createTestUser, type TestFirm } from '@/test/server/support/accounts'
import { closeMatter, setLicenceActive } from '@/test/server/support/firm-actions'
import type { GoServer } from '@/test/server/support/go-server'
import { test } from '../support/fixtures'
import { OFFLINE_ERROR, type Phone } from '../support/phone'
import { captureScreen, disableToastTimeout } from './capture'
import { LONG_MATTER_NAME, LONG_NARRATIVE, setLongMatterName } from './long-content'
import { createOtherDevice } from './other-device'

const TIMER_ROW_NAME = /^Harbour Lease Dispute, 15\.2 h/
const SWIPE_DISTANCE = 120

function buildDrafts({
  clientId,
  matterId,
  secondMatterId,
  expenseCodeId,
}: TestFirm): EntryInput[] {
  const date = toWorkDate(new Date())
  const values = { date, clientId, matterId }
  return [
    buildTimeInput({ ...values, date: addDaysToWorkDate(date, -8) }),
    buildExpenseInput({ ...values, expenseCodeId, description: '', unitRate: null }),
    buildTimeInput({
      ...values,
      matterId: secondMatterId,
      narrative: LONG_NARRATIVE,
    }),
    buildTimeInput({
      ...values,
      timerId: randomUUID(),
      durationMinutes: 912,
      unroundedSeconds: 54_720,
    }),
  ]
}

/** Signs in a timekeeper of a new firm, whose drafts are already on the server. */
async function openEntries(phone: Phone, server: GoServer): Promise<TestFirm> {
  const firm = await createTestFirm(server.database)
  await setLongMatterName(server.database, firm.secondMatterId)
  const user = await createTestUser(server.database, firm.id)
  const otherDevice = await createOtherDevice(server, user)
  for (const entry of buildDrafts(firm)) await otherDevice.pushEntry(entry)
  await phone.signIn(user)
  await phone.openTab('Entries')
  return firm
}

async function swipeRow(row: Locator, distance: number): Promise<void> {
  const box = await row.boundingBox()
  if (!box) throw new Error('row has no bounding box')
  const x = box.x + box.width / 2
  const y = box.y + box.height / 2
  const { mouse } = row.page()
  await mouse.move(x, y)
  await mouse.down()
  await mouse.move(x + distance, y, { steps: 4 })
  await mouse.up()
}

test('entry actions', async ({ phone, page, server }) => {
  await openEntries(phone, server)
  await swipeRow(phone.getButton(TIMER_ROW_NAME), SWIPE_DISTANCE)
  await phone.getButton('Release').waitFor()
  await captureScreen(page, 'entries-swiped-right')
  await phone.tapButton('Release')
  await captureScreen(page, 'release-summary-long-timer')
  await phone.tapButton('Cancel')
  await page.getByRole('dialog').waitFor({ state: 'hidden' })

  await swipeRow(phone.getButton(TIMER_ROW_NAME), -SWIPE_DISTANCE)
  await phone.getButton('Delete').waitFor()
  await captureScreen(page, 'entries-swiped-left')
  await disableToastTimeout(page)
  await phone.tapButton('Delete')
  await phone.getButton('Undo').waitFor()
  await captureScreen(page, 'entries-undo')

  await phone.openTab('Today')
  await phone.tapButton('New time')
  await phone.searchMatters('')
  await captureScreen(page, 'search-matters-undo')
})

test('drafts from another year', async ({ phone, page, server }) => {
  const firm = await createTestFirm(server.database)
  const user = await createTestUser(server.database, firm.id)
  const otherDevice = await createOtherDevice(server, user)
  const { clientId, matterId } = firm
  for (const dayOffset of [0, -400]) {
    const date = addDaysToWorkDate(toWorkDate(new Date()), dayOffset)
    await otherDevice.pushEntry(buildTimeInput({ date, clientId, matterId, narrative: '' }))
  }
  await phone.signIn(user)
  await phone.tapButton('Fix')
  await captureScreen(page, 'needs-action-other-year')
  await phone.tapButton('Close')

  await phone.openTab('Entries')
  await phone.tapButton('Dates, This week')
  await phone.tapButton('All dates')
  await phone.tapButton('Select')
  await phone.tapButton('Select all')
  await phone.tapButton('Release selected')
  await captureScreen(page, 'release-summary-other-year')
})

test('queued and refused releases', async ({ phone, page, server, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  const firm = await openEntries(phone, server)
  await phone.goOffline()
  await phone.tapButton('Select')
  await phone.tapButton('Select all')
  await phone.tapButton('Release selected')
  await phone.tapButton('Release')
  await phone.getButton('Queued 2').waitFor()
  await captureScreen(page, 'entries-offline')
  await phone.tapButton(`Actions for ${LONG_MATTER_NAME}`)
  await captureScreen(page, 'entries-queued-actions')
  await phone.tapButton('Close')

  await closeMatter(server.database, firm.id, firm.matterId)
  await phone.goOnline()
  await phone.getButton(/15\.2 h, Draft, This matter is closed/).waitFor()
  await captureScreen(page, 'entries-refused')
})

test('annual target and read-only entries', async ({ phone, page, server, expectedErrors }) => {
  expectedErrors.push(/^403 /, /WebSocket/)
  const firm = await openEntries(phone, server)
  await phone.tapButton('Calendar')
  await phone.tapButton('Next month')
  await phone.tapButton('Set a target')
  await page.getByRole('dialog').getByRole('textbox').fill('1800')
  await phone.tapButton('Save')
  await phone.getButton('Change target').waitFor()
  await captureScreen(page, 'calendar-annual-target')

  await setLicenceActive(server.database, firm.id, false)
  await phone.launchApp('/entries')
  await phone.getText('licence has lapsed').waitFor()
  await captureScreen(page, 'read-only-entries')
  await phone.getText('No description').click()
  await phone.getField('Unit rate').waitFor()
  await captureScreen(page, 'read-only-expense')
})

test('missing time before the lock date', async ({ phone, page, server }) => {
  const firm = await createTestFirm(server.database)
  const user = await createTestUser(server.database, firm.id)
  const today = toWorkDate(new Date())
  await server.database.query('UPDATE firms SET lock_date = $2 WHERE id = $1', [firm.id, today])
  const otherDevice = await createOtherDevice(server, user)
  const { clientId, matterId } = firm
  await otherDevice.pushEntry(
    buildTimeInput({ clientId, matterId, date: addDaysToWorkDate(today, -70) }),
  )
  await phone.signIn(user)
  await phone.openTab('Entries')
  await phone.tapButton('Calendar')
  await phone.tapButton('Previous month')

  const shortDay = page.getByText('Billing closed').nth(4)
  await shortDay.scrollIntoViewIfNeeded()
  await captureScreen(page, 'calendar-locked')
  await shortDay.click()
  await captureScreen(page, 'calendar-locked-day')
})
