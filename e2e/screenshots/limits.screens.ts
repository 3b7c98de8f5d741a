import { createTestFirm, createTestUser } from '@/test/server/support/accounts'
import { setLicenceActive } from '@/test/server/support/firm-actions'
import { test } from '../support/fixtures'
import { captureScreen } from './capture'
import { LONG_MATTER_NAME, LONG_NARRATIVE, setLongMatterName } from './long-content'

const TIMER_COUNT = 12
const ABBREVIATION_COUNT = 9

test('long content', async ({ phone, page, server }) => {
  const firm = await createTestFirm(server.database)
  await setLongMatterName(server.database, firm.matterId)
  await phone.signIn(await createTestUser(server.database, firm.id))

  await phone.fillTimeEntry({
    matterName: LONG_MATTER_NAME,
    hours: '12.5',
    narrative: LONG_NARRATIVE,
  })
  await captureScreen(page, 'long-time')
  await phone.searchMatters('alder')
  await captureScreen(page, 'long-search')
  await phone.tapButton('Close')
  await phone.tapButton('Save draft')
  await phone.tapButton('Release 1 draft')
  await captureScreen(page, 'long-release-summary')
  await phone.tapButton('Cancel')

  for (let index = 0; index < TIMER_COUNT; index += 1) {
    await phone.tapButton('Start timer')
    await phone.tapButton('Start')
    await phone.getButton('Pause').waitFor()
    if (index >= TIMER_COUNT - 2) await phone.chooseMatter(LONG_MATTER_NAME)
    await phone.tapButton('Back')
  }
  await captureScreen(page, 'long-today')
})

test('abbreviation search', async ({ phone, page, user }) => {
  await phone.signIn(user)
  await phone.openTab('Settings')
  await phone.tapButton(/^Abbreviations/)
  for (let index = 1; index <= ABBREVIATION_COUNT; index += 1) {
    await phone.tapButton('Add abbreviation')
    await phone.getField('Shortcut').fill(`ex${index}`)
    await phone.getField('Expands to').fill(`Exhibit ${index}`)
    await phone.tapButton('Save')
  }
  await page.getByRole('searchbox', { name: 'Search abbreviations' }).fill('hearing')
  await captureScreen(page, 'abbreviations-no-match')
})

test('closed default task', async ({ phone, page, server }) => {
  const firm = await createTestFirm(server.database)
  await server.database.query(
    `INSERT INTO tasks (firm_id, version, code, label, is_open)
     VALUES ($1, 1, 'L330', 'Depositions', true)`,
    [firm.id],
  )
  await phone.signIn(await createTestUser(server.database, firm.id))
  await phone.openTab('Settings')
  await phone.tapButton(/^Default task/)
  await phone.tapButton('L330 Depositions')

  await server.database.query(
    `WITH firm AS (UPDATE firms SET code_counter = 2 WHERE id = $1)
     UPDATE tasks SET is_open = false, version = 2 WHERE firm_id = $1`,
    [firm.id],
  )
  await phone.tapButton('Sync now')
  await phone.getText('Closed by your firm').waitFor()
  await captureScreen(page, 'settings-closed-default-task')
})

test('lapsed licence and expired session', async ({ phone, page, server, expectedErrors }) => {
  expectedErrors.push(/^40[13] /, /WebSocket/)
  const firm = await createTestFirm(server.database)
  await phone.signIn(await createTestUser(server.database, firm.id))
  await phone.fillTimeEntry({ matterName: 'Harbour Lease Dispute' })
  await phone.tapButton('Save draft')
  await phone.tapButton('Start timer')
  await phone.tapButton('Start')
  await phone.getButton('Pause').waitFor()

  await setLicenceActive(server.database, firm.id, false)
  await phone.launchApp()
  await phone.getText('licence has lapsed').waitFor()
  await captureScreen(page, 'read-only-today')
  await phone.tapButton(/^Running timer/)
  await captureScreen(page, 'read-only-timer')
  await phone.tapButton('Back')
  await phone.tapButton(/^Harbour Lease Dispute, 0\.5 h/)
  await captureScreen(page, 'read-only-time')
  await phone.launchApp(new URL(page.url()).pathname.replace('/time/', '/split/'))
  await phone.getText('licence has lapsed').waitFor()
  await captureScreen(page, 'read-only-split')

  await setLicenceActive(server.database, firm.id, true)
  await phone.launchApp()
  await phone.getButton('Release 1 draft').waitFor()
  await page.evaluate(() => localStorage.setItem('dev.session-token', 'expired'))
  await phone.launchApp()
  await phone.getText('Sign in again to sync').waitFor()
  await captureScreen(page, 'today-session-expired')
})
