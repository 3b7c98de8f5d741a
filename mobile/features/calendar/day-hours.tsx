import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, type TextColor } from '@/components/ui/text'
import { formatHours } from '@/features/rules/hours'
import type { DaySummary } from './timesheet'
import { DAY_MAX_FONT_SCALE } from './week-row'

// Empty text has no height, so a week without hours would be shorter than the others.
const NO_BREAK_SPACE = '\u00a0'

interface DayHoursProps {
  day: DaySummary
  color: TextColor
  /** Shown for a day on which no time is recorded and none is expected. */
  placeholder?: string
}

export function DayHours({
  day,
  color,
  placeholder = NO_BREAK_SPACE,
}: DayHoursProps): ReactElement {
  const { t } = useTranslation('calendar')
  const emptyText = day.isDayOff ? t('day.off') : placeholder

  return (
    <Text
      weight="semibold"
      color={color}
      maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {day.recordedMinutes > 0 || day.isGoalDue ? formatHours(day.recordedMinutes) : emptyText}
    </Text>
  )
}
