import { router } from 'expo-router'
import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import type { ActivityEventType } from '@/features/activity/activity-event'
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

/** The account's timer actions, with haptics, activity events, failure toasts and navigation. */
export function useTimerActions({
  onStopped = openEditor,
}: TimerActionOptions = {}): TimerCommands {
  const reportSaveFailure = useReportSaveFailure()
  const { haptics } = useServices()
  const { timerActions: actions, timerStore, activityQueue } = useAccount()

  function reportEvent(eventType: ActivityEventType): void {
    haptics.playImpact()
    activityQueue.recordEvent(eventType)
  }

  async function reportOutcome(
    write: Promise<unknown>,
    eventType?: ActivityEventType,
  ): Promise<boolean> {
    try {
      await write
    } catch (error) {
      reportSaveFailure(error)
      return false
    }
    if (eventType) reportEvent(eventType)
    return true
  }

  async function stopTimer(id: string): Promise<void> {
    const entryId = await actions.stopTimer(id)
    if (!entryId) return
    reportEvent('timer_stopped')
    onStopped(entryId)
  }

  return {
    createTimer: (id) => reportOutcome(actions.createTimer(id)),
    switchToMatter: (matter) => reportOutcome(actions.switchToMatter(matter), 'timer_started'),
    startTimerFromEntry: (entry) =>
      reportOutcome(actions.startTimerFromEntry(entry), 'timer_started'),
    continueDraft: (draft) => reportOutcome(actions.continueDraft(draft), 'timer_started'),
    pauseTimer: (id) => reportOutcome(actions.pauseTimer(id), 'timer_paused'),
    resumeTimer(id) {
      const isFirstStart = !timerStore.getTimer(id)?.accumulatedSeconds
      return reportOutcome(
        actions.resumeTimer(id),
        isFirstStart ? 'timer_started' : 'timer_resumed',
      )
    },
    updateTimer: (id, details) => reportOutcome(actions.updateTimer(id, details)),
    adjustTimer: (id, deltaSeconds) => reportOutcome(actions.adjustTimer(id, deltaSeconds)),
    setElapsedTime: (id, seconds) => reportOutcome(actions.setElapsedTime(id, seconds)),
    discardTimer: (id) => reportOutcome(actions.discardTimer(id), 'timer_discarded'),
    stopTimer: (id) => reportOutcome(stopTimer(id)),
  }
}
