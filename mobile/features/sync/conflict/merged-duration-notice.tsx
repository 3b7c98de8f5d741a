import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { getEntryMinutes } from '@/features/rules/day-totals'
import { formatHours } from '@/features/rules/hours'
import type { LocalEntry } from '../local-entry'

/** Explains why the phone's version has other hours than the user saved on this phone. */
export function MergedDurationNotice({ entry }: { entry: LocalEntry }): ReactElement | null {
  const { t } = useTranslation('sync')
  const { conflict } = entry
  if (conflict?.kind !== 'edited_elsewhere' || !conflict.phoneVersion) return null

  const savedHours = formatHours(getEntryMinutes(entry))
  const hours = formatHours(getEntryMinutes(conflict.phoneVersion))
  if (hours === savedHours) return null
  return <Banner icon="time-outline" message={t('mergedDuration', { savedHours, hours })} />
}
