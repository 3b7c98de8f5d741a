import { collectReceiptIds, type ReceiptOwner } from './receipt-ids'

const REFUSALS = ['tooLarge', 'unreadable', 'notAccepted'] as const

export type ReceiptRefusal = (typeof REFUSALS)[number]

/** The state of a receipt on the phone. `delayed` is `queued` after a failure that is retried. */
export type ReceiptStatus = 'preparing' | 'queued' | 'delayed' | 'uploaded' | ReceiptRefusal

export type ReceiptStatuses = ReadonlyMap<string, ReceiptStatus>

export function isRefused(status: ReceiptStatus | undefined): status is ReceiptRefusal {
  return REFUSALS.some((refusal) => refusal === status)
}

/** Returns whether the server has neither accepted nor refused the receipt. */
export function isPending(status: ReceiptStatus | undefined): boolean {
  return status === 'preparing' || status === 'queued' || status === 'delayed'
}

export function hasRefusedReceipt(owner: ReceiptOwner, statuses: ReceiptStatuses): boolean {
  return [...collectReceiptIds([owner])].some((id) => isRefused(statuses.get(id)))
}
