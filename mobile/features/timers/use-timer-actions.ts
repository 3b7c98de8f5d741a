import { router } from 'expo-router'
import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import { getEditorHref } from '@/features/editor/entry-routes'
import { useServices } from '@/services/services-context'
import type { TimerActions } from './timer-actions'

/** Each resolves to whether it was stored. A failure is reported to the user and never rejects. */
export type TimerCommands = {
  [Name in keyof TimerActions]: (...parameters: Parameters<TimerActions[Name]>) => Promise<boolean>
}

interface TimerActionOptions {
  /** Called with the draft that holds a stopped timer's time. The default opens its editor. */
  onStopped?(entryId: string): void
}

function openEditor(entryId: string): void {
  router.push(getEditorHref({ kind: 'time', id: entryId }))
}

/** The account's timer actions, with haptics, failure toasts and navigation. */
export function useTimerActions({
  onStopped = openEditor,
}: TimerActionOptions = {}): TimerCommands {
  const reportSaveFailure = useReportSaveFailure()
  const { playImpact } = useServices().haptics
  const { timerActions: actions } = useAccount()

  async function reportOutcome(write: Promise<unknown>, onStored?: () => void): Promise<boolean> {
    try {
      await write
    } catch (error) {
      reportSaveFailure(error)
      return false
    }
    onStored?.()
    return true
  }

  async function stopTimer(id: string): Promise<boolean> {
    const entryId = await actions.stopTimer(id).catch(reportSaveFailure)
    if (!entryId) return false
    playImpact()
    onStopped(entryId)
    return true
  }

  return {
    createTimer: (id) => reportOutcome(actions.createTimer(id)),
    switchToMatter: (matter) => reportOutcome(actions.switchToMatter(matter), playImpact),
    startTimerFromEntry: (entry) => reportOutcome(actions.startTimerFromEntry(entry), playImpact),
    continueDraft: (draft) => reportOutcome(actions.continueDraft(draft), playImpact),
    pauseTimer: (id) => reportOutcome(actions.pauseTimer(id), playImpact),
    resumeTimer: (id) => reportOutcome(actions.resumeTimer(id), playImpact),
    updateTimer: (id, details) => reportOutcome(actions.updateTimer(id, details)),
    adjustTimer: (id, deltaSeconds) => reportOutcome(actions.adjustTimer(id, deltaSeconds)),
    setElapsedTime: (id, seconds) => reportOutcome(actions.setElapsedTime(id, seconds)),
    discardTimer: (id) => reportOutcome(actions.discardTimer(id), playImpact),
    stopTimer,
  }
}
