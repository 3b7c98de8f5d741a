import type { SyncStatus } from '@/features/sync/sync-status'

export type SyncProblem = 'unauthorized' | 'licence' | 'offline' | 'failed'

/** Returns the highest-priority problem. Those that persist after reconnecting rank first. */
export function getSyncProblem(status: SyncStatus): SyncProblem | null {
  if (status.needsSignIn) return 'unauthorized'
  if (status.isLicenceLapsed) return 'licence'
  if (status.isOffline) return 'offline'
  return status.hasFailed ? 'failed' : null
}
