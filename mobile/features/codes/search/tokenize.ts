import { foldText, NON_ASCII } from '@/lib/fold-text'

const WORDS = /[\p{L}\p{M}\p{N}]+/gu
const ASCII_WORDS = /[a-z0-9]+/g
/** Words such as `o'brien`, and spaced initials such as `j. p.` or `h & m`. */
const PUNCTUATED_WORDS = /\b(?:[a-z0-9]+(?:['.&/-][a-z0-9]+)+|[a-z](?:[ .&]+[a-z]\b(?!'))+)/g
/** Excludes a word's last character, so that `0000` without its leading zeros is `0`. */
const LEADING_ZEROS = /^0+(?=.)/
/** An apostrophe, or the punctuation inside an initialism such as `j.p.` or `at&t`. */
const QUERY_JOINERS = /'|([a-z])[.&](?=[a-z]\b)/g
/** Words that users type in a case name whether or not the matter's name has them. */
const STOP_WORDS = new Set(['and', 're', 'the', 'v', 'vs'])

export function splitWords(foldedText: string): string[] {
  return foldedText.match(NON_ASCII.test(foldedText) ? WORDS : ASCII_WORDS) ?? []
}

export function removeLeadingZeros(word: string): string {
  return word.replace(LEADING_ZEROS, '')
}

function removeQueryJoiners(foldedText: string): string {
  return foldedText.replace(QUERY_JOINERS, '$1')
}

/**
 * Normalises `text` to words that each follow a space, so that a word-prefix test is one `includes`
 * call. `O'Brien 0017` gives ` o brien 0017 obrien 17`: a number is stored with and without its
 * leading zeros, and a punctuated word split and joined.
 */
export function buildSearchText(text: string): string {
  const foldedText = foldText(text)
  const words = splitWords(foldedText)
  foldedText.match(PUNCTUATED_WORDS)?.forEach((word) => words.push(splitWords(word).join('')))
  // Adds the words that a query equal to `text` has, such as `obrien` for `Smith-O'Brien`.
  const queryText = removeQueryJoiners(foldedText)
  if (queryText !== foldedText) {
    words.push(...splitWords(queryText).filter((word) => !words.includes(word)))
  }
  words.push(...words.filter((word) => word[0] === '0').map(removeLeadingZeros))
  return ` ${words.join(' ')}`
}

function splitQueryWords(query: string): string[] {
  return splitWords(removeQueryJoiners(foldText(query)))
}

/**
 * Splits `query` into the word prefixes that a match must contain, without stop words. The last word
 * is always kept, because `re` can be the start of `renewal`. Leading zeros are kept, so that `0002`
 * does not match `0021`.
 */
export function tokenizeQuery(query: string): string[] {
  return splitQueryWords(query).filter(
    (word, index, words) => !STOP_WORDS.has(word) || index === words.length - 1,
  )
}

/** Returns `query` without its stop words if it ends in one and has no matches, as in `alder v`. */
export function dropUnmatchedStopWord(query: string, hasMatches: () => boolean): string {
  const words = splitQueryWords(query)
  if (!STOP_WORDS.has(words.at(-1) ?? '') || hasMatches()) return query
  return words.filter((word) => !STOP_WORDS.has(word)).join(' ')
}

/** Normalises a number for exact comparison: `10234-0017` and `10234.17` give the same key. */
export function buildNumberKey(number: string): string {
  return splitWords(foldText(number)).map(removeLeadingZeros).join(' ')
}
