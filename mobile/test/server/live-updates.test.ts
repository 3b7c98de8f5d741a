import { EventEmitter, once } from 'node:events'
import { WebSocket } from 'ws'
import { connectLiveUpdates } from '@/features/sync/live-updates'
import type { SyncStatus } from '@/features/sync/sync-status'
import { createTestAccount, setUpGoServer } from './test-account'

// Node 20 has no WebSocket of its own.
Object.assign(globalThis, { WebSocket })

const getServer = setUpGoServer()
let disconnect: () => void

afterEach(() => disconnect())

/** Creates a phone that syncs only when its socket asks for it. */
async function createListeningPhone() {
  const account = await createTestAccount(getServer())
  const phone = await account.createPhone()
  const events = new EventEmitter()

  async function waitForSync(): Promise<SyncStatus> {
    const [status] = await once(events, 'synced')
    return status
  }

  disconnect = connectLiveUpdates({
    baseUrl: getServer().baseUrl,
    token: account.token,
    onChange: async () => events.emit('synced', await phone.sync()),
  })
  await waitForSync()
  return { account, phone, waitForSync }
}

test('a timer started on one phone reaches the other without a refresh', async () => {
  const { account, phone, waitForSync } = await createListeningPhone()
  const otherPhone = await account.createPhone()
  await otherPhone.timerActions.startTimer()

  await Promise.all([waitForSync(), otherPhone.sync()])

  expect(phone.timerStore.getSnapshot()).toMatchObject([{ state: 'running' }])
})

test('revoking the token asks for sign-in without a refresh', async () => {
  const { account, waitForSync } = await createListeningPhone()

  const [status] = await Promise.all([waitForSync(), account.api.revokeToken()])

  expect(status.needsSignIn).toBe(true)
})

test('the phone reconnects and syncs after the server restarts', async () => {
  const { waitForSync } = await createListeningPhone()
  await getServer().stop()

  const [status] = await Promise.all([waitForSync(), getServer().start()])

  expect(status.isOffline).toBe(false)
})
