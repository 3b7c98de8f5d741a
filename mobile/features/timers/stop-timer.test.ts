import type { TimerState, UdfDef } from '@tenths/api-client'
import type { Duration } from 'date-fns'
import {
  buildActivityCode,
  buildClient,
  buildEdit,
  buildGuidelines,
  buildLocalTimeEntry,
  buildMatter,
} from '@/test/builders'
import { openTestTimers, TEST_MATTER } from '@/test/open-test-timers'
import type { TimerDetails } from './timer-actions'

type TestTimers = Awaited<ReturnType<typeof openTestTimers>>

const QUARTER_HOUR_CLIENT = buildClient({ guidelines: buildGuidelines({ roundingMinutes: 15 }) })
const ABBREVIATIONS = [{ shortcut: 'oc', expansion: 'opposing counsel' }]
const LOCATION_FIELD: UdfDef = {
  key: 'location',
  label: 'Work location',
  type: 'code',
  required: false,
  appliesTo: 'time',
  options: ['Court'],
}

async function recordDraft(
  app: TestTimers,
  duration: Duration,
  details: TimerDetails = TEST_MATTER,
) {
  const timerId = await app.actions.startTimer(details)
  app.advanceClock(duration)
  await app.actions.stopTimer(timerId)
  return app.entryStore.getEntry(timerId)
}

describe('the draft from a stopped timer', () => {
  it('rounds 14 minutes up to 18 and keeps the unrounded time', async () => {
    const draft = await recordDraft(await openTestTimers(), { minutes: 14 })

    expect(draft).toMatchObject({ status: 'draft', durationMinutes: 18, unroundedSeconds: 840 })
  })

  it('uses the client’s rounding unit', async () => {
    const app = await openTestTimers({ codes: { clients: [QUARTER_HOUR_CLIENT] } })

    expect(await recordDraft(app, { minutes: 14 })).toMatchObject({ durationMinutes: 15 })
  })

  it('is raised to minEntryHours', async () => {
    const app = await openTestTimers({ firm: { minEntryHours: '0.2' } })

    expect(await recordDraft(app, { seconds: 20 })).toMatchObject({ durationMinutes: 12 })
  })

  it('has the note as its narrative', async () => {
    const draft = await recordDraft(
      await openTestTimers(),
      { minutes: 6 },
      { note: 'Review lease ' },
    )

    expect(draft).toMatchObject({ narrative: 'Review lease' })
  })

  it('expands an abbreviation that ends the note', async () => {
    const app = await openTestTimers({ preferences: { abbreviations: ABBREVIATIONS } })

    const draft = await recordDraft(app, { minutes: 6 }, { note: 'Call with oc' })

    expect(draft).toMatchObject({ narrative: 'Call with opposing counsel' })
  })

  it('keeps an abbreviation that ends a note copied from an entry', async () => {
    const app = await openTestTimers({ preferences: { abbreviations: ABBREVIATIONS } })
    await app.entryStore.saveEntry(buildEdit({ narrative: 'Travel to OC' }))

    const draft = await recordDraft(app, { minutes: 6 }, { note: 'Travel to OC' })

    expect(draft).toMatchObject({ narrative: 'Travel to OC' })
  })

  it('keeps an abbreviation whose expansion exceeds the length limit', async () => {
    const app = await openTestTimers({ preferences: { abbreviations: ABBREVIATIONS } })
    const note = ' oc'.padStart(4000, 'a')

    expect(await recordDraft(app, { minutes: 6 }, { note })).toMatchObject({ narrative: note })
  })

  it('has the task, activity and user-defined fields last used with the matter', async () => {
    const app = await openTestTimers({
      firm: { udfDefs: [LOCATION_FIELD] },
      preferences: { defaultTaskId: 'task-2' },
    })
    const lastUsed = { taskId: 'task-1', activityCodeId: 'activity-1', udf: { location: 'Court' } }
    await app.entryStore.saveEntry(buildEdit(lastUsed))

    expect(await recordDraft(app, { minutes: 6 })).toMatchObject(lastUsed)
  })

  it('omits a last-used option that the firm has removed', async () => {
    const app = await openTestTimers({ firm: { udfDefs: [LOCATION_FIELD] } })
    await app.entryStore.saveEntry(buildEdit({ udf: { location: 'Annex' } }))

    const draft = await recordDraft(app, { minutes: 6 })

    expect(draft?.udf).toEqual({})
  })

  it('has the default task on a matter with no entries', async () => {
    const app = await openTestTimers({ preferences: { defaultTaskId: 'task-2' } })

    expect(await recordDraft(app, { minutes: 6 })).toMatchObject({ taskId: 'task-2' })
  })

  it('has the timer’s own task instead of the default task', async () => {
    const app = await openTestTimers({ preferences: { defaultTaskId: 'task-2' } })

    const draft = await recordDraft(app, { minutes: 6 }, { ...TEST_MATTER, taskId: 'task-1' })

    expect(draft).toMatchObject({ taskId: 'task-1' })
  })

  it('omits a default task that the matter does not allow', async () => {
    const app = await openTestTimers({
      preferences: { defaultTaskId: 'task-2' },
      codes: { matters: [buildMatter({ allowedTaskIds: ['task-1'] })] },
    })

    expect(await recordDraft(app, { minutes: 6 })).toMatchObject({ taskId: null })
  })

  it('omits an activity code that has closed since the timer started', async () => {
    const app = await openTestTimers({
      codes: { activityCodes: [buildActivityCode({ open: false })] },
    })

    const draft = await recordDraft(app, { minutes: 6 }, { activityCodeId: 'activity-1' })

    expect(draft).toMatchObject({ activityCodeId: null })
  })

  it('is non-billable on a non-billable matter', async () => {
    const app = await openTestTimers({ codes: { matters: [buildMatter({ billable: false })] } })

    expect(await recordDraft(app, { minutes: 6 })).toMatchObject({ billable: false })
  })

  it.each([true, false])('keeps billable %s from the entry that started it', async (billable) => {
    const { actions, entryStore } = await openTestTimers()
    const timerId = await actions.startTimerFromEntry(buildLocalTimeEntry({ billable }))

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(timerId)).toMatchObject({ billable })
  })

  it('is non-billable if it continued a non-billable draft that no longer exists', async () => {
    const { actions, entryStore } = await openTestTimers()
    const timerId = await actions.continueDraft(buildLocalTimeEntry({ billable: false }))

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(timerId)).toMatchObject({ billable: false })
  })

  it('keeps the non-billable choice of an entry after a relaunch', async () => {
    const app = await openTestTimers()
    const timerId = await app.actions.startTimerFromEntry(buildLocalTimeEntry({ billable: false }))
    const { actions, entryStore } = await app.launchApp()

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(timerId)).toMatchObject({ billable: false })
  })

  it('is created with no matter', async () => {
    const draft = await recordDraft(await openTestTimers(), { minutes: 6 }, {})

    expect(draft).toMatchObject({ matterId: null, durationMinutes: 6 })
  })

  it('is created after 30 hours', async () => {
    const draft = await recordDraft(await openTestTimers(), { hours: 30 })

    expect(draft).toMatchObject({ durationMinutes: 1800 })
  })

  it('is dated Monday if started Monday 23:50, paused and resumed Tuesday', async () => {
    const { actions, entryStore, advanceClock } = await openTestTimers({
      now: '2027-01-18T23:50:00',
    })
    const timerId = await actions.startTimer()
    advanceClock({ minutes: 5 })
    await actions.pauseTimer(timerId)
    advanceClock({ hours: 9 })
    await actions.resumeTimer(timerId)

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(timerId)?.date).toBe('2027-01-18')
  })
})

describe('an interrupted or repeated Stop', () => {
  it('creates one entry when tapped twice', async () => {
    const { actions, entryStore } = await openTestTimers()
    const timerId = await actions.startTimer()

    const entryIds = await Promise.all([actions.stopTimer(timerId), actions.stopTimer(timerId)])

    expect(entryIds).toEqual([timerId, null])
    expect(entryStore.getSnapshot()).toHaveLength(1)
  })

  it('leaves one entry and no timer when the app is killed between the writes', async () => {
    const { actions, timerStore, launchApp } = await openTestTimers()
    const timerId = await actions.startTimer()
    jest.spyOn(timerStore, 'saveTimer').mockRejectedValue(new Error('process killed'))
    await expect(actions.stopTimer(timerId)).rejects.toThrow('process killed')

    const relaunchedApp = await launchApp()

    expect(relaunchedApp.entryStore.getSnapshot()).toHaveLength(1)
    expect(relaunchedApp.timerStore.getSnapshot()).toEqual([])
  })

  it('keeps the timer if the draft cannot be stored', async () => {
    const { actions, timerStore, storage } = await openTestTimers()
    const timerId = await actions.startTimer()
    jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('storage full'))

    await expect(actions.stopTimer(timerId)).rejects.toThrow('storage full')

    expect(timerStore.getTimer(timerId)?.state).toBe('running')
  })
})

describe('Stop before the code lists have loaded', () => {
  it('waits for the client’s rounding unit, and does not bill the wait', async () => {
    const app = await openTestTimers({ codes: { clients: [QUARTER_HOUR_CLIENT] } })
    const timerId = await app.actions.startTimer(TEST_MATTER)
    app.advanceClock({ minutes: 15 })
    const { actions, entryStore } = await app.launchApp()

    const pendingStop = actions.stopTimer(timerId)
    app.advanceClock({ seconds: 3 })
    await pendingStop

    expect(entryStore.getEntry(timerId)).toMatchObject({ durationMinutes: 15 })
  })

  it('stores a pause before it waits', async () => {
    const app = await openTestTimers()
    const timerId = await app.actions.startTimer(TEST_MATTER)
    const { actions, codeStore, timerStore } = await app.launchApp()
    let stateDuringLoad: TimerState | undefined
    jest.spyOn(codeStore, 'loadCodes').mockImplementation(async () => {
      stateDuringLoad = timerStore.getTimer(timerId)?.state
    })

    await actions.stopTimer(timerId)

    expect(stateDuringLoad).toBe('paused')
  })

  it('creates the draft with the timer’s labels if they fail to load', async () => {
    const app = await openTestTimers()
    const timerId = await app.actions.startTimer({
      ...TEST_MATTER,
      labels: { matterName: 'Lease' },
    })
    const { actions, entryStore } = await app.launchApp()
    jest.spyOn(app.storage, 'getItem').mockRejectedValueOnce(new Error('read failed'))

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(timerId)?.labels).toEqual({ matterName: 'Lease' })
  })
})
