export interface RecordIndex<Item> {
  /** Returns the same array until an item with `indexKey` changes. */
  findItems: (indexKey: string) => readonly Item[]
  replaceItem: (previous: Item | undefined, next: Item | undefined) => void
}

const NO_ITEMS: readonly never[] = []

/** Creates a secondary index whose update cost does not depend on the number of items. */
export function createRecordIndex<Item>(getIndexKeys: (item: Item) => string[]): RecordIndex<Item> {
  const buckets = new Map<string, { items: Set<Item>; snapshot?: Item[] }>()

  function updateBuckets(item: Item, updateItems: (items: Set<Item>) => void): void {
    for (const indexKey of getIndexKeys(item)) {
      const items = buckets.get(indexKey)?.items ?? new Set()
      updateItems(items)
      if (items.size > 0) buckets.set(indexKey, { items })
      else buckets.delete(indexKey)
    }
  }

  return {
    findItems(indexKey) {
      const bucket = buckets.get(indexKey)
      if (!bucket) return NO_ITEMS
      bucket.snapshot ??= [...bucket.items]
      return bucket.snapshot
    },
    replaceItem(previous, next) {
      if (previous) updateBuckets(previous, (items) => items.delete(previous))
      if (next) updateBuckets(next, (items) => items.add(next))
    },
  }
}
