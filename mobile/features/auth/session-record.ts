import { z } from 'zod'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { readStoredValue, writeStoredValue } from '@/lib/stored-value'

const STORAGE_KEY = 'auth/session'

const sessionRecordSchema = z.object({
  firm: z.object({ firmId: z.string(), firmName: z.string() }),
  /** Null between Firm connect and sign-in. */
  user: z.object({ id: z.string(), name: z.string() }).nullable(),
  /** Set before the user's data is cleared, so that the next launch finishes an interrupted sign-out. */
  isSigningOut: z.boolean().optional(),
})

/** The connected firm and the signed-in user. The token is in the secure store. */
export type SessionRecord = z.infer<typeof sessionRecordSchema>
export type ConnectedFirm = SessionRecord['firm']
export type SessionUser = NonNullable<SessionRecord['user']>

/** An unreadable record counts as missing. The user's data stays and returns at the next sign-in. */
export async function readSessionRecord(storage: KeyValueStorage): Promise<SessionRecord | null> {
  const stored = await readStoredValue(storage, STORAGE_KEY, sessionRecordSchema)
  return stored.status === 'found' ? stored.value : null
}

export function writeSessionRecord(storage: KeyValueStorage, record: SessionRecord): Promise<void> {
  return writeStoredValue(storage, STORAGE_KEY, record)
}

export function removeSessionRecord(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY)
}
