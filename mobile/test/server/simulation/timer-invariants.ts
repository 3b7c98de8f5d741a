import { differenceInSeconds } from 'date-fns/differenceInSeconds'
import type { EntryRow } from '../support/rows'
import { expectEmptyList } from './invariants'
import { getOriginId } from './expected-state'
import { getDevice, type Simulation } from './simulation'

/** The app does not offer a difference under one minute. */
const TOLERANCE_SECONDS = 60

interface RecordedTime {
  id: string
  seconds: number
}

/** Checks each timer's seconds, in the timer, entries and offers, against the expected bounds. */
export function checkTimerSeconds(simulation: Simulation, rows: EntryRow[]): void {
  const allTimes = listRecordedTimes(simulation, rows)
  const timers = [...simulation.expectedState.timers]
    .filter(([, history]) => history.secondsByStart.size > 0)
    .map(([originId, history]) => ({
      history,
      times: allTimes.filter(({ id }) => getOriginId(id) === originId),
    }))

  expectEmptyList(
    'timers that lost seconds',
    timers.filter(
      ({ history, times }) =>
        !history.canBeShorter && sumSeconds(times) < history.confirmedSeconds - TOLERANCE_SECONDS,
    ),
  )
  expectEmptyList(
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
function listRecordedTimes(simulation: Simulation, rows: EntryRow[]): RecordedTime[] {
  const phoneVersions = simulation.devices
    .flatMap(({ phone }) => phone.entryStore.getSnapshot())
    .map(({ conflict }) => conflict?.phoneVersion)
    .filter((version) => version?.kind === 'time')
  const secondsById = new Map<string, number>()
  for (const { id, unroundedSeconds } of [...rows, ...phoneVersions]) {
    secondsById.set(id, Math.max(secondsById.get(id) ?? 0, unroundedSeconds ?? 0))
  }

  const { latestInstant } = simulation.expectedState
  for (const timer of getDevice(simulation, 0).phone.timerStore.getSnapshot()) {
    const runningSeconds = differenceInSeconds(latestInstant, timer.startedAt ?? latestInstant)
    secondsById.set(timer.id, timer.accumulatedSeconds + runningSeconds)
  }
  return [...secondsById].map(([id, seconds]) => ({ id, seconds }))
}

function sumSeconds(times: RecordedTime[]): number {
  return times.reduce((sum, { seconds }) => sum + seconds, 0)
}
