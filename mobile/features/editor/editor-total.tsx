import type { EntryInput } from '@tenths/api-client'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TotalsStrip, type Total } from '@/components/data/totals-strip'
import { useValueLabels } from '@/features/entries/use-value-labels'
import { calculateAmount } from '@/features/rules/amounts'
import { formatDecimalInput } from '@/features/rules/parse-decimal'
import { useFormatters } from '@/lib/use-formatters'
import { useToday } from '@/lib/use-today'
import { getWeekRange, isInRange } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import { calculateDayMinutes } from './form/validate-form'
import { useEntrySelector } from './use-entry-selector'
import { useFormContext } from './use-form-context'

/** The footer's total: the day's hours for a time entry, the amount for an expense. */
export function EditorTotal(): ReactElement {
  const { t } = useTranslation('editor')
  const context = useFormContext()
  const { formatWeekday, formatDayMonth } = useFormatters()
  const { formatAmount, formatDuration } = useValueLabels()
  const { locale } = useServices()
  const currentWeek = getWeekRange(useToday(), locale.weekStartsOn)

  function describeTotal(entry: EntryInput): Total {
    if (entry.kind === 'time') {
      return {
        label: isInRange(entry.date, currentWeek)
          ? t('totals.day', { weekday: formatWeekday(entry.date, 'long') })
          : t('totals.date', { date: formatDayMonth(entry.date) }),
        value: formatDuration(calculateDayMinutes(entry, context.entries)),
      }
    }
    const amount = calculateAmount(entry.quantity, entry.unitRate)
    const value = amount === null ? '–' : formatAmount(amount)
    if (entry.quantity === null || entry.unitRate === null || Number(entry.quantity) === 1) {
      return { label: t('totals.amount'), value }
    }

    const quantity = formatDecimalInput(entry.quantity, context.decimalSeparator)
    const unitRate = formatAmount(entry.unitRate)
    return { label: t('totals.amountOf', { quantity, unitRate }), value }
  }

  const total = useEntrySelector(describeTotal)
  return <TotalsStrip totals={[total]} />
}
