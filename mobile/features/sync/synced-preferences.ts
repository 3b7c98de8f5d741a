import type { Preferences } from '@tenths/api-client'
import isDeepEqual from 'fast-deep-equal'
import { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { deriveObservable, type Observable } from '@/lib/observable'
import { openValueStore, type ValueStore } from '@/lib/value-store'
import { codeLabelsSchema } from './entry-schema'

type PreferenceEdit = Partial<Preferences> | ((current: Preferences) => Partial<Preferences>)

export interface SyncedPreferences extends Observable<Preferences> {
  /** Pass a function to edit a list, so that the edit starts from the latest stored value. */
  updatePreferences: (edit: PreferenceEdit) => Promise<void>
}

export interface PreferenceRecord {
  serverValues: Preferences
  /** Edits are queued by field, so two phones that edit different fields both keep theirs. */
  unsyncedValues: Partial<Preferences>
}

export const DEFAULT_PREFERENCES: Preferences = {
  defaultTaskId: null,
  pinnedMatters: [],
  abbreviations: [],
  dailyGoalMinutes: null,
  annualTargetMinutes: null,
  daysOff: [],
  eveningReminderTime: null,
}

export const preferencesSchema = z.object({
  defaultTaskId: z.string().nullable(),
  pinnedMatters: z.array(
    z.object({ clientId: z.string(), matterId: z.string(), labels: codeLabelsSchema }),
  ),
  abbreviations: z.array(z.object({ shortcut: z.string(), expansion: z.string() })),
  dailyGoalMinutes: z.number().nullable(),
  annualTargetMinutes: z.number().nullable(),
  daysOff: z.array(z.string()),
  eveningReminderTime: z.string().nullable(),
})

export function openPreferenceRecord(
  storage: KeyValueStorage,
): Promise<ValueStore<PreferenceRecord>> {
  return openValueStore<PreferenceRecord>({
    storage,
    key: 'preferences',
    schema: z.object({
      serverValues: preferencesSchema,
      unsyncedValues: preferencesSchema.partial(),
    }),
    initialValue: { serverValues: DEFAULT_PREFERENCES, unsyncedValues: {} },
  })
}

export function createSyncedPreferences(
  record: ValueStore<PreferenceRecord>,
  onEdit: () => void,
): SyncedPreferences {
  return {
    ...deriveObservable([record], () => mergePreferences(record.getSnapshot()), isDeepEqual),
    async updatePreferences(edit) {
      await record.updateValue((current) => {
        const values = typeof edit === 'function' ? edit(mergePreferences(current)) : edit
        return { ...current, unsyncedValues: { ...current.unsyncedValues, ...values } }
      })
      onEdit()
    },
  }
}

function mergePreferences({ serverValues, unsyncedValues }: PreferenceRecord): Preferences {
  return { ...serverValues, ...unsyncedValues }
}
