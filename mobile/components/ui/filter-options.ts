export interface Option {
  value: string
  label: string
}

/** Returns the options whose label contains every word of `query`, in any order. */
export function filterOptions(options: readonly Option[], query: string): Option[] {
  const words = query.toLowerCase().split(/\s+/)
  return options.filter(({ label }) => {
    const text = label.toLowerCase()
    return words.every((word) => text.includes(word))
  })
}
