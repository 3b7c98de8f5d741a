import type { Session } from '@tenths/api-client'
import { clearStorage, createScopedStorage } from '@/lib/scoped-storage'
import type { Services } from '@/services/services'
import { removeAuthorizationRequest } from './authorization-request'
import { revokeToken } from './revoke-token'
import {
  readSessionRecord,
  removeSessionRecord,
  writeSessionRecord,
  type ConnectedFirm,
  type SessionUser,
} from './session-record'

// The secure store and AsyncStorage cannot be written atomically. The order of the writes here
// ensures that a kill at any point never pairs one user's data with another user's token.

type SessionServices = Pick<
  Services,
  'apiUrl' | 'storage' | 'tokenStore' | 'devicePolicy' | 'notifications' | 'crashReporter'
>

export interface StoredSession {
  firm: ConnectedFirm | null
  user: SessionUser | null
  token: string | null
}

export async function restoreSession(services: SessionServices): Promise<StoredSession> {
  const record = await readSessionRecord(services.storage)
  if (!record?.user) {
    // On iOS the secure store survives an uninstall, so a token can exist without a record.
    await services.tokenStore.deleteToken()
    return { firm: record?.firm ?? null, user: null, token: null }
  }
  if (record.isSigningOut) {
    await clearSession(services, record.firm, record.user)
    await services.devicePolicy.removeAdmin().catch(services.crashReporter.recordError)
    return { firm: null, user: null, token: null }
  }
  return { firm: record.firm, user: record.user, token: await readToken(services) }
}

/** The stored session must be of the same user, or of none. */
export async function saveSession(
  { storage, tokenStore }: SessionServices,
  firm: ConnectedFirm,
  { token, user }: Session,
): Promise<void> {
  await tokenStore.setToken(token)
  await writeSessionRecord(storage, { firm, user: { id: user.id, name: user.name } })
}

/**
 * Revokes the token and removes it with the user's notifications and data. `restoreSession` finishes
 * an interrupted call.
 */
export async function clearSession(
  services: SessionServices,
  firm: ConnectedFirm,
  user: SessionUser,
): Promise<void> {
  const { apiUrl, storage, tokenStore, notifications, crashReporter } = services

  await writeSessionRecord(storage, { firm, user, isSigningOut: true })
  const token = await readToken(services)
  if (token) revokeToken(apiUrl, token)
  await notifications.cancelAllNotifications().catch(crashReporter.recordError)
  await tokenStore.deleteToken()
  await removeAuthorizationRequest(storage)
  await clearStorage(createScopedStorage(storage, { firmId: firm.firmId, userId: user.id }))
  await removeSessionRecord(storage)
}

/** An unreadable token must not lock the user out of unsynced work, so it counts as expired. */
async function readToken({ tokenStore, crashReporter }: SessionServices): Promise<string | null> {
  try {
    return await tokenStore.getToken()
  } catch (error) {
    crashReporter.recordError(error)
    return null
  }
}
