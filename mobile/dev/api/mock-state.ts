import type {
  ActivityEvent,
  CodePage,
  Entry,
  FirmSettings,
  MutationResult,
  Preferences,
  Timer,
  User,
} from '@tenths/api-client'
import { DEFAULT_PREFERENCES } from '@/features/sync/synced-preferences'
import type { Clock } from '@/lib/clock'

export type CodeLists = Omit<CodePage, 'totalCount' | 'cursor' | 'hasMore'>

export interface UserData {
  userId: string
  changeCounter: number
  entries: Map<string, Entry>
  timers: Map<string, Timer>
  receipts: Map<string, ArrayBuffer>
  resultsByMutationId: Map<string, MutationResult>
  preferences: Preferences
}

export interface MockState {
  clock: Clock
  firm: FirmSettings
  /** While true, every request fails with a network error. */
  isOffline: boolean
  receiptsEnabled: boolean
  syncEpoch: string
  codes: CodeLists
  codeVersion: number
  credentialCount: number
  usersBySignInCode: Map<string, User>
  usersByToken: Map<string, User>
  dataByUserId: Map<string, UserData>
  activityEvents: Map<string, ActivityEvent>
}

export const NO_CODES: CodeLists = {
  clients: [],
  matters: [],
  tasks: [],
  activityCodes: [],
  expenseCodes: [],
}

export const MOCK_USER: User = { id: 'user-1', name: 'Dana Okafor', email: 'dana@northgate.test' }

export const MOCK_FIRM: FirmSettings = {
  firmId: 'northgate',
  firmName: 'Northgate Law LLP',
  licenceActive: true,
  requireEncryption: false,
  requirePin: false,
  roundingMinutes: 6,
  minEntryHours: '0.1',
  maxDayHours: '24',
  narrativeRequired: true,
  udfDefs: [],
  currency: 'USD',
  timeZone: 'America/New_York',
  workingDays: [1, 2, 3, 4, 5],
  dailyGoalMinutes: 450,
  lockDate: null,
  updatedAt: '2027-01-01T00:00:00.000Z',
}

export function createMockState(clock: Clock): MockState {
  return {
    clock,
    firm: { ...MOCK_FIRM },
    isOffline: false,
    receiptsEnabled: false,
    syncEpoch: 'epoch-1',
    codes: NO_CODES,
    codeVersion: 0,
    credentialCount: 0,
    usersBySignInCode: new Map(),
    usersByToken: new Map(),
    dataByUserId: new Map(),
    activityEvents: new Map(),
  }
}

export function getUserData(state: MockState, userId: string = MOCK_USER.id): UserData {
  const data = state.dataByUserId.get(userId) ?? {
    userId,
    changeCounter: 0,
    entries: new Map(),
    timers: new Map(),
    receipts: new Map(),
    resultsByMutationId: new Map(),
    preferences: DEFAULT_PREFERENCES,
  }
  state.dataByUserId.set(userId, data)
  return data
}
