import type { Settings } from '@tenths/api-client'
import { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { openValueStore, type ValueStore } from '@/lib/value-store'

export type AccountSettings = Pick<Settings, 'firm' | 'user' | 'receiptsEnabled'>

/** The snapshot is null until the first download. Only the sync engine updates it. */
export type SettingsStore = ValueStore<AccountSettings | null>

const udfDefSchema = z.object({
  key: z.string(),
  label: z.string(),
  type: z.enum(['text', 'code', 'number']),
  required: z.boolean(),
  appliesTo: z.enum(['time', 'expense', 'both']),
  options: z.array(z.string()).optional(),
})

export const accountSettingsSchema: z.ZodType<AccountSettings> = z.object({
  firm: z.object({
    firmId: z.string(),
    firmName: z.string(),
    licenceActive: z.boolean(),
    requireEncryption: z.boolean(),
    requirePin: z.boolean(),
    roundingMinutes: z.number(),
    minEntryHours: z.string(),
    maxDayHours: z.string(),
    narrativeRequired: z.boolean(),
    udfDefs: z.array(udfDefSchema),
    currency: z.string(),
    timeZone: z.string(),
    workingDays: z.array(z.number()),
    dailyGoalMinutes: z.number(),
    lockDate: z.string().nullable(),
    updatedAt: z.string(),
  }),
  user: z.object({ id: z.string(), name: z.string(), email: z.string() }),
  receiptsEnabled: z.boolean(),
})

export function openSettingsStore(storage: KeyValueStorage): Promise<SettingsStore> {
  return openValueStore({
    storage,
    key: 'settings',
    schema: accountSettingsSchema.nullable(),
    initialValue: null,
  })
}
