import { expect, test as base } from '@playwright/test'
import { createTestUser, type TestUser } from '@/test/server/support/accounts'
import {
  SERVER_SETUP_TIMEOUT_MS,
  startGoServer,
  type GoServer,
} from '@/test/server/support/go-server'
import { collectBrowserErrors } from './browser-errors'
import { Phone } from './phone'

interface TestFixtures {
  /** A test fails on any browser error or failed request that matches none of these patterns. */
  expectedErrors: RegExp[]
  /** A new timekeeper of the demo firm, with no entries. */
  user: TestUser
  /** The app, not yet launched. */
  phone: Phone
  /** The app in a browser context of its own. */
  secondPhone: Phone
}

export const test = base.extend<TestFixtures, { server: GoServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startGoServer()
      await provideFixture(server)
      await server.dispose()
    },
    { scope: 'worker', timeout: SERVER_SETUP_TIMEOUT_MS },
  ],
  expectedErrors: [
    async ({ context }, provideFixture) => {
      const patterns: RegExp[] = []
      const errors = collectBrowserErrors(context)
      await provideFixture(patterns)
      expect(errors.filter((error) => !patterns.some((pattern) => pattern.test(error)))).toEqual([])
    },
    { auto: true },
  ],
  user: async ({ server }, provideFixture) => {
    await provideFixture(await createTestUser(server.database, 'northgate'))
  },
  phone: async ({ page, server }, provideFixture) => {
    await provideFixture(await Phone.create(page, server.baseUrl))
  },
  secondPhone: async ({ browser, server }, provideFixture) => {
    const context = await browser.newContext()
    const errors = collectBrowserErrors(context)
    await provideFixture(await Phone.create(await context.newPage(), server.baseUrl))
    await context.close()
    expect(errors).toEqual([])
  },
})

export { expect }
