import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { http } from 'msw'
import { fillField, pressButton, pressButtons } from '@/test/app-actions'
import {
  buildEdit,
  buildServerExpenseEntry,
  buildServerTimeEntry,
  buildUser,
} from '@/test/builders'
import { httpServer, renderApp, type TestApp } from '@/test/render-app'

const OTHER_USER = buildUser({ id: 'user-2', name: 'Ben Adler' })
const ENTRY_ROW = { name: /^Harbour Lease Dispute, 1\.0 h/ }

function renderExpiredSessionWithDraft() {
  return renderApp({
    async prepareAccount(account, server) {
      await account.entryStore.saveEntry(buildEdit())
      server.revokeTokens()
    },
  })
}

function renderArchivedEntry() {
  return renderApp({
    url: '/entries?from=2025-03-01&to=2025-03-31',
    entries: [
      buildServerTimeEntry({ date: '2025-03-03', status: 'released', narrative: 'Review lease' }),
    ],
  })
}

async function expireSession(app: TestApp) {
  app.server.revokeTokens()
  await app.returnToForeground()
}

async function signInAsOtherUser(app: TestApp) {
  app.services.authBrowser.openSignIn.mockImplementationOnce(async (pageUrl) =>
    app.createRedirectUrl(pageUrl, OTHER_USER),
  )
  await pressButton(app, 'Sign in')
}

test('a 401 shows a banner that counts the queue', async () => {
  await renderExpiredSessionWithDraft()

  expect(
    screen.getByText('Sign in again to sync. 1 entry is waiting on this phone.'),
  ).toBeOnTheScreen()
})

test('the queue syncs when the same user signs in', async () => {
  const app = await renderExpiredSessionWithDraft()

  await pressButton(app, 'Sign in')

  expect(app.server.getEntries()).toHaveLength(1)
  expect(screen.queryByText('Sign in again to sync.')).toBeNull()
})

test('an archived entry opens after the same user signs in', async () => {
  const app = await renderArchivedEntry()
  await expireSession(app)
  await pressButton(app, 'Sign in')

  await pressButton(app, ENTRY_ROW.name)

  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Review lease')
})

test('a second tap on Sign in opens no second browser', async () => {
  const app = await renderExpiredSessionWithDraft()
  app.services.authBrowser.openSignIn.mockReturnValue(new Promise(() => undefined))
  await pressButton(app, 'Sign in')

  await pressButton(app, 'Sign in')

  expect(app.services.authBrowser.openSignIn).toHaveBeenCalledTimes(1)
})

test('a sign-in that fails offline sends no crash report', async () => {
  const app = await renderExpiredSessionWithDraft()
  await app.goOffline()

  await pressButton(app, 'Sign in')

  expect(app.services.crashReporter.recordError).not.toHaveBeenCalled()
})

test('time can be recorded with no network to sign in with', async () => {
  const app = await renderExpiredSessionWithDraft()
  await app.goOffline()
  await pressButton(app, 'Sign in')

  await pressButton(app, 'New time')
  await fillField(app, 'Hours', '0.5')
  await pressButton(app, 'Save draft')

  expect(
    screen.getByText('Sign in again to sync. 2 entries are waiting on this phone.'),
  ).toBeOnTheScreen()
})

test('an unreadable token asks for sign-in and keeps the entries', async () => {
  await renderApp({
    entries: [buildServerTimeEntry()],
    prepareServices: ({ tokenStore }) =>
      jest.spyOn(tokenStore, 'getToken').mockRejectedValue(new Error('Keystore is unavailable')),
  })

  expect(screen.getByText('Sign in again to sync.')).toBeOnTheScreen()
  expect(screen.getByRole('button', ENTRY_ROW)).toBeOnTheScreen()
})

test('signing out removes the code verifier of a cancelled sign-in', async () => {
  const app = await renderApp({ url: '/settings' })
  await expireSession(app)
  app.services.authBrowser.openSignIn.mockResolvedValue(null)
  await pressButton(app, 'Sign in')

  await pressButtons(app, 'Sign out', 'Yes, sign out')

  expect(await app.services.storage.getAllKeys()).toEqual([])
})

describe('while the sign-in code is exchanged', () => {
  async function renderPendingExchange() {
    const app = await renderApp({ url: '/settings' })
    await expireSession(app)
    const pendingResponses: (() => void)[] = []
    httpServer.use(
      http.post(
        '*/auth/token',
        () => new Promise<void>((resolve) => pendingResponses.push(resolve)),
      ),
    )
    await pressButton(app, 'Sign in')

    async function finishExchange() {
      pendingResponses[0]!()
      await app.waitForIdle()
    }
    return { app, finishExchange }
  }

  test('the banner shows progress in place of Sign in', async () => {
    await renderPendingExchange()

    expect(screen.getByText('Signing you in…')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull()
  })

  test('a user who signs out stays signed out', async () => {
    const { app, finishExchange } = await renderPendingExchange()
    await pressButtons(app, 'Sign out', 'Yes, sign out')

    await finishExchange()

    expect(screen).toHavePathname('/connect')
  })

  test('an exchange that ends during sign-out starts no session', async () => {
    const { app, finishExchange } = await renderPendingExchange()
    const pendingCancellations: (() => void)[] = []
    jest
      .spyOn(app.services.notifications, 'cancelAllNotifications')
      .mockReturnValueOnce(new Promise((resolve) => pendingCancellations.push(resolve)))
    await pressButtons(app, 'Sign out', 'Yes, sign out')

    await finishExchange()
    pendingCancellations[0]!()
    await app.waitForIdle()

    expect(screen).toHavePathname('/connect')
  })

  test('signing out revokes the token that the exchange returns', async () => {
    const { app, finishExchange } = await renderPendingExchange()
    await pressButtons(app, 'Sign out', 'Yes, sign out')

    await finishExchange()

    expect(app.server.state.usersByToken.size).toBe(0)
  })
})

describe('a different user signs in', () => {
  test('a confirmation counts the unsynced work', async () => {
    const app = await renderExpiredSessionWithDraft()

    await signInAsOtherUser(app)

    expect(screen.getByText('1 unsynced entry')).toBeOnTheScreen()
  })

  test('the confirmation hides the first user’s entries', async () => {
    const app = await renderExpiredSessionWithDraft()

    await signInAsOtherUser(app)

    expect(screen.queryByText('Harbour Lease Dispute', { includeHiddenElements: true })).toBeNull()
  })

  test('a receipt that has not uploaded needs a confirmation', async () => {
    const app = await renderApp({
      receiptsEnabled: true,
      entries: [buildServerExpenseEntry({ receiptIds: ['receipt-1'] })],
      async prepareAccount({ receiptStore }, server) {
        server.revokeTokens()
        await receiptStore.addReceipt('receipt-1', async () => '/9j/4AAQ')
      },
    })

    await signInAsOtherUser(app)

    expect(screen.getByText('1 receipt that hasn’t uploaded')).toBeOnTheScreen()
  })

  test('input typed during the sign-in needs a confirmation', async () => {
    const app = await renderApp({
      prepareAccount: async (_account, server) => server.revokeTokens(),
    })
    let sendRedirect = (): void => {}
    app.services.authBrowser.openSignIn.mockImplementationOnce(async (pageUrl) => {
      await new Promise<void>((resolve) => (sendRedirect = resolve))
      return app.createRedirectUrl(pageUrl, OTHER_USER)
    })
    await pressButton(app, 'Sign in')
    await pressButton(app, 'New time')
    await fillField(app, 'Narrative', 'Review lease')

    sendRedirect()
    await app.waitForIdle()

    expect(screen.getByText('1 entry with unsaved changes')).toBeOnTheScreen()
  })

  test('a policy that changed since launch applies to the second user', async () => {
    const app = await renderApp({
      prepareAccount: async (_account, server) => server.revokeTokens(),
    })
    app.server.state.firm.requirePin = true

    await signInAsOtherUser(app)

    expect(screen.getByRole('heading', { name: 'Security check' })).toBeOnTheScreen()
  })

  test('confirming removes the first user’s data without sending it', async () => {
    const app = await renderExpiredSessionWithDraft()
    await signInAsOtherUser(app)

    await pressButton(app, 'Discard it and switch user')

    expect(screen.getByText('No entries today — start a timer or add time.')).toBeOnTheScreen()
    expect([...app.server.getEntries('user-1'), ...app.server.getEntries('user-2')]).toEqual([])
    expect(await app.services.storage.getAllKeys()).not.toContainEqual(
      expect.stringContaining('user-1'),
    )
  })

  test('the second user does not see the first user’s search', async () => {
    const app = await renderApp({
      url: '/entries',
      entries: [buildServerTimeEntry()],
      prepareAccount: async (_account, server) => server.revokeTokens(),
    })
    await fillField(app, 'Search entries', 'Harbour')

    await signInAsOtherUser(app)

    expect(screen.queryByDisplayValue('Harbour', { includeHiddenElements: true })).toBeNull()
  })

  test('the second user does not see the first user’s archived entries', async () => {
    const app = await renderArchivedEntry()
    await expireSession(app)
    await signInAsOtherUser(app)

    await act(async () => router.navigate(`/time/${app.server.getEntries()[0]!.id}`))
    await app.waitForIdle()

    expect(screen.getByText('Entry not found')).toBeOnTheScreen()
  })

  test('declining keeps the queue for the first user', async () => {
    const app = await renderExpiredSessionWithDraft()
    await signInAsOtherUser(app)

    await pressButton(app, 'Keep it')
    await pressButton(app, 'Sign in')

    expect(app.server.getEntries('user-1')).toHaveLength(1)
    expect(app.server.getEntries('user-2')).toEqual([])
  })

  test('declining does not apply a policy that changed since launch', async () => {
    const app = await renderApp()
    app.server.state.firm.requirePin = true
    await app.returnToForeground()
    await expireSession(app)
    await pressButton(app, 'New time')
    await fillField(app, 'Hours', '0.5')
    await pressButton(app, 'Save draft')
    await signInAsOtherUser(app)

    await pressButton(app, 'Keep it')

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  })

  test('declining revokes the second user’s token', async () => {
    const app = await renderExpiredSessionWithDraft()
    await signInAsOtherUser(app)

    await pressButton(app, 'Keep it')

    expect(app.server.state.usersByToken.size).toBe(0)
  })

  test('no confirmation is needed when everything has synced', async () => {
    const app = await renderApp({
      entries: [buildServerTimeEntry()],
      prepareAccount: async (_account, server) => server.revokeTokens(),
    })

    await signInAsOtherUser(app)

    expect(screen.getByText('No entries today — start a timer or add time.')).toBeOnTheScreen()
  })
})
