import { buildSignInPath } from '@/test/server/support/sign-in'
import { captureHostedPage } from './capture'
import { test } from './console-fixtures'

const PATHS_BY_STATE_NAME = {
  'sign-in-invalid-link': '/auth/sign-in',
  'sign-in-unlicensed': buildSignInPath('oldfield'),
  'sso-expired': '/auth/sso/callback/northgate',
  'console-not-found': '/console/unknown',
}

test('hosted error pages', async ({ page, expectedErrors }) => {
  expectedErrors.push(/^40\d .*\/(auth|console)\//)
  for (const [stateName, pagePath] of Object.entries(PATHS_BY_STATE_NAME)) {
    await page.goto(pagePath)
    await captureHostedPage(page, stateName)
  }
})

test('hosted console sign-in', async ({ firmConsole, page, expectedErrors }) => {
  expectedErrors.push(/^400 .*\/console\//)
  await page.goto('/console')
  await captureHostedPage(page, 'console-sign-in')
  await firmConsole.clickButton('Sign in')
  await captureHostedPage(page, 'console-sign-in-errors')
  await page.getByRole('link', { name: 'Forgot your password?' }).click()
  await captureHostedPage(page, 'console-reset-password')
  await page.goto('/console/sso?firm=northgate')
  await firmConsole.clickButton('Continue with single sign-on')
  await captureHostedPage(page, 'console-sso-error')
})

test('hosted single sign-on', async ({ administrator, page, server, expectedErrors }) => {
  expectedErrors.push(/^4\d\d .*\/auth\/sso/)
  const { firmId } = administrator
  await server.database.query('UPDATE firms SET sso_enabled = true WHERE id = $1', [firmId])
  await page.goto(buildSignInPath(firmId))
  await captureHostedPage(page, 'sign-in-sso')
  await server.database.query('UPDATE firms SET passwords_disabled = true WHERE id = $1', [firmId])
  await page.reload()
  await captureHostedPage(page, 'sign-in-sso-only')
  // The firm has no stored provider, so the server refuses without a request to one.
  await page.getByRole('link', { name: 'Continue with single sign-on' }).click()
  await captureHostedPage(page, 'sso-error')
})

test('hosted invitation', async ({ administrator, firmConsole, page, expectedErrors }) => {
  expectedErrors.push(/^40[04] .*\?token=/)
  await firmConsole.signIn(administrator)
  const link = await firmConsole.addTimekeeper('Sam Reyes', 'sam@tenths.example')
  await page.goto(link)
  await captureHostedPage(page, 'set-password')
  await firmConsole.clickButton('Set password')
  await captureHostedPage(page, 'set-password-error')
  await firmConsole.setPassword(link, administrator.password)
  await captureHostedPage(page, 'set-password-done')
  await page.goto(link)
  await captureHostedPage(page, 'set-password-used-link')
  await page.getByRole('link', { name: 'Get a new link' }).click()
  await captureHostedPage(page, 'set-password-new-link')
})
