import { useFirmSettings } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import { isBillable } from '@/features/rules/billable'
import { roundTimerSeconds } from '@/features/rules/hours'
import type { EntryConflict } from '../local-entry'

/** A timer's additional time is stored unrounded. This rounds it and sets `billable` as Stop does. */
export function useRoundedConflict(conflict: EntryConflict): EntryConflict {
  const firm = useFirmSettings()
  const codes = useCodes()
  const { kind, phoneVersion } = conflict
  if (kind !== 'additional_time' || phoneVersion?.kind !== 'time') return conflict

  const { unroundedSeconds, clientId } = phoneVersion
  return {
    ...conflict,
    phoneVersion: {
      ...phoneVersion,
      durationMinutes: roundTimerSeconds(unroundedSeconds ?? 0, firm, codes.getClient(clientId)),
      billable: isBillable(phoneVersion, codes),
    },
  }
}
