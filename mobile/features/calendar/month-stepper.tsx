import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/icon-button'
import { LinkButton } from '@/components/ui/link-button'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/lib/use-formatters'
import { MAX_WORK_DATE, MIN_WORK_DATE, type DateRange } from '@/lib/work-date'

interface MonthStepperProps {
  month: DateRange
  /** The number of months from the current month to `month`. */
  monthOffset: number
  onChange(monthOffset: number): void
}

export function MonthStepper({ month, monthOffset, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation('calendar')
  const { formatMonthYear } = useFormatters()

  return (
    <View className="-mx-3 flex-row items-center">
      <IconButton
        icon="chevron-back"
        color="foreground"
        label={t('month.previous')}
        isDisabled={month.from <= MIN_WORK_DATE}
        onPress={() => onChange(monthOffset - 1)}
      />
      <View className="min-h-11 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-3">
        <Text role="heading" aria-level={2} aria-live="polite" weight="semibold">
          {formatMonthYear(month.from)}
        </Text>
        {monthOffset !== 0 && <LinkButton label={t('month.current')} onPress={() => onChange(0)} />}
      </View>
      <IconButton
        icon="chevron-forward"
        color="foreground"
        label={t('month.next')}
        isDisabled={month.to >= MAX_WORK_DATE}
        onPress={() => onChange(monthOffset + 1)}
      />
    </View>
  )
}
