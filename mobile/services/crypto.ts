import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomValues,
  randomUUID,
} from 'expo-crypto'
import type { CryptoProvider } from './services'

const TOKEN_BYTE_COUNT = 32

export const cryptoProvider: CryptoProvider = {
  createUuid: randomUUID,
  createRandomToken() {
    const bytes = getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT))
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('')
  },
  async hashSha256(text) {
    const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, text, {
      encoding: CryptoEncoding.BASE64,
    })
    return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '')
  },
}
