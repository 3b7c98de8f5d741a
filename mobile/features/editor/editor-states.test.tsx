import { screen } from '@testing-library/react-native'
import type { TimeEntry } from '@tenths/api-client'
import { pressButtons } from '@/test/app-actions'
import { buildMatter, buildServerTimeEntry } from '@/test/builders'
import { commitFieldText, openEntry } from '@/test/editor-driver'
import { renderApp, type TestApp } from '@/test/render-app'
import { blockReads } from '@/test/storage-faults'

const draft = buildServerTimeEntry()

function expectReadOnly() {
  expect(screen.getByLabelText('Hours')).toBeDisabled()
  expect(screen.getByLabelText('Narrative')).toBeDisabled()
  expect(screen.getByLabelText(/^Matter/)).toBeDisabled()
  expect(screen.queryAllByRole('button', { name: /^(Delete|Save draft|Release)$/ })).toEqual([])
}

async function changeEntryOnServer(app: TestApp, changes: Partial<TimeEntry>) {
  app.server.putEntries([{ ...draft, ...changes }])
  await app.returnToForeground()
}

it('hides an earlier confirmation when a stored entry opens', async () => {
  const app = await renderApp({ entries: [draft] })
  await pressButtons(app, /^Harbour Lease Dispute/, 'Save draft')
  expect(screen.getByText(/^Draft saved/)).toBeOnTheScreen()

  await pressButtons(app, /^Harbour Lease Dispute/)

  expect(screen.queryByText(/^Draft saved/)).not.toBeOnTheScreen()
})

it('shows a released entry read-only', async () => {
  await openEntry({ ...draft, status: 'released' })

  expectReadOnly()
})

it.each(['text', 'code'] as const)(
  'shows a user-defined %s field of a released entry read-only',
  async (type) => {
    const udfDef = { key: 'site', label: 'Site', type, required: false, appliesTo: 'time' } as const

    await openEntry({ ...draft, status: 'released' }, { firm: { udfDefs: [udfDef] } })

    expect(screen.getByLabelText(/^Site/)).toBeDisabled()
  },
)

it('shows the billed hours of a released entry after the rounding unit changes', async () => {
  const entry = buildServerTimeEntry({
    status: 'released',
    durationMinutes: 18,
    unroundedSeconds: 840,
  })

  await openEntry(entry, { firm: { roundingMinutes: 15 } })

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.3')
})

it('shows an entry released offline as queued and read-only', async () => {
  const app = await openEntry(draft, { isOnline: false })

  await pressButtons(app, 'Release', /^Harbour Lease Dispute/)

  expect(screen.getByText('Queued')).toBeOnTheScreen()
  expectReadOnly()
})

it('lets a queued entry be corrected after Undo release', async () => {
  const app = await openEntry(draft, { isOnline: false })
  await pressButtons(app, 'Release', /^Harbour Lease Dispute/)

  await pressButtons(app, 'Undo release')
  await commitFieldText('Hours', '2')
  await pressButtons(app, 'Save draft')
  await app.goOnline()

  expect(app.server.getEntries()).toMatchObject([{ status: 'draft', durationMinutes: 120 }])
})

it('is read-only while the licence is lapsed', async () => {
  await openEntry(draft, { firm: { licenceActive: false } })

  expectReadOnly()
})

it('shows a draft’s stored hours while the licence is lapsed and the unit has changed', async () => {
  const entry = buildServerTimeEntry({ durationMinutes: 18, unroundedSeconds: 840 })

  await openEntry(entry, { firm: { licenceActive: false, roundingMinutes: 15 } })

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.3')
})

describe('when the licence lapses while the hours are unsaved', () => {
  async function lapseLicenceAfterTyping(hours: string) {
    const app = await openEntry(draft)
    await commitFieldText('Hours', hours)
    app.server.state.firm.licenceActive = false
    await app.returnToForeground()
    return app
  }

  it('saves the typed hours from the leave prompt', async () => {
    const app = await lapseLicenceAfterTyping('2')

    await pressButtons(app, 'Back', 'Save')

    expect(screen.getByRole('button', { name: /, 2\.0 h, Draft/ })).toBeOnTheScreen()
  })

  it('says why the leave prompt cannot save unparsable hours', async () => {
    const app = await lapseLicenceAfterTyping('1:75')

    await pressButtons(app, 'Back', 'Save')

    expect(screen.getByText(/^Not saved\. A field needs correcting/)).toBeOnTheScreen()
  })

  it('keeps the typed hours in the read-only field', async () => {
    await lapseLicenceAfterTyping('2')

    expect(screen.getByDisplayValue('2.0')).toBeDisabled()
  })

  it('keeps the typed hours in the day’s total', async () => {
    await lapseLicenceAfterTyping('2')

    expect(screen.getByLabelText(/total with this entry, 2\.0.h/)).toBeOnTheScreen()
  })
})

it('shows why billing rejected an entry', async () => {
  await openEntry({ ...draft, status: 'rejected', rejectReason: 'Name the subject' })

  expect(screen.getByText('Rejected by billing. Name the subject')).toBeOnTheScreen()
})

it("shows a long timer's warning beside the reason for a rejection", async () => {
  const longTimerEntry = { ...draft, timerId: draft.id, durationMinutes: 600 }

  await openEntry({ ...longTimerEntry, status: 'rejected', rejectReason: 'Name the subject' })

  expect(screen.getByText('Rejected by billing. Name the subject')).toBeOnTheScreen()
  expect(screen.getByText(/^Was the timer left running/)).toBeOnTheScreen()
})

describe('a rejected entry that is saved as a draft', () => {
  const expectedNotice = 'Rejected by billing. Name the subject'

  async function saveRejectedEntry() {
    const app = await openEntry({ ...draft, status: 'rejected', rejectReason: 'Name the subject' })
    await commitFieldText('Narrative', 'Call with client on exhibits')
    await pressButtons(app, 'Save draft')
    expect(app.server.getEntries()).toMatchObject([{ status: 'draft', rejectReason: null }])
    return app
  }

  it('shows the reason in the editor after a sync and a relaunch', async () => {
    const app = await saveRejectedEntry()

    await app.relaunch({ url: `/time/${draft.id}` })

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen()
  })

  it('shows the reason in the editor after another phone edits the draft', async () => {
    const app = await saveRejectedEntry()

    await changeEntryOnServer(app, { narrative: 'Other phone' })
    await pressButtons(app, /^Harbour Lease Dispute.*Other phone/)

    expect(screen.getByText(expectedNotice)).toBeOnTheScreen()
  })

  it('is listed as a draft, without the reason', async () => {
    await saveRejectedEntry()

    expect(
      screen.getByRole('button', { name: /^Harbour Lease Dispute, 1\.0 h, Draft/ }),
    ).toBeOnTheScreen()
    expect(screen.queryByText(/Name the subject/)).not.toBeOnTheScreen()
  })
})

it('does not offer Delete on a rejected entry', async () => {
  await openEntry({ ...draft, status: 'rejected' })

  expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen()
})

it('makes a rejected entry a draft when it is edited', async () => {
  const app = await openEntry({ ...draft, status: 'rejected' })

  await commitFieldText('Narrative', 'Call with client on exhibits')
  await pressButtons(app, 'Save draft')

  expect(app.server.getEntries()).toMatchObject([{ status: 'draft' }])
})

it('shows why the server refused a queued release', async () => {
  const app = await openEntry(draft, { isOnline: false })
  await pressButtons(app, 'Release', /^Harbour Lease Dispute/)

  app.server.putCodes({ matters: [buildMatter({ open: false })] })
  await app.goOnline()

  expect(
    screen.getByText(/^Not accepted at the last sync. This matter is closed/),
  ).toBeOnTheScreen()
  expect(screen.getByLabelText('Narrative')).toBeEnabled()
})

it("shows billing's reason beside the server's refusal", async () => {
  const violations = [{ field: 'date', reason: 'date_locked', detail: '2027-02-01' }]

  await openEntry({ ...draft, status: 'rejected', rejectReason: 'Name the subject', violations })

  expect(screen.getByText(/^Not accepted at the last sync/)).toBeOnTheScreen()
  expect(screen.getByText('Rejected by billing. Name the subject')).toBeOnTheScreen()
})

it('hides the server’s refusal once another matter is chosen', async () => {
  const app = await openEntry(draft, { isOnline: false })
  await pressButtons(app, 'Release', /^Harbour Lease Dispute/)
  const openMatter = buildMatter({ id: 'matter-2', number: '0021', name: 'Depot Lease' })
  app.server.putCodes({ matters: [buildMatter({ open: false }), openMatter] })
  await app.goOnline()

  await pressButtons(app, /^Matter/, /^Depot Lease,/)

  expect(screen.queryByText(/This matter is closed/)).not.toBeOnTheScreen()
})

it('says that a refused entry can be released once its matter is reopened', async () => {
  const app = await openEntry(draft, { isOnline: false })
  await pressButtons(app, 'Release', /^Harbour Lease Dispute/)
  app.server.putCodes({ matters: [buildMatter({ open: false })] })
  await app.goOnline()

  app.server.putCodes({ matters: [buildMatter({ open: true })] })
  await app.returnToForeground()

  expect(
    screen.getByText(
      'Not accepted at the last sync. Its matter, code or period was closed then. Try releasing it again.',
    ),
  ).toBeOnTheScreen()
})

it('says that a matter missing from the loaded codes is no longer listed', async () => {
  await openEntry(buildServerTimeEntry({ matterId: 'unknown-matter' }))

  expect(screen.getByText(/^This matter is no longer listed/)).toBeOnTheScreen()
})

it('shows no unknown code error while the codes are loading', async () => {
  await openEntry(draft, {
    prepareServices: ({ storage }) => blockReads(storage, /codes\/matters\//),
  })

  expect(screen.getByLabelText(/^Matter/)).toBeOnTheScreen()
  expect(screen.queryAllByText(/no longer listed/)).toHaveLength(0)
})

it("shows no rounding error while the client's rounding unit is loading", async () => {
  await openEntry(buildServerTimeEntry({ durationMinutes: 15, unroundedSeconds: 840 }), {
    prepareServices: ({ storage }) => blockReads(storage, /codes\/clients\//),
  })

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.25')
  expect(screen.queryAllByRole('alert')).toHaveLength(0)
})

it('asks to check the hours of a timer that ran for over four hours', async () => {
  await openEntry(buildServerTimeEntry({ timerId: 'timer-1', durationMinutes: 246 }))

  expect(screen.getByText(/^Was the timer left running/)).toBeOnTheScreen()
})

it('does not mention a timer on a long entry without a timerId', async () => {
  await openEntry(buildServerTimeEntry({ timerId: null, durationMinutes: 246 }))

  expect(screen.queryByText(/^Was the timer left running/)).not.toBeOnTheScreen()
})

it('says that an unknown entry is not found', async () => {
  await renderApp({ url: '/time/unknown' })

  expect(screen.getByText('Entry not found')).toBeOnTheScreen()
})

describe('when the entry changes elsewhere', () => {
  it('merges the fields that the user has not edited', async () => {
    const app = await openEntry(draft)
    await commitFieldText('Narrative', 'Mine')

    await changeEntryOnServer(app, { durationMinutes: 120, unroundedSeconds: 7200 })
    await pressButtons(app, 'Save draft')

    expect(app.server.getEntries()).toMatchObject([{ narrative: 'Mine', durationMinutes: 120 }])
  })

  it('replaces a field that both changed only on request', async () => {
    const app = await openEntry(draft)
    await commitFieldText('Narrative', 'Mine')

    await changeEntryOnServer(app, { narrative: 'Theirs' })
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Mine')

    await pressButtons(app, 'Load latest')
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Theirs')
  })

  it('disables Release while both have changed one field', async () => {
    const app = await openEntry(draft)
    await commitFieldText('Narrative', 'Mine')

    await changeEntryOnServer(app, { narrative: 'Theirs' })

    expect(screen.getByRole('button', { name: 'Release' })).toBeDisabled()
  })

  it('redirects to the conflict, and overwrites nothing, if the user saves that field', async () => {
    const app = await openEntry(draft)
    await commitFieldText('Narrative', 'Mine')
    await changeEntryOnServer(app, { narrative: 'Theirs' })

    await pressButtons(app, 'Save draft')
    await app.relaunch({ url: `/time/${draft.id}` })

    expect(screen).toHavePathname(`/conflict/${draft.id}`)
    expect(app.server.getEntries()).toMatchObject([{ narrative: 'Theirs' }])
  })

  it('keeps a timer added elsewhere if the user keeps their narrative in the conflict', async () => {
    const app = await openEntry(draft)
    await commitFieldText('Narrative', 'Mine')
    const addedTimer = { durationMinutes: 120, unroundedSeconds: 7200, timerId: 'timer-1' }
    await changeEntryOnServer(app, { ...addedTimer, narrative: 'Theirs' })
    await pressButtons(app, 'Save draft', /^Harbour Lease Dispute/)

    await app.user.press(screen.getByRole('radio', { name: /Mine/ }))
    await pressButtons(app, /^Keep/)

    expect(app.server.getEntries()).toMatchObject([{ narrative: 'Mine', durationMinutes: 120 }])
  })

  it('keeps typed hours in the user’s version of the conflict', async () => {
    const app = await openEntry(draft)
    await commitFieldText('Hours', '3')
    await changeEntryOnServer(app, { durationMinutes: 120, unroundedSeconds: 7200 })

    await pressButtons(app, 'Save draft', /^Harbour Lease Dispute/)

    expect(screen.getByRole('radio', { name: /3\.0.h/ })).toBeOnTheScreen()
  })

  it('shows Entry not found once an unedited entry is deleted', async () => {
    const app = await openEntry(draft)

    await changeEntryOnServer(app, { isDeleted: true })

    expect(screen.getByText('Entry not found')).toBeOnTheScreen()
  })

  it('shows the released narrative once the user undoes their change to it', async () => {
    const app = await openEntry(draft)
    await commitFieldText('Narrative', 'Mine')
    await changeEntryOnServer(app, { narrative: 'Theirs', status: 'released' })

    await commitFieldText('Narrative', draft.narrative)

    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Theirs')
  })

  it('adds the user’s new draft to the released hours in the day’s total', async () => {
    const app = await openEntry(draft)
    await commitFieldText('Hours', '2')

    await changeEntryOnServer(app, { status: 'released' })

    expect(screen.getByLabelText(/total with this entry, 3\.0.h/)).toBeOnTheScreen()
  })

  it('shows the hours that the new draft gets, without the minimum of the original’s timer', async () => {
    const timerDraft = { ...draft, durationMinutes: 6, unroundedSeconds: 40, timerId: 'timer-1' }
    const app = await openEntry(timerDraft, { firm: { minEntryHours: '0.2' } })
    await commitFieldText('Narrative', 'Mine')

    await changeEntryOnServer(app, { ...timerDraft, isDeleted: true })

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.1')
  })

  it('shows the error if the new draft and the released hours exceed the day’s limit', async () => {
    const app = await openEntry(draft, { firm: { maxDayHours: '8' } })
    await commitFieldText('Hours', '7.5')
    await changeEntryOnServer(app, { status: 'released' })

    await pressButtons(app, 'Save as new draft')

    expect(screen.getByText(/^This makes 8\.5.h for the day/)).toBeOnTheScreen()
  })

  it.each<Partial<TimeEntry>>([{ isDeleted: true }, { status: 'released' }])(
    'offers the user’s changes as a new draft after %p',
    async (change) => {
      const app = await openEntry(draft)
      await commitFieldText('Narrative', 'Mine')

      await changeEntryOnServer(app, change)
      await pressButtons(app, 'Save as new draft')

      expect(app.server.getEntries()).toMatchObject([
        { id: draft.id, ...change },
        { narrative: 'Mine', status: 'draft' },
      ])
    },
  )
})
