import { createContext, use } from 'react'
import type { RowAction } from '@/components/ui/action'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { EntryActionName } from './action-names'

export interface EntryActions {
  createAction(name: EntryActionName, entry: LocalEntry): RowAction
  openMenu(entry: LocalEntry): void
}

export const EntryActionsContext = createContext<EntryActions | null>(null)

export function useEntryActions(): EntryActions {
  const entryActions = use(EntryActionsContext)
  if (!entryActions) throw new Error('useEntryActions was called outside EntryActionsProvider')
  return entryActions
}
