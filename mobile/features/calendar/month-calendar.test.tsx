import { screen } from '@testing-library/react-native'
import { buildServerTimeEntry } from '@/test/builders'
import { getButton } from '@/test/queries'
import { renderApp, type RenderAppOptions, type TestApp } from '@/test/render-app'

// Tuesday 19 January is empty and Wednesday 20 January is short.
const ENTRIES = [
  buildServerTimeEntry({ date: '2027-01-18', durationMinutes: 468 }),
  buildServerTimeEntry({ date: '2027-01-20', durationMinutes: 246, billable: false }),
  buildServerTimeEntry({ date: '2027-01-21', durationMinutes: 450 }),
]
const ARCHIVED_ENTRY = buildServerTimeEntry({ date: '2025-11-03', status: 'released' })

function renderCalendar(options: RenderAppOptions = {}) {
  return renderApp({ url: '/entries?view=calendar', entries: ENTRIES, ...options })
}

async function openEarlierMonth(app: TestApp, monthCount: number) {
  const button = getButton('Previous month')
  for (let index = 0; index < monthCount; index += 1) await app.user.press(button)
  await app.waitForIdle()
}

describe('the month', () => {
  it('opens from the Entries list', async () => {
    const app = await renderCalendar({ url: '/entries' })
    await app.user.press(getButton('Calendar'))
    expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen()
  })

  it('shows its total against the goal to date', async () => {
    await renderCalendar()
    expect(screen.getByLabelText('January so far, 19.4 h')).toBeOnTheScreen()
    expect(screen.getByLabelText('Goal to date, 37.5 h')).toBeOnTheScreen()
  })

  it('states the shortfall of a day in its accessible name', async () => {
    await renderCalendar()

    expect(getButton(/20 January, 4\.1 h recorded, 3\.4 h short$/)).toBeOnTheScreen()
  })

  it('describes today by its hours alone in the day sheet', async () => {
    const app = await renderCalendar({ entries: [buildServerTimeEntry({ date: '2027-01-22' })] })

    await app.user.press(getButton(/22 January, 1\.0 h recorded, today$/))

    expect(screen.getByText('1.0 h recorded')).toBeOnTheScreen()
  })

  it('shows the entries of a day in the list', async () => {
    const app = await renderCalendar()

    await app.user.press(getButton(/20 January, 4\.1 h recorded/))
    await app.user.press(getButton('Show entries'))

    expect(getButton('Dates, 20 Jan')).toBeOnTheScreen()
    expect(getButton(/^Harbour Lease Dispute, 4\.1 h/)).toBeOnTheScreen()
  })

  it('advances when a new month begins in the background', async () => {
    const app = await renderCalendar()

    await app.advanceClock({ days: 10 })
    await app.returnToForeground()

    expect(screen.getByRole('heading', { name: 'February 2027' })).toBeOnTheScreen()
  })

  it('stays on a selected month when a new month begins', async () => {
    const app = await renderCalendar()
    await openEarlierMonth(app, 1)

    await app.advanceClock({ days: 10 })
    await app.returnToForeground()

    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen()
  })

  it('counts the goal from its first day for a user with earlier time', async () => {
    await renderCalendar({ entries: [buildServerTimeEntry({ date: '2026-12-01' })] })

    expect(screen.getByLabelText('Goal to date, 120.0 h')).toBeOnTheScreen()
  })

  it('shows the whole goal before it begins', async () => {
    const app = await renderCalendar()

    await app.user.press(getButton('Next month'))

    expect(screen.getByLabelText('Goal, 150.0 h')).toBeOnTheScreen()
  })

  it('fetches a month older than the retained entries', async () => {
    const app = await renderCalendar({ entries: [ARCHIVED_ENTRY] })

    await openEarlierMonth(app, 14)

    expect(screen.getByLabelText('November, 1.0 h')).toBeOnTheScreen()
  })

  it('counts the whole goal of an archived month for a user with earlier time', async () => {
    const app = await renderCalendar({ entries: [ARCHIVED_ENTRY] })

    await openEarlierMonth(app, 13)

    expect(await screen.findByLabelText('Goal, 172.5 h')).toBeOnTheScreen()
  })

  it('counts the whole goal of a retained month if all earlier time is archived', async () => {
    const app = await renderCalendar({ entries: [ARCHIVED_ENTRY] })

    await openEarlierMonth(app, 1)

    expect(await screen.findByLabelText('Goal, 172.5 h')).toBeOnTheScreen()
  })

  it('shows the total of the first retained month with time while offline', async () => {
    const entries = [buildServerTimeEntry({ date: '2026-12-15' })]
    const app = await renderCalendar({ entries, isOnline: false })

    await openEarlierMonth(app, 1)

    expect(screen.getByLabelText('December, 1.0 h')).toBeOnTheScreen()
  })

  it('shows no total for an old month that it cannot fetch', async () => {
    const app = await renderCalendar({ entries: [ARCHIVED_ENTRY], isOnline: false })

    await openEarlierMonth(app, 14)

    expect(screen.getByLabelText('November, –')).toBeOnTheScreen()
    expect(getButton('Retry')).toBeOnTheScreen()
  })
})

describe('missing time', () => {
  it('lists the empty and short working days before today', async () => {
    await renderCalendar()

    const labels = screen
      .getAllByLabelText(/^Add time to/)
      .map((link) => link.props.accessibilityLabel)
    expect(labels).toEqual([
      expect.stringContaining('19 January'),
      expect.stringContaining('20 January'),
    ])
  })

  it('adds time to the day that is short', async () => {
    const app = await renderCalendar()

    await app.user.press(getButton(/^Add time to Tuesday/))

    expect(screen).toHavePathnameWithParams('/time/new?date=2027-01-19')
  })

  it('confirms a month without a short day', async () => {
    await renderCalendar({ preferences: { daysOff: ['2027-01-19', '2027-01-20'] } })

    expect(screen.getByText('No missing time in January.')).toBeOnTheScreen()
  })

  it('is absent for an old month that cannot be fetched', async () => {
    const oldDraft = buildServerTimeEntry({ date: '2025-10-01' })
    const app = await renderCalendar({ entries: [oldDraft], isOnline: false })

    await openEarlierMonth(app, 14)

    expect(screen.queryByText(/missing time/i)).toBeNull()
  })

  it('is absent for a new user', async () => {
    await renderCalendar({ entries: [] })

    expect(screen.queryByText(/missing time/i)).toBeNull()
  })
})

describe('days off', () => {
  it('removes a day from the goal when it is marked off, also offline', async () => {
    const app = await renderCalendar({ isOnline: false })

    await app.user.press(getButton(/19 January, Nothing recorded, 7\.5 h short$/))
    await app.user.press(getButton('Mark as day off'))

    expect(getButton(/19 January, Nothing recorded, day off$/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Goal to date, 30.0 h')).toBeOnTheScreen()
  })

  it('are not offered on a day that is not in workingDays', async () => {
    const app = await renderCalendar()

    await app.user.press(getButton(/23 January, Nothing recorded$/))

    expect(getButton('Show entries')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Mark as day off' })).toBeNull()
  })

  it('restores the goal when a day off is marked as working', async () => {
    const app = await renderCalendar({ preferences: { daysOff: ['2027-01-19'] } })

    await app.user.press(getButton(/19 January, Nothing recorded, day off$/))
    await app.user.press(getButton('Mark as working day'))

    expect(screen.getByLabelText('Goal to date, 37.5 h')).toBeOnTheScreen()
  })
})

describe('the annual target', () => {
  it('is compared with billable hours only', async () => {
    await renderCalendar({ preferences: { annualTargetMinutes: 54_000 } })

    expect(screen.getByText('15.3 h of 900 h')).toBeOnTheScreen()
  })

  it('groups the thousands of the total like those of the target', async () => {
    const entries = Array.from({ length: 50 }, () =>
      buildServerTimeEntry({ durationMinutes: 1200, status: 'released' }),
    )
    await renderCalendar({ entries, preferences: { annualTargetMinutes: 108_000 } })
    expect(screen.getByText('1,000.0 h of 1,800 h')).toBeOnTheScreen()
  })

  it('names the current year under a month of an earlier year', async () => {
    const app = await renderCalendar()

    await openEarlierMonth(app, 1)

    expect(screen.getByText('Billable in 2027')).toBeOnTheScreen()
  })

  it('is reached at exactly its hours', async () => {
    await renderCalendar({ preferences: { annualTargetMinutes: 918 } })

    expect(screen.getByText('You’ve reached your target.')).toBeOnTheScreen()
  })

  it('can be set from the calendar', async () => {
    const app = await renderCalendar()

    await app.user.press(getButton('Set a target'))
    await app.user.type(screen.getByDisplayValue(''), '900', { submitEditing: true })

    expect(screen.getByText('884.7 h to go, about 3.6 h each working day')).toBeOnTheScreen()
  })
})

describe('a day before the lock date', () => {
  const firm = { lockDate: '2027-01-20' }

  it('is marked as closed under Missing time', async () => {
    await renderCalendar({ firm })

    expect(screen.getByText('Nothing recorded · Billing closed')).toBeOnTheScreen()
  })

  it('has no Add time link, unlike the lock date itself', async () => {
    await renderCalendar({ firm })

    expect(screen.getByLabelText(/^Add time to/)).toHaveAccessibleName(/20 January/)
  })

  it('says in its sheet that a new draft cannot be released', async () => {
    const app = await renderCalendar({ firm })

    await app.user.press(getButton(/19 January, Nothing recorded, 7\.5 h short$/))

    expect(screen.getByText(/^Billing is closed for this day/)).toBeOnTheScreen()
  })
})

describe('with a lapsed licence', () => {
  it('offers no change to a day or to the target', async () => {
    const app = await renderCalendar({ firm: { licenceActive: false } })

    await app.user.press(getButton(/19 January, Nothing recorded, 7\.5 h short$/))

    expect(getButton('Show entries')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /^(Add time|Mark as|Set a target)/ })).toBeNull()
  })
})
