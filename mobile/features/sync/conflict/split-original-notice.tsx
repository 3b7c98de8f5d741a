import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useAccount } from '@/features/account/account-context'
import { useEntries } from '@/features/account/account-hooks'
import { getEntryMinutes } from '@/features/rules/day-totals'
import { formatHours } from '@/features/rules/hours'
import type { LocalEntry } from '../local-entry'
import { EntrySummaryList } from './entry-summary-list'

/** Shows the entry that `entry` was split from, while a choice in that conflict can discard it. */
export function SplitOriginalNotice({ entry }: { entry: LocalEntry }): ReactElement | null {
  const { t } = useTranslation('sync')
  const { entryStore } = useAccount()
  const original = useEntries().find(
    ({ id, conflict }) => conflict && entryStore.listSplitDraftIds(id).includes(entry.id),
  )
  if (!original) return null

  return (
    <>
      <Banner
        tone="warning"
        icon="cut-outline"
        title={t('splitOriginal.title', { hours: formatHours(getEntryMinutes(entry)) })}
        message={t('splitOriginal.message')}
      />
      <EntrySummaryList entries={[original]} />
    </>
  )
}
