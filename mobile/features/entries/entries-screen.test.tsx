import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { BackHandler, Modal, Platform } from 'react-native'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { pressButton, pressButtons } from '@/test/app-actions'
import {
  buildClient,
  buildGuidelines,
  buildMatter,
  buildServerExpenseEntry,
  buildServerTimeEntry,
  buildTimer,
} from '@/test/builders'
import { commitFieldText } from '@/test/editor-driver'
import { getButton } from '@/test/queries'
import { renderApp, type RenderAppOptions, type TestApp } from '@/test/render-app'

const CODES_WITH_CLOSED_MATTER = {
  matters: [buildMatter(), buildMatter({ id: 'closed-matter', number: '0018', open: false })],
}

function listServerStatuses(app: TestApp) {
  return app.server.getEntries().map((entry) => entry.status)
}

async function selectAllDrafts(options: RenderAppOptions) {
  const app = await renderApp({ url: '/entries', ...options })
  await app.user.press(getButton('Select'))
  await app.user.press(getButton('Select all'))
  return app
}

async function openReleaseSummary(options: RenderAppOptions) {
  const app = await selectAllDrafts(options)
  await app.user.press(getButton('Release selected'))
  return app
}

function longPressRow() {
  act(() => fireGestureHandler(getByGestureTestId('row-long-press')))
}

afterEach(() => jest.restoreAllMocks())

describe('selection', () => {
  it('starts with the row that is long-pressed', async () => {
    await renderApp({ url: '/entries', entries: [buildServerTimeEntry()] })

    longPressRow()

    expect(screen.getByRole('checkbox', { name: /1\.0 h, Draft/ })).toBeChecked()
  })

  it('does not start on a released row, which opens its menu instead', async () => {
    const app = await renderApp({
      url: '/entries',
      entries: [buildServerTimeEntry({ status: 'released' })],
    })

    await app.user.longPress(getButton(/1\.0 h, Released/))

    expect(screen.queryByRole('checkbox')).toBeNull()
    expect(getButton('Duplicate')).toBeOnTheScreen()
  })

  it('includes only drafts in Select all', async () => {
    await selectAllDrafts({
      entries: [
        buildServerTimeEntry(),
        buildServerTimeEntry({ status: 'released' }),
        buildServerTimeEntry({ status: 'rejected' }),
      ],
    })

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen()
    expect(screen.getAllByRole('checkbox', { disabled: true })).toHaveLength(2)
  })

  it('disables Release selected when the last row is unchecked', async () => {
    const app = await selectAllDrafts({ entries: [buildServerTimeEntry()] })

    await app.user.press(screen.getByRole('checkbox'))

    expect(getButton('Release selected')).toBeDisabled()
  })

  it('adds to the drafts of another range in Select all', async () => {
    const app = await selectAllDrafts({
      entries: [buildServerTimeEntry(), buildServerTimeEntry({ date: '2027-01-12' })],
    })
    await app.user.press(getButton('Dates, This week'))
    await app.user.press(getButton('Last week'))

    await app.user.press(getButton('Select all'))

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen()
  })

  it('ends on Cancel', async () => {
    const app = await selectAllDrafts({ entries: [buildServerTimeEntry()] })

    await app.user.press(getButton('Cancel'))

    expect(screen.queryByRole('checkbox')).toBeNull()
  })

  it('ends on the Back button of Android', async () => {
    const app = await renderApp({ url: '/entries', entries: [buildServerTimeEntry()] })
    jest.replaceProperty(Platform, 'OS', 'android')
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener')
    await app.user.press(getButton('Select'))

    act(() => void addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }))

    expect(screen.queryByRole('checkbox')).toBeNull()
  })

  it('drops an entry that another phone releases meanwhile', async () => {
    const entry = buildServerTimeEntry()
    const app = await selectAllDrafts({ entries: [entry, buildServerExpenseEntry()] })

    app.server.putEntries([{ ...entry, status: 'released' }])
    await app.returnToForeground()

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen()
  })

  it('does not resume when a licence that lapsed during it is renewed', async () => {
    const app = await selectAllDrafts({ entries: [buildServerTimeEntry()] })
    app.server.state.firm.licenceActive = false
    await app.returnToForeground()
    await pressButton(app, 'Calendar')

    app.server.state.firm.licenceActive = true
    await app.returnToForeground()

    expect(screen.getByRole('heading', { name: 'Entries' })).toBeOnTheScreen()
  })

  it('is not offered with a lapsed licence', async () => {
    await renderApp({
      url: '/entries',
      entries: [buildServerTimeEntry()],
      firm: { licenceActive: false },
    })

    expect(screen.queryByRole('button', { name: 'Select' })).toBeNull()
  })
})

describe('the release summary', () => {
  it('counts time and expense entries in its title', async () => {
    await openReleaseSummary({ entries: [buildServerTimeEntry(), buildServerExpenseEntry()] })
    expect(screen.getByRole('heading', { name: 'Release 2 entries?' })).toBeOnTheScreen()
  })

  it('totals the hours', async () => {
    await openReleaseSummary({
      entries: [
        buildServerTimeEntry(),
        buildServerTimeEntry({ durationMinutes: 30, unroundedSeconds: 1800 }),
      ],
    })
    expect(screen.getByLabelText('Total hours, 1.5')).toBeOnTheScreen()
  })

  it('releases nothing before it is confirmed', async () => {
    const app = await openReleaseSummary({ entries: [buildServerTimeEntry()] })

    await app.waitForIdle()

    expect(listServerStatuses(app)).toEqual(['draft'])
  })

  it('records one activity event for each entry', async () => {
    const app = await openReleaseSummary({
      entries: [buildServerTimeEntry(), buildServerExpenseEntry()],
    })

    await app.user.press(getButton('Release'))
    await app.returnToForeground()

    const events = app.server.getActivityEvents()
    expect(events.filter(({ type }) => type === 'entry_released')).toHaveLength(2)
  })

  it('leaves an unselected draft as a draft', async () => {
    const app = await selectAllDrafts({
      entries: [buildServerTimeEntry(), buildServerExpenseEntry()],
    })
    await app.user.press(screen.getByRole('checkbox', { name: /\$37\.50, Draft/ }))
    await app.user.press(getButton('Release selected'))

    await pressButton(app, 'Release')

    expect(listServerStatuses(app)).toEqual(['released', 'draft'])
  })

  it('omits an unselected part of an earlier split', async () => {
    const original = buildServerTimeEntry()
    const part = buildServerTimeEntry({ splitFromId: original.id, narrative: 'Draft the reply' })
    const app = await selectAllDrafts({ entries: [original, part] })
    await app.user.press(screen.getByRole('checkbox', { name: /Draft the reply/ }))

    await app.user.press(getButton('Release selected'))

    expect(screen.getByRole('heading', { name: 'Release 1 entry?' })).toBeOnTheScreen()
  })

  it('shows a placeholder for an empty narrative', async () => {
    await openReleaseSummary({ entries: [buildServerTimeEntry({ narrative: '' })] })

    expect(getButton(/Write a narrative/)).toHaveTextContent(/No narrative/)
  })

  it('dates its rows when they span several days', async () => {
    await openReleaseSummary({
      entries: [buildServerTimeEntry(), buildServerExpenseEntry({ date: '2027-01-20' })],
    })

    expect(screen.getByText('20 Jan')).toBeOnTheScreen()
  })

  it('shows the year of a row from another year', async () => {
    await openReleaseSummary({
      url: '/entries?range=allDates',
      entries: [buildServerTimeEntry(), buildServerExpenseEntry({ date: '2026-01-22' })],
    })

    expect(screen.getByText('22 Jan 2026')).toBeOnTheScreen()
  })

  describe('with an invalid entry', () => {
    const invalidEntry = buildServerTimeEntry({ matterId: 'closed-matter' })
    const options = {
      codes: CODES_WITH_CLOSED_MATTER,
      entries: [buildServerExpenseEntry(), invalidEntry],
    }

    it('counts the valid entries in its title', async () => {
      await openReleaseSummary(options)

      expect(screen.getByRole('heading', { name: 'Release 1 of 2 entries?' })).toBeOnTheScreen()
    })

    it('says why it cannot be released', async () => {
      await openReleaseSummary(options)

      expect(screen.getByText(/^This matter is closed/)).toBeOnTheScreen()
    })

    it('releases the valid entries only', async () => {
      const app = await openReleaseSummary(options)

      await pressButton(app, 'Release')

      expect(listServerStatuses(app)).toEqual(['released', 'draft'])
    })

    it('opens it for correction', async () => {
      const app = await openReleaseSummary(options)

      await app.user.press(getButton(/This matter is closed/))

      expect(screen).toHavePathname(`/time/${invalidEntry.id}`)
    })

    it('disables Release when no other entry is valid', async () => {
      await openReleaseSummary({ ...options, entries: [invalidEntry] })

      expect(getButton('Release')).toBeDisabled()
    })
  })

  describe('after one of its entries is opened', () => {
    async function openFromSummary(narrative: string) {
      const app = await openReleaseSummary({ entries: [buildServerTimeEntry({ narrative })] })
      await pressButtons(app, /^Harbour Lease Dispute/)
      return app
    }

    it('reopens with the saved correction', async () => {
      const app = await openFromSummary('')

      await commitFieldText('Narrative', 'Review the lease')
      await pressButtons(app, 'Save draft')

      expect(screen.getByRole('heading', { name: 'Release 1 entry?' })).toBeOnTheScreen()
    })

    it('reopens with every part of a split', async () => {
      const app = await openFromSummary('Review the lease; draft the reply')

      await pressButtons(app, 'More actions', 'Split', 'Split into 2 drafts')

      expect(screen.getByRole('heading', { name: 'Release 2 entries?' })).toBeOnTheScreen()
      expect(screen.getByLabelText('Total hours, 1.0')).toBeOnTheScreen()
    })

    it('does not cover the editor', async () => {
      await openFromSummary('')

      expect(screen.UNSAFE_queryByType(Modal)).toBeNull()
    })

    it('does not reopen once the editor has released its last draft', async () => {
      const app = await openFromSummary('Review the lease')

      await pressButtons(app, 'Release')

      expect(screen).toHavePathname('/entries')
      expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen()
    })

    it('does not reopen once the editor has navigated to another tab', async () => {
      const app = await openFromSummary('Review the lease')
      await pressButtons(app, 'More actions', /^Start timer/)

      act(() => router.navigate('/entries'))
      await app.waitForIdle()

      expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen()
    })
  })

  it('shows a guideline warning without blocking the release', async () => {
    const guidelines = buildGuidelines({ enabledWarnings: ['missing_subject'] })
    await openReleaseSummary({
      codes: { clients: [buildClient({ guidelines })] },
      entries: [buildServerTimeEntry({ narrative: 'Call with client' })],
    })

    expect(screen.getByText('Say what the call, email or meeting was about.')).toBeOnTheScreen()
    expect(getButton('Release')).toBeEnabled()
  })

  it('warns about an entry from a timer that ran overnight', async () => {
    await openReleaseSummary({
      entries: [
        buildServerTimeEntry({
          timerId: 'timer-1',
          durationMinutes: 900,
          unroundedSeconds: 54_000,
        }),
      ],
    })

    expect(screen.getByText(/^Was the timer left running/)).toBeOnTheScreen()
  })

  it('warns about a draft that a timer continues', async () => {
    const draft = buildServerTimeEntry()
    await openReleaseSummary({
      entries: [draft],
      timers: [buildTimer({ continuedEntryId: draft.id })],
    })

    expect(screen.getByText(/^A timer has more time for this draft/)).toBeOnTheScreen()
  })

  it('discloses hours that a new rounding unit changes', async () => {
    await openReleaseSummary({
      firm: { roundingMinutes: 15 },
      entries: [buildServerTimeEntry({ durationMinutes: 18, unroundedSeconds: 840 })],
    })

    expect(screen.getByText(/has changed, so 0\.3.h becomes 0\.25.h/)).toBeOnTheScreen()
  })

  it('names the minimum when it raises the hours of a timer’s draft', async () => {
    await openReleaseSummary({
      firm: { minEntryHours: '0.2' },
      entries: [
        buildServerTimeEntry({ durationMinutes: 6, unroundedSeconds: 40, timerId: 'timer-1' }),
      ],
    })

    expect(
      screen.getByText('The rounding or minimum has changed, so 0.1 h becomes 0.2 h.'),
    ).toBeOnTheScreen()
  })

  it('leaves the entries queued while offline', async () => {
    const app = await openReleaseSummary({ entries: [buildServerTimeEntry()], isOnline: false })

    await pressButton(app, 'Release')

    expect(getButton(/1\.0 h, Queued/)).toBeOnTheScreen()
    expect(getButton('Queued 1')).toBeOnTheScreen()
  })

  it('stays open for a retry when storage fails', async () => {
    const app = await openReleaseSummary({ entries: [buildServerTimeEntry()] })
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValue(new Error('storage is full'))

    await pressButton(app, 'Release')

    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen()
    expect(getButton('Release')).toBeEnabled()
  })
})
