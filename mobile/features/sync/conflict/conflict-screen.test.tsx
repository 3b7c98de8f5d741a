import { screen } from '@testing-library/react-native'
import type { TimeEntry } from '@tenths/api-client'
import { getUserData } from '@/dev/api/mock-state'
import { pressButton } from '@/test/app-actions'
import { buildEdit, buildServerTimeEntry, buildTimer } from '@/test/builders'
import { renderApp, type RenderAppOptions } from '@/test/render-app'
import { blockReads } from '@/test/storage-faults'
import { deriveOfferId } from '../derived-ids'
import type { LocalTimer } from '../timer-store'

const ORIGINAL = buildServerTimeEntry({ narrative: 'Original wording' })
const PART = buildServerTimeEntry({
  durationMinutes: 24,
  narrative: 'Call with client',
  splitFromId: ORIGINAL.id,
})
const CONFLICT_URL = `/conflict/${ORIGINAL.id}`

/** Opens the conflict between an offline edit and `serverChange`. */
function renderConflict(serverChange: Partial<TimeEntry>) {
  return renderApp({
    url: CONFLICT_URL,
    entries: [ORIGINAL],
    async prepareAccount({ entryStore, syncEngine }, server) {
      await entryStore.saveEntry(buildEdit({ id: ORIGINAL.id, narrative: 'Phone wording' }, 1))
      server.putEntries([{ ...ORIGINAL, ...serverChange }])
      await syncEngine.requestSync()
    },
  })
}

/** Opens the conflict between an offline split into 36 and 24 minutes and `serverChange`. */
function renderSplitConflict(serverChange: Partial<TimeEntry>) {
  const part = buildEdit({ durationMinutes: 24, narrative: 'Call with client on exhibits' })
  return renderApp({
    url: CONFLICT_URL,
    entries: [ORIGINAL],
    async prepareAccount({ entryStore, syncEngine }, server) {
      const shortened = buildEdit({ id: ORIGINAL.id, durationMinutes: 36 }, 1)
      await entryStore.saveEntry({ ...shortened, splitDraftIds: [part.entry.id] })
      await entryStore.saveEntry(part)
      server.putEntries([{ ...ORIGINAL, ...serverChange }])
      await syncEngine.requestSync()
    },
  })
}

describe('two versions of a draft', () => {
  test('shows both and marks only the fields that differ', async () => {
    await renderConflict({ narrative: 'Other wording' })

    expect(screen.getByRole('radio', { name: /Phone wording/ })).toHaveTextContent(
      /NarrativeDifferent/,
    )
    expect(screen.getByRole('radio', { name: /Other wording/ })).toHaveTextContent(
      /NarrativeDifferent/,
    )
    expect(screen.getAllByText('Different')).toHaveLength(2)
  })

  test('says that both have the hours that only the other device changed', async () => {
    await renderConflict({ durationMinutes: 30 })

    expect(screen.getByText(/changed 1\.0 h to 0\.5 h/)).toBeOnTheScreen()
  })

  test("warns that this phone's split parts could double those of the other device", async () => {
    await renderSplitConflict({ durationMinutes: 36 })

    expect(screen.getByText(/could count 0\.4 h twice/)).toBeOnTheScreen()
  })

  test('lists only the parts that the other device split from the entry', async () => {
    await renderApp({
      url: CONFLICT_URL,
      entries: [ORIGINAL],
      async prepareAccount({ entryStore, syncEngine }, server) {
        await entryStore.saveEntry(buildEdit({ id: ORIGINAL.id, durationMinutes: 66 }, 1))
        const unrelatedEntry = buildServerTimeEntry({ narrative: 'Unrelated work' })
        server.putEntries([{ ...ORIGINAL, durationMinutes: 36 }, PART, unrelatedEntry])
        await syncEngine.requestSync()
      },
    })

    expect(screen.getByText(/so that time is already in the entry below/)).toBeOnTheScreen()
    expect(screen.getByText('Call with client')).toBeOnTheScreen()
    expect(screen.queryByText('Unrelated work')).not.toBeOnTheScreen()
  })

  test('selects neither until the user does', async () => {
    await renderConflict({ narrative: 'Other wording' })

    expect(screen.getByRole('button', { name: 'Keep this version' })).toBeDisabled()
  })

  test.each(['Phone wording', 'Other wording'])(
    'keeps only "%s" if selected',
    async (narrative) => {
      const app = await renderConflict({ narrative: 'Other wording' })

      await app.user.press(screen.getByRole('radio', { name: new RegExp(narrative) }))
      await pressButton(app, 'Keep this version')

      expect(app.server.getEntries()).toMatchObject([{ narrative }])
      expect(screen.queryByText('Choose a version')).not.toBeOnTheScreen()
    },
  )

  test('clears the selection when a newer version arrives', async () => {
    const app = await renderConflict({ narrative: 'Other wording' })
    await app.user.press(screen.getByRole('radio', { name: /Other wording/ }))

    app.server.putEntries([{ ...ORIGINAL, narrative: 'Newest wording' }])
    await app.returnToForeground()

    expect(screen.getByRole('radio', { name: /Newest wording/ })).not.toBeChecked()
  })

  test('keeps both versions and shows an error if the choice cannot be stored', async () => {
    const app = await renderConflict({ narrative: 'Other wording' })
    await app.user.press(screen.getByRole('radio', { name: /Other wording/ }))
    jest.spyOn(app.services.storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'))

    await pressButton(app, 'Keep this version')

    expect(screen.getByText(/couldn’t be saved on this phone/)).toBeOnTheScreen()
    expect(screen.getAllByRole('radio')).toHaveLength(2)
  })

  test('offers no choice while the licence is lapsed', async () => {
    const app = await renderConflict({ narrative: 'Other wording' })

    app.server.state.firm.licenceActive = false
    await app.returnToForeground()

    expect(screen.getByText(/You can decide once it is renewed/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Keep this version' })).not.toBeOnTheScreen()
  })
})

describe('an edit of an entry that is final on the server', () => {
  test('warns that all of its hours could count twice beside a shorter release', async () => {
    await renderConflict({ status: 'released', durationMinutes: 36 })

    expect(screen.getByText(/could count 1\.0 h twice/)).toBeOnTheScreen()
  })

  test('says that the entry is already released', async () => {
    await renderConflict({ status: 'released' })

    expect(screen.getByRole('heading', { name: 'Already released' })).toBeOnTheScreen()
  })

  test('becomes a new draft beside the released entry', async () => {
    const app = await renderConflict({ status: 'released' })

    await pressButton(app, 'Save as draft')

    expect(app.server.getEntries()).toMatchObject([
      { status: 'released', narrative: 'Original wording' },
      { status: 'draft', narrative: 'Phone wording' },
    ])
  })

  test('is discarded only after a confirmation', async () => {
    const app = await renderConflict({ isDeleted: true })

    await pressButton(app, 'Discard')
    await pressButton(app, 'Yes, discard')

    expect(app.server.getEntries()).toMatchObject([{ isDeleted: true }])
    expect(screen.queryByText('Phone wording')).not.toBeOnTheScreen()
  })
})

test("a timer's additional time is saved as a rounded draft", async () => {
  const now = new Date(2027, 0, 22, 12, 14)
  const startedAt = new Date(2027, 0, 22, 12).toISOString()
  const timer = buildTimer({ state: 'paused', startedAt: null, accumulatedSeconds: 600 })
  const app = await renderApp({
    now,
    timers: [timer],
    async prepareAccount({ timerStore, syncEngine }, server) {
      const stoppedTimer = { ...timer, state: 'stopped', userId: 'user-1', version: 9 } as const
      getUserData(server.state).timers.set(timer.id, stoppedTimer)
      await timerStore.saveTimer({ ...timer, state: 'running', startedAt })
      await syncEngine.requestSync()
    },
  })
  await app.user.press(screen.getByRole('button', { name: /^Harbour Lease Dispute/ }))

  await pressButton(app, 'Save as draft')

  expect(app.server.getEntries()).toMatchObject([{ durationMinutes: 18, unroundedSeconds: 840 }])
})

/** Opens the offer of the time on a paused timer that another phone's entry does not include. */
async function renderAdditionalTime(
  overrides: Partial<LocalTimer> = {},
  options: RenderAppOptions = {},
) {
  const timing = { state: 'paused', startedAt: null, accumulatedSeconds: 7200 } as const
  const timer = buildTimer({ ...timing, note: 'Extra work', ...overrides })
  const offerId = deriveOfferId(timer)
  const app = await renderApp({
    url: `/conflict/${offerId}`,
    entries: [ORIGINAL],
    timers: [timer],
    async prepareAccount({ syncEngine }, server) {
      const narrative = 'Stopped elsewhere'
      server.putEntries([buildServerTimeEntry({ id: timer.id, timerId: timer.id, narrative })])
      await syncEngine.requestSync()
    },
    ...options,
  })
  return { app, offerId }
}

test("a non-billable timer's additional time is saved as non-billable", async () => {
  const { app, offerId } = await renderAdditionalTime({ billable: false })

  await pressButton(app, 'Save as draft')

  const draft = app.server.getEntries().find(({ id }) => id === offerId)
  expect(draft).toMatchObject({ billable: false })
})

test('additional time cannot be saved while the code lists are loading', async () => {
  await renderAdditionalTime(
    {},
    { prepareServices: ({ storage }) => blockReads(storage, /codes\//) },
  )

  expect(screen.getByRole('heading', { name: 'Extra time' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Save as draft' })).not.toBeOnTheScreen()
})

test('the draft of an overnight timer’s additional time has the long-timer warning', async () => {
  const { app } = await renderAdditionalTime({ accumulatedSeconds: 54_000 })
  await pressButton(app, 'Save as draft')

  await pressButton(app, /Extra work/)

  expect(screen.getByText(/^Was the timer left running/)).toBeOnTheScreen()
})

test('additional time has the same name in the title as in its badge', async () => {
  await renderAdditionalTime()

  expect(screen.getByRole('heading', { name: 'Extra time' })).toBeOnTheScreen()
})

test('additional time lists only the entries that already have time from its timer', async () => {
  await renderAdditionalTime()

  expect(screen.getByText('Stopped elsewhere')).toBeOnTheScreen()
  expect(screen.queryByText('Original wording')).not.toBeOnTheScreen()
})

test('a released entry that a restore lost carries a billing warning and returns as a draft', async () => {
  const app = await renderApp({
    url: CONFLICT_URL,
    entries: [{ ...ORIGINAL, status: 'released' }],
    async prepareAccount({ syncEngine }, server) {
      getUserData(server.state).entries.clear()
      server.state.syncEpoch = 'epoch-2'
      await syncEngine.requestSync()
    },
  })
  expect(screen.getByText(/It may already have been billed/)).toBeOnTheScreen()

  await pressButton(app, 'Save as draft')

  expect(app.server.getEntries()).toMatchObject([{ id: ORIGINAL.id, status: 'draft' }])
})

describe('a split that a restore undid', () => {
  function renderUndoneSplit(url: string, part: TimeEntry) {
    return renderApp({
      url,
      entries: [{ ...ORIGINAL, durationMinutes: 36 }, part],
      async prepareAccount({ syncEngine }, server) {
        getUserData(server.state).entries.clear()
        server.putEntries([ORIGINAL])
        server.state.syncEpoch = 'epoch-2'
        await syncEngine.requestSync()
      },
    })
  }

  test("lists the missing part in the original's conflict", async () => {
    await renderUndoneSplit(CONFLICT_URL, PART)

    expect(screen.getByText(/Its other part is kept only if/)).toBeOnTheScreen()
    expect(screen.getByText('Call with client')).toBeOnTheScreen()
  })

  test("shows the original in the part's conflict", async () => {
    await renderUndoneSplit(`/conflict/${PART.id}`, PART)

    expect(screen.getByText(/This 0\.4 h was split from the entry below/)).toBeOnTheScreen()
    expect(screen.getByText('Original wording')).toBeOnTheScreen()
  })

  test("warns in the original's conflict that a released part may have been billed", async () => {
    await renderUndoneSplit(CONFLICT_URL, { ...PART, status: 'released' })

    expect(screen.getByText(/You had released 0\.4 h split from this entry/)).toBeOnTheScreen()
  })
})

test('a split of a released entry warns that the release has its time', async () => {
  await renderSplitConflict({ status: 'released' })

  expect(screen.getByText(/That time is already in the released entry/)).toBeOnTheScreen()
})

test('a split lists the parts that depend on the choice', async () => {
  await renderSplitConflict({ status: 'released' })

  expect(screen.getByText(/Its other part is kept only if/)).toBeOnTheScreen()
  expect(screen.getByText('Call with client on exhibits')).toBeOnTheScreen()
})

test('an entry with no conflict shows no version choice', async () => {
  await renderApp({ url: CONFLICT_URL, entries: [ORIGINAL] })

  expect(screen.getByRole('heading', { name: 'Nothing to decide' })).toBeOnTheScreen()
})
