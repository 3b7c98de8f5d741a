import { usePathname, useSegments } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { removeClosedSheets } from '@/components/ui/sheet-presence'
import { useTimerRevealId } from '@/features/today/timer-reveal'

interface ReopeningSheet {
  isShown: boolean
  /** Calls `onClose` and unmounts the hidden sheet, which has no exit animation to end it. */
  removeSheet(): void
}

/**
 * Hides the calling sheet while a stack screen covers the tab that it mounted on, and shows it again
 * afterwards. The sheet is removed instead if that screen navigates to another tab, or to a timer
 * on Today, which the sheet would cover.
 */
export function useReopeningSheet(onClose: () => void): ReopeningSheet {
  const pathname = usePathname()
  const segments: string[] = useSegments()
  const [tabPathname] = useState(pathname)
  const isShown = pathname === tabPathname
  const timerRevealId = useTimerRevealId()
  const [initialRevealId] = useState(timerRevealId)

  const removeSheet = useCallback(() => {
    onClose()
    removeClosedSheets()
  }, [onClose])

  const isOtherTabShown = !isShown && segments.includes('(tabs)')
  const isTimerRevealed = timerRevealId !== undefined && timerRevealId !== initialRevealId
  useEffect(() => {
    if (isOtherTabShown || isTimerRevealed) removeSheet()
  }, [isOtherTabShown, isTimerRevealed, removeSheet])

  return { isShown, removeSheet }
}
