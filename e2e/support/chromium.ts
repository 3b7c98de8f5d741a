import which from 'which'

/** Returns the path of the browser that Playwright drives. */
export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true })
  if (!executablePath) throw new Error('chromium is not on PATH: install it, or set CHROMIUM_PATH')
  return executablePath
}
