import { DEV_LOGINS } from '@/test/server/support/accounts'
import { test } from '../support/fixtures'
import { OFFLINE_ERROR } from '../support/phone'
import { captureScreen } from './capture'

// These tests share the demo timekeeper, so none of them saves an entry.
test.beforeEach(async ({ phone }) => {
  await phone.signIn(DEV_LOGINS.timekeeper)
  await phone.getButton('Release 2 drafts').waitFor()
})

test('Today and timers', async ({ phone, page }) => {
  await captureScreen(page, 'today')
  await phone.tapButton('Actions for Harbour Lease Dispute')
  await captureScreen(page, 'today-row-actions')
  await phone.tapButton('Close')

  await phone.tapButton('Start timer')
  await captureScreen(page, 'timer-new')
  await phone.chooseMatter('Harbour Lease Dispute')
  await phone.tapButton('Start')
  await phone.getField('Note').fill('Review landlord’s second document production')
  await phone.tapButton('Edit elapsed time')
  await phone.getField('Elapsed time').fill('0:14')
  await captureScreen(page, 'timer-elapsed-time')
  await phone.tapButton('Save')
  await captureScreen(page, 'timer-running')
  await phone.tapButton('Back')
  await captureScreen(page, 'today-running-timer')

  await phone.tapButton(/^Running timer/)
  await phone.tapButton('Discard timer')
  await captureScreen(page, 'timer-discard')
  await Promise.all([page.waitForResponse('**/timers/sync'), phone.tapButton('Discard')])
})

test('time editor', async ({ phone, page }) => {
  await phone.tapButton(/^Patent Appeal, 2\.2 h, Released/)
  await captureScreen(page, 'time-released')
  await phone.tapButton('Back')
  await phone.tapButton('Fix')
  await captureScreen(page, 'time-rejected')
  await phone.tapButton('Back')

  await phone.tapButton(/^Harbour Lease Dispute, 2\.4 h/)
  await phone.tapButton('More actions')
  await captureScreen(page, 'time-actions')
  await phone.tapButton('Close')
  await phone
    .getField('Narrative')
    .fill('Prepare outline for site manager deposition; call with client on exhibits')
  await phone.getField('Narrative').blur()
  await phone.getText('asks for one task per entry').waitFor()
  await captureScreen(page, 'time-warning')
  await phone.tapButton('Back')
  await captureScreen(page, 'time-unsaved-changes')
  await phone.tapButton('Discard changes')

  await phone.tapButton('New time')
  await phone.tapButton('Start / end')
  await captureScreen(page, 'time-new')
  await phone.tapButton('Release')
  await captureScreen(page, 'time-errors')
})

test('code search', async ({ phone, page }) => {
  await phone.tapButton('New time')
  for (const [stateName, query] of Object.entries({
    'search-matters': '',
    'search-matters-results': 'lease',
    'search-matters-no-match': 'zzzz',
  })) {
    await phone.searchMatters(query)
    await captureScreen(page, stateName)
    await phone.tapButton('Close')
  }
  await phone.tapButton('Client')
  await captureScreen(page, 'search-clients')
  await phone.tapButton('Close')
  await phone.tapButton(/^Task/)
  await captureScreen(page, 'search-tasks')
})

test('entry list', async ({ phone, page, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.openTab('Entries')
  await captureScreen(page, 'entries')
  await phone.tapButton('Select')
  await phone.tapButton('Select all')
  await captureScreen(page, 'entries-selection')
  await phone.tapButton('Release selected')
  await captureScreen(page, 'release-summary')
  await phone.tapButton('Cancel')
  await page.getByRole('dialog').waitFor({ state: 'hidden' })
  await phone.tapButton('Cancel')

  await page.getByRole('searchbox').fill('zzzz')
  await phone.getText('No entries match').waitFor()
  await captureScreen(page, 'entries-no-match')
  await phone.tapButton('Clear search')
  await phone.tapButton(/^Dates/)
  await captureScreen(page, 'entries-dates')
  await phone.getText('Custom dates').click()
  await captureScreen(page, 'entries-custom-dates')

  await phone.goOffline()
  await phone.launchApp('/entries?from=2020-01-01&to=2020-01-31')
  await phone.getText('Older entries need a connection').waitFor()
  await captureScreen(page, 'entries-error')
})

test('entry list while loading', async ({ phone, page }) => {
  await page.route(
    (url) => url.origin !== process.env.APP_URL && url.searchParams.has('from'),
    () => undefined,
  )
  await phone.launchApp('/entries?from=2020-01-01&to=2020-01-31')
  await page.getByLabel('Loading').waitFor()
  await captureScreen(page, 'entries-loading')
})

test('calendar and settings', async ({ phone, page }) => {
  await phone.openTab('Entries')
  await phone.tapButton('Calendar')
  await captureScreen(page, 'calendar')
  await phone.tapButton(/recorded.*today|today.*recorded/)
  await captureScreen(page, 'calendar-day')
  await phone.tapButton('Close')
  await phone.tapButton('Previous month')
  await captureScreen(page, 'calendar-previous-month')

  await phone.openTab('Settings')
  await captureScreen(page, 'settings')
  for (const [stateName, buttonName] of Object.entries({
    'settings-daily-goal': /^Daily goal/,
    'settings-reminder': /^Evening reminder/,
    'settings-activity-data': /^Activity data/,
    'settings-sign-out': /^Sign out/,
  })) {
    await phone.tapButton(buttonName)
    await captureScreen(page, stateName)
    await page.keyboard.press('Escape')
    await page.getByTestId('sheet').waitFor({ state: 'detached' })
  }

  await phone.tapButton(/^Abbreviations/)
  await captureScreen(page, 'abbreviations')
  await phone.tapButton('Add abbreviation')
  await phone.tapButton('Save')
  await captureScreen(page, 'abbreviations-errors')
})
