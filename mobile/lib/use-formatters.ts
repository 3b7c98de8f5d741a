import { useServices } from '@/services/services-context'
import { createFormatters, type Formatters } from './formatters'
import { memoizeByArgument } from './memoize'

const getFormatters = memoizeByArgument(createFormatters)

export function useFormatters(): Formatters {
  return getFormatters(useServices().locale.languageTag)
}
