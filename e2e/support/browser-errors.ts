import type { BrowserContext } from '@playwright/test'

// Chromium reports a navigation that cancels a request, and a body-less 204, as aborted.
const ABORTED_ERROR = 'net::ERR_ABORTED'

/** Returns an array that receives each uncaught error, console error and failed request. */
export function collectBrowserErrors(context: BrowserContext): string[] {
  const errors: string[] = []
  context.on('weberror', (event) => errors.push(`uncaught: ${event.error().message}`))
  context.on('console', (message) => {
    const isRequestFailure = message.text().startsWith('Failed to load resource')
    if (message.type() === 'error' && !isRequestFailure) errors.push(`console: ${message.text()}`)
  })
  context.on('response', (response) => {
    if (response.status() >= 400) errors.push(`${response.status()} ${response.url()}`)
  })
  context.on('requestfailed', (request) => {
    const errorText = request.failure()?.errorText
    if (errorText !== ABORTED_ERROR) errors.push(`${errorText} ${request.url()}`)
  })
  return errors
}
