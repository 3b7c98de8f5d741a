import { isRefusal, type PreferenceField, type Preferences } from '@tenths/api-client'
import { DEFAULT_PREFERENCES, preferencesSchema } from './synced-preferences'
import type { SyncContext } from './sync-context'

/** Stores `preferences`, then sends each edited field alone, so a refused one blocks no other. */
export async function syncPreferences(
  context: SyncContext,
  preferences: Preferences,
): Promise<void> {
  const { preferenceRecord } = context
  const serverValues = preferencesSchema.parse(preferences)
  await preferenceRecord.updateValue((current) => ({ ...current, serverValues }))
  for (const field of preferencesSchema.keyof().options) {
    if (field in preferenceRecord.getSnapshot().unsyncedValues) await pushField(context, field)
  }
}

async function pushField(context: SyncContext, field: PreferenceField): Promise<void> {
  const { api, preferenceRecord, reportError } = context
  const sentValue = preferenceRecord.getSnapshot().unsyncedValues[field]
  let { serverValues } = preferenceRecord.getSnapshot()
  try {
    const preferences = { ...DEFAULT_PREFERENCES, [field]: sentValue }
    serverValues = await api.updatePreferences({ updateMask: [field], preferences })
  } catch (error) {
    if (!isRefusal(error, 'invalid_request', 'too_large')) throw error
    reportError(new Error(`The server refused preference ${field}; the edit is reverted`))
  }

  await preferenceRecord.updateValue((current) => {
    const { [field]: latestValue, ...otherValues } = current.unsyncedValues
    const unsyncedValues = latestValue === sentValue ? otherValues : current.unsyncedValues
    return { serverValues, unsyncedValues }
  })
}
