import { screen } from '@testing-library/react-native'
import { pressButton } from '@/test/app-actions'
import { buildServerExpenseEntry, buildServerTimeEntry } from '@/test/builders'
import { getButton } from '@/test/queries'
import { renderApp } from '@/test/render-app'

const ENTRIES = [
  buildServerTimeEntry({ narrative: 'Draft witness statement', durationMinutes: 144 }),
  buildServerTimeEntry({
    narrative: 'Attend training',
    date: '2027-01-21',
    billable: false,
    status: 'released',
  }),
  buildServerExpenseEntry({
    description: 'Courier',
    date: '2027-01-20',
    status: 'rejected',
    rejectReason: 'Attach the invoice',
  }),
  buildServerTimeEntry({
    narrative: 'Review lease schedule',
    date: '2027-01-12',
    status: 'released',
  }),
]

function queryRows() {
  return screen.queryAllByLabelText(/^Harbour Lease Dispute, /)
}

function expectRows(texts: string[]) {
  const labels = queryRows().map((row) => row.props.accessibilityLabel)
  expect(labels).toEqual(texts.map((text) => expect.stringContaining(text)))
}

describe('the list', () => {
  it('shows this week, latest date first', async () => {
    await renderApp({ url: '/entries', entries: ENTRIES })

    expectRows(['Draft witness statement', 'Attend training', 'Courier'])
  })

  it('totals billable time, non-billable time and expenses', async () => {
    await renderApp({ url: '/entries', entries: ENTRIES })

    expect(screen.getByLabelText('Billable, 2.4 h')).toBeOnTheScreen()
    expect(screen.getByLabelText('Non-billable, 1.0 h')).toBeOnTheScreen()
    expect(screen.getByLabelText('Expenses, $37.50')).toBeOnTheScreen()
  })

  it('totals the entries that virtualisation leaves unmounted', async () => {
    const entries = Array.from({ length: 200 }, () =>
      buildServerTimeEntry({ durationMinutes: 6, status: 'released' }),
    )
    await renderApp({ url: '/entries', entries })

    expect(queryRows().length).toBeLessThan(100)
    expect(screen.getByLabelText('Billable, 20.0 h')).toBeOnTheScreen()
  })

  it('shows the reason in the row of a rejected entry', async () => {
    await renderApp({ url: '/entries', entries: ENTRIES })

    expect(getButton(/\$37\.50, Rejected, Attach the invoice/)).toBeOnTheScreen()
  })

  it('marks a draft without a matter as incomplete', async () => {
    await renderApp({
      url: '/entries',
      entries: [buildServerTimeEntry({ matterId: null, labels: {} })],
    })

    expect(getButton(/^No matter yet, 1\.0 h, Incomplete/)).toBeOnTheScreen()
  })

  it('marks non-billable time in its row', async () => {
    await renderApp({ url: '/entries', entries: ENTRIES })

    expect(getButton(/Non-billable · Alder Logistics, Attend training$/)).toBeOnTheScreen()
  })

  it('moves to the new week on return from the background', async () => {
    const app = await renderApp({ url: '/entries', entries: ENTRIES })

    await app.advanceClock({ days: 3 })
    await app.returnToForeground()

    expect(screen.getByText('No entries on these dates.')).toBeOnTheScreen()
  })

  it('offers no new entry with a lapsed licence', async () => {
    await renderApp({ url: '/entries', firm: { licenceActive: false } })

    expect(screen.queryByRole('button', { name: 'Add time' })).toBeNull()
  })

  it('offers to add time to an empty range', async () => {
    const app = await renderApp({ url: '/entries?from=2027-01-12&to=2027-01-12' })

    await app.user.press(getButton('Add time'))

    expect(screen).toHavePathnameWithParams('/time/new?date=2027-01-12')
  })
})

describe('filters', () => {
  it('filters by a status whose chip counts the range', async () => {
    const app = await renderApp({ url: '/entries', entries: ENTRIES })

    await app.user.press(getButton('Released 1'))

    expectRows(['Attend training'])
  })

  it('replaces a linked range with a preset', async () => {
    const app = await renderApp({ url: '/entries?from=2027-01-20&to=2027-01-21', entries: ENTRIES })

    await app.user.press(getButton('Dates, 20 Jan – 21 Jan'))
    await app.user.press(getButton('Last week'))

    expectRows(['Review lease schedule'])
  })

  it('filters by custom dates, bounds included', async () => {
    const app = await renderApp({ url: '/entries', entries: ENTRIES })
    await app.user.press(getButton('Dates, This week'))
    await app.user.press(getButton('Custom dates'))

    await app.user.press(getButton(/^To, /))
    await app.user.paste(screen.getByLabelText('New value'), '2027-01-20')
    await app.user.press(getButton('Done'))
    await app.user.press(getButton('Apply'))

    expectRows(['Courier'])
  })

  it('reports no hidden draft while the range covers every draft', async () => {
    await renderApp({ url: '/entries', entries: ENTRIES })

    expect(screen.queryByRole('button', { name: 'Show all drafts' })).toBeNull()
  })

  it('lists the drafts outside the range on Show all drafts, without a connection', async () => {
    const oldDraft = buildServerTimeEntry({ narrative: 'Forgotten call', date: '2025-03-03' })
    const app = await renderApp({
      url: '/entries',
      entries: [...ENTRIES, oldDraft],
      isOnline: false,
    })

    await app.user.press(getButton('Show all drafts'))

    expectRows(['Draft witness statement', 'Forgotten call'])
    expect(screen.queryByText(/older/i)).toBeNull()
  })

  it('confirms that no draft is left on any date', async () => {
    await renderApp({ url: '/entries?range=allDates&status=draft' })

    expect(screen.getByText('No drafts left to release.')).toBeOnTheScreen()
  })

  it('lists the rejected entries outside the range on Show all dates', async () => {
    const app = await renderApp({
      url: '/entries?range=lastWeek&status=rejected',
      entries: ENTRIES,
    })

    await app.user.press(getButton('Show all dates'))

    expectRows(['Courier'])
  })
})

describe('search', () => {
  it('searches outside this week while no range is chosen', async () => {
    const app = await renderApp({ url: '/entries', entries: ENTRIES, isOnline: false })

    await app.user.type(screen.getByLabelText('Search entries'), 'sched')

    expectRows(['Review lease schedule'])
  })

  it('stays within a chosen range', async () => {
    const app = await renderApp({ url: '/entries?range=thisWeek', entries: ENTRIES })

    await app.user.type(screen.getByLabelText('Search entries'), 'sched')

    expect(screen.getByText('No entries match your search.')).toBeOnTheScreen()
  })

  it('can be widened to all dates when nothing matches', async () => {
    const app = await renderApp({ url: '/entries?range=thisWeek', entries: ENTRIES })
    await app.user.type(screen.getByLabelText('Search entries'), 'sched')

    await pressButton(app, 'Search all dates')

    expectRows(['Review lease schedule'])
  })
})
