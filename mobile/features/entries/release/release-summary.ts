import type { ReleaseCheck } from '@/features/rules/check-release'
import { isFromLongTimer } from '@/features/rules/entry-state'
import { calculateTotals } from '../entry-totals'

export interface ReleaseSummary {
  /** Those that need review come first, so that a long list cannot hide them. */
  validChecks: ReleaseCheck[]
  invalidChecks: ReleaseCheck[]
  /** The totals cover `validChecks` only. */
  totalMinutes: number
  expenseAmount: string
}

export function summarizeRelease(checks: readonly ReleaseCheck[]): ReleaseSummary {
  const validChecks = checks.filter((check) => check.violations.length === 0)
  const totals = calculateTotals(validChecks.map((check) => check.entry))
  return {
    validChecks: [
      ...validChecks.filter(needsReview),
      ...validChecks.filter((check) => !needsReview(check)),
    ],
    invalidChecks: checks.filter((check) => check.violations.length > 0),
    totalMinutes: totals.billableMinutes + totals.nonBillableMinutes,
    expenseAmount: totals.expenseAmount,
  }
}

function needsReview(check: ReleaseCheck): boolean {
  return check.warnings.length > 0 || check.previousMinutes !== null || isFromLongTimer(check.entry)
}
