import type { ReactElement } from 'react'
import { Icon, type IconName } from '@/components/ui/icon'
import { isEditableDraft, isEntryLocked } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'
import { EntryRowContent } from './entry-row-content'

interface SelectableEntryRowProps {
  entry: LocalEntry
  isSelected: boolean
  onToggle(): void
}

export function SelectableEntryRow({
  entry,
  isSelected,
  onToggle,
}: SelectableEntryRowProps): ReactElement {
  return (
    <EntryRowContent
      role="checkbox"
      aria-checked={isSelected}
      entry={entry}
      disabled={!isEditableDraft(entry)}
      leading={
        <Icon
          name={getIconName(entry, isSelected)}
          size={24}
          color={isSelected ? 'link' : 'muted'}
        />
      }
      onPress={onToggle}
      className={isSelected ? 'bg-tint' : 'bg-card'}
    />
  )
}

function getIconName(entry: LocalEntry, isSelected: boolean): IconName {
  if (isEditableDraft(entry)) return isSelected ? 'checkmark-circle' : 'ellipse-outline'
  return isEntryLocked(entry) ? 'lock-closed-outline' : 'create-outline'
}
