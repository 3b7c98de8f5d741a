import type { SearchDocument } from './prefix-index'

export const MAX_RESULT_COUNT = 50

export interface SearchResults {
  /** Exact number matches first. */
  ids: string[]
  exactIds: string[]
  /** Whether more than `MAX_RESULT_COUNT` rows match. */
  hasMore: boolean
}

/** Collects distinct matches, and stops scanning at one more than `MAX_RESULT_COUNT`. */
export function collectMatches<Document>(
  candidateLists: Iterable<Iterable<Document>>,
  isMatch: (document: Document) => boolean,
): Document[] {
  const matches = new Set<Document>()
  for (const candidates of candidateLists) {
    for (const candidate of candidates) {
      if (!isMatch(candidate)) continue
      matches.add(candidate)
      if (matches.size > MAX_RESULT_COUNT) return [...matches]
    }
  }
  return [...matches]
}

export function buildSearchResults(
  exactMatches: readonly SearchDocument[],
  otherMatches: readonly SearchDocument[],
): SearchResults {
  const ids = [...new Set([...exactMatches, ...otherMatches].map((match) => match.id))]
  return {
    ids: ids.slice(0, MAX_RESULT_COUNT),
    exactIds: exactMatches.slice(0, MAX_RESULT_COUNT).map((match) => match.id),
    hasMore: ids.length > MAX_RESULT_COUNT,
  }
}
