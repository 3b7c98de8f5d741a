import type {
  CodeLabels,
  Entry,
  EntryInput,
  EntryMutation,
  EntryMutationResult,
  EntryState,
  MutationResult,
  TimerInput,
  TimerMutation,
  TimerMutationResult,
  TimerSnapshot,
  Violation,
} from '@tenths/api-client'
import { calculateAmount } from '@/features/rules/amounts'
import { formatHours } from '@/features/rules/hours'
import type { CodeLists, MockState, UserData } from './mock-state'

type Outcome = Pick<MutationResult, 'appliedVersion' | 'reason'> & { violations?: Violation[] }

/** Of the release rules, only "the matter is open" and "each receipt is stored" are checked. */
export function applyEntryMutation(
  state: MockState,
  data: UserData,
  mutation: EntryMutation,
): EntryMutationResult {
  const result = applyOnce(data, mutation.mutationId, () => writeEntry(state, data, mutation))
  return { ...result, entry: data.entries.get(mutation.entry.id) }
}

export function applyTimerMutation(
  state: MockState,
  data: UserData,
  mutation: TimerMutation,
): TimerMutationResult {
  const result = applyOnce(data, mutation.mutationId, () => writeTimer(state, data, mutation))
  return { ...result, timer: data.timers.get(mutation.timer.id) }
}

function applyOnce(data: UserData, mutationId: string, writeRow: () => Outcome): MutationResult {
  const storedResult = data.resultsByMutationId.get(mutationId)
  if (storedResult) return storedResult

  const { appliedVersion, reason, violations = [] } = writeRow()
  const outcome = reason ? 'conflict' : 'synced'
  const isApplied = appliedVersion !== undefined
  const result = { mutationId, outcome, isApplied, appliedVersion, reason, violations } as const
  data.resultsByMutationId.set(mutationId, result)
  return result
}

function writeEntry(state: MockState, data: UserData, mutation: EntryMutation): Outcome {
  const { action, baseVersion, entry } = mutation
  const stored = data.entries.get(entry.id)
  if (stored?.status === 'released') return { reason: 'already_released' }
  if (stored && stored.version !== baseVersion) {
    return { reason: stored.isDeleted ? 'already_deleted' : 'version_mismatch' }
  }

  const violations = action === 'release' ? findViolations(state, data, entry) : []
  const isRefused = violations.length > 0
  const isReleased = action === 'release' && !isRefused
  const now = state.clock().toISOString()
  data.changeCounter += 1
  const row = addDerivedFields({
    ...entry,
    userId: data.userId,
    version: data.changeCounter,
    status: isReleased ? 'released' : 'draft',
    isDeleted: action === 'delete',
    wasRejected: stored?.wasRejected ?? false,
    rejectReason: null,
    violations,
    labels: findLabels(state.codes, entry),
    createdAt: stored?.createdAt ?? mutation.createdAt ?? now,
    updatedAt: now,
    releasedAt: isReleased ? now : null,
    splitFromId: (stored ?? mutation).splitFromId,
  })
  data.entries.set(entry.id, row)
  const reason = isRefused ? 'refused' : undefined
  return { appliedVersion: data.changeCounter, reason, violations }
}

function findViolations(state: MockState, data: UserData, entry: EntryInput): Violation[] {
  if (!findCode(state.codes.matters, entry.matterId)?.open) {
    return [{ field: 'matterId', reason: 'closed' }]
  }
  if (entry.kind === 'expense' && !entry.receiptIds.every((id) => data.receipts.has(id))) {
    return [{ field: 'receiptIds', reason: 'unknown_code' }]
  }
  return []
}

function writeTimer(state: MockState, data: UserData, mutation: TimerMutation): Outcome {
  const { baseVersion, timer } = mutation
  const stored = data.timers.get(timer.id)
  if (stored?.state === 'stopped') return { reason: 'already_stopped' }
  if (stored && stored.version !== baseVersion) return { reason: 'version_mismatch' }

  data.changeCounter += 1
  const labels = findLabels(state.codes, timer)
  const beforeStop = stored && timer.state === 'stopped' ? createSnapshot(stored) : undefined
  const version = data.changeCounter
  const billable = timer.billable ?? stored?.billable
  const { userId } = data
  data.timers.set(timer.id, { ...timer, billable, userId, version, labels, beforeStop })
  return { appliedVersion: version }
}

function createSnapshot(timer: TimerInput): TimerSnapshot {
  const { startedAt, accumulatedSeconds, date, updatedAt } = timer
  return { startedAt, accumulatedSeconds, date, updatedAt }
}

function addDerivedFields(entry: EntryInput & EntryState): Entry {
  if (entry.kind === 'expense') {
    return { ...entry, amount: calculateAmount(entry.quantity, entry.unitRate) }
  }
  const hours = entry.durationMinutes === null ? null : formatHours(entry.durationMinutes)
  return { ...entry, hours }
}

function findLabels(codes: CodeLists, row: EntryInput | TimerInput): CodeLabels {
  const client = findCode(codes.clients, row.clientId)
  const matter = findCode(codes.matters, row.matterId)
  const isExpense = 'expenseCodeId' in row
  const task = isExpense ? undefined : findCode(codes.tasks, row.taskId)
  const activity = isExpense ? undefined : findCode(codes.activityCodes, row.activityCodeId)
  const expense = isExpense ? findCode(codes.expenseCodes, row.expenseCodeId) : undefined
  return {
    clientNumber: client?.number,
    clientName: client?.name,
    matterNumber: matter?.number,
    matterName: matter?.name,
    taskCode: task?.code,
    taskLabel: task?.label,
    activityCode: activity?.code,
    activityLabel: activity?.label,
    expenseCode: expense?.code,
    expenseLabel: expense?.label,
  }
}

function findCode<Code extends { id: string }>(codes: Code[], id: string | null): Code | undefined {
  return codes.find((code) => code.id === id)
}
