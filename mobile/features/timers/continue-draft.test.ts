import type { TimeEntryInput } from '@tenths/api-client'
import { convertToEdit } from '@/features/sync/entry-store'
import type { LocalTimeEntry } from '@/features/sync/local-entry'
import { buildClient, buildEdit, buildGuidelines } from '@/test/builders'
import { buildCodePage, createCodeApi } from '@/test/code-pages'
import { openTestTimers, TEST_MATTER } from '@/test/open-test-timers'

/** Continues a 2-minute draft, shown as 0.1 h, for another 3 minutes. */
async function continueDraft(overrides: Partial<TimeEntryInput> = {}) {
  const app = await openTestTimers()
  const edit = buildEdit({ unroundedSeconds: 120, durationMinutes: 6, ...overrides })
  await app.entryStore.saveEntry(edit)
  const draft = app.entryStore.getEntry(edit.entry.id) as LocalTimeEntry
  const timerId = await app.actions.continueDraft(draft)
  app.advanceClock({ minutes: 3 })
  return { ...app, draft, timerId }
}

describe('continuing a draft', () => {
  it('adds the time to the draft and rounds once', async () => {
    const { actions, entryStore, draft, timerId } = await continueDraft()

    await actions.stopTimer(timerId)

    expect(entryStore.getSnapshot()).toMatchObject([
      { id: draft.id, unroundedSeconds: 300, durationMinutes: 6 },
    ])
  })

  it('rounds the sum by the client’s rounding unit', async () => {
    const { actions, codeStore, entryStore, draft, timerId } = await continueDraft()
    const clients = [buildClient({ guidelines: buildGuidelines({ roundingMinutes: 15 }) })]
    await codeStore.pullCodes(createCodeApi(buildCodePage({ clients })))

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(draft.id)).toMatchObject({ durationMinutes: 15 })
  })

  it.each([
    ['Review lease', 'mark up clause 4', 'Review lease; mark up clause 4'],
    ['Review lease.', 'Mark up clause 4', 'Review lease. Mark up clause 4'],
    ['Review lease', 'Review lease', 'Review lease'],
    ['Review lease', '', 'Review lease'],
  ])('joins the narrative %j and the note %j as %j', async (narrative, note, expected) => {
    const { actions, entryStore, draft, timerId } = await continueDraft({ narrative })
    await actions.updateTimer(timerId, { note })

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(draft.id)).toMatchObject({ narrative: expected })
  })

  it('reuses the timer when the draft is continued again', async () => {
    const { actions, draft, timerId } = await continueDraft()

    expect(await actions.continueDraft(draft)).toBe(timerId)
  })

  it('is resumed by a switch to the draft’s matter', async () => {
    const { actions, timerId } = await continueDraft()

    expect(await actions.switchToMatter(TEST_MATTER)).toBe(timerId)
  })

  it('is not resumed by a switch if the draft has an earlier date', async () => {
    const { actions, timerId } = await continueDraft({ date: '2027-01-21' })

    expect(await actions.switchToMatter(TEST_MATTER)).not.toBe(timerId)
  })

  it('is not resumed by a switch if the draft has since become non-billable', async () => {
    const { actions, entryStore, draft, timerId } = await continueDraft()
    await entryStore.saveEntry(convertToEdit({ ...draft, billable: false }))

    expect(await actions.switchToMatter(TEST_MATTER)).not.toBe(timerId)
  })

  it('is not resumed by a switch to a matter that the draft no longer has', async () => {
    const { actions, entryStore, draft, timerId } = await continueDraft()
    await entryStore.saveEntry(convertToEdit({ ...draft, matterId: 'matter-2' }))

    expect(await actions.switchToMatter(TEST_MATTER)).not.toBe(timerId)
  })

  it('adds the time once when the app is killed between the writes', async () => {
    const { actions, timerStore, launchApp, timerId } = await continueDraft()
    jest.spyOn(timerStore, 'saveTimer').mockRejectedValue(new Error('process killed'))
    await expect(actions.stopTimer(timerId)).rejects.toThrow('process killed')
    const relaunchedApp = await launchApp()

    await relaunchedApp.actions.stopTimer(timerId)

    expect(relaunchedApp.entryStore.getSnapshot()).toMatchObject([{ unroundedSeconds: 300 }])
  })

  it('does not reactivate a timer whose Stop was interrupted when its draft is continued again', async () => {
    const { actions, timerStore, draft, timerId } = await continueDraft()
    jest.spyOn(timerStore, 'saveTimer').mockRejectedValueOnce(new Error('process killed'))
    await expect(actions.stopTimer(timerId)).rejects.toThrow('process killed')

    await actions.stopTimer(await actions.continueDraft(draft))

    expect(timerStore.getSnapshot()).toEqual([])
  })

  it('creates a new draft if the draft was released meanwhile', async () => {
    const { actions, entryStore, draft, timerId } = await continueDraft()
    await entryStore.releaseEntries([convertToEdit(draft)])

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(draft.id)).toMatchObject({ unroundedSeconds: 120 })
    expect(entryStore.getEntry(timerId)).toMatchObject({
      matterId: 'matter-1',
      unroundedSeconds: 180,
    })
  })

  it('creates a new draft if the draft was deleted meanwhile', async () => {
    const { actions, entryStore, draft, timerId } = await continueDraft()
    await entryStore.deleteEntry(draft)

    await actions.stopTimer(timerId)

    expect(entryStore.getSnapshot()).toMatchObject([{ id: timerId, unroundedSeconds: 180 }])
  })

  it('creates a new draft if the note does not fit in the narrative', async () => {
    const { actions, entryStore, timerId } = await continueDraft({ narrative: 'a'.repeat(4000) })
    await actions.updateTimer(timerId, { note: 'Call' })

    await actions.stopTimer(timerId)

    expect(entryStore.getEntry(timerId)).toMatchObject({ narrative: 'Call', unroundedSeconds: 180 })
  })
})
