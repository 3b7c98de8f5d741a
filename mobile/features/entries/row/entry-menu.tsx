import { useEffect, type ReactElement } from 'react'
import { ActionSheet } from '@/components/ui/action-sheet'
import { useEntry, useIsReadOnly } from '@/features/account/account-hooks'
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
  // A sync can change the entry while the menu is open.
  const storedEntry = useEntry(initialEntry.id)
  const entry = storedEntry ?? initialEntry
  const isReadOnly = useIsReadOnly()
  const { createAction } = useEntryActions()
  const { formatDay } = useDateLabels()
  const { title, value } = useEntryDisplay(entry)
  const actionNames = listActionNames(entry)

  // A released entry that is not in the store is archived, not deleted.
  const isDeleted = !storedEntry && entry.status !== 'released'
  const isObsolete = isDeleted || isReadOnly || actionNames.length === 0
  useEffect(() => {
    if (isObsolete) onClose()
  }, [isObsolete, onClose])

  return (
    <ActionSheet
      isOpen
      title={title}
      description={joinLabels([value, formatDay(entry.date)])}
      actions={actionNames.map((name) => createAction(name, entry))}
      onClose={onClose}
    />
  )
}
