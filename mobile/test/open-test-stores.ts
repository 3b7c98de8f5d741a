import { randomUUID } from 'node:crypto'
import type { Entry } from '@tenths/api-client'
import {
  openSyncStores,
  type SyncStores,
  type SyncStoresOptions,
} from '@/features/sync/sync-stores'
import { createMemoryStorage } from './memory-storage'

export function openTestStores(overrides: Partial<SyncStoresOptions> = {}): Promise<SyncStores> {
  return openSyncStores({
    storage: createMemoryStorage(),
    clock: () => new Date('2027-01-22T10:00:00Z'),
    createId: randomUUID,
    reportError(error) {
      throw error
    },
    ...overrides,
  })
}

/** Stores `serverRows` as a pull does. */
export function storeServerRows({ internals }: SyncStores, serverRows: Entry[]): Promise<void> {
  return internals.entryRecords.updateRecords(
    serverRows.map((serverRow) => [serverRow.id, () => ({ id: serverRow.id, serverRow })]),
  )
}
