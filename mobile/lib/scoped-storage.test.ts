import { createMemoryStorage } from '@/test/memory-storage'
import { clearStorage, createScopedStorage } from './scoped-storage'

async function createScopes() {
  const storage = createMemoryStorage()
  const first = createScopedStorage(storage, { firmId: 'northgate', userId: 'user-1' })
  const second = createScopedStorage(storage, { firmId: 'northgate', userId: 'user-10' })
  await first.setItem('note', 'first')
  await second.setItem('note', 'second')
  return { first, second }
}

test('a scope lists and reads only its own keys', async () => {
  const { first } = await createScopes()

  expect(await first.multiGet(await first.getAllKeys())).toEqual([['note', 'first']])
})

test('the same userId in another firm is a separate scope', async () => {
  const storage = createMemoryStorage()
  const northgate = createScopedStorage(storage, { firmId: 'northgate', userId: 'user-1' })
  const southgate = createScopedStorage(storage, { firmId: 'southgate', userId: 'user-1' })

  await northgate.setItem('note', 'first')

  expect(await southgate.getItem('note')).toBeNull()
})

test('clearing a scope leaves the others', async () => {
  const { first, second } = await createScopes()

  await clearStorage(first)

  expect([await first.getItem('note'), await second.getItem('note')]).toEqual([null, 'second'])
})
