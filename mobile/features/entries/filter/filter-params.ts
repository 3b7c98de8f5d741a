import { isWorkDate, type DateRange } from '@/lib/work-date'
import { RANGE_PRESETS, type RangePreset } from '../date-ranges'
import { STATUS_FILTERS, type StatusFilter } from './status-filter'

/** A preset is kept by name, so that its dates advance at midnight. */
export type RangeSelection = RangePreset | DateRange

export type FilterParams = Partial<Record<'range' | 'from' | 'to' | 'status', string>>

/** Returns null if `params` name no valid range. They can come from a deep link. */
export function parseRangeParams({ range, from, to }: FilterParams): RangeSelection | null {
  if (isWorkDate(from) && isWorkDate(to) && from <= to) return { from, to }
  return RANGE_PRESETS.find((preset) => preset === range) ?? null
}

export function parseStatusParam(status: string | undefined): StatusFilter {
  return STATUS_FILTERS.find((filter) => filter === status) ?? 'all'
}

/** The router merges params, so those of the previous selection are cleared explicitly. */
export function buildRangeParams(selection: RangeSelection): FilterParams {
  return typeof selection === 'string'
    ? { range: selection, from: undefined, to: undefined }
    : { range: undefined, ...selection }
}
