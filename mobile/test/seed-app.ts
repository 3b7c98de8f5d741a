import type { Entry, FirmSettings, Preferences } from '@tenths/api-client'
import type { MockApi } from '@/dev/api/mock-api'
import { getUserData, type CodeLists } from '@/dev/api/mock-state'
import { openAccount, type Account } from '@/features/account/account'
import { saveSession } from '@/features/auth/stored-session'
import type { LocalTimer } from '@/features/sync/timer-store'
import type { Services } from '@/services/services'
import {
  buildActivityCode,
  buildClient,
  buildExpenseCode,
  buildFirmSettings,
  buildMatter,
  buildPreferences,
  buildTask,
} from './builders'

export interface ServerSeed {
  firm?: Partial<FirmSettings>
  preferences?: Partial<Preferences>
  /** A list that is given replaces its default, which is one row from the builder. */
  codes?: Partial<CodeLists>
  entries?: Entry[]
  receiptsEnabled?: boolean
}

export interface PhoneSeed {
  timers?: LocalTimer[]
  /** Runs after the first download and before launch. Its edits are unsynced at launch. */
  prepareAccount?: (account: Account, server: MockApi) => Promise<unknown>
}

export function seedServer(server: MockApi, seed: ServerSeed): void {
  server.state.firm = buildFirmSettings(seed.firm)
  server.state.receiptsEnabled = seed.receiptsEnabled ?? false
  getUserData(server.state).preferences = buildPreferences(seed.preferences)
  server.putEntries(seed.entries ?? [])
  server.putCodes({
    clients: [buildClient()],
    matters: [buildMatter()],
    tasks: [buildTask()],
    activityCodes: [buildActivityCode()],
    expenseCodes: [buildExpenseCode()],
    ...seed.codes,
  })
}

/** Leaves in `services.storage` what a sign-in and a complete first download leave there. */
export async function seedPhone(
  services: Services,
  server: MockApi,
  seed: PhoneSeed,
): Promise<void> {
  const session = server.createSession()
  const { firmId, firmName } = server.state.firm
  await saveSession(services, { firmId, firmName }, session)

  const account = await openAccount(
    { firmId, userId: session.user.id, token: session.token },
    services,
  )
  for (const timer of seed.timers ?? []) await account.timerStore.saveTimer(timer)

  // A firm seeded with a lapsed licence had an active one at sign-in.
  const { licenceActive } = server.state.firm
  server.state.firm.licenceActive = true
  await account.syncEngine.requestSync()
  server.state.firm.licenceActive = licenceActive

  await seed.prepareAccount?.(account, server)
  await account.dispose()
}
