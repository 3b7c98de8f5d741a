import path from 'node:path'
import { act, cleanup, screen, userEvent } from '@testing-library/react-native'
import type { User } from '@tenths/api-client'
import type { Duration } from 'date-fns'
import { add } from 'date-fns/add'
import { renderRouter } from 'expo-router/testing-library'
import { setupServer } from 'msw/node'
import { createMockApi } from '@/dev/api/mock-api'
import { createClosableStorage } from '@/features/account/closable-storage'
import type { Services } from '@/services/services'
import { ServicesContext } from '@/services/services-context'
import { seedPhone, seedServer, type PhoneSeed, type ServerSeed } from './seed-app'
import { createTestServices, type TestServices } from './test-services'

const ROUTES_DIRECTORY = path.join(__dirname, '../app')

// Longer in total than the debounce of a sync after an edit, and shorter than a toast.
const SETTLE_STEP_COUNT = 8
const SETTLE_STEP_MS = 50

export interface RenderAppOptions extends ServerSeed, PhoneSeed {
  url?: string
  now?: Date
  isSignedIn?: boolean
  isOnline?: boolean
  services?: Partial<Services>
  /** Runs just before launch, for example to change the fake device policy. */
  prepareServices?: (services: TestServices) => unknown
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>

/** Add a handler with `httpServer.use` to override one operation for the rest of a test. */
export const httpServer = setupServer()

beforeAll(() => httpServer.listen({ onUnhandledRequest: 'error' }))
afterEach(async () => {
  cleanup()
  await jest.advanceTimersByTimeAsync(0)
  jest.useRealTimers()
  httpServer.resetHandlers()
})
afterAll(() => httpServer.close())

/** Runs pending frames, storage writes and syncs. It does not move the app's clock. */
async function waitForIdle(): Promise<void> {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS))
  }
}

/** Resolves to a function that kills the app: nothing is stored after it, not even on unmount. */
async function launchApp(services: Services, url: string): Promise<() => Promise<void>> {
  const storage = createClosableStorage(services.storage)
  const appServices = { ...services, storage }
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  })
  await waitForIdle()

  return async () => {
    await storage.close()
    await screen.unmountAsync()
  }
}

/** Renders the real routes against the mock API. By default the user is signed in and synced. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { url = '/', now, isSignedIn = true, isOnline = true } = options
  const services = createTestServices(options.services)
  const server = createMockApi({ baseUrl: services.apiUrl, clock: services.clock })

  function setOnline(isConnected: boolean): void {
    server.state.isOffline = !isConnected
    services.network.setConnected(isConnected)
  }

  async function applyChange(change: () => void): Promise<void> {
    await act(async () => change())
    await waitForIdle()
  }

  /** Returns the URL that the hosted page at `authorizationUrl` redirects to once `user` signs in. */
  function createRedirectUrl(authorizationUrl: string, user?: User): string {
    const state = new URL(authorizationUrl).searchParams.get('state')
    return `${services.authBrowser.redirectUri}?code=${server.issueSignInCode(user)}&state=${state}`
  }

  if (now) services.setNow(now)
  httpServer.use(...server.handlers)
  seedServer(server, options)
  if (isSignedIn) await seedPhone(services, server, options)
  setOnline(isOnline)
  services.authBrowser.openSignIn.mockImplementation(async (pageUrl) => createRedirectUrl(pageUrl))
  await options.prepareServices?.(services)
  let killApp = await launchApp(services, url)

  return {
    services,
    server,
    user: userEvent.setup(),
    createRedirectUrl,
    waitForIdle,
    goOffline: () => applyChange(() => setOnline(false)),
    goOnline: () => applyChange(() => setOnline(true)),
    /** Leaves the app and returns to it, which also pulls changes made on `server`. */
    async returnToForeground(): Promise<void> {
      await act(async () => services.appState.setActive(false))
      await applyChange(() => services.appState.setActive(true))
    },
    async advanceClock(duration: Duration): Promise<void> {
      services.setNow(add(services.clock(), duration))
      // A running timer reads the clock once a second.
      await act(() => jest.advanceTimersByTimeAsync(1000))
    },
    async relaunch({
      after = {},
      url = '/',
    }: { after?: Duration; url?: string } = {}): Promise<void> {
      await killApp()
      services.setNow(add(services.clock(), after))
      killApp = await launchApp(services, url)
    },
  }
}
