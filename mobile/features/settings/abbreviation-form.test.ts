import { searchAbbreviations } from './abbreviation-form'

test('abbreviations are sorted by shortcut, ignoring letter case', () => {
  const abbreviations = ['tcw', 'MSJ', 'dep'].map((shortcut) => ({ shortcut, expansion: 'Text' }))

  const matches = searchAbbreviations(abbreviations, '')

  expect(matches.map(({ shortcut }) => shortcut)).toEqual(['dep', 'MSJ', 'tcw'])
})
