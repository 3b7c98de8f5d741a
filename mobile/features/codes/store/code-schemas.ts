import type {
  Client,
  ClientGuidelines,
  ExpenseCode,
  Matter,
  Task,
  WarningType,
} from '@tenths/api-client'
import { z } from 'zod'

const guidelinesSchema = z.object({
  roundingMinutes: z.number().nullable(),
  taskRequired: z.boolean(),
  activityRequired: z.boolean(),
  minNarrativeLength: z.number(),
  forbiddenPhrases: z.array(z.string()),
  prohibitedExpenseCodeIds: z.array(z.string()),
  unitRateCaps: z.record(z.string(), z.string()),
  receiptRequiredAbove: z.string().nullable(),
  // Any string is accepted, so that a warning added to the server does not make a chunk unreadable.
  enabledWarnings: z.array(z.custom<WarningType>((value) => typeof value === 'string')),
}) satisfies z.ZodType<ClientGuidelines>

export const clientSchema: z.ZodType<Client> = z.object({
  id: z.string(),
  number: z.string(),
  name: z.string(),
  open: z.boolean(),
  guidelines: guidelinesSchema.optional(),
})

export const matterSchema: z.ZodType<Matter> = z.object({
  id: z.string(),
  clientId: z.string(),
  number: z.string(),
  name: z.string(),
  open: z.boolean(),
  allowedTaskIds: z.array(z.string()),
  billable: z.boolean(),
})

/** Tasks and activity codes have the same fields. */
export const labelledCodeSchema = z.object({
  id: z.string(),
  code: z.string(),
  label: z.string(),
  open: z.boolean(),
}) satisfies z.ZodType<Task>

export const expenseCodeSchema: z.ZodType<ExpenseCode> = labelledCodeSchema.extend({
  unitRate: z.string().nullable(),
  requiresQuantity: z.boolean(),
})

export const checkpointSchema = z.object({
  cursor: z.string(),
  /** False until the first download has reached its last page. */
  isComplete: z.boolean(),
  /** By list name. The counts reveal a missing chunk, and exclude one from an interrupted write. */
  chunkCounts: z.record(z.string(), z.number()),
})

export type Checkpoint = z.infer<typeof checkpointSchema>
