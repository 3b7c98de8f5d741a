import type { EntryRecord } from './entry-record'
import { deriveLocalEntry } from './local-entry'

/**
 * Turns an unsent release into a save of the same content. Returns any other `record` unchanged,
 * because the server may have applied a release that it has not acknowledged.
 */
export function withdrawRelease(record: EntryRecord): EntryRecord {
  if (!record.localChange || !deriveLocalEntry(record)?.canWithdrawRelease) return record
  return { ...record, localChange: { ...record.localChange, action: 'save', warnings: undefined } }
}
