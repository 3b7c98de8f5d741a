import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { LinkButton } from '@/components/ui/link-button'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import {
  addMonthsToWorkDate,
  getMonthRange,
  isInRange,
  MAX_WORK_DATE,
  MIN_WORK_DATE,
  type DateRange,
  type WorkDate,
} from '@/lib/work-date'

interface MonthStepperProps {
  month: DateRange
  today: WorkDate
  /** `monthStartDate` is null for the month of `today`. */
  onChange(monthStartDate: WorkDate | null): void
}

export function MonthStepper({ month, today, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation('calendar')
  const { formatMonthYear } = useFormatters()

  function stepMonth(monthCount: number): void {
    const nextMonth = getMonthRange(addMonthsToWorkDate(month.from, monthCount))
    onChange(isInRange(today, nextMonth) ? null : nextMonth.from)
  }

  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton
        icon="chevron-back"
        color="foreground"
        label={t('month.previous')}
        isDisabled={month.from <= MIN_WORK_DATE}
        onPress={() => stepMonth(-1)}
      />
      <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-3">
        <Text role="heading" aria-level={2} aria-live="polite" weight="semibold">
          {formatMonthYear(month.from)}
        </Text>
        {!isInRange(today, month) && (
          <LinkButton label={t('month.current')} onPress={() => onChange(null)} />
        )}
      </View>
      <IconButton
        icon="chevron-forward"
        color="foreground"
        label={t('month.next')}
        isDisabled={month.to >= MAX_WORK_DATE}
        onPress={() => stepMonth(1)}
      />
    </View>
  )
}
