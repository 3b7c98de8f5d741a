import { useState } from 'react'
import { useAccount } from '@/features/account/account-context'
import { ARCHIVE_QUERY_KEY } from './archive/archived-entries'

interface PullToRefresh {
  isRefreshing: boolean
  refreshEntries(): Promise<void>
}

/** Tracks only a sync that the user requested, so that a background sync shows no spinner. */
export function usePullToRefresh(): PullToRefresh {
  const { activityQueue, queryClient, syncEngine } = useAccount()
  const [isRefreshing, setIsRefreshing] = useState(false)

  async function refreshEntries(): Promise<void> {
    activityQueue.recordEvent('sync_requested')
    setIsRefreshing(true)
    await Promise.all([
      syncEngine.requestSync(),
      queryClient.invalidateQueries({ queryKey: ARCHIVE_QUERY_KEY }),
    ])
    setIsRefreshing(false)
  }

  return { isRefreshing, refreshEntries }
}
