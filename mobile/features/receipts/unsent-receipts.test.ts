import { buildExpenseInput } from '@/test/builders'
import { createMemoryStorage } from '@/test/memory-storage'
import { openTestStores } from '@/test/open-test-stores'
import { openReceiptStore } from './receipt-store'
import { listUnsentReceipts } from './unsent-receipts'

/** Stores `receipt-1`, and an expense that references `receiptIds`. */
async function openStores(receiptIds: string[]) {
  const { entryStore } = await openTestStores()
  const receiptStore = await openReceiptStore(createMemoryStorage())
  await receiptStore.addReceipt('receipt-1', async () => '/9j/')
  await entryStore.saveEntry({
    entry: buildExpenseInput({ receiptIds }),
    labels: {},
    baseVersion: 0,
  })
  return { entryStore, receiptStore }
}

it('lists the queued receipt of an expense', async () => {
  expect(listUnsentReceipts(await openStores(['receipt-1']))).toEqual(['queued'])
})

it('omits a receipt that no expense references', async () => {
  expect(listUnsentReceipts(await openStores([]))).toEqual([])
})

it('omits a receipt that has uploaded', async () => {
  const stores = await openStores(['receipt-1'])

  stores.receiptStore.setStatus('receipt-1', 'uploaded')

  expect(listUnsentReceipts(stores)).toEqual([])
})
