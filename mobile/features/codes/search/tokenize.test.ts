import { dropUnmatchedStopWord } from './tokenize'

describe('dropUnmatchedStopWord', () => {
  it.each(['alder v', 'Alder v. ', 'alder and the'])(
    'shortens %j if it has no matches',
    (query) => {
      expect(dropUnmatchedStopWord(query, () => false)).toBe('alder')
    },
  )

  it('keeps a final stop word that has matches', () => {
    expect(dropUnmatchedStopWord('depot re', () => true)).toBe('depot re')
  })

  it('keeps any other final word that has no matches', () => {
    expect(dropUnmatchedStopWord('alder v x', () => false)).toBe('alder v x')
  })
})
