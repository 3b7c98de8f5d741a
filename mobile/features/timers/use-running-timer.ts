import { useTimers } from '@/features/account/account-hooks'
import type { LocalTimer } from '@/features/sync/timer-store'

export function useRunningTimer(): LocalTimer | undefined {
  return useTimers().find(({ state }) => state === 'running')
}
