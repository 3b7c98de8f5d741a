import { screen } from '@testing-library/react-native'
import { connectFirm, fillField, findFirm, pressButton } from './app-actions'
import { buildClient, buildMatter, buildServerTimeEntry } from './builders'
import { getButton } from './queries'
import { renderApp, type TestApp } from './render-app'

const TWO_CLIENTS = {
  clients: [
    buildClient(),
    buildClient({ id: 'client-2', number: '20456', name: 'Corvid Systems' }),
  ],
  matters: [
    buildMatter(),
    buildMatter({ id: 'matter-2', clientId: 'client-2', number: '0003', name: 'Patent Appeal' }),
  ],
}

async function chooseMatter(app: TestApp, matterName: string) {
  await pressButton(app, /^Matter/)
  await pressButton(app, new RegExp(`^${matterName}`))
}

async function startTimer(app: TestApp, matterName: string) {
  await pressButton(app, 'Start timer')
  await chooseMatter(app, matterName)
  await pressButton(app, 'Start')
  await pressButton(app, 'Back')
}

test('acceptance 1: an unknown firm shows "Firm not found" and stays on Firm connect', async () => {
  const app = await renderApp({ isSignedIn: false })

  await findFirm(app, 'no-such-firm')

  expect(screen.getByText('Firm not found')).toBeOnTheScreen()
  expect(screen).toHavePathname('/connect')
})

test('acceptance 2: the Security check blocks until a PIN is set, and Retry then proceeds', async () => {
  const app = await renderApp({ isSignedIn: false, firm: { requirePin: true } })
  await app.services.devicePolicy.updateResults({ isAdminActive: true, isPinSet: false })
  await connectFirm(app)
  await pressButton(app, 'Sign in')

  await pressButton(app, 'Retry')
  expect(screen.getByRole('heading', { name: 'Security check' })).toBeOnTheScreen()
  expect(screen.queryByRole('heading', { name: 'Today' })).toBeNull()

  await app.services.devicePolicy.updateResults({ isPinSet: true })
  await pressButton(app, 'Retry')
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('acceptance 3: an empty Today shows its message and a total of 0.0', async () => {
  await renderApp()

  expect(screen.getByText('No entries today — start a timer or add time.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Total, 0.0 of 7.5 h')).toBeOnTheScreen()
})

test('acceptance 4: starting a second timer pauses the first', async () => {
  const app = await renderApp({ codes: TWO_CLIENTS })
  await startTimer(app, 'Harbour Lease Dispute')
  await app.advanceClock({ minutes: 5 })

  await startTimer(app, 'Patent Appeal')

  expect(getButton(/^Paused timer: Harbour Lease Dispute, 0:05:00/)).toBeOnTheScreen()
  expect(getButton(/^Running timer/)).toHaveAccessibleName('Running timer: Patent Appeal')
})

test('acceptance 5: stopping a 14-minute timer opens a 0.3 h draft', async () => {
  const app = await renderApp({ firm: { roundingMinutes: 6 } })
  await startTimer(app, 'Harbour Lease Dispute')
  await app.advanceClock({ minutes: 14 })

  await pressButton(app, 'Stop timer')

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.3')
  expect(screen.getByText('Draft · from timer')).toBeOnTheScreen()
})

test('acceptance 6: a running timer includes the 10 minutes for which the app was killed', async () => {
  const app = await renderApp({ isOnline: false })
  await startTimer(app, 'Harbour Lease Dispute')
  await app.advanceClock({ minutes: 2 })

  await app.relaunch({ after: { minutes: 10 } })

  expect(screen.getByRole('timer')).toHaveTextContent('0:12:00')
})

test('acceptance 7: releasing a draft with a closed matter shows an inline error and keeps the draft', async () => {
  const app = await renderApp({
    codes: { matters: [buildMatter({ open: false })] },
    entries: [buildServerTimeEntry()],
  })
  await pressButton(app, /^Harbour Lease Dispute/)

  await pressButton(app, 'Release')

  expect(screen.getByText('This matter is closed. Choose an open one.')).toBeOnTheScreen()
  expect(screen.getByText('Draft')).toBeOnTheScreen()
  expect(app.server.getEntries()).toMatchObject([{ status: 'draft' }])
})

test('acceptance 8: with one client selected, another client’s matter is not listed', async () => {
  const app = await renderApp({ codes: TWO_CLIENTS })
  await pressButton(app, 'New time')
  await pressButton(app, /^Client/)
  await pressButton(app, /^Alder Logistics/)

  await pressButton(app, /^Matter/)
  await fillField(app, 'Search matters', 'patent')

  expect(screen.getByText('No matching open matters')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /Patent Appeal/ })).toBeNull()
})

test('acceptance 9: saving 1.0 h on a day with 23.5 h shows a validation error', async () => {
  const app = await renderApp({
    firm: { maxDayHours: '24' },
    entries: [
      buildServerTimeEntry({ durationMinutes: 1410, unroundedSeconds: 84_600, hours: '23.5' }),
    ],
  })
  await pressButton(app, 'New time')
  await fillField(app, 'Hours', '1.0')

  await pressButton(app, 'Save draft')

  expect(screen.getByText(/^This makes 24\.5 h for the day/)).toBeOnTheScreen()
  expect(app.server.getEntries()).toHaveLength(1)
})

test('acceptance 10: an entry released offline is queued, and released once back online', async () => {
  const app = await renderApp({ isOnline: false })
  await pressButton(app, 'New time')
  await chooseMatter(app, 'Harbour Lease Dispute')
  await fillField(app, 'Hours', '0.5')
  await fillField(app, 'Narrative', 'Review second document production')

  await pressButton(app, 'Release')
  expect(getButton(/^Harbour Lease Dispute, 0\.5 h, Queued/)).toBeOnTheScreen()
  expect(app.server.getEntries()).toEqual([])

  await app.goOnline()
  expect(getButton(/^Harbour Lease Dispute, 0\.5 h, Released/)).toBeOnTheScreen()
  expect(app.server.getEntries()).toMatchObject([{ status: 'released', durationMinutes: 30 }])
})

test('acceptance 11: a released entry is read-only and has no Delete', async () => {
  const app = await renderApp({
    entries: [
      buildServerTimeEntry({ status: 'released', taskId: 'task-1', activityCodeId: 'activity-1' }),
    ],
  })

  await pressButton(app, /^Harbour Lease Dispute/)

  for (const name of [/^Date/, /^Client/, /^Matter/, /^Task/, /^Activity/]) {
    expect(getButton(name)).toBeDisabled()
  }
  for (const label of ['Hours', 'Narrative', 'Billable']) {
    expect(screen.getByLabelText(label)).toBeDisabled()
  }
  expect(screen.queryByRole('button', { name: /^(Delete|Save draft|Release)$/ })).toBeNull()
})

test('acceptance 12: an expense of 3 × 12.50 is saved with the amount 37.50', async () => {
  const app = await renderApp()
  await pressButton(app, 'New expense')
  await chooseMatter(app, 'Harbour Lease Dispute')
  await fillField(app, 'Quantity', '3')
  await fillField(app, 'Unit rate', '12.50')

  await pressButton(app, 'Save draft')

  expect(getButton(/^Harbour Lease Dispute, \$37\.50/)).toBeOnTheScreen()
  expect(app.server.getEntries()).toMatchObject([{ amount: '37.50' }])
})
