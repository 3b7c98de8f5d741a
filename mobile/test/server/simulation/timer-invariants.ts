import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import type { EntryRow } from '../support/rows'
import { expectNone } from './invariants'
import { getOriginId } from './ledger'
import { getDevice, type World } from './world'

/** The app does not offer a difference under one minute. */
const TOLERANCE_SECONDS = 60

interface RecordedTime {
  id: string
  seconds: number
}

/** Checks each timer's seconds, in the timer, entries and offers, against the ledger's bounds. */
export function checkTimerSeconds(world: World, rows: EntryRow[]): void {
  const allTimes = listRecordedTimes(world, rows)
  const timers = [...world.ledger.timers]
    .filter(([, history]) => history.secondsByStart.size > 0)
    .map(([originId, history]) => ({
      history,
      times: allTimes.filter(({ id }) => getOriginId(id) === originId),
    }))

  expectNone(
    'timers that lost seconds',
    timers.filter(
      ({ history, times }) =>
        !history.canBeShorter && sumSeconds(times) < history.confirmedSeconds - TOLERANCE_SECONDS,
    ),
  )
  expectNone(
    'timers whose seconds count twice',
    timers.filter(({ history, times }) => {
      const runSeconds = [...history.secondsByStart.values()].reduce((sum, next) => sum + next, 0)
      const countedTimes = times.filter(({ id }) => !history.contestedOfferIds.has(id))
      const countedSeconds =
        history.endingPhoneIndexes.size > 1
          ? Math.max(...countedTimes.map(({ seconds }) => seconds))
          : sumSeconds(countedTimes)
      return !history.canBeLonger && countedSeconds > runSeconds + TOLERANCE_SECONDS
    }),
  )
}

/** Versions of one entry replace each other, so only the longest counts. */
function listRecordedTimes(world: World, rows: EntryRow[]): RecordedTime[] {
  const phoneVersions = world.devices
    .flatMap(({ phone }) => phone.entryStore.getSnapshot())
    .map(({ conflict }) => conflict?.phoneVersion)
    .filter((version) => version?.kind === 'time')
  const secondsById = new Map<string, number>()
  for (const { id, unroundedSeconds } of [...rows, ...phoneVersions]) {
    secondsById.set(id, Math.max(secondsById.get(id) ?? 0, unroundedSeconds ?? 0))
  }

  const { latestInstant } = world.ledger
  for (const timer of getDevice(world, 0).phone.timerStore.getSnapshot()) {
    const runningSeconds = differenceInSeconds(latestInstant, timer.startedAt ?? latestInstant)
    secondsById.set(timer.id, timer.accumulatedSeconds + runningSeconds)
  }
  return [...secondsById].map(([id, seconds]) => ({ id, seconds }))
}

function sumSeconds(times: RecordedTime[]): number {
  return times.reduce((sum, { seconds }) => sum + seconds, 0)
}
