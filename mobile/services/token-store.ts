import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store'
import type { TokenStore } from './services'

const TOKEN_KEY = 'session-token'

// Keeps the token out of iOS backups, so that it cannot be restored onto another phone.
const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const tokenStore: TokenStore = {
  getToken: () => getItemAsync(TOKEN_KEY, OPTIONS),
  setToken: (token) => setItemAsync(TOKEN_KEY, token, OPTIONS),
  deleteToken: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
}
