import { getRetentionStartDate } from '@/features/sync/retention'
import { useToday } from '@/lib/use-today'
import { parseWorkDate, type DateRange } from '@/lib/work-date'
import { getArchiveRange } from './archived-entries'

/** Returns the part of `range` whose released entries the phone does not retain, or null. */
export function useArchiveRange(range: DateRange): DateRange | null {
  return getArchiveRange(range, getRetentionStartDate(parseWorkDate(useToday())))
}
