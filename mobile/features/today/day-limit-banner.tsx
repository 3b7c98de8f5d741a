import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useEntryQuery, useFirmSettings } from '@/features/account/account-hooks'
import { useDateLabels } from '@/features/entries/use-date-labels'
import { formatHours } from '@/features/rules/hours'
import type { WorkDate } from '@/lib/work-date'
import { listDaysOverLimit } from './day-limit'
import { selectEntriesOnOpenDates } from './entry-selectors'

interface DayLimitBannerProps {
  selectedDate: WorkDate
  onSelectDate(date: WorkDate): void
}

/** Also flags other dates, because a forgotten timer is dated by the day on which it started. */
export function DayLimitBanner({
  selectedDate,
  onSelectDate,
}: DayLimitBannerProps): ReactElement | null {
  const { t } = useTranslation('today')
  const { formatDay } = useDateLabels()
  const entries = useEntryQuery(selectEntriesOnOpenDates)
  const firm = useFirmSettings()
  const days = useMemo(() => listDaysOverLimit(entries, firm), [entries, firm])
  const day = days.find(({ date }) => date === selectedDate) ?? days[0]

  if (!day) return null

  const action = { label: t('dayLimit.review'), onPress: () => onSelectDate(day.date) }
  return (
    <Banner
      tone="warning"
      message={t('dayLimit.message', {
        date: formatDay(day.date),
        hours: formatHours(day.totalMinutes),
        limit: Number(firm.maxDayHours),
      })}
      action={day.date === selectedDate ? undefined : action}
    />
  )
}
