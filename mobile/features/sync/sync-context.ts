import type { ApiClient, EntryInput } from '@tenths/api-client'
import type { Clock } from '@/lib/clock'
import type { SyncInternals } from './sync-stores'

/** What each step of one sync run works with. */
export interface SyncContext extends SyncInternals {
  api: ApiClient
  clock: Clock
  isReleaseDeferred: (entry: EntryInput) => boolean
  reportError: (error: Error) => void
  /** The server's epoch at the start of the run. */
  syncEpoch: string
}
