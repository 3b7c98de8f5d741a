import { useTranslation } from 'react-i18next'
import { useFormatters } from '@/lib/use-formatters'
import { useToday } from '@/lib/use-today'
import { getYearRange, isInRange, type DateRange, type WorkDate } from '@/lib/work-date'

interface DateLabels {
  /** `22 Jan`, or `22 Jan 2026` */
  formatDate(date: WorkDate): string
  /** `Friday 22 January`, or `Thursday 22 January 2026` */
  formatDay(date: WorkDate): string
  formatRange(range: DateRange): string
}

/** Formats dates for lists that can span years: a date outside the current year shows its year. */
export function useDateLabels(): DateLabels {
  const { t } = useTranslation('entries')
  const { formatDateWithYear, formatDayMonth, formatLongDate, formatLongDateWithYear } =
    useFormatters()
  const currentYear = getYearRange(useToday())

  function formatDate(date: WorkDate): string {
    return formatRange({ from: date, to: date })
  }

  function formatDay(date: WorkDate): string {
    return isInRange(date, currentYear) ? formatLongDate(date) : formatLongDateWithYear(date)
  }

  function formatRange({ from, to }: DateRange): string {
    const isInCurrentYear = isInRange(from, currentYear) && isInRange(to, currentYear)
    const formatBound = isInCurrentYear ? formatDayMonth : formatDateWithYear
    if (from === to) return formatBound(from)
    return t('range.bounds', { from: formatBound(from), to: formatBound(to) })
  }

  return { formatDate, formatDay, formatRange }
}
