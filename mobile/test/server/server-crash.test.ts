import { randomUUID } from 'node:crypto'
import { ApiUnreachableError, type EntryMutation } from '@tenths/api-client'
import { createTestAccount, setUpGoServer, type TestAccount } from './test-account'

const USER_COUNT = 4
const CONNECTIONS_PER_USER = 2
const BATCH_SIZE = 5
const BATCHES_BEFORE_KILL = 60

const getServer = setUpGoServer()

interface PushLog {
  account: TestAccount
  acknowledgedIds: string[]
  /** The batch that was in flight when the server was killed. */
  unacknowledgedBatch: EntryMutation[]
}

function buildBatch(account: TestAccount): EntryMutation[] {
  return Array.from({ length: BATCH_SIZE }, () => ({
    mutationId: randomUUID(),
    action: 'save',
    baseVersion: 0,
    entry: account.buildEdit().entry,
  }))
}

async function pushUntilFailure(
  account: TestAccount,
  onAcknowledged: () => void,
): Promise<PushLog> {
  const { syncEpoch } = await account.api.getSettings()
  const acknowledgedIds: string[] = []
  while (true) {
    const mutations = buildBatch(account)
    try {
      await account.api.pushEntries({ syncEpoch, mutations })
    } catch (error) {
      if (!(error instanceof ApiUnreachableError)) throw error
      return { account, acknowledgedIds, unacknowledgedBatch: mutations }
    }
    acknowledgedIds.push(...mutations.map(({ entry }) => entry.id))
    onAcknowledged()
  }
}

async function countStoredEntries(account: TestAccount, ids: string[]): Promise<number> {
  const rows = await account.listEntryRows()
  return rows.filter((row) => ids.includes(row.id)).length
}

describe('after SIGKILL under concurrent pushes', () => {
  let logs: PushLog[]

  beforeEach(async () => {
    const server = getServer()
    const accounts = await Promise.all(
      Array.from({ length: USER_COUNT }, () => createTestAccount(server)),
    )
    let batchCount = 0
    let exit: Promise<void> | undefined
    function countBatch() {
      batchCount += 1
      if (batchCount === BATCHES_BEFORE_KILL) exit = server.stop('SIGKILL')
    }

    logs = await Promise.all(
      accounts.flatMap((account) =>
        Array.from({ length: CONNECTIONS_PER_USER }, () => pushUntilFailure(account, countBatch)),
      ),
    )
    expect(batchCount).toBeGreaterThanOrEqual(BATCHES_BEFORE_KILL)
    await exit
    await server.start()
  })

  test('every acknowledged mutation is stored', async () => {
    for (const { account, acknowledgedIds } of logs) {
      expect(await countStoredEntries(account, acknowledgedIds)).toBe(acknowledgedIds.length)
    }
  })

  test('an unacknowledged batch is stored atomically', async () => {
    for (const { account, unacknowledgedBatch } of logs) {
      const ids = unacknowledgedBatch.map(({ entry }) => entry.id)

      expect([0, BATCH_SIZE]).toContain(await countStoredEntries(account, ids))
    }
  })
})
