export interface Option {
  value: string
  label: string
  detail?: string
}

/** Returns the options whose label or detail contains every word of `query`, in any order. */
export function filterOptions(options: readonly Option[], query: string): Option[] {
  const words = query.toLowerCase().split(/\s+/)
  return options.filter(({ label, detail = '' }) => {
    const text = `${label} ${detail}`.toLowerCase()
    return words.every((word) => text.includes(word))
  })
}
