import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useOpenEntries } from '@/features/account/account-hooks'
import { buildRangeParams } from '@/features/entries/filter/filter-params'
import { isEditableDraft } from '@/features/rules/entry-state'
import { useToday } from '@/lib/use-today'
import { useServices } from '@/services/services-context'

/** Counts the drafts dated before today, which the day's list omits and which would stay unbilled. */
export function EarlierDraftsBanner(): ReactElement | null {
  const { t } = useTranslation('today')
  const { clock } = useServices()
  const today = useToday()
  const drafts = useOpenEntries().filter((entry) => isEditableDraft(entry) && entry.date < today)
  if (drafts.length === 0) return null

  function openDraftList(): void {
    // A new `listKey` remounts the list, which clears an earlier search that would hide the drafts.
    const listKey = clock().getTime()
    router.navigate({
      pathname: '/entries',
      params: { ...buildRangeParams('allDates'), status: 'draft', view: 'list', listKey },
    })
  }

  return (
    <Banner
      icon="time-outline"
      message={t('earlierDrafts.message', { count: drafts.length })}
      action={{ label: t('earlierDrafts.view'), onPress: openDraftList }}
    />
  )
}
