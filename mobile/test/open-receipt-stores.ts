import { openReceiptStore } from '@/features/receipts/receipt-store'
import { buildExpenseInput } from './builders'
import { createMemoryStorage } from './memory-storage'
import { openTestStores } from './open-test-stores'

/** Stores `receipt-1`, and an expense that references `receiptIds`. */
export async function openReceiptStores(receiptIds: string[]) {
  const { entryStore } = await openTestStores()
  const receiptStore = await openReceiptStore(createMemoryStorage())
  const entry = buildExpenseInput({ receiptIds })
  await receiptStore.addReceipt('receipt-1', async () => '/9j/')
  await entryStore.saveEntry({ entry, labels: {}, baseVersion: 0 })
  return { entryStore, receiptStore }
}
