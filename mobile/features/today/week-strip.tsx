import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { ProgressBar } from '@/components/ui/progress-bar'
import { getSelectionProps } from '@/components/ui/selection-props'
import { Text } from '@/components/ui/text'
import { DayHours } from '@/features/calendar/day-hours'
import { summarizePeriod, type DaySummary, type Timesheet } from '@/features/calendar/timesheet'
import { useDayDescription } from '@/features/calendar/use-day-description'
import { DAY_MAX_FONT_SCALE, WeekRow } from '@/features/calendar/week-row'
import { useFormatters } from '@/lib/use-formatters'
import { getWeekRange, type WorkDate } from '@/lib/work-date'
import { useServices } from '@/services/services-context'

interface WeekStripProps {
  selectedDate: WorkDate
  timesheet: Timesheet
  onSelectDate(date: WorkDate): void
}

interface WeekStripDayProps {
  day: DaySummary
  isSelected: boolean
  onPress(): void
}

export function WeekStrip({ selectedDate, timesheet, onSelectDate }: WeekStripProps): ReactElement {
  const { t } = useTranslation('today')
  const { locale } = useServices()
  const { days } = summarizePeriod(getWeekRange(selectedDate, locale.weekStartsOn), timesheet)

  return (
    <>
      <WeekRow>
        {days.map((day) => (
          <WeekStripDay
            key={day.date}
            day={day}
            isSelected={day.date === selectedDate}
            onPress={() => onSelectDate(day.date)}
          />
        ))}
      </WeekRow>
      {!days.some((day) => day.isToday) && (
        <Chip
          icon="today-outline"
          label={t('backToToday')}
          onPress={() => onSelectDate(timesheet.today)}
          className="-my-1 self-center"
        />
      )}
    </>
  )
}

function WeekStripDay({ day, isSelected, onPress }: WeekStripDayProps): ReactElement {
  const { formatLongDate, formatWeekday } = useFormatters()
  const description = useDayDescription(day)
  const hoursColor = day.recordedMinutes > 0 ? 'foreground' : 'muted'

  return (
    <Pressable
      role="button"
      aria-label={`${formatLongDate(day.date)}, ${description}`}
      {...getSelectionProps(isSelected)}
      onPress={onPress}
      className="flex-1 px-0.5 active:opacity-60"
    >
      <View
        className={clsx(
          'grow items-center rounded-control pb-2 pt-1.5',
          isSelected ? 'bg-tint' : 'bg-background',
        )}
      >
        <Text
          variant="caption"
          weight={day.isToday ? 'semibold' : 'regular'}
          color={isSelected || day.isToday ? 'link' : 'muted'}
          maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
          numberOfLines={1}
        >
          {formatWeekday(day.date, 'short')}
        </Text>
        <DayHours day={day} color={isSelected ? 'link' : hoursColor} placeholder="–" />
        <ProgressBar progress={day.recordedMinutes / day.goalMinutes} className="mx-1.5 mt-1" />
      </View>
    </Pressable>
  )
}
