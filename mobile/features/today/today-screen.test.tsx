import { act, screen } from '@testing-library/react-native'
import { Dimensions, RefreshControl, ScrollView } from 'react-native'
import { getUserData } from '@/dev/api/mock-state'
import * as releaseRules from '@/features/rules/check-release'
import { fillField, pressButton, pressButtons } from '@/test/app-actions'
import { buildServerExpenseEntry, buildServerTimeEntry, buildTimer } from '@/test/builders'
import { getButton } from '@/test/queries'
import { renderApp } from '@/test/render-app'
import { blockReads } from '@/test/storage-faults'

const WEDNESDAY = /^Wednesday,? 20 January/

describe('the day', () => {
  const mixedEntries = [
    buildServerTimeEntry({ durationMinutes: 144 }),
    buildServerTimeEntry({ durationMinutes: 36, status: 'released' }),
    buildServerTimeEntry({ date: '2027-01-21' }),
    buildServerExpenseEntry(),
  ]

  it('totals only the time of today against the goal', async () => {
    await renderApp({ entries: mixedEntries })

    expect(screen.getByLabelText('Total, 3.0 of 7.5 h')).toBeOnTheScreen()
  })

  it('counts the time and expense entries of today', async () => {
    await renderApp({ entries: mixedEntries })

    expect(screen.getByRole('heading', { name: '3 entries' })).toBeOnTheScreen()
  })

  it('shows no goal on a day off', async () => {
    await renderApp({ preferences: { daysOff: ['2027-01-22'] } })

    expect(screen.getByLabelText('Total, 0.0 hours')).toBeOnTheScreen()
  })

  it('advances to the next date at midnight', async () => {
    const app = await renderApp({
      now: new Date(2027, 0, 22, 23, 59, 59),
      entries: [buildServerTimeEntry()],
    })

    await app.advanceClock({ seconds: 2 })

    expect(screen.getByText(/^Saturday,? 23 January$/)).toBeOnTheScreen()
    expect(screen.getByText('No entries today — start a timer or add time.')).toBeOnTheScreen()
  })

  it('pulls new entries on pull to refresh', async () => {
    const app = await renderApp()
    app.server.putEntries([buildServerTimeEntry()])

    act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
    await app.waitForIdle()

    expect(getButton(/^Harbour Lease Dispute, 1\.0 h, Draft/)).toBeOnTheScreen()
  })

  it('scrolls to a timer that was started in an editor', async () => {
    const entry = buildServerTimeEntry()
    const app = await renderApp({ url: `/time/${entry.id}`, entries: [entry] })
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear()

    await pressButtons(app, 'More actions', /^Continue/)

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }))
  })

  it('scrolls to a timer that was already running when an editor continued it', async () => {
    const entry = buildServerTimeEntry()
    const timer = buildTimer({ continuedEntryId: entry.id })
    const app = await renderApp({ entries: [entry], timers: [timer] })
    await pressButton(app, /^Harbour Lease Dispute, 1\.0 h/)
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear()

    await pressButtons(app, 'More actions', /^Continue/)

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }))
  })

  it('scrolls to a timer that was already running when a row in Entries continued it', async () => {
    const entry = buildServerTimeEntry()
    const timer = buildTimer({ continuedEntryId: entry.id })
    const app = await renderApp({ entries: [entry], timers: [timer] })
    await app.user.press(screen.getByText('Entries'))
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear()

    await pressButtons(app, /^Actions for/, 'Continue')

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }))
  })

  it('releases the drafts of the day, and no others, in two taps', async () => {
    const app = await renderApp({
      entries: [
        buildServerTimeEntry(),
        buildServerExpenseEntry(),
        buildServerTimeEntry({ date: '2027-01-21' }),
      ],
    })

    await app.user.press(getButton('Release 2 drafts'))
    await pressButton(app, 'Release')

    expect(app.server.getEntries().map((entry) => entry.status)).toEqual([
      'released',
      'released',
      'draft',
    ])
  })
})

describe('the release link', () => {
  it('does not count released or rejected entries', async () => {
    const statuses = ['draft', 'released', 'rejected'] as const
    await renderApp({ entries: statuses.map((status) => buildServerTimeEntry({ status })) })

    expect(getButton('Release 1 draft')).toBeOnTheScreen()
  })

  it('does not count an incomplete draft as releasable', async () => {
    await renderApp({ entries: [buildServerTimeEntry(), buildServerTimeEntry({ narrative: '' })] })

    expect(getButton('Release 1 of 2 drafts')).toBeOnTheScreen()
  })

  it('does not check the drafts again when a timer changes', async () => {
    const app = await renderApp({ entries: [buildServerTimeEntry()], timers: [buildTimer()] })
    const checkReleases = jest.spyOn(releaseRules, 'checkReleases')

    await pressButton(app, /^Pause/)

    expect(checkReleases).not.toHaveBeenCalled()
  })

  it('adds a duplicate to the summary that its original was opened from', async () => {
    const app = await renderApp({ entries: [buildServerTimeEntry()] })
    await pressButtons(app, 'Release 1 draft', /^Harbour Lease Dispute ·/)

    await pressButtons(app, 'More actions', 'Duplicate', 'Save draft')

    expect(screen.getByRole('heading', { name: 'Release 2 entries?' })).toBeOnTheScreen()
  })

  it('reopens the summary after the only entry of the day moves to another date', async () => {
    const app = await renderApp({ entries: [buildServerTimeEntry()] })
    await pressButtons(app, 'Release 1 draft', /^Harbour Lease Dispute ·/, /^Date, /)

    await fillField(app, 'New value', '2027-01-21')
    await pressButtons(app, 'Done', 'Save draft')

    expect(screen.getByRole('heading', { name: 'Release 1 entry?' })).toBeOnTheScreen()
  })

  it('does not release a draft that a sync adds while the summary is shown', async () => {
    const app = await renderApp({ entries: [buildServerTimeEntry()] })
    await pressButton(app, 'Release 1 draft')
    app.server.putEntries([buildServerTimeEntry({ narrative: 'Draft the reply' })])
    await app.returnToForeground()

    await pressButton(app, 'Release')

    expect(app.server.getEntries().map((entry) => entry.status)).toEqual(['released', 'draft'])
  })

  it('closes the summary of an earlier day when Start timer returns to today', async () => {
    const app = await renderApp({
      entries: [buildServerTimeEntry(), buildServerTimeEntry({ date: '2027-01-20' })],
    })
    await pressButtons(app, WEDNESDAY, 'Release 1 draft', /^Harbour Lease Dispute ·/)

    await pressButtons(app, 'More actions', /^Start timer/)

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen()
  })

  it('does not reopen the summary over a timer that was started from one of its drafts', async () => {
    const app = await renderApp({ entries: [buildServerTimeEntry()] })
    await pressButtons(app, 'Release 1 draft', /^Harbour Lease Dispute ·/)

    await pressButtons(app, 'More actions', /^Start timer/)

    expect(screen).toHavePathname('/')
    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen()
  })

  it('does not reopen the summary after Continue on a draft whose timer is running', async () => {
    const entry = buildServerTimeEntry()
    const timer = buildTimer({ continuedEntryId: entry.id })
    const app = await renderApp({ entries: [entry], timers: [timer] })
    await pressButtons(app, 'Release 1 draft', /^Harbour Lease Dispute ·/)

    await pressButtons(app, 'More actions', /^Continue/)

    expect(screen).toHavePathname('/')
    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen()
  })

  it('reopens the summary after another phone starts a timer during a correction', async () => {
    const app = await renderApp({ entries: [buildServerTimeEntry()] })
    await pressButtons(app, 'Release 1 draft', /^Harbour Lease Dispute ·/)
    const timer = { ...buildTimer(), userId: 'user-1', version: 9 }
    getUserData(app.server.state).timers.set(timer.id, timer)
    await app.returnToForeground()

    await pressButton(app, 'Save draft')

    expect(screen.getByRole('heading', { name: 'Release 1 entry?' })).toBeOnTheScreen()
  })

  it('offers a review of drafts before the lock date', async () => {
    const app = await renderApp({
      firm: { lockDate: '2027-01-23' },
      entries: [buildServerTimeEntry(), buildServerExpenseEntry()],
    })

    await app.user.press(getButton('Review 2 drafts'))

    expect(screen.getByRole('heading', { name: 'Not ready to release' })).toBeOnTheScreen()
  })
})

describe('before any code chunk is read', () => {
  it('renders entries and timers with their labels', async () => {
    await renderApp({
      entries: [buildServerTimeEntry()],
      timers: [buildTimer()],
      prepareServices: ({ storage }) => blockReads(storage, /codes\//),
    })

    expect(getButton(/^Harbour Lease Dispute, 1\.0 h, Draft, Alder Logistics/)).toBeOnTheScreen()
    expect(getButton('Running timer: Harbour Lease Dispute')).toBeOnTheScreen()
  })

  it('does not offer a release that it cannot validate', async () => {
    const app = await renderApp({
      entries: [buildServerTimeEntry()],
      prepareServices: ({ storage }) => blockReads(storage, /codes\//),
    })

    await app.user.press(getButton('Review 1 draft'))

    expect(screen.getByRole('heading', { name: 'Checking entries' })).toBeOnTheScreen()
    expect(getButton('Release')).toBeDisabled()
  })
})

describe('the week strip', () => {
  it('insets each day so that its highlight stays within the page padding', async () => {
    await renderApp()

    expect(screen.getByTestId('week-row')).toHaveStyle({ marginLeft: -2 })
    expect(getButton(/, today$/)).toHaveStyle({ paddingLeft: 2 })
  })

  it('shows the entries of the day that is tapped', async () => {
    const app = await renderApp({
      entries: [buildServerTimeEntry({ date: '2027-01-20', durationMinutes: 246 })],
    })

    await app.user.press(getButton(/20 January, 4\.1 h recorded, 3\.4 h short$/))

    expect(screen.getByRole('heading', { name: 'Wednesday' })).toBeOnTheScreen()
    expect(getButton(/^Harbour Lease Dispute, 4\.1 h/)).toBeOnTheScreen()
  })

  it.each([
    ['New time', '/time/new?date=2027-01-20'],
    ['Add time', '/time/new?date=2027-01-20'],
    ['New expense', '/expense/new?date=2027-01-20'],
  ])('dates %s by the selected day', async (buttonName, expectedUrl) => {
    const app = await renderApp()

    await app.user.press(getButton(WEDNESDAY))
    await app.user.press(getButton(buttonName))

    expect(screen).toHavePathnameWithParams(expectedUrl)
  })

  it('returns to today when the date changes', async () => {
    const app = await renderApp()
    await app.user.press(getButton(WEDNESDAY))

    await app.advanceClock({ days: 1 })
    await app.returnToForeground()

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  })

  it('returns to today when the Today tab is tapped', async () => {
    const app = await renderApp()
    await app.user.press(getButton(WEDNESDAY))
    await app.user.press(screen.getByText('Entries'))

    await app.user.press(screen.getByText('Today'))

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  })

  it('returns to today from a linked date in another week', async () => {
    const app = await renderApp({ url: '/?date=2027-01-05' })

    await app.user.press(getButton('Back to today'))

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  })

  it('ignores a linked date that does not exist', async () => {
    await renderApp({ url: '/?date=2027-02-30' })

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen()
  })
})

describe('the capture buttons', () => {
  it('put the icon beside the label at 390 points', async () => {
    await renderApp()

    expect(getButton('New expense')).toHaveStyle({ flexDirection: 'row' })
  })

  it('put the icon over the label at 320 points', async () => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 1 } })
    await renderApp()

    expect(getButton('New expense')).not.toHaveStyle({ flexDirection: 'row' })
  })
})

describe('with a lapsed licence', () => {
  it('offers no way to record or release', async () => {
    await renderApp({ firm: { licenceActive: false }, entries: [buildServerTimeEntry()] })

    expect(getButton('New time')).toBeDisabled()
    expect(getButton('New expense')).toBeDisabled()
    expect(getButton('Start timer')).toBeDisabled()
    expect(screen.queryByRole('button', { name: /^(Release|Actions for)/ })).toBeNull()
  })

  it('does not offer to add time to an empty day', async () => {
    const app = await renderApp({ firm: { licenceActive: false } })

    await pressButton(app, WEDNESDAY)

    expect(screen.getByText(/^No entries on Wednesday/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Add time' })).toBeNull()
  })
})
