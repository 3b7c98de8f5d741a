import { compareText } from '@/lib/compare-text'
import { parseFullNumbers } from './full-number'
import { countPostings, sortByCandidateCount, type SearchDocument } from './prefix-index'
import type { MatterDocument, SearchIndex } from './search-index'
import { buildSearchResults, collectMatches, type SearchResults } from './search-results'
import { createTokenMatcher } from './token-matcher'
import { buildNumberKey, tokenizeQuery } from './tokenize'

export interface MatterFilter {
  /** Restricts the results to one client's matters. */
  clientId?: string | null
  /** Restricts the results to these matters: exact numbers first, and otherwise in this order. */
  matterIds?: readonly string[]
}

type MatterLists = Iterable<Iterable<MatterDocument>>

/** Yields the matters whose full number, client number or own number equals `query`. */
function* listExactMatches(index: SearchIndex, query: string): MatterLists {
  const queryKey = buildNumberKey(query)
  if (queryKey === '') return

  for (const client of index.clientPrefixes.findByNumber(queryKey)) yield client.matters
  yield index.matterPrefixes.findByNumber(queryKey)

  for (const { clientKey, matterKey } of parseFullNumbers(query)) {
    for (const client of index.clientPrefixes.findByNumber(clientKey)) {
      yield client.matters.filter((matter) => matter.numberKey === matterKey)
    }
  }
}

function estimateCandidateCount(index: SearchIndex, token: string): number {
  const mattersPerClient = index.matters.size / Math.max(index.clients.size, 1)
  return (
    countPostings(index.matterPrefixes.findPostingLists(token)) +
    countPostings(index.clientPrefixes.findPostingLists(token)) * mattersPerClient
  )
}

function* filterByToken<Document extends SearchDocument>(
  postingLists: readonly Document[][],
  token: string,
): Iterable<Document> {
  const matchesToken = createTokenMatcher(token)
  for (const documents of postingLists) {
    for (const document of documents) if (matchesToken(document)) yield document
  }
}

/** Yields the matters that match `token` themselves, then those whose client matches it. */
function* listCandidates(index: SearchIndex, token: string): MatterLists {
  yield filterByToken(index.matterPrefixes.findPostingLists(token), token)
  for (const client of filterByToken(index.clientPrefixes.findPostingLists(token), token)) {
    yield client.matters
  }
}

function compareNumbers(first: SearchDocument, second: SearchDocument): number {
  return (
    first.numberKey.length - second.numberKey.length ||
    compareText(first.numberKey, second.numberKey)
  )
}

function compareFullNumbers(first: MatterDocument, second: MatterDocument): number {
  return compareNumbers(first.client, second.client) || compareNumbers(first, second)
}

/**
 * Finds open matters of open clients: exact numbers first, then the others, each in number order.
 * If `hasMore` is true, the results are the first matches scanned, not the lowest numbers.
 */
export function searchMatters(
  index: SearchIndex,
  query: string,
  { clientId, matterIds }: MatterFilter = {},
): SearchResults {
  const tokens = sortByCandidateCount(tokenizeQuery(query), (token) =>
    estimateCandidateCount(index, token),
  )
  const tokenMatchers = tokens.map(createTokenMatcher)

  function isSelectable({ isOpen, client }: MatterDocument): boolean {
    return isOpen && client.isOpen && (!clientId || client.id === clientId)
  }

  function isMatch(matter: MatterDocument): boolean {
    return (
      tokenMatchers.every((matchesToken) => matchesToken(matter) || matchesToken(matter.client)) &&
      isSelectable(matter)
    )
  }

  function selectCandidates(): MatterLists {
    if (clientId) return [index.clients.get(clientId)?.matters ?? []]
    return tokens[0] ? listCandidates(index, tokens[0]) : [index.matters.values()]
  }

  if (matterIds) {
    const matches = matterIds.flatMap((id) => index.matters.get(id) ?? []).filter(isMatch)
    const queryKey = buildNumberKey(query)
    const exactMatches = matches.filter(
      ({ numberKey, client }) => numberKey === queryKey || client.numberKey === queryKey,
    )
    return buildSearchResults(exactMatches, matches)
  }

  return buildSearchResults(
    collectMatches(listExactMatches(index, query), isSelectable).sort(compareFullNumbers),
    collectMatches(selectCandidates(), isMatch).sort(compareFullNumbers),
  )
}
