import type { ReactElement } from 'react'
import { ListRow } from '@/components/data/list-row'
import { Icon } from '@/components/ui/icon'
import { joinLabels } from '@/features/codes/code-labels'
import { useEntryDisplay } from '@/features/entries/row/use-entry-display'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useFormatters } from '@/lib/use-formatters'

interface NeedsActionRowProps {
  entry: LocalEntry
  onPress(): void
}

export function NeedsActionRow({ entry, onPress }: NeedsActionRowProps): ReactElement {
  const { formatShortDate } = useFormatters()
  const { title, value, reason } = useEntryDisplay(entry)
  const dateAndValue = joinLabels([formatShortDate(entry.date), value])

  return (
    <ListRow
      title={title}
      subtitle={reason ? `${dateAndValue}\n${reason}` : dateAndValue}
      value={<Icon name="chevron-forward" size={16} color="muted" />}
      onPress={onPress}
    />
  )
}
