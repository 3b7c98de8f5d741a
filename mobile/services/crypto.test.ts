import { digestStringAsync } from 'expo-crypto'
import { cryptoProvider } from './crypto'

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  CryptoEncoding: { BASE64: 'base64' },
  digestStringAsync: jest.fn(),
  getRandomValues: (bytes: Uint8Array) => bytes.fill(10),
}))

test('a digest is encoded as unpadded base64url', async () => {
  jest.mocked(digestStringAsync).mockResolvedValue('a+b/c+d/eA==')

  expect(await cryptoProvider.hashSha256('verifier-1')).toBe('a-b_c-d_eA')
})

test('a random token has two hexadecimal digits for each of 32 bytes', () => {
  expect(cryptoProvider.createRandomToken()).toBe('0a'.repeat(32))
})
