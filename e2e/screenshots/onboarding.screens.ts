import type { CodePage } from '@tenths/api-client'
import { DEV_LOGINS } from '@/test/server/support/accounts'
import { expect, test } from '../support/fixtures'
import { captureHostedPage, captureScreen } from './capture'

const CODES_URL = /\/codes(\?|$)/

test('firm connect and sign-in', async ({ phone, page, expectedErrors }) => {
  expectedErrors.push(/^404 .*\/firms\/nowhere/, /^4\d\d .*\/auth\/sign-in/)
  await phone.launchApp()
  await phone.getField('Firm identifier').waitFor()
  await captureScreen(page, 'connect')

  for (const { stateName, firmId, expectedText } of [
    { stateName: 'connect-not-found', firmId: 'nowhere', expectedText: 'Firm not found' },
    { stateName: 'connect-unlicensed', firmId: 'oldfield', expectedText: 'no active licence' },
    { stateName: 'connect-found', firmId: 'northgate', expectedText: 'Licence active' },
  ]) {
    await phone.findFirm(firmId)
    await expect(phone.getText(expectedText)).toBeVisible()
    await captureScreen(page, stateName)
  }

  await phone.tapButton('Continue to sign in')
  await phone.getHeading('Sign in').waitFor()
  await captureScreen(page, 'sign-in')

  const [hostedPage] = await Promise.all([page.waitForEvent('popup'), phone.tapButton('Sign in')])
  await hostedPage.getByLabel('Email').waitFor()
  await captureHostedPage(hostedPage, 'sign-in')
  await hostedPage.getByLabel('Email').fill(DEV_LOGINS.newTimekeeper.email)
  await hostedPage.getByLabel('Password', { exact: true }).fill('incorrect-password')
  await hostedPage.getByRole('button', { name: 'Sign in', exact: true }).click()
  await captureHostedPage(hostedPage, 'sign-in-error')
  await hostedPage.getByRole('link', { name: 'Forgot your password?' }).click()
  await captureHostedPage(hostedPage, 'reset-password')
  await hostedPage.getByLabel('Email').fill(DEV_LOGINS.newTimekeeper.email)
  await hostedPage.getByRole('button', { name: 'Send link' }).click()
  await captureHostedPage(hostedPage, 'reset-password-sent')
})

test('connect and sign-in failures', async ({ phone, page, user, expectedErrors }) => {
  expectedErrors.push(/ERR_FAILED/)
  await page.route('**/firms/*', (route) => route.abort(), { times: 1 })
  await phone.launchApp()
  await phone.findFirm(user.firmId)
  await phone.getButton('Retry').waitFor()
  await captureScreen(page, 'connect-offline')

  await page.route('**/auth/token', (route) => route.abort())
  await phone.submitLogin(user)
  await phone.getText('We couldn’t finish signing you in').waitFor()
  await captureScreen(page, 'sign-in-failed')
})

test('first download in progress', async ({ phone, page, user }) => {
  // The first page announces a second, whose request stays pending.
  await page.route(CODES_URL, () => undefined)
  await page.route(
    CODES_URL,
    async (route) => {
      const response = await route.fetch()
      const codePage = (await response.json()) as CodePage
      const json = { ...codePage, hasMore: true, totalCount: codePage.totalCount * 2 }
      await route.fulfill({ response, json })
    },
    { times: 1 },
  )
  await phone.submitLogin(user)
  await phone.getText(/\d of .* clients, matters and codes/).waitFor()
  await captureScreen(page, 'download-progress')
})

test('first download and security check', async ({ phone, page, expectedErrors }) => {
  expectedErrors.push(/ERR_FAILED .*\/codes/)
  const pendingRequests: (() => Promise<void>)[] = []
  await page.route(CODES_URL, (route) => pendingRequests.push(() => route.abort()))
  await phone.submitLogin(DEV_LOGINS.encryptionRequired)
  await phone.getHeading('Getting ready').waitFor()
  await captureScreen(page, 'download')

  await Promise.all(pendingRequests.map((abortRequest) => abortRequest()))
  await page.route(CODES_URL, (route) => route.abort())
  await phone.getText('The download stopped').waitFor()
  await captureScreen(page, 'download-error')

  await page.unroute(CODES_URL)
  await phone.launchApp()
  await phone.getButton('Grant permission').waitFor()
  await captureScreen(page, 'security-permission')
  await phone.tapButton('Grant permission')
  await phone.tapButton('Retry')
  await captureScreen(page, 'security-blocked')
})
