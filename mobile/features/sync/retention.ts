import { subMonths } from 'date-fns/subMonths'
import { toWorkDate, type WorkDate } from '@/lib/work-date'
import type { EntryRecord } from './entry-record'
import type { RecordStore } from './record-store'

const RETENTION_MONTHS = 13

/** Released entries with an earlier work date are not kept on the phone. */
export function getRetentionStartDate(now: Date): WorkDate {
  return toWorkDate(subMonths(now, RETENTION_MONTHS))
}

export function pruneEntries(records: RecordStore<EntryRecord>, now: Date): Promise<void> {
  const startDate = getRetentionStartDate(now)
  const isExpired = ({ serverRow, localChange }: EntryRecord): boolean =>
    !localChange && serverRow?.status === 'released' && serverRow.date < startDate

  return records.updateRecords(
    records
      .listRecords()
      .filter(isExpired)
      .map(({ id }) => [id, (record) => (record && isExpired(record) ? undefined : record)]),
  )
}
