import fc from 'fast-check'

export const PHONE_COUNT = 3

/** An `index` selects among the entries or timers that the phone offers, modulo their count. */
const index = fc.nat(5)
const phoneIndex = fc.nat(PHONE_COUNT - 1)

// Three long entries pass the 24-hour daily limit.
const durationMinutes = fc.constantFrom(6, 90, 600)

const userAction = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom('createTime', 'createAndRelease', 'createExpense'),
      durationMinutes,
      usesSecondMatter: fc.boolean(),
    }),
  },
  {
    weight: 9,
    arbitrary: fc.record({
      type: fc.constantFrom('edit', 'openEditor', 'saveEditor', 'release', 'delete', 'undoDelete'),
      index,
    }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('edit'), index }) },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('keepPhone', 'keepServer'), index }) },
  {
    weight: 7,
    arbitrary: fc.record({
      type: fc.constantFrom(
        'startTimer',
        'continueDraft',
        'pauseTimer',
        'resumeTimer',
        'stopTimer',
        'discardTimer',
      ),
      index,
    }),
  },
)

/** `fail` rejects the write at `writeIndex`; `kill` ends the app just after that write. */
function createStorageFault(maxWriteIndex: number) {
  const fault = fc.record({
    type: fc.constantFrom('fail', 'kill'),
    writeIndex: fc.nat(maxWriteIndex),
  })
  return fc.oneof({ weight: 3, arbitrary: fc.constant(null) }, { weight: 1, arbitrary: fault })
}

const networkFault = fc.record({
  type: fc.constantFrom(
    'requestLost',
    'responseLost',
    'repeatedLate',
    'timeout',
    'serverError',
    'unauthorized',
  ),
  path: fc.oneof(
    { weight: 5, arbitrary: fc.constant('/entries/push') },
    { weight: 3, arbitrary: fc.constant('/timers/sync') },
    { weight: 2, arbitrary: fc.constantFrom('/entries', '/settings') },
  ),
})

const step = fc.oneof(
  {
    weight: 22,
    arbitrary: fc.record({
      type: fc.constant('act'),
      phoneIndex,
      action: userAction,
      storageFault: createStorageFault(1),
    }),
  },
  {
    weight: 14,
    arbitrary: fc.record({
      type: fc.constant('sync'),
      phoneIndex,
      networkFault: fc.option(networkFault, { freq: 2 }),
      storageFault: createStorageFault(8),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('actDuringPush'), phoneIndex, action: userAction }),
  },
  { weight: 2, arbitrary: fc.record({ type: fc.constantFrom('syncAllAtOnce', 'closeMatter') }) },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('rejectEntry', 'deliverLateRequest'), index }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      type: fc.constant('skewClock'),
      phoneIndex,
      minutes: fc.integer({ min: -300, max: 300 }),
    }),
  },
)

export const schedule = fc.record({
  steps: fc.array(step, { maxLength: 80, size: 'max' }),
  /** How the user answers the conflicts that are left after the last step. */
  finalChoice: fc.constantFrom('keepPhone', 'keepServer'),
})

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never

export type Schedule = Generated<typeof schedule>
export type Step = Generated<typeof step>
export type UserAction = Generated<typeof userAction>
export type NetworkFault = Generated<typeof networkFault>
export type StorageFault = NonNullable<Generated<ReturnType<typeof createStorageFault>>>

export function selectItem<Item>(items: readonly Item[], itemIndex: number): Item | undefined {
  return items[itemIndex % items.length]
}
