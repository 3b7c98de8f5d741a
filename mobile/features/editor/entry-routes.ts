import type { EntryInput } from '@tenths/api-client'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { WorkDate } from '@/lib/work-date'

type EntryReference = Pick<EntryInput, 'kind' | 'id'>

export function getEditorHref({ kind, id }: EntryReference): string {
  return `/${kind}/${id}`
}

/** Returns the screen that opens `entry`: its editor, unless a conflict has to be resolved first. */
export function getEntryHref(entry: LocalEntry): string {
  return entry.conflict ? `/conflict/${entry.id}` : getEditorHref(entry)
}

export function getNewEntryHref(kind: EntryInput['kind'], date: WorkDate): string {
  return `/${kind}/new?date=${date}`
}

/** Returns the editor that Save and new opens. Consecutive expenses usually share a matter. */
export function getNextEntryHref({
  kind,
  id,
  date,
}: EntryReference & Pick<EntryInput, 'date'>): string {
  const href = getNewEntryHref(kind, date)
  return kind === 'expense' ? `${href}&sameMatterAs=${id}` : href
}

export function getDuplicateHref({ kind, id }: EntryReference): string {
  return `/${kind}/new?duplicateOf=${id}`
}
