import type { PinnedMatter } from '@tenths/api-client'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/data/list-row'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { formatMatterNumber, joinLabels } from '../code-labels'
import { HighlightedText } from './highlighted-text'

interface MatterRowProps {
  matter: PinnedMatter
  query: string
  isSelected: boolean
  isPinned: boolean
  onSelect(matterId: string): void
  onTogglePin(matter: PinnedMatter): void
  onStartTimer(matter: PinnedMatter): void
}

export function MatterRow({
  matter,
  query,
  isSelected,
  isPinned,
  onSelect,
  onTogglePin,
  onStartTimer,
}: MatterRowProps): ReactElement {
  const { t } = useTranslation(['codes', 'timers'])
  const name = matter.labels.matterName ?? ''
  const detail = joinLabels([formatMatterNumber(matter.labels), matter.labels.clientName])

  return (
    <ListRow
      title={<HighlightedText text={name} query={query} weight="semibold" />}
      subtitle={<HighlightedText text={detail} query={query} variant="small" />}
      value={isSelected && <Icon name="checkmark" color="link" />}
      accessibilityLabel={`${name}, ${detail}`}
      isSelected={isSelected}
      onPress={() => onSelect(matter.matterId)}
      trailing={
        <>
          <IconButton
            icon={isPinned ? 'star' : 'star-outline'}
            color={isPinned ? 'link' : 'muted'}
            label={t(isPinned ? 'matter.unpin' : 'matter.pin', { name })}
            accessibilityHint={detail}
            onPress={() => onTogglePin(matter)}
          />
          <IconButton
            icon="play"
            variant={isSelected ? 'card' : 'tint'}
            label={t('timers:startNamed', { name })}
            accessibilityHint={detail}
            onPress={() => onStartTimer(matter)}
          />
        </>
      }
    />
  )
}
