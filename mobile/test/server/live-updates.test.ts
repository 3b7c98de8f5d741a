import { EventEmitter, once } from 'node:events'
import { WebSocket } from 'ws'
import { createCodeStore } from '@/features/codes/code-store'
import { connectLiveUpdates } from '@/features/sync/live-updates'
import type { SyncStatus } from '@/features/sync/sync-status'
import { createMemoryStorage } from '../memory-storage'
import { setUpOperatorCommand } from './operator-command'
import { SERVER_SETUP_TIMEOUT_MS } from './support/go-server'
import { postToIntegrationApi } from './support/integration-api'
import { createTestAccount, setUpGoServer, type TestAccount } from './test-account'

// Node 20 has no WebSocket of its own.
Object.assign(globalThis, { WebSocket })

const getServer = setUpGoServer()
let account: TestAccount
let disconnect: () => void

beforeEach(async () => {
  account = await createTestAccount(getServer())
})

afterEach(() => disconnect())

/** Creates a phone that uses only the process at `baseUrl`, and syncs only on a socket event. */
async function createListeningPhone(baseUrl = getServer().baseUrl) {
  const codeStore = createCodeStore({ storage: createMemoryStorage() })
  const phone = await account.createPhone({ baseUrl, extraSteps: [codeStore.pullCodes] })
  const events = new EventEmitter()

  /** Resolves after the sync that `makeChange` causes. */
  async function waitForSync(makeChange: () => Promise<unknown>): Promise<SyncStatus> {
    const [[status]] = await Promise.all([once(events, 'synced'), makeChange()])
    return status
  }

  disconnect = connectLiveUpdates({
    baseUrl,
    token: account.token,
    createSocket: (url, protocols) => new globalThis.WebSocket(url, protocols),
    onChange: async () => events.emit('synced', await phone.sync()),
  })
  await once(events, 'synced')
  return { phone, codeStore, waitForSync }
}

describe('a phone connected to a second server process', () => {
  const runOperatorCommand = setUpOperatorCommand(getServer)
  let replicaUrl: string

  beforeAll(async () => {
    replicaUrl = await getServer().startReplica()
  }, SERVER_SETUP_TIMEOUT_MS)

  function setLicence(state: 'active' | 'lapsed') {
    return runOperatorCommand(['set-licence', '--firm', account.firm.id, state])
  }

  test("receives the other phone's timer", async () => {
    const { phone, waitForSync } = await createListeningPhone(replicaUrl)
    const otherPhone = await account.createPhone()
    await otherPhone.timerActions.startTimer()

    await waitForSync(otherPhone.sync)

    expect(phone.timerStore.getSnapshot()).toMatchObject([{ state: 'running' }])
  })

  test("receives the other phone's entry", async () => {
    const { phone, waitForSync } = await createListeningPhone(replicaUrl)
    const otherPhone = await account.createPhone()
    await otherPhone.entryStore.saveEntry(account.buildEdit({ narrative: 'Review lease' }))

    await waitForSync(otherPhone.sync)

    expect(phone.entryStore.getSnapshot()).toMatchObject([{ narrative: 'Review lease' }])
  })

  test('receives a rejection', async () => {
    const otherPhone = await account.createPhone()
    const edit = account.buildEdit()
    await otherPhone.entryStore.releaseEntries([edit])
    await otherPhone.sync()
    const { phone, waitForSync } = await createListeningPhone(replicaUrl)
    const rejection = {
      reason: 'Too vague',
      releases: [{ timekeeperId: account.user.id, entryId: edit.entry.id, releaseNumber: 1 }],
    }

    await waitForSync(() =>
      postToIntegrationApi(getServer(), account.firm.id, '/integration/rejections', rejection),
    )

    expect(phone.getEntry(edit.entry.id).rejectReason).toBe('Too vague')
  })

  test('receives a closed matter', async () => {
    const { codeStore, waitForSync } = await createListeningPhone(replicaUrl)
    const matters = [{ clientNumber: '10234', number: '0017', open: false }]

    await waitForSync(() =>
      postToIntegrationApi(getServer(), account.firm.id, '/integration/matters', matters),
    )

    expect(codeStore.getSnapshot().getMatter(account.firm.matterId)?.open).toBe(false)
  })

  test('receives a licence lapse', async () => {
    const { waitForSync } = await createListeningPhone(replicaUrl)

    const status = await waitForSync(() => setLicence('lapsed'))

    expect(status.isLicenceLapsed).toBe(true)
  })

  test('receives a licence renewal', async () => {
    await setLicence('lapsed')
    const { waitForSync } = await createListeningPhone(replicaUrl)

    const status = await waitForSync(() => setLicence('active'))

    expect(status.isLicenceLapsed).toBe(false)
  })

  test('sets needsSignIn when its token is revoked', async () => {
    const { waitForSync } = await createListeningPhone(replicaUrl)

    const status = await waitForSync(account.api.revokeToken)

    expect(status.needsSignIn).toBe(true)
  })
})

test('the phone reconnects and syncs after the server restarts', async () => {
  const { waitForSync } = await createListeningPhone()
  await getServer().stop()

  const status = await waitForSync(getServer().start)

  expect(status.isOffline).toBe(false)
})
