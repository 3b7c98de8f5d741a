import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import type { DaySummary } from '@/features/calendar/timesheet'
import { formatHours } from '@/features/rules/hours'

export function DayTotal({ day }: { day: DaySummary }): ReactElement {
  const { t } = useTranslation('today')
  const hours = formatHours(day.recordedMinutes)
  const caption =
    day.goalMinutes > 0
      ? t('total.goal', { hours: formatHours(day.goalMinutes) })
      : t('total.noGoal')

  return (
    <View
      accessible
      role="group"
      aria-label={t('total.label', { hours, caption })}
      className="items-end"
    >
      <Text variant="title">{hours}</Text>
      <Text variant="small" color="muted">
        {caption}
      </Text>
    </View>
  )
}
