import type { ReactElement } from 'react'
import { View } from 'react-native'
import { RowFrame } from '@/components/data/row-frame'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { joinLabels } from '@/features/codes/code-labels'
import { useEntryDisplay } from '@/features/entries/row/use-entry-display'
import { useDateLabels } from '@/features/entries/use-date-labels'
import type { LocalEntry } from '@/features/sync/local-entry'

interface NeedsActionRowProps {
  entry: LocalEntry
  onPress(): void
}

export function NeedsActionRow({ entry, onPress }: NeedsActionRowProps): ReactElement {
  const { formatDay } = useDateLabels()
  const { title, value, text, reason } = useEntryDisplay(entry)
  const dateAndValue = joinLabels([formatDay(entry.date), value])

  return (
    <RowFrame onPress={onPress}>
      <View className="flex-1">
        <Text weight="semibold">{title}</Text>
        {text !== '' && (
          <Text variant="small" numberOfLines={2}>
            {text}
          </Text>
        )}
        <Text variant="small" color="muted" numberOfLines={4}>
          {reason ? `${dateAndValue}\n${reason}` : dateAndValue}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="muted" />
    </RowFrame>
  )
}
