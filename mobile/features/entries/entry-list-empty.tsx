import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { getNewEntryHref } from '@/features/editor/entry-routes'
import { useToday } from '@/lib/use-today'
import { isInRange } from '@/lib/work-date'
import { ArchivePlaceholder } from './archive/archive-status'
import type { ArchiveRequest } from './archive/use-archive-query'
import type { EntryFilter } from './filter/use-entry-filter'

interface EntryListEmptyProps {
  filter: EntryFilter
  archiveRequest: ArchiveRequest | null
}

/** Says why the list is empty, and offers the next wider filter. */
export function EntryListEmpty({ filter, archiveRequest }: EntryListEmptyProps): ReactElement {
  const { t } = useTranslation('entries')
  const isReadOnly = useIsReadOnly()
  const today = useToday()

  if (archiveRequest) return <ArchivePlaceholder {...archiveRequest} />

  if (filter.status !== 'all') {
    const coversEveryDraft = filter.status === 'draft' && filter.rangeSelection === 'allDates'
    const statusKey = coversEveryDraft ? 'draftOnAnyDate' : filter.status
    return (
      <EmptyState
        icon={filter.isSearching ? 'search' : 'file-tray-outline'}
        message={filter.isSearching ? t('empty.search') : t(`empty.${statusKey}`)}
        action={{ label: t('empty.showAll'), onPress: () => filter.setStatus('all') }}
      />
    )
  }

  if (filter.isSearching) {
    const action = { label: t('empty.searchAll'), onPress: () => filter.setRange('allDates') }
    return (
      <EmptyState
        icon="search"
        message={t('empty.search')}
        action={filter.rangeSelection === 'allDates' ? undefined : action}
      />
    )
  }

  const date = isInRange(today, filter.range) ? today : filter.range.from
  const action = {
    label: t('empty.addTime'),
    onPress: () => router.navigate(getNewEntryHref('time', date)),
  }
  return (
    <EmptyState
      icon="file-tray-outline"
      message={t('empty.all')}
      action={isReadOnly ? undefined : action}
    />
  )
}
