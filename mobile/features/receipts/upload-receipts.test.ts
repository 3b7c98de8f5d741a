import { ApiRefusalError, createApiClient } from '@tenths/api-client'
import { createMemoryStorage } from '@/test/memory-storage'
import { openReceiptStores } from '@/test/open-receipt-stores'
import { openReceiptStore } from './receipt-store'
import { uploadReceipts } from './upload-receipts'

/** Stores an expense with `receipt-1`, whose upload gets `response`. */
async function createUploadContext(response: Response) {
  const stores = await openReceiptStores(['receipt-1'])
  const api = createApiClient({ baseUrl: 'https://api.tenths.test', fetch: async () => response })
  return { ...stores, api, onSettled: jest.fn() }
}

it.each([
  [401, 'unauthorized'],
  [403, 'licence'],
])('keeps a receipt for a retry after a %i with the reason %s', async (status, reason) => {
  const context = await createUploadContext(Response.json({ reason, message: '' }, { status }))

  await expect(uploadReceipts(context)).rejects.toThrow(ApiRefusalError)

  expect(context.receiptStore.getSnapshot().get('receipt-1')).toBe('delayed')
})

it('does not send a refused receipt again', async () => {
  const context = await createUploadContext(new Response(null, { status: 204 }))
  context.receiptStore.setStatus('receipt-1', 'tooLarge')

  await uploadReceipts(context)

  expect(context.receiptStore.getSnapshot().get('receipt-1')).toBe('tooLarge')
})

it('marks a receipt unreadable if the app was killed while its photo was encoded', async () => {
  const context = await createUploadContext(new Response(null, { status: 204 }))
  const storage = createMemoryStorage()
  const storeBeforeKill = await openReceiptStore(storage)
  await new Promise<void>((onEncodingStart) => {
    void storeBeforeKill.addReceipt('receipt-1', () => new Promise(() => onEncodingStart()))
  })
  const receiptStore = await openReceiptStore(storage)

  await uploadReceipts({ ...context, receiptStore })

  expect(receiptStore.getSnapshot().get('receipt-1')).toBe('unreadable')
})
