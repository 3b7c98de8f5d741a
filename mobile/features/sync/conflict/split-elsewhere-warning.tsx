import { isBefore } from 'date-fns/isBefore'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useEntries } from '@/features/account/account-hooks'
import { getEntryMinutes, sumMinutes } from '@/features/rules/day-totals'
import { formatHours } from '@/features/rules/hours'
import type { EntryConflict, LocalEntry } from '../local-entry'
import { EntrySummaryList } from './entry-summary-list'

interface SplitElsewhereWarningProps {
  conflict: EntryConflict
  /** The drafts that are kept with the phone's version. */
  splitDrafts: readonly LocalEntry[]
}

/**
 * Warns if the server's version has fewer hours. An entry does not name the one that it was split
 * from, so this lists the time entries of that date that the server has stored since the edit began.
 */
export function SplitElsewhereWarning(props: SplitElsewhereWarningProps): ReactElement | null {
  const { t } = useTranslation('sync')
  const entries = useEntries()
  const { kind, phoneVersion, serverVersion } = props.conflict
  const isEditConflict = kind === 'edited_elsewhere' || kind === 'released_elsewhere'
  if (!isEditConflict || !phoneVersion || !serverVersion) return null

  const phoneMinutes = sumMinutes([phoneVersion, ...props.splitDrafts])
  const missingMinutes = phoneMinutes - getEntryMinutes(serverVersion)
  if (missingMinutes <= 0) return null
  // The phone's version replaces a draft, but is saved in addition to a released entry.
  const duplicateMinutes = kind === 'released_elsewhere' ? phoneMinutes : missingMinutes

  const possibleParts = entries
    .filter(({ kind, date }) => kind === 'time' && date === serverVersion.date)
    .filter(
      ({ id, baseVersion }) => id !== serverVersion.id && baseVersion > phoneVersion.baseVersion,
    )
    // If both phones stopped one timer, `phoneVersion.baseVersion` is 0 and excludes no entry.
    .filter(({ createdAt }) => !isBefore(createdAt, serverVersion.createdAt))

  return (
    <>
      <Banner
        tone="warning"
        icon="cut-outline"
        title={t('splitElsewhere.title', { hours: formatHours(duplicateMinutes) })}
        message={t('splitElsewhere.message', { count: possibleParts.length })}
      />
      {possibleParts.length > 0 && <EntrySummaryList entries={possibleParts} />}
    </>
  )
}
