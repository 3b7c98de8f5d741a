import type { Client, FirmSettings, TimeEntryInput, Violation } from '@tenths/api-client'
import { isTaskAllowed } from '@/features/codes/code-selection'
import { isMatterBillable } from './billable'
import { checkCode } from './code-rules'
import { isOverDayLimit } from './day-totals'
import { convertHoursToMinutes, getRoundingMinutes } from './hours'
import type { ReleaseContext } from './release-context'

/** Applies the release rules that only time entries have. */
export function checkTimeEntry(
  entry: TimeEntryInput,
  context: ReleaseContext,
): (Violation | null)[] {
  const { codes } = context
  const client = codes.getClient(entry.clientId)
  const matter = codes.getMatter(entry.matterId)
  return [
    checkDuration(entry.durationMinutes, client, context),
    checkCode('taskId', {
      id: entry.taskId,
      code: codes.getTask(entry.taskId),
      isRequired: client?.guidelines?.taskRequired ?? false,
      isAllowed: entry.taskId === null || isTaskAllowed(entry.taskId, matter),
    }),
    checkCode('activityCodeId', {
      id: entry.activityCodeId,
      code: codes.getActivityCode(entry.activityCodeId),
      isRequired: client?.guidelines?.activityRequired ?? false,
    }),
    entry.billable && !isMatterBillable(entry.matterId, codes)
      ? { field: 'billable', reason: 'not_billable' }
      : null,
  ]
}

export function checkMinimumDuration(minutes: number, firm: FirmSettings): Violation | null {
  return minutes < convertHoursToMinutes(firm.minEntryHours)
    ? { field: 'durationMinutes', reason: 'below_minimum', detail: firm.minEntryHours }
    : null
}

export function checkDayLimit(dayMinutes: number, firm: FirmSettings): Violation | null {
  return isOverDayLimit(dayMinutes, firm)
    ? { field: 'durationMinutes', reason: 'day_limit_exceeded', detail: firm.maxDayHours }
    : null
}

function checkDuration(
  minutes: number | null,
  client: Client | undefined,
  { firm, otherMinutes }: ReleaseContext,
): Violation | null {
  if (!minutes) return { field: 'durationMinutes', reason: 'required' }
  const roundingMinutes = getRoundingMinutes(firm, client)
  if (minutes % roundingMinutes !== 0) {
    return { field: 'durationMinutes', reason: 'not_rounded', detail: String(roundingMinutes) }
  }
  return checkMinimumDuration(minutes, firm) ?? checkDayLimit(otherMinutes + minutes, firm)
}
