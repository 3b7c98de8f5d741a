import { DEV_LOGINS } from '@/test/server/support/accounts'
import { setLicenceActive } from '@/test/server/support/firm-actions'
import { captureConsolePage, DESKTOP_VIEWPORT } from './capture'
import { test } from './console-fixtures'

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
const EMPTY_PATHS_BY_STATE_NAME = {
  'overview-empty': '',
  'export-empty': '/exports',
  'tasks-empty': '/codes/tasks',
  'fields-empty': '/settings/fields',
  'audit-empty': '/audit',
  'activity-empty': '/audit/activity',
}
const INVALID_MATTERS_CSV = `Client Number,Client Name,Matter Number,Matter Name,Status
10234,Alder Logistics,0090,Berth Licence,Open
10234,Alder Logistics,0091,Crane Purchase,Pending
`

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
  await page.goto('/console/review?show=exported&from=2000-01-01')
  await page.getByRole('row').getByRole('checkbox').last().check()
  await page.getByLabel('Reason').fill('Name the document')
  await firmConsole.clickButton('Reject 1 entry')
  await page.getByRole('link', { name: 'Export', exact: true }).click()
  await captureConsolePage(page, 'export-reversal')
  await page.goto('/console/api-keys')
  await captureConsolePage(page, 'api-keys-empty')
  await page.getByLabel('Name of the new key').fill('Billing system')
  await firmConsole.clickButton('Create key')
  await captureConsolePage(page, 'api-keys-created')
  await page.goto('/console/audit')
  await captureConsolePage(page, 'audit')
})

test('console lists and forms', async ({ firmConsole, page, server, expectedErrors }) => {
  expectedErrors.push(/^404 .*\/unknown/)
  await server.database.query(
    `INSERT INTO activity_events (user_id, id, firm_id, type, occurred_at)
     SELECT id, gen_random_uuid(), firm_id, type, now()
     FROM users, unnest(ARRAY['app_opened', 'app_opened', 'timer_started']) type`,
  )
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

test('console review', async ({ firmConsole, page, expectedErrors }) => {
  expectedErrors.push(/^400 .*\/review/)
  await firmConsole.signIn(DEV_LOGINS.administrator)
  await page.goto('/console/review?group=matter&from=2000-01-01')
  await captureConsolePage(page, 'review-by-matter')
  await page.goto('/console/review?from=2027-01-06&to=2027-01-05')
  await captureConsolePage(page, 'review-invalid-dates')
  await page.goto('/console/review?show=expenses&from=2000-01-01')
  await page.getByLabel('Select all entries on this page').check()
  await firmConsole.clickButton(/^Reject \d+/)
  await captureConsolePage(page, 'review-missing-reason')
})

test('console import', async ({ firmConsole, page, expectedErrors }) => {
  expectedErrors.push(/^400 .*\/import\//)
  await firmConsole.signIn(DEV_LOGINS.administrator)
  await page.goto('/console/codes/matters/import')
  await captureConsolePage(page, 'import')
  await firmConsole.previewMatters('Client Number,Matter Number')
  await captureConsolePage(page, 'import-empty-file')
  await firmConsole.previewMatters(INVALID_MATTERS_CSV)
  await captureConsolePage(page, 'import-errors')
  await firmConsole.previewMatters(INVALID_MATTERS_CSV.replace('Pending', 'Closed'))
  await captureConsolePage(page, 'import-preview')
})

test('console of a new firm', async ({ administrator, firmConsole, page, server }) => {
  await firmConsole.signIn(administrator)
  for (const [stateName, pagePath] of Object.entries(EMPTY_PATHS_BY_STATE_NAME)) {
    await page.goto(`/console${pagePath}`)
    await captureConsolePage(page, stateName)
  }
  await firmConsole.addTimekeeper('Sam Reyes', 'sam@tenths.example')
  await captureConsolePage(page, 'person-link')
  await page.getByRole('link', { name: 'Done' }).click()
  await page.getByRole('link', { name: 'Sam Reyes' }).click()
  await captureConsolePage(page, 'person-invited')
  page.once('dialog', (dialog) => void dialog.accept())
  await firmConsole.clickButton('Deactivate')
  await captureConsolePage(page, 'person-deactivated')

  await setLicenceActive(server.database, administrator.firmId, false)
  await page.goto('/console/review')
  await captureConsolePage(page, 'review-read-only')
  await page.setViewportSize({ width: 768, height: 1024 })
  await firmConsole.clickButton('Menu')
  await captureConsolePage(page, 'menu')
})

test('console form errors', async ({
  administrator,
  firmConsole,
  page,
  server,
  expectedErrors,
}) => {
  expectedErrors.push(/^400 .*\/(new|settings)$/)
  await server.database.query('UPDATE firms SET sso_enabled = true WHERE id = $1', [
    administrator.firmId,
  ])
  await firmConsole.signIn(administrator)
  await page.goto('/console/people/new')
  await firmConsole.clickButton('Add person')
  await captureConsolePage(page, 'person-errors')
  await page.goto('/console/codes/expense-codes/new')
  await page.getByLabel('Unit rate').fill('free')
  await firmConsole.clickButton('Add expense code')
  await captureConsolePage(page, 'expense-code-errors')
  await page.goto('/console/settings')
  await page.getByLabel('Rounding unit').fill('0')
  await page.getByLabel('Turn passwords off').check()
  await firmConsole.clickButton('Save settings')
  await captureConsolePage(page, 'settings-errors')
})

test('console server error', async ({ firmConsole, page, server, expectedErrors }) => {
  expectedErrors.push(/^500 .*\/api-keys$/)
  await firmConsole.signIn(DEV_LOGINS.administrator)
  await server.database.query('ALTER TABLE api_keys RENAME TO unavailable_api_keys')
  await page.goto('/console/api-keys')
  await server.database.query('ALTER TABLE unavailable_api_keys RENAME TO api_keys')
  await captureConsolePage(page, 'server-error')
})

test.describe('with a coarse pointer, which enlarges input text', () => {
  test.use({ hasTouch: true })

  test('console filters', async ({ firmConsole, page }) => {
    await firmConsole.signIn(DEV_LOGINS.administrator)
    await page.goto('/console/review?group=client&show=unexported')
    await captureConsolePage(page, 'review-touch')
    await page.goto('/console/audit/activity')
    await captureConsolePage(page, 'activity-touch')
  })
})
