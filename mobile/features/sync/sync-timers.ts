import type { TimerMutation, TimerSyncResults } from '@tenths/api-client'
import { deductAcceptedTime } from './accepted-time'
import { finishStops } from './finish-stops'
import { offerAdditionalTime } from './offer-additional-time'
import { pushChanges } from './push-changes'
import type { SyncContext } from './sync-context'
import { applyPulledTimer, applyTimerResult, isAwaitingEntry } from './timer-results'

/** Runs after the entry steps, because a timer counts as stopped once its entry exists. */
export async function syncTimers(context: SyncContext): Promise<void> {
  try {
    await deductAcceptedTime(context)
    await pushTimers(context)
    await pullTimers(context)
    await finishStops(context)
    await pushTimers(context)
  } finally {
    // No screen shows `additionalTimes` until they are offers.
    await offerAdditionalTime(context)
  }
}

function pushTimers(context: SyncContext): Promise<void> {
  return pushChanges({
    records: context.timerRecords,
    isBlocked: (record) => record.isUnstorable === true || isAwaitingEntry(record, context),
    async sendMutations(changes) {
      const mutations = changes.map(({ mutationId, baseVersion, timer }) => ({
        mutationId,
        baseVersion,
        timer,
      }))
      return (await requestTimers(context, mutations)).results
    },
    applyResult: (record, result) => applyTimerResult(record, result, context),
  })
}

async function pullTimers(context: SyncContext): Promise<void> {
  let hasMore = true
  while (hasMore) {
    const page = await requestTimers(context, [])
    await context.timerRecords.updateRecords(
      page.timers.map((timer) => [timer.id, (record) => applyPulledTimer(record, timer, context)]),
    )
    await context.checkpoint.updateValue((current) => ({ ...current, timerCursor: page.cursor }))
    hasMore = page.hasMore
  }
}

function requestTimers(
  { api, checkpoint, syncEpoch }: SyncContext,
  mutations: TimerMutation[],
): Promise<TimerSyncResults> {
  const updatedSince = checkpoint.getSnapshot().timerCursor
  return api.syncTimers({ syncEpoch, updatedSince, mutations })
}
