import { fromByteArray, toByteArray } from 'base64-js'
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

// Long enough for 1 MB at 100 kbit/s.
const RECEIPT_TIMEOUT_MS = 90_000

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
  uploadReceipt(id: string, base64Image: string): Promise<void>
  /** Resolves to a `data:` URI. */
  downloadReceipt(id: string): Promise<string>
  /** Returns a copy of this client with the given `cancelSignal`. */
  bindSignal(cancelSignal: AbortSignal): ApiClient
}

/** Returns undefined if `response` is not a complete image, such as a proxy's sign-in page. */
function buildImageUri(content: ArrayBuffer, response: Response): string | undefined {
  const contentType = response.headers.get('Content-Type')
  if (!contentType?.startsWith('image/')) return undefined
  // On Android, Expo's fetch resolves with the bytes received so far if the connection drops.
  if (content.byteLength < Number(response.headers.get('Content-Length'))) return undefined
  return `data:${contentType};base64,${fromByteArray(new Uint8Array(content))}`
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const client = createClient<paths>({
    baseUrl: options.baseUrl,
    fetch: options.fetch,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
  })

  function runOperation<Body>(operation: Operation<Body>, timeoutMs?: number): Promise<Body> {
    return sendRequest(operation, options.cancelSignal, timeoutMs)
  }

  function uploadReceipt(id: string, base64Image: string): Promise<void> {
    const request = {
      params: { path: { id } },
      headers: { 'Content-Type': 'application/octet-stream' },
      body: base64Image,
      // React Native cannot build a Blob from bytes, so FormData cannot carry the image.
      bodySerializer: toByteArray,
    }
    return runOperation(
      (signal) => client.PUT('/receipts/{id}', { ...request, signal }),
      RECEIPT_TIMEOUT_MS,
    )
  }

  function downloadReceipt(id: string): Promise<string> {
    return runOperation(async (signal) => {
      const params = { path: { id } }
      const result = await client.GET('/receipts/{id}', { params, parseAs: 'arrayBuffer', signal })
      return { ...result, data: result.data && buildImageUri(result.data, result.response) }
    }, RECEIPT_TIMEOUT_MS)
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
    uploadReceipt,
    downloadReceipt,
    bindSignal: (cancelSignal) => createApiClient({ ...options, cancelSignal }),
  }
}
