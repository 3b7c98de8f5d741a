import type { ReactElement } from 'react'
import { ActionSheet } from '@/components/ui/action-sheet'
import { joinLabels } from '@/features/codes/code-labels'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useDateLabels } from '../use-date-labels'
import { listActionNames } from './action-names'
import { useEntryActions } from './entry-actions-context'
import { useEntryDisplay } from './use-entry-display'

interface EntryMenuProps {
  entry: LocalEntry
  onClose(): void
}

/** The visible alternative to swiping a row. */
export function EntryMenu({ entry, onClose }: EntryMenuProps): ReactElement {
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
