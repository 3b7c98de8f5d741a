import { useEffect, useRef, useState } from 'react'
import { Keyboard } from 'react-native'
import { useReportSaveFailure } from './use-report-save-failure'

/** Resolves to the navigation that leaves the screen, or to nothing if the screen stays. */
export type ScreenAction = () => Promise<(() => void) | void>

export interface ExclusiveAction {
  /** True while an action runs, and from then on if it leaves the screen. */
  isBusy: boolean
  isLeaving: boolean
  /** Ignores `action` while another runs, so a double tap acts once. A failure shows a toast. */
  runAction: (action: ScreenAction) => Promise<void>
}

export function useExclusiveAction(): ExclusiveAction {
  const reportSaveFailure = useReportSaveFailure()
  // A second tap can arrive before the state of the first has rendered.
  const isLockedRef = useRef(false)
  const [isBusy, setIsBusy] = useState(false)
  const [exit, setExit] = useState<{ navigate: () => void } | null>(null)

  // Navigating after the render lets the unsaved-changes guard see `isLeaving` first.
  useEffect(() => exit?.navigate(), [exit])

  async function runAction(action: ScreenAction): Promise<void> {
    if (isLockedRef.current) return
    isLockedRef.current = true
    setIsBusy(true)
    Keyboard.dismiss()

    const navigate = await action().catch(reportSaveFailure)
    if (navigate) return setExit({ navigate })
    isLockedRef.current = false
    setIsBusy(false)
  }

  return { isBusy, isLeaving: exit !== null, runAction }
}
