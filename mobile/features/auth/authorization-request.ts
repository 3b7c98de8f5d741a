import { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { readStoredValue, writeStoredValue } from '@/lib/stored-value'
import type { Services } from '@/services/services'

const STORAGE_KEY = 'auth/authorization-request'

const requestSchema = z.object({ firmId: z.string(), state: z.string(), codeVerifier: z.string() })

type RequestServices = Pick<Services, 'apiUrl' | 'authBrowser' | 'crypto' | 'storage'>

/**
 * Returns the URL of the hosted sign-in page (RFC 8252, PKCE S256). The verifier is stored, because
 * Android can kill the app while the browser is open.
 */
export async function createAuthorizationUrl(
  { apiUrl, authBrowser, crypto, storage }: RequestServices,
  firmId: string,
): Promise<string> {
  const state = crypto.createRandomToken()
  const codeVerifier = crypto.createRandomToken()
  await writeStoredValue(storage, STORAGE_KEY, { firmId, state, codeVerifier })

  const query = new URLSearchParams({
    firm_id: firmId,
    redirect_uri: authBrowser.redirectUri,
    state,
    code_challenge: await crypto.hashSha256(codeVerifier),
    code_challenge_method: 'S256',
  })
  return `${apiUrl}/auth/sign-in?${query}`
}

/** Returns and removes the verifier stored with `firmId` and `state`, or returns null on a mismatch. */
export async function takeCodeVerifier(
  storage: KeyValueStorage,
  firmId: string,
  state: string,
): Promise<string | null> {
  const stored = await readStoredValue(storage, STORAGE_KEY, requestSchema)
  if (stored.status !== 'found') return null
  if (stored.value.firmId !== firmId || stored.value.state !== state) return null
  await removeAuthorizationRequest(storage)
  return stored.value.codeVerifier
}

export function removeAuthorizationRequest(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY)
}
