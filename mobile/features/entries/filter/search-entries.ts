import { buildSearchText, tokenizeQuery } from '@/features/codes/search/tokenize'
import { getEntryText } from '@/features/rules/entry-text'
import type { LocalEntry } from '@/features/sync/local-entry'
import { memoizeByIdentity } from '@/lib/memoize'

/** The store replaces an entry's object when it changes, so each version is normalised once. */
const getSearchText = memoizeByIdentity((entry: LocalEntry) =>
  buildSearchText([getEntryText(entry), ...Object.values(entry.labels)].join(' ')),
)

/** Keeps entries whose text or code labels contain every word of `query` as a word prefix. */
export function searchEntries(
  entries: readonly LocalEntry[],
  query: string,
): readonly LocalEntry[] {
  const prefixes = tokenizeQuery(query).map((token) => ` ${token}`)
  if (prefixes.length === 0) return entries
  return entries.filter((entry) => {
    const searchText = getSearchText(entry)
    return prefixes.every((prefix) => searchText.includes(prefix))
  })
}
