import { createApiClient } from '@tenths/api-client'

/** Best effort, so that sign-out works offline. A token that is not revoked expires on the server. */
export function revokeToken(apiUrl: string, token: string): void {
  createApiClient({ baseUrl: apiUrl, token })
    .revokeToken()
    .catch(() => undefined)
}
