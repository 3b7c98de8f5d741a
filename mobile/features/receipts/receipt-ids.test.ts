import { insertReceiptId } from './receipt-ids'

it('does not insert an id twice', () => {
  expect(insertReceiptId(['receipt-1'], 'receipt-1', 0)).toEqual(['receipt-1'])
})

it('does not insert an eleventh id', () => {
  const ids = Array.from({ length: 10 }, (_, index) => `receipt-${index}`)

  expect(insertReceiptId(ids, 'removed-receipt', 0)).toEqual(ids)
})
