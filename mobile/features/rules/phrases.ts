const ENDS_IN_WORD = /[\p{L}\p{M}\p{Nd}]$/u
const STARTS_IN_WORD = /^[\p{L}\p{M}\p{Nd}]/u

/** Removes differences of case, spacing and apostrophe style. */
export function normaliseText(text: string): string {
  return text.trim().toLowerCase().replace(/\s+/g, ' ').replaceAll('’', "'")
}

/** Whether `text` contains `phrase` as whole words. */
export function containsPhrase(text: string, phrase: string): boolean {
  const normalisedText = normaliseText(text)
  const normalisedPhrase = normaliseText(phrase)
  if (normalisedPhrase === '') return false

  for (
    let start = normalisedText.indexOf(normalisedPhrase);
    start >= 0;
    start = normalisedText.indexOf(normalisedPhrase, start + 1)
  ) {
    // Two UTF-16 units hold the neighbouring code point.
    const before = normalisedText.slice(Math.max(start - 2, 0), start)
    const after = normalisedText.slice(start + normalisedPhrase.length)
    if (!ENDS_IN_WORD.test(before) && !STARTS_IN_WORD.test(after)) return true
  }
  return false
}
