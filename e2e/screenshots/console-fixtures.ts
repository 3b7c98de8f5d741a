import { createTestFirm, createTestUser, type TestUser } from '@/test/server/support/accounts'
import { FirmConsole } from '../support/firm-console'
import { test as base } from '../support/fixtures'

interface ConsoleFixtures {
  firmConsole: FirmConsole
  /** The only user of a new firm. */
  administrator: TestUser
}

export const test = base.extend<ConsoleFixtures>({
  baseURL: ({ server }, provideFixture) => provideFixture(server.baseUrl),
  firmConsole: ({ page }, provideFixture) => provideFixture(new FirmConsole(page)),
  administrator: async ({ server: { database } }, provideFixture) => {
    const user = await createTestUser(database, (await createTestFirm(database)).id)
    await database.query(`UPDATE users SET role = 'administrator' WHERE id = $1`, [user.id])
    await provideFixture(user)
  },
})
