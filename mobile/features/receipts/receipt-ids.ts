import { MAX_RECEIPT_COUNT } from '@/features/rules/limits'

/** An entry, or the values of its form. */
export type ReceiptOwner = { kind: 'time' } | { kind: 'expense'; receiptIds: readonly string[] }

export function collectReceiptIds(owners: readonly ReceiptOwner[]): Set<string> {
  return new Set(owners.flatMap((owner) => (owner.kind === 'expense' ? owner.receiptIds : [])))
}

/** Returns `ids` with `id` at `index`, or unchanged if it is full or already includes `id`. */
export function insertReceiptId(ids: string[], id: string, index: number): string[] {
  if (ids.length >= MAX_RECEIPT_COUNT || ids.includes(id)) return ids
  return [...ids.slice(0, index), id, ...ids.slice(index)]
}
