import type { FirmSettings } from '@tenths/api-client'
import type { LocalEntry } from '@/features/sync/local-entry'
import { getEntryText } from './entry-text'
import { checkUdf, listUdfDefs } from './udf-rules'

/** Whether `entry` is released, or queued for release. */
export function isEntryLocked(entry: LocalEntry): boolean {
  return entry.status === 'released' || entry.isQueued
}

/** Whether `entry` can be deleted, continued or split. */
export function isEditableDraft(entry: LocalEntry): boolean {
  return entry.status === 'draft' && entry.isEditable
}

/** Whether a draft lacks a value that the firm requires. It does not read the code lists. */
export function isDraftIncomplete(entry: LocalEntry, firm: FirmSettings): boolean {
  if (!isEditableDraft(entry)) return false
  const requiredValues =
    entry.kind === 'time'
      ? [entry.durationMinutes]
      : [entry.expenseCodeId, Number(entry.quantity), Number(entry.unitRate)]

  return (
    ![entry.clientId, entry.matterId, ...requiredValues].every(Boolean) ||
    (firm.narrativeRequired && getEntryText(entry).trim() === '') ||
    listUdfDefs(firm, entry.kind).some(
      (udfDef) => checkUdf(udfDef, entry.udf)?.reason === 'required',
    )
  )
}

/** A queued entry is no longer an editable draft, and is not released until the server confirms it. */
export function getDisplayStatus(entry: LocalEntry): LocalEntry['status'] | 'queued' {
  return entry.isQueued ? 'queued' : entry.status
}
