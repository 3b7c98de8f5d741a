import { createTokenMatcher } from '@/features/codes/search/token-matcher'
import {
  buildNumberKey,
  buildSearchText,
  dropUnmatchedStopWord,
  tokenizeQuery,
} from '@/features/codes/search/tokenize'
import { getEntryText } from '@/features/rules/entry-text'
import type { LocalEntry } from '@/features/sync/local-entry'
import { memoizeByIdentity } from '@/lib/memoize'

/** The store replaces an entry's object when it changes, so each version is normalised once. */
const getSearchDocuments = memoizeByIdentity((entry: LocalEntry) => [
  {
    text: buildSearchText([getEntryText(entry), ...Object.values(entry.labels)].join(' ')),
    numberKey: buildNumberKey(entry.labels.matterNumber ?? ''),
  },
  { text: '', numberKey: buildNumberKey(entry.labels.clientNumber ?? '') },
])

/** Keeps entries whose text or code labels match every word of `query`. */
export function searchEntries(
  entries: readonly LocalEntry[],
  query: string,
): readonly LocalEntry[] {
  const searchQuery = dropUnmatchedStopWord(query, () => filterByQuery(entries, query).length > 0)
  return filterByQuery(entries, searchQuery)
}

function filterByQuery(entries: readonly LocalEntry[], query: string): readonly LocalEntry[] {
  const tokenMatchers = tokenizeQuery(query).map(createTokenMatcher)
  if (tokenMatchers.length === 0) return entries
  return entries.filter((entry) => {
    const documents = getSearchDocuments(entry)
    return tokenMatchers.every((matchesToken) => documents.some(matchesToken))
  })
}
