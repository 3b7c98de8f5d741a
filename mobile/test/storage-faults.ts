import type { KeyValueStorage } from '@/lib/key-value-storage'

/** Rejects each write of a key that matches `keyPattern`, until the returned function is called. */
export function failWrites(storage: KeyValueStorage, keyPattern: RegExp): () => void {
  const { setItem } = storage
  storage.setItem = (key, value) =>
    keyPattern.test(key) ? Promise.reject(new Error('Storage is full')) : setItem(key, value)
  return () => {
    storage.setItem = setItem
  }
}
