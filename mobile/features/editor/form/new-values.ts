import type { EntryInput } from '@tenths/api-client'
import { findUsableTaskId } from '@/features/codes/code-selection'
import { getEntryText } from '@/features/rules/entry-text'
import type { WorkDate } from '@/lib/work-date'
import { changeClientOrMatter } from './code-changes'
import { isDurationEmpty } from './duration-input'
import { hasFixedQuantity } from './fixed-quantity'
import type { FormContext } from './form-context'
import { convertToFormValues, type FormValues } from './form-values'

export interface NewEntryOptions {
  id: string
  kind: EntryInput['kind']
  date: WorkDate
  /** The entry to duplicate. */
  original?: EntryInput
  /** The entry whose client and matter the new one starts with. */
  previous?: EntryInput
}

/** Returns the values that the editor of a new entry starts with. */
export function createNewValues(options: NewEntryOptions, context: FormContext): FormValues {
  const { id, date, original, previous } = options
  if (original) return { ...createDuplicateValues(original, id, context), date }

  const values = createEmptyValues(options, context)
  if (!previous) return values
  const { clientId, matterId } = previous
  return changeClientOrMatter({ ...values, clientId }, { matterId }, context)
}

/** Whether `values` has text, hours, a quantity, a rate or a receipt. Codes can be prefilled. */
export function hasContent(values: FormValues, codes: FormContext['codes']): boolean {
  if (getEntryText(values).trim() !== '') return true
  if (values.kind === 'time') return !isDurationEmpty(values.duration)
  const hasQuantity = values.quantity.trim() !== '' && !hasFixedQuantity(values, codes)
  return hasQuantity || values.unitRate.trim() !== '' || values.receiptIds.length > 0
}

/** Returns `values` as those of entry `id`. A timer belongs to one entry, so a copy has none. */
export function copyValues<Values extends FormValues>(values: Values, id: string): Values {
  if (id === values.id) return values
  return values.kind === 'time' ? { ...values, id, timerId: null } : { ...values, id }
}

/** A duplicate is other work, so it has neither the measured seconds nor the receipts of `original`. */
function createDuplicateValues(original: EntryInput, id: string, context: FormContext): FormValues {
  const source =
    original.kind === 'time'
      ? { ...original, unroundedSeconds: null }
      : { ...original, receiptIds: [] }
  return copyValues(convertToFormValues(source, context.decimalSeparator), id)
}

function createEmptyValues({ id, kind, date }: NewEntryOptions, context: FormContext): FormValues {
  const common = { id, date, clientId: null, matterId: null, udf: {} }
  if (kind === 'expense') {
    return {
      ...common,
      kind,
      expenseCodeId: null,
      quantity: '',
      unitRate: '',
      description: '',
      receiptIds: [],
    }
  }
  return {
    ...common,
    kind,
    duration: { source: 'text', text: '' },
    taskId: findUsableTaskId([context.defaultTaskId], undefined, context.codes),
    activityCodeId: null,
    billable: true,
    narrative: '',
    timerId: null,
  }
}
