import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useOpenEntries } from '@/features/account/account-hooks'
import { isEditableDraft } from '@/features/rules/entry-state'
import { isInRange } from '@/lib/work-date'
import { buildRangeParams } from './filter-params'
import type { EntryFilter } from './use-entry-filter'

/** Counts the drafts outside `filter.range`, which the user could otherwise fail to release. */
export function OtherDraftsBanner({ filter }: { filter: EntryFilter }): ReactElement | null {
  const { t } = useTranslation('entries')
  const draftCount = useOpenEntries().filter(
    (entry) => isEditableDraft(entry) && !isInRange(entry.date, filter.range),
  ).length
  const listsDrafts = filter.status === 'all' || filter.status === 'draft'

  if (draftCount === 0 || !listsDrafts || filter.isSearching) return null
  return (
    <Banner
      tone="warning"
      icon="time-outline"
      message={t('otherDrafts.message', { count: draftCount })}
      action={{
        label: t('otherDrafts.action'),
        onPress: () => router.setParams({ ...buildRangeParams('allDates'), status: 'draft' }),
      }}
    />
  )
}
