import { createTestFirm, createTestUser, DEV_LOGINS } from '@/test/server/support/accounts'
import { closeMatter } from '@/test/server/support/firm-actions'
import { listEntryRows } from '@/test/server/support/rows'
import { setClockToStartOfDay } from './support/clock'
import { expect, test } from './support/fixtures'
import { OFFLINE_ERROR, type Phone } from './support/phone'

async function startTimer(phone: Phone, matterName: string) {
  await phone.tapButton('Start timer')
  await phone.chooseMatter(matterName)
  await phone.tapButton('Start')
  // Pause is debounced with Date.now(), so it never appears while the clock is fixed.
  await expect(phone.getText(/^Started /)).toBeVisible()
  await phone.tapButton('Back')
}

/** Search omits the matter once the phone has downloaded and stored the change. */
async function waitUntilMatterIsClosed(phone: Phone, matterName: string) {
  await phone.searchMatters(matterName)
  await expect(phone.getText('No matching open matters')).toBeVisible()
  await phone.tapButton('Close')
}

test.beforeEach(({ context }) => setClockToStartOfDay(context))

test('acceptance 1: an unknown firm is not found', async ({ phone, expectedErrors }) => {
  expectedErrors.push(/^404 .*\/firms\/nowhere/)
  await phone.launchApp()

  await phone.findFirm('nowhere')

  await expect(phone.getText('Firm not found')).toBeVisible()
  await expect(phone.getField('Firm identifier')).toBeVisible()
})

test('acceptance 2: the security check blocks until a PIN is set', async ({ phone, page }) => {
  await phone.submitLogin(DEV_LOGINS.pinRequired)
  await phone.tapButton('Grant permission')
  await phone.tapButton('Retry')
  await expect(phone.getText('This phone isn’t ready yet.')).toBeVisible()

  await phone.tapButton('Open phone settings')
  await page.getByRole('switch', { name: 'PIN set' }).click()
  await phone.tapButton('Retry')

  await expect(phone.getHeading('Today')).toBeVisible()
})

test('acceptance 3: an empty Today shows its message and 0.0', async ({ phone, page, user }) => {
  await phone.signIn(user)

  await expect(phone.getText('No entries today — start a timer or add time.')).toBeVisible()
  await expect(page.getByLabel(/^Total, 0\.0/)).toBeVisible()
})

test('acceptance 4: starting a second timer pauses the first', async ({ phone, user }) => {
  await phone.signIn(user)

  await startTimer(phone, 'Series B Financing')
  // A timer that is paused within its first second counts as not started.
  await expect(phone.page.getByRole('timer')).not.toHaveText('0:00:00')
  await startTimer(phone, 'Patent Appeal')

  await expect(phone.getButton(/^Paused timer: Series B Financing/)).toBeVisible()
  await expect(phone.getButton(/^Running timer: Patent Appeal/)).toBeVisible()
})

test('acceptance 5: a 14-minute timer stops as a 0.3 h draft', async ({ phone, page, user }) => {
  await page.clock.setFixedTime('2027-01-22T14:00')
  await phone.signIn(user)
  await startTimer(phone, 'Series B Financing')
  await page.clock.setFixedTime('2027-01-22T14:14')

  await phone.tapButton('Stop timer')

  await expect(phone.getField('Hours')).toHaveValue('0.3')
  await expect(phone.getText('Draft · from timer')).toBeVisible()
})

test('acceptance 6: a timer keeps counting while the app is killed', async ({
  phone,
  page,
  user,
}) => {
  await page.clock.setFixedTime('2027-01-22T14:00')
  await phone.signIn(user)
  await startTimer(phone, 'Series B Financing')

  await phone.killApp()
  await page.clock.setFixedTime('2027-01-22T14:10')
  await phone.launchApp()

  await expect(page.getByRole('timer')).toHaveText('0:10:00')
})

test('acceptance 7: a draft on a closed matter is not released', async ({ phone, server }) => {
  const firm = await createTestFirm(server.database)
  const user = await createTestUser(server.database, firm.id)
  await phone.signIn(user)
  await phone.fillTimeEntry({ matterName: 'Harbour Lease Dispute' })
  await phone.tapButton('Save draft')
  await expect.poll(() => listEntryRows(server.database, user.id)).toHaveLength(1)
  await closeMatter(server.database, firm.id, firm.matterId)
  await phone.launchApp()
  await phone.tapButton(/^Harbour Lease Dispute, 0\.5 h, Draft/)
  await waitUntilMatterIsClosed(phone, 'Harbour Lease Dispute')

  await phone.tapButton('Release')

  await expect(phone.getText('This matter is closed. Choose an open one.')).toBeVisible()
  await expect(phone.getHeading('Time entry')).toBeVisible()
  expect(await listEntryRows(server.database, user.id)).toMatchObject([{ status: 'draft' }])
})

test('acceptance 8: search hides the matters of other clients', async ({ phone, page, user }) => {
  await phone.signIn(user)
  await phone.tapButton('New time')
  await phone.tapButton(/^Client/)
  await page.getByRole('searchbox', { name: 'Search clients' }).fill('alder')
  await phone.tapButton(/^Alder Logistics/)

  await phone.searchMatters('Series B Financing')

  await expect(phone.getText('No matching open matters')).toBeVisible()
})

test('acceptance 9: a save past the daily limit shows an error', async ({ phone, user }) => {
  await phone.signIn(user)
  await phone.fillTimeEntry({ hours: '23.5' })
  await phone.tapButton('Save draft')
  await phone.fillTimeEntry({ hours: '1.0' })

  await phone.tapButton('Save draft')

  await expect(phone.getText('This makes 24.5 h for the day.')).toBeVisible()
  await expect(phone.getHeading('Time entry')).toBeVisible()
})

test('acceptance 10: an offline release is queued, then released', async ({
  phone,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.signIn(user)
  await phone.goOffline()
  await phone.fillTimeEntry()

  await phone.tapButton('Release')
  await expect(phone.getButton(/^Series B Financing, 0\.5 h, Queued/)).toBeVisible()
  await phone.goOnline()

  await expect(phone.getButton(/^Series B Financing, 0\.5 h, Released/)).toBeVisible()
})

test('acceptance 11: a released entry is read-only', async ({ phone, page, user }) => {
  await phone.signIn(user)
  await phone.fillTimeEntry()
  await phone.tapButton('Release')

  await phone.tapButton(/^Series B Financing, 0\.5 h, Released/)

  await expect(phone.getField('Hours')).not.toBeEditable()
  await expect(phone.getField('Narrative')).not.toBeEditable()
  for (const name of [/^Date/, /^Client/, /^Matter/, /^Task/, /^Activity/]) {
    await expect(phone.getButton(name)).toBeDisabled()
  }
  await expect(page.getByRole('switch', { name: 'Billable' })).toBeDisabled()
  await expect(phone.getButton('Delete')).toBeHidden()
})

test('acceptance 12: 3 × 12.50 is saved as 37.50', async ({ phone, user }) => {
  await phone.signIn(user)
  await phone.tapButton('New expense')
  await phone.chooseMatter('Patent Appeal')
  await phone.getField('Quantity').fill('3')
  await phone.getField('Unit rate').fill('12.50')

  await phone.tapButton('Save draft')

  await expect(phone.getButton(/^Patent Appeal, \$37\.50/)).toBeVisible()
})
