import { screen } from '@testing-library/react-native'
import { connectFirm, pressButton } from '@/test/app-actions'
import { buildEdit } from '@/test/builders'
import { renderApp } from '@/test/render-app'

test('a token left by an earlier install is dropped', async () => {
  const app = await renderApp({
    isSignedIn: false,
    prepareServices: ({ tokenStore }) => tokenStore.setToken('token-of-earlier-install'),
  })

  expect(await app.services.tokenStore.getToken()).toBeNull()
})

test('a storage error at launch can be retried', async () => {
  const app = await renderApp({
    prepareServices: ({ storage }) =>
      jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error')),
  })
  expect(screen.getByText('Tenths couldn’t open')).toBeOnTheScreen()

  await pressButton(app, 'Retry')

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('the queue survives an unreadable session record and syncs after sign-in', async () => {
  const app = await renderApp({
    prepareAccount: ({ entryStore }) => entryStore.saveEntry(buildEdit()),
    prepareServices: ({ storage }) => storage.setItem('auth/session', '{truncated'),
  })

  await connectFirm(app)
  await pressButton(app, 'Sign in')

  expect(app.server.getEntries()).toHaveLength(1)
})

test('Firm connect redirects a signed-in user to Today', async () => {
  await renderApp({ url: '/connect' })

  expect(screen).toHavePathname('/')
})
