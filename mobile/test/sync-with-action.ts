import type { TestPhone } from './test-phone'

/** Syncs, and calls `action` while the first write or removal of `storageKey` is pending. */
export async function syncWithActionDuringWrite(
  phone: TestPhone,
  storageKey: string,
  action: () => Promise<unknown>,
): Promise<void> {
  const { storage } = phone
  const { setItem, removeItem } = storage
  let pendingAction: Promise<unknown> | undefined

  async function startAction(key: string): Promise<void> {
    if (key !== storageKey) return
    Object.assign(storage, { setItem, removeItem })
    pendingAction = action()
    // A rejection is rethrown after the sync.
    pendingAction.catch(() => undefined)
    await new Promise(setImmediate)
  }

  storage.setItem = (key, value) => startAction(key).then(() => setItem(key, value))
  storage.removeItem = (key) => startAction(key).then(() => removeItem(key))
  await phone.sync()
  if (!pendingAction) throw new Error(`The sync did not write ${storageKey}`)
  await pendingAction
}
