import {
  createTimerActions,
  type TimerActions,
  type TimerDependencies,
  type TimerDetails,
} from '@/features/timers/timer-actions'

export interface TestTimerActions extends TimerActions {
  /** Creates, fills in and starts a timer, as the timer screen does. Resolves to its id. */
  startTimer(details?: TimerDetails): Promise<string>
}

export function createTestTimerActions(dependencies: TimerDependencies): TestTimerActions {
  const actions = createTimerActions(dependencies)
  return {
    ...actions,
    async startTimer(details) {
      const id = dependencies.createId()
      await actions.createTimer(id)
      if (details) await actions.updateTimer(id, details)
      await actions.resumeTimer(id)
      return id
    },
  }
}
