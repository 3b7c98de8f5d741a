import type { CodeLabels, Timer, TimerInput, TimerMutation } from '@tenths/api-client'
import { isEqual } from 'date-fns/isEqual'
import { z } from 'zod'
import { codeLabelsSchema } from './entry-schema'
import type { SyncRecord } from './sync-record'

export type LocalTimer = TimerInput & { labels: CodeLabels }

export interface TimerChange extends TimerMutation {
  labels: CodeLabels
}

/** Time that one phone recorded on a timer, and that another phone's action left out. */
export interface AdditionalTime {
  /** The id of the draft that offers the time to the user. */
  entryId: string
  seconds: number
  timer: LocalTimer
}

/** A record is removed once the server has the timer as stopped and nothing is left to do. */
export interface TimerRecord extends SyncRecord<Timer, TimerChange> {
  /** The server cannot store `localChange`, so the timer stays on this phone until it is edited. */
  isUnstorable?: boolean
  /** The synced state that `localChange` began from, less any time accepted on another phone. */
  baseTimer?: TimerInput
  /** The `startedAt` of the last running period that this phone started. */
  ownStartedAt?: string
  /** When another phone's entry removed the timer from this phone's screens. */
  hiddenAt?: string
  /** The time in that entry at `hiddenAt`, if the entry has the timer's id. */
  entrySeconds?: number
  /** The time that the server's timer loses if `localChange` applies. */
  overriddenTime?: AdditionalTime
  /** Stored with the mutation's result in one write, then moved to entry records. */
  additionalTimes?: AdditionalTime[]
}

const timerInputSchema = z.object({
  id: z.string(),
  clientId: z.string().nullable(),
  matterId: z.string().nullable(),
  taskId: z.string().nullable(),
  activityCodeId: z.string().nullable(),
  state: z.enum(['running', 'paused', 'stopped']),
  startedAt: z.string().nullable(),
  accumulatedSeconds: z.number(),
  date: z.string(),
  note: z.string(),
  billable: z.boolean().optional(),
  continuedEntryId: z.string().nullable(),
  updatedAt: z.string(),
})

const localTimerSchema = timerInputSchema.extend({ labels: codeLabelsSchema })

const timerChangeSchema = z.object({
  mutationId: z.string(),
  baseVersion: z.number(),
  timer: timerInputSchema,
  labels: codeLabelsSchema,
})

const additionalTimeSchema = z.object({
  entryId: z.string(),
  seconds: z.number(),
  timer: localTimerSchema,
})

export const timerRecordSchema: z.ZodType<TimerRecord> = z.object({
  id: z.string(),
  serverRow: localTimerSchema.extend({ userId: z.string(), version: z.number() }).optional(),
  localChange: timerChangeSchema.optional(),
  sentMutation: timerChangeSchema.optional(),
  isUnstorable: z.boolean().optional(),
  baseTimer: timerInputSchema.optional(),
  ownStartedAt: z.string().optional(),
  hiddenAt: z.string().optional(),
  entrySeconds: z.number().optional(),
  overriddenTime: additionalTimeSchema.optional(),
  additionalTimes: z.array(additionalTimeSchema).optional(),
})

export function createTimerChange(
  timer: LocalTimer,
  mutationId: string,
  baseVersion: number,
): TimerChange {
  return { mutationId, baseVersion, timer: timerInputSchema.parse(timer), labels: timer.labels }
}

export function convertToLocalTimer({ timer, labels }: TimerChange): LocalTimer {
  return { ...timer, labels }
}

/** Returns `record` with `timer` as its local change. */
export function applyTimerEdit(
  record: TimerRecord | undefined,
  timer: LocalTimer,
  mutationId: string,
): TimerRecord {
  const baseVersion = record?.localChange?.baseVersion ?? record?.serverRow?.version ?? 0
  const localChange = createTimerChange(timer, mutationId, baseVersion)
  const baseTimer = record?.localChange ? record.baseTimer : record?.serverRow
  return {
    ...record,
    id: timer.id,
    localChange,
    baseTimer,
    ownStartedAt: deriveOwnStartedAt(record, timer),
    isUnstorable: undefined,
    hiddenAt: undefined,
    entrySeconds: undefined,
  }
}

function deriveOwnStartedAt(
  record: TimerRecord | undefined,
  { startedAt, updatedAt }: LocalTimer,
): string | undefined {
  // A deduction can move `startedAt` without starting another period.
  const isSamePeriod = record && isOwnPeriod(record, deriveActiveTimer(record))
  return startedAt && (startedAt === updatedAt || isSamePeriod) ? startedAt : record?.ownStartedAt
}

/** Whether `timer` is in a running period that this phone started. */
export function isOwnPeriod({ ownStartedAt }: TimerRecord, timer: TimerInput | undefined): boolean {
  return ownStartedAt !== undefined && isEqual(ownStartedAt, timer?.startedAt ?? 0)
}

/** Returns the timer as this phone knows it, or undefined if it is stopped. */
export function deriveActiveTimer({ serverRow, localChange }: TimerRecord): LocalTimer | undefined {
  const timer = localChange
    ? convertToLocalTimer(localChange)
    : serverRow && localTimerSchema.parse(serverRow)
  return timer?.state === 'stopped' ? undefined : timer
}

/** Returns the synced state that this phone's unconfirmed stop of the timer began from. */
export function getStoppedBase({ localChange, baseTimer }: TimerRecord): TimerInput | undefined {
  return localChange?.timer.state === 'stopped' ? baseTimer : undefined
}

export function appendAdditionalTime(
  record: TimerRecord,
  time: AdditionalTime | undefined,
): TimerRecord {
  return time ? { ...record, additionalTimes: [...(record.additionalTimes ?? []), time] } : record
}
