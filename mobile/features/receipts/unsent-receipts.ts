import type { EntryStore } from '@/features/sync/entry-store'
import { collectReceiptIds } from './receipt-ids'
import type { ReceiptStatus } from './receipt-status'
import type { ReceiptStore } from './receipt-store'

interface Stores {
  entryStore: EntryStore
  receiptStore: ReceiptStore
}

/** Returns the status of each receipt that an entry references and only this phone has. */
export function listUnsentReceipts({ entryStore, receiptStore }: Stores): ReceiptStatus[] {
  const unsent = [...receiptStore.getSnapshot()].filter(([, status]) => status !== 'uploaded')
  if (unsent.length === 0) return []

  const entries = [...entryStore.getSnapshot(), ...entryStore.listUnsyncedInputs()]
  const referencedIds = collectReceiptIds(entries)
  return unsent.filter(([id]) => referencedIds.has(id)).map(([, status]) => status)
}
