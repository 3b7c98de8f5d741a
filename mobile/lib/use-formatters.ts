import { useServices } from '@/services/services-context'
import { createFormatters, type Formatters } from './formatters'
import { memoize } from './memoize'

const getFormatters = memoize(createFormatters)

export function useFormatters(): Formatters {
  return getFormatters(useServices().locale.languageTag)
}
