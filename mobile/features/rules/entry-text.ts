/** An entry, or the values of its form. */
type TextSource = { kind: 'time'; narrative: string } | { kind: 'expense'; description: string }

/** Returns a time entry's narrative or an expense's description. */
export function getEntryText(entry: TextSource): string {
  return entry.kind === 'time' ? entry.narrative : entry.description
}
