import { createTaskQueue } from './task-queue'

export interface CoalescingRunner {
  /** Resolves when a run that began after this call has ended. */
  requestRun: () => Promise<void>
  /** Resolves when every run that was requested before this call has ended. */
  waitForRuns: () => Promise<void>
}

/**
 * Calls `performRun` one run at a time, and not after `signal` is aborted. Requests that arrive
 * during a run share one follow-up run.
 */
export function createCoalescingRunner(
  performRun: () => Promise<void>,
  signal: AbortSignal,
): CoalescingRunner {
  const enqueueTask = createTaskQueue()
  let pendingRun: Promise<void> | undefined

  return {
    requestRun() {
      pendingRun ??= enqueueTask(async () => {
        pendingRun = undefined
        if (!signal.aborted) await performRun()
      })
      return pendingRun
    },
    waitForRuns: () => enqueueTask(() => Promise.resolve()),
  }
}
