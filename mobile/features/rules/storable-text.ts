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
