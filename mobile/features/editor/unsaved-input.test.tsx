import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { pressButtons } from '@/test/app-actions'
import { buildServerTimeEntry } from '@/test/builders'
import { commitFieldText, openEntry } from '@/test/editor-driver'
import { createMemoryStorage } from '@/test/memory-storage'
import { renderApp } from '@/test/render-app'

/** Returns storage that refuses to write a key for as long as it matches `failure.keyPattern`. */
function createFailingStorage() {
  const backingStorage = createMemoryStorage()
  const failure: { keyPattern?: RegExp } = {}
  async function setItem(key: string, value: string) {
    if (failure.keyPattern?.test(key)) throw new Error('Storage is full')
    await backingStorage.setItem(key, value)
  }
  return { storage: { ...backingStorage, setItem }, failure }
}

describe('leaving', () => {
  it('asks nothing if nothing changed', async () => {
    const app = await openEntry(buildServerTimeEntry())

    await pressButtons(app, 'Back')

    expect(screen).toHavePathname('/')
  })

  it('asks on the system’s back navigation too', async () => {
    await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')

    await act(async () => router.back())

    expect(screen.getByText('Save your changes?')).toBeOnTheScreen()
  })

  it.each([
    ['Discard changes', '/'],
    ['Keep editing', '/time/new'],
  ])('saves nothing on %s', async (answer, expectedPathname) => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')

    await pressButtons(app, 'Back', answer)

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

  it('says that the input was restored', async () => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')

    await app.relaunch()

    expect(screen.getByText(/^Tenths closed before you saved/)).toBeOnTheScreen()
  })

  it('saves restored input to the entry that it came from', async () => {
    const draft = buildServerTimeEntry()
    const app = await openEntry(draft)
    await commitFieldText('Narrative', 'Draft brief')

    await app.relaunch()
    await pressButtons(app, 'Save draft')

    expect(app.server.getEntries()).toMatchObject([{ id: draft.id, narrative: 'Draft brief' }])
  })

  it.each(['Save', 'Discard changes'])('reopens nothing after %s', async (answer) => {
    const app = await renderApp({ url: '/time/new' })
    await commitFieldText('Narrative', 'Draft brief')
    await pressButtons(app, 'Back', answer)

    await app.relaunch()

    expect(screen).toHavePathname('/')
  })

  it('does not offer input again that was released just before the kill', async () => {
    const { storage, failure } = createFailingStorage()
    const app = await openEntry(buildServerTimeEntry(), { services: { storage } })
    await commitFieldText('Hours', '0.23')
    failure.keyPattern = /unsaved-forms/
    await pressButtons(app, 'Release')

    await app.relaunch()

    expect(
      screen.getByText('This entry has gone to billing and can’t be edited.'),
    ).toBeOnTheScreen()
  })
})

it('keeps the input when storage fails, so that saving can be retried', async () => {
  const { storage, failure } = createFailingStorage()
  const app = await renderApp({ url: '/time/new', services: { storage } })
  await commitFieldText('Narrative', 'Draft brief')

  failure.keyPattern = /./
  await pressButtons(app, 'Save draft')
  expect(screen.getByText(/couldn’t be saved on this phone/)).toBeOnTheScreen()

  failure.keyPattern = undefined
  await pressButtons(app, 'Save draft')
  expect(app.server.getEntries()).toMatchObject([{ narrative: 'Draft brief' }])
})
