import { fillField, pressButton } from '@/test/app-actions'
import { buildServerTimeEntry, buildTimer } from '@/test/builders'
import { renderApp } from '@/test/render-app'

const TODAY_REMINDER_ID = 'evening-reminder-2027-01-22'

function renderRunningTimer(url = '/') {
  const startedAt = new Date(2027, 0, 22, 14, 16).toISOString()
  return renderApp({ url, timers: [buildTimer({ startedAt, note: 'Review lease' })] })
}

function renderShortDay() {
  return renderApp({
    preferences: { eveningReminderTime: '18:00' },
    entries: [buildServerTimeEntry({ durationMinutes: 312 })],
    prepareServices: ({ notifications }) => notifications.requestPermission(),
  })
}

test('permission is first requested when a timer starts', async () => {
  const app = await renderApp({ url: '/timer/new' })
  expect(await app.services.notifications.getPermission()).toBe('undetermined')

  await pressButton(app, 'Start')

  expect(await app.services.notifications.getPermission()).toBe('granted')
})

test('a permission granted after the user signs in again schedules notifications', async () => {
  const app = await renderApp({ prepareAccount: async (_account, server) => server.revokeTokens() })
  await pressButton(app, 'Sign in')

  await pressButton(app, 'Start timer')
  await pressButton(app, 'Start')

  expect([...app.services.notifications.scheduled.keys()]).toEqual(['timer-running', 'long-timer'])
})

test('a reminder that was turned on from another phone is scheduled on this one', async () => {
  const app = await renderApp({ preferences: { eveningReminderTime: '18:00' } })

  expect(app.services.notifications.scheduled.has(TODAY_REMINDER_ID)).toBe(true)
})

test('nothing is scheduled when permission is denied', async () => {
  const app = await renderApp({
    timers: [buildTimer()],
    prepareServices: ({ notifications }) =>
      jest.spyOn(notifications, 'requestPermission').mockResolvedValue('denied'),
  })

  expect(app.services.notifications.scheduled.size).toBe(0)
})

test('a running timer has two notifications that name no client or matter', async () => {
  const app = await renderRunningTimer()

  expect([...app.services.notifications.scheduled.values()]).toEqual([
    {
      id: 'timer-running',
      title: 'Timer running',
      body: 'Since 14:16. Open Tenths to pause or stop it.',
    },
    {
      id: 'long-timer',
      title: 'Still working?',
      body: 'A timer has been running for 4 hours. Stop it, or correct its time.',
      at: new Date(2027, 0, 22, 18, 16),
    },
  ])
})

test('pausing the timer removes its notifications', async () => {
  const app = await renderRunningTimer()

  await pressButton(app, 'Pause timer')

  expect(app.services.notifications.scheduled.size).toBe(0)
})

test('a timer paused after permission was revoked leaves no notification scheduled', async () => {
  const app = await renderRunningTimer()
  jest.spyOn(app.services.notifications, 'getPermission').mockResolvedValue('denied')
  await app.returnToForeground()

  await pressButton(app, 'Pause timer')

  expect(app.services.notifications.scheduled.size).toBe(0)
})

test('signing out removes every notification', async () => {
  const app = await renderRunningTimer('/settings')

  await pressButton(app, 'Sign out')
  await pressButton(app, 'Yes, sign out')

  expect(app.services.notifications.scheduled.size).toBe(0)
})

test('a sign-out that cannot be stored keeps the notifications', async () => {
  const app = await renderRunningTimer('/settings')
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(new Error('I/O error'))

  await pressButton(app, 'Sign out')
  await pressButton(app, 'Yes, sign out')

  expect([...app.services.notifications.scheduled.keys()]).toEqual(['timer-running', 'long-timer'])
})

test('the evening reminder gives the hours recorded', async () => {
  const app = await renderShortDay()

  expect(app.services.notifications.scheduled.get(TODAY_REMINDER_ID)?.body).toBe(
    'You’ve recorded 5.2 of 7.5 h. Add the rest while you remember it.',
  )
})

test('reaching the goal offline cancels today’s reminder', async () => {
  const app = await renderShortDay()
  await app.goOffline()

  await pressButton(app, 'New time')
  await fillField(app, 'Hours', '2.3')
  await pressButton(app, 'Save draft')

  expect(app.services.notifications.scheduled.has(TODAY_REMINDER_ID)).toBe(false)
})

test('a lapsed licence cancels the evening reminders', async () => {
  const app = await renderShortDay()
  app.server.state.firm.licenceActive = false

  await app.returnToForeground()

  expect(app.services.notifications.scheduled.size).toBe(0)
})

test('permission is not requested for a reminder that a lapsed licence suspends', async () => {
  const app = await renderApp({
    preferences: { eveningReminderTime: '18:00' },
    async prepareAccount({ syncEngine }, server) {
      server.state.firm.licenceActive = false
      await syncEngine.requestSync()
    },
  })

  expect(await app.services.notifications.getPermission()).toBe('undetermined')
})
