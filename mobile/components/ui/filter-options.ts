import { foldText } from '@/lib/fold-text'

export interface Option {
  value: string
  label: string
}

/** Returns the options whose label contains every word of `query`, ignoring order, case and accents. */
export function filterOptions(options: readonly Option[], query: string): Option[] {
  const words = foldText(query).split(/\s+/)
  return options.filter(({ label }) => {
    const text = foldText(label)
    return words.every((word) => text.includes(word))
  })
}
