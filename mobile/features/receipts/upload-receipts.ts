import { isRefusal, type ApiClient } from '@tenths/api-client'
import type { EntryStore } from '@/features/sync/entry-store'
import { collectReceiptIds } from './receipt-ids'
import { isRefused, type ReceiptRefusal } from './receipt-status'
import type { ReceiptStore } from './receipt-store'

export interface UploadContext {
  api: ApiClient
  entryStore: EntryStore
  receiptStore: ReceiptStore
  /** Called when the server has accepted or refused a receipt, so that its release can be sent. */
  onSettled: () => void
}

/** The sync state of the entry that references a receipt. */
type OwnerState = 'released' | 'synced' | 'unsynced' | 'none'

/**
 * Uploads the receipts of saved entries, and deletes the phone's copy once the server has both the
 * image and an entry that references it. Rejects at the first failure that a retry can fix.
 */
export async function uploadReceipts(context: UploadContext): Promise<void> {
  const { entryStore, receiptStore } = context

  for (const [id, status] of receiptStore.getSnapshot()) {
    if (status === 'preparing' || isRefused(status)) continue

    const ownerState = getOwnerState(entryStore, id)
    if (ownerState === 'released') {
      await receiptStore.deleteReceipt(id)
    } else if (ownerState === 'synced') {
      // An earlier upload may have been deleted as an orphan before the entry arrived.
      await uploadReceipt(context, id)
      if (receiptStore.getSnapshot().get(id) === 'uploaded') await receiptStore.deleteReceipt(id)
    } else if (ownerState === 'unsynced' && status !== 'uploaded') {
      await uploadReceipt(context, id)
    }
  }
}

function getOwnerState(entryStore: EntryStore, id: string): OwnerState {
  const entries = entryStore
    .getSnapshot()
    .filter((entry) => entry.kind === 'expense' && entry.receiptIds.includes(id))
  if (entries.some((entry) => entry.status === 'released')) return 'released'
  if (entries.some((entry) => entry.syncState === 'synced')) return 'synced'
  return collectReceiptIds(entryStore.listUnsyncedInputs()).has(id) ? 'unsynced' : 'none'
}

async function uploadReceipt(context: UploadContext, id: string): Promise<void> {
  const { api, receiptStore, onSettled } = context
  try {
    const image = await receiptStore.readImage(id)
    if (image) await api.uploadReceipt(id, image)
    receiptStore.setStatus(id, image ? 'uploaded' : 'unreadable')
  } catch (error) {
    const refusal = findRefusal(error)
    receiptStore.setStatus(id, refusal ?? 'delayed')
    if (!refusal) throw error
  }
  onSettled()
}

/** An expired session or licence is a refusal of the user, not of the receipt. */
function findRefusal(error: unknown): ReceiptRefusal | undefined {
  if (!isRefusal(error) || error.reason === 'unauthorized' || error.reason === 'licence') {
    return undefined
  }
  if (error.reason === 'too_large') return 'tooLarge'
  return error.reason === 'unsupported_media_type' ? 'unreadable' : 'notAccepted'
}
