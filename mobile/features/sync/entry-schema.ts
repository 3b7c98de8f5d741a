import type { CodeLabels, Entry, EntryInput, Violation } from '@tenths/api-client'
import { z } from 'zod'

export const codeLabelsSchema: z.ZodType<CodeLabels> = z.record(z.string(), z.string().optional())

export const violationSchema: z.ZodType<Violation> = z.object({
  field: z.string(),
  // A reason added by a newer server must not make the stored entry unreadable.
  reason: z
    .enum([
      'required',
      'invalid',
      'too_long',
      'too_short',
      'unknown_code',
      'closed',
      'client_mismatch',
      'not_allowed',
      'not_billable',
      'not_rounded',
      'below_minimum',
      'above_maximum',
      'day_limit_exceeded',
      'date_locked',
      'forbidden_phrase',
    ])
    .catch('invalid'),
  detail: z.string().optional(),
})

const commonInputShape = {
  id: z.string(),
  date: z.string(),
  clientId: z.string().nullable(),
  matterId: z.string().nullable(),
  udf: z.record(z.string(), z.string()),
}

const timeInputSchema = z.object({
  ...commonInputShape,
  kind: z.literal('time'),
  taskId: z.string().nullable(),
  activityCodeId: z.string().nullable(),
  durationMinutes: z.number().nullable(),
  unroundedSeconds: z.number().nullable(),
  billable: z.boolean(),
  narrative: z.string(),
  timerId: z.string().nullable(),
  earlierTimerIds: z.array(z.string()).optional(),
})

const expenseInputSchema = z.object({
  ...commonInputShape,
  kind: z.literal('expense'),
  expenseCodeId: z.string().nullable(),
  quantity: z.string().nullable(),
  unitRate: z.string().nullable(),
  description: z.string(),
  receiptIds: z.array(z.string()),
})

/** Parsing also strips every property that is not part of the input. */
export const entryInputSchema: z.ZodType<EntryInput> = z.discriminatedUnion('kind', [
  timeInputSchema,
  expenseInputSchema,
])

const entryStateShape = {
  userId: z.string(),
  version: z.number(),
  status: z.enum(['draft', 'released', 'rejected']),
  isDeleted: z.boolean(),
  wasRejected: z.boolean(),
  rejectReason: z.string().nullable(),
  violations: z.array(violationSchema),
  labels: codeLabelsSchema,
  createdAt: z.string(),
  updatedAt: z.string(),
  releasedAt: z.string().nullable(),
  splitFromId: z.string().optional(),
}

export const serverEntrySchema: z.ZodType<Entry> = z.discriminatedUnion('kind', [
  timeInputSchema.extend({ ...entryStateShape, hours: z.string().nullable() }),
  expenseInputSchema.extend({ ...entryStateShape, amount: z.string().nullable() }),
])
