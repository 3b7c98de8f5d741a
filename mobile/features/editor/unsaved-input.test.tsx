import { randomUUID } from 'node:crypto'
import { act, screen } from '@testing-library/react-native'
import type { TimeEntry } from '@tenths/api-client'
import { router } from 'expo-router'
import { pressButtons } from '@/test/app-actions'
import { buildServerTimeEntry } from '@/test/builders'
import { commitFieldText, openEntry } from '@/test/editor-driver'
import { renderApp } from '@/test/render-app'
import { failWrites } from '@/test/storage-faults'

describe('leaving', () => {
  it('shows no confirmation if nothing changed', async () => {
    const app = await openEntry(buildServerTimeEntry())

    await pressButtons(app, 'Back')

    expect(screen).toHavePathname('/')
  })

  it('shows the confirmation on system back navigation', async () => {
    await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')

    await act(async () => router.back())

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen()
  })

  it.each([
    ['Discard changes', '/'],
    ['Keep editing', '/time/new'],
  ])('saves nothing on %s', async (buttonName, expectedPathname) => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')

    await pressButtons(app, 'Back', buttonName)

    expect(screen).toHavePathname(expectedPathname)
    expect(app.server.getEntries()).toEqual([])
  })

  it('saves a draft on Save', async () => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')

    await pressButtons(app, 'Back', 'Save')

    expect(screen).toHavePathname('/')
    expect(app.server.getEntries()).toMatchObject([{ narrative: 'Draft brief' }])
  })
})

describe('after the app is killed', () => {
  it.each(['/', '/time/new'])('reopens a new entry’s input when launched at %s', async (url) => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Hours', '1:')
    await commitFieldText('Narrative', 'Draft bri')

    await app.relaunch({ url })

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1:')
    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Draft bri')
  })

  it.each(['/', '/time/new'])(
    'reopens both of two stacked editors when launched at %s',
    async (url) => {
      const longEntry = buildServerTimeEntry({ durationMinutes: 1410, unroundedSeconds: 84_600 })
      const app = await renderApp({ url: '/time/new', entries: [longEntry] })
      await commitFieldText('Hours', '1')
      await pressButtons(app, 'See that day', /^Harbour Lease Dispute/)
      await commitFieldText('Hours', '2')

      await app.relaunch({ url })
      await pressButtons(app, 'Save draft')

      expect(screen.getByLabelText('Hours')).toHaveDisplayValue('1.0')
    },
  )

  it('says that the input was restored', async () => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')

    await app.relaunch()

    expect(screen.getByText(/^This screen closed before you saved/)).toBeOnTheScreen()
  })

  it('saves restored input to the entry that it came from', async () => {
    const draft = buildServerTimeEntry()
    const app = await openEntry(draft)
    await commitFieldText('Narrative', 'Draft brief')

    await app.relaunch()
    await pressButtons(app, 'Save draft')

    expect(app.server.getEntries()).toMatchObject([{ id: draft.id, narrative: 'Draft brief' }])
  })

  it.each(['Save', 'Discard changes'])('reopens nothing after %s', async (buttonName) => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')
    await pressButtons(app, 'Back', buttonName)

    await app.relaunch()

    expect(screen).toHavePathname('/')
  })

  it.each([
    ['no timer', {}],
    ['two timers', { timerId: randomUUID(), earlierTimerIds: [randomUUID()] }],
  ])('does not offer released input again, for an entry with %s', async (_name, overrides) => {
    const app = await openEntry(buildServerTimeEntry(overrides))
    await commitFieldText('Hours', '0.23')
    failWrites(app.services.storage, /unsaved-forms/)
    await pressButtons(app, 'Release')

    await app.relaunch()

    expect(
      screen.getByText('This entry has gone to billing and can’t be edited.'),
    ).toBeOnTheScreen()
  })
})

describe.each<Partial<TimeEntry>>([{ isDeleted: true }, { status: 'released' }])(
  'after %p elsewhere, and a kill between Save as new draft and the deletion of its form',
  (change) => {
    async function relaunchAfterSavingNewDraft() {
      const draft = buildServerTimeEntry()
      const app = await openEntry(draft)
      await commitFieldText('Hours', '2')
      app.server.putEntries([{ ...draft, ...change }])
      await app.returnToForeground()
      const restoreWrites = failWrites(app.services.storage, /unsaved-forms/)
      await pressButtons(app, 'Save as new draft')
      restoreWrites()
      await app.relaunch()
      return app
    }

    it('updates the same new draft on a second save', async () => {
      const app = await relaunchAfterSavingNewDraft()

      await commitFieldText('Hours', '3')
      await pressButtons(app, 'Save as new draft')

      expect(app.server.getEntries()).toMatchObject([change, { durationMinutes: 180 }])
    })

    it('counts the new draft once towards the day’s limit', async () => {
      await relaunchAfterSavingNewDraft()

      await commitFieldText('Hours', '22.5')

      expect(screen.queryByText(/^This makes/)).not.toBeOnTheScreen()
    })
  },
)

it('keeps the input when storage fails, so that saving can be retried', async () => {
  const app = await renderApp({ url: '/time/new' })
  await commitFieldText('Narrative', 'Draft brief')

  const restoreWrites = failWrites(app.services.storage, /./)
  await pressButtons(app, 'Save draft')
  expect(screen.getByText(/couldn’t be saved on this phone/)).toBeOnTheScreen()

  restoreWrites()
  await pressButtons(app, 'Save draft')
  expect(app.server.getEntries()).toMatchObject([{ narrative: 'Draft brief' }])
})
