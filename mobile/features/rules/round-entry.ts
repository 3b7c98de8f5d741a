import type { FirmSettings, TimeEntryInput } from '@tenths/api-client'
import { secondsInMinute } from 'date-fns/constants'
import type { CodeLookup } from '@/features/codes/code-lookup'
import { getMinimumMinutes, getRoundingMinutes, roundTimerSeconds, roundUpSeconds } from './hours'

type StoredDuration = Pick<TimeEntryInput, 'durationMinutes' | 'unroundedSeconds'>

/** An imported entry has no `unroundedSeconds`, so the fallback is `durationMinutes`. */
export function getUnroundedSeconds({ durationMinutes, unroundedSeconds }: StoredDuration): number {
  return unroundedSeconds ?? (durationMinutes ?? 0) * secondsInMinute
}

/**
 * Rounds a stored draft with the unit that applies now. It starts from the unrounded time, so that
 * a change of unit never rounds twice.
 */
export function roundEntryMinutes(
  entry: StoredDuration & Pick<TimeEntryInput, 'clientId' | 'timerId'>,
  firm: FirmSettings,
  codes: CodeLookup,
): number | null {
  const client = codes.getClient(entry.clientId)
  const isUnitUnknown = entry.clientId !== null && !client
  if (entry.durationMinutes === null || isUnitUnknown) return entry.durationMinutes

  const seconds = getUnroundedSeconds(entry)
  // Timer time has no `timerId` after `detachTimers`, or in an offer that an older app made.
  const isAtMinimum = entry.durationMinutes === getMinimumMinutes(firm, client)
  return entry.timerId !== null || isAtMinimum
    ? roundTimerSeconds(seconds, firm, client)
    : roundUpSeconds(seconds, getRoundingMinutes(firm, client))
}
