import type { Abbreviation, TimeEntryInput } from '@tenths/api-client'
import { buildCodeLabels, pickMatterLabels } from '@/features/codes/code-labels'
import { findUsableTaskId } from '@/features/codes/code-selection'
import { expandFinalAbbreviation } from '@/features/rules/abbreviations'
import { isBillable } from '@/features/rules/billable'
import { isEditableDraft } from '@/features/rules/entry-state'
import { isCopiedText } from '@/features/rules/entry-text'
import { roundTimerSeconds } from '@/features/rules/hours'
import { suggestValues, type SuggestionContext } from '@/features/rules/last-used'
import { MAX_TEXT_LENGTH } from '@/features/rules/limits'
import { getUnroundedSeconds } from '@/features/rules/round-entry'
import { countCodePoints } from '@/features/rules/storable-text'
import type { EntryEdit } from '@/features/sync/entry-store'
import type { LocalEntry, LocalTimeEntry } from '@/features/sync/local-entry'
import type { LocalTimer } from '@/features/sync/timer-store'
import { clampSeconds } from './elapsed-time'

/** Expands an abbreviation that ends the note, unless the result would exceed `MAX_TEXT_LENGTH`. */
export function expandNote(
  timer: LocalTimer,
  abbreviations: readonly Abbreviation[],
  entries: readonly LocalEntry[],
): LocalTimer {
  if (isCopiedText(timer.note, entries)) return timer
  const note = expandFinalAbbreviation('', timer.note, abbreviations)
  return countCodePoints(note) <= MAX_TEXT_LENGTH ? { ...timer, note } : timer
}

function appendNote(narrative: string, note: string): string {
  const parts = [narrative.trim(), note.trim()].filter(Boolean)
  return [...new Set(parts)].join(/[.;]\s*$/.test(narrative) ? ' ' : '; ')
}

/**
 * Returns `entry` if Stop can add the timer's time and note to it. Otherwise it was released, deleted
 * or is in conflict, or the note does not fit, and the time becomes a new draft.
 */
export function getContinuableDraft(
  timer: LocalTimer,
  entry: LocalEntry | undefined,
): LocalTimeEntry | undefined {
  if (entry?.kind !== 'time' || !isEditableDraft(entry)) return undefined
  const narrativeLength = countCodePoints(appendNote(entry.narrative, timer.note))
  return narrativeLength <= MAX_TEXT_LENGTH ? entry : undefined
}

/** Adds a stopped timer to `draft`. The sum of the unrounded times is rounded once. */
export function buildContinuedDraft(
  stoppedTimer: LocalTimer,
  draft: LocalTimeEntry,
  { firm, codes }: Pick<SuggestionContext, 'firm' | 'codes'>,
): EntryEdit {
  const seconds = clampSeconds(getUnroundedSeconds(draft) + stoppedTimer.accumulatedSeconds)
  const entry: TimeEntryInput = {
    ...draft,
    unroundedSeconds: seconds,
    durationMinutes: roundTimerSeconds(seconds, firm, codes.getClient(draft.clientId)),
    narrative: appendNote(draft.narrative, stoppedTimer.note),
    // This write alone makes the timer count as stopped, so its time cannot be added twice.
    timerId: stoppedTimer.id,
  }
  return { entry, labels: draft.labels, baseVersion: draft.baseVersion }
}

/** Converts a stopped timer to a draft, filled in so that it can be released without editing. */
export function buildNewDraft(stoppedTimer: LocalTimer, context: SuggestionContext): EntryEdit {
  const { firm, codes } = context
  const { id, date, clientId, matterId, accumulatedSeconds } = stoppedTimer
  const matter = codes.getMatter(matterId)
  const activity = codes.getActivityCode(stoppedTimer.activityCodeId)
  const suggested = suggestValues({ kind: 'time', matterId }, context)
  const entry: TimeEntryInput = {
    kind: 'time',
    id,
    timerId: id,
    date,
    clientId,
    matterId,
    taskId: findUsableTaskId([stoppedTimer.taskId, suggested.taskId], matter, codes),
    activityCodeId: activity?.open ? activity.id : suggested.activityCodeId,
    udf: suggested.udf,
    unroundedSeconds: accumulatedSeconds,
    durationMinutes: roundTimerSeconds(accumulatedSeconds, firm, codes.getClient(clientId)),
    billable: isBillable(stoppedTimer, codes),
    narrative: stoppedTimer.note.trim(),
  }
  const labels = { ...pickMatterLabels(stoppedTimer.labels), ...buildCodeLabels(entry, codes) }
  return { entry, labels, baseVersion: 0 }
}
