import type { RuleContext } from '@/features/rules/check-release'

/** What the form's pure functions read besides its values. */
export interface FormContext extends RuleContext {
  decimalSeparator: string
  defaultTaskId: string | null
}
