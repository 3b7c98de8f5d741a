import { isRefusal, type MutationResult } from '@tenths/api-client'
import type { RecordStore, RecordUpdate } from './record-store'
import { UNSYNCED_INDEX_KEY, type Change, type SyncRecord } from './sync-record'

const MAX_BATCH_SIZE = 50

type AnyRecord = SyncRecord<{ version: number }, Change>

interface PushOptions<Stored extends AnyRecord, Result extends MutationResult> {
  records: RecordStore<Stored>
  /** Whether the record's `localChange` must wait for the user. */
  isBlocked: (record: Stored) => boolean
  /** Whether a change, even one that was sent before, must wait for a later run. */
  isDeferred?: (change: NonNullable<Stored['sentMutation']>) => boolean
  sendMutations: (mutations: NonNullable<Stored['sentMutation']>[]) => Promise<Result[]>
  /** Adds steps before and after `writeResults`, which stores the `results` of one batch. */
  wrapResultWrite?: (
    results: (Result | MutationResult)[],
    writeResults: () => Promise<void>,
  ) => Promise<void>
  applyResult: (record: Stored | undefined, result: Result | MutationResult) => Stored | undefined
}

/** Pushes local changes in batches until each has one result. */
export async function pushChanges<Stored extends AnyRecord, Result extends MutationResult>(
  options: PushOptions<Stored, Result>,
): Promise<void> {
  const { records, isBlocked, isDeferred, sendMutations, wrapResultWrite, applyResult } = options
  const acknowledgedMutationIds = new Set<string>()

  function isSendable(record: Stored): boolean {
    const change = record.sentMutation ?? (isBlocked(record) ? undefined : record.localChange)
    return (
      change !== undefined &&
      !acknowledgedMutationIds.has(change.mutationId) &&
      !isDeferred?.(change)
    )
  }

  function markAsSent(record: Stored | undefined): Stored | undefined {
    if (!record || record.sentMutation || !isSendable(record)) return record
    return { ...record, sentMutation: record.localChange }
  }

  async function sendBatch(ids: string[]): Promise<void> {
    const batch = ids.flatMap((id) => {
      const mutation = records.getRecord(id)?.sentMutation
      return mutation ? [{ id, mutation }] : []
    })

    let results: (Result | MutationResult)[]
    try {
      results = await sendMutations(batch.map(({ mutation }) => mutation))
    } catch (error) {
      if (!isRefusal(error, 'invalid_request', 'too_large')) throw error
      // The refusal does not say which mutation caused it.
      if (batch.length > 1) return sendEachMutation(ids)
      results = batch.map(({ mutation }) => createUnstorableResult(mutation.mutationId))
    }

    const updates = batch.map(({ id, mutation }, index): RecordUpdate<Stored> => {
      const result = results[index]
      if (result?.mutationId !== mutation.mutationId) {
        throw new Error(`The response has no result for mutation ${mutation.mutationId}`)
      }
      acknowledgedMutationIds.add(mutation.mutationId)
      return [id, (record) => applyResult(record, result)]
    })
    const writeResults = (): Promise<void> => records.updateRecords(updates)
    await (wrapResultWrite ? wrapResultWrite(results, writeResults) : writeResults())
  }

  async function sendEachMutation(ids: string[]): Promise<void> {
    for (const id of ids) await sendBatch([id])
  }

  function selectBatchIds(): string[] {
    const sendableRecords = records.findRecords(UNSYNCED_INDEX_KEY).filter(isSendable)
    return sendableRecords.slice(0, MAX_BATCH_SIZE).map((record) => record.id)
  }

  for (let ids = selectBatchIds(); ids.length > 0; ids = selectBatchIds()) {
    await records.updateRecords(ids.map((id) => [id, markAsSent]))
    await sendBatch(ids)
  }
}

function createUnstorableResult(mutationId: string): MutationResult {
  return { mutationId, outcome: 'conflict', isApplied: false, reason: 'unstorable', violations: [] }
}
