import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Section } from '@/components/data/section'
import { useEntries } from '@/features/account/account-hooks'
import { getIdPrefix } from '../derived-ids'
import { listTimerIds } from '../entry-timers'
import type { LocalEntry } from '../local-entry'
import { EntrySummaryList } from './entry-summary-list'

/** In a conflict about a timer, lists the other entries that have time from it. */
export function SameTimerEntryList({ entry }: { entry: LocalEntry }): ReactElement | null {
  const { t } = useTranslation('sync')
  const entries = useEntries()
  const kind = entry.conflict?.kind
  if (kind !== 'additional_time' && kind !== 'timer_already_recorded') return null

  const idPrefixes = listIdPrefixes(entry)
  const sameTimerEntries = entries
    .filter(({ id, conflict }) => id !== entry.id && !conflict)
    .filter((other) => listIdPrefixes(other).some((prefix) => idPrefixes.includes(prefix)))
  if (sameTimerEntries.length === 0) return null

  return (
    <Section label={t('sameTimer')}>
      <EntrySummaryList entries={sameTimerEntries} />
    </Section>
  )
}

/** An offer does not name its timer, but its id derives from the timer's. */
function listIdPrefixes(entry: LocalEntry): string[] {
  return [entry.id, ...listTimerIds(entry)].map(getIdPrefix)
}
