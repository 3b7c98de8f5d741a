import fc from 'fast-check'
import { z } from 'zod'
import { setUpGoServer } from '../test-account'
import { runSchedule } from './run-schedule'
import { schedule } from './schedule'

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
