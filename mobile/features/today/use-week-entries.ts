import { useCallback } from 'react'
import { useEntryQuery } from '@/features/account/account-hooks'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useToday } from '@/lib/use-today'
import { getWeekRange, type WorkDate } from '@/lib/work-date'
import { useServices } from '@/services/services-context'
import { selectWeekEntries } from './entry-selectors'

export function useWeekEntries(selectedDate: WorkDate): readonly LocalEntry[] {
  const { weekStartsOn } = useServices().locale
  const today = useToday()
  return useEntryQuery(
    useCallback(
      (queries) => selectWeekEntries(queries, getWeekRange(selectedDate, weekStartsOn), today),
      [selectedDate, weekStartsOn, today],
    ),
  )
}
