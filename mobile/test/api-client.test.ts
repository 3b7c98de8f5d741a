import { ApiUnreachableError, createApiClient, type ApiClientOptions } from '@tenths/api-client'

const FIRM = { firmId: 'northgate', firmName: 'Northgate Law LLP', licenceActive: true }

function createClient(fetch: ApiClientOptions['fetch']) {
  return createApiClient({ baseUrl: 'https://api.tenths.test', token: 'token-1', fetch })
}

function createErrorResponse(status: number, reason: string): Response {
  return Response.json({ reason, message: 'Detail' }, { status })
}

function waitForAbort({ signal }: Request): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted()
    signal.addEventListener('abort', () => reject(new Error('Aborted')))
  })
}

async function respondWithStalledBody(request: Request): Promise<Response> {
  return new Response(new ReadableStream({ pull: () => waitForAbort(request) }))
}

afterEach(() => jest.useRealTimers())

test('returns the response body', async () => {
  const api = createClient(async () => Response.json(FIRM))

  expect(await api.getFirm('northgate')).toEqual(FIRM)
})

test('sends the token as a bearer header', async () => {
  const fetch = jest.fn(async (_request: Request) => new Response(null, { status: 204 }))

  await createClient(fetch).revokeToken()

  expect(fetch.mock.lastCall?.[0].headers.get('Authorization')).toBe('Bearer token-1')
})

test("reports the server's 4xx as a refusal with its reason", async () => {
  const api = createClient(async () => createErrorResponse(403, 'licence'))

  await expect(api.getSettings()).rejects.toMatchObject({ status: 403, reason: 'licence' })
})

test("reports a proxy's 413 page as a refusal", async () => {
  const api = createClient(async () => new Response('<h1>Too large</h1>', { status: 413 }))

  await expect(api.getSettings()).rejects.toMatchObject({ reason: 'too_large' })
})

test.each([
  ['a network error', () => Promise.reject(new Error('Network request failed'))],
  ['a 500', async () => createErrorResponse(500, 'internal')],
  ['a 429', async () => createErrorResponse(429, 'rate_limited')],
  ["a captive portal's 200 page", async () => new Response('<h1>Hotel Wi-Fi</h1>')],
  ["a captive portal's 401 page", async () => new Response('<h1>Log in</h1>', { status: 401 })],
  ['an empty 200', async () => new Response('')],
])('reports %s as unreachable', async (_name, fetch) => {
  await expect(createClient(fetch).getSettings()).rejects.toThrow(ApiUnreachableError)
})

test.each([
  ['headers', waitForAbort],
  ['body', respondWithStalledBody],
])('times out after 15 seconds without the %s', async (_name, fetch) => {
  jest.useFakeTimers()
  const onFailure = jest.fn()
  void createClient(fetch).getSettings().catch(onFailure)

  await jest.advanceTimersByTimeAsync(14_999)
  expect(onFailure).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)

  expect(onFailure).toHaveBeenCalledWith(expect.any(ApiUnreachableError))
})

test('a receipt upload times out after 90 seconds', async () => {
  jest.useFakeTimers()
  const onFailure = jest.fn()
  void createClient(waitForAbort).uploadReceipt('receipt-1', '/9j/').catch(onFailure)

  await jest.advanceTimersByTimeAsync(89_999)
  expect(onFailure).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)

  expect(onFailure).toHaveBeenCalledWith(expect.any(ApiUnreachableError))
})

test('aborting a bound signal fails the request in flight', async () => {
  const controller = new AbortController()
  const request = createClient(waitForAbort).bindSignal(controller.signal).getSettings()

  controller.abort()

  await expect(request).rejects.toThrow(ApiUnreachableError)
})

describe('downloadReceipt', () => {
  function downloadThreeBytes(contentLength: string): Promise<string> {
    const headers = { 'Content-Type': 'image/jpeg', 'Content-Length': contentLength }
    const api = createClient(async () => new Response(Uint8Array.of(0xff, 0xd8, 0xff), { headers }))
    return api.downloadReceipt('receipt-1')
  }

  test('returns a complete image as a data URI', async () => {
    expect(await downloadThreeBytes('3')).toBe('data:image/jpeg;base64,/9j/')
  })

  test('rejects a body that is shorter than its Content-Length', async () => {
    await expect(downloadThreeBytes('4')).rejects.toThrow(ApiUnreachableError)
  })
})
