import { isReleasable, type ReleaseCheck } from '@/features/rules/check-release'
import { isContinuedByTimer, isFromLongTimer } from '@/features/rules/entry-state'
import type { LocalTimer } from '@/features/sync/timer-store'
import { calculateTotals } from '../entry-totals'

export interface ReleaseSummary {
  /** Those that need review come first, so that a long list cannot hide them. */
  validChecks: ReleaseCheck[]
  invalidChecks: ReleaseCheck[]
  /** The totals cover `validChecks` only. */
  totalMinutes: number
  expenseAmount: string
}

export function summarizeRelease(
  checks: readonly ReleaseCheck[],
  timers: readonly LocalTimer[],
): ReleaseSummary {
  const validChecks = checks.filter(isReleasable)
  const totals = calculateTotals(validChecks.map((check) => check.entry))
  return {
    validChecks: [
      ...validChecks.filter((check) => needsReview(check, timers)),
      ...validChecks.filter((check) => !needsReview(check, timers)),
    ],
    invalidChecks: checks.filter((check) => !isReleasable(check)),
    totalMinutes: totals.billableMinutes + totals.nonBillableMinutes,
    expenseAmount: totals.expenseAmount,
  }
}

function needsReview(check: ReleaseCheck, timers: readonly LocalTimer[]): boolean {
  return (
    check.warnings.length > 0 ||
    check.previousMinutes !== null ||
    isFromLongTimer(check.entry) ||
    isContinuedByTimer(check.entry, timers)
  )
}
