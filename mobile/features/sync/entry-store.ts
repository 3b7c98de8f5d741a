import type { CodeLabels, EntryAction, EntryInput, WarningType } from '@tenths/api-client'
import type { Clock } from '@/lib/clock'
import { createEntryQueries, type EntryQueries } from './entry-queries'
import {
  advanceBaseVersion,
  extractEntryInput,
  hasSameContent,
  type EntryRecord,
} from './entry-record'
import { resolveRedundantConflict } from './entry-results'
import { inheritEarlierTimers } from './entry-timers'
import type { LocalEntry } from './local-entry'
import { hasSameDuration } from './merge-duration'
import type { RecordStore, RecordUpdater } from './record-store'
import { resolveConflict, type ConflictChoice } from './resolve-conflict'
import { listSplitDraftIds } from './split-drafts'
import { UNSYNCED_INDEX_KEY } from './sync-record'
import { withdrawRelease } from './withdraw-release'

export interface EntryEdit {
  entry: EntryInput
  labels: CodeLabels
  /** The `baseVersion` of the entry when the user opened it; 0 for a new entry. */
  baseVersion: number
  /** For a release, the warnings that the user was shown. */
  warnings?: WarningType[]
  /** For a split, the new drafts that take the time that this edit removes. */
  splitDraftIds?: string[]
  /** For a new draft of a split, the entry that its time comes from. */
  splitFromId?: string
  /** The user did not edit the hours, which differ from the stored ones if a pull changed those. */
  isDurationUnedited?: boolean
}

/**
 * The user's entries, in no particular order. A write resolves once it is stored on the phone. It
 * rejects if storage fails or the entry is queued for release. It checks no business rule.
 */
export interface EntryStore extends EntryQueries {
  /** Returns the drafts that are not sent until the server accepts the split of entry `id`. */
  listSplitDraftIds: (id: string) => string[]
  /** Returns the content of every save and release that the server has not applied. */
  listUnsyncedInputs: () => EntryInput[]
  saveEntry: (edit: EntryEdit) => Promise<void>
  /** Notifies once for the whole batch. After a failure, the earlier `edits` stay queued. */
  releaseEntries: (edits: readonly EntryEdit[]) => Promise<void>
  /** Makes a queued entry a draft again. Resolves to false if its release has been sent. */
  withdrawRelease: (id: string) => Promise<boolean>
  /** Saves a draft, or resolves to false if an entry or tombstone already has its id. */
  createEntryIfAbsent: (
    draft: Pick<EntryEdit, 'entry' | 'labels' | 'splitFromId'>,
  ) => Promise<boolean>
  deleteEntry: (entry: LocalEntry) => Promise<void>
  /** Undoes `deleteEntry(entry)`, also after the deletion has synced. */
  restoreEntry: (entry: LocalEntry) => Promise<void>
  /** Rejects if the server's version is no longer the one in `entry.conflict`. */
  resolveConflict: (entry: LocalEntry, choice: ConflictChoice) => Promise<void>
}

interface EntryStoreOptions {
  records: RecordStore<EntryRecord>
  clock: Clock
  createId: () => string
  onEdit: () => void
}

export function createEntryStore(options: EntryStoreOptions): EntryStore {
  const { records, clock, createId, onEdit } = options
  const queries = createEntryQueries(records)

  function applyEdit(
    record: EntryRecord | undefined,
    action: EntryAction,
    edit: EntryEdit,
  ): EntryRecord | undefined {
    const { entry, labels, baseVersion, warnings, splitDraftIds = [], isDurationUnedited } = edit
    if (record?.localChange?.action === 'release' && !record.conflictReason) {
      if (action === 'release' && hasSameContent(entry, record.localChange.entry)) return record
      throw new Error(`Cannot ${action} entry ${entry.id}: it is queued for release`)
    }
    const replacedEntry = record?.localChange?.entry ?? record?.serverRow
    const localChange = {
      mutationId: createId(),
      action,
      baseVersion: advanceBaseVersion(baseVersion, record?.ownVersions),
      entry: extractEntryInput(inheritEarlierTimers(entry, replacedEntry)),
      warnings,
      labels,
      createdAt: (record?.serverRow ?? record?.localChange)?.createdAt ?? clock().toISOString(),
      splitFromId: (record?.serverRow ?? record?.localChange ?? edit).splitFromId,
      splitDraftIds: [...(record?.localChange?.splitDraftIds ?? []), ...splitDraftIds],
      isDurationUnchanged:
        (isDurationUnedited || hasSameDuration(entry, replacedEntry)) &&
        (!record?.localChange || record.localChange.isDurationUnchanged),
    }
    const edited = { ...record, id: entry.id, localChange, violations: undefined }
    return resolveRedundantConflict(edited, createId)
  }

  async function writeRecord(id: string, updater: RecordUpdater<EntryRecord>): Promise<void> {
    await records.updateRecord(id, updater)
    onEdit()
  }

  function writeEdit(action: EntryAction, edit: EntryEdit): Promise<void> {
    return writeRecord(edit.entry.id, (record) => applyEdit(record, action, edit))
  }

  return {
    ...queries,
    listSplitDraftIds: (id) => listSplitDraftIds(records, id),
    listUnsyncedInputs: () =>
      records
        .findRecords(UNSYNCED_INDEX_KEY)
        .flatMap(({ localChange }) =>
          localChange && localChange.action !== 'delete' ? [localChange.entry] : [],
        ),
    saveEntry: (edit) => writeEdit('save', edit),
    releaseEntries: (edits) =>
      records
        .updateRecords(
          edits.map((edit) => [edit.entry.id, (record) => applyEdit(record, 'release', edit)]),
        )
        .finally(onEdit),
    async withdrawRelease(id) {
      await writeRecord(id, (record) => record && withdrawRelease(record))
      return queries.getEntry(id)?.isEditable ?? false
    },
    async createEntryIfAbsent(draft) {
      let wasAbsent = false
      await writeRecord(draft.entry.id, (record) => {
        wasAbsent = record === undefined
        return record ?? applyEdit(record, 'save', { ...draft, baseVersion: 0 })
      })
      return wasAbsent
    },
    deleteEntry: (entry) =>
      writeEdit('delete', { ...convertToEdit(entry), isDurationUnedited: true }),
    restoreEntry: (entry) => writeEdit('save', convertToEdit(entry)),
    async resolveConflict(entry, choice) {
      await resolveConflict({ records, createId }, entry, choice)
      onEdit()
    },
  }
}

/** Returns an edit that changes nothing in `entry`. */
export function convertToEdit(entry: LocalEntry): EntryEdit {
  return { entry, labels: entry.labels, baseVersion: entry.baseVersion }
}
