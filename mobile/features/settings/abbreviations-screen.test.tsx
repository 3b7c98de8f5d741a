import type { Abbreviation } from '@tenths/api-client'
import { screen } from '@testing-library/react-native'
import { getUserData } from '@/dev/api/mock-state'
import { fillField, pressButton, pressButtons } from '@/test/app-actions'
import { renderApp, type TestApp } from '@/test/render-app'

const ABBREVIATION = { shortcut: 'tcw', expansion: 'Telephone conference with' }

function renderAbbreviations(abbreviations: Abbreviation[]) {
  return renderApp({ url: '/abbreviations', preferences: { abbreviations } })
}

function buildAbbreviations(count: number) {
  return Array.from({ length: count }, (_, index) => ({
    shortcut: `a${index}`,
    expansion: `Phrase ${index}`,
  }))
}

async function submitAbbreviation(app: TestApp, { shortcut, expansion }: Abbreviation) {
  await fillField(app, 'Shortcut', shortcut)
  await fillField(app, 'Expands to', expansion)
  await pressButton(app, 'Save')
}

function getServerAbbreviations(app: TestApp) {
  return getUserData(app.server.state).preferences.abbreviations
}

test('a new abbreviation is trimmed and synced', async () => {
  const app = await renderAbbreviations([])
  await pressButton(app, 'Add abbreviation')

  await submitAbbreviation(app, { shortcut: ' tcw ', expansion: 'Telephone conference with ' })

  expect(getServerAbbreviations(app)).toEqual([ABBREVIATION])
})

test('changing a shortcut replaces the abbreviation', async () => {
  const app = await renderAbbreviations([ABBREVIATION])
  await pressButton(app, /^tcw/)

  await submitAbbreviation(app, { shortcut: 'tc', expansion: 'Telephone call' })

  expect(getServerAbbreviations(app)).toEqual([{ shortcut: 'tc', expansion: 'Telephone call' }])
})

test.each([
  { shortcut: '', expansion: 'Review', expectedError: 'Enter a shortcut.' },
  { shortcut: 'r v', expansion: 'Review', expectedError: 'Use one word, without spaces.' },
  { shortcut: 'TCW', expansion: 'Review', expectedError: 'You already use this shortcut.' },
  { shortcut: 'rv', expansion: ' ', expectedError: 'Enter the text that it expands to.' },
])(
  '"$shortcut" for "$expansion" is refused with "$expectedError"',
  async ({ expectedError, ...abbreviation }) => {
    const app = await renderAbbreviations([ABBREVIATION])
    await pressButton(app, 'Add abbreviation')

    await submitAbbreviation(app, abbreviation)

    expect(screen.getByText(expectedError)).toBeOnTheScreen()
    expect(getServerAbbreviations(app)).toEqual([ABBREVIATION])
  },
)

test('closing the editor with changes asks before discarding them', async () => {
  const app = await renderAbbreviations([])
  await pressButton(app, 'Add abbreviation')
  await fillField(app, 'Shortcut', 'tcw')

  await pressButton(app, 'Cancel')
  await pressButton(app, 'Keep editing')

  expect(screen.getByLabelText('Shortcut')).toHaveDisplayValue('tcw')
})

test('an abbreviation can be deleted', async () => {
  const app = await renderAbbreviations([ABBREVIATION])

  await pressButtons(app, /^tcw/, 'Delete')

  expect(screen.getByText('No abbreviations yet')).toBeOnTheScreen()
})

test('a deletion can be undone', async () => {
  const app = await renderAbbreviations([ABBREVIATION])
  await pressButtons(app, /^tcw/, 'Delete')

  await pressButton(app, 'Undo')

  expect(getServerAbbreviations(app)).toEqual([ABBREVIATION])
})

test('Undo keeps a newer abbreviation with the same shortcut', async () => {
  const app = await renderAbbreviations([ABBREVIATION])
  await pressButtons(app, /^tcw/, 'Delete', 'Add abbreviation')
  await submitAbbreviation(app, { shortcut: 'tcw', expansion: 'Call with' })

  await pressButton(app, 'Undo')

  expect(screen.getByText(/^Not restored\. You already use “tcw”/)).toBeOnTheScreen()
  expect(getServerAbbreviations(app)).toEqual([{ shortcut: 'tcw', expansion: 'Call with' }])
})

test('a long list can be searched by expansion', async () => {
  const app = await renderAbbreviations([...buildAbbreviations(10), ABBREVIATION])

  await fillField(app, 'Search abbreviations', 'CONFERENCE')

  expect(screen.getByText('tcw')).toBeOnTheScreen()
  expect(screen.queryByText('a1')).toBeNull()
})

test('a search without matches says what to try', async () => {
  const app = await renderAbbreviations(buildAbbreviations(10))

  await fillField(app, 'Search abbreviations', 'hearing')

  expect(screen.getByText('Check the spelling, or try fewer words.')).toBeOnTheScreen()
})

test('nothing can be added at the limit of 500', async () => {
  await renderAbbreviations(buildAbbreviations(500))

  expect(screen.getByText(/^You have 500 abbreviations/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Add abbreviation' })).toBeNull()
})

test('Undo is refused if it would exceed the limit of 500', async () => {
  const app = await renderAbbreviations(buildAbbreviations(500))
  await pressButtons(app, /^a0/, 'Delete', 'Add abbreviation')
  await submitAbbreviation(app, ABBREVIATION)

  await pressButton(app, 'Undo')

  expect(screen.getByText(/^Not saved\. You can have up to 500/)).toBeOnTheScreen()
  expect(screen.queryByText('a0')).toBeNull()
})

test('a lapsed licence makes the list read-only', async () => {
  await renderApp({
    url: '/abbreviations',
    firm: { licenceActive: false },
    preferences: { abbreviations: [ABBREVIATION] },
  })

  expect(screen.getByRole('button', { name: 'Add abbreviation' })).toBeDisabled()
  expect(screen.queryByRole('button', { name: /^tcw/ })).toBeNull()
})
