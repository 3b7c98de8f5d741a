import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { TotalsStrip } from '@/components/data/totals-strip'
import type { Action } from '@/components/ui/action'
import { LinkButton } from '@/components/ui/link-button'
import { SearchField } from '@/components/ui/search-field'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { StatusBanners } from '@/features/account/status-banners'
import { isEditableDraft } from '@/features/rules/entry-state'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import { ArchiveBanner } from './archive/archive-status'
import { calculateTotals } from './entry-totals'
import { FilterChips } from './filter/filter-chips'
import { OtherDatesBanner } from './filter/other-dates-banner'
import type { EntryFilter } from './filter/use-entry-filter'
import type { FilteredEntries } from './filter/use-filtered-entries'
import type { EntrySelection } from './use-entry-selection'
import { useValueLabels } from './use-value-labels'

interface EntryListHeaderProps {
  filter: EntryFilter
  filteredEntries: FilteredEntries
  selection: EntrySelection
}

export function EntryListHeader({
  filter,
  filteredEntries,
  selection,
}: EntryListHeaderProps): ReactElement {
  const { t } = useTranslation('entries')
  const { formatAmount, formatDuration } = useValueLabels()
  const isReadOnly = useIsReadOnly()
  const isStacked = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  const { entries, statusCounts, archiveRequest } = filteredEntries
  const totals = useMemo(() => calculateTotals(entries), [entries])
  const draftIds = entries.filter(isEditableDraft).map((entry) => entry.id)

  function getSelectAction(): Action {
    const { isSelecting, selectedIds, selectEntries } = selection
    if (!isSelecting) return { label: t('selection.start'), onPress: () => selectEntries([]) }
    if (draftIds.every((id) => selectedIds.has(id))) {
      return { label: t('selection.none'), onPress: () => selectEntries([]) }
    }
    return {
      label: t('selection.all'),
      onPress: () => selectEntries([...selectedIds, ...draftIds]),
    }
  }

  return (
    <View className="gap-3 px-4 pt-1">
      <StatusBanners />
      <FilterChips filter={filter} statusCounts={statusCounts} />
      <View className="flex-row flex-wrap items-center justify-end gap-4">
        <View className={isStacked ? 'w-full' : 'flex-1'}>
          <SearchField label={t('search')} value={filter.query} onChangeText={filter.setQuery} />
        </View>
        {draftIds.length > 0 && !isReadOnly && <LinkButton {...getSelectAction()} />}
      </View>
      {entries.length > 0 && (
        <>
          <TotalsStrip
            totals={[
              { label: t('totals.billable'), value: formatDuration(totals.billableMinutes) },
              { label: t('totals.nonBillable'), value: formatDuration(totals.nonBillableMinutes) },
              { label: t('totals.expenses'), value: formatAmount(totals.expenseAmount) },
            ]}
          />
          {archiveRequest && <ArchiveBanner {...archiveRequest} />}
        </>
      )}
      <OtherDatesBanner filter={filter} />
    </View>
  )
}
