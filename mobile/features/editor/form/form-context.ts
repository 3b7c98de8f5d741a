import type { Abbreviation } from '@tenths/api-client'
import type { RuleContext } from '@/features/rules/check-release'

/** What the form's pure functions read besides its values. */
export interface FormContext extends RuleContext {
  abbreviations: readonly Abbreviation[]
  currencySymbol: string
  decimalSeparator: string
  defaultTaskId: string | null
}
