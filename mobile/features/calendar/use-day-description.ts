import { useTranslation } from 'react-i18next'
import { formatHours } from '@/features/rules/hours'
import type { DaySummary } from './timesheet'

/** Returns the text alternative to the colour and outline of the cell for `day`. */
export function useDayDescription(day: DaySummary): string {
  const { t } = useTranslation('calendar')

  return [
    day.recordedMinutes > 0
      ? t('day.recorded', { hours: formatHours(day.recordedMinutes) })
      : t('day.nothingRecorded'),
    day.missingMinutes > 0 && t('day.short', { hours: formatHours(day.missingMinutes) }),
    day.isDayOff && t('day.dayOff'),
    day.isToday && t('day.today'),
  ]
    .filter(Boolean)
    .join(', ')
}
