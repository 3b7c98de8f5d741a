import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/data/empty-state'
import { useIsReadOnly } from '@/features/account/account-hooks'
import type { DaySummary } from '@/features/calendar/timesheet'
import { getNewEntryHref } from '@/features/editor/entry-routes'
import { useFormatters } from '@/lib/use-formatters'

export function EmptyDay({ day }: { day: DaySummary }): ReactElement {
  const { t } = useTranslation('today')
  const { formatLongDate } = useFormatters()
  const isReadOnly = useIsReadOnly()

  if (day.isToday) return <EmptyState icon="stopwatch-outline" message={t('empty.today')} />

  const action = {
    label: t('empty.addTime'),
    onPress: () => router.navigate(getNewEntryHref('time', day.date)),
  }
  return (
    <EmptyState
      icon="calendar-clear-outline"
      message={t('empty.otherDay', { date: formatLongDate(day.date) })}
      action={isReadOnly ? undefined : action}
    />
  )
}
