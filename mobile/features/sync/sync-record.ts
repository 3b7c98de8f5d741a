export interface Change {
  /** The idempotency key. Every edit gets a new one. */
  mutationId: string
  /** The server version that the user was editing; 0 for a new row. */
  baseVersion: number
}

/** What entry and timer records share. */
export interface SyncRecord<Row extends { version: number }, LocalChange extends Change> {
  id: string
  /** The highest version received from the server. */
  serverRow?: Row
  /** The user's latest edit that the server has not applied. */
  localChange?: LocalChange
  /** A copy of `localChange`, stored before the request and resent unchanged until acknowledged. */
  sentMutation?: LocalChange
}

/** The index key of records that have a `localChange`. */
export const UNSYNCED_INDEX_KEY = 'unsynced'

export function selectNewerRow<Row extends { version: number }>(
  storedRow: Row | undefined,
  receivedRow: Row | undefined,
): Row | undefined {
  if (!storedRow || !receivedRow) return storedRow ?? receivedRow
  return receivedRow.version > storedRow.version ? receivedRow : storedRow
}
