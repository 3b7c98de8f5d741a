import { expandAbbreviation, expandFinalAbbreviation } from './abbreviations'

const abbreviations = [
  { shortcut: 'tcw', expansion: 'Telephone conference with' },
  { shortcut: 'o/c', expansion: 'opposing counsel' },
  { shortcut: 'fee', expansion: 'fee of $& and $1' },
]

it.each([
  ['a space', 'tcw', 'tcw ', 'Telephone conference with '],
  ['punctuation', 'Email o/c', 'Email o/c;', 'Email opposing counsel;'],
  ['a space, though the keyboard capitalised it', 'Tcw', 'Tcw ', 'Telephone conference with '],
  [
    'a space in the middle of the text',
    'tcwclient',
    'tcw client',
    'Telephone conference with client',
  ],
  [
    'a space typed before another space',
    'Email o/c today',
    'Email o/c  today',
    'Email opposing counsel  today',
  ],
  ['a space, with its expansion taken literally', 'fee', 'fee ', 'fee of $& and $1 '],
])('expands a shortcut that is ended by %s', (_case, previousText, nextText, expected) => {
  expect(expandAbbreviation(previousText, nextText, abbreviations)).toBe(expected)
})

it.each([
  ['that is still being typed', 'tc', 'tcw'],
  ['at the end of a longer word', 'coffee', 'coffee '],
  ['in pasted text', '', 'tcw '],
  ['after a deletion', 'tcw c', 'tcw '],
])('does not expand a shortcut %s', (_case, previousText, nextText) => {
  expect(expandAbbreviation(previousText, nextText, abbreviations)).toBe(nextText)
})

it('does not expand a shortcut that is the last word of an expansion', () => {
  const feeAbbreviations = [{ shortcut: 'fee', expansion: 'filing fee' }]

  expect(expandAbbreviation('Pay filing fee', 'Pay filing fee;', feeAbbreviations)).toBe(
    'Pay filing fee;',
  )
})

describe('a shortcut that ends the text', () => {
  it('is expanded', () => {
    expect(expandFinalAbbreviation('', 'Email o/c', abbreviations)).toBe('Email opposing counsel')
  })

  it('is expanded if only its last letters equal an expansion', () => {
    const overlappingAbbreviations = [
      { shortcut: 'r', expansion: 're' },
      { shortcut: 'pre', expansion: 'preparation' },
    ]

    expect(expandFinalAbbreviation('', 'Trial pre', overlappingAbbreviations)).toBe(
      'Trial preparation',
    )
  })

  it('stays if the stored text ended with it', () => {
    expect(expandFinalAbbreviation('Call o/c', 'Email o/c', abbreviations)).toBe('Email o/c')
  })

  it('stays if it is the last word of an expansion', () => {
    const feeAbbreviations = [{ shortcut: 'fee', expansion: 'filing fee' }]

    expect(expandFinalAbbreviation('', 'Pay filing fee', feeAbbreviations)).toBe('Pay filing fee')
  })
})
