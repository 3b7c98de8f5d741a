import { createTestFirm, createTestUser, DEV_LOGINS } from '@/test/server/support/accounts'
import { setLicenceActive } from '@/test/server/support/firm-actions'
import { FirmConsole } from '../support/firm-console'
import { test as base } from '../support/fixtures'
import { captureConsolePage, captureHostedPage, DESKTOP_VIEWPORT } from './capture'

const PATHS_BY_STATE_NAME = {
  clients: '/codes/clients',
  matters: '/codes/matters',
  'matters-no-match': '/codes/matters?search=zzzz',
  'matter-new': '/codes/matters/new',
  'expense-codes': '/codes/expense-codes',
  people: '/people',
  settings: '/settings',
  fields: '/settings/fields',
  field: '/settings/fields/location',
  activity: '/audit/activity',
  'not-found': '/people/unknown',
}
const INVALID_MATTERS_CSV = `Client Number,Client Name,Matter Number,Matter Name,Status
10234,Alder Logistics,0090,Berth Licence,Open
10234,Alder Logistics,0091,Crane Purchase,Pending
`

const test = base.extend<{ firmConsole: FirmConsole }>({
  baseURL: ({ server }, provideFixture) => provideFixture(server.baseUrl),
  firmConsole: ({ page }, provideFixture) => provideFixture(new FirmConsole(page)),
})

test.use({ viewport: DESKTOP_VIEWPORT })

test('console billing', async ({ firmConsole, page }) => {
  await firmConsole.signIn(DEV_LOGINS.administrator)
  await captureConsolePage(page, 'overview')
  await page.getByRole('link', { name: 'Previous month' }).click()
  await captureConsolePage(page, 'overview-previous-month')
  await page.goto('/console/review')
  await page.getByRole('row').getByRole('checkbox').last().check()
  await captureConsolePage(page, 'review')
  await page.goto('/console/exports')
  await captureConsolePage(page, 'export')
  await firmConsole.clickButton('Create batch')
  await captureConsolePage(page, 'export-created')
  await page.goto('/console/api-keys')
  await captureConsolePage(page, 'api-keys-empty')
  await page.getByLabel('Name of the new key').fill('Billing system')
  await firmConsole.clickButton('Create key')
  await captureConsolePage(page, 'api-keys-created')
  await page.goto('/console/audit')
  await captureConsolePage(page, 'audit')
})

test('console lists and forms', async ({ firmConsole, page, expectedErrors }) => {
  expectedErrors.push(/^404 .*\/unknown/)
  await firmConsole.signIn(DEV_LOGINS.administrator)
  for (const [stateName, pagePath] of Object.entries(PATHS_BY_STATE_NAME)) {
    await page.goto(`/console${pagePath}`)
    await captureConsolePage(page, stateName)
  }

  await page.goto('/console/codes/clients?search=Alder+Logistics')
  await page.locator('a.row-link').first().click()
  await captureConsolePage(page, 'client')
  await page.goto(`${new URL(page.url()).pathname}/guidelines`)
  await captureConsolePage(page, 'guidelines')
  await page.goto('/console/people')
  await page.getByRole('link', { name: DEV_LOGINS.timekeeper.name }).click()
  await captureConsolePage(page, 'person')
})

test('console import', async ({ firmConsole, page }) => {
  await firmConsole.signIn(DEV_LOGINS.administrator)
  await page.goto('/console/codes/matters/import')
  await captureConsolePage(page, 'import')
  await page.getByLabel('File', { exact: true }).setInputFiles({
    name: 'matters.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(INVALID_MATTERS_CSV),
  })
  await firmConsole.clickButton('Preview')
  await captureConsolePage(page, 'import-errors')
})

test('console of a new firm', async ({ firmConsole, page, server }) => {
  const firm = await createTestFirm(server.database)
  const user = await createTestUser(server.database, firm.id)
  await server.database.query(`UPDATE users SET role = 'administrator' WHERE id = $1`, [user.id])
  await page.goto('/console')
  await captureHostedPage(page, 'console-sign-in')
  await firmConsole.signIn(user)
  await captureConsolePage(page, 'overview-empty')

  const link = await firmConsole.addTimekeeper('Sam Reyes', 'sam@tenths.example')
  await captureConsolePage(page, 'person-link')
  await page.goto(link)
  await captureHostedPage(page, 'set-password')

  await setLicenceActive(server.database, firm.id, false)
  await page.goto('/console/review')
  await captureConsolePage(page, 'review-read-only')
})
