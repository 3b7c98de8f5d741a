import { removeLeadingZeros } from './tokenize'

/**
 * A shorter prefix puts rare and common words in one posting list, so that `sortByCandidateCount`
 * cannot distinguish them.
 */
const PREFIX_LENGTH = 3

export interface SearchDocument {
  id: string
  /** The result of `buildSearchText`. */
  text: string
  /** The result of `buildNumberKey`. */
  numberKey: string
  isOpen: boolean
}

/**
 * Maps word prefixes and exact numbers to documents. Nothing is removed when a document changes, so
 * a posting list can hold stale and repeated documents: callers check the text and deduplicate.
 */
export interface PrefixIndex<Document extends SearchDocument> {
  addDocument(document: Document): void
  /** Returns the posting lists that together hold every document that `token` matches. */
  findPostingLists(token: string): Document[][]
  findByNumber(numberKey: string): Iterable<Document>
}

export function createPrefixIndex<Document extends SearchDocument>(): PrefixIndex<Document> {
  const documentsByPrefix = new Map<string, Document[]>()
  const documentsByNumber = new Map<string, Document[]>()

  function addPosting(lists: Map<string, Document[]>, key: string, document: Document): void {
    const list = lists.get(key)
    if (!list) lists.set(key, [document])
    else if (list[list.length - 1] !== document) list.push(document)
  }

  return {
    addDocument(document) {
      const { text } = document
      for (let index = text.indexOf(' '); index !== -1; index = text.indexOf(' ', index + 1)) {
        addPosting(documentsByPrefix, text.slice(index + 1, index + 1 + PREFIX_LENGTH), document)
      }
      addPosting(documentsByNumber, document.numberKey, document)
    },
    findPostingLists(token) {
      const prefixes =
        token.length >= PREFIX_LENGTH
          ? [token.slice(0, PREFIX_LENGTH)]
          : [...documentsByPrefix.keys()].filter((prefix) => prefix.startsWith(token)).sort()
      const prefixLists = prefixes.map((prefix) => documentsByPrefix.get(prefix) ?? [])
      if (!token.startsWith('0')) return prefixLists
      return [documentsByNumber.get(removeLeadingZeros(token)) ?? [], ...prefixLists]
    },
    *findByNumber(numberKey) {
      for (const document of documentsByNumber.get(numberKey) ?? []) {
        if (document.numberKey === numberKey) yield document
      }
    },
  }
}

export function countPostings(postingLists: readonly unknown[][]): number {
  return postingLists.reduce((count, list) => count + list.length, 0)
}

/** Sorts `tokens` by ascending candidate count, so that a scan is short and rejects a row early. */
export function sortByCandidateCount(
  tokens: readonly string[],
  countCandidates: (token: string) => number,
): string[] {
  return [...new Set(tokens)]
    .map((token) => ({ token, candidateCount: countCandidates(token) }))
    .sort((first, second) => first.candidateCount - second.candidateCount)
    .map(({ token }) => token)
}
