import { useFirmSettings } from '@/features/account/account-hooks'
import { checkLockDate } from '@/features/rules/validate-release'
import type { WorkDate } from '@/lib/work-date'

/** Returns whether the firm's `lockDate` prevents the release of a new entry on `date`. */
export function useIsDateLocked(date: WorkDate): boolean {
  return checkLockDate(date, { firm: useFirmSettings(), wasRejected: false }) !== null
}
