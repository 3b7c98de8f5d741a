import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/data/list-group'
import { ListRow } from '@/components/data/list-row'
import { Section } from '@/components/data/section'
import { Banner } from '@/components/ui/banner'
import { Icon } from '@/components/ui/icon'
import { LinkButton } from '@/components/ui/link-button'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { getNewEntryHref } from '@/features/editor/entry-routes'
import { formatHours } from '@/features/rules/hours'
import { useFormatters } from '@/lib/use-formatters'
import type { WorkDate } from '@/lib/work-date'
import type { DaySummary } from './timesheet'
import { useIsDateLocked } from './use-is-date-locked'

interface MissingTimeProps {
  days: readonly DaySummary[]
  onPressDate(date: WorkDate): void
}

export function MissingTime({ days, onPressDate }: MissingTimeProps): ReactElement | null {
  const { t } = useTranslation('calendar')
  const { formatMonth } = useFormatters()
  const shortDays = days.filter((day) => day.missingMinutes > 0)
  const pastWorkingDay = days.find((day) => day.isGoalDue && !day.isToday)

  if (!pastWorkingDay) return null
  if (shortDays.length === 0) {
    const month = formatMonth(pastWorkingDay.date)
    return <Banner tone="success" message={t('missing.none', { month })} />
  }

  return (
    <Section label={t('missing.title')}>
      <ListGroup>
        {shortDays.map((day) => (
          <ShortDayRow key={day.date} day={day} onPress={() => onPressDate(day.date)} />
        ))}
      </ListGroup>
    </Section>
  )
}

function ShortDayRow({ day, onPress }: { day: DaySummary; onPress(): void }): ReactElement {
  const { t } = useTranslation('calendar')
  const { formatLongDate } = useFormatters()
  const isReadOnly = useIsReadOnly()
  const { date, recordedMinutes, missingMinutes } = day
  const isDateLocked = useIsDateLocked(date)
  const canAddTime = !isReadOnly && !isDateLocked
  const shortfall =
    recordedMinutes === 0
      ? t('day.nothingRecorded')
      : t('day.short', { hours: formatHours(missingMinutes) })

  return (
    <ListRow
      title={formatLongDate(date)}
      subtitle={isDateLocked ? t('missing.locked', { shortfall }) : shortfall}
      value={!canAddTime && <Icon name="chevron-forward" size={16} color="muted" />}
      onPress={onPress}
      trailing={
        canAddTime && (
          <LinkButton
            label={t('addTime')}
            accessibilityLabel={t('missing.addTimeTo', { date: formatLongDate(date) })}
            onPress={() => router.navigate(getNewEntryHref('time', date))}
          />
        )
      }
    />
  )
}
