import type { Pool } from 'pg'

// These change the database as an administrator would, but send no live update.

export async function closeMatter(database: Pool, firmId: string, matterId: string): Promise<void> {
  await database.query(
    `WITH firm AS (
       UPDATE firms SET code_counter = code_counter + 1 WHERE id = $1 RETURNING code_counter
     )
     UPDATE matters SET is_open = false, version = firm.code_counter
     FROM firm WHERE firm_id = $1 AND id = $2`,
    [firmId, matterId],
  )
}

export async function rejectEntry(
  database: Pool,
  userId: string,
  entryId: string,
  reason: string,
): Promise<void> {
  await database.query(
    `WITH owner AS (
       UPDATE users SET change_counter = change_counter + 1 WHERE id = $1 RETURNING change_counter
     )
     UPDATE entries SET status = 'rejected', was_rejected = true, reject_reason = $3,
       version = owner.change_counter, updated_at = now()
     FROM owner WHERE user_id = $1 AND id = $2 AND status = 'released'`,
    [userId, entryId, reason],
  )
}

export async function setLicenceActive(
  database: Pool,
  firmId: string,
  isActive: boolean,
): Promise<void> {
  await database.query('UPDATE firms SET licence_active = $2 WHERE id = $1', [firmId, isActive])
}
