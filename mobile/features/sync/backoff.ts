const INITIAL_DELAY_MS = 2_000
const MAX_DELAY_MS = 300_000

/** Runs `callback` after `delayMs`, and returns a function that cancels it. */
export type Scheduler = (callback: () => void, delayMs: number) => () => void

export interface Backoff {
  /** Each call doubles the delay, up to 5 minutes, and replaces the pending retry. */
  scheduleRetry: (retry: () => void) => void
  /** Cancels the pending retry and returns to the initial delay. */
  reset: () => void
}

export function createBackoff(schedule: Scheduler = scheduleTimeout): Backoff {
  let failureCount = 0
  let cancelRetry: (() => void) | undefined

  return {
    scheduleRetry(retry) {
      const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS)
      failureCount += 1
      cancelRetry?.()
      // Jitter keeps a firm's phones from all retrying at once after an outage.
      cancelRetry = schedule(retry, maxDelayMs * (0.5 + Math.random() / 2))
    },
    reset() {
      failureCount = 0
      cancelRetry?.()
    },
  }
}

function scheduleTimeout(callback: () => void, delayMs: number): () => void {
  const timeoutId = setTimeout(callback, delayMs)
  return () => clearTimeout(timeoutId)
}
