import { foldText } from '@/lib/fold-text'
import { removeLeadingZeros, splitWords, tokenizeQuery } from './tokenize'

export interface TextSegment {
  text: string
  isMatch: boolean
}

/** Returns the index after `token` as read from `startIndex`, or `startIndex` on a mismatch. */
function findTokenEnd(
  foldedCharacters: readonly string[],
  startIndex: number,
  token: string,
): number {
  const unpaddedToken = removeLeadingZeros(token)
  let prefix = ''
  for (let index = startIndex; index < foldedCharacters.length; index++) {
    prefix += foldedCharacters[index]
    const unpaddedPrefix = removeLeadingZeros(prefix)
    if (prefix.startsWith(token) || unpaddedPrefix.startsWith(token)) return index + 1
    const isWordEnd = !foldedCharacters[index + 1]?.trim()
    if (isWordEnd && unpaddedPrefix === unpaddedToken) return index + 1
    if (unpaddedPrefix !== '0' && !unpaddedToken.startsWith(unpaddedPrefix)) break
  }
  return startIndex
}

/** Folds one character. Punctuation gives an empty string, so a token can span it but not a space. */
function foldCharacter(character: string): string {
  return character === ' ' ? character : splitWords(foldText(character)).join('')
}

/** Divides `text` into segments and marks the word prefixes that `query` matches. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const tokens = tokenizeQuery(query)
  if (tokens.length === 0) return [{ text, isMatch: false }]

  const characters = text.match(/.[\u0300-\u036f]*/gsu) ?? []
  const foldedCharacters = characters.map(foldCharacter)
  const segments: TextSegment[] = []
  let matchEnd = 0
  characters.forEach((character, index) => {
    const isWordStart = foldedCharacters[index]?.trim() && !foldedCharacters[index - 1]?.trim()
    if (isWordStart) {
      const tokenEnds = tokens.map((token) => findTokenEnd(foldedCharacters, index, token))
      matchEnd = Math.max(matchEnd, ...tokenEnds)
    }
    const isMatch = index < matchEnd
    const lastSegment = segments.at(-1)
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character
    else segments.push({ text: character, isMatch })
  })
  return segments
}
