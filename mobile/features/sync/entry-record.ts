import type { CodeLabels, Entry, EntryInput, EntryMutation, Violation } from '@tenths/api-client'
import isDeepEqual from 'fast-deep-equal'
import { z } from 'zod'
import { getIdPrefix } from './derived-ids'
import {
  codeLabelsSchema,
  entryInputSchema,
  serverEntrySchema,
  violationSchema,
} from './entry-schema'
import type { SyncRecord } from './sync-record'

export interface EntryChange extends EntryMutation {
  labels: CodeLabels
  /** When the entry was first saved. */
  createdAt: string
  /** The drafts that took over part of this entry's time. They are sent once this change applies. */
  splitDraftIds?: string[]
  /** None of the edits in this change altered the duration. */
  isDurationUnchanged?: boolean
}

const conflictReasonSchema = z.enum([
  'changed_elsewhere',
  'additional_time',
  'timer_already_recorded',
  'server_restored',
  'server_restored_after_release',
])

export interface EntryRecord extends SyncRecord<Entry, EntryChange> {
  /** While set, `localChange` is not sent: the user has to choose. */
  conflictReason?: z.infer<typeof conflictReasonSchema>
  /** Why the server cannot store `localChange`. While set, it is not sent. An edit clears it. */
  violations?: Violation[]
  /** Every version after `first`, up to `last`, was written by this phone. */
  ownVersions?: { first: number; last: number }
  /** Until this draft syncs, the conflicting change of another entry that it was copied from. */
  copiedMutationId?: string
  /** The `rejectReason` that the server cleared when the rejected entry became a draft. */
  draftRejectReason?: string
}

const entryChangeSchema: z.ZodType<EntryChange> = z.object({
  mutationId: z.string(),
  action: z.enum(['save', 'release', 'delete']),
  baseVersion: z.number(),
  entry: entryInputSchema,
  warnings: z
    .array(
      z.enum([
        'block_billing',
        'travel_combined',
        'missing_subject',
        'vague_wording',
        'clerical_work',
        'likely_duplicate',
      ]),
    )
    .optional(),
  labels: codeLabelsSchema,
  createdAt: z.string(),
  splitFromId: z.string().optional(),
  splitDraftIds: z.array(z.string()).optional(),
  isDurationUnchanged: z.boolean().optional(),
})

export const entryRecordSchema: z.ZodType<EntryRecord> = z.object({
  id: z.string(),
  serverRow: serverEntrySchema.optional(),
  localChange: entryChangeSchema.optional(),
  sentMutation: entryChangeSchema.optional(),
  conflictReason: conflictReasonSchema.optional(),
  violations: z.array(violationSchema).optional(),
  ownVersions: z.object({ first: z.number(), last: z.number() }).optional(),
  copiedMutationId: z.string().optional(),
  draftRejectReason: z.string().optional(),
})

/** Returns only the fields of `entry` that a mutation carries. */
export function extractEntryInput(entry: EntryInput): EntryInput {
  return entryInputSchema.parse(entry)
}

/**
 * Moves `baseVersion` past this phone's own applied mutations, so that an editor left open during
 * a sync conflicts only with what another device wrote.
 */
export function advanceBaseVersion(
  baseVersion: number,
  ownVersions: EntryRecord['ownVersions'],
): number {
  if (!ownVersions || baseVersion < ownVersions.first) return baseVersion
  return Math.max(baseVersion, ownVersions.last)
}

/** Returns `record` with `serverRow`. A draft inherits the `rejectReason` of the replaced row. */
export function replaceServerRow(record: EntryRecord, serverRow: Entry | undefined): EntryRecord {
  const draftRejectReason = serverRow?.status === 'draft' ? getRejectReason(record) : undefined
  return { ...record, serverRow, draftRejectReason }
}

/** Returns only the fields of `record` that come from the server. */
export function extractServerState(record: EntryRecord): EntryRecord {
  const { id, serverRow, draftRejectReason } = record
  return { id, serverRow, draftRejectReason }
}

/** Returns `serverRow` unless it is a tombstone. */
export function getLiveServerRow({ serverRow }: EntryRecord): Entry | null {
  return serverRow && !serverRow.isDeleted ? serverRow : null
}

export function getRejectReason(record: EntryRecord): string | undefined {
  return record.serverRow?.rejectReason ?? record.draftRejectReason
}

export function getEntrySeconds(entry: EntryInput | undefined): number | undefined {
  return entry?.kind === 'time' ? (entry.unroundedSeconds ?? undefined) : undefined
}

export function hasSameContent(left: EntryInput, right: EntryInput): boolean {
  return isDeepEqual(normalizeContent(left), normalizeContent(right))
}

/** The server omits an empty list and reformats decimals, so `12.50` has to equal `12.5`. */
function normalizeContent(entry: EntryInput): object {
  const input = extractEntryInput(entry)
  if (input.kind === 'time') {
    // An offer has its own id as `timerId`, but null if an older app made it, and an earlier offer
    // id if it is the copy of a deleted offer.
    const isOwnTimerId = !input.timerId || getIdPrefix(input.timerId) === getIdPrefix(input.id)
    const timerId = isOwnTimerId ? input.id : input.timerId
    return { ...input, timerId, earlierTimerIds: input.earlierTimerIds ?? [] }
  }
  const { quantity, unitRate } = input
  return {
    ...input,
    quantity: quantity && Number(quantity),
    unitRate: unitRate && Number(unitRate),
  }
}
