import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import { max } from 'date-fns/max'
import { deriveOfferId } from '@/features/sync/derived-ids'
import { getTimerHistory } from './expected-state'
import type { Device, Simulation } from './simulation'

/** Extends each period that is running on a phone or the server to the latest clock reading. */
export async function recordRunningPeriods({
  account,
  devices,
  expectedState,
}: Simulation): Promise<void> {
  expectedState.latestInstant = max([
    expectedState.latestInstant,
    ...devices.map(({ phone }) => phone.now),
  ])
  const { rows } = await account.server.database.query<{ id: string; startedAt: Date | null }>(
    'SELECT id, started_at AS "startedAt" FROM timers WHERE user_id = $1',
    [account.user.id],
  )
  const shownTimers = devices.flatMap(({ phone }) => phone.timerStore.getSnapshot())
  for (const { id, startedAt } of [...rows, ...shownTimers]) {
    if (!startedAt) continue
    const seconds = differenceInSeconds(expectedState.latestInstant, startedAt, {
      roundingMethod: 'ceil',
    })
    getTimerHistory(expectedState, id).secondsByStart.set(new Date(startedAt).getTime(), seconds)
  }
}

/** Runs a user's action, and records the time on each timer that it changed or ended. */
export async function recordTimerChanges(
  { expectedState }: Simulation,
  { phone }: Device,
  runAction: () => Promise<void>,
): Promise<void> {
  const shownTimers = phone.timerStore.getSnapshot()
  await runAction()
  for (const timer of shownTimers) {
    if (phone.timerStore.getTimer(timer.id)?.state === timer.state) continue
    const history = getTimerHistory(expectedState, timer.id)
    const runningSeconds = Math.max(differenceInSeconds(phone.now, timer.startedAt ?? phone.now), 0)
    const seconds = timer.accumulatedSeconds + runningSeconds
    history.confirmedSeconds = Math.max(history.confirmedSeconds, seconds)
    history.contestedOfferIds.add(deriveOfferId(timer))
  }
}
