const ENDS_IN_WORD = /[\p{L}\p{M}\p{Nd}]$/u
const STARTS_IN_WORD = /^[\p{L}\p{M}\p{Nd}]/u

/** Removes differences of case, spacing and apostrophe style. */
export function normalizeText(text: string): string {
  return text.trim().toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'")
}

/** Whether `text` contains `phrase` as whole words. */
export function containsPhrase(text: string, phrase: string): boolean {
  const normalizedText = normalizeText(text)
  const normalizedPhrase = normalizeText(phrase)
  if (normalizedPhrase === '') return false

  for (
    let startIndex = normalizedText.indexOf(normalizedPhrase);
    startIndex >= 0;
    startIndex = normalizedText.indexOf(normalizedPhrase, startIndex + 1)
  ) {
    // Two UTF-16 units hold the neighbouring code point.
    const precedingText = normalizedText.slice(Math.max(startIndex - 2, 0), startIndex)
    const followingText = normalizedText.slice(startIndex + normalizedPhrase.length)
    if (!ENDS_IN_WORD.test(precedingText) && !STARTS_IN_WORD.test(followingText)) return true
  }
  return false
}
