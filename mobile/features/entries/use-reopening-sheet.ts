import { usePathname, useSegments } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { removeClosedSheets } from '@/components/ui/sheet-presence'
import { useRunningTimer } from '@/features/timers/use-running-timer'
import { useFrozenValue } from '@/lib/use-frozen-value'

interface ReopeningSheet {
  isShown: boolean
  /** Calls `onClose` and unmounts the hidden sheet, which has no exit animation to end it. */
  removeSheet(): void
}

/**
 * Hides the calling sheet while a stack screen covers the tab that it mounted on, and shows it again
 * afterwards. The sheet is removed instead if that screen navigates to another tab, or if a timer
 * starts meanwhile, because the sheet would cover the timer on Today.
 */
export function useReopeningSheet(onClose: () => void): ReopeningSheet {
  const pathname = usePathname()
  const segments: string[] = useSegments()
  const [tabPathname] = useState(pathname)
  const isShown = pathname === tabPathname
  const runningTimerId = useRunningTimer()?.id
  const timerIdWhenHidden = useFrozenValue(runningTimerId, !isShown)

  const removeSheet = useCallback(() => {
    onClose()
    removeClosedSheets()
  }, [onClose])

  const isOtherTabShown = !isShown && segments.includes('(tabs)')
  const hasTimerStarted = runningTimerId !== undefined && runningTimerId !== timerIdWhenHidden
  useEffect(() => {
    if (isOtherTabShown || hasTimerStarted) removeSheet()
  }, [isOtherTabShown, hasTimerStarted, removeSheet])

  return { isShown, removeSheet }
}
