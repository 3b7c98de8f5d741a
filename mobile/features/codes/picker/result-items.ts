export interface ResultSection {
  label: string
  ids: readonly string[]
}

export type ResultItem =
  | { type: 'label'; key: string; label: string }
  | { type: 'row'; key: string; id: string; rowIndex: number; rowCount: number }

/** Flattens sections for a virtualised list. Only the first occurrence of an id is listed. */
export function buildResultItems(sections: readonly ResultSection[]): ResultItem[] {
  const listedIds = new Set<string>()
  const items: ResultItem[] = []
  for (const { label, ids } of sections) {
    const newIds = [...new Set(ids)].filter((id) => !listedIds.has(id))
    if (newIds.length > 0) items.push({ type: 'label', key: `label/${label}`, label })
    newIds.forEach((id, rowIndex) => {
      listedIds.add(id)
      items.push({ type: 'row', key: `row/${id}`, id, rowIndex, rowCount: newIds.length })
    })
  }
  return items
}
