/** An entry, or the values of its form. */
type TextSource = { kind: 'time'; narrative: string } | { kind: 'expense'; description: string }

/** Returns a time entry's narrative or an expense's description. */
export function getEntryText(entry: TextSource): string {
  return entry.kind === 'time' ? entry.narrative : entry.description
}

/** Whether one of `entries` has `text`, as when it was duplicated or picked instead of typed. */
export function isCopiedText(text: string, entries: readonly TextSource[]): boolean {
  return entries.some((entry) => getEntryText(entry) === text)
}
