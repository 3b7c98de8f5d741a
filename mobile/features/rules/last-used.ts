import type { EntryInput, FirmSettings } from '@tenths/api-client'
import type { CodeLookup } from '@/features/codes/code-lookup'
import { findUsableTaskId } from '@/features/codes/code-selection'
import type { LocalEntry } from '@/features/sync/local-entry'
import { getEntryText } from './entry-text'
import { checkUdf, getUdfValue, listUdfDefs } from './udf-rules'

const MAX_RECENT_TEXT_COUNT = 8

export interface LastUsedValues {
  taskId: string | null
  activityCodeId: string | null
  udf: EntryInput['udf']
}

export interface SuggestionContext {
  firm: FirmSettings
  codes: CodeLookup
  entries: readonly LocalEntry[]
  defaultTaskId: string | null
}

/** Returns the values last used on `matterId` that are still valid, or else the default task. */
export function suggestValues(
  { kind, matterId }: Pick<EntryInput, 'kind' | 'matterId'>,
  { firm, codes, entries, defaultTaskId }: SuggestionContext,
): LastUsedValues {
  const lastUsed = findLastUsedValues(entries, matterId, kind)
  const activity = codes.getActivityCode(lastUsed?.activityCodeId ?? null)

  const lastUdf = lastUsed?.udf ?? {}
  const udf: LastUsedValues['udf'] = {}
  for (const definition of listUdfDefs(firm, kind)) {
    // An optional number, such as a count of attendees, describes one entry and not its matter.
    if (definition.type === 'number' && !definition.required) continue
    const value = getUdfValue(lastUdf, definition.key)
    if (value && !checkUdf(definition, lastUdf)) udf[definition.key] = value
  }
  return {
    taskId: findUsableTaskId([lastUsed?.taskId, defaultTaskId], codes.getMatter(matterId), codes),
    activityCodeId: activity?.open ? activity.id : null,
    udf,
  }
}

/** Returns the codes and user-defined fields of the newest entry on `matterId`. */
function findLastUsedValues(
  entries: readonly LocalEntry[],
  matterId: string | null,
  kind: EntryInput['kind'],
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
