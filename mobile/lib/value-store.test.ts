import { z } from 'zod'
import { createMemoryStorage } from '@/test/memory-storage'
import { openValueStore } from './value-store'

function openCounter(storage = createMemoryStorage()) {
  return openValueStore({ storage, key: 'count', schema: z.number(), initialValue: 0 })
}

const incrementCount = (count: number) => count + 1

test('stores concurrent updates one after another', async () => {
  const storage = createMemoryStorage()
  const counter = await openCounter(storage)

  await Promise.all([counter.updateValue(incrementCount), counter.updateValue(incrementCount)])

  expect((await openCounter(storage)).getSnapshot()).toBe(2)
})

async function openCounterAfterFailedWrite() {
  const storage = createMemoryStorage()
  const counter = await openCounter(storage)
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'))
  await expect(counter.updateValue(incrementCount)).rejects.toThrow('Disk full')
  return counter
}

test('a failed write does not change the snapshot', async () => {
  const counter = await openCounterAfterFailedWrite()

  expect(counter.getSnapshot()).toBe(0)
})

test('a failed write blocks no later update', async () => {
  const counter = await openCounterAfterFailedWrite()

  await counter.updateValue(incrementCount)

  expect(counter.getSnapshot()).toBe(1)
})

test.each([
  ['malformed JSON', '{"formatVersion":1,'],
  ['an unknown format version', '{"formatVersion":2,"value":7}'],
  ['a value that fails the schema', '{"formatVersion":1,"value":"7"}'],
])('starts from initialValue after %s', async (_name, text) => {
  const storage = createMemoryStorage()
  await storage.setItem('count', text)

  expect((await openCounter(storage)).getSnapshot()).toBe(0)
})
