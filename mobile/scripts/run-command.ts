import { execFileSync } from 'node:child_process'
import path from 'node:path'

export const MOBILE_DIRECTORY = path.join(__dirname, '..')
export const NODE_MODULES_DIRECTORY = path.join(MOBILE_DIRECTORY, '../node_modules')

/** Runs an installed package's `command` offline in `workingDirectory` and returns its output. */
export function runCommand(command: string, args: string[], workingDirectory: string): string {
  return execFileSync(path.join(NODE_MODULES_DIRECTORY, '.bin', command), args, {
    cwd: workingDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  })
}
