// The server refuses to store a value past these limits, even in a draft.

/** Code points in a narrative, a description or a timer's note. */
export const MAX_TEXT_LENGTH = 4000
export const MAX_UDF_VALUE_LENGTH = 200
export const MAX_DURATION_MINUTES = 600_000
export const MAX_DURATION_SECONDS = 36_000_000
export const MAX_DECIMAL_PLACES = 4
export const MAX_RECEIPT_COUNT = 10
/** Exclusive upper bound. */
export const QUANTITY_LIMIT = 1_000_000
/** Exclusive upper bound. */
export const UNIT_RATE_LIMIT = 100_000_000

/** The app's own limit, which bounds the work that the number parsers do on pasted text. */
export const MAX_NUMBER_TEXT_LENGTH = 24
