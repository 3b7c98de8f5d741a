import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { isEditableDraft, isEntryLocked } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'
import { EntryRowContent } from './entry-row-content'

interface SelectionMarkProps {
  entry: LocalEntry
  isSelected: boolean
}

interface SelectableEntryRowProps extends SelectionMarkProps {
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
        <View className="w-6 items-center">
          <SelectionMark entry={entry} isSelected={isSelected} />
        </View>
      }
      onPress={onToggle}
      className={isSelected ? 'bg-tint' : 'bg-card'}
    />
  )
}

/** An entry that cannot be selected shows why: it is locked, or it has to be edited first. */
function SelectionMark({ entry, isSelected }: SelectionMarkProps): ReactElement {
  if (isSelected) return <Icon name="checkmark-circle" size={24} color="link" />
  if (isEditableDraft(entry)) return <Icon name="ellipse-outline" size={24} color="muted" />
  return (
    <Icon
      name={isEntryLocked(entry) ? 'lock-closed-outline' : 'create-outline'}
      size={18}
      color="muted"
    />
  )
}
