import { screen } from '@testing-library/react-native'
import { pressButtons } from '@/test/app-actions'
import { buildServerTimeEntry, buildTimer } from '@/test/builders'
import { commitFieldText, openEntry } from '@/test/editor-driver'
import { renderApp } from '@/test/render-app'

const shortEntry = buildServerTimeEntry({ narrative: 'Draft brief' })
const longEntry = buildServerTimeEntry({
  narrative: 'Attend trial',
  durationMinutes: 1500,
  unroundedSeconds: 90_000,
})

function countEditors(): number {
  return screen.getAllByLabelText('Narrative', { includeHiddenElements: true }).length
}

/** Types hours in the editor of `shortEntry`, then opens `longEntry` above it. */
async function openBothEditors() {
  const app = await openEntry(shortEntry, { entries: [longEntry] })
  await commitFieldText('Hours', '2')
  await pressButtons(app, 'See that day', /Attend trial/)
  return app
}

it('returns to an entry’s editor that is lower in the stack', async () => {
  const app = await openBothEditors()

  await pressButtons(app, 'See that day', /Draft brief/)

  expect(countEditors()).toBe(1)
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('2.0')
})

it('offers to save the upper editor before it returns to the lower one', async () => {
  const app = await openBothEditors()
  await commitFieldText('Hours', '24.5')

  await pressButtons(app, 'See that day', /Draft brief/, 'Save')

  expect(countEditors()).toBe(1)
  expect(screen.getByLabelText(/total with this entry, 26\.5.h/)).toBeOnTheScreen()
})

it('returns to the editor of a new entry that Split has saved', async () => {
  const app = await renderApp({ url: '/time/new' })
  await commitFieldText('Hours', '1')
  await commitFieldText('Narrative', 'Draft brief')
  await pressButtons(app, 'More actions', 'Split', 'Back')
  app.server.putEntries([longEntry])
  await app.returnToForeground()
  await commitFieldText('Hours', '2')

  await pressButtons(app, 'See that day', /Attend trial/, 'See that day', /Draft brief/)

  expect(countEditors()).toBe(1)
})

it('opens no second editor for an edited entry that was released elsewhere', async () => {
  const app = await openEntry(shortEntry)
  await commitFieldText('Hours', '23.5')
  app.server.putEntries([{ ...shortEntry, status: 'released' }])
  await app.returnToForeground()

  await pressButtons(app, 'See that day', /Draft brief/)

  expect(countEditors()).toBe(1)
})

it('opens an entry whose id is also that of a Timer screen in the stack', async () => {
  const timer = buildTimer({ continuedEntryId: shortEntry.id })
  const app = await renderApp({ url: `/timer/${timer.id}`, entries: [shortEntry], timers: [timer] })
  await pressButtons(app, 'Open draft')
  app.server.putEntries([{ ...longEntry, id: timer.id, timerId: timer.id }])
  await app.returnToForeground()
  await commitFieldText('Hours', '2')

  await pressButtons(app, 'See that day', /Attend trial/)

  expect(screen).toHavePathname(`/time/${timer.id}`)
})
