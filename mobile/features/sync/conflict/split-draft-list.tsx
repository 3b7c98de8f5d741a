import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import type { LocalEntry } from '../local-entry'
import { EntrySummaryList } from './entry-summary-list'

/** The drafts split from an entry, which are kept or discarded with the phone's version of it. */
export function SplitDraftList({ drafts }: { drafts: readonly LocalEntry[] }): ReactElement | null {
  const { t } = useTranslation('sync')
  if (drafts.length === 0) return null

  return (
    <>
      <Banner
        tone="warning"
        icon="cut-outline"
        title={t('split.title')}
        message={t('split.message', { count: drafts.length })}
      />
      <EntrySummaryList entries={drafts} />
    </>
  )
}
