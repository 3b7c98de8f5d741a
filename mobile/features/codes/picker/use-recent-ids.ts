import { useState } from 'react'
import { useAccount } from '@/features/account/account-context'
import { listRecentIds } from '../recent-codes'

/** Exceeds the number of matters that a user typically bills in one day. */
export const MAX_RECENT_COUNT = 8

/** Reads the order once, so that a sync does not move rows while the user chooses. */
export function useRecentIds(field: 'clientId' | 'matterId'): string[] {
  const { entryStore, timerStore } = useAccount()
  const [recentIds] = useState(() =>
    listRecentIds(field, entryStore.getSnapshot(), timerStore.getSnapshot()),
  )
  return recentIds
}
