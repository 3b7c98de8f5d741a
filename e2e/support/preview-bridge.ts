import type { BrowserContext, Route } from '@playwright/test'
import { APP_REDIRECT_URI } from '@/test/server/support/sign-in'

/**
 * Lets the browser preview use a production server, which sends no CORS headers and redirects only
 * to the installed app. The server receives the requests that a phone would send.
 */
export async function bridgePreview(context: BrowserContext, serverUrl: string): Promise<void> {
  await context.route(`${serverUrl}/**`, forwardApiRequest)
  await context.route(`${serverUrl}/auth/sign-in?**`, forwardSignInRequest)
}

function getPreviewRedirectUri(): string {
  return `${process.env.APP_URL}/auth/callback`
}

async function forwardApiRequest(route: Route): Promise<void> {
  const postData = route.request().postData()?.replace(getPreviewRedirectUri(), APP_REDIRECT_URI)
  const response = await route.fetch({ postData })
  await route.fulfill({
    response,
    headers: { ...response.headers(), 'access-control-allow-origin': '*' },
  })
}

async function forwardSignInRequest(route: Route): Promise<void> {
  const url = new URL(route.request().url())
  url.searchParams.set('redirect_uri', APP_REDIRECT_URI)
  const response = await route.fetch({ url: url.href, maxRedirects: 0 })
  const headers = response.headers()
  // The policy ends with form-action, which also applies to the redirect after the form.
  headers['content-security-policy'] += ` ${process.env.APP_URL}`
  if (headers.location) {
    headers.location = headers.location.replace(APP_REDIRECT_URI, getPreviewRedirectUri())
  }
  await route.fulfill({ response, headers })
}
