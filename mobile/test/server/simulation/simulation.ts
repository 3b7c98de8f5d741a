import { addMilliseconds } from 'date-fns/addMilliseconds'
import type { LocalEntry } from '@/features/sync/local-entry'
import { createTestPhone, type TestPhone } from '../../test-phone'
import type { GoServer } from '../support/go-server'
import type { EntryRow } from '../support/rows'
import { createTestAccount, type TestAccount } from '../test-account'
import { createFaultyStorage, type FaultyStorage } from './faults'
import { createExpectedState, type ExpectedState } from './expected-state'
import { PHONE_COUNT } from './schedule'

export interface Device {
  index: number
  phone: TestPhone
  storage: FaultyStorage
  /** The entry as it was when the editor opened. */
  editorEntry?: LocalEntry
  /** The entry that Undo restores. */
  deletedEntry?: LocalEntry
}

/** The state of one schedule: a new user with several phones. */
export interface Simulation {
  account: TestAccount
  devices: Device[]
  expectedState: ExpectedState
  lateRequests: Request[]
  /** Each released entry as it was first seen in PostgreSQL. */
  releasedRows: Map<string, EntryRow>
  /** Returns sequential UUIDs, so that a seed reproduces a run. */
  createId: () => string
}

export async function createSimulation(server: GoServer): Promise<Simulation> {
  const account = await createTestAccount(server)
  let idCount = 0
  function createId(): string {
    idCount += 1
    return `${String(idCount).padStart(8, '0')}-0000-4000-8000-000000000000`
  }

  const devices: Device[] = []
  for (let index = 0; index < PHONE_COUNT; index += 1) {
    const storage = createFaultyStorage()
    const { baseUrl } = server
    const phone = await createTestPhone({ baseUrl, token: account.token, storage, createId })
    // Actions on two real phones do not fall in the same millisecond.
    phone.now = addMilliseconds(phone.now, index * 10)
    devices.push({ index, phone, storage })
  }
  const expectedState = createExpectedState()
  return { account, devices, expectedState, lateRequests: [], releasedRows: new Map(), createId }
}

export function getDevice({ devices }: Simulation, phoneIndex: number): Device {
  const device = devices[phoneIndex]
  if (!device) throw new Error(`phoneIndex ${phoneIndex} is out of range`)
  return device
}
