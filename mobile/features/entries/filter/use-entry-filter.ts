import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useToday } from '@/lib/use-today'
import type { DateRange } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import { getPresetRange } from '../date-ranges'
import {
  buildRangeParams,
  parseRangeParams,
  parseStatusParam,
  type FilterParams,
  type RangeSelection,
} from './filter-params'
import type { StatusFilter } from './status-filter'

export interface EntryFilter {
  rangeSelection: RangeSelection
  range: DateRange
  status: StatusFilter
  query: string
  isSearching: boolean
  setRange(selection: RangeSelection): void
  setStatus(status: StatusFilter): void
  setQuery(query: string): void
}

/** The range and status are route params. The query is not, because it can name a client. */
export function useEntryFilter(): EntryFilter {
  const params = useLocalSearchParams<FilterParams>()
  const { locale } = useServices()
  const today = useToday()
  const [query, setQuery] = useState('')

  const isSearching = query.trim() !== ''
  // Until the user chooses a range, a search covers a year, which needs no connection.
  const rangeSelection = parseRangeParams(params) ?? (isSearching ? 'last12Months' : 'thisWeek')

  return {
    rangeSelection,
    range:
      typeof rangeSelection === 'string'
        ? getPresetRange(rangeSelection, today, locale.weekStartsOn)
        : rangeSelection,
    status: parseStatusParam(params.status),
    query,
    isSearching,
    setRange: (selection) => router.setParams(buildRangeParams(selection)),
    setStatus: (status) => router.setParams({ status }),
    setQuery,
  }
}
