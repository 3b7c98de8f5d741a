import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HeroCard } from '@/components/ui/hero-card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { HeroTotal } from '@/features/entries/hero-total'
import { useValueLabels } from '@/features/entries/use-value-labels'
import { useFormatters } from '@/lib/use-formatters'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import { isInRange, type DateRange, type WorkDate } from '@/lib/work-date'
import type { PeriodSummary } from './timesheet'

interface MonthHeroProps {
  month: DateRange
  today: WorkDate
  /** Null until the month's entries are available. */
  summary: PeriodSummary | null
}

export function MonthHero({ month, today, summary }: MonthHeroProps): ReactElement {
  const { t } = useTranslation('calendar')
  const { formatDuration } = useValueLabels()
  const monthName = useFormatters().formatMonth(month.from)
  const isStacked = useIsCompact(TWO_COLUMN_MIN_WIDTH)
  const isCurrent = isInRange(today, month)

  return (
    <HeroCard className="gap-2.5">
      <View className={isStacked ? 'gap-2' : 'flex-row justify-between gap-3'}>
        <HeroTotal
          label={isCurrent ? t('month.soFar', { month: monthName }) : monthName}
          value={summary ? formatDuration(summary.recordedMinutes) : '–'}
        />
        <HeroTotal
          label={isCurrent ? t('month.goalToDate') : t('month.goal')}
          value={summary ? formatDuration(summary.goalMinutes) : '–'}
          className={isStacked ? 'items-start' : 'items-end'}
        />
      </View>
      <ProgressBar
        variant="hero"
        progress={summary ? summary.recordedMinutes / summary.goalMinutes : 0}
      />
    </HeroCard>
  )
}
