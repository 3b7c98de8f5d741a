import type { KeyValueStorage } from './key-value-storage'

export interface StorageScope {
  firmId: string
  userId: string
}

/** Returns a view of `storage` that holds only the keys of one user in one firm. */
export function createScopedStorage(
  storage: KeyValueStorage,
  { firmId, userId }: StorageScope,
): KeyValueStorage {
  const prefix = `account/${encodeURIComponent(firmId)}/${encodeURIComponent(userId)}/`
  const addPrefix = (key: string): string => prefix + key
  const removePrefix = (key: string): string => key.slice(prefix.length)

  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    removeItem: (key) => storage.removeItem(addPrefix(key)),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
    async getAllKeys() {
      const keys = await storage.getAllKeys()
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix)
    },
    async multiGet(keys) {
      const pairs = await storage.multiGet(keys.map(addPrefix))
      return pairs.map(([key, value]) => [removePrefix(key), value])
    },
  }
}

export async function clearStorage(storage: KeyValueStorage): Promise<void> {
  await storage.multiRemove(await storage.getAllKeys())
}
