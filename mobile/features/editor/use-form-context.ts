import { useMemo } from 'react'
import { usePreferences } from '@/features/account/account-hooks'
import { useRuleContext } from '@/features/rules/use-rule-context'
import { useFormatters } from '@/lib/use-formatters'
import { useServices } from '@/services/services-context'
import type { FormContext } from './form/form-context'

export function useFormContext(): FormContext {
  const ruleContext = useRuleContext()
  const { decimalSeparator } = useServices().locale
  const { abbreviations, defaultTaskId } = usePreferences()
  const { getCurrencySymbol } = useFormatters()
  return useMemo(() => {
    const currencySymbol = getCurrencySymbol(ruleContext.firm.currency)
    return { ...ruleContext, abbreviations, currencySymbol, decimalSeparator, defaultTaskId }
  }, [ruleContext, abbreviations, decimalSeparator, defaultTaskId, getCurrencySymbol])
}
