import type { Abbreviation } from '@tenths/api-client'

const WORD_TERMINATOR = /^[\s.,;:!?)]$/
const WORD_BOUNDARY = /^[\s;(]?$/

/**
 * Expands the abbreviation that the user has just ended with a space or punctuation, anywhere in
 * the text. Pasting and deleting expand nothing, so existing text is never rewritten.
 */
export function expandAbbreviation(
  previousText: string,
  nextText: string,
  abbreviations: readonly Abbreviation[],
): string {
  const index = findInsertionIndex(previousText, nextText)
  if (index === null || !WORD_TERMINATOR.test(nextText.charAt(index))) return nextText

  return (
    expandFinalAbbreviation('', nextText.slice(0, index), abbreviations) + nextText.slice(index)
  )
}

/** Expands an abbreviation that ends `text`, unless `storedText` already ended with it. */
export function expandFinalAbbreviation(
  storedText: string,
  text: string,
  abbreviations: readonly Abbreviation[],
): string {
  const match = abbreviations.find(({ shortcut }) => endsWithWord(text, shortcut))
  if (!match || endsWithWord(storedText, match.shortcut)) return text
  // An expansion can itself end in a shortcut.
  const isExpanded = abbreviations.some(
    ({ expansion }) => text.endsWith(expansion) && endsWithWord(text, expansion),
  )
  if (isExpanded) return text
  return text.slice(0, -match.shortcut.length) + match.expansion
}

// Case is ignored because the keyboard capitalises the first word of a sentence.
export function endsWithWord(text: string, word: string): boolean {
  const startIndex = text.length - word.length
  return (
    startIndex >= 0 &&
    text.slice(startIndex).toLowerCase() === word.toLowerCase() &&
    WORD_BOUNDARY.test(text.charAt(startIndex - 1))
  )
}

/** Returns the index of the one character that `nextText` adds, or null for any other edit. */
function findInsertionIndex(previousText: string, nextText: string): number | null {
  if (nextText.length !== previousText.length + 1) return null
  let index = 0
  while (index < previousText.length && previousText[index] === nextText[index]) index += 1
  // Any of several consecutive spaces can be the new one, but only the first can end a word.
  while (nextText[index] === ' ' && nextText[index - 1] === ' ') index -= 1
  return previousText.slice(index) === nextText.slice(index + 1) ? index : null
}
