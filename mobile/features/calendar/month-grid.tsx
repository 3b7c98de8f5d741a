import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { isInRange, type DateRange, type WorkDate } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import { listCalendarWeeks } from './calendar-weeks'
import { DayCell } from './day-cell'
import { summarizeDay, type Timesheet } from './timesheet'
import { DAY_MAX_FONT_SCALE, WeekRow } from './week-row'

interface MonthGridProps {
  month: DateRange
  timesheet: Timesheet
  onPressDate(date: WorkDate): void
}

export function MonthGrid({ month, timesheet, onPressDate }: MonthGridProps): ReactElement {
  const { locale } = useServices()
  const { formatWeekday } = useFormatters()
  const weeks = listCalendarWeeks(month, locale.weekStartsOn)

  return (
    <View>
      <WeekRow>
        {weeks[0]?.map((date) => (
          <Text
            key={date}
            aria-hidden
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={DAY_MAX_FONT_SCALE}
            className="flex-1 py-1.5 text-center"
          >
            {formatWeekday(date, 'narrow')}
          </Text>
        ))}
      </WeekRow>
      {weeks.map((dates) => (
        <WeekRow key={dates[0]}>
          {dates.map((date) => (
            <View key={date} className="flex-1">
              {isInRange(date, month) && (
                <DayCell day={summarizeDay(date, timesheet)} onPress={() => onPressDate(date)} />
              )}
            </View>
          ))}
        </WeekRow>
      ))}
    </View>
  )
}
