import { millisecondsInSecond } from 'date-fns/constants'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useFirmSettings } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import { isBillable } from '@/features/rules/billable'
import { formatHours, roundTimerSeconds } from '@/features/rules/hours'
import { getUnroundedSeconds } from '@/features/rules/round-entry'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useServices } from '@/services/services-context'
import { calculateElapsedSeconds } from './elapsed-time'
import { hasStarted } from './timer-transitions'
import { useContinuedDraft } from './use-continued-draft'

export interface TimerReading {
  elapsedSeconds: number
  /** The duration of the draft that Stop would produce now. */
  roundedMinutes: number
  /** Display text for `roundedMinutes`. */
  roundedHoursLabel: string
}

function useElapsedSeconds(timer: LocalTimer): number {
  const { clock } = useServices()
  const [nowMs, setNowMs] = useState(() => clock().getTime())
  const { startedAt } = timer

  useEffect(() => {
    if (!startedAt) return
    const startedAtMs = Date.parse(startedAt)
    let timeoutId: ReturnType<typeof setTimeout>

    // Each tick is aligned to the timer's own seconds; a fixed interval drifts and skips a digit.
    function updateClock(): void {
      const currentMs = clock().getTime()
      const subsecondMs = Math.max(currentMs - startedAtMs, 0) % millisecondsInSecond
      setNowMs(currentMs)
      timeoutId = setTimeout(updateClock, millisecondsInSecond - subsecondMs)
    }

    updateClock()
    return () => clearTimeout(timeoutId)
  }, [clock, startedAt])

  return calculateElapsedSeconds(timer, new Date(nowMs))
}

/** Renders its component every second while `timer` runs, so only a leaf component should call it. */
export function useTimerReading(timer: LocalTimer): TimerReading {
  const { t } = useTranslation('timers')
  const firm = useFirmSettings()
  const codes = useCodes()
  const draft = useContinuedDraft(timer)
  const destination = draft ?? timer
  const client = codes.getClient(destination.clientId)
  const elapsedSeconds = useElapsedSeconds(timer)
  const totalSeconds = elapsedSeconds + (draft ? getUnroundedSeconds(draft) : 0)
  const roundedMinutes =
    draft || hasStarted(timer) ? roundTimerSeconds(totalSeconds, firm, client) : 0
  const labelKey = isBillable(destination, codes) ? 'billable' : 'nonBillable'

  return {
    elapsedSeconds,
    roundedMinutes,
    roundedHoursLabel: t(`roundedHours.${labelKey}${draft ? 'WithDraft' : ''}`, {
      hours: formatHours(roundedMinutes),
    }),
  }
}
