import { randomUUID } from 'node:crypto'
import { createMemoryStorage } from '@/test/memory-storage'
import { createAuthorizationUrl, takeCodeVerifier } from './authorization-request'

/** Resolves to storage that holds a request of `northgate` with `state-1` and `verifier-1`. */
async function storeAuthorizationRequest() {
  const services = {
    apiUrl: 'https://api.tenths.test',
    authBrowser: { redirectUri: 'com.tenths.mobile://auth/callback', openSignIn: jest.fn() },
    crypto: {
      createUuid: randomUUID,
      createRandomToken: jest.fn().mockReturnValueOnce('state-1').mockReturnValueOnce('verifier-1'),
      hashSha256: async () => 'challenge-1',
    },
    storage: createMemoryStorage(),
  }
  await createAuthorizationUrl(services, 'northgate')
  return services.storage
}

test('a code verifier is returned only once', async () => {
  const storage = await storeAuthorizationRequest()

  expect(await takeCodeVerifier(storage, 'northgate', 'state-1')).toBe('verifier-1')
  expect(await takeCodeVerifier(storage, 'northgate', 'state-1')).toBeNull()
})

test('a redirect with another state does not consume the code verifier', async () => {
  const storage = await storeAuthorizationRequest()

  await takeCodeVerifier(storage, 'northgate', 'state-2')

  expect(await takeCodeVerifier(storage, 'northgate', 'state-1')).toBe('verifier-1')
})
