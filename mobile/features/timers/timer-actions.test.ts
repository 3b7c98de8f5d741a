import { buildLocalExpenseEntry, buildLocalTimeEntry, buildMatter } from '@/test/builders'
import { openTestTimers, TEST_MATTER } from '@/test/open-test-timers'
import { calculateElapsedSeconds } from './elapsed-time'

describe('starting and switching', () => {
  it('pauses the running timer when another starts', async () => {
    const { actions, timerStore, advanceClock } = await openTestTimers()
    const firstId = await actions.startTimer()
    advanceClock({ minutes: 5 })

    const secondId = await actions.startTimer()

    expect(timerStore.getTimer(firstId)).toMatchObject({ state: 'paused', accumulatedSeconds: 300 })
    expect(timerStore.getTimer(secondId)?.state).toBe('running')
  })

  it('pauses the running timer when another resumes', async () => {
    const { actions, timerStore } = await openTestTimers()
    const firstId = await actions.startTimer()
    const secondId = await actions.startTimer()

    await actions.resumeTimer(firstId)

    expect(timerStore.getTimer(secondId)?.state).toBe('paused')
  })

  it('leaves one timer running after simultaneous starts', async () => {
    const { actions, timerStore } = await openTestTimers()

    await Promise.all([actions.startTimer(), actions.startTimer(), actions.startTimer()])

    expect(timerStore.getSnapshot().filter((timer) => timer.state === 'running')).toHaveLength(1)
  })

  it('resumes the matter’s paused timer on a switch', async () => {
    const { actions } = await openTestTimers()
    const timerId = await actions.switchToMatter(TEST_MATTER)
    await actions.startTimer()

    expect(await actions.switchToMatter(TEST_MATTER)).toBe(timerId)
  })

  it('resumes the most recently used of a matter’s timers on a switch', async () => {
    const { actions, advanceClock } = await openTestTimers()
    await actions.startTimer(TEST_MATTER)
    const latestId = await actions.startTimer(TEST_MATTER)
    advanceClock({ minutes: 5 })
    await actions.pauseTimer(latestId)

    expect(await actions.switchToMatter(TEST_MATTER)).toBe(latestId)
  })

  it('does not add today’s time to yesterday’s timer on a switch', async () => {
    const { actions, timerStore, advanceClock } = await openTestTimers()
    await actions.switchToMatter(TEST_MATTER)
    advanceClock({ days: 1 })

    const timerId = await actions.switchToMatter(TEST_MATTER)

    expect(timerStore.getTimer(timerId)).toMatchObject({
      date: '2027-01-23',
      accumulatedSeconds: 0,
    })
  })

  it('does not resume a non-billable timer on a switch to its billable matter', async () => {
    const { actions } = await openTestTimers()
    const timerId = await actions.startTimer({ ...TEST_MATTER, billable: false })

    expect(await actions.switchToMatter(TEST_MATTER)).not.toBe(timerId)
  })

  it('resumes a non-billable timer on a switch to its non-billable matter', async () => {
    const { actions } = await openTestTimers({
      codes: { matters: [buildMatter({ billable: false })] },
    })
    const timerId = await actions.startTimer({ ...TEST_MATTER, billable: false })

    expect(await actions.switchToMatter(TEST_MATTER)).toBe(timerId)
  })

  it('copies the codes and narrative of an entry, but not its time', async () => {
    const { actions, timerStore } = await openTestTimers()
    const entry = buildLocalTimeEntry({ taskId: 'task-1', narrative: 'Review lease' })

    const timerId = await actions.startTimerFromEntry(entry)

    expect(timerStore.getTimer(timerId)).toMatchObject({
      matterId: 'matter-1',
      taskId: 'task-1',
      note: 'Review lease',
      accumulatedSeconds: 0,
      continuedEntryId: null,
    })
  })

  it('omits the expense code from the labels of a timer started from an expense', async () => {
    const { actions, timerStore } = await openTestTimers()
    const entry = buildLocalExpenseEntry({ labels: { matterName: 'Lease', expenseCode: 'E107' } })

    const timerId = await actions.startTimerFromEntry(entry)

    expect(timerStore.getTimer(timerId)?.labels).toEqual({ matterName: 'Lease' })
  })

  it('does not reset a timer that is created again', async () => {
    const { actions, timerStore } = await openTestTimers()
    const timerId = await actions.startTimer()

    await actions.createTimer(timerId)

    expect(timerStore.getTimer(timerId)?.state).toBe('running')
  })

  it('dates a prepared timer by its first start', async () => {
    const { actions, timerStore, advanceClock } = await openTestTimers()
    await actions.createTimer('timer-1')
    advanceClock({ days: 1 })

    await actions.resumeTimer('timer-1')

    expect(timerStore.getTimer('timer-1')?.date).toBe('2027-01-23')
  })
})

describe('elapsed time', () => {
  it('dates a prepared timer by the day on which time is first added to it', async () => {
    const { actions, timerStore, advanceClock } = await openTestTimers()
    await actions.createTimer('timer-1')
    advanceClock({ days: 1 })

    await actions.adjustTimer('timer-1', 360)

    expect(timerStore.getTimer('timer-1')?.date).toBe('2027-01-23')
  })

  it('includes the time that the app was not running', async () => {
    const { actions, advanceClock, launchApp, getNow } = await openTestTimers()
    const timerId = await actions.startTimer()
    advanceClock({ minutes: 10 })

    const { timerStore } = await launchApp()

    expect(calculateElapsedSeconds(timerStore.getTimer(timerId)!, getNow())).toBe(600)
  })

  it('excludes a pause', async () => {
    const { actions, timerStore, advanceClock, getNow } = await openTestTimers()
    const timerId = await actions.startTimer()
    advanceClock({ minutes: 4 })
    await actions.pauseTimer(timerId)
    advanceClock({ minutes: 30 })

    await actions.resumeTimer(timerId)
    advanceClock({ minutes: 1 })

    expect(calculateElapsedSeconds(timerStore.getTimer(timerId)!, getNow())).toBe(300)
  })

  it.each([
    [360, 960],
    [-360, 240],
    [-3600, 0],
  ])('adjusts a timer running for 600 seconds by %i to %i', async (deltaSeconds, expected) => {
    const { actions, timerStore, advanceClock, getNow } = await openTestTimers()
    const timerId = await actions.startTimer()
    advanceClock({ minutes: 10 })

    await actions.adjustTimer(timerId, deltaSeconds)

    expect(calculateElapsedSeconds(timerStore.getTimer(timerId)!, getNow())).toBe(expected)
  })

  it('stores zero for a deduction that exceeds the time of a paused timer', async () => {
    const { actions, timerStore } = await openTestTimers()
    await actions.createTimer('timer-1')
    await actions.adjustTimer('timer-1', 120)

    await actions.adjustTimer('timer-1', -360)

    expect(timerStore.getTimer('timer-1')?.accumulatedSeconds).toBe(0)
  })

  it('counts from zero after a deduction that exceeds the time of a running timer', async () => {
    const { actions, timerStore, advanceClock, getNow } = await openTestTimers()
    const timerId = await actions.startTimer()
    await actions.adjustTimer(timerId, -360)

    advanceClock({ minutes: 1 })

    expect(calculateElapsedSeconds(timerStore.getTimer(timerId)!, getNow())).toBe(60)
  })
})

describe('discarding', () => {
  it('removes the timer and creates no entry', async () => {
    const { actions, timerStore, entryStore } = await openTestTimers()

    await actions.discardTimer(await actions.startTimer(TEST_MATTER))

    expect(timerStore.getSnapshot()).toEqual([])
    expect(entryStore.getSnapshot()).toEqual([])
  })

  it('is not undone by a late edit', async () => {
    const { actions, timerStore } = await openTestTimers()
    const timerId = await actions.startTimer()

    await Promise.all([
      actions.discardTimer(timerId),
      actions.updateTimer(timerId, { note: 'Call' }),
    ])

    expect(timerStore.getSnapshot()).toEqual([])
  })
})

describe('a repeated action', () => {
  it.each([
    ['pauseTimer', 'timer_paused'],
    ['discardTimer', 'timer_discarded'],
    ['stopTimer', 'timer_stopped'],
  ] as const)('%s records one %s event', async (actionName, expected) => {
    const { actions, recordEvent } = await openTestTimers()
    const timerId = await actions.startTimer()
    recordEvent.mockClear()

    await Promise.all([actions[actionName](timerId), actions[actionName](timerId)])

    expect(recordEvent.mock.calls).toEqual([[expected]])
  })

  it('resumeTimer records one timer_resumed event', async () => {
    const { actions, recordEvent } = await openTestTimers()
    await actions.createTimer('timer-1')
    await actions.adjustTimer('timer-1', 360)

    await Promise.all([actions.resumeTimer('timer-1'), actions.resumeTimer('timer-1')])

    expect(recordEvent.mock.calls).toEqual([['timer_resumed']])
  })

  it('switchToMatter records one timer_started event', async () => {
    const { actions, recordEvent } = await openTestTimers()

    await Promise.all([actions.switchToMatter(TEST_MATTER), actions.switchToMatter(TEST_MATTER)])

    expect(recordEvent.mock.calls).toEqual([['timer_started']])
  })
})
