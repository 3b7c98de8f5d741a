/** Letters that NFKD normalisation does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
}

export const NON_ASCII = /[^ -~]/
const COMBINING_MARKS = /[\u0300-\u036f]/g
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g')
const TYPOGRAPHIC_APOSTROPHES = /[‘’ʼ´]/g

/** Converts `text` to lower case without accents. ASCII skips `normalize`, which is slow on Android. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase()
  return text
    .replace(TYPOGRAPHIC_APOSTROPHES, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
}
