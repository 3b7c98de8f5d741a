import type { SearchDocument } from './prefix-index'
import { removeLeadingZeros } from './tokenize'

type TokenMatcher = (document: Pick<SearchDocument, 'text' | 'numberKey'>) => boolean

/** `token` matches the start of a word, or the document's whole number with any zero padding. */
export function createTokenMatcher(token: string): TokenMatcher {
  const wordPrefix = ` ${token}`
  const unpaddedToken = removeLeadingZeros(token)
  return ({ text, numberKey }) => text.includes(wordPrefix) || numberKey === unpaddedToken
}
