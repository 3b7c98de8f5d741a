import type { CodePage, FirmSettings } from '@tenths/api-client'
import type { FormContext } from '@/features/editor/form/form-context'
import {
  convertToTimeValues,
  type ExpenseFormValues,
  type TimeFormValues,
} from '@/features/editor/form/form-values'
import { buildExpenseInput, buildFirmSettings, buildTimeInput } from './builders'
import { createCodeLookup } from './code-lookup'

type ContextOverrides = Partial<Omit<FormContext, 'firm' | 'codes'>> & {
  firm?: Partial<FirmSettings>
  codes?: Partial<CodePage>
}

export function buildFormContext({
  firm,
  codes,
  ...overrides
}: ContextOverrides = {}): FormContext {
  return {
    firm: buildFirmSettings(firm),
    codes: createCodeLookup(codes),
    entries: [],
    receiptsEnabled: false,
    receiptStatuses: new Map(),
    abbreviations: [],
    currencySymbol: '$',
    decimalSeparator: '.',
    defaultTaskId: null,
    ...overrides,
  }
}

/** Builds a complete time form; `hours` is the text typed into its Hours field. */
export function buildTimeValues({
  hours = '1.0',
  ...overrides
}: Partial<TimeFormValues> & { hours?: string } = {}): TimeFormValues {
  return {
    ...convertToTimeValues(buildTimeInput()),
    duration: { source: 'text', text: hours },
    ...overrides,
  }
}

export function buildExpenseValues(overrides: Partial<ExpenseFormValues> = {}): ExpenseFormValues {
  return { ...buildExpenseInput(), quantity: '3', unitRate: '12.50', ...overrides }
}
