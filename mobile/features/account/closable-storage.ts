import type { KeyValueStorage } from '@/lib/key-value-storage'

export interface ClosableStorage extends KeyValueStorage {
  /** Resolves when the writes in flight have settled. Every later write rejects. */
  close: () => Promise<void>
}

export function createClosableStorage(storage: KeyValueStorage): ClosableStorage {
  const pendingWrites = new Set<Promise<void>>()
  let isClosed = false

  async function trackWrite(startWrite: () => Promise<void>): Promise<void> {
    if (isClosed) throw new Error('Cannot write to the storage of a disposed account')
    const write = startWrite()
    pendingWrites.add(write)
    await write.finally(() => pendingWrites.delete(write))
  }

  return {
    ...storage,
    setItem: (key, value) => trackWrite(() => storage.setItem(key, value)),
    removeItem: (key) => trackWrite(() => storage.removeItem(key)),
    multiRemove: (keys) => trackWrite(() => storage.multiRemove(keys)),
    async close() {
      isClosed = true
      await Promise.allSettled(pendingWrites)
    },
  }
}
