import { parseFullNumbers } from '@/features/codes/search/full-number'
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
const getSearchDocuments = memoizeByIdentity((entry: LocalEntry) => ({
  matter: {
    text: buildSearchText([getEntryText(entry), ...Object.values(entry.labels)].join(' ')),
    numberKey: buildNumberKey(entry.labels.matterNumber ?? ''),
  },
  client: { text: '', numberKey: buildNumberKey(entry.labels.clientNumber ?? '') },
}))

/** Keeps entries whose text or code labels match every word of `query`. */
export function searchEntries(
  entries: readonly LocalEntry[],
  query: string,
): readonly LocalEntry[] {
  const searchQuery = dropUnmatchedStopWord(query, () => filterByQuery(entries, query).length > 0)
  return filterByQuery(entries, searchQuery)
}

function filterByQuery(entries: readonly LocalEntry[], query: string): readonly LocalEntry[] {
  const entryMatchers = tokenizeQuery(query).map(createEntryMatcher)
  if (entryMatchers.length === 0) return entries
  return entries.filter((entry) => entryMatchers.every((matchesEntry) => matchesEntry(entry)))
}

/** `token` can also be the entry's full matter number without its separator. */
function createEntryMatcher(token: string): (entry: LocalEntry) => boolean {
  const matchesToken = createTokenMatcher(token)
  const fullNumbers = parseFullNumbers(token)
  return (entry) => {
    const { matter, client } = getSearchDocuments(entry)
    if (matchesToken(matter) || matchesToken(client)) return true
    return fullNumbers.some(
      ({ clientKey, matterKey }) =>
        clientKey === client.numberKey && matterKey === matter.numberKey,
    )
  }
}
