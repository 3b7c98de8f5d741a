export const MAX_RECEIPT_COUNT = 10

/** An entry, or the values of its form. */
export type ReceiptOwner = { kind: 'time' } | { kind: 'expense'; receiptIds: readonly string[] }

export function collectReceiptIds(owners: readonly ReceiptOwner[]): Set<string> {
  return new Set(owners.flatMap((owner) => (owner.kind === 'expense' ? owner.receiptIds : [])))
}
