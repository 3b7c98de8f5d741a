import { putAbbreviation, searchAbbreviations } from './abbreviation-form'

test('abbreviations are sorted by shortcut, ignoring letter case', () => {
  const abbreviations = ['tcw', 'MSJ', 'dep'].map((shortcut) => ({ shortcut, expansion: 'Text' }))

  const matches = searchAbbreviations(abbreviations, '')

  expect(matches.map(({ shortcut }) => shortcut)).toEqual(['dep', 'MSJ', 'tcw'])
})

test('a search ignores accents and word order', () => {
  const abbreviations = [
    { shortcut: 'mz', expansion: 'Meeting in Zürich' },
    { shortcut: 'mg', expansion: 'Meeting in Geneva' },
  ]

  const matches = searchAbbreviations(abbreviations, 'zurich meeting')

  expect(matches.map(({ shortcut }) => shortcut)).toEqual(['mz'])
})

test('an abbreviation replaces one whose shortcut differs only in letter case', () => {
  const abbreviations = putAbbreviation([{ shortcut: 'TCW', expansion: 'Old' }], {
    shortcut: 'tcw',
    expansion: 'New',
  })

  expect(abbreviations).toEqual([{ shortcut: 'tcw', expansion: 'New' }])
})
