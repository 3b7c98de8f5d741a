import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import { promisify } from 'node:util'

const SERVER_DIRECTORY = path.resolve(__dirname, '../../../../server')
const START_TIMEOUT_MS = 90_000
const POLL_INTERVAL_MS = 50

export const runCommand = promisify(execFile)

export type StopProcess = (signal: NodeJS.Signals) => Promise<void>

/** Builds `packagePath`, such as `./dev`, into `outputDirectory` and returns the binary's path. */
export async function buildGoBinary(packagePath: string, outputDirectory: string): Promise<string> {
  const binaryPath = path.join(outputDirectory, path.basename(packagePath))
  await runCommand('go', ['-C', SERVER_DIRECTORY, 'build', '-o', binaryPath, packagePath])
  return binaryPath
}

/** Resolves once the server is ready. Its warnings and errors go to this process's stderr. */
export async function spawnServer(
  binaryPath: string,
  port: number,
  environment: Record<string, string>,
): Promise<StopProcess> {
  const child = spawn(binaryPath, {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...environment, PORT: String(port) },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
  const exit = once(child, 'exit')
  const stopProcess: StopProcess = async (signal) => {
    child.kill(signal)
    await exit
  }

  const deadline = Date.now() + START_TIMEOUT_MS
  while (!(await isReady(port))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stopProcess('SIGKILL')
      throw new Error(`The server did not become ready on port ${port}`)
    }
    await delay(POLL_INTERVAL_MS)
  }
  return stopProcess
}

function isReady(port: number): Promise<boolean> {
  return fetch(`http://localhost:${port}/health/ready`).then(
    (response) => response.ok,
    () => false,
  )
}
