import type { ApiClient, EntryInput } from '@tenths/api-client'
import type { Clock } from '@/lib/clock'
import type { SyncInternals } from './sync-stores'

/** The dependencies that the steps of one sync run share. */
export interface SyncContext extends SyncInternals {
  api: ApiClient
  clock: Clock
  isReleaseDeferred: (entry: EntryInput) => boolean
  reportError: (error: Error) => void
  /** The server's epoch at the start of the run. */
  syncEpoch: string
}
