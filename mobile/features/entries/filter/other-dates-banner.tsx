import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useOpenEntries } from '@/features/account/account-hooks'
import { isInRange } from '@/lib/work-date'
import { buildRangeParams } from './filter-params'
import { filterByStatus } from './status-filter'
import type { EntryFilter } from './use-entry-filter'

/** Counts the drafts or rejected entries outside `filter.range`, which would stay unbilled. */
export function OtherDatesBanner({ filter }: { filter: EntryFilter }): ReactElement | null {
  const { t } = useTranslation('entries')
  const openEntries = useOpenEntries()
  const status = filter.status === 'all' ? 'draft' : filter.status
  if (filter.isSearching || (status !== 'draft' && status !== 'rejected')) return null

  const hiddenCount = filterByStatus(openEntries, status).filter(
    (entry) => !isInRange(entry.date, filter.range),
  ).length
  if (hiddenCount === 0) return null

  return (
    <Banner
      tone="warning"
      icon="time-outline"
      message={t(`otherDates.${status}.message`, { count: hiddenCount })}
      action={{
        label: t(`otherDates.${status}.action`),
        onPress: () => router.setParams({ ...buildRangeParams('allDates'), status }),
      }}
    />
  )
}
