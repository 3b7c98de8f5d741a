import type { Client, EntryInput, TimeEntryInput, WarningType } from '@tenths/api-client'
import { calculateAmount } from './amounts'
import { getEntryText } from './entry-text'
import { findNarrativeTasks, type NarrativeTask } from './narrative-tasks'
import { normalizeText } from './phrases'
import { hasTravelAndWork, isClerical, isMissingSubject, isTravel, isVague } from './task-wording'

const BLOCK_BILLING_THRESHOLD_MINUTES = 30
const WARNINGS_WITHOUT_GUIDELINES: readonly WarningType[] = ['likely_duplicate']

/** Returns what `client` is likely to object to in `entry`. A warning never blocks a release. */
export function findWarnings(
  entry: EntryInput,
  client: Client | undefined,
  entries: readonly EntryInput[],
): WarningType[] {
  const warnings = entry.kind === 'time' ? findNarrativeWarnings(entry) : []
  if (entries.some((other) => isLikelyDuplicate(entry, other))) warnings.push('likely_duplicate')

  const enabledWarnings = client?.guidelines?.enabledWarnings ?? WARNINGS_WITHOUT_GUIDELINES
  return warnings.filter((warning) => enabledWarnings.includes(warning))
}

function findNarrativeWarnings({
  narrative,
  durationMinutes,
  billable,
}: TimeEntryInput): WarningType[] {
  const minutes = durationMinutes ?? 0
  const tasks = findNarrativeTasks(narrative, durationMinutes ?? Infinity)
  const texts = tasks.map((task) => task.text)
  const hasCombinedTasks = tasks.length > 1 && !isItemised(tasks, minutes) && !texts.every(isTravel)
  const hasCombinedTravel = hasCombinedTasks && texts.some(isTravel)
  const warnings: WarningType[] = []

  // A split resolves both warnings, so only the more specific one is returned.
  if (hasCombinedTravel || texts.some(hasTravelAndWork)) {
    warnings.push('travel_combined')
  } else if (hasCombinedTasks && minutes > BLOCK_BILLING_THRESHOLD_MINUTES) {
    warnings.push('block_billing')
  }
  if (texts.some(isMissingSubject)) warnings.push('missing_subject')
  if (texts.some(isVague)) warnings.push('vague_wording')
  if (billable && texts.some(isClerical)) warnings.push('clerical_work')
  return warnings
}

function isItemised(tasks: readonly NarrativeTask[], minutes: number): boolean {
  return (
    tasks.every((task) => task.itemisedMinutes !== null) &&
    tasks.reduce((total, task) => total + (task.itemisedMinutes ?? 0), 0) === minutes
  )
}

function isLikelyDuplicate(entry: EntryInput, other: EntryInput): boolean {
  if (other.id === entry.id || other.kind !== entry.kind || other.date !== entry.date) return false
  if (entry.matterId === null || other.matterId !== entry.matterId) return false
  const text = normalizeText(getEntryText(entry))
  return (
    text !== '' &&
    text === normalizeText(getEntryText(other)) &&
    getBilledValue(entry) === getBilledValue(other)
  )
}

function getBilledValue(entry: EntryInput): number | string | null {
  return entry.kind === 'time'
    ? entry.durationMinutes
    : calculateAmount(entry.quantity, entry.unitRate)
}
