import { createURL } from 'expo-linking'
import { openAuthSessionAsync } from 'expo-web-browser'
import type { AuthBrowser } from './services'

export function createAuthBrowser(): AuthBrowser {
  const redirectUri = createURL('auth/callback')

  return {
    redirectUri,
    async openSignIn(url) {
      // The sign-in page keeps no session, so sharing Safari's cookies would only add a prompt.
      const result = await openAuthSessionAsync(url, redirectUri, { preferEphemeralSession: true })
      return result.type === 'success' ? result.url : null
    },
  }
}
