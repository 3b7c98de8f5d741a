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
    let start = normalizedText.indexOf(normalizedPhrase);
    start >= 0;
    start = normalizedText.indexOf(normalizedPhrase, start + 1)
  ) {
    // Two UTF-16 units hold the neighbouring code point.
    const before = normalizedText.slice(Math.max(start - 2, 0), start)
    const after = normalizedText.slice(start + normalizedPhrase.length)
    if (!ENDS_IN_WORD.test(before) && !STARTS_IN_WORD.test(after)) return true
  }
  return false
}
