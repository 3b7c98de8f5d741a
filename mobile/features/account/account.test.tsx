import { buildEdit } from '@/test/builders'
import { createTestServices } from '@/test/test-services'
import { openAccount } from './account'

test('a disposed account rejects a save', async () => {
  const credentials = { firmId: 'northgate', userId: 'user-1', token: 'token-1' }
  const account = await openAccount(credentials, createTestServices())

  await account.dispose()

  await expect(account.entryStore.saveEntry(buildEdit())).rejects.toThrow(
    'Cannot write to the storage of a disposed account',
  )
})
