import { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { openValueStore, type ValueStore } from '@/lib/value-store'

const checkpointSchema = z.object({
  /** The epoch in which the stored versions and cursors were issued. */
  syncEpoch: z.string().optional(),
  entryCursor: z.string().optional(),
  timerCursor: z.string().optional(),
  /** The end of the last run in which every step succeeded. */
  lastSyncedAt: z.string().nullable(),
  isLicenceLapsed: z.boolean(),
})

/** The sync engine's persistent state. */
export type CheckpointStore = ValueStore<z.infer<typeof checkpointSchema>>

export function openCheckpointStore(storage: KeyValueStorage): Promise<CheckpointStore> {
  return openValueStore({
    storage,
    key: 'sync-checkpoint',
    schema: checkpointSchema,
    initialValue: { lastSyncedAt: null, isLicenceLapsed: false },
  })
}
