import { ApiUnreachableError, isRefusal, type EntryInput } from '@tenths/api-client'
import { createBackoff } from '@/features/sync/backoff'
import { createCoalescingRunner } from '@/lib/coalescing-runner'
import { isPending } from './receipt-status'
import { uploadReceipts, type UploadContext } from './upload-receipts'

export interface ReceiptUploader {
  /** Resolves when a run that began after this call has ended. It never rejects. */
  requestUpload: () => Promise<void>
  hasPendingReceipts: (entry: EntryInput) => boolean
  /** Aborts the current upload. Once this resolves, nothing more is written. */
  dispose: () => Promise<void>
}

interface ReceiptUploaderOptions extends UploadContext {
  reportError: (error: unknown) => void
}

/** It runs beside the sync engine, so a slow upload or a failed object store delays no sync. */
export function createReceiptUploader(options: ReceiptUploaderOptions): ReceiptUploader {
  const { receiptStore, reportError } = options
  const disposal = new AbortController()
  const context = { ...options, api: options.api.bindSignal(disposal.signal) }
  const backoff = createBackoff()
  const runner = createCoalescingRunner(performRun, disposal.signal)

  function performRun(): Promise<void> {
    return uploadReceipts(context).then(backoff.reset, handleFailure)
  }

  function handleFailure(error: unknown): void {
    // After a refused session or licence, the next successful sync starts the next run.
    if (disposal.signal.aborted || isRefusal(error)) return
    if (!(error instanceof ApiUnreachableError)) reportError(error)
    backoff.scheduleRetry(runner.requestRun)
  }

  return {
    requestUpload: runner.requestRun,
    hasPendingReceipts: (entry) =>
      entry.kind === 'expense' &&
      entry.receiptIds.some((id) => isPending(receiptStore.getSnapshot().get(id))),
    dispose() {
      disposal.abort()
      backoff.reset()
      return runner.waitForRuns()
    },
  }
}
