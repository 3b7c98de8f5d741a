import type { EntryStatus, TimerState } from '@tenths/api-client'
import type { Pool } from 'pg'

export interface EntryRow {
  id: string
  version: number
  status: EntryStatus
  date: string
  matterId: string | null
  /** The narrative of a time entry, or the description of an expense. */
  narrative: string
  durationMinutes: number | null
  unroundedSeconds: number | null
  timerId: string | null
  releaseCount: number
  violationCount: number
}

export interface TimerRow {
  id: string
  state: TimerState
  accumulatedSeconds: number
}

/** Reads a user's entries from PostgreSQL, without tombstones, ordered by id. */
export async function listEntryRows(database: Pool, userId: string): Promise<EntryRow[]> {
  const { rows } = await database.query<EntryRow>(
    `SELECT id, version::float8, status, work_date::text AS date, matter_id AS "matterId",
       narrative, duration_minutes AS "durationMinutes", unrounded_seconds AS "unroundedSeconds",
       timer_id AS "timerId", release_count AS "releaseCount",
       jsonb_array_length(violations) AS "violationCount"
     FROM entries WHERE user_id = $1 AND NOT is_deleted ORDER BY id`,
    [userId],
  )
  return rows
}

export async function listTimerRows(database: Pool, userId: string): Promise<TimerRow[]> {
  const { rows } = await database.query<TimerRow>(
    `SELECT id, state, accumulated_seconds AS "accumulatedSeconds"
     FROM timers WHERE user_id = $1 ORDER BY id`,
    [userId],
  )
  return rows
}
