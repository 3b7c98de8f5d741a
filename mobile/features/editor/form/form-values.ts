import type { EntryInput, TimeEntryInput } from '@tenths/api-client'
import { z } from 'zod'
import { formatDecimalInput } from '@/features/rules/parse-decimal'

/**
 * Bounds what a paste can put in a field, because unsaved input is stored and Android reads at most
 * 2 MB per value. It is far above every field's own limit, so truncated text always shows an error.
 */
export const MAX_INPUT_LENGTH = 20_000

const CURRENCY_DECIMAL_PLACES = 2

const codeIdSchema = z.string().nullable()

const durationInputSchema = z.discriminatedUnion('source', [
  // Untouched hours keep their unrounded seconds, which the displayed text no longer holds.
  z.object({
    source: z.literal('stored'),
    durationMinutes: z.number(),
    unroundedSeconds: z.number().nullable(),
  }),
  z.object({ source: z.literal('text'), text: z.string() }),
  z.object({ source: z.literal('range'), startTime: z.string(), endTime: z.string() }),
])

const commonValuesSchema = z.object({
  id: z.string(),
  date: z.string(),
  clientId: codeIdSchema,
  matterId: codeIdSchema,
  udf: z.record(z.string(), z.string()),
})

const timeValuesSchema = commonValuesSchema.extend({
  kind: z.literal('time'),
  duration: durationInputSchema,
  taskId: codeIdSchema,
  activityCodeId: codeIdSchema,
  billable: z.boolean(),
  narrative: z.string(),
  timerId: z.string().nullable(),
})

const expenseValuesSchema = commonValuesSchema.extend({
  kind: z.literal('expense'),
  expenseCodeId: codeIdSchema,
  quantity: z.string(),
  unitRate: z.string(),
  description: z.string(),
  receiptIds: z.array(z.string()),
})

/** The shape of an editor's input exactly as typed, whether or not it is valid. */
export const formValuesSchema = z.discriminatedUnion('kind', [
  timeValuesSchema,
  expenseValuesSchema,
])

export type DurationInput = z.infer<typeof durationInputSchema>
export type TimeFormValues = z.infer<typeof timeValuesSchema>
export type ExpenseFormValues = z.infer<typeof expenseValuesSchema>
export type FormValues = z.infer<typeof formValuesSchema>

export function convertToFormValues(entry: EntryInput, decimalSeparator: string): FormValues {
  if (entry.kind === 'time') return convertToTimeValues(entry)
  return expenseValuesSchema.parse({
    ...entry,
    quantity: formatDecimalInput(entry.quantity, decimalSeparator),
    unitRate: formatRateInput(entry.unitRate, decimalSeparator),
  })
}

export function convertToTimeValues(entry: TimeEntryInput): TimeFormValues {
  const { durationMinutes, unroundedSeconds } = entry
  const duration: DurationInput = durationMinutes
    ? { source: 'stored', durationMinutes, unroundedSeconds }
    : { source: 'text', text: '' }
  return timeValuesSchema.parse({ ...entry, duration })
}

export function formatRateInput(unitRate: string | null, decimalSeparator: string): string {
  return formatDecimalInput(unitRate, decimalSeparator, CURRENCY_DECIMAL_PLACES)
}
