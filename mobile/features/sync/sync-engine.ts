import { ApiUnreachableError, isRefusal } from '@tenths/api-client'
import { createCoalescingRunner } from '@/lib/coalescing-runner'
import { createObservable, type Observable } from '@/lib/observable'
import { createBackoff, type Scheduler } from './backoff'
import { runSync, type SyncRunOptions } from './run-sync'
import { deriveSyncStatus, type RunStatus, type SyncStatus } from './sync-status'

export interface SyncEngine {
  status: Observable<SyncStatus>
  /** Resolves when a run that began after this call has ended. Failures go to `status`. */
  requestSync: () => Promise<void>
  /** Aborts the current run. Once this resolves, the engine writes nothing more. */
  dispose: () => Promise<void>
}

export interface SyncEngineOptions extends SyncRunOptions {
  /** Schedules retries. Defaults to `setTimeout`. */
  schedule?: Scheduler
}

const HEALTHY_STATUS: RunStatus = {
  isOffline: false,
  needsSignIn: false,
  hasFailed: false,
}

/** Creates an engine for one user and token. It runs when asked, and retries a failed run. */
export function createSyncEngine(options: SyncEngineOptions): SyncEngine {
  const disposal = new AbortController()
  const runOptions = { ...options, api: options.api.bindSignal(disposal.signal) }
  const runStatus = createObservable(HEALTHY_STATUS)
  const backoff = createBackoff(options.schedule)
  const runner = createCoalescingRunner(performRun, disposal.signal)
  let isFirstRun = true

  async function performRun(): Promise<void> {
    try {
      await runSync(runOptions, isFirstRun)
      isFirstRun = false
      backoff.reset()
      runStatus.setSnapshot(HEALTHY_STATUS)
    } catch (error) {
      if (!disposal.signal.aborted) handleFailure(error)
    }
  }

  function handleFailure(error: unknown): void {
    const previous = runStatus.getSnapshot()
    const isOffline = error instanceof ApiUnreachableError
    const needsSignIn = previous.needsSignIn || isRefusal(error, 'unauthorized')
    const hasFailed =
      !isOffline && !isRefusal(error, 'unauthorized', 'licence', 'sync_epoch_changed')

    if (hasFailed && !previous.hasFailed) options.reportError(error)
    if (!needsSignIn) backoff.scheduleRetry(runner.requestRun)
    runStatus.setSnapshot({ isOffline, needsSignIn, hasFailed })
  }

  return {
    status: deriveSyncStatus(options.stores, runStatus),
    requestSync: runner.requestRun,
    dispose() {
      disposal.abort()
      backoff.reset()
      return runner.waitForRuns()
    },
  }
}
