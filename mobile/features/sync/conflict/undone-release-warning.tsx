import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { sumMinutes } from '@/features/rules/day-totals'
import { formatHours } from '@/features/rules/hours'
import type { EntryConflict, LocalEntry } from '../local-entry'

interface UndoneReleaseWarningProps {
  conflict: EntryConflict
  splitDrafts: readonly LocalEntry[]
}

/** Warns if a restore undid the release of the entry, or of time that was split from it. */
export function UndoneReleaseWarning(props: UndoneReleaseWarningProps): ReactElement | null {
  const { t } = useTranslation('sync')
  const { wasReleased } = props.conflict
  const releasedParts = props.splitDrafts.filter(({ conflict }) => conflict?.wasReleased)
  if (!wasReleased && releasedParts.length === 0) return null

  const title = wasReleased
    ? t('wasReleased.title')
    : t('wasReleased.partsTitle', { hours: formatHours(sumMinutes(releasedParts)) })
  return <Banner tone="warning" title={title} message={t('wasReleased.message')} />
}
