import { useMemo } from 'react'
import { useEntryQuery } from '@/features/account/account-hooks'
import type { LocalEntry } from '@/features/sync/local-entry'
import type { DateRange } from '@/lib/work-date'
import { createRangeSelector } from './range-selector'

export function useStoredEntries({ from, to }: DateRange): readonly LocalEntry[] {
  return useEntryQuery(useMemo(() => createRangeSelector({ from, to }), [from, to]))
}
