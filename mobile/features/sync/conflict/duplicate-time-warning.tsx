import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useEntries } from '@/features/account/account-hooks'
import { formatHours } from '@/features/rules/hours'
import type { EntryConflict, LocalEntry } from '../local-entry'
import { findDuplicateTime } from './duplicate-time'
import { EntrySummaryList } from './entry-summary-list'

interface DuplicateTimeWarningProps {
  conflict: EntryConflict
  /** The drafts that are kept with the phone's version. */
  splitDrafts: readonly LocalEntry[]
}

export function DuplicateTimeWarning(props: DuplicateTimeWarningProps): ReactElement | null {
  const { conflict, splitDrafts } = props
  const { t } = useTranslation('sync')
  const duplicateTime = findDuplicateTime(conflict, splitDrafts, useEntries())
  if (!duplicateTime) return null

  const { minutes, source, serverParts } = duplicateTime
  return (
    <>
      <Banner
        tone="warning"
        title={t('duplicateTime.title', { hours: formatHours(minutes) })}
        message={t(`duplicateTime.${source}`, { count: serverParts.length })}
      />
      {serverParts.length > 0 && <EntrySummaryList entries={serverParts} />}
    </>
  )
}
