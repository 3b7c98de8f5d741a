import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import sirv from 'sirv'
import { MOBILE_DIRECTORY, runCommand } from '@/scripts/run-command'

/**
 * Exports the dev entry point for the browser, serves it, and publishes its address as `APP_URL`.
 * If `APP_URL` is already set, the tests use that running preview instead.
 */
export default async function serveApp(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.APP_URL) return undefined

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tenths-preview-'))
  runCommand(
    'expo',
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    path.join(MOBILE_DIRECTORY, 'dev'),
  )

  const server = createServer(sirv(outputDirectory, { single: true })).listen(0, 'localhost')
  await once(server, 'listening')
  process.env.APP_URL = `http://localhost:${(server.address() as AddressInfo).port}`
  process.env.IS_APP_EXPORTED = 'true'

  return async () => {
    await once(server.close(), 'close')
    await rm(outputDirectory, { recursive: true })
  }
}
