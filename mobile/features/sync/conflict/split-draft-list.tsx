import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useAccount } from '@/features/account/account-context'
import { useEntries } from '@/features/account/account-hooks'
import { EntrySummaryList } from './entry-summary-list'

/** The drafts split from `entryId`, which are kept or discarded with the phone's version of it. */
export function SplitDraftList({ entryId }: { entryId: string }): ReactElement | null {
  const { t } = useTranslation('sync')
  const draftIds = useAccount().entryStore.listSplitDraftIds(entryId)
  const drafts = useEntries().filter(({ id }) => draftIds.includes(id))
  if (drafts.length === 0) return null

  return (
    <>
      <Banner
        tone="warning"
        icon="git-branch-outline"
        title={t('split.title')}
        message={t('split.message', { count: drafts.length })}
      />
      <EntrySummaryList entries={drafts} />
    </>
  )
}
