import type { EntryInput, Violation } from '@tenths/api-client'
import { findReleaseViolations } from '@/features/rules/check-release'
import { hasForeignCurrency } from '@/features/rules/currency-labels'
import { getEntryMinutes, isOverDayLimit, sumDayMinutes } from '@/features/rules/day-totals'
import { getEntryText } from '@/features/rules/entry-text'
import { checkDayLimit, checkMinimumDuration } from '@/features/rules/time-rules'
import { buildEntry } from './build-entry'
import type { FormContext } from './form-context'
import type { FormValues } from './form-values'
import { findInputViolations } from './input-rules'

export type SubmitAction = 'save' | 'release'

const GUIDELINE_CODE_FIELDS = ['taskId', 'activityCodeId']

/** Returns the total of `entry.date`, drafts included, once `entry` replaces its stored version. */
export function calculateDayMinutes(entry: EntryInput, entries: readonly EntryInput[]): number {
  const otherEntries = entries.filter((other) => other.id !== entry.id)
  return sumDayMinutes(otherEntries, entry.date) + getEntryMinutes(entry)
}

/** Returns what blocks `action`. An incomplete draft can be saved; unparsable input cannot. */
export function findBlockingViolations(
  values: FormValues,
  action: SubmitAction,
  context: FormContext,
): Violation[] {
  const entry = buildEntry(values, context)
  return keepFirstPerField([
    checkCurrency(values, context),
    ...findInputViolations(values, entry),
    checkTypedMinimum(values, entry, context),
    checkRaisedDayTotal(entry, action, context),
    ...(action === 'release' ? findReleaseViolations(entry, context) : []),
  ])
}

/**
 * Returns the violations to show beside the fields. Until `showsMissingValues`, a field that the
 * user has not reached is not an error; a client's guidelines apply once there is a narrative.
 */
export function findVisibleViolations(
  values: FormValues,
  showsMissingValues: boolean,
  context: FormContext,
): Violation[] {
  const entry = buildEntry(values, context)
  const hasText = getEntryText(entry) !== ''
  const releaseViolations = findReleaseViolations(entry, context).filter(({ field, reason }) => {
    if (showsMissingValues) return true
    if (reason === 'required') return hasText && GUIDELINE_CODE_FIELDS.includes(field)
    return reason !== 'too_short' || hasText
  })
  return keepFirstPerField([
    ...findBlockingViolations(values, 'save', context),
    ...releaseViolations,
  ])
}

function checkCurrency(
  values: FormValues,
  { firm, currencySymbol }: FormContext,
): Violation | null {
  return values.kind === 'expense' &&
    hasForeignCurrency(values.unitRate, firm.currency, currencySymbol)
    ? { field: 'unitRate', reason: 'not_allowed' }
    : null
}

function checkTypedMinimum(
  values: FormValues,
  entry: EntryInput,
  { firm }: FormContext,
): Violation | null {
  const minutes = getEntryMinutes(entry)
  const isTyped = values.kind === 'time' && values.duration.source !== 'stored'
  return isTyped && minutes > 0 ? checkMinimumDuration(minutes, firm) : null
}

function checkRaisedDayTotal(
  entry: EntryInput,
  action: SubmitAction,
  { entries, firm }: FormContext,
): Violation | null {
  const storedMinutes = sumDayMinutes(entries, entry.date)
  // On a day that is already over the limit only the release rule applies, which ignores drafts.
  if (action === 'release' && isOverDayLimit(storedMinutes, firm)) return null
  const dayMinutes = calculateDayMinutes(entry, entries)
  return dayMinutes > storedMinutes ? checkDayLimit(dayMinutes, firm) : null
}

function keepFirstPerField(candidates: readonly (Violation | null)[]): Violation[] {
  const violations = candidates.filter((violation) => violation !== null)
  return violations.filter(
    (violation) => violations.find(({ field }) => field === violation.field) === violation,
  )
}
