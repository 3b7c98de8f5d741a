import { useAccount } from '@/features/account/account-context'
import { useSyncStatus } from '@/features/account/account-hooks'
import { useUnsentReceipts } from '@/features/receipts/use-unsent-receipts'
import { listUnsyncedWork, type UnsyncedWork } from './unsynced-work'

export function useUnsyncedWork(): UnsyncedWork {
  return listUnsyncedWork({
    status: useSyncStatus(),
    unsentReceiptCount: useUnsentReceipts().length,
    // No subscription is needed: an editor cannot be typed in while a warning is shown.
    unsavedFormCount: useAccount().unsavedFormStore.listForms().length,
  })
}
