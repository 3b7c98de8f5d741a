import { spawn } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createDatabase, dropDatabase } from '@/test/server/support/database'
import { buildGoBinary, runCommand } from '@/test/server/support/go-process'
import { reservePort } from '@/test/server/support/reserve-port'

const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost -keyout key.pem -out certificate.pem'

export interface ProductionServer {
  url: string
  /** Runs an operator command and returns its output. */
  runTenths: (...commandArguments: string[]) => Promise<string>
}

/**
 * Builds `cmd/tenths` into a temporary directory and serves from there, over TLS with a self-signed
 * certificate and on a newly migrated database, until `runTest` settles.
 */
export async function withProductionServer(
  runTest: (server: ProductionServer) => Promise<void>,
): Promise<void> {
  const databaseUrl = await createDatabase()
  const directory = await mkdtemp(path.join(tmpdir(), 'tenths-production-'))
  try {
    await serveFromDirectory(directory, databaseUrl, runTest)
  } finally {
    await dropDatabase(databaseUrl)
    await rm(directory, { recursive: true })
  }
}

async function serveFromDirectory(
  directory: string,
  databaseUrl: string,
  runTest: (server: ProductionServer) => Promise<void>,
): Promise<void> {
  const binaryPath = await buildGoBinary('./cmd/tenths', directory)
  const port = await reservePort()
  const url = `https://localhost:${port}`
  const options = {
    cwd: directory,
    env: {
      ...process.env,
      // The variable of `npm run test:worker` would leave this server's mail in that Redis.
      REDIS_URL: '',
      DATABASE_URL: databaseUrl,
      LISTEN_HOST: '127.0.0.1',
      LOG_LEVEL: 'info',
      PORT: String(port),
      PUBLIC_URL: url,
      TLS_CERT_FILE: 'certificate.pem',
      TLS_KEY_FILE: 'key.pem',
      TOKEN_SECRET: randomBytes(48).toString('base64'),
    },
  }
  const runTenths: ProductionServer['runTenths'] = async (...commandArguments) =>
    (await runCommand(binaryPath, commandArguments, options)).stdout

  await runCommand('openssl', CERTIFICATE_ARGUMENTS.split(' '), options)
  await runTenths('migrate')
  const child = spawn(binaryPath, ['serve'], { ...options, stdio: ['ignore', 'pipe', 'inherit'] })
  const exit = once(child, 'exit')
  try {
    // The server writes its first log line once it listens.
    await Promise.race([once(child.stdout, 'data'), exit])
    if (child.exitCode !== null) throw new Error(`tenths serve exited with code ${child.exitCode}`)
    await runTest({ url, runTenths })
  } finally {
    child.kill()
    await exit
  }
}
