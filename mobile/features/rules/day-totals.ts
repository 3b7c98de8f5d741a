import type { EntryInput, FirmSettings } from '@tenths/api-client'
import type { WorkDate } from '@/lib/work-date'
import { convertHoursToMinutes } from './hours'

/** Returns an entry's rounded minutes; 0 for an expense or a draft without hours. */
export function getEntryMinutes(entry: EntryInput): number {
  return entry.kind === 'time' ? (entry.durationMinutes ?? 0) : 0
}

export function sumMinutes(entries: readonly EntryInput[]): number {
  return entries.reduce((total, entry) => total + getEntryMinutes(entry), 0)
}

export function sumDayMinutes(entries: readonly EntryInput[], date: WorkDate): number {
  return sumMinutes(entries.filter((entry) => entry.date === date))
}

export function isOverDayLimit(minutes: number, firm: Pick<FirmSettings, 'maxDayHours'>): boolean {
  return minutes > convertHoursToMinutes(firm.maxDayHours)
}
