import { createHash, randomBytes } from 'node:crypto'
import { createApiClient, type Session } from '@tenths/api-client'
import type { Login, TestUser } from './accounts'
import type { GoServer } from './go-server'

export const APP_REDIRECT_URI = 'com.tenths.mobile://auth/callback'
const CODE_VERIFIER = randomBytes(32).toString('hex')
const CODE_CHALLENGE = createHash('sha256').update(CODE_VERIFIER).digest('base64url')

/** Returns the path of the hosted sign-in page, as the app requests it. */
export function buildSignInPath(firmId: string): string {
  const query = new URLSearchParams({
    firm_id: firmId,
    redirect_uri: APP_REDIRECT_URI,
    state: randomBytes(16).toString('hex'),
    code_challenge: CODE_CHALLENGE,
    code_challenge_method: 'S256',
  })
  return `/auth/sign-in?${query}`
}

/** Signs in through the hosted page. */
export async function signIn(baseUrl: string, login: Login): Promise<Session> {
  const response = await fetch(baseUrl + buildSignInPath(login.firmId), {
    method: 'POST',
    body: new URLSearchParams({ email: login.email, password: login.password }),
    redirect: 'manual',
  })
  const location = response.headers.get('Location')
  const code = location && new URL(location).searchParams.get('code')
  if (!code) throw new Error(`Sign-in returned status ${response.status} and no code`)
  return exchangeCode(baseUrl, code)
}

/** Inserts the one-time code directly, which avoids bcrypt's cost and the sign-in rate limit. */
export async function createSession(
  { baseUrl, database }: Pick<GoServer, 'baseUrl' | 'database'>,
  user: Pick<TestUser, 'id' | 'firmId'>,
): Promise<Session> {
  const code = randomBytes(32).toString('hex')
  const codeHash = createHash('sha256').update(code).digest('hex')
  await database.query(
    `INSERT INTO sign_in_codes (code_hash, firm_id, user_id, code_challenge, redirect_uri, expires_at)
     VALUES ($1, $2, $3, $4, $5, now() + interval '5 minutes')`,
    [codeHash, user.firmId, user.id, CODE_CHALLENGE, APP_REDIRECT_URI],
  )
  return exchangeCode(baseUrl, code)
}

function exchangeCode(baseUrl: string, code: string): Promise<Session> {
  const api = createApiClient({ baseUrl })
  return api.createToken({ code, codeVerifier: CODE_VERIFIER, redirectUri: APP_REDIRECT_URI })
}
