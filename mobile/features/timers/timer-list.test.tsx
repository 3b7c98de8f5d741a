import { screen } from '@testing-library/react-native'
import { subMinutes } from 'date-fns/subMinutes'
import * as textModule from '@/components/ui/text'
import { pressButton } from '@/test/app-actions'
import { buildClient, buildMatter, buildServerTimeEntry, buildTimer } from '@/test/builders'
import { getButton } from '@/test/queries'
import { renderApp } from '@/test/render-app'
import { TEST_NOW } from '@/test/test-services'

const runningTimer = buildTimer({
  startedAt: subMinutes(TEST_NOW, 14).toISOString(),
  note: 'Review lease',
})
const twelvePausedTimers = Array.from({ length: 12 }, () =>
  buildTimer({ state: 'paused', startedAt: null, accumulatedSeconds: 60 }),
)
const patentMatter = buildMatter({ id: 'matter-2', number: '0021', name: 'Patent Appeal' })
const pinnedPatentMatter = {
  codes: { matters: [buildMatter(), patentMatter] },
  preferences: { pinnedMatters: [{ clientId: 'client-1', matterId: 'matter-2', labels: {} }] },
}

describe('timers on Today', () => {
  it('shows the elapsed time', async () => {
    await renderApp({ timers: [runningTimer] })

    expect(screen.getByRole('timer')).toHaveTextContent('0:14:00')
  })

  it('shows the rounded hours', async () => {
    await renderApp({ timers: [runningTimer] })

    expect(screen.getByText('bills 0.3 h')).toBeOnTheScreen()
  })

  it('renders only the clock on a tick', async () => {
    const renderText = jest.spyOn(textModule, 'Text')
    const app = await renderApp({ timers: [runningTimer] })
    renderText.mockClear()

    await app.advanceClock({ seconds: 1 })

    expect(renderText.mock.calls.map(([props]) => props.children)).toEqual([
      '0:14:01',
      'bills 0.3 h',
    ])
  })

  it('stops and releases a timer in two taps', async () => {
    const app = await renderApp({ timers: [runningTimer] })

    await app.user.press(getButton('Stop timer'))
    await app.user.press(await screen.findByRole('button', { name: 'Release' }))
    await app.waitForIdle()

    expect(app.server.getEntries()).toMatchObject([
      { status: 'released', durationMinutes: 18, narrative: 'Review lease' },
    ])
  })

  it('starts a pinned matter from the empty state in one tap', async () => {
    const app = await renderApp(pinnedPatentMatter)

    await app.user.press(getButton('Start timer: Patent Appeal'))

    expect(getButton('Running timer: Patent Appeal')).toBeOnTheScreen()
  })

  it('plays the impact haptic when a timer starts', async () => {
    const app = await renderApp(pinnedPatentMatter)

    await app.user.press(getButton('Start timer: Patent Appeal'))

    expect(app.services.haptics.playImpact).toHaveBeenCalledTimes(1)
  })

  it('switches to a pinned matter in one tap', async () => {
    const app = await renderApp({
      ...pinnedPatentMatter,
      timers: [runningTimer],
      entries: [buildServerTimeEntry()],
    })

    await app.user.press(getButton('Start timer: Patent Appeal'))

    expect(getButton('Running timer: Patent Appeal')).toBeOnTheScreen()
    expect(getButton(/^Paused timer: Harbour Lease Dispute, 0:14:00/)).toBeOnTheScreen()
  })

  it('names the client of a pinned matter whose name another pin has', async () => {
    const matters = [buildMatter(), buildMatter({ id: 'matter-2', clientId: 'client-2' })]
    const clients = [buildClient(), buildClient({ id: 'client-2', name: 'Corvid Systems' })]
    const pinnedMatters = matters.map(({ id, clientId }) => ({
      clientId,
      matterId: id,
      labels: {},
    }))

    await renderApp({
      codes: { clients, matters },
      preferences: { pinnedMatters },
      timers: [runningTimer],
    })

    expect(getButton(/^Start timer:/)).toHaveTextContent(/Corvid Systems · Harbour Lease Dispute/)
  })

  it('names the date and the client of a timer paused yesterday', async () => {
    const timing = { startedAt: null, accumulatedSeconds: 60, date: '2027-01-21' }

    await renderApp({ timers: [buildTimer({ ...timing, state: 'paused' })] })

    expect(screen.getByText(/^Paused · Dated Thu,? 21 Jan · Alder Logistics$/)).toBeOnTheScreen()
  })

  it('tells a screen reader the date of a timer left running overnight', async () => {
    await renderApp({ timers: [{ ...runningTimer, date: '2027-01-21' }] })

    expect(getButton(/^Running timer/)).toHaveAccessibleName(/Dated Thu,? 21 Jan$/)
  })

  it('labels a running non-billable timer', async () => {
    await renderApp({ timers: [{ ...runningTimer, billable: false }] })

    expect(getButton(/^Running timer.*Non-billable/)).toHaveTextContent(/Non-billable/)
  })

  it('labels a paused timer that continues a non-billable draft', async () => {
    const draft = buildServerTimeEntry({ billable: false })
    const timing = { startedAt: null, accumulatedSeconds: 60 }
    const timer = buildTimer({ ...timing, state: 'paused', continuedEntryId: draft.id })

    await renderApp({ timers: [timer], entries: [draft] })

    expect(getButton(/^Paused timer.*Non-billable/)).toHaveTextContent(/Paused · Non-billable/)
  })

  it('includes the note in the accessible name of a paused timer', async () => {
    const timing = { startedAt: null, accumulatedSeconds: 60 }

    await renderApp({ timers: [{ ...runningTimer, ...timing, state: 'paused' }] })

    expect(getButton(/^Paused timer.*Review lease$/)).toBeOnTheScreen()
  })

  it('does not say that a non-billable timer bills its time', async () => {
    await renderApp({ timers: [{ ...runningTimer, billable: false }] })

    expect(screen.getByText('logs 0.3 h')).toBeOnTheScreen()
  })

  it('omits the pinned matter that the running timer’s draft was moved to', async () => {
    const draft = buildServerTimeEntry({ matterId: 'matter-2' })
    const timer = { ...runningTimer, continuedEntryId: draft.id }

    await renderApp({ ...pinnedPatentMatter, timers: [timer], entries: [draft] })

    expect(screen.queryByRole('button', { name: 'Start timer: Patent Appeal' })).toBeNull()
  })

  it('records an activity event for a pause', async () => {
    const app = await renderApp({ timers: [runningTimer] })

    await pressButton(app, 'Pause timer')

    expect(app.server.getActivityEvents().map((event) => event.type)).toContain('timer_paused')
  })

  it('reports a pause that cannot be stored', async () => {
    const app = await renderApp({ timers: [runningTimer] })
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(new Error('storage full'))

    await app.user.press(getButton('Pause timer'))

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen()
  })

  it('announces a timer that never ran as not started', async () => {
    const timer = buildTimer({ state: 'paused', startedAt: null, accumulatedSeconds: 0 })
    await renderApp({ timers: [timer] })

    expect(getButton(/^Timer not started: Harbour Lease Dispute/)).toBeOnTheScreen()
    expect(getButton('Start timer: Harbour Lease Dispute')).toBeOnTheScreen()
  })

  it('collapses 12 paused timers to 2', async () => {
    await renderApp({ timers: twelvePausedTimers })

    expect(screen.getAllByRole('button', { name: /^Paused timer/ })).toHaveLength(2)
  })

  it('expands the collapsed timers on request', async () => {
    const app = await renderApp({ timers: twelvePausedTimers })

    await app.user.press(getButton('Show 10 more timers'))

    expect(screen.getAllByRole('button', { name: /^Paused timer/ })).toHaveLength(12)
  })

  it('collapses timers that have not started without labelling them paused', async () => {
    const timers = Array.from({ length: 4 }, () =>
      buildTimer({ state: 'paused', startedAt: null, accumulatedSeconds: 0 }),
    )
    await renderApp({ timers })

    expect(getButton('Show 2 more timers')).toBeOnTheScreen()
  })

  it('allows only Pause while the licence is lapsed', async () => {
    const app = await renderApp({
      ...pinnedPatentMatter,
      timers: [runningTimer],
      firm: { licenceActive: false },
    })
    expect(screen.queryByRole('button', { name: 'Stop timer' })).toBeNull()

    await app.user.press(getButton('Pause timer'))

    expect(getButton(/^Paused timer/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^(Resume|Start) timer:/ })).toBeNull()
  })
})
