import type { EntryInput } from '@tenths/api-client'
import { findUsableTaskId } from '@/features/codes/code-selection'
import type { WorkDate } from '@/lib/work-date'
import type { FormContext } from './form-context'
import { convertToFormValues, type FormValues } from './form-values'

export interface NewEntryOptions {
  id: string
  kind: EntryInput['kind']
  date: WorkDate
  /** The entry to duplicate. */
  original?: EntryInput
}

/** Returns the values that the editor of a new entry starts with. */
export function createNewValues(options: NewEntryOptions, context: FormContext): FormValues {
  const { id, date, original } = options
  if (!original) return createEmptyValues(options, context)

  // A duplicate repeats the billed hours, not the seconds that the original's timer measured.
  const source = original.kind === 'time' ? { ...original, unroundedSeconds: null } : original
  return { ...copyValues(convertToFormValues(source, context.decimalSeparator), id), date }
}

/** Returns `values` as those of another entry. A timer and a receipt each belong to one entry. */
export function copyValues(values: FormValues, id: string): FormValues {
  return values.kind === 'time'
    ? { ...values, id, timerId: null }
    : { ...values, id, receiptIds: [] }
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
