import { act, fireEventAsync, screen } from '@testing-library/react-native'
import { http } from 'msw'
import { pressButtons } from '@/test/app-actions'
import { buildClient, buildGuidelines, buildServerTimeEntry } from '@/test/builders'
import { commitFieldText, openEntry } from '@/test/editor-driver'
import { httpServer, renderApp } from '@/test/render-app'
import { blockWrites } from '@/test/storage-faults'

const earlierEntry = buildServerTimeEntry({
  date: '2027-01-21',
  status: 'released',
  taskId: 'task-1',
})

it('reuses a matter’s last task', async () => {
  const app = await renderApp({ entries: [earlierEntry] })

  await pressButtons(app, 'New time', 'Matter', /^Harbour Lease Dispute/, 'Save draft')

  expect(app.server.getEntries()[1]).toMatchObject({ taskId: 'task-1' })
})

it('releases a new entry with a recent narrative of its matter', async () => {
  const app = await renderApp({ entries: [earlierEntry] })

  await pressButtons(app, 'New time', 'Matter', /^Harbour Lease Dispute/, /^Use recent wording/)
  await commitFieldText('Hours', '0.3')
  await pressButtons(app, 'Release')

  expect(app.server.getEntries()[1]).toMatchObject({
    status: 'released',
    narrative: 'Prepare outline for site manager deposition',
  })
})

it('expands an abbreviation while typing', async () => {
  const abbreviations = [{ shortcut: 'tcw', expansion: 'Telephone conference with' }]
  const app = await renderApp({ url: '/time/new', preferences: { abbreviations } })

  await app.user.type(screen.getByLabelText('Narrative'), 'tcw client')

  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Telephone conference with client')
})

it('expands an abbreviation that ends the narrative when the field loses focus', async () => {
  const abbreviations = [{ shortcut: 'oc', expansion: 'opposing counsel' }]
  await renderApp({ url: '/time/new', preferences: { abbreviations } })

  await commitFieldText('Narrative', 'Email oc')

  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Email opposing counsel')
})

it('opens an empty entry on the same date after Save and new', async () => {
  const app = await renderApp({ url: '/time/new?date=2027-01-20' })

  await commitFieldText('Narrative', 'First')
  await pressButtons(app, 'More actions', 'Save and new', 'Save draft')

  expect(app.server.getEntries()).toMatchObject([
    { date: '2027-01-20', narrative: 'First' },
    { date: '2027-01-20', narrative: '' },
  ])
})

it('confirms Save and new in the next editor', async () => {
  const app = await renderApp({ url: '/time/new?date=2027-01-20' })

  await pressButtons(app, 'More actions', 'Save and new')

  expect(screen.getByText(/^Draft saved for Wed,? 20 Jan$/)).toBeOnTheScreen()
})

it('duplicates a released entry as a draft for today', async () => {
  const app = await openEntry(earlierEntry)

  await pressButtons(app, 'Duplicate', 'Save draft')

  expect(app.server.getEntries()[1]).toMatchObject({
    status: 'draft',
    date: '2027-01-22',
    taskId: 'task-1',
  })
})

it('names the date that a duplicate was saved on', async () => {
  const app = await openEntry(earlierEntry)

  await pressButtons(app, 'Duplicate', 'Save draft')

  expect(screen.getByText(/^Draft saved for Fri,? 22 Jan$/)).toBeOnTheScreen()
})

it.each([
  ['Start timer', null],
  ['Continue', earlierEntry.id],
])('runs a timer on the draft’s matter on %s', async (action, continuedEntryId) => {
  const app = await openEntry({ ...earlierEntry, date: '2027-01-22', status: 'draft' })

  await pressButtons(app, 'More actions', action)

  expect(screen).toHavePathname('/')
  expect(app.server.getTimers()).toMatchObject([
    { state: 'running', matterId: 'matter-1', continuedEntryId },
  ])
})

it.each([
  ['Duplicate', 'time'],
  ['Duplicate', 'expense'],
  ['Start timer', 'expense'],
])('does not offer %s on an empty new %s entry', async (action, kind) => {
  const app = await renderApp({ url: `/${kind}/new` })

  await pressButtons(app, 'More actions')

  expect(screen.queryByText(action)).not.toBeOnTheScreen()
})

it('saves a new expense that has a description on Duplicate', async () => {
  const app = await renderApp({ url: '/expense/new' })
  await commitFieldText('Description', 'Taxi')

  await pressButtons(app, 'More actions', 'Duplicate')

  expect(app.server.getEntries()).toMatchObject([{ description: 'Taxi' }])
})

it('adds the time to the same draft when a timer starts from one without hours', async () => {
  const app = await renderApp({ url: '/time/new' })
  await commitFieldText('Narrative', 'Draft reply brief')

  await pressButtons(app, 'More actions', 'Start timer')
  await app.advanceClock({ minutes: 14 })
  await pressButtons(app, 'Stop timer')

  expect(app.server.getEntries()).toMatchObject([
    { narrative: 'Draft reply brief', durationMinutes: 18 },
  ])
})

describe('after Start timer has saved the form, until the editor closes', () => {
  it('still shows the fields of a new entry', async () => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft reply brief')
    blockWrites(app.services.storage, /timer\//)

    await pressButtons(app, 'More actions', 'Start timer')

    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Draft reply brief')
  })

  it('does not say that an edited draft was changed elsewhere', async () => {
    const app = await openEntry(buildServerTimeEntry())
    await commitFieldText('Narrative', 'Draft reply brief')
    blockWrites(app.services.storage, /timer\//)

    await pressButtons(app, 'More actions', 'Start timer')

    expect(screen.queryByText(/changed elsewhere/)).not.toBeOnTheScreen()
  })
})

it('returns to an unsaved editor lower in the stack after Start timer and Keep editing', async () => {
  const longEntry = buildServerTimeEntry({ durationMinutes: 1410, unroundedSeconds: 84_600 })
  const app = await renderApp({ url: '/time/new', entries: [longEntry] })
  await commitFieldText('Hours', '1')
  await pressButtons(app, 'See that day', /^Harbour Lease Dispute/)

  await pressButtons(app, 'More actions', 'Start timer', 'Keep editing')

  expect(screen).toHavePathname('/time/new')
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1.0')
})

describe('with client guidelines', () => {
  const guidelines = buildGuidelines({
    forbiddenPhrases: ['misc'],
    enabledWarnings: ['block_billing'],
  })
  const codes = { clients: [buildClient({ guidelines })] }
  const blockBilledEntry = buildServerTimeEntry({
    narrative: 'Draft brief; call with client on exhibits',
    unroundedSeconds: 3500,
  })

  it('shows a forbidden phrase while typing', async () => {
    await openEntry(buildServerTimeEntry(), { codes })

    await commitFieldText('Narrative', 'Misc. calls')

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This client doesn’t accept “misc”. Reword it.',
    )
  })

  it('warns once typing pauses', async () => {
    await openEntry(buildServerTimeEntry(), { codes })

    await commitFieldText('Narrative', blockBilledEntry.narrative)
    expect(screen.queryByText(/one task per entry/)).not.toBeOnTheScreen()

    await act(() => jest.advanceTimersByTimeAsync(700))
    expect(screen.getByText(/one task per entry/)).toBeOnTheScreen()
  })

  it('warns without blocking the release', async () => {
    const app = await openEntry(blockBilledEntry, { codes })
    expect(screen.getByText('Alder Logistics asks for one task per entry.')).toBeOnTheScreen()

    await pressButtons(app, 'Release')

    expect(app.server.getEntries()).toMatchObject([{ status: 'released' }])
  })

  it('sends the warnings that it showed with the release', async () => {
    const app = await openEntry(blockBilledEntry, { codes })
    const pushBodies: unknown[] = []
    httpServer.use(
      http.post('*/entries/push', async ({ request }) => {
        pushBodies.push(await request.clone().json())
      }),
    )

    await pressButtons(app, 'Release')

    expect(pushBodies).toMatchObject([{ mutations: [{ warnings: ['block_billing'] }] }])
  })

  it('opens one Split screen when Split is tapped twice', async () => {
    const app = await openEntry(blockBilledEntry, { codes })
    const splitButton = screen.getByRole('button', { name: 'Split' })

    await fireEventAsync.press(splitButton)
    await fireEventAsync.press(splitButton)
    await pressButtons(app, 'Split into 2 drafts')

    expect(screen).toHavePathname('/')
  })

  it('splits by task from the warning', async () => {
    const app = await openEntry(blockBilledEntry, { codes })

    await pressButtons(app, 'Split', 'Split into 2 drafts')

    expect(screen).toHavePathname('/')
    expect(app.server.getEntries()).toMatchObject([
      { narrative: 'Draft brief', unroundedSeconds: 1800 },
      { narrative: 'Call with client on exhibits', unroundedSeconds: 1700 },
    ])
  })
})
