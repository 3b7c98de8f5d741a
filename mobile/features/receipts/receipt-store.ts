import { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { createObservable, type Observable } from '@/lib/observable'
import { readStoredValue, writeStoredValue } from '@/lib/stored-value'
import { createTaskQueue } from '@/lib/task-queue'
import { collectReceiptIds, type ReceiptOwner } from './receipt-ids'
import type { ReceiptStatus, ReceiptStatuses } from './receipt-status'

const KEY_PREFIX = 'receipt/'

/**
 * The receipts that the phone holds, one base64 image per key. Statuses are not stored: after a
 * launch every receipt is `queued` again, which is safe because an upload can be repeated.
 */
export interface ReceiptStore extends Observable<ReceiptStatuses> {
  /** The receipt is `preparing` until its image is stored, and `unreadable` if that fails. */
  addReceipt: (id: string, encodeImage: () => Promise<string>) => Promise<void>
  /** Resolves to '' if `addReceipt` has not stored the image, and to undefined for an unknown `id`. */
  readImage: (id: string) => Promise<string | undefined>
  /** Also moves the receipt to the end of the upload order, so one that keeps failing blocks no other. */
  setStatus: (id: string, status: ReceiptStatus) => void
  deleteReceipt: (id: string) => Promise<void>
  /** Deletes every receipt that none of `owners` references. */
  deleteOrphans: (owners: readonly ReceiptOwner[]) => Promise<void>
}

export async function openReceiptStore(storage: KeyValueStorage): Promise<ReceiptStore> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX))
  const { subscribe, getSnapshot, setSnapshot } = createObservable<ReceiptStatuses>(
    new Map(keys.map((key) => [key.slice(KEY_PREFIX.length), 'queued'])),
  )
  // A decoded photo takes tens of megabytes, so photos are encoded one at a time.
  const enqueueTask = createTaskQueue()

  function copyStatusesWithout(id: string): Map<string, ReceiptStatus> {
    return new Map([...getSnapshot()].filter(([otherId]) => otherId !== id))
  }

  function setStatus(id: string, status: ReceiptStatus): void {
    setSnapshot(copyStatusesWithout(id).set(id, status))
  }

  async function deleteReceipt(id: string): Promise<void> {
    await storage.removeItem(KEY_PREFIX + id)
    setSnapshot(copyStatusesWithout(id))
  }

  return {
    subscribe,
    getSnapshot,
    setStatus,
    deleteReceipt,
    async addReceipt(id, encodeImage) {
      setStatus(id, 'preparing')
      try {
        // The empty value outlasts a kill during `encodeImage`, which the status does not.
        await writeStoredValue(storage, KEY_PREFIX + id, '')
        await writeStoredValue(storage, KEY_PREFIX + id, await enqueueTask(encodeImage))
      } catch (error) {
        setStatus(id, 'unreadable')
        throw error
      }
      setStatus(id, 'queued')
    },
    async readImage(id) {
      const stored = await readStoredValue(storage, KEY_PREFIX + id, z.string())
      return stored.status === 'found' ? stored.value : undefined
    },
    async deleteOrphans(owners) {
      const referencedIds = collectReceiptIds(owners)
      for (const id of getSnapshot().keys()) {
        if (!referencedIds.has(id)) await deleteReceipt(id)
      }
    },
  }
}
