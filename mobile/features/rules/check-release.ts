import type { EntryInput, FirmSettings, Violation, WarningType } from '@tenths/api-client'
import type { CodeLookup } from '@/features/codes/code-lookup'
import { hasRefusedReceipt, type ReceiptStatuses } from '@/features/receipts/receipt-status'
import type { LocalEntry } from '@/features/sync/local-entry'
import { groupByDate } from '@/lib/group-by-date'
import { getEntryMinutes, sumDayMinutes } from './day-totals'
import { isEntryLocked } from './entry-state'
import { roundEntryMinutes } from './round-entry'
import { validateRelease } from './validate-release'
import { findWarnings } from './warnings'

/** The data on the phone that an entry is checked against. */
export interface RuleContext {
  firm: FirmSettings
  receiptsEnabled: boolean
  receiptStatuses: ReceiptStatuses
  codes: CodeLookup
  entries: readonly LocalEntry[]
}

export interface ReleaseCheck {
  /** The entry as it would be released: rounded with the unit that applies now. */
  entry: LocalEntry
  /** The stored duration if rounding changed it, which the user has to be shown; otherwise null. */
  previousMinutes: number | null
  violations: Violation[]
  warnings: WarningType[]
}

/** Warnings do not block a release. */
export function isReleasable(check: ReleaseCheck): boolean {
  return check.violations.length === 0
}

/**
 * Applies the release rules. Only released and queued hours, and those of `releasedTogether`, count
 * towards the day's limit, so that a draft over the limit does not block the other entries.
 */
export function findReleaseViolations(
  entry: EntryInput,
  { entries, receiptStatuses, ...context }: RuleContext,
  releasedTogether: readonly EntryInput[] = [],
): Violation[] {
  const lockedEntries = entries.filter((other) => other.id !== entry.id && isEntryLocked(other))
  const violations = validateRelease(entry, {
    ...context,
    otherMinutes: sumDayMinutes([...lockedEntries, ...releasedTogether], entry.date),
    wasRejected: entries.some((other) => other.id === entry.id && other.wasRejected),
  })
  return hasRefusedReceipt(entry, receiptStatuses)
    ? [...violations, { field: 'receiptIds', reason: 'invalid' }]
    : violations
}

/** Checks `candidates` in order for release as one batch. Those that are not editable are omitted. */
export function checkReleases(
  candidates: readonly LocalEntry[],
  context: RuleContext,
): ReleaseCheck[] {
  const { firm, codes } = context
  const entriesByDate = groupByDate(context.entries)
  const checks: ReleaseCheck[] = []
  const validEntries: LocalEntry[] = []

  for (const stored of candidates.filter((candidate) => candidate.isEditable)) {
    const entry =
      stored.kind === 'time'
        ? { ...stored, durationMinutes: roundEntryMinutes(stored, firm, codes) }
        : stored
    const storedMinutes = getEntryMinutes(stored)
    // No rule or warning compares entries of different dates.
    const entries = entriesByDate.get(entry.date) ?? []
    const check: ReleaseCheck = {
      entry,
      previousMinutes: storedMinutes === getEntryMinutes(entry) ? null : storedMinutes,
      violations: findReleaseViolations(entry, { ...context, entries }, validEntries),
      warnings: findWarnings(entry, codes.getClient(entry.clientId), entries),
    }
    checks.push(check)
    if (isReleasable(check)) validEntries.push(entry)
  }
  return checks
}
