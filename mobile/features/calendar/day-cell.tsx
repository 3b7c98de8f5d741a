import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { parseWorkDate } from '@/lib/work-date'
import { DayHours } from './day-hours'
import type { DaySummary } from './timesheet'
import { useDayDescription } from './use-day-description'
import { DAY_MAX_FONT_SCALE } from './week-row'

const TONES = {
  today: { className: 'border-solid border-primary bg-primary', color: 'primary-foreground' },
  // The dashed outline identifies a short day without relying on colour.
  short: { className: 'border-dashed border-warning bg-warning-fill', color: 'warning' },
  recorded: { className: 'border-solid border-tint bg-tint', color: 'link' },
  empty: { className: 'border-solid border-background bg-background', color: 'muted' },
} as const

interface DayCellProps {
  day: DaySummary
  onPress(): void
}

export function DayCell({ day, onPress }: DayCellProps): ReactElement {
  const { formatLongDate } = useFormatters()
  const description = useDayDescription(day)
  const { className, color } = TONES[getTone(day)]

  return (
    <Pressable
      role="button"
      aria-label={`${formatLongDate(day.date)}, ${description}`}
      onPress={onPress}
      className="grow p-0.5 active:opacity-60"
    >
      <View
        className={clsx('min-h-[46px] grow items-center rounded-control border py-1', className)}
      >
        <Text variant="caption" color={color} maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}>
          {parseWorkDate(day.date).getDate()}
        </Text>
        <DayHours day={day} color={color} />
      </View>
    </Pressable>
  )
}

function getTone(day: DaySummary): keyof typeof TONES {
  if (day.isToday) return 'today'
  if (day.missingMinutes > 0) return 'short'
  return day.recordedMinutes > 0 ? 'recorded' : 'empty'
}
