import type { EntryInput, Violation, ViolationReason } from '@tenths/api-client'
import Decimal from 'decimal.js'
import { z } from 'zod'
import {
  MAX_DECIMAL_PLACES,
  MAX_DURATION_MINUTES,
  MAX_RECEIPT_COUNT,
  MAX_TEXT_LENGTH,
  MAX_UDF_VALUE_LENGTH,
  QUANTITY_LIMIT,
  UNIT_RATE_LIMIT,
} from '@/features/rules/limits'
import { countCodePoints } from '@/features/rules/storable-text'
import { isWorkDate } from '@/lib/work-date'
import { isDurationEmpty } from './duration-input'
import type { FormValues } from './form-values'

// Each zod issue's message is a `ViolationReason`.
const reasonSchema = z.enum(['invalid', 'too_long', 'above_maximum'] satisfies ViolationReason[])

function createTextSchema(maxLength: number): z.ZodType<string> {
  return z.string().refine((text) => countCodePoints(text) <= maxLength, 'too_long')
}

function createDecimalSchema(limit: number): z.ZodType<string> {
  return z
    .string()
    .refine((value) => new Decimal(value).decimalPlaces() <= MAX_DECIMAL_PLACES, 'invalid')
    .refine((value) => new Decimal(value).lt(limit), 'above_maximum')
}

const storableEntrySchema = z
  .object({
    date: z.string().refine(isWorkDate, 'invalid'),
    durationMinutes: z.number().max(MAX_DURATION_MINUTES, 'above_maximum').nullable(),
    quantity: createDecimalSchema(QUANTITY_LIMIT).nullable(),
    unitRate: createDecimalSchema(UNIT_RATE_LIMIT).nullable(),
    narrative: createTextSchema(MAX_TEXT_LENGTH),
    description: createTextSchema(MAX_TEXT_LENGTH),
    receiptIds: z.array(z.string()).max(MAX_RECEIPT_COUNT, 'above_maximum'),
    udf: z.record(z.string(), createTextSchema(MAX_UDF_VALUE_LENGTH)),
  })
  .partial()

/** Returns why `entry`, built from `values`, cannot be stored even as a draft. */
export function findInputViolations(values: FormValues, entry: EntryInput): Violation[] {
  const issues = storableEntrySchema.safeParse(entry).error?.issues ?? []
  return [
    ...findUnparsableFields(values, entry).map((field) => createViolation(field, 'invalid')),
    ...issues.map(({ path, message }) =>
      createViolation(path.join('.'), reasonSchema.parse(message)),
    ),
  ]
}

function findUnparsableFields(values: FormValues, entry: EntryInput): string[] {
  if (values.kind === 'time' && entry.kind === 'time') {
    const isUnparsable = entry.durationMinutes === null && !isDurationEmpty(values.duration)
    return isUnparsable ? ['durationMinutes'] : []
  }
  if (values.kind === 'expense' && entry.kind === 'expense') {
    const fields = ['quantity', 'unitRate'] as const
    return fields.filter((field) => entry[field] === null && values[field].trim() !== '')
  }
  return []
}

function createViolation(field: string, reason: ViolationReason): Violation {
  return field === 'quantity' && reason === 'invalid'
    ? { field, reason, detail: String(MAX_DECIMAL_PLACES) }
    : { field, reason }
}
