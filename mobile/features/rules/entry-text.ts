import type { EntryInput } from '@tenths/api-client'

/** Returns a time entry's narrative or an expense's description. */
export function getEntryText(entry: EntryInput): string {
  return entry.kind === 'time' ? entry.narrative : entry.description
}
