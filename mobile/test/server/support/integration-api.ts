import { createHash, randomUUID } from 'node:crypto'
import type { GoServer } from './go-server'

/** Posts `body` to `path` as the firm's billing system would, with a new API key. */
export async function postToIntegrationApi(
  { baseUrl, database }: GoServer,
  firmId: string,
  path: `/integration/${string}`,
  body: object,
): Promise<void> {
  const secret = randomUUID()
  await database.query(
    `INSERT INTO api_keys (id, firm_id, name, secret_hash, secret_suffix, created_at)
     VALUES (gen_random_uuid(), $1, gen_random_uuid(), $2, '', now())`,
    [firmId, createHash('sha256').update(secret).digest('hex')],
  )
  const response = await fetch(baseUrl + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${secret}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  })
  const text = await response.text()
  if (!response.ok) throw new Error(`POST ${path} returned status ${response.status}: ${text}`)
}
