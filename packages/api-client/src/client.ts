import createClient from 'openapi-fetch'
import type {
  ActivityBatch,
  CodePage,
  EntryPage,
  EntryPush,
  EntryPushResults,
  Firm,
  operations,
  paths,
  Preferences,
  PreferencesUpdate,
  Session,
  Settings,
  TimerSync,
  TimerSyncResults,
  TokenRequest,
} from './schema'
import { sendRequest, type Operation } from './send-request'

export interface ApiClientOptions {
  baseUrl: string
  token?: string
  fetch?: (request: Request) => Promise<Response>
  /** Aborting it fails every current and later request with `ApiUnreachableError`. */
  cancelSignal?: AbortSignal
}

/** Each operation throws `ApiRefusalError` or `ApiUnreachableError` on failure. */
export interface ApiClient {
  getFirm(id: string): Promise<Firm>
  createToken(body: TokenRequest): Promise<Session>
  revokeToken(): Promise<void>
  getSettings(): Promise<Settings>
  updatePreferences(body: PreferencesUpdate): Promise<Preferences>
  listCodes(query?: operations['listCodes']['parameters']['query']): Promise<CodePage>
  listEntries(query?: operations['listEntries']['parameters']['query']): Promise<EntryPage>
  pushEntries(body: EntryPush): Promise<EntryPushResults>
  syncTimers(body: TimerSync): Promise<TimerSyncResults>
  recordActivity(body: ActivityBatch): Promise<void>
  /** Returns a copy of this client with the given `cancelSignal`. */
  bindSignal(cancelSignal: AbortSignal): ApiClient
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: options.baseUrl,
    fetch: options.fetch,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
  })

  function runOperation<Body>(operation: Operation<Body>): Promise<Body> {
    return sendRequest(operation, options.cancelSignal)
  }

  return {
    getFirm: (id) =>
      runOperation((signal) => client.GET('/firms/{id}', { params: { path: { id } }, signal })),
    createToken: (body) => runOperation((signal) => client.POST('/auth/token', { body, signal })),
    revokeToken: () => runOperation((signal) => client.DELETE('/auth/token', { signal })),
    getSettings: () => runOperation((signal) => client.GET('/settings', { signal })),
    updatePreferences: (body) =>
      runOperation((signal) => client.PATCH('/preferences', { body, signal })),
    listCodes: (query) =>
      runOperation((signal) => client.GET('/codes', { params: { query }, signal })),
    listEntries: (query) =>
      runOperation((signal) => client.GET('/entries', { params: { query }, signal })),
    pushEntries: (body) => runOperation((signal) => client.POST('/entries/push', { body, signal })),
    syncTimers: (body) => runOperation((signal) => client.POST('/timers/sync', { body, signal })),
    recordActivity: (body) => runOperation((signal) => client.POST('/activity', { body, signal })),
    bindSignal: (cancelSignal) => createApiClient({ ...options, cancelSignal }),
  }
}
