import type { RuleContext } from '@/features/rules/check-release'
import {
  formatHours,
  getMinimumMinutes,
  getRoundingMinutes,
  roundUpSeconds,
} from '@/features/rules/hours'
import { parseHours } from '@/features/rules/parse-hours'
import { roundEntryMinutes } from '@/features/rules/round-entry'
import { calculateRangeSeconds } from '@/features/rules/time-range'
import { parseWorkDate } from '@/lib/work-date'
import type { DurationInput, TimeFormValues } from './form-values'

export type DurationValues = Pick<TimeFormValues, 'duration' | 'date' | 'clientId' | 'timerId'>
type RoundingContext = Pick<RuleContext, 'firm' | 'codes'>

/** Both are null while the input is empty or unparsable. */
export interface Duration {
  durationMinutes: number | null
  unroundedSeconds: number | null
}

export function isDurationEmpty(duration: DurationInput): boolean {
  return duration.source === 'text' && duration.text.trim() === ''
}

export function resolveDuration(
  values: DurationValues,
  { firm, codes }: RoundingContext,
): Duration {
  const { duration, date, clientId, timerId } = values
  if (duration.source === 'stored') {
    return {
      durationMinutes: roundEntryMinutes({ ...duration, clientId, timerId }, firm, codes),
      unroundedSeconds: duration.unroundedSeconds,
    }
  }

  const roundingMinutes = getRoundingMinutes(firm, codes.getClient(clientId))
  const seconds =
    duration.source === 'text'
      ? parseHours(duration.text, roundingMinutes)
      : calculateRangeSeconds(parseWorkDate(date), duration.startTime, duration.endTime)
  return seconds
    ? { durationMinutes: roundUpSeconds(seconds, roundingMinutes), unroundedSeconds: seconds }
    : { durationMinutes: null, unroundedSeconds: null }
}

/** Returns the hours text that is `unitCount` rounding units away, and never below the minimum. */
export function stepHours(
  values: DurationValues,
  unitCount: number,
  context: RoundingContext,
): string {
  const client = context.codes.getClient(values.clientId)
  const minutes = resolveDuration(values, context).durationMinutes ?? 0
  const steppedMinutes = minutes + unitCount * getRoundingMinutes(context.firm, client)
  return formatHours(Math.max(steppedMinutes, getMinimumMinutes(context.firm, client)))
}
