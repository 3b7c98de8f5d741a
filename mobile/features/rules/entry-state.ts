import { hoursToMinutes } from 'date-fns/hoursToMinutes'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { LocalTimer } from '@/features/sync/timer-store'
import { getEntryMinutes } from './day-totals'
import type { ReleaseContext } from './release-context'
import { validateRelease } from './validate-release'

export const LONG_TIMER_HOURS = 4

/** The settings and codes that determine which values an entry requires. */
export type RequirementContext = Pick<ReleaseContext, 'firm' | 'codes' | 'receiptsEnabled'>

/** Whether `entry` is released, or queued for release. */
export function isEntryLocked(entry: LocalEntry): boolean {
  return entry.status === 'released' || entry.isQueued
}

/** Whether `entry` can be deleted, continued or released from a list. */
export function isEditableDraft(entry: LocalEntry): boolean {
  return entry.status === 'draft' && entry.isEditable
}

/** Whether a draft lacks a required value. A client's requirements apply once its code is loaded. */
export function isDraftIncomplete(entry: LocalEntry, context: RequirementContext): boolean {
  if (!isEditableDraft(entry)) return false
  const violations = validateRelease(entry, { ...context, otherMinutes: 0, wasRejected: false })
  return violations.some((violation) => violation.reason === 'required')
}

export function isFromLongTimer(entry: LocalEntry): boolean {
  const hasTimer = entry.kind === 'time' && entry.timerId !== null
  return hasTimer && getEntryMinutes(entry) > hoursToMinutes(LONG_TIMER_HOURS)
}

export function isContinuedByTimer(entry: LocalEntry, timers: readonly LocalTimer[]): boolean {
  return timers.some((timer) => timer.continuedEntryId === entry.id)
}

/** A queued entry is no longer an editable draft, and is not released until the server confirms it. */
export function getDisplayStatus(entry: LocalEntry): LocalEntry['status'] | 'queued' {
  return entry.isQueued ? 'queued' : entry.status
}
