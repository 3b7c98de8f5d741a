import type { KeyValueStorage } from '@/lib/key-value-storage'

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>()

  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  }
}
