import type { Pool } from 'pg'

export const LONG_MATTER_NAME =
  'Consolidated Harbour Authority Berth Access, Dredging and Demurrage Arbitrations'
export const LONG_NARRATIVE = 'Review the landlord’s second document production. '.repeat(40)

export async function setLongMatterName(database: Pool, matterId: string): Promise<void> {
  await database.query('UPDATE matters SET name = $2 WHERE id = $1', [matterId, LONG_MATTER_NAME])
}
