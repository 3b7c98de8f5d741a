import { randomUUID } from 'node:crypto'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { subMinutes } from 'date-fns/subMinutes'
import type { LocalTimer } from '@/features/sync/timer-store'
import { pressButton } from '@/test/app-actions'
import {
  buildClient,
  buildGuidelines,
  buildMatter,
  buildServerTimeEntry,
  buildTimer,
} from '@/test/builders'
import { setFontScale } from '@/test/font-scale'
import { getButton } from '@/test/queries'
import { renderApp, type RenderAppOptions } from '@/test/render-app'
import { blockWrites } from '@/test/storage-faults'
import { TEST_NOW } from '@/test/test-services'

/** Opens a timer that has been running for 14 minutes. */
function renderTimer(overrides: Partial<LocalTimer> = {}, options: RenderAppOptions = {}) {
  const timer = buildTimer({ startedAt: subMinutes(TEST_NOW, 14).toISOString(), ...overrides })
  return renderApp({ url: `/timer/${timer.id}`, timers: [timer], ...options })
}

it('keeps the dial at full size with large text', async () => {
  setFontScale(2)

  await renderTimer()

  expect(screen.getByTestId('segmented-ring')).toHaveStyle({ width: 224 })
})

describe('a new timer', () => {
  it('starts without a matter', async () => {
    const app = await renderApp({ url: '/timer/new' })

    await app.user.press(getButton('Start'))
    await app.advanceClock({ seconds: 65 })

    expect(screen.getByRole('timer')).toHaveTextContent('0:01:05')
  })

  it('does not show Stop under the second tap of a double tap on Start', async () => {
    const app = await renderApp({ url: '/timer/new' })

    await app.user.press(getButton('Start'))
    await act(() => jest.advanceTimersByTimeAsync(150))

    expect(screen.getByText('Started 14:30')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Stop' })).toBeNull()
  })

  it('fills in the client of the chosen matter', async () => {
    const app = await renderApp({ url: '/timer/new' })

    await app.user.press(getButton('Matter'))
    await app.user.press(getButton(/^Harbour Lease Dispute/))

    expect(getButton('Client, Alder Logistics')).toBeOnTheScreen()
  })

  it('starts from the play button of a search result', async () => {
    const app = await renderApp({ url: '/timer/new' })

    await app.user.press(getButton('Matter'))
    await pressButton(app, 'Start timer: Harbour Lease Dispute')

    expect(app.server.getTimers()).toMatchObject([{ matterId: 'matter-1', state: 'running' }])
  })

  it('is not stored if it is left unchanged', async () => {
    const app = await renderApp({ url: '/timer/new' })

    await pressButton(app, 'Back')

    expect(app.server.getTimers()).toEqual([])
  })

  it('keeps a note typed before Start when the app is killed', async () => {
    const app = await renderApp({ url: '/timer/new', isOnline: false })

    await app.user.type(screen.getByLabelText('Note'), 'Call', { skipBlur: true })
    await app.relaunch()

    expect(screen.getByText('Not started · Call')).toBeOnTheScreen()
  })
})

describe('a running timer', () => {
  it('does not count a pause', async () => {
    const app = await renderTimer()

    await app.user.press(getButton('Pause'))
    await app.advanceClock({ minutes: 30 })
    await app.user.press(getButton('Resume'))
    await app.advanceClock({ minutes: 1 })

    expect(screen.getByRole('timer')).toHaveTextContent('0:15:00')
  })

  it('opens the editor on Stop with the expanded note as the narrative', async () => {
    const abbreviations = [{ shortcut: 'tcw', expansion: 'Telephone conference with' }]
    const app = await renderTimer({}, { preferences: { abbreviations } })

    await app.user.type(screen.getByLabelText('Note'), 'tcw Al')
    await app.user.press(getButton('Stop'))

    expect(await screen.findByLabelText('Narrative')).toHaveDisplayValue(
      'Telephone conference with Al',
    )
  })

  it('does not show Release under the second tap of a double tap on Stop', async () => {
    const app = await renderTimer()

    await app.user.press(getButton('Stop'))
    await act(() => jest.advanceTimersByTimeAsync(150))

    expect(screen.queryByRole('button', { name: 'Release' })).toBeNull()
  })

  it('is not shown as ended after a double tap on Stop while its note is being stored', async () => {
    const app = await renderTimer()
    const unblockWrites = blockWrites(app.services.storage, /timer\//)
    await app.user.paste(screen.getByLabelText('Note'), 'Review lease')

    await app.user.press(getButton('Stop'))
    await app.user.press(getButton('Stop'))
    unblockWrites()
    await act(() => jest.advanceTimersByTimeAsync(150))

    expect(screen.queryByText('This timer has ended')).toBeNull()
  })

  it('stays on Today if the user goes back before the editor opens', async () => {
    const app = await renderTimer()
    await app.user.press(getButton('Stop'))

    await pressButton(app, 'Back')

    expect(screen).toHavePathname('/')
  })

  it('saves on Stop a note whose earlier write failed', async () => {
    const app = await renderTimer()
    const setItem = jest
      .spyOn(app.services.storage, 'setItem')
      .mockRejectedValue(new Error('storage full'))
    await app.user.paste(screen.getByLabelText('Note'), 'Review lease')
    setItem.mockRestore()

    await app.user.press(getButton('Stop'))

    expect(await screen.findByLabelText('Narrative')).toHaveDisplayValue('Review lease')
  })

  it('shows what it bills by the client’s rounding unit', async () => {
    const clients = [buildClient({ guidelines: buildGuidelines({ roundingMinutes: 15 }) })]
    await renderTimer({}, { codes: { clients } })

    expect(screen.getByText('bills 0.25 h')).toBeOnTheScreen()
  })

  it('removes NUL characters from a pasted note', async () => {
    const app = await renderTimer()

    await app.user.paste(screen.getByLabelText('Note'), 'Review\0 lease')

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Review lease')
  })

  it('subtracts one rounding unit', async () => {
    const app = await renderTimer()

    await app.user.press(getButton('Subtract 6 minutes'))

    expect(screen.getByRole('timer')).toHaveTextContent('0:08:00')
  })

  it('accepts a typed elapsed time', async () => {
    const app = await renderTimer({ accumulatedSeconds: 108_000 })

    await app.user.press(getButton('Edit elapsed time'))
    await app.user.paste(screen.getByLabelText('Elapsed time'), '1:30')
    await app.user.press(getButton('Save'))

    expect(screen.getByRole('timer')).toHaveTextContent('1:30:00')
  })

  it('keeps a typed elapsed time that the keyboard submits again as the sheet closes', async () => {
    const app = await renderTimer({ accumulatedSeconds: 108_000 })
    await app.user.press(getButton('Edit elapsed time'))
    const input = screen.getByLabelText('Elapsed time')
    await app.user.paste(input, '1:30')

    fireEvent.press(getButton('Save'))
    fireEvent(input, 'submitEditing')
    await app.waitForIdle()

    expect(screen.getByRole('timer')).toHaveTextContent('1:30:00')
  })

  it('shows a format error for an elapsed time that cannot be parsed', async () => {
    const app = await renderTimer()

    await app.user.press(getButton('Edit elapsed time'))
    await app.user.paste(screen.getByLabelText('Elapsed time'), 'abc')
    await app.user.press(getButton('Save'))

    expect(screen.getByRole('alert')).toHaveTextContent('Type hours as 1.5, 1:30 or 90m.')
  })

  it('keeps its time on its own matter when another is started from search', async () => {
    const matters = [buildMatter(), buildMatter({ id: 'matter-2', name: 'Patent Appeal' })]
    const app = await renderTimer({}, { codes: { matters } })

    await app.user.press(getButton(/^Matter/))
    await app.user.press(getButton('Start timer: Patent Appeal'))

    expect(getButton(/^Paused timer: Harbour Lease Dispute, 0:14:00/)).toBeOnTheScreen()
  })

  it('says that it is dated by its first start', async () => {
    await renderTimer({ date: '2027-01-21' })

    expect(screen.getByText(/This timer started on Thursday,? 21 January/)).toBeOnTheScreen()
  })

  it('says that it is non-billable', async () => {
    await renderTimer({ billable: false })

    expect(screen.getByText('Non-billable')).toBeOnTheScreen()
  })

  it('shows the elapsed time before it is discarded', async () => {
    const app = await renderTimer()

    await app.user.press(getButton('Discard timer'))

    expect(screen.getByText(/0:14:00 won’t be recorded/)).toBeOnTheScreen()
  })

  it('creates no entry when it is discarded', async () => {
    const app = await renderTimer()

    await app.user.press(getButton('Discard timer'))

    await pressButton(app, 'Discard')

    expect(app.server.getTimers()).toMatchObject([{ state: 'stopped' }])
    expect(app.server.getEntries()).toEqual([])
  })

  it('can only be paused while the licence is lapsed', async () => {
    const app = await renderTimer({}, { firm: { licenceActive: false } })

    await app.user.press(getButton('Pause'))

    expect(getButton('Resume')).toBeDisabled()
    expect(getButton('Stop')).toBeDisabled()
    expect(screen.queryByRole('button', { name: /^(Discard|Add|Edit) / })).toBeNull()
  })
})

describe('a timer that continues a draft', () => {
  const codes = { matters: [buildMatter(), buildMatter({ id: 'matter-2', name: 'Patent Appeal' })] }

  it('names the draft', async () => {
    const draft = buildServerTimeEntry()
    await renderTimer({ continuedEntryId: draft.id }, { entries: [draft] })

    expect(screen.getByText(/^Stop adds this time to your 1.0 h draft/)).toBeOnTheScreen()
  })

  it('disables the Matter field', async () => {
    const draft = buildServerTimeEntry()
    await renderTimer({ continuedEntryId: draft.id }, { entries: [draft] })

    expect(getButton(/^Matter/)).toBeDisabled()
  })

  it('shows the matter that the draft was moved to', async () => {
    const draft = buildServerTimeEntry({ matterId: 'matter-2' })
    await renderTimer(
      { matterId: 'matter-1', continuedEntryId: draft.id },
      { entries: [draft], codes },
    )

    expect(getButton('Matter, Patent Appeal')).toBeOnTheScreen()
  })

  it('adds the draft’s time to what it bills', async () => {
    const draft = buildServerTimeEntry()
    await renderTimer({ continuedEntryId: draft.id }, { entries: [draft] })

    expect(screen.getByText('bills 1.3 h in all')).toBeOnTheScreen()
  })

  it('shows the same total between Stop and the editor', async () => {
    const draft = buildServerTimeEntry()
    const app = await renderTimer({ continuedEntryId: draft.id }, { entries: [draft] })

    await app.user.press(getButton('Stop'))
    await act(() => jest.advanceTimersByTimeAsync(150))

    expect(screen.getByText(/in all$/)).toHaveTextContent('bills 1.3 h in all')
  })

  it('adjusts by the rounding unit of the client that the draft was moved to', async () => {
    const guidelines = buildGuidelines({ roundingMinutes: 15 })
    const clients = [buildClient(), buildClient({ id: 'client-2', guidelines })]
    const draft = buildServerTimeEntry({ clientId: 'client-2', matterId: null })
    await renderTimer({ continuedEntryId: draft.id }, { entries: [draft], codes: { clients } })

    expect(getButton('Add 15 minutes')).toBeOnTheScreen()
  })

  it('navigates to the draft, where the matter can be changed', async () => {
    const draft = buildServerTimeEntry()
    const app = await renderTimer({ continuedEntryId: draft.id }, { entries: [draft] })

    await pressButton(app, 'Open draft')

    expect(screen).toHavePathname(`/time/${draft.id}`)
  })

  it('says that Stop makes a new draft once its draft is released', async () => {
    const entry = buildServerTimeEntry({ status: 'released' })
    await renderTimer({ continuedEntryId: entry.id }, { entries: [entry] })

    expect(screen.getByText(/Stop makes a new draft\.$/)).toBeOnTheScreen()
  })

  it('names the earlier date of the new draft once its draft is released', async () => {
    const entry = buildServerTimeEntry({ status: 'released' })
    await renderTimer({ continuedEntryId: entry.id, date: '2027-01-21' }, { entries: [entry] })

    expect(screen.getByText(/This timer started on Thursday,? 21 January/)).toBeOnTheScreen()
  })

  it('no longer continues a released draft once another matter is chosen', async () => {
    const entry = buildServerTimeEntry({ status: 'released' })
    const app = await renderTimer({ continuedEntryId: entry.id }, { entries: [entry], codes })

    await app.user.press(getButton(/^Matter/))
    await pressButton(app, /^Patent Appeal/)

    expect(app.server.getTimers()).toMatchObject([{ matterId: 'matter-2', continuedEntryId: null }])
  })
})

describe('a non-billable timer that moves to another matter', () => {
  it.each([
    ['stays non-billable if its previous matter was billable', true, false],
    ['becomes billable if its previous matter was non-billable', false, true],
  ])('%s', async (_behaviour, isMatterBillable, expected) => {
    const matters = [
      buildMatter({ billable: isMatterBillable }),
      buildMatter({ id: 'matter-2', name: 'Patent Appeal' }),
    ]
    const app = await renderTimer({ billable: false }, { codes: { matters } })

    await app.user.press(getButton(/^Matter/))
    await pressButton(app, /^Patent Appeal/)

    expect(app.server.getTimers()).toMatchObject([{ matterId: 'matter-2', billable: expected }])
  })
})

describe('an ended timer', () => {
  it('is shown if Stop is pressed while a pull stores another phone’s entry for it', async () => {
    const id = randomUUID()
    const app = await renderTimer({ id })
    const unblockWrite = blockWrites(app.services.storage, new RegExp(`entry/${id}$`))
    app.server.putEntries([buildServerTimeEntry({ id, timerId: id })])
    await app.returnToForeground()

    await pressButton(app, 'Stop')
    unblockWrite()
    await app.waitForIdle()

    expect(screen.getByText('This timer has ended')).toBeOnTheScreen()
  })

  it('confirms that its time is saved when it has an entry', async () => {
    const timerId = randomUUID()

    await renderApp({ url: `/timer/${timerId}`, entries: [buildServerTimeEntry({ timerId })] })

    expect(screen.getByText('It was stopped, and its time is saved in an entry.')).toBeOnTheScreen()
  })

  it('confirms that its time is saved after a later timer was added to its entry', async () => {
    const timerId = randomUUID()
    const entry = buildServerTimeEntry({ timerId: randomUUID(), earlierTimerIds: [timerId] })

    await renderApp({ url: `/timer/${timerId}`, entries: [entry] })

    expect(screen.getByText('It was stopped, and its time is saved in an entry.')).toBeOnTheScreen()
  })

  it('navigates to its entry', async () => {
    const timerId = randomUUID()
    const entry = buildServerTimeEntry({ timerId })
    const app = await renderApp({ url: `/timer/${timerId}`, entries: [entry] })

    await app.user.press(getButton('Open its entry'))

    expect(await screen.findByLabelText('Narrative')).toHaveDisplayValue(entry.narrative)
  })
})
