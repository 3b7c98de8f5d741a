import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { http } from 'msw'
import { convertToTimeValues } from '@/features/editor/form/form-values'
import { pressButton } from '@/test/app-actions'
import { buildEdit, buildServerTimeEntry, buildTimeInput, buildTimer } from '@/test/builders'
import { httpServer, renderApp, type TestApp } from '@/test/render-app'

async function signOut(app: TestApp) {
  await pressButton(app, 'Sign out')
  await pressButton(app, /^(Yes, sign out|Sign out anyway)$/)
}

function renderManagedPhone() {
  return renderApp({
    url: '/settings',
    prepareServices: ({ devicePolicy }) => devicePolicy.updateResults({ isAdminActive: true }),
  })
}

async function interruptSignOut(app: TestApp) {
  const multiRemove = jest
    .spyOn(app.services.storage, 'multiRemove')
    .mockRejectedValue(new Error('I/O error'))
  await signOut(app)
  multiRemove.mockRestore()
}

test('the warning counts unsynced entries, queued releases and timers', async () => {
  const app = await renderApp({
    url: '/settings',
    isOnline: false,
    async prepareAccount({ entryStore, timerStore }) {
      await entryStore.saveEntry(buildEdit())
      await entryStore.saveEntry(buildEdit())
      await entryStore.releaseEntries([buildEdit()])
      await timerStore.saveTimer(buildTimer())
    },
  })

  await pressButton(app, 'Sign out')

  expect(screen.getByText('2 unsynced entries')).toBeOnTheScreen()
  expect(screen.getByText('1 queued release')).toBeOnTheScreen()
  expect(screen.getByText('1 unsynced timer')).toBeOnTheScreen()
})

test('the warning lists a preference edited offline', async () => {
  const app = await renderApp({
    url: '/settings',
    isOnline: false,
    prepareAccount: ({ syncedPreferences }) =>
      syncedPreferences.updatePreferences({
        abbreviations: [{ shortcut: 'tcw', expansion: 'Telephone conference with' }],
      }),
  })

  await pressButton(app, 'Sign out')

  expect(screen.getByText('Changes to your settings, pinned matters or days off')).toBeOnTheScreen()
})

test('the warning counts unsaved editor input behind the Security check', async () => {
  const values = convertToTimeValues(buildTimeInput())
  const app = await renderApp({
    firm: { requirePin: true },
    prepareAccount: ({ unsavedFormStore }) =>
      unsavedFormStore.saveForm({
        base: { values, version: null },
        values: { ...values, narrative: 'Review lease' },
      }),
  })

  await pressButton(app, 'Sign out')

  expect(screen.getByText('1 entry with unsaved changes')).toBeOnTheScreen()
})

test('the warning mentions a synced timer that has not been stopped', async () => {
  const app = await renderApp({ url: '/settings', timers: [buildTimer()] })

  await pressButton(app, 'Sign out')

  expect(screen.getByText(/^1 timer hasn’t been stopped/)).toBeOnTheScreen()
})

test.each([
  ['online', true],
  ['offline', false],
])('signing out %s clears all local data', async (_connection, isOnline) => {
  const app = await renderApp({ url: '/settings', isOnline, entries: [buildServerTimeEntry()] })

  await signOut(app)

  expect(await app.services.storage.getAllKeys()).toEqual([])
  expect(await app.services.tokenStore.getToken()).toBeNull()
})

test('signing out opens Firm connect', async () => {
  const app = await renderApp({ url: '/settings' })

  await signOut(app)

  expect(screen).toHavePathname('/connect')
})

test('signing out revokes the token', async () => {
  const app = await renderApp({ url: '/settings' })

  await signOut(app)

  expect(app.server.state.usersByToken.size).toBe(0)
})

test('signing out removes the device administrator', async () => {
  const app = await renderManagedPhone()

  await signOut(app)

  expect(await app.services.devicePolicy.isAdminActive()).toBe(false)
})

test('the device administrator stays while the data is on the phone', async () => {
  const app = await renderManagedPhone()

  await interruptSignOut(app)

  expect(await app.services.devicePolicy.isAdminActive()).toBe(true)
})

test('the launch that finishes a sign-out removes the device administrator', async () => {
  const app = await renderManagedPhone()
  await interruptSignOut(app)

  await app.relaunch()

  expect(await app.services.devicePolicy.isAdminActive()).toBe(false)
})

test('a sync in flight writes nothing after sign-out', async () => {
  const app = await renderApp({ url: '/settings' })
  const pendingResponses: (() => void)[] = []
  httpServer.use(
    http.get('*/entries', () => new Promise<void>((resolve) => pendingResponses.push(resolve))),
  )
  app.server.putEntries([buildServerTimeEntry()])
  await pressButton(app, 'Sync now')

  await signOut(app)
  for (const sendResponse of pendingResponses) sendResponse()
  await app.waitForIdle()

  expect(pendingResponses).toHaveLength(1)
  expect(await app.services.storage.getAllKeys()).toEqual([])
})

test('the next launch finishes an interrupted sign-out', async () => {
  const app = await renderApp({ url: '/settings', entries: [buildServerTimeEntry()] })
  await interruptSignOut(app)

  await app.relaunch()

  expect(await app.services.storage.getAllKeys()).toEqual([])
  expect(screen).toHavePathname('/connect')
})

test('a sign-out that cannot be stored leaves the token valid', async () => {
  const app = await renderApp({ url: '/settings' })
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(new Error('I/O error'))

  await signOut(app)

  expect(app.server.state.usersByToken.size).toBe(1)
})

test('a sign-out that cannot be stored shows an error', async () => {
  const app = await renderApp({ url: '/settings' })
  jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(new Error('I/O error'))

  await signOut(app)

  expect(screen.getByText('We couldn’t sign you out. Try again.')).toBeOnTheScreen()
})

test('a sign-out that finishes after one failed write shows no error', async () => {
  const app = await renderApp({ url: '/settings' })
  jest.spyOn(app.services.storage, 'multiRemove').mockRejectedValueOnce(new Error('I/O error'))

  await signOut(app)

  expect(screen).toHavePathname('/connect')
  expect(screen.queryByText('We couldn’t sign you out. Try again.')).not.toBeOnTheScreen()
})

test('the Undo of a deleted draft is not offered after sign-out', async () => {
  const entry = buildServerTimeEntry()
  const app = await renderApp({ url: `/time/${entry.id}`, entries: [entry] })
  await pressButton(app, 'Delete')
  await act(async () => router.navigate('/settings'))
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen()

  await signOut(app)

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen()
})
