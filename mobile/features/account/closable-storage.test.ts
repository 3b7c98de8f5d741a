import { createMemoryStorage } from '@/test/memory-storage'
import { createClosableStorage } from './closable-storage'

test('a write after close is rejected and stores nothing', async () => {
  const memory = createMemoryStorage()
  const storage = createClosableStorage(memory)
  await storage.close()

  await expect(storage.setItem('key', 'value')).rejects.toThrow('disposed account')
  expect(await memory.getAllKeys()).toEqual([])
})

test('close waits for a write in flight', async () => {
  const memory = createMemoryStorage()
  const storage = createClosableStorage({
    ...memory,
    setItem: (key, value) => new Promise(setImmediate).then(() => memory.setItem(key, value)),
  })
  void storage.setItem('key', 'value')

  await storage.close()

  expect(await memory.getItem('key')).toBe('value')
})
