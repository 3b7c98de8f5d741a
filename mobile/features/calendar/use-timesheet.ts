import { useMemo } from 'react'
import { useFirmSettings, usePreferences } from '@/features/account/account-hooks'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useToday } from '@/lib/use-today'
import { createWorkSchedule } from './daily-goal'
import { createTimesheet, type Timesheet } from './timesheet'

export function useTimesheet(entries: readonly LocalEntry[]): Timesheet {
  const firm = useFirmSettings()
  const preferences = usePreferences()
  const today = useToday()

  return useMemo(
    () => createTimesheet(entries, createWorkSchedule(firm, preferences), today),
    [entries, firm, preferences, today],
  )
}
