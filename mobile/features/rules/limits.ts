// The server refuses to store a value past these limits, even in a draft.

/** Code points in a narrative, a description or a timer's note. */
export const MAX_TEXT_LENGTH = 4000
export const MAX_UDF_VALUE_LENGTH = 200
export const MAX_DURATION_MINUTES = 600_000
export const MAX_DURATION_SECONDS = 36_000_000
export const MAX_DECIMAL_PLACES = 4
/** Exclusive upper bound. */
export const QUANTITY_LIMIT = 1_000_000
/** Exclusive upper bound. */
export const UNIT_RATE_LIMIT = 100_000_000

/** Bounds the work that the number parsers do on pasted text. */
export const MAX_NUMBER_TEXT_LENGTH = 24

/** Counts as the server does; `String.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length
}

/** PostgreSQL's text type rejects NUL, which pasted text can contain and a user cannot see. */
export function removeNulCharacters(text: string): string {
  return text.replaceAll('\0', '')
}

export function sanitizeText(text: string): string {
  return removeNulCharacters(text).trim()
}
