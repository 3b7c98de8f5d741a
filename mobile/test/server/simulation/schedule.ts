import fc from 'fast-check'

export const PHONE_COUNT = 3

/** An `index` selects among the entries or timers that the phone offers, modulo their count. */
const index = fc.constantFrom(0, 0, 1, 2, 3, 4)

const creation = fc.record({
  type: fc.constantFrom('createTime', 'createAndRelease', 'createExpense'),
  // Two long entries pass the 24-hour daily limit.
  durationMinutes: fc.constantFrom(6, 780),
  usesSecondMatter: fc.boolean(),
})

function createAction<const Type extends string>(...types: Type[]) {
  return fc.record({ type: fc.constantFrom(...types), index })
}

const userAction = fc.oneof(
  { weight: 2, arbitrary: creation },
  { weight: 5, arbitrary: createAction('edit', 'edit', 'release', 'delete') },
  { weight: 1, arbitrary: createAction('withdrawRelease') },
  { weight: 1, arbitrary: createAction('startTimer', 'continueDraft') },
  { weight: 2, arbitrary: createAction('pauseTimer', 'resumeTimer') },
  { weight: 2, arbitrary: createAction('stopTimer', 'stopTimer', 'discardTimer') },
)

/** `fail` rejects the write at `writeIndex`; `kill` ends the app just after that write. */
function createStorageFault(maxWriteIndex: number) {
  const type = fc.constantFrom('fail', 'kill')
  return fc.oneof(
    { weight: 3, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.record({ type, writeIndex: fc.nat(maxWriteIndex) }) },
  )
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

function createActStep<Action>(action: fc.Arbitrary<Action>) {
  return fc.record({ type: fc.constant('act'), action, storageFault: createStorageFault(1) })
}

const syncStep = fc.record({
  type: fc.constant('sync'),
  networkFault: fc.option(networkFault, { freq: 2 }),
  storageFault: createStorageFault(8),
})

const otherStep = fc.oneof(
  fc.record({ type: fc.constant('actDuringPush'), action: userAction }),
  fc.record({ type: fc.constant('skewClock'), minutes: fc.integer({ min: -300, max: 300 }) }),
  fc.record({ type: fc.constantFrom('syncAllAtOnce', 'closeMatter') }),
  fc.record({ type: fc.constant('rejectEntry'), index }),
  fc.record({ type: fc.constant('deliverLateRequest'), index }),
)

const actStep = createActStep(userAction)
const chooseStep = createActStep(createAction('keepPhone', 'keepServer'))

/** Consecutive steps on one phone. Independent steps would rarely form these sequences. */
const episode = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  steps: fc.oneof(
    { weight: 5, arbitrary: fc.tuple(actStep) },
    { weight: 4, arbitrary: fc.tuple(otherStep) },
    { weight: 4, arbitrary: fc.tuple(actStep, syncStep) },
    { weight: 3, arbitrary: fc.tuple(syncStep, chooseStep) },
    fc.tuple(
      createActStep(createAction('delete')),
      syncStep,
      createActStep(createAction('undoDelete')),
    ),
    fc.tuple(
      createActStep(createAction('release')),
      syncStep,
      createActStep(createAction('withdrawRelease')),
    ),
    fc.tuple(
      createActStep(createAction('openEditor')),
      syncStep,
      createActStep(createAction('edit', 'release')),
    ),
  ),
})

export const schedule = fc.record({
  episodes: fc.array(episode, { maxLength: 50, size: 'max' }),
  /** How the user answers the conflicts that are left after the last step. */
  finalChoice: fc.constantFrom('keepPhone', 'keepServer'),
})

type Generated<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never

export type Schedule = Generated<typeof schedule>
export type Step = Generated<typeof episode>['steps'][number]
export type UserAction = Extract<Step, { type: 'act' }>['action']
export type NetworkFault = Generated<typeof networkFault>
export type StorageFault = NonNullable<Generated<typeof syncStep>['storageFault']>

export function selectItem<Item>(items: readonly Item[], itemIndex: number): Item | undefined {
  return items[itemIndex % items.length]
}
