import { getResponse } from 'msw'
import { createMockApi, type MockApi } from '@/dev/api/mock-api'
import { createTestPhone, type SendRequest, type TestPhone } from './test-phone'

export const MOCK_BASE_URL = 'https://api.tenths.test'

/** Returns a `fetch` that calls the mock's handlers directly. */
export function createMockFetch(mockApi: MockApi): SendRequest {
  return async (request) => {
    const response = await getResponse(mockApi.handlers, request)
    request.signal.throwIfAborted()
    if (!response || response.type === 'error') throw new Error('Network request failed')
    return response
  }
}

/** Creates a phone that is signed in to `mockApi` and has not synced yet. */
export async function createMockPhone(
  mockApi: MockApi = createMockApi({ baseUrl: MOCK_BASE_URL }),
): Promise<{ phone: TestPhone; mockApi: MockApi }> {
  const phone = await createTestPhone({
    baseUrl: MOCK_BASE_URL,
    token: mockApi.createSession().token,
    sendRequest: createMockFetch(mockApi),
  })
  return { phone, mockApi }
}
