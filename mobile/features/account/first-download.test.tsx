import { screen } from '@testing-library/react-native'
import { http, HttpResponse, type HttpHandler } from 'msw'
import { NO_CODES } from '@/dev/api/mock-state'
import { connectFirm, pressButton } from '@/test/app-actions'
import { buildClient } from '@/test/builders'
import { httpServer, renderApp } from '@/test/render-app'

async function signInWithHandlers(...handlers: HttpHandler[]) {
  const app = await renderApp({ isSignedIn: false })
  httpServer.use(...handlers)
  await connectFirm(app)
  await pressButton(app, 'Sign in')
  return app
}

function createFailingCodesHandler() {
  return http.get('*/codes', () => HttpResponse.error())
}

test('the download shows its progress with a count', async () => {
  const firstPage = {
    ...NO_CODES,
    clients: [buildClient()],
    totalCount: 120_000,
    cursor: 'page-1',
    hasMore: true,
  }

  await signInWithHandlers(
    http.get('*/codes', () => HttpResponse.json(firstPage), { once: true }),
    http.get('*/codes', () => new Promise<void>(() => undefined)),
  )

  expect(screen.getByText('1 of 120,000 clients, matters and codes')).toBeOnTheScreen()
})

test('Retry finishes a failed download', async () => {
  const app = await signInWithHandlers(createFailingCodesHandler())
  expect(screen.getByText(/^The download stopped/)).toBeOnTheScreen()
  httpServer.use(...app.server.handlers)

  await pressButton(app, 'Retry')

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('an automatic retry leaves the failure and its buttons on screen', async () => {
  const app = await signInWithHandlers(createFailingCodesHandler())
  httpServer.use(http.get('*/codes', () => new Promise<void>(() => undefined)))

  await app.returnToForeground()

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen()
})

test('a relaunch finishes an interrupted download without another sign-in', async () => {
  const app = await signInWithHandlers(createFailingCodesHandler())
  httpServer.use(...app.server.handlers)

  await app.relaunch()

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('a failed download offers sign-out', async () => {
  const app = await signInWithHandlers(createFailingCodesHandler())

  await pressButton(app, 'Sign out')
  await pressButton(app, 'Yes, sign out')

  expect(screen).toHavePathname('/connect')
})

test('Sign in is busy while an expired session is renewed', async () => {
  const app = await signInWithHandlers(createFailingCodesHandler())
  app.server.revokeTokens()
  await pressButton(app, 'Retry')
  httpServer.use(http.post('*/auth/token', () => new Promise<void>(() => undefined)))

  await pressButton(app, 'Sign in')

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy()
})
