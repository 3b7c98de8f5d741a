import { screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'
import { pressButton } from '@/test/app-actions'
import { buildEdit, buildServerTimeEntry, buildTimer } from '@/test/builders'
import { httpServer, renderApp, type RenderAppOptions } from '@/test/render-app'

function renderWithDraft(options: RenderAppOptions) {
  return renderApp({
    ...options,
    prepareAccount: ({ entryStore }) => entryStore.saveEntry(buildEdit()),
  })
}

describe('offline', () => {
  test('the banner counts unsynced entries', async () => {
    await renderWithDraft({ isOnline: false })

    expect(
      screen.getByText(
        'You’re offline. 1 entry is saved on this phone and will sync when you reconnect.',
      ),
    ).toBeOnTheScreen()
  })

  test('the banner disappears on reconnect', async () => {
    const app = await renderWithDraft({ isOnline: false })
    const bannerTitle = screen.getByText('You’re offline.')

    await app.goOnline()

    expect(bannerTitle).not.toBeOnTheScreen()
  })

  test('a captive portal shows the banner', async () => {
    const app = await renderApp()
    httpServer.use(http.all('*', () => HttpResponse.html('<h1>Hotel Wi-Fi</h1>')))

    await app.returnToForeground()

    expect(screen.getByText('You’re offline.')).toBeOnTheScreen()
  })
})

describe('a lapsed licence', () => {
  const firm = { licenceActive: false }

  test('shows a notice that counts the queue', async () => {
    await renderWithDraft({ firm })

    expect(
      screen.getByText(/Tenths is read-only until it’s renewed\. 1 entry is saved/),
    ).toBeOnTheScreen()
  })

  test('disables New time', async () => {
    await renderApp({ firm })

    expect(screen.getByRole('button', { name: 'New time' })).toBeDisabled()
  })

  test('still applies after an offline launch', async () => {
    const app = await renderApp({ firm })
    await app.goOffline()

    await app.relaunch()

    expect(screen.getByText('Your firm’s licence has lapsed.')).toBeOnTheScreen()
  })

  test('lets a running timer be paused', async () => {
    const app = await renderApp({ firm, timers: [buildTimer({ accumulatedSeconds: 60 })] })

    await pressButton(app, 'Pause timer')

    expect(
      screen.getByRole('button', { name: /^Paused timer: Harbour Lease Dispute/ }),
    ).toBeOnTheScreen()
  })

  test('syncs the queue once it is renewed', async () => {
    const app = await renderWithDraft({ firm })
    app.server.state.firm.licenceActive = true

    await app.returnToForeground()

    expect(app.server.getEntries()).toHaveLength(1)
    expect(screen.queryByText('Your firm’s licence has lapsed.')).toBeNull()
  })
})

test('an unreadable record is reported', async () => {
  await renderApp({
    prepareAccount: ({ storage }) => storage.setItem('entry/damaged', '{truncated'),
  })

  expect(screen.getByText('1 saved item can’t be read.')).toBeOnTheScreen()
})

test('a sync that cannot store its download is reported', async () => {
  const app = await renderApp()
  app.server.putEntries([buildServerTimeEntry()])
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('Storage is full'))

  await app.returnToForeground()

  expect(screen.getByText('Sync didn’t finish.')).toBeOnTheScreen()
})
