import type { EntryInput } from '@tenths/api-client'
import Decimal from 'decimal.js'
import { calculateAmount } from '@/features/rules/amounts'
import { getEntryMinutes, sumMinutes } from '@/features/rules/day-totals'
import type { WorkDate } from '@/lib/work-date'

export interface EntryTotals {
  billableMinutes: number
  nonBillableMinutes: number
  expenseAmount: string
}

export function calculateTotals(entries: readonly EntryInput[]): EntryTotals {
  const timeEntries = entries.filter((entry) => entry.kind === 'time')
  return {
    billableMinutes: sumMinutes(timeEntries.filter((entry) => entry.billable)),
    nonBillableMinutes: sumMinutes(timeEntries.filter((entry) => !entry.billable)),
    expenseAmount: entries
      .filter((entry) => entry.kind === 'expense')
      .map((entry) => calculateAmount(entry.quantity, entry.unitRate) ?? 0)
      .reduce((total, amount) => total.plus(amount), new Decimal(0))
      .toFixed(2),
  }
}

/** The result has a key for each date with a time entry, including a draft without hours. */
export function sumMinutesByDate(entries: readonly EntryInput[]): Map<WorkDate, number> {
  const minutesByDate = new Map<WorkDate, number>()
  for (const entry of entries) {
    if (entry.kind !== 'time') continue
    minutesByDate.set(entry.date, (minutesByDate.get(entry.date) ?? 0) + getEntryMinutes(entry))
  }
  return minutesByDate
}
