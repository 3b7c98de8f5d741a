import { screen } from '@testing-library/react-native'
import { buildAdditionalTimeSeed } from '@/test/additional-time-seed'
import { fillField, pressButton, pressButtons } from '@/test/app-actions'
import { buildEdit, buildMatter, buildServerTimeEntry, buildTimer } from '@/test/builders'
import { getButton } from '@/test/queries'
import { renderApp } from '@/test/render-app'

function buildRejectedEntry() {
  return buildServerTimeEntry({
    date: '2026-12-10',
    status: 'rejected',
    rejectReason: 'Name the subject of the call',
  })
}

describe('the needs-action banner', () => {
  it('is absent when every draft is complete', async () => {
    await renderApp({ entries: [buildServerTimeEntry()] })

    expect(screen.queryByRole('button', { name: 'Fix' })).toBeNull()
  })

  it('names a rejection on any date', async () => {
    await renderApp({ entries: [buildRejectedEntry()] })

    expect(screen.getByText('1 entry was rejected by billing')).toBeOnTheScreen()
  })

  it('opens a single entry directly', async () => {
    const entry = buildRejectedEntry()
    const app = await renderApp({ entries: [entry] })

    await app.user.press(getButton('Fix'))

    expect(screen).toHavePathname(`/time/${entry.id}`)
  })

  it('counts different problems in one banner', async () => {
    await renderApp({ entries: [buildRejectedEntry(), buildServerTimeEntry({ matterId: null })] })

    expect(screen.getByText('2 entries need your attention')).toBeOnTheScreen()
  })

  it('groups several entries by problem', async () => {
    const app = await renderApp({
      entries: [buildRejectedEntry(), buildServerTimeEntry({ matterId: null })],
    })

    await app.user.press(getButton('Fix'))

    expect(screen.getByText('1 entry was rejected by billing')).toBeOnTheScreen()
    expect(screen.getByText('1 draft is incomplete')).toBeOnTheScreen()
  })

  it('opens the listed entry that is pressed', async () => {
    const entry = buildRejectedEntry()
    const app = await renderApp({ entries: [entry, buildServerTimeEntry({ matterId: null })] })

    await app.user.press(getButton('Fix'))
    await app.user.press(getButton(/Name the subject of the call/))

    expect(screen).toHavePathname(`/time/${entry.id}`)
  })

  it('hides the list while one of its entries is open', async () => {
    const app = await renderApp({
      entries: [buildRejectedEntry(), buildServerTimeEntry({ matterId: null })],
    })

    await pressButton(app, 'Fix')
    await pressButton(app, /Name the subject of the call/)
    await app.advanceClock({ seconds: 1 })

    expect(screen.queryByTestId('sheet', { includeHiddenElements: true })).toBeNull()
  })

  it('returns to the list of the other entries after a correction', async () => {
    const app = await renderApp({
      entries: [
        { ...buildRejectedEntry(), narrative: 'Draft the motion' },
        { ...buildRejectedEntry(), narrative: 'Call the client' },
      ],
    })
    await pressButton(app, 'Fix')
    await pressButton(app, /Call the client/)

    await fillField(app, 'Narrative', 'Call the client about the lease')
    await pressButton(app, 'Save draft')

    expect(getButton(/Draft the motion/)).toBeOnTheScreen()
  })

  it('does not return to the list after a timer is started from an entry', async () => {
    const app = await renderApp({
      entries: [buildRejectedEntry(), buildServerTimeEntry({ narrative: '' })],
    })

    await pressButtons(app, 'Fix', /Name the subject of the call/, 'More actions', /^Start timer/)

    expect(screen).toHavePathname('/')
    expect(screen.queryByText('1 draft is incomplete')).toBeNull()
  })

  it('does not return to the list after Continue on a draft whose timer is running', async () => {
    const draft = buildServerTimeEntry({ matterId: null })
    const timer = buildTimer({ continuedEntryId: draft.id })
    const app = await renderApp({ entries: [buildRejectedEntry(), draft], timers: [timer] })

    await pressButtons(app, 'Fix', /Friday,? 22 January · 1\.0 h/, 'More actions', /^Continue/)

    expect(screen).toHavePathname('/')
    expect(screen.queryByText('1 draft is incomplete')).toBeNull()
  })

  it('joins listed hours to their unit with a no-break space', async () => {
    const app = await renderApp({
      entries: [buildRejectedEntry(), buildServerTimeEntry({ narrative: '' })],
    })

    await pressButton(app, 'Fix')

    expect(
      screen.getByText(/January · 1\.0\u00a0h$/, { normalizer: (text) => text }),
    ).toBeOnTheScreen()
  })

  it('shows the narrative of each listed entry', async () => {
    const app = await renderApp({
      entries: [
        { ...buildRejectedEntry(), narrative: 'Draft the motion' },
        { ...buildRejectedEntry(), narrative: 'Call the client' },
      ],
    })

    await app.user.press(getButton('Fix'))

    expect(getButton(/Draft the motion/)).toBeOnTheScreen()
    expect(getButton(/Call the client/)).toBeOnTheScreen()
  })

  it('shows the year of a listed entry from another year', async () => {
    const app = await renderApp({
      entries: [buildRejectedEntry(), buildServerTimeEntry({ matterId: null })],
    })

    await app.user.press(getButton('Fix'))

    expect(getButton(/10 December 2026/)).toBeOnTheScreen()
  })

  it('reports a queued release that the server refused', async () => {
    await renderApp({
      async prepareAccount(account, server) {
        await account.entryStore.releaseEntries([buildEdit()])
        server.putCodes({ matters: [buildMatter({ open: false })] })
      },
    })

    expect(screen.getByText('1 entry came back as a draft')).toBeOnTheScreen()
    expect(getButton(/1\.0 h, Draft, This matter is closed/)).toBeOnTheScreen()
  })

  it('opens the conflict screen for a conflict', async () => {
    const entry = buildServerTimeEntry()
    const app = await renderApp({
      entries: [entry],
      async prepareAccount(account, server) {
        await account.entryStore.saveEntry(buildEdit({ id: entry.id, narrative: 'This phone' }, 1))
        server.putEntries([{ ...entry, narrative: 'Other phone' }])
      },
    })

    await app.user.press(getButton('Fix'))

    expect(screen).toHavePathname(`/conflict/${entry.id}`)
  })

  it('reports additional time on a timer that was stopped on another phone', async () => {
    await renderApp(buildAdditionalTimeSeed())

    expect(screen.getByText('1 timer has extra time')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /, Extra time, Keep or discard/ })).toBeOnTheScreen()
  })
})

describe('the earlier-drafts banner', () => {
  const entries = [
    buildServerTimeEntry({ date: '2026-12-10', durationMinutes: 144 }),
    buildServerTimeEntry({ date: '2026-12-10', status: 'released' }),
    buildServerTimeEntry({ date: '2027-01-22' }),
  ]

  it('counts only the drafts dated before today', async () => {
    await renderApp({ entries })

    expect(screen.getByText('1 earlier draft isn’t released')).toBeOnTheScreen()
  })

  it('is absent while an entry needs action', async () => {
    await renderApp({ entries: [...entries, buildRejectedEntry()] })

    expect(getButton('Fix')).toBeOnTheScreen()
    expect(screen.queryByText(/earlier draft/)).toBeNull()
  })

  it('does not count a queued release', async () => {
    await renderApp({
      isOnline: false,
      prepareAccount: ({ entryStore }) =>
        entryStore.releaseEntries([buildEdit({ date: '2027-01-21' })]),
    })

    expect(screen.queryByText(/earlier draft/)).toBeNull()
  })

  it('navigates to the drafts of every date', async () => {
    const app = await renderApp({ entries })

    await pressButton(app, 'View')

    expect(getButton(/^Harbour Lease Dispute, 2\.4 h, Draft/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /h, Released/ })).toBeNull()
  })

  it('clears an earlier search, which would hide the drafts', async () => {
    const app = await renderApp({ url: '/entries', entries })
    await fillField(app, 'Search entries', 'patent')
    await app.user.press(screen.getByText('Today'))

    await pressButton(app, 'View')

    expect(getButton(/^Harbour Lease Dispute, 2\.4 h, Draft/)).toBeOnTheScreen()
  })
})

describe('the day-limit banner', () => {
  const entries = [buildServerTimeEntry({ date: '2027-01-21', durationMinutes: 1800 })]

  it('names the date, its total and the limit', async () => {
    await renderApp({ entries })

    expect(
      screen.getByText(/21 January has 30\.0 h, over the daily limit of 24 h\.$/),
    ).toBeOnTheScreen()
  })

  it('shows the entries of that date', async () => {
    const app = await renderApp({ entries })

    await app.user.press(getButton('Review'))

    expect(getButton(/^Harbour Lease Dispute, 30\.0 h/)).toBeOnTheScreen()
  })
})
