import { randomUUID } from 'node:crypto'
import type { Pool } from 'pg'
import logins from '../../../../server/dev/logins.json'

export interface Login {
  firmId: string
  email: string
  password: string
}

export interface TestUser extends Login {
  id: string
  name: string
}

export interface TestFirm {
  id: string
  clientId: string
  matterId: string
  secondMatterId: string
  expenseCodeId: string
}

/** The logins that `server/dev` seeds. */
export const DEV_LOGINS = logins

// Screenshots show firm identifiers and emails, so they are numbered rather than random. The
// numbers are unique because no two test workers share a database.
let firmCount = 0
let userCount = 0

/** Creates a firm with a 6-minute unit, one client, two matters and one expense code. */
export async function createTestFirm(database: Pool): Promise<TestFirm> {
  firmCount += 1
  const firm: TestFirm = {
    id: `test-firm-${firmCount}`,
    clientId: randomUUID(),
    matterId: randomUUID(),
    secondMatterId: randomUUID(),
    expenseCodeId: randomUUID(),
  }
  await database.query(
    `WITH firm AS (
       INSERT INTO firms (id, name, licence_active, require_encryption, require_pin,
         rounding_minutes, min_entry_hours, max_day_hours, narrative_required, udf_defs, currency,
         time_zone, working_days, daily_goal_minutes, code_counter, created_at, updated_at)
       VALUES ($1, 'Test Firm LLP', true, false, false, 6, 0.1, 24, true, '[]', 'USD',
         'UTC', '[1,2,3,4,5]', 450, 1, now(), now())
     ), client AS (
       INSERT INTO clients (firm_id, id, version, number, name, is_open)
       VALUES ($1, $2, 1, '10234', 'Alder Logistics', true)
     ), matter AS (
       INSERT INTO matters (firm_id, id, version, client_id, number, name, is_open, is_billable)
       VALUES ($1, $3, 1, $2, '0017', 'Harbour Lease Dispute', true, true),
              ($1, $4, 1, $2, '0018', 'Depot Acquisition', true, true)
     )
     INSERT INTO expense_codes (firm_id, id, version, code, label, is_open, requires_quantity)
     VALUES ($1, $5, 1, 'E107', 'Delivery', true, true)`,
    [firm.id, firm.clientId, firm.matterId, firm.secondMatterId, firm.expenseCodeId],
  )
  return firm
}

/** Creates a timekeeper with no entries, who shares the demo timekeeper's password hash. */
export async function createTestUser(
  database: Pool,
  firmId: string,
  name = 'Alex Morgan',
): Promise<TestUser> {
  userCount += 1
  const id = randomUUID()
  const { email: demoEmail, password } = DEV_LOGINS.timekeeper
  const email = `${name.toLowerCase().replaceAll(' ', '.')}${userCount}@tenths.example`
  await database.query(
    `INSERT INTO users (id, firm_id, email, name, role, active, password_hash, created_at, updated_at)
     SELECT $1, $2, $3, $4, 'timekeeper', true, password_hash, now(), now()
     FROM users WHERE email = $5`,
    [id, firmId, email, name, demoEmail],
  )
  return { id, firmId, name, email, password }
}
