import { randomBytes } from 'node:crypto'
import { Client, escapeIdentifier } from 'pg'

const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/tenths_dev?sslmode=disable'

/** Creates an empty database on the server that `DATABASE_URL` names, and returns its URL. */
export async function createDatabase(): Promise<string> {
  const name = `tenths_test_${randomBytes(6).toString('hex')}`
  await runMaintenanceStatement(`CREATE DATABASE ${name}`)
  return buildDatabaseUrl(name)
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = new URL(databaseUrl).pathname.slice(1)
  // `Pool.end` resolves before its connections close. PostgreSQL waits up to 5 s for them, whereas
  // FORCE would terminate them and raise an error in the pool.
  await runMaintenanceStatement(`DROP DATABASE ${escapeIdentifier(name)}`)
}

function buildDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL)
  url.pathname = name
  return url.href
}

async function runMaintenanceStatement(statement: string): Promise<void> {
  const client = new Client(buildDatabaseUrl('postgres'))
  try {
    await client.connect()
  } catch (cause) {
    throw new Error('Cannot connect to PostgreSQL: start it, or set DATABASE_URL', { cause })
  }
  try {
    await client.query(statement)
  } finally {
    await client.end()
  }
}
