import { createApiClient, type ApiClient, type TimeEntryInput } from '@tenths/api-client'
import type { EntryEdit } from '@/features/sync/entry-store'
import { buildEdit } from '../builders'
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../test-phone'
import { createTestFirm, createTestUser, type TestFirm, type TestUser } from './support/accounts'
import { SERVER_SETUP_TIMEOUT_MS, startGoServer, type GoServer } from './support/go-server'
import { listEntryRows, listTimerRows, type EntryRow, type TimerRow } from './support/rows'
import { createSession } from './support/sign-in'

/** A new user in a new firm on the Go server. */
export interface TestAccount {
  server: GoServer
  firm: TestFirm
  user: TestUser
  token: string
  api: ApiClient
  /** Creates a phone that has synced once. */
  createPhone: (options?: Partial<TestPhoneOptions>) => Promise<TestPhone>
  /** Builds a new one-hour entry that passes the firm's release rules. */
  buildEdit: (overrides?: Partial<TimeEntryInput>) => EntryEdit
  listEntryRows: () => Promise<EntryRow[]>
  listTimerRows: () => Promise<TimerRow[]>
}

/** Starts a Go server for the calling test file. Returns its getter. */
export function setUpGoServer(): () => GoServer {
  let server: GoServer
  beforeAll(async () => {
    server = await startGoServer()
  }, SERVER_SETUP_TIMEOUT_MS)
  afterAll(() => server?.dispose())
  return () => server
}

export async function createTestAccount(server: GoServer): Promise<TestAccount> {
  const { baseUrl, database } = server
  const firm = await createTestFirm(database)
  const user = await createTestUser(database, firm.id)
  const { token } = await createSession(server, user)

  return {
    server,
    firm,
    user,
    token,
    api: createApiClient({ baseUrl, token }),
    async createPhone(options) {
      const phone = await createTestPhone({ baseUrl, token, ...options })
      await phone.sync()
      return phone
    },
    buildEdit: (overrides) =>
      buildEdit({ clientId: firm.clientId, matterId: firm.matterId, ...overrides }),
    listEntryRows: () => listEntryRows(database, user.id),
    listTimerRows: () => listTimerRows(database, user.id),
  }
}
