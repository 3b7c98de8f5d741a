import type { Day } from 'date-fns'
import { daysInWeek } from 'date-fns/constants'
import {
  addDaysToWorkDate,
  addMonthsToWorkDate,
  getMonthRange,
  getWeekRange,
  getYearRange,
  MAX_WORK_DATE,
  MIN_WORK_DATE,
  type DateRange,
  type WorkDate,
} from '@/lib/work-date'

export const RANGE_PRESETS = [
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'thisYear',
  'last12Months',
  'allDates',
] as const

export type RangePreset = (typeof RANGE_PRESETS)[number]

export function getPresetRange(preset: RangePreset, today: WorkDate, weekStartsOn: Day): DateRange {
  switch (preset) {
    case 'thisWeek':
      return getWeekRange(today, weekStartsOn)
    case 'lastWeek':
      return getWeekRange(addDaysToWorkDate(today, -daysInWeek), weekStartsOn)
    case 'thisMonth':
      return getMonthRange(today)
    case 'lastMonth':
      return getMonthRange(addMonthsToWorkDate(today, -1))
    case 'thisYear':
      return getYearRange(today)
    case 'last12Months':
      // Ends with the current week, so that it contains every entry that `thisWeek` shows.
      return { from: addMonthsToWorkDate(today, -12), to: getWeekRange(today, weekStartsOn).to }
    case 'allDates':
      return { from: MIN_WORK_DATE, to: MAX_WORK_DATE }
  }
}

/** Sets one bound of `range`, and moves the other to the same date if the two would cross. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: WorkDate): DateRange {
  const nextRange = { ...range, [bound]: date }
  return nextRange.from <= nextRange.to ? nextRange : { from: date, to: date }
}
