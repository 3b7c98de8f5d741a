import { screen } from '@testing-library/react-native'
import { getUserData } from '@/dev/api/mock-state'
import { fillField, pressButton, pressButtons } from '@/test/app-actions'
import { buildTask } from '@/test/builders'
import { setFontScale } from '@/test/font-scale'
import { renderApp, type RenderAppOptions } from '@/test/render-app'

function renderSettings(options: RenderAppOptions = {}) {
  return renderApp({ url: '/settings', ...options })
}

test.each([
  ['the user', 'Dana Okafor'],
  ['the firm', 'Northgate Law LLP'],
  ['the rounding unit', '15-minute units'],
  ['the security policy', 'Not required'],
  ['the app version', '0.1.0'],
])('Settings shows %s', async (_description, expectedText) => {
  await renderSettings({ firm: { roundingMinutes: 15 } })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test.each([
  { fontScale: 1, avatarCount: 1 },
  { fontScale: 2, avatarCount: 0 },
])(
  'the profile has $avatarCount avatars at font scale $fontScale',
  async ({ fontScale, avatarCount }) => {
    setFontScale(fontScale)

    await renderSettings()

    expect(screen.queryAllByText('DO', { includeHiddenElements: true })).toHaveLength(avatarCount)
  },
)

test('Activity data says what is never collected', async () => {
  const app = await renderSettings()

  await pressButton(app, 'Activity data')

  expect(screen.getByText(/^Narratives, client and matter names/)).toBeOnTheScreen()
})

describe('sync', () => {
  test('the last sync time survives an offline launch', async () => {
    const app = await renderSettings({ isOnline: false })

    await app.relaunch({ after: { minutes: 2 }, url: '/settings' })

    expect(screen.getByText('Last synced 2 minutes ago')).toBeOnTheScreen()
  })

  test('Sync now is recorded as activity', async () => {
    const app = await renderSettings()

    await pressButton(app, 'Sync now')

    expect(app.server.getActivityEvents().at(-1)?.type).toBe('sync_requested')
  })

  test('Sync now downloads changes', async () => {
    const app = await renderSettings()
    app.server.state.firm.roundingMinutes = 10

    await pressButton(app, 'Sync now')

    expect(screen.getByText('10-minute units')).toBeOnTheScreen()
  })

  test('Sync now is disabled once the session has expired', async () => {
    const app = await renderSettings()
    app.server.revokeTokens()

    await pressButton(app, 'Sync now')

    expect(screen.getByRole('button', { name: 'Sync now' })).toBeDisabled()
  })
})

test('a lapsed licence makes the preferences read-only', async () => {
  await renderSettings({ firm: { licenceActive: false } })

  expect(screen.getByText('Daily goal')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /^Daily goal/ })).toBeNull()
})

test('a sheet that is open when the licence lapses does not save', async () => {
  const app = await renderSettings()
  await pressButton(app, 'Daily goal, 7.5 h')
  await fillField(app, 'Hours a day', '6')
  app.server.state.firm.licenceActive = false
  await app.returnToForeground()

  await pressButton(app, 'Save')

  expect(screen.getByText('Not saved. Your firm’s licence has lapsed.')).toBeOnTheScreen()
  expect(screen.getByText('7.5 h')).toBeOnTheScreen()
})

test('a default task chosen offline reaches the server on reconnect', async () => {
  const app = await renderSettings({ isOnline: false })

  await pressButton(app, 'Default task, None')
  await pressButton(app, 'L330 Depositions')
  await app.goOnline()

  expect(screen.getByRole('button', { name: 'Default task, L330' })).toBeOnTheScreen()
  expect(getUserData(app.server.state).preferences.defaultTaskId).toBe('task-1')
})

test('a default task that has closed is marked', async () => {
  await renderSettings({
    codes: { tasks: [buildTask({ open: false })] },
    preferences: { defaultTaskId: 'task-1' },
  })

  expect(screen.getByRole('button', { name: /^Default task, L330, Closed/ })).toBeOnTheScreen()
})

describe('goals', () => {
  test('the daily goal can be changed', async () => {
    const app = await renderSettings()

    await pressButton(app, 'Daily goal, 7.5 h')
    await fillField(app, 'Hours a day', '6,5')
    await pressButton(app, 'Save')

    expect(screen.getByRole('button', { name: 'Daily goal, 6.5 h' })).toBeOnTheScreen()
  })

  test('a daily goal above 24 hours gets an inline error', async () => {
    const app = await renderSettings()

    await pressButton(app, /^Daily goal/)
    await fillField(app, 'Hours a day', '25')
    await pressButton(app, 'Save')

    expect(screen.getByText('Enter up to 24 hours, such as 7.5.')).toBeOnTheScreen()
  })

  test('the daily goal can return to the firm’s default', async () => {
    const app = await renderSettings({ preferences: { dailyGoalMinutes: 300 } })

    await pressButton(app, 'Daily goal, 5.0 h')
    await pressButton(app, 'Use firm’s default')

    expect(screen.getByRole('button', { name: 'Daily goal, 7.5 h' })).toBeOnTheScreen()
  })

  test('a blank daily goal means the firm’s default', async () => {
    const app = await renderSettings({ preferences: { dailyGoalMinutes: 360 } })

    await pressButton(app, 'Daily goal, 6.0 h')
    await fillField(app, 'Hours a day', '')
    await pressButton(app, 'Save')

    expect(screen.getByRole('button', { name: 'Daily goal, 7.5 h' })).toBeOnTheScreen()
  })

  test('an annual target can be set', async () => {
    const app = await renderSettings()

    await pressButton(app, 'Annual target, None')
    await fillField(app, 'Billable hours a year', '1800')
    await pressButton(app, 'Save')

    expect(screen.getByRole('button', { name: 'Annual target, 1,800 h' })).toBeOnTheScreen()
  })

  test('Keep editing after Cancel keeps the typed goal', async () => {
    const app = await renderSettings()
    await pressButton(app, /^Daily goal/)
    await fillField(app, 'Hours a day', '8')

    await pressButtons(app, 'Cancel', 'Keep editing')

    expect(screen.getByLabelText('Hours a day')).toHaveDisplayValue('8')
  })

  test('Discard after Cancel closes the sheet without saving', async () => {
    const app = await renderSettings()
    await pressButton(app, /^Daily goal/)
    await fillField(app, 'Hours a day', '8')

    await pressButtons(app, 'Cancel', 'Discard')

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Daily goal, 7.5 h' })).toBeOnTheScreen()
  })

  test('Cancel closes an unchanged goal without a confirmation', async () => {
    const app = await renderSettings({ preferences: { dailyGoalMinutes: 360 } })

    await pressButtons(app, /^Daily goal/, 'Cancel')

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen()
  })

  test('a failed save keeps the typed goal', async () => {
    const app = await renderSettings()
    await pressButton(app, /^Daily goal/)
    await fillField(app, 'Hours a day', '8')
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'))

    await pressButton(app, 'Save')

    expect(screen.getByLabelText('Hours a day')).toHaveDisplayValue('8')
  })
})

describe('evening reminder', () => {
  function renderWithDeniedPermission() {
    return renderSettings({
      preferences: { eveningReminderTime: '18:00' },
      prepareServices: ({ notifications }) =>
        jest.spyOn(notifications, 'getPermission').mockResolvedValue('denied'),
    })
  }

  test('turning it on schedules it for 18:00', async () => {
    const app = await renderSettings()
    await pressButton(app, 'Evening reminder, Off')

    await app.user.press(screen.getByRole('switch', { name: 'Remind me' }))
    await app.waitForIdle()

    const reminder = app.services.notifications.scheduled.get('evening-reminder-2027-01-22')
    expect(reminder?.at).toEqual(new Date(2027, 0, 22, 18, 0))
  })

  test('its time can be changed', async () => {
    const app = await renderSettings({ preferences: { eveningReminderTime: '18:00' } })
    await pressButton(app, 'Evening reminder, 18:00')

    await pressButton(app, 'Time, 18:00')
    await fillField(app, 'New value', '19:30')
    await pressButton(app, 'Done')

    expect(getUserData(app.server.state).preferences.eveningReminderTime).toBe('19:30')
  })

  test('Turn on opens the phone’s settings if the permission is denied', async () => {
    const app = await renderWithDeniedPermission()
    const openSettings = jest.spyOn(app.services.notifications, 'openSettings')

    await pressButton(app, 'Turn on')

    expect(openSettings).toHaveBeenCalledTimes(1)
  })

  test('a permission granted in the phone’s settings applies on return to the app', async () => {
    const app = await renderWithDeniedPermission()
    jest.spyOn(app.services.notifications, 'getPermission').mockResolvedValue('granted')

    await app.returnToForeground()

    expect(app.services.notifications.scheduled.has('evening-reminder-2027-01-22')).toBe(true)
  })
})
