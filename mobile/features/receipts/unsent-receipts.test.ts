import { openReceiptStores } from '@/test/open-receipt-stores'
import { listUnsentReceipts } from './unsent-receipts'

it('lists the queued receipt of an expense', async () => {
  expect(listUnsentReceipts(await openReceiptStores(['receipt-1']))).toEqual(['queued'])
})

it('omits a receipt that no expense references', async () => {
  expect(listUnsentReceipts(await openReceiptStores([]))).toEqual([])
})

it('omits a receipt that has uploaded', async () => {
  const stores = await openReceiptStores(['receipt-1'])

  stores.receiptStore.setStatus('receipt-1', 'uploaded')

  expect(listUnsentReceipts(stores)).toEqual([])
})
