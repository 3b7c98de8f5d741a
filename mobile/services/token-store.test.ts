import { setItemAsync } from 'expo-secure-store'
import { tokenStore } from './token-store'

jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
}))

test('the token cannot be restored onto another phone', async () => {
  await tokenStore.setToken('token-1')

  expect(setItemAsync).toHaveBeenCalledWith('session-token', 'token-1', {
    keychainAccessible: 'this-device-only',
  })
})
