import { randomUUID } from 'node:crypto'
import {
  createApiClient,
  type EntryAction,
  type EntryInput,
  type TimerInput,
} from '@tenths/api-client'
import type { TestUser } from '@/test/server/support/accounts'
import type { GoServer } from '@/test/server/support/go-server'
import { createSession } from '@/test/server/support/sign-in'

/** A second device of one user. Each write is based on the version that it last wrote. */
export interface OtherDevice {
  pushEntry: (entry: EntryInput, action?: EntryAction, splitFromId?: string) => Promise<void>
  pushTimer: (timer: TimerInput) => Promise<void>
}

export async function createOtherDevice(server: GoServer, user: TestUser): Promise<OtherDevice> {
  const { token } = await createSession(server, user)
  const api = createApiClient({ baseUrl: server.baseUrl, token })
  const { syncEpoch } = await api.getSettings()
  const versionsById = new Map<string, number | undefined>()

  function createMutation(id: string): { mutationId: string; baseVersion: number } {
    return { mutationId: randomUUID(), baseVersion: versionsById.get(id) ?? 0 }
  }

  return {
    async pushEntry(entry, action = 'save', splitFromId) {
      const mutations = [{ ...createMutation(entry.id), action, entry, splitFromId }]
      const { results } = await api.pushEntries({ syncEpoch, mutations })
      versionsById.set(entry.id, results[0]?.appliedVersion)
    },
    async pushTimer(timer) {
      const mutations = [{ ...createMutation(timer.id), timer }]
      const { results } = await api.syncTimers({ syncEpoch, mutations })
      versionsById.set(timer.id, results[0]?.appliedVersion)
    },
  }
}
