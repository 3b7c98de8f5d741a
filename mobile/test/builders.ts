import { randomUUID } from 'node:crypto'
import type {
  ActivityCode,
  Client,
  ClientGuidelines,
  CodeLabels,
  EntryState,
  ExpenseCode,
  ExpenseEntry,
  ExpenseEntryInput,
  FirmSettings,
  Matter,
  Preferences,
  Task,
  TimeEntry,
  TimeEntryInput,
  User,
} from '@tenths/api-client'
import { MOCK_FIRM, MOCK_USER } from '@/dev/api/mock-state'
import type { EntryEdit } from '@/features/sync/entry-store'
import type {
  ConflictKind,
  EntryConflict,
  LocalEntryState,
  LocalExpenseEntry,
  LocalTimeEntry,
} from '@/features/sync/local-entry'
import { DEFAULT_PREFERENCES } from '@/features/sync/synced-preferences'
import type { LocalTimer } from '@/features/sync/timer-store'

const WORK_DATE = '2027-01-22'
const INSTANT = '2027-01-22T10:00:00.000Z'

const LABELS: CodeLabels = {
  clientNumber: '10234',
  clientName: 'Alder Logistics',
  matterNumber: '0017',
  matterName: 'Harbour Lease Dispute',
}

const SERVER_STATE: EntryState = {
  userId: MOCK_USER.id,
  version: 1,
  status: 'draft',
  isDeleted: false,
  wasRejected: false,
  rejectReason: null,
  violations: [],
  labels: LABELS,
  createdAt: INSTANT,
  updatedAt: INSTANT,
  releasedAt: null,
}

export function buildFirmSettings(overrides: Partial<FirmSettings> = {}): FirmSettings {
  return { ...MOCK_FIRM, ...overrides }
}

export function buildUser(overrides: Partial<User> = {}): User {
  return { ...MOCK_USER, ...overrides }
}

export function buildPreferences(overrides: Partial<Preferences> = {}): Preferences {
  return { ...DEFAULT_PREFERENCES, ...overrides }
}

export function buildClient(overrides: Partial<Client> = {}): Client {
  return { id: 'client-1', number: '10234', name: 'Alder Logistics', open: true, ...overrides }
}

export function buildGuidelines(overrides: Partial<ClientGuidelines> = {}): ClientGuidelines {
  return {
    roundingMinutes: null,
    taskRequired: false,
    activityRequired: false,
    minNarrativeLength: 0,
    forbiddenPhrases: [],
    prohibitedExpenseCodeIds: [],
    unitRateCaps: {},
    receiptRequiredAbove: null,
    enabledWarnings: [],
    ...overrides,
  }
}

export function buildMatter(overrides: Partial<Matter> = {}): Matter {
  return {
    id: 'matter-1',
    clientId: 'client-1',
    number: '0017',
    name: 'Harbour Lease Dispute',
    open: true,
    allowedTaskIds: [],
    billable: true,
    ...overrides,
  }
}

export function buildTask(overrides: Partial<Task> = {}): Task {
  return { id: 'task-1', code: 'L330', label: 'Depositions', open: true, ...overrides }
}

export function buildActivityCode(overrides: Partial<ActivityCode> = {}): ActivityCode {
  return { id: 'activity-1', code: 'A103', label: 'Draft/revise', open: true, ...overrides }
}

export function buildExpenseCode(overrides: Partial<ExpenseCode> = {}): ExpenseCode {
  return {
    id: 'expense-code-1',
    code: 'E107',
    label: 'Delivery',
    open: true,
    unitRate: null,
    requiresQuantity: true,
    ...overrides,
  }
}

export function buildTimeInput(overrides: Partial<TimeEntryInput> = {}): TimeEntryInput {
  return {
    kind: 'time',
    id: randomUUID(),
    date: WORK_DATE,
    clientId: 'client-1',
    matterId: 'matter-1',
    taskId: null,
    activityCodeId: null,
    udf: {},
    durationMinutes: 60,
    unroundedSeconds: 3600,
    billable: true,
    narrative: 'Prepare outline for site manager deposition',
    timerId: null,
    ...overrides,
  }
}

export function buildExpenseInput(overrides: Partial<ExpenseEntryInput> = {}): ExpenseEntryInput {
  return {
    kind: 'expense',
    id: randomUUID(),
    date: WORK_DATE,
    clientId: 'client-1',
    matterId: 'matter-1',
    expenseCodeId: 'expense-code-1',
    udf: {},
    quantity: '3',
    unitRate: '12.50',
    description: 'Courier, bound briefs to the court',
    receiptIds: [],
    ...overrides,
  }
}

export function buildServerTimeEntry(overrides: Partial<TimeEntry> = {}): TimeEntry {
  return { ...buildTimeInput(), ...SERVER_STATE, hours: '1.0', ...overrides }
}

export function buildServerExpenseEntry(overrides: Partial<ExpenseEntry> = {}): ExpenseEntry {
  return { ...buildExpenseInput(), ...SERVER_STATE, amount: '37.50', ...overrides }
}

function buildLocalState({
  status,
  isQueued,
  conflict,
}: Partial<LocalEntryState>): LocalEntryState {
  return {
    labels: LABELS,
    status: 'draft',
    syncState: 'synced',
    isQueued: false,
    canWithdrawRelease: false,
    isEditable: status !== 'released' && !isQueued && !conflict,
    violations: [],
    rejectReason: null,
    wasRejected: false,
    conflict: null,
    baseVersion: 1,
    createdAt: INSTANT,
  }
}

export function buildLocalTimeEntry(overrides: Partial<LocalTimeEntry> = {}): LocalTimeEntry {
  return { ...buildTimeInput(), ...buildLocalState(overrides), ...overrides }
}

export function buildLocalExpenseEntry(
  overrides: Partial<LocalExpenseEntry> = {},
): LocalExpenseEntry {
  return { ...buildExpenseInput(), ...buildLocalState(overrides), ...overrides }
}

export function buildConflict(kind: ConflictKind): EntryConflict {
  return { kind, phoneVersion: null, serverVersion: null, wasReleased: false }
}

export function buildTimer(overrides: Partial<LocalTimer> = {}): LocalTimer {
  return {
    id: randomUUID(),
    clientId: 'client-1',
    matterId: 'matter-1',
    taskId: null,
    activityCodeId: null,
    state: 'running',
    startedAt: INSTANT,
    accumulatedSeconds: 0,
    date: WORK_DATE,
    note: '',
    continuedEntryId: null,
    updatedAt: INSTANT,
    labels: LABELS,
    ...overrides,
  }
}

export function buildEdit(overrides: Partial<TimeEntryInput> = {}, baseVersion = 0): EntryEdit {
  return { entry: buildTimeInput(overrides), labels: LABELS, baseVersion }
}
