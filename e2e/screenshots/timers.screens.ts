import { subHours } from 'date-fns/subHours'
import { test } from '../support/fixtures'
import { OFFLINE_ERROR, type Phone } from '../support/phone'
import { captureScreen } from './capture'

/** Starts a timer from Today and stays on its screen. */
async function startTimer(phone: Phone, matterName: string): Promise<void> {
  await phone.tapButton('Start timer')
  await phone.searchMatters(matterName)
  await phone.tapButton(`Start timer: ${matterName}`)
  await phone.getButton('Pause').waitFor()
}

async function setElapsedTime(phone: Phone, hours: string): Promise<void> {
  await phone.tapButton('Edit elapsed time')
  await phone.getField('Elapsed time').fill(hours)
  await phone.tapButton('Save')
}

test('timer left running overnight', async ({ phone, page, user }) => {
  await page.clock.setSystemTime(subHours(new Date(), 25))
  await phone.signIn(user)
  await startTimer(phone, 'Patent Appeal')
  await page.clock.setSystemTime(new Date())
  await phone.launchApp()
  await phone.getText(/^Dated/).waitFor()
  await captureScreen(page, 'today-overnight-timer')
  await phone.tapButton(/^Running timer/)
  await captureScreen(page, 'timer-overnight')

  const timerPath = new URL(page.url()).pathname
  await phone.tapButton('Stop')
  await phone.getButton('Release').waitFor()
  await phone.launchApp(timerPath)
  await phone.getText('This timer has ended').waitFor()
  await captureScreen(page, 'timer-ended')
  await phone.tapButton('Back')
  await captureScreen(page, 'today-over-limit')
  await phone.tapButton('Review')
  await captureScreen(page, 'today-other-day')

  await phone.tapButton('Fix')
  await phone.getField('Hours').fill('1.5')
  await phone.getField('Narrative').fill('Revise the reply brief')
  await phone.tapButton('Save draft')
  await phone.openTab('Today')
  await phone.getText('1 earlier draft').waitFor()
  await captureScreen(page, 'today-earlier-drafts')
})

test('interrupted work', async ({ phone, page, user }) => {
  await phone.signIn(user)
  await phone.tapButton('Start timer')
  // Several clients have a matter of this name, so each tap pins a different one.
  await phone.searchMatters('General Advice')
  await phone.tapButton('Pin General Advice')
  await phone.getButton('Unpin General Advice').waitFor()
  await phone.tapButton('Pin General Advice')
  await phone.tapButton('Close')
  await phone.tapButton('Back')
  await captureScreen(page, 'today-pinned-matters')

  for (const [matterName, hours] of Object.entries({
    'Patent Appeal': '1:12',
    'Depot Lease Renewal': '0:08',
    'Fleet Lease Financing': '0:41',
    'Harbour Lease Dispute': '2:05',
  })) {
    await startTimer(phone, matterName)
    await setElapsedTime(phone, hours)
    await phone.getField('Note').fill('Review the second document production')
    await phone.tapButton('Back')
  }
  await phone.fillTimeEntry()
  await phone.tapButton('Save draft')
  await phone.tapButton(/^Actions for Series B Financing/)
  await phone.tapButton(/^Continue/)
  await phone.getText('Adds to a draft').waitFor()
  await captureScreen(page, 'today-paused-timers')
  await phone.tapButton(/^Running timer/)
  await captureScreen(page, 'timer-continued-draft')
})

test('non-billable timer', async ({ phone, page, user }) => {
  await phone.signIn(user)
  await phone.fillTimeEntry()
  await page.getByRole('switch', { name: 'Billable' }).click()
  await phone.tapButton('Save draft')
  await phone.tapButton(/^Actions for Series B Financing/)
  await phone.tapButton(/^Continue/)
  await phone.getButton(/^Running timer/).waitFor()
  await captureScreen(page, 'today-non-billable-timer')
  await phone.tapButton('Pause timer')
  await captureScreen(page, 'today-non-billable-paused-timer')
  await phone.tapButton(/^Paused timer/)
  await captureScreen(page, 'timer-non-billable')
})

test('offered timer time', async ({ phone, page, secondPhone, user, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.signIn(user)
  await startTimer(phone, 'Patent Appeal')
  await secondPhone.signIn(user)
  await secondPhone.tapButton(/^Running timer/)

  await phone.goOffline()
  await secondPhone.tapButton('Discard timer')
  await Promise.all([
    secondPhone.page.waitForResponse(
      (response) => response.request().postData()?.includes('"stopped"') ?? false,
    ),
    secondPhone.tapButton('Discard'),
  ])
  await setElapsedTime(phone, '3')
  await phone.tapButton('Back')
  await phone.goOnline()
  await phone.getText('1 timer has extra time').waitFor()
  await captureScreen(page, 'today-offered-time')

  await phone.fillTimeEntry({ narrative: '' })
  await phone.tapButton('Save draft')
  await phone.tapButton('Fix')
  await captureScreen(page, 'today-needs-action')
})

test('incomplete code lists', async ({ phone, page, server, user, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.signIn(user)
  await phone.goOffline()
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('codes/'))
      .forEach((key) => localStorage.removeItem(key)),
  )
  await phone.launchApp('/timer/new')
  await phone.searchMatters('')
  await phone.getButton('Retry').waitFor()
  await captureScreen(page, 'search-matters-error')

  // The first page has no matters, and the request for the second is never answered.
  await page.route(`${server.baseUrl}/codes*`, async (route) => {
    if (route.request().url().includes('updatedSince')) return
    const response = await route.fetch()
    const codePage = (await response.json()) as object
    await route.fulfill({ response, json: { ...codePage, matters: [], hasMore: true } })
  })
  await phone.goOnline()
  await phone.getText('Downloading codes').waitFor()
  await captureScreen(page, 'search-matters-loading')
})
