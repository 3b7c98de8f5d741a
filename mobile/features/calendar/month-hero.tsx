import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HeroCard } from '@/components/ui/hero-card'
import { ProgressBar } from '@/components/ui/progress-bar'
import { HeroTotal } from '@/features/entries/hero-total'
import { useValueLabels } from '@/features/entries/use-value-labels'
import { useFormatters } from '@/lib/use-formatters'
import { TWO_COLUMN_MIN_WIDTH, useIsCompact } from '@/lib/use-is-compact'
import type { DateRange, WorkDate } from '@/lib/work-date'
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
  const hasEnded = month.to < today

  return (
    <HeroCard className="gap-2.5">
      <View className={isStacked ? 'gap-2' : 'flex-row justify-between gap-3'}>
        <HeroTotal
          label={hasEnded ? monthName : t('month.soFar', { month: monthName })}
          value={summary ? formatDuration(summary.minutesToDate) : '–'}
        />
        <HeroTotal
          label={hasEnded ? t('month.goal') : t('month.goalToDate')}
          value={summary ? formatDuration(summary.goalMinutesToDate) : '–'}
          className={isStacked ? 'items-start' : 'items-end'}
        />
      </View>
      <ProgressBar
        variant="hero"
        progress={summary ? summary.minutesToDate / summary.goalMinutesToDate : 0}
      />
    </HeroCard>
  )
}
