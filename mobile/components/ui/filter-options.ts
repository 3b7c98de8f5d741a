import { includesEveryWord } from '@/lib/includes-every-word'

export interface Option {
  value: string
  label: string
}

export function filterOptions(options: readonly Option[], query: string): Option[] {
  return options.filter(({ label }) => includesEveryWord(label, query))
}
