import { buildGoBinary, runCommand } from './support/go-process'
import { SERVER_SETUP_TIMEOUT_MS, type GoServer } from './support/go-server'

type RunOperatorCommand = (commandArguments: string[]) => Promise<void>

/** Builds `tenths` for the calling suite. Returns a function that runs it on the server's database. */
export function setUpOperatorCommand(getServer: () => GoServer): RunOperatorCommand {
  let binaryPath: string
  beforeAll(async () => {
    binaryPath = await buildGoBinary('./cmd/tenths', getServer().temporaryDirectory)
  }, SERVER_SETUP_TIMEOUT_MS)

  return async (commandArguments) => {
    const env = { ...process.env, DATABASE_URL: getServer().databaseUrl }
    await runCommand(binaryPath, commandArguments, { env })
  }
}
