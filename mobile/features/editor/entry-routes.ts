import type { EntryInput } from '@tenths/api-client'
import type { LocalEntry } from '@/features/sync/local-entry'

type EntryReference = Pick<EntryInput, 'kind' | 'id'>

export function getEditorHref({ kind, id }: EntryReference): string {
  return `/${kind}/${id}`
}

/** Returns the screen that opens `entry`: its editor, unless a conflict has to be resolved first. */
export function getEntryHref(entry: LocalEntry): string {
  return entry.conflict ? `/conflict/${entry.id}` : getEditorHref(entry)
}

/** Returns the editor that Save and new opens. Expenses in a row are usually those of one trip. */
export function getNextEntryHref({
  kind,
  id,
  date,
}: EntryReference & Pick<EntryInput, 'date'>): string {
  return kind === 'expense'
    ? `/expense/new?date=${date}&sameMatterAs=${id}`
    : `/time/new?date=${date}`
}

export function getDuplicateHref({ kind, id }: EntryReference): string {
  return `/${kind}/new?duplicateOf=${id}`
}
