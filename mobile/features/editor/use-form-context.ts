import { useMemo } from 'react'
import { usePreferences } from '@/features/account/account-hooks'
import { useRuleContext } from '@/features/rules/use-rule-context'
import { useServices } from '@/services/services-context'
import type { FormContext } from './form/form-context'

export function useFormContext(): FormContext {
  const ruleContext = useRuleContext()
  const { decimalSeparator } = useServices().locale
  const { defaultTaskId } = usePreferences()
  return useMemo(
    () => ({ ...ruleContext, decimalSeparator, defaultTaskId }),
    [ruleContext, decimalSeparator, defaultTaskId],
  )
}
