import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { ListRow } from '@/components/data/list-row'
import { Section } from '@/components/data/section'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import { IconButton } from '@/components/ui/icon-button'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { formatDistinctMatterName } from '@/features/codes/code-labels'
import { usePinnedMatters } from '@/features/codes/use-pinned-matters'
import { useContinuedDraft } from './use-continued-draft'
import { useRunningTimer } from './use-running-timer'
import { useTimerActions } from './use-timer-actions'

/** Starts or switches to a pinned matter's timer in one tap. The running matter is left out. */
export function PinnedMatters({ layout }: { layout: 'chips' | 'list' }): ReactElement | null {
  const { t } = useTranslation('timers')
  const { switchToMatter } = useTimerActions()
  const isReadOnly = useIsReadOnly()
  const runningTimer = useRunningTimer()
  const runningMatterId = (useContinuedDraft(runningTimer) ?? runningTimer)?.matterId
  const { pinnedMatters } = usePinnedMatters()
  const pinnedLabels = pinnedMatters.map((matter) => matter.labels)
  const items = pinnedMatters
    .filter((matter) => matter.matterId !== runningMatterId)
    .map((matter) => ({ matter, name: formatDistinctMatterName(matter.labels, pinnedLabels) }))
  if (isReadOnly || items.length === 0) return null

  if (layout === 'chips') {
    // The key resets the scroll offset, which would outlive the removal of the tapped chip.
    return (
      <ChipRow key={runningMatterId}>
        {items.map(({ matter, name }) => (
          <Chip
            key={matter.matterId}
            label={name}
            accessibilityLabel={t('startNamed', { name })}
            variant="tint"
            icon="play"
            onPress={() => switchToMatter(matter)}
          />
        ))}
      </ChipRow>
    )
  }

  return (
    <Section label={t('pinnedMatters')}>
      <ListGroup>
        {items.map(({ matter, name }) => (
          <ListRow
            key={matter.matterId}
            title={matter.labels.matterName}
            subtitle={matter.labels.clientName}
            trailing={
              <IconButton
                icon="play"
                variant="tint"
                label={t('startNamed', { name })}
                onPress={() => switchToMatter(matter)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  )
}
