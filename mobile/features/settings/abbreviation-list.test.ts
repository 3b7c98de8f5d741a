import { putAbbreviation, searchAbbreviations } from './abbreviation-list'

test('abbreviations are sorted by shortcut, ignoring letter case', () => {
  const abbreviations = ['tcw', 'MSJ', 'dep'].map((shortcut) => ({ shortcut, expansion: 'Text' }))

  const matches = searchAbbreviations(abbreviations, '')

  expect(matches.map(({ shortcut }) => shortcut)).toEqual(['dep', 'MSJ', 'tcw'])
})

test.each([
  ['accents', 'zurich'],
  ['word order', 'Zürich Meeting'],
])('a search ignores %s', (_description, query) => {
  const abbreviations = [
    { shortcut: 'mz', expansion: 'Meeting in Zürich' },
    { shortcut: 'mg', expansion: 'Meeting in Geneva' },
  ]

  const matches = searchAbbreviations(abbreviations, query)

  expect(matches.map(({ shortcut }) => shortcut)).toEqual(['mz'])
})

test('an abbreviation replaces one whose shortcut differs only in letter case', () => {
  const abbreviations = putAbbreviation([{ shortcut: 'TCW', expansion: 'Old' }], {
    shortcut: 'tcw',
    expansion: 'New',
  })

  expect(abbreviations).toEqual([{ shortcut: 'tcw', expansion: 'New' }])
})
