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

  const match = abbreviations.find(({ shortcut }) => isWordBefore(nextText, index, shortcut))
  if (!match) return nextText
  return nextText.slice(0, index - match.shortcut.length) + match.expansion + nextText.slice(index)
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
  if (abbreviations.some(({ expansion }) => text.endsWith(expansion))) return text
  return text.slice(0, -match.shortcut.length) + match.expansion
}

export function endsWithWord(text: string, word: string): boolean {
  return isWordBefore(text, text.length, word)
}

/** Returns the index of the one character that `nextText` adds, or null for any other edit. */
function findInsertionIndex(previousText: string, nextText: string): number | null {
  if (nextText.length !== previousText.length + 1) return null
  let index = 0
  while (index < previousText.length && previousText[index] === nextText[index]) index += 1
  return previousText.slice(index) === nextText.slice(index + 1) ? index : null
}

// Case is ignored because the keyboard capitalises the first word of a sentence.
function isWordBefore(text: string, endIndex: number, word: string): boolean {
  const startIndex = endIndex - word.length
  return (
    startIndex >= 0 &&
    text.slice(startIndex, endIndex).toLowerCase() === word.toLowerCase() &&
    WORD_BOUNDARY.test(text.charAt(startIndex - 1))
  )
}
