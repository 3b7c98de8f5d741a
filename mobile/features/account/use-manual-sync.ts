import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { ARCHIVE_QUERY_KEY } from '@/features/entries/archive/archived-entries'
import { useAccount } from './account-context'

interface ManualSync {
  /** False during a background sync, which is too frequent and brief to show. */
  isSyncing: boolean
  /** Also fetches the archived entries again. */
  requestSync(): Promise<void>
}

/** The sync that pull to refresh and Sync now request. */
export function useManualSync(): ManualSync {
  const { activityQueue, syncEngine } = useAccount()
  const queryClient = useQueryClient()
  const [isSyncing, setIsSyncing] = useState(false)

  async function requestSync(): Promise<void> {
    activityQueue.recordEvent('sync_requested')
    setIsSyncing(true)
    await Promise.all([
      syncEngine.requestSync(),
      queryClient.invalidateQueries({ queryKey: ARCHIVE_QUERY_KEY }),
    ])
    setIsSyncing(false)
  }

  return { isSyncing, requestSync }
}
