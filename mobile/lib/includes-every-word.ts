import { foldText } from './fold-text'

/** Returns whether `text` contains every word of `query`, ignoring order, case and accents. */
export function includesEveryWord(text: string, query: string): boolean {
  const foldedText = foldText(text)
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word))
}
