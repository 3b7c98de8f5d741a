import type { EntryInput } from '@tenths/api-client'
import type { LocalEntry } from '@/features/sync/local-entry'
import { getEntryText } from './entry-text'

const MAX_RECENT_TEXT_COUNT = 8

export interface LastUsedValues {
  taskId: string | null
  activityCodeId: string | null
  udf: EntryInput['udf']
}

/** Returns the codes and user-defined fields of the newest entry on `matterId`. */
export function findLastUsedValues(
  entries: readonly LocalEntry[],
  matterId: string | null,
  kind: EntryInput['kind'] = 'time',
): LastUsedValues | undefined {
  const [entry] = listNewestFirst(entries, matterId, kind)
  if (!entry) return undefined
  return entry.kind === 'time'
    ? { taskId: entry.taskId, activityCodeId: entry.activityCodeId, udf: entry.udf }
    : { taskId: null, activityCodeId: null, udf: entry.udf }
}

/** Returns the distinct narratives or descriptions last used on `matterId`, except rejected ones. */
export function findRecentTexts(
  entries: readonly LocalEntry[],
  matterId: string | null,
  kind: EntryInput['kind'],
): string[] {
  const texts = listNewestFirst(entries, matterId, kind)
    .filter((entry) => entry.status !== 'rejected')
    .map((entry) => getEntryText(entry).trim())
    .filter((text) => text !== '')
  return [...new Set(texts)].slice(0, MAX_RECENT_TEXT_COUNT)
}

function listNewestFirst(
  entries: readonly LocalEntry[],
  matterId: string | null,
  kind: EntryInput['kind'],
): LocalEntry[] {
  if (matterId === null) return []
  return entries
    .filter((entry) => entry.matterId === matterId && entry.kind === kind)
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt))
}
