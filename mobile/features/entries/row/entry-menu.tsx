import type { ReactElement } from 'react'
import { ActionSheet } from '@/components/ui/action-sheet'
import { useEntry } from '@/features/account/account-hooks'
import { joinLabels } from '@/features/codes/code-labels'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useDateLabels } from '../use-date-labels'
import { listActionNames } from './action-names'
import { useEntryActions } from './entry-actions-context'
import { useEntryDisplay } from './use-entry-display'

interface EntryMenuProps {
  initialEntry: LocalEntry
  onClose(): void
}

/** The visible alternative to swiping a row. */
export function EntryMenu({ initialEntry, onClose }: EntryMenuProps): ReactElement {
  // A sync can change the entry while the menu is open. An archived entry is not in the store.
  const entry = useEntry(initialEntry.id) ?? initialEntry
  const { createAction } = useEntryActions()
  const { formatDay } = useDateLabels()
  const { title, value } = useEntryDisplay(entry)

  return (
    <ActionSheet
      isOpen
      title={title}
      description={joinLabels([value, formatDay(entry.date)])}
      actions={listActionNames(entry).map((name) => createAction(name, entry))}
      onClose={onClose}
    />
  )
}
