import fc from 'fast-check'
import { z } from 'zod'
import { setUpGoServer } from '../test-account'
import { runSchedule } from './run-schedule'
import { schedule, type Step } from './schedule'

const { RANDOM_SEED, RUN_COUNT } = z
  .object({
    RANDOM_SEED: z.coerce.number().int().default(1),
    RUN_COUNT: z.coerce.number().int().positive().default(40),
  })
  .parse(process.env)

// Shrinking a failure runs several hundred more schedules.
const TIMEOUT_MS = (RUN_COUNT + 500) * 10_000

const getServer = setUpGoServer()

test(
  `no hour is lost or doubled in ${RUN_COUNT} fault schedules from seed ${RANDOM_SEED}`,
  () =>
    fc.assert(
      fc.asyncProperty(schedule, (generated) => runSchedule(getServer(), generated)),
      { seed: RANDOM_SEED, numRuns: RUN_COUNT, includeErrorInReport: true },
    ),
  TIMEOUT_MS,
)

function buildTimerStep(type: 'stopTimer' | 'pauseTimer') {
  return { type: 'act', action: { type, index: 0 }, storageFault: null } satisfies Step
}

test("a lengthened offer that equals the timer's entry is not a duplicate", () =>
  // The entry has 8 minutes. Phone 1 accepts an offer of 4, which phone 2 replaces with its 8.
  runSchedule(getServer(), {
    episodes: [
      { phoneIndex: 0, steps: [{ type: 'syncAllAtOnce' }] },
      { phoneIndex: 0, steps: [buildTimerStep('stopTimer')] },
      { phoneIndex: 1, steps: [buildTimerStep('pauseTimer')] },
      { phoneIndex: 2, steps: [buildTimerStep('pauseTimer')] },
    ],
    finalChoice: 'keepPhone',
  }))
