import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section } from '@/components/data/section'
import { LinkButton } from '@/components/ui/link-button'
import { ProgressBar } from '@/components/ui/progress-bar'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { Text } from '@/components/ui/text'
import { useIsReadOnly, usePreferences } from '@/features/account/account-hooks'
import { useStoredEntries } from '@/features/entries/use-stored-entries'
import { formatHours } from '@/features/rules/hours'
import { GoalSheet } from '@/features/settings/goal-sheet'
import { convertTargetToHours } from '@/features/settings/goal-text'
import { getYearRange, parseWorkDate } from '@/lib/work-date'
import { calculateRequiredDailyMinutes, sumBillableMinutesToDate } from './annual-progress'
import type { Timesheet } from './timesheet'

export function AnnualTarget({ timesheet }: { timesheet: Timesheet }): ReactElement {
  const { t } = useTranslation('calendar')
  const { today, schedule } = timesheet
  const { annualTargetMinutes } = usePreferences()
  const entries = useStoredEntries(getYearRange(today))
  const isReadOnly = useIsReadOnly()
  const [isEditing, setIsEditing] = useState(false)
  const billableMinutes = useMemo(() => sumBillableMinutesToDate(entries, today), [entries, today])
  const hasTarget = annualTargetMinutes !== null

  function describeRemainder(remainingMinutes: number): string {
    if (remainingMinutes <= 0) return t('year.reached')
    const hours = Number(formatHours(remainingMinutes))
    const dailyMinutes = calculateRequiredDailyMinutes(remainingMinutes, today, schedule)
    return dailyMinutes === null
      ? t('year.remaining', { hours })
      : t('year.remainingWithPace', { hours, dailyHours: formatHours(dailyMinutes) })
  }

  return (
    <Section label={t('year.title', { year: parseWorkDate(today).getFullYear() })}>
      <View className="gap-2 rounded-control border border-border bg-card px-3.5 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading">
            {t('year.total', { hours: Number(formatHours(billableMinutes)) })}
            {hasTarget && (
              <Text variant="small" color="muted">
                {' '}
                {t('year.ofTarget', { hours: convertTargetToHours(annualTargetMinutes) })}
              </Text>
            )}
          </Text>
          {!isReadOnly && (
            <LinkButton
              label={hasTarget ? t('year.changeTarget') : t('year.setTarget')}
              onPress={() => setIsEditing(true)}
            />
          )}
        </View>
        {hasTarget && (
          <>
            <ProgressBar progress={billableMinutes / annualTargetMinutes} />
            <Text variant="small" color="muted">
              {describeRemainder(annualTargetMinutes - billableMinutes)}
            </Text>
          </>
        )}
      </View>
      <SheetPresence>
        {isEditing && <GoalSheet goal="annualTarget" onClose={() => setIsEditing(false)} />}
      </SheetPresence>
    </Section>
  )
}
