import { compareText } from '@/lib/compare-text'
import { countPostings, sortByCandidateCount } from './prefix-index'
import type { ClientDocument, SearchIndex } from './search-index'
import { buildSearchResults, collectMatches, type SearchResults } from './search-results'
import { createTokenMatcher } from './token-matcher'
import { buildNumberKey, tokenizeQuery } from './tokenize'

/**
 * Finds open clients by number or name: an exact number first, then in name order.
 * If `hasMore` is true, the results are the first matches scanned, not the first by name.
 * `clientIds` restricts the results to those clients, in that order.
 */
export function searchClients(
  { clients, clientPrefixes }: SearchIndex,
  query: string,
  clientIds?: readonly string[],
): SearchResults {
  const tokens = sortByCandidateCount(tokenizeQuery(query), (token) =>
    countPostings(clientPrefixes.findPostingLists(token)),
  )
  const tokenMatchers = tokens.map(createTokenMatcher)

  function isMatch(client: ClientDocument): boolean {
    return client.isOpen && tokenMatchers.every((matchesToken) => matchesToken(client))
  }

  if (clientIds) {
    return buildSearchResults([], clientIds.flatMap((id) => clients.get(id) ?? []).filter(isMatch))
  }

  const [rarestToken] = tokens
  const exactMatches = collectMatches(
    rarestToken ? [clientPrefixes.findByNumber(buildNumberKey(query))] : [],
    (client) => client.isOpen,
  )
  const otherMatches = collectMatches(
    rarestToken ? clientPrefixes.findPostingLists(rarestToken) : [clients.values()],
    isMatch,
  ).sort((first, second) => compareText(first.text, second.text))
  return buildSearchResults(exactMatches, otherMatches)
}
