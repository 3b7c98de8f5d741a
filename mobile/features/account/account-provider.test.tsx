import { screen } from '@testing-library/react-native'
import { storeSplit } from '@/features/editor/split/store-split'
import { connectFirm, pressButton } from '@/test/app-actions'
import { buildEdit, buildLocalTimeEntry, buildServerTimeEntry } from '@/test/builders'
import { renderApp, type TestApp } from '@/test/render-app'

function listActivityTypes(app: TestApp) {
  return app.server
    .getActivityEvents()
    .map(({ type }) => type)
    .sort()
}

test('Today renders before any code is read', async () => {
  const app = await renderApp({ entries: [buildServerTimeEntry()] })
  const { storage } = app.services
  const { getItem } = storage
  let wasEntryShownAtFirstRead: boolean | undefined
  jest.spyOn(storage, 'getItem').mockImplementation((key) => {
    if (key.includes('/codes/'))
      wasEntryShownAtFirstRead ??= screen.queryByText('Harbour Lease Dispute') !== null
    return getItem(key)
  })

  await app.relaunch()

  expect(wasEntryShownAtFirstRead).toBe(true)
})

test('a launch completes a split that was interrupted after the original was shortened', async () => {
  const original = buildLocalTimeEntry({ baseVersion: 0 })
  const drafts = [
    buildEdit({ id: original.id, durationMinutes: 42, unroundedSeconds: 2520 }),
    buildEdit({ durationMinutes: 18, unroundedSeconds: 1080 }),
  ]

  const app = await renderApp({
    async prepareAccount(account) {
      await account.entryStore.saveEntry(buildEdit({ id: original.id }))
      jest
        .spyOn(account.entryStore, 'createEntryIfAbsent')
        .mockRejectedValue(new Error('Disk full'))
      await expect(storeSplit(account, original, drafts)).rejects.toThrow('Disk full')
    },
  })

  expect(app.server.getEntries()).toMatchObject([{ durationMinutes: 42 }, { durationMinutes: 18 }])
})

test('crash reports carry the user and firm ids until sign-out', async () => {
  const app = await renderApp({ url: '/settings' })

  await pressButton(app, 'Sign out')
  await pressButton(app, 'Yes, sign out')

  expect(app.services.crashReporter.setUser.mock.calls).toEqual([
    [{ userId: 'user-1', firmId: 'northgate' }],
    [null],
  ])
})

test('signing in and opening the app are recorded as activity', async () => {
  const app = await renderApp({ isSignedIn: false })
  await connectFirm(app)

  await pressButton(app, 'Sign in')

  expect(listActivityTypes(app)).toEqual(['app_opened', 'signed_in'])
})

test('a return to the foreground is recorded as activity', async () => {
  const app = await renderApp()

  await app.returnToForeground()

  expect(listActivityTypes(app)).toEqual(['app_opened', 'app_opened'])
})

test('renewing an expired session is not recorded as opening the app', async () => {
  const app = await renderApp({ prepareAccount: async (_account, server) => server.revokeTokens() })

  await pressButton(app, 'Sign in')

  expect(listActivityTypes(app)).toEqual(['app_opened', 'signed_in'])
})

test('a policy set while the app was closed applies to that launch', async () => {
  await renderApp({
    async prepareAccount(_account, server) {
      server.state.firm.requirePin = true
    },
  })

  expect(screen.getByRole('heading', { name: 'Security check' })).toBeOnTheScreen()
})

test('a policy change does not lock the running app', async () => {
  const app = await renderApp()
  app.server.state.firm.requirePin = true

  await app.returnToForeground()

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('a policy change locks the app at the next launch, deep links included', async () => {
  const app = await renderApp()
  app.server.state.firm.requirePin = true
  await app.returnToForeground()

  await app.relaunch({ url: '/time/new' })

  expect(screen.getByRole('heading', { name: 'Security check' })).toBeOnTheScreen()
})
