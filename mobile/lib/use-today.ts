import { useCallback, useSyncExternalStore } from 'react'
import { useServices } from '@/services/services-context'
import { addDaysToWorkDate, parseWorkDate, toWorkDate, type WorkDate } from './work-date'

function calculateMillisecondsUntilMidnight(now: Date): number {
  return parseWorkDate(addDaysToWorkDate(toWorkDate(now), 1)).getTime() - now.getTime()
}

/** Returns the current work date, and re-renders at midnight and on return to the foreground. */
export function useToday(): WorkDate {
  const { appState, clock } = useServices()

  const subscribeToDateChange = useCallback(
    (onChange: () => void) => {
      let timeoutId = setTimeout(checkDate, calculateMillisecondsUntilMidnight(clock()))

      function checkDate(): void {
        clearTimeout(timeoutId)
        timeoutId = setTimeout(checkDate, calculateMillisecondsUntilMidnight(clock()))
        onChange()
      }

      // Timers are suspended in the background, where the time zone can also change.
      const unsubscribe = appState.subscribe(checkDate)
      return () => {
        clearTimeout(timeoutId)
        unsubscribe()
      }
    },
    [appState, clock],
  )

  return useSyncExternalStore(subscribeToDateChange, () => toWorkDate(clock()))
}
