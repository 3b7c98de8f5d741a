import { createHash } from 'node:crypto'
import type { TokenRequest } from '@tenths/api-client'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { http, HttpResponse } from 'msw'
import { connectFirm, findFirm, pressButton } from '@/test/app-actions'
import { httpServer, renderApp, type TestApp } from '@/test/render-app'

const REFUSED_MESSAGE = 'That sign-in didn’t go through. Please sign in again.'

async function renderSignIn() {
  const app = await renderApp({ isSignedIn: false })
  await connectFirm(app)
  const tokenRequests: TokenRequest[] = []
  httpServer.use(
    http.post('*/auth/token', async ({ request }) => {
      tokenRequests.push(await request.clone().json())
    }),
  )
  return { app, tokenRequests, openSignIn: app.services.authBrowser.openSignIn }
}

function getAuthorizationUrl(app: TestApp) {
  return app.services.authBrowser.openSignIn.mock.lastCall?.[0] ?? ''
}

function getCallbackPath(redirectUrl: string) {
  return `/auth/callback${new URL(redirectUrl).search}`
}

async function deliverLink(app: TestApp, path: string) {
  await act(async () => router.navigate(path))
  await app.waitForIdle()
}

test('signing in opens Today, with an empty back stack', async () => {
  const { app } = await renderSignIn()

  await pressButton(app, 'Sign in')

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  expect(router.canGoBack()).toBe(false)
})

test('the hosted page gets the S256 challenge of the verifier that is exchanged', async () => {
  const { app, tokenRequests } = await renderSignIn()

  await pressButton(app, 'Sign in')

  expect(Object.fromEntries(new URL(getAuthorizationUrl(app)).searchParams)).toEqual({
    firm_id: 'northgate',
    redirect_uri: 'com.tenths.mobile://auth/callback',
    state: expect.stringMatching(/^[0-9a-f]{64}$/),
    code_challenge: createHash('sha256').update(tokenRequests[0]!.codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  })
})

test('the token is kept in the secure store only', async () => {
  const { app } = await renderSignIn()
  const { storage, tokenStore } = app.services

  await pressButton(app, 'Sign in')

  expect(await tokenStore.getToken()).toBe('token-2')
  expect(JSON.stringify(await storage.multiGet(await storage.getAllKeys()))).not.toContain(
    'token-2',
  )
})

test('closing the browser returns to Sign in without an error', async () => {
  const { app, openSignIn } = await renderSignIn()
  openSignIn.mockResolvedValue(null)

  await pressButton(app, 'Sign in')

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled()
  expect(screen.queryByText(REFUSED_MESSAGE)).toBeNull()
})

test('a redirect that reaches the router after a reported dismissal signs in', async () => {
  const { app, openSignIn } = await renderSignIn()
  openSignIn.mockResolvedValue(null)
  await pressButton(app, 'Sign in')

  await deliverLink(app, getCallbackPath(app.createRedirectUrl(getAuthorizationUrl(app))))

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  expect(router.canGoBack()).toBe(false)
})

test('a redirect delivered to both the browser call and the router is exchanged once', async () => {
  const { app, openSignIn, tokenRequests } = await renderSignIn()
  openSignIn.mockImplementation(async (pageUrl) => {
    const redirectUrl = app.createRedirectUrl(pageUrl)
    router.navigate(getCallbackPath(redirectUrl))
    return redirectUrl
  })

  await pressButton(app, 'Sign in')

  expect(tokenRequests).toHaveLength(1)
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('the redirect signs in after the app was killed while the browser was open', async () => {
  const { app, openSignIn } = await renderSignIn()
  openSignIn.mockReturnValue(new Promise(() => undefined))
  await pressButton(app, 'Sign in')

  await app.relaunch({ url: getCallbackPath(app.createRedirectUrl(getAuthorizationUrl(app))) })

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('a redirect with another state is refused without an exchange', async () => {
  const { app, openSignIn, tokenRequests } = await renderSignIn()
  openSignIn.mockResolvedValue(null)
  await pressButton(app, 'Sign in')

  await deliverLink(app, `/auth/callback?code=${app.server.issueSignInCode()}&state=other`)

  expect(tokenRequests).toEqual([])
  expect(screen.getByText(REFUSED_MESSAGE)).toBeOnTheScreen()
})

test('a redirect from the previous firm’s page is refused after Change firm', async () => {
  const { app, openSignIn } = await renderSignIn()
  openSignIn.mockResolvedValue(null)
  await pressButton(app, 'Sign in')
  app.server.state.firm.firmId = 'southgate'
  await pressButton(app, 'Change firm')
  await findFirm(app, 'southgate')
  await pressButton(app, 'Continue to sign in')

  await deliverLink(app, getCallbackPath(app.createRedirectUrl(getAuthorizationUrl(app))))

  expect(screen.getByText(REFUSED_MESSAGE)).toBeOnTheScreen()
})

test('a failure is not shown again after Back to Firm connect', async () => {
  const { app } = await renderSignIn()
  await deliverLink(app, '/auth/callback?code=code-1&state=other')
  await act(async () => router.back())

  await pressButton(app, 'Continue to sign in')

  expect(screen).toHavePathname('/sign-in')
  expect(screen.queryByText(REFUSED_MESSAGE)).toBeNull()
})

test('a used redirect that launches the app again opens Today', async () => {
  await renderApp({ url: '/auth/callback?code=used&state=used' })

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
})

test('a used redirect is not reported as a failure when the session later expires', async () => {
  const app = await renderApp({ url: '/auth/callback?code=used&state=used' })
  app.server.revokeTokens()

  await app.returnToForeground()

  expect(screen.getByText('Sign in again to sync.')).toBeOnTheScreen()
  expect(screen.queryByText(REFUSED_MESSAGE)).toBeNull()
})

test.each([
  { status: 400, reason: 'invalid_grant', expectedMessage: REFUSED_MESSAGE },
  { status: 403, reason: 'licence', expectedMessage: /^Your firm has no active licence/ },
  { status: 503, reason: 'unavailable', expectedMessage: /Check your connection and try again/ },
])(
  'an exchange that fails with $reason explains the failure',
  async ({ status, reason, expectedMessage }) => {
    const { app } = await renderSignIn()
    httpServer.use(
      http.post('*/auth/token', () => HttpResponse.json({ reason, message: '' }, { status })),
    )

    await pressButton(app, 'Sign in')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  },
)
