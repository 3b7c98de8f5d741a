import isDeepEqual from 'fast-deep-equal'
import { useMemo } from 'react'
import { useAccount } from '@/features/account/account-context'
import { deriveObservable } from '@/lib/observable'
import { useObservable } from '@/lib/use-observable'
import type { ReceiptStatus } from './receipt-status'
import { listUnsentReceipts } from './unsent-receipts'

export function useUnsentReceipts(): ReceiptStatus[] {
  const account = useAccount()
  const statuses = useMemo(() => {
    const sources = [account.entryStore.revision, account.receiptStore]
    return deriveObservable(sources, () => listUnsentReceipts(account), isDeepEqual)
  }, [account])
  return useObservable(statuses)
}
