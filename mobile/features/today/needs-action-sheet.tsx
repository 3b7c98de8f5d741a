import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section } from '@/components/data/section'
import { Sheet } from '@/components/ui/sheet'
import { PagedListGroup } from '@/features/entries/paged-list-group'
import { useReopeningSheet } from '@/features/entries/use-reopening-sheet'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { ProblemGroup } from './needs-action'
import { NeedsActionRow } from './needs-action-row'

interface NeedsActionSheetProps {
  groups: readonly ProblemGroup[]
  onOpenEntry(entry: LocalEntry): void
  onClose(): void
}

export function NeedsActionSheet({
  groups,
  onOpenEntry,
  onClose,
}: NeedsActionSheetProps): ReactElement {
  const { t } = useTranslation('today')
  const { isShown } = useReopeningSheet(onClose)

  return (
    <Sheet isOpen={isShown} title={t('needsAction.title')} onClose={onClose}>
      <View className="gap-3">
        {groups.map((group) => (
          <Section
            key={group.problem}
            label={t(`needsAction.${group.problem}`, { count: group.entries.length })}
          >
            <PagedListGroup>
              {group.entries.map((entry) => (
                <NeedsActionRow key={entry.id} entry={entry} onPress={() => onOpenEntry(entry)} />
              ))}
            </PagedListGroup>
          </Section>
        ))}
      </View>
    </Sheet>
  )
}
