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

/** Delays each write of a key that matches `keyPattern`, until the returned function is called. */
export function blockWrites(storage: KeyValueStorage, keyPattern: RegExp): () => void {
  const { setItem } = storage
  let unblockWrites!: () => void
  const writesUnblocked = new Promise<void>((resolve) => (unblockWrites = resolve))
  storage.setItem = async (key, value) => {
    if (keyPattern.test(key)) await writesUnblocked
    return setItem(key, value)
  }
  return unblockWrites
}

/** Leaves each read of a key that matches `keyPattern` pending. */
export function blockReads(storage: KeyValueStorage, keyPattern: RegExp): void {
  const { getItem, multiGet } = storage
  const pendingRead = new Promise<never>(() => undefined)
  storage.getItem = (key) => (keyPattern.test(key) ? pendingRead : getItem(key))
  storage.multiGet = (keys) =>
    keys.some((key) => keyPattern.test(key)) ? pendingRead : multiGet(keys)
}
