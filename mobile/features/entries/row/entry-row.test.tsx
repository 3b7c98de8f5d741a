import { fireEvent, screen } from '@testing-library/react-native'
import type { Entry } from '@tenths/api-client'
import { buildAdditionalTimeSeed } from '@/test/additional-time-seed'
import { pressButton } from '@/test/app-actions'
import { buildServerTimeEntry } from '@/test/builders'
import { setFontScale } from '@/test/font-scale'
import { getButton } from '@/test/queries'
import { renderApp } from '@/test/render-app'

const ROW_NAME = /^Harbour Lease Dispute, 1\.0 h/
const MENU_BUTTON_NAME = 'Actions for Harbour Lease Dispute'

async function runMenuAction(entry: Entry, actionLabel: string) {
  const app = await renderApp({ url: '/entries', entries: [entry] })
  await app.user.press(getButton(MENU_BUTTON_NAME))
  await pressButton(app, actionLabel)
  return app
}

describe('an entry row', () => {
  it('opens its editor', async () => {
    const entry = buildServerTimeEntry()
    const app = await renderApp({ url: '/entries', entries: [entry] })

    await app.user.press(getButton(ROW_NAME))

    expect(screen).toHavePathname(`/time/${entry.id}`)
  })

  it('gives its hours as the accessibility hint of its menu button', async () => {
    await renderApp({ url: '/entries', entries: [buildServerTimeEntry()] })

    expect(screen.getByHintText('1.0 h')).toHaveAccessibleName(MENU_BUTTON_NAME)
  })

  it.each([
    { fontScale: 1, dashCount: 1 },
    { fontScale: 2, dashCount: 0 },
  ])(
    'shows $dashCount dashes for missing hours at font scale $fontScale',
    async ({ fontScale, dashCount }) => {
      setFontScale(fontScale)

      await renderApp({
        url: '/entries',
        entries: [buildServerTimeEntry({ durationMinutes: null })],
      })

      expect(screen.queryAllByText('–')).toHaveLength(dashCount)
    },
  )

  it('states the additional time of a timer that another phone stopped', async () => {
    await renderApp({ url: '/entries', ...buildAdditionalTimeSeed() })

    expect(screen.getByText('Keep or discard the timer’s extra 3.0 h.')).toBeOnTheScreen()
  })

  it('asks for confirmation before a release', async () => {
    await runMenuAction(buildServerTimeEntry(), 'Release')

    expect(screen.getByRole('heading', { name: 'Release 1 entry?' })).toBeOnTheScreen()
  })

  it('announces the hours and warnings before the narrative in the release confirmation', async () => {
    const entry = buildServerTimeEntry({ durationMinutes: 57, narrative: 'Review the lease' })

    await runMenuAction(entry, 'Release')

    expect(
      getButton(/^Harbour Lease Dispute · 1\.0.h · .*0\.95.h.* · Review the lease$/),
    ).toBeOnTheScreen()
  })

  it('undoes a release that was queued offline', async () => {
    const app = await runMenuAction(buildServerTimeEntry(), 'Release')
    await app.goOffline()
    await pressButton(app, 'Release')

    await app.user.press(getButton(MENU_BUTTON_NAME))
    await app.user.press(getButton('Undo release'))
    await app.goOnline()

    expect(app.server.getEntries()).toMatchObject([{ status: 'draft' }])
  })

  it('stops offering Delete when another phone releases the entry meanwhile', async () => {
    const entry = buildServerTimeEntry()
    const app = await renderApp({ url: '/entries', entries: [entry] })
    await app.user.press(getButton(MENU_BUTTON_NAME))

    app.server.putEntries([{ ...entry, status: 'released' }])
    await app.returnToForeground()

    expect(getButton('Duplicate')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
  })

  it('closes its menu when another phone deletes the entry meanwhile', async () => {
    const entry = buildServerTimeEntry()
    const app = await renderApp({ url: '/entries', entries: [entry] })
    await pressButton(app, MENU_BUTTON_NAME)

    app.server.putEntries([{ ...entry, isDeleted: true }])
    await app.returnToForeground()

    expect(screen.queryByRole('button', { name: 'Continue' })).not.toBeOnTheScreen()
  })

  it('closes its menu when the licence lapses meanwhile', async () => {
    const app = await renderApp({ url: '/entries', entries: [buildServerTimeEntry()] })
    await pressButton(app, MENU_BUTTON_NAME)

    app.server.state.firm.licenceActive = false
    await app.returnToForeground()

    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen()
  })

  it('deletes a draft', async () => {
    const app = await runMenuAction(buildServerTimeEntry(), 'Delete')

    expect(screen.queryByRole('button', { name: ROW_NAME })).toBeNull()
    expect(app.server.getEntries()).toMatchObject([{ isDeleted: true }])
  })

  it('restores a deleted draft on Undo', async () => {
    const app = await runMenuAction(buildServerTimeEntry(), 'Delete')

    await pressButton(app, 'Undo')

    expect(getButton(ROW_NAME)).toBeOnTheScreen()
    expect(app.server.getEntries()).toMatchObject([{ isDeleted: false }])
  })

  it('opens a duplicate of a released entry', async () => {
    const entry = buildServerTimeEntry({ status: 'released' })
    await runMenuAction(entry, 'Duplicate')

    expect(screen).toHavePathnameWithParams(`/time/new?duplicateOf=${entry.id}`)
  })

  it('starts a timer on its matter and shows it on Today', async () => {
    await runMenuAction(buildServerTimeEntry({ status: 'released' }), 'Start timer')

    expect(getButton('Running timer: Harbour Lease Dispute')).toBeOnTheScreen()
  })

  it('continues a draft with a timer that is linked to it', async () => {
    const entry = buildServerTimeEntry()
    const app = await runMenuAction(entry, 'Continue')

    expect(app.server.getTimers()).toMatchObject([{ state: 'running', continuedEntryId: entry.id }])
  })

  it('offers no action with a lapsed licence', async () => {
    await renderApp({
      url: '/entries',
      entries: [buildServerTimeEntry()],
      firm: { licenceActive: false },
    })

    expect(screen.queryByRole('button', { name: MENU_BUTTON_NAME })).toBeNull()
  })

  it('runs an action that a screen reader invokes', async () => {
    const app = await renderApp({ url: '/entries', entries: [buildServerTimeEntry()] })

    fireEvent(getButton(ROW_NAME), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } })
    await app.waitForIdle()

    expect(screen.queryByRole('button', { name: ROW_NAME })).toBeNull()
  })
})
