import type { Entry, EntryMutation } from '@tenths/api-client'
import type { EntryChange, EntryRecord } from './entry-record'
import { applyEntryResult } from './entry-results'
import { pushChanges } from './push-changes'
import { getRetentionStartDate } from './retention'
import type { SyncContext } from './sync-context'
import { selectNewerRow } from './sync-record'

export function pushEntries(context: SyncContext): Promise<void> {
  const { api, entryRecords, syncEpoch, createId } = context
  return pushChanges({
    records: entryRecords,
    isBlocked: (record) => record.conflictReason !== undefined || record.violations !== undefined,
    async sendMutations(changes) {
      const mutations = changes.map(convertToMutation)
      return (await api.pushEntries({ syncEpoch, mutations })).results
    },
    applyResult: (record, result) => applyEntryResult(record, result, createId),
  })
}

/** The cursor is stored after its page, so an interrupted pull repeats rows and skips none. */
export async function pullEntries(context: SyncContext): Promise<void> {
  const { api, entryRecords, checkpoint, clock } = context
  // With any entry stored, the filter could hide the release of an old draft.
  const isFirstDownload =
    !checkpoint.getSnapshot().entryCursor && entryRecords.listRecords().length === 0
  const releasedFrom = isFirstDownload ? getRetentionStartDate(clock()) : undefined

  let hasMore = true
  while (hasMore) {
    const updatedSince = checkpoint.getSnapshot().entryCursor
    const page = await api.listEntries({ updatedSince, releasedFrom })
    await entryRecords.updateRecords(
      page.entries.map((entry) => [entry.id, (record) => applyPulledEntry(record, entry)]),
    )
    await checkpoint.updateValue((current) => ({ ...current, entryCursor: page.cursor }))
    hasMore = page.hasMore
  }
}

function applyPulledEntry(record: EntryRecord | undefined, entry: Entry): EntryRecord {
  const serverRow = selectNewerRow(record?.serverRow, entry)
  return record && serverRow === record.serverRow ? record : { ...record, id: entry.id, serverRow }
}

function convertToMutation(change: EntryChange): EntryMutation {
  const { mutationId, action, baseVersion, entry, warnings } = change
  return { mutationId, action, baseVersion, entry, warnings }
}
