import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { Pool } from 'pg'
import { createDatabase, dropDatabase } from './database'
import { buildGoBinary, spawnServer, type StopProcess } from './go-process'
import { reservePort } from './reserve-port'

/** A cold Go build takes minutes on a small machine. */
export const SERVER_SETUP_TIMEOUT_MS = 600_000

export interface GoServer {
  baseUrl: string
  databaseUrl: string
  database: Pool
  /** A directory that `dispose` removes. */
  temporaryDirectory: string
  stop: (signal?: NodeJS.Signals) => Promise<void>
  /** Starts the process again, on the same port and database. */
  start: () => Promise<void>
  /** Starts another process on the same database, and returns its base URL. */
  startReplica: () => Promise<string>
  /** Stops every process and drops the database. */
  dispose: () => Promise<void>
}

/** Builds and starts `server/dev` with a database of its own, on a free port. */
export async function startGoServer(): Promise<GoServer> {
  const listenPort = await reservePort()
  const databaseUrl = await createDatabase()
  const database = new Pool({ connectionString: databaseUrl, max: 4 })
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'tenths-'))
  const pendingBuild = buildGoBinary('./dev', temporaryDirectory)
  let stopProcess: StopProcess | undefined
  const stopReplicas: StopProcess[] = []

  async function startProcess(processPort: number): Promise<StopProcess> {
    return spawnServer(await pendingBuild, processPort, {
      DATABASE_URL: databaseUrl,
      DATA_DIRECTORY: temporaryDirectory,
    })
  }

  const server: GoServer = {
    baseUrl: `http://localhost:${listenPort}`,
    databaseUrl,
    database,
    temporaryDirectory,
    async start() {
      stopProcess = await startProcess(listenPort)
    },
    async startReplica() {
      const replicaPort = await reservePort()
      stopReplicas.push(await startProcess(replicaPort))
      return `http://localhost:${replicaPort}`
    },
    async stop(signal = 'SIGTERM') {
      await stopProcess?.(signal)
    },
    async dispose() {
      await server.stop()
      for (const stopReplica of stopReplicas) await stopReplica('SIGTERM')
      await database.end()
      await dropDatabase(databaseUrl)
      await rm(temporaryDirectory, { recursive: true })
    },
  }

  try {
    await server.start()
  } catch (error) {
    await server.dispose()
    throw error
  }
  return server
}
