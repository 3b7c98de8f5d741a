/** Compares by UTF-16 code unit, because `localeCompare` is slow on Hermes. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0
  return first < second ? -1 : 1
}
