import { createTestFirm, createTestUser } from '@/test/server/support/accounts'
import { setLicenceActive } from '@/test/server/support/firm-actions'
import { test } from '../support/fixtures'
import { captureScreen } from './capture'

const LONG_USER_NAME = 'Alexandra Montgomery-Featherstonehaugh'

test('crash and unreadable storage', async ({ phone, page, user, expectedErrors }) => {
  expectedErrors.push(/simulated failure/)
  await phone.signIn(user)

  await page.addInitScript(() => {
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct() {
        throw new Error('simulated failure')
      },
    })
  })
  await phone.launchApp()
  await phone.getHeading('Something went wrong').waitFor()
  await captureScreen(page, 'crash')

  await page.addInitScript(() => {
    const { getItem } = Storage.prototype
    Storage.prototype.getItem = function (key) {
      if (key === 'auth/session') throw new Error('simulated failure')
      return getItem.call(this, key)
    }
  })
  await phone.launchApp()
  await phone.getHeading('Tenths couldn’t open').waitFor()
  await captureScreen(page, 'launch-failed')
})

test('an expired session is renewed', async ({ phone, page, user, expectedErrors }) => {
  expectedErrors.push(/^401 /, /WebSocket/)
  await phone.signIn(user)
  await page.evaluate(() => localStorage.setItem('dev.session-token', 'expired'))
  await phone.launchApp()
  await page.getByText('Sign in again to sync.').waitFor()
  // A pending route would reach the request timeout before every image is captured.
  await page.evaluate(() => {
    window.fetch = () => new Promise(() => undefined)
  })

  await phone.submitHostedPage(user)
  await page.getByText('Signing you in…').waitFor()
  await captureScreen(page, 'today-signing-in')
})

test('a different user signs in', async ({ phone, page, server, user, expectedErrors }) => {
  expectedErrors.push(/^401 /, /WebSocket/)
  const otherUser = await createTestUser(server.database, user.firmId, LONG_USER_NAME)
  await phone.signIn(user)
  await page.evaluate(() => localStorage.setItem('dev.session-token', 'expired'))
  await phone.launchApp()
  await phone.fillTimeEntry()
  await phone.tapButton('Save draft')
  await phone.openTab('Settings')
  await captureScreen(page, 'settings-session-expired')

  await phone.submitHostedPage(otherUser)
  await phone.getHeading('Switch user?').waitFor()
  await captureScreen(page, 'switch-user')
})

test('preference sheets and read-only settings', async ({
  phone,
  page,
  server,
  expectedErrors,
}) => {
  expectedErrors.push(/^403 /, /WebSocket/)
  const firm = await createTestFirm(server.database)
  const user = await createTestUser(server.database, firm.id, LONG_USER_NAME)
  await phone.signIn(user)
  await phone.openTab('Settings')

  await phone.tapButton(/^Annual target/)
  await phone.getField('Billable hours a year').fill('9000')
  await phone.tapButton('Save')
  await captureScreen(page, 'settings-annual-target-error')
  await phone.tapButton('Cancel')
  await phone.getText('Discard your changes?').waitFor()
  await captureScreen(page, 'settings-discard')
  await phone.tapButton('Discard')

  await phone.tapButton(/^Abbreviations/)
  await phone.tapButton('Add abbreviation')
  await phone.getField('Shortcut').fill('ooc')
  await phone.getField('Expands to').fill('Correspondence with opposing counsel regarding')
  await phone.tapButton('Save')
  await phone.tapButton(/^ooc/)
  await captureScreen(page, 'abbreviations-edit')

  await setLicenceActive(server.database, firm.id, false)
  await phone.launchApp('/settings')
  await phone.getText('Licence lapsed').waitFor()
  await captureScreen(page, 'settings-read-only')
})
