import type { FlashListRef } from '@shopify/flash-list'
import { router, useScrollToTop } from 'expo-router'
import { useMemo, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import { getListPosition, ListItem } from '@/components/data/list-item'
import { RecyclingList } from '@/components/data/recycling-list'
import { SectionLabel } from '@/components/data/section-label'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { useManualSync } from '@/features/account/use-manual-sync'
import { isEditableDraft } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'
import { getTimerRevealHref } from '@/features/today/timer-reveal'
import { useServices } from '@/services/services-context'
import { groupByDay, type DayGroupItem } from './day-groups'
import { EntryListEmpty } from './entry-list-empty'
import { EntryListHeader } from './entry-list-header'
import { useEntryFilter } from './filter/use-entry-filter'
import { useFilteredEntries } from './filter/use-filtered-entries'
import { EntryActionsProvider } from './row/entry-actions-provider'
import { EntryRow } from './row/entry-row'
import { SelectableEntryRow } from './row/selectable-entry-row'
import { useDateLabels } from './use-date-labels'
import type { EntrySelection } from './use-entry-selection'
import { useValueLabels } from './use-value-labels'

export function EntryList({ selection }: { selection: EntrySelection }): ReactElement {
  const filter = useEntryFilter()
  const filteredEntries = useFilteredEntries(filter)
  const items = useMemo(() => groupByDay(filteredEntries.entries), [filteredEntries.entries])
  const isReadOnly = useIsReadOnly()
  const { isSyncing, requestSync } = useManualSync()
  const { formatDay } = useDateLabels()
  const { formatDuration } = useValueLabels()
  const { createUuid } = useServices().crypto
  const listRef = useRef<FlashListRef<DayGroupItem>>(null)
  useScrollToTop(listRef)

  function renderEntry(entry: LocalEntry): ReactElement {
    const toggleEntry = (): void => selection.toggleEntry(entry.id)
    const isSelectable = isEditableDraft(entry) && !isReadOnly
    return selection.isSelecting ? (
      <SelectableEntryRow
        entry={entry}
        isSelected={selection.selectedIds.has(entry.id)}
        onToggle={toggleEntry}
      />
    ) : (
      <EntryRow entry={entry} onSelect={isSelectable ? toggleEntry : undefined} />
    )
  }

  function renderItem({ item }: { item: DayGroupItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <SectionLabel
          label={formatDay(item.date)}
          total={formatDuration(item.totalMinutes)}
          className="px-4 pb-1.5 pt-3"
        />
      )
    }
    return (
      <View className="px-4">
        <ListItem position={getListPosition(item.indexInDay, item.dayEntryCount)}>
          {renderEntry(item.entry)}
        </ListItem>
      </View>
    )
  }

  return (
    <EntryActionsProvider onTimerStart={() => router.navigate(getTimerRevealHref(createUuid()))}>
      <RecyclingList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        ListHeaderComponent={
          <EntryListHeader
            filter={filter}
            filteredEntries={filteredEntries}
            selection={selection}
          />
        }
        ListEmptyComponent={
          <View className="px-4 pt-3">
            <EntryListEmpty filter={filter} archiveRequest={filteredEntries.archiveRequest} />
          </View>
        }
        contentContainerStyle={{ paddingBottom: 16 }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshing={isSyncing}
        onRefresh={requestSync}
      />
    </EntryActionsProvider>
  )
}
