import type { TimeEntry } from '@tenths/api-client'
import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { pressButtons } from '@/test/app-actions'
import { buildMatter, buildServerTimeEntry } from '@/test/builders'
import { commitFieldText, openEntry } from '@/test/editor-driver'
import { renderApp, type TestApp } from '@/test/render-app'
import { failWrites } from '@/test/storage-faults'

it('divides a new entry across matters', async () => {
  const matters = [buildMatter(), buildMatter({ id: 'matter-2', name: 'Depot Renewal' })]
  const app = await renderApp({ url: '/time/new', codes: { matters } })
  await commitFieldText('Hours', '2')
  await pressButtons(app, 'Matter', /^Harbour Lease Dispute/, 'More actions', 'Split')

  await app.user.press(screen.getAllByRole('button', { name: /^Matter/ })[1]!)
  await pressButtons(app, /^Depot Renewal/, 'Split into 2 drafts')

  expect(app.server.getEntries()).toMatchObject([
    { matterId: 'matter-1', durationMinutes: 60 },
    { matterId: 'matter-2', durationMinutes: 60 },
  ])
})

it('leaves the draft unchanged when an edited split is discarded', async () => {
  const draft = buildServerTimeEntry()
  const app = await openEntry(draft)

  await pressButtons(app, 'More actions', 'Split', 'Add another entry', 'Back', 'Discard changes')

  expect(screen).toHavePathname(`/time/${draft.id}`)
  expect(app.server.getEntries()).toMatchObject([{ durationMinutes: 60 }])
})

it('expands an abbreviation that ends a part’s narrative when the field loses focus', async () => {
  const abbreviations = [{ shortcut: 'oc', expansion: 'opposing counsel' }]
  const app = await openEntry(buildServerTimeEntry({ narrative: 'Email' }), {
    preferences: { abbreviations },
  })
  await pressButtons(app, 'More actions', 'Split')

  await app.user.type(screen.getAllByLabelText('Narrative')[0]!, ' oc')

  expect(screen.getAllByLabelText('Narrative')[0]).toHaveDisplayValue('Email opposing counsel')
})

it('shows a total that rounding raises before it is confirmed', async () => {
  const app = await openEntry(buildServerTimeEntry({ durationMinutes: 6, unroundedSeconds: 240 }))

  await pressButtons(app, 'More actions', 'Split')

  expect(screen.getByLabelText('Total after rounding (was 0.1 h), 0.2 h')).toBeOnTheScreen()
})

it('cannot be confirmed while the last entry has no time', async () => {
  const app = await openEntry(buildServerTimeEntry())
  await pressButtons(app, 'More actions', 'Split')

  await commitFieldText('Hours', '1.5')

  expect(screen.getByRole('button', { name: 'Split into 2 drafts' })).toBeDisabled()
})

it('shows the limit beside a total that leaves the last entry no time', async () => {
  const app = await openEntry(buildServerTimeEntry())
  await pressButtons(app, 'More actions', 'Split')

  await commitFieldText('Hours', '1.5')

  expect(screen.getByLabelText('Other entries (must total under 1.0 h), 1.5 h')).toBeOnTheScreen()
})

it('is unavailable once the entry is released elsewhere', async () => {
  const draft = buildServerTimeEntry()
  const app = await renderApp({ url: `/split/${draft.id}`, entries: [draft] })

  app.server.putEntries([{ ...draft, status: 'released' }])
  await app.returnToForeground()

  expect(screen.getByText('Only a draft with hours can be split.')).toBeOnTheScreen()
})

it('names the lapsed licence as the reason that it is unavailable', async () => {
  const draft = buildServerTimeEntry()
  const app = await renderApp({ url: `/split/${draft.id}`, entries: [draft] })

  app.server.state.firm.licenceActive = false
  await app.returnToForeground()

  expect(
    screen.getByText('Your firm’s licence has lapsed, so entries are read-only.'),
  ).toBeOnTheScreen()
})

it('names a conflict as the reason that it is unavailable', async () => {
  const draft = buildServerTimeEntry()
  const app = await openEntry(draft)
  await commitFieldText('Narrative', 'Mine')
  app.server.putEntries([{ ...draft, narrative: 'Theirs' }])

  await pressButtons(app, 'More actions', 'Split')

  expect(screen.getByText(/^This entry has two versions. Go back/)).toBeOnTheScreen()
})

it('keeps an edited plan when a sync changes only the key order of udf', async () => {
  const draft = buildServerTimeEntry({ udf: { site: 'Court', pages: '12' } })
  const app = await renderApp({ url: `/split/${draft.id}`, entries: [draft] })
  await commitFieldText('Hours', '0.2')

  app.server.putEntries([{ ...draft, udf: { pages: '12', site: 'Court' } }])
  await app.returnToForeground()

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.2')
})

it('starts a new plan when a pull changes the hours', async () => {
  const draft = buildServerTimeEntry()
  const app = await renderApp({ url: `/split/${draft.id}`, entries: [draft] })
  await commitFieldText('Hours', '0.2')

  app.server.putEntries([{ ...draft, durationMinutes: 120, unroundedSeconds: 7200 }])
  await app.returnToForeground()

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1.0')
})

it('starts a new plan when a pull changes the draft after a failed write', async () => {
  const draft = buildServerTimeEntry()
  const app = await openEntry(draft)
  await pressButtons(app, 'More actions', 'Split')
  failWrites(app.services.storage, /pending-split$/)
  await pressButtons(app, 'Split into 2 drafts')

  app.server.putEntries([{ ...draft, narrative: 'Theirs' }])
  await app.returnToForeground()

  expect(screen.getAllByLabelText('Narrative')[0]).toHaveDisplayValue('Theirs')
})

describe('when a pull changes the hours between the confirmation and the first write', () => {
  async function confirmDuringPull() {
    const draft = buildServerTimeEntry()
    const app = await openEntry(draft, {
      prepareServices: ({ storage }) => jest.spyOn(storage, 'getItem'),
    })
    await pressButtons(app, 'More actions', 'Split')
    let resolveJournalRead!: (text: null) => void
    const journalRead = new Promise<null>((resolve) => (resolveJournalRead = resolve))
    jest.mocked(app.services.storage.getItem).mockReturnValueOnce(journalRead)
    await pressButtons(app, 'Split into 2 drafts')
    app.server.putEntries([{ ...draft, durationMinutes: 120, unroundedSeconds: 7200 }])
    await app.returnToForeground()
    resolveJournalRead(null)
    await app.waitForIdle()
  }

  it('says that the split was not saved', async () => {
    await confirmDuringPull()

    expect(screen.getByText(/^The draft has changed, so this split wasn’t saved/)).toBeOnTheScreen()
  })

  it('proposes a split of the pulled hours', async () => {
    await confirmDuringPull()

    expect(screen.getByLabelText('Total after rounding, 2.0 h')).toBeOnTheScreen()
  })
})

describe('when storage fails after the original is shortened', () => {
  async function failAfterCommitPoint() {
    const draft = buildServerTimeEntry()
    const app = await openEntry(draft)
    await pressButtons(app, 'More actions', 'Split')
    const restoreWrites = failWrites(app.services.storage, new RegExp(`entry/(?!${draft.id})`))
    await pressButtons(app, 'Split into 2 drafts')
    return { app, restoreWrites }
  }

  async function pullChangedNarrative(app: TestApp) {
    app.server.putEntries(
      app.server.getEntries().map((entry) => ({ ...entry, narrative: 'Theirs' })),
    )
    await app.returnToForeground()
  }

  it('says that the split is partly saved', async () => {
    await failAfterCommitPoint()

    expect(screen.getByText('This split is partly saved')).toBeOnTheScreen()
  })

  it('stores the remaining draft on Retry', async () => {
    const { app, restoreWrites } = await failAfterCommitPoint()
    restoreWrites()

    await pressButtons(app, 'Retry')

    expect(app.server.getEntries()).toMatchObject([
      { durationMinutes: 30 },
      { durationMinutes: 30 },
    ])
  })

  it('keeps the partial state if Retry fails after a pull has changed the original', async () => {
    const { app } = await failAfterCommitPoint()
    await pullChangedNarrative(app)

    await pressButtons(app, 'Retry')

    expect(screen.getByText('This split is partly saved')).toBeOnTheScreen()
  })

  it('closes the screen if Retry succeeds after a pull has changed the original', async () => {
    const { app, restoreWrites } = await failAfterCommitPoint()
    await pullChangedNarrative(app)
    restoreWrites()

    await pressButtons(app, 'Retry')

    expect(screen).toHavePathname('/')
  })
})

describe('the conflict of a partly saved split', () => {
  async function failSplitInConflict(serverEdit: Partial<TimeEntry>) {
    const draft = buildServerTimeEntry()
    const app = await openEntry(draft)
    await pressButtons(app, 'More actions', 'Split')
    app.server.putEntries([{ ...draft, ...serverEdit }])
    const restoreWrites = failWrites(app.services.storage, new RegExp(`entry/(?!${draft.id})`))
    await pressButtons(app, 'Split into 2 drafts')

    async function openConflict() {
      act(() => router.push(`/conflict/${draft.id}`))
      await app.waitForIdle()
    }

    return { app, restoreWrites, openConflict }
  }

  it('includes the unstored part in the hours that could count twice', async () => {
    const { restoreWrites, openConflict } = await failSplitInConflict({ status: 'released' })
    restoreWrites()

    await openConflict()

    expect(screen.getByText(/could count 1\.0\sh twice/)).toBeOnTheScreen()
  })

  it('discards the unstored part with the rest of its version', async () => {
    const serverEdit = { durationMinutes: 90, unroundedSeconds: 5400 }
    const { app, restoreWrites, openConflict } = await failSplitInConflict(serverEdit)
    await openConflict()
    restoreWrites()

    await app.user.press(screen.getByRole('radio', { name: /^On your other device/ }))
    await pressButtons(app, 'Keep this version')
    await app.relaunch()

    expect(app.server.getEntries()).toMatchObject([{ durationMinutes: 90 }])
  })
})

describe('a rejected entry', () => {
  const entry = buildServerTimeEntry({ date: '2026-12-29', status: 'rejected', wasRejected: true })

  it('cannot be split if it is dated before lockDate', async () => {
    await renderApp({
      url: `/split/${entry.id}`,
      entries: [entry],
      firm: { lockDate: '2026-12-30' },
    })

    expect(screen.getByText(/^Billing is closed for this date/)).toBeOnTheScreen()
  })

  it('can be split if it is dated on lockDate', async () => {
    await renderApp({
      url: `/split/${entry.id}`,
      entries: [entry],
      firm: { lockDate: '2026-12-29' },
    })

    expect(screen.getByRole('button', { name: 'Split into 2 drafts' })).toBeEnabled()
  })
})
