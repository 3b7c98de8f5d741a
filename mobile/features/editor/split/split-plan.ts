import type { EntryInput, TimeEntryInput, Violation } from '@tenths/api-client'
import { secondsInMinute } from 'date-fns/constants'
import { endsWithWord } from '@/features/rules/abbreviations'
import { isBillableOnOtherMatter } from '@/features/rules/billable'
import { getEntryMinutes, sumDayMinutes, sumMinutes } from '@/features/rules/day-totals'
import { divideSeconds } from '@/features/rules/divide-seconds'
import { getRoundingMinutes, roundUpSeconds } from '@/features/rules/hours'
import { findNarrativeTasks, type NarrativeTask } from '@/features/rules/narrative-tasks'
import { getUnroundedSeconds } from '@/features/rules/round-entry'
import { checkDayLimit, checkMinimumDuration } from '@/features/rules/time-rules'
import { buildEntry } from '../form/build-entry'
import { changeClientOrMatter } from '../form/code-changes'
import { resolveDuration } from '../form/duration-input'
import type { FormContext } from '../form/form-context'
import { convertToTimeValues, type TimeFormValues } from '../form/form-values'
import { findInputViolations } from '../form/input-rules'
import { copyValues } from '../form/new-values'

export const MIN_PART_COUNT = 2
export const MAX_PART_COUNT = 20

export interface SplitContext extends FormContext {
  original: TimeEntryInput
  createId: () => string
}

export interface PlannedPart {
  values: TimeFormValues
  entry: EntryInput
  violations: Violation[]
}

/** Proposes one part for each task in the narrative, or else two halves. The first keeps the id. */
export function proposeParts(context: SplitContext): TimeFormValues[] {
  const values = convertToTimeValues(context.original)
  const tasks = findEntryTasks(context.original)
  if (tasks.length < MIN_PART_COUNT || tasks.length > MAX_PART_COUNT) {
    return divideHoursEvenly([values, copyValues(values, context.createId())], context)
  }

  const parts = tasks.map(({ text }, index) => ({
    ...(index === 0 ? values : copyValues(values, context.createId())),
    narrative: text.charAt(0).toUpperCase() + text.slice(1),
  }))
  const weights = tasks.map((task) => task.itemisedMinutes ?? 0)
  return weights.includes(0)
    ? divideHoursEvenly(parts, context)
    : assignHours(parts, getUnroundedSeconds(context.original), weights, context)
}

export function divideHoursEvenly(
  parts: readonly TimeFormValues[],
  context: SplitContext,
): TimeFormValues[] {
  const weights = parts.map(() => 1)
  return assignHours(parts, getUnroundedSeconds(context.original), weights, context)
}

/** Adds a copy of the last part, which takes half of its time. */
export function addPart(parts: readonly TimeFormValues[], context: SplitContext): TimeFormValues[] {
  const halves = parts.slice(-1).flatMap((part) => [part, copyValues(part, context.createId())])
  const remainingSeconds = calculateRemainingSeconds(parts, context)
  return [...parts.slice(0, -1), ...assignHours(halves, remainingSeconds, [1, 1], context)]
}

/** Applies a picked matter to `part`, as the editor would apply it to `original`. */
export function changePartMatter(
  part: TimeFormValues,
  matterId: string | null,
  { original, ...context }: SplitContext,
): TimeFormValues {
  // As the newest entry on its matter, `original` would make the user's values count as suggested.
  const entries = context.entries.filter(({ id }) => id !== original.id)
  return {
    ...changeClientOrMatter(part, { matterId }, { ...context, entries }),
    // A part has no Billable switch, so only `original` holds the user's choice.
    billable: isBillableOnOtherMatter(original, context.codes),
  }
}

/** Builds each part's entry. The last takes the time that is left, so the total is always exact. */
export function planSplit(parts: readonly TimeFormValues[], context: SplitContext): PlannedPart[] {
  const partContext = omitCopiedAbbreviations(context)
  const drafts = parts
    .map((part, index) =>
      index === parts.length - 1 ? assignRemainder(part, parts, context) : part,
    )
    .map((values) => ({ values, entry: buildEntry(values, partContext) }))
  const dayLimitViolation = checkRoundedTotal(
    drafts.map(({ entry }) => entry),
    context,
  )

  return drafts.map(({ values, entry }) => {
    const minutes = getEntryMinutes(entry)
    const hoursViolation: Violation | null =
      minutes === 0
        ? { field: 'durationMinutes', reason: 'required' }
        : (checkMinimumDuration(minutes, context.firm) ?? dayLimitViolation)
    const violations = [...findInputViolations(values, entry), hoursViolation]
    return { values, entry, violations: violations.filter((violation) => violation !== null) }
  })
}

function findEntryTasks(entry: TimeEntryInput): NarrativeTask[] {
  return findNarrativeTasks(entry.narrative, getEntryMinutes(entry))
}

/** Omits each shortcut that ends a task of `original`, because a part gets it without typing. */
function omitCopiedAbbreviations(context: SplitContext): SplitContext {
  const tasks = findEntryTasks(context.original)
  const abbreviations = context.abbreviations.filter(
    ({ shortcut }) => !tasks.some(({ text }) => endsWithWord(text, shortcut)),
  )
  return { ...context, abbreviations }
}

function assignHours(
  parts: readonly TimeFormValues[],
  totalSeconds: number,
  weights: readonly number[],
  { firm, codes, original }: SplitContext,
): TimeFormValues[] {
  const roundingMinutes = getRoundingMinutes(firm, codes.getClient(original.clientId))
  const seconds = divideSeconds(totalSeconds, weights, roundingMinutes)
  return parts.map((part, index) => {
    const minutes = (seconds[index] ?? 0) / secondsInMinute
    return { ...part, duration: { source: 'text', text: minutes === 0 ? '' : `${minutes} min` } }
  })
}

function calculateRemainingSeconds(
  parts: readonly TimeFormValues[],
  context: SplitContext,
): number {
  const assignedSeconds = parts
    .slice(0, -1)
    .reduce((total, part) => total + getUnroundedSeconds(resolveDuration(part, context)), 0)
  return Math.max(getUnroundedSeconds(context.original) - assignedSeconds, 0)
}

function assignRemainder(
  part: TimeFormValues,
  parts: readonly TimeFormValues[],
  context: SplitContext,
): TimeFormValues {
  const unroundedSeconds = calculateRemainingSeconds(parts, context)
  const roundingMinutes = getRoundingMinutes(context.firm, context.codes.getClient(part.clientId))
  const durationMinutes = roundUpSeconds(unroundedSeconds, roundingMinutes)
  return { ...part, duration: { source: 'stored', durationMinutes, unroundedSeconds } }
}

// Rounding each part up can raise the day's total.
function checkRoundedTotal(
  drafts: readonly EntryInput[],
  { original, entries, firm }: SplitContext,
): Violation | null {
  const addedMinutes = sumMinutes(drafts) - getEntryMinutes(original)
  return addedMinutes > 0
    ? checkDayLimit(sumDayMinutes(entries, original.date) + addedMinutes, firm)
    : null
}
