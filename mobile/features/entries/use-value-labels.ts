import { useTranslation } from 'react-i18next'
import { useFirmSettings } from '@/features/account/account-hooks'
import { formatHours } from '@/features/rules/hours'
import { useFormatters } from '@/lib/use-formatters'

interface ValueLabels {
  /** Returns decimal hours with their unit, such as `2.4 h`. */
  formatDuration(minutes: number): string
  /** Returns `amount` in the firm's currency. */
  formatAmount(amount: string): string
}

export function useValueLabels(): ValueLabels {
  const { t } = useTranslation()
  const { formatCurrency } = useFormatters()
  const { currency } = useFirmSettings()

  return {
    formatDuration: (minutes) => t('hours', { hours: formatHours(minutes) }),
    formatAmount: (amount) => formatCurrency(amount, currency),
  }
}
