import type {
  ActivityBatch,
  CodePage,
  EntryPage,
  EntryPush,
  EntryPushResults,
  ErrorBody,
  ErrorReason,
  Firm,
  Preferences,
  PreferencesUpdate,
  Session,
  Settings,
  TimerSync,
  TimerSyncResults,
  TokenRequest,
  User,
} from '@tenths/api-client'
import { addDays } from 'date-fns/addDays'
import { http, HttpResponse, type HttpHandler } from 'msw'
import { applyEntryMutation, applyTimerMutation } from './mock-mutations'
import { getUserData, NO_CODES, type MockState, type UserData } from './mock-state'

const LAPSED_FIRM: Firm = { firmId: 'lapsed', firmName: 'Lapsed LLP', licenceActive: false }

interface Call<Body> {
  user: User
  data: UserData
  query: URLSearchParams
  body: Body
}

export function createMockSession(state: MockState, user: User): Session {
  state.credentialCount += 1
  const token = `token-${state.credentialCount}`
  state.usersByToken.set(token, user)
  const expiresAt = addDays(state.clock(), 30).toISOString()
  return { token, expiresAt, firmId: state.firm.firmId, user }
}

export function createMockHandlers(state: MockState, baseUrl: string): HttpHandler[] {
  /** Throws a refusal, which msw sends as the response, if the token or the licence is not valid. */
  function authorizeRequest(request: Request): User {
    const user = state.usersByToken.get(getToken(request))
    if (!user) throw createRefusal(401, 'unauthorized')
    if (!state.firm.licenceActive) throw createRefusal(403, 'licence')
    return user
  }

  /** Wraps `handleCall` with the token and licence checks. An undefined result becomes a 204. */
  function requireSession<Body, Result extends object | void>(
    handleCall: (call: Call<Body>) => Result,
  ): (info: { request: Request }) => Promise<Response> {
    return async ({ request }) => {
      const user = authorizeRequest(request)

      const body: Body = request.method === 'GET' ? undefined : await request.json()
      const query = new URL(request.url).searchParams
      const result = handleCall({ user, data: getUserData(state, user.id), query, body })
      return result ? HttpResponse.json(result) : new HttpResponse(null, { status: 204 })
    }
  }

  return [
    http.all(`${baseUrl}/*`, () => (state.isOffline ? HttpResponse.error() : undefined)),
    http.get<{ id: string }>(`${baseUrl}/firms/:id`, ({ params }) => {
      const id = params.id.trim().toLowerCase()
      const firm = [state.firm, LAPSED_FIRM].find(({ firmId }) => firmId === id)
      if (!firm) return createRefusal(404, 'not_found')
      const { firmId, firmName, licenceActive } = firm
      return HttpResponse.json<Firm>({ firmId, firmName, licenceActive })
    }),
    http.post<never, TokenRequest>(`${baseUrl}/auth/token`, async ({ request }) => {
      const { code } = await request.json()
      const user = state.usersBySignInCode.get(code)
      state.usersBySignInCode.delete(code)
      return user
        ? HttpResponse.json(createMockSession(state, user))
        : createRefusal(400, 'invalid_grant')
    }),
    http.delete(`${baseUrl}/auth/token`, ({ request }) => {
      if (!state.usersByToken.delete(getToken(request))) return createRefusal(401, 'unauthorized')
      return new HttpResponse(null, { status: 204 })
    }),
    http.get(
      `${baseUrl}/settings`,
      requireSession(({ user, data }): Settings => {
        const { firm, syncEpoch, receiptsEnabled } = state
        return { firm, user, preferences: data.preferences, syncEpoch, receiptsEnabled }
      }),
    ),
    http.patch(
      `${baseUrl}/preferences`,
      requireSession(({ data, body }: Call<PreferencesUpdate>): Preferences => {
        const values = body.updateMask.map((field) => [field, body.preferences[field]])
        data.preferences = { ...data.preferences, ...Object.fromEntries(values) }
        return data.preferences
      }),
    ),
    http.get(
      `${baseUrl}/codes`,
      requireSession(({ query }): CodePage => {
        const cursor = String(state.codeVersion)
        const codes = query.get('updatedSince') === cursor ? NO_CODES : state.codes
        return { ...codes, totalCount: Object.values(codes).flat().length, cursor, hasMore: false }
      }),
    ),
    http.get(`${baseUrl}/entries`, requireSession(listEntries)),
    http.post(
      `${baseUrl}/entries/push`,
      requireSession(({ data, body }: Call<EntryPush>): EntryPushResults => ({
        results: body.mutations.map((mutation) => applyEntryMutation(state, data, mutation)),
      })),
    ),
    http.put<{ id: string }>(`${baseUrl}/receipts/:id`, async ({ request, params }) => {
      const user = authorizeRequest(request)
      if (!state.receiptsEnabled) return createRefusal(409, 'invalid_state')
      getUserData(state, user.id).receipts.set(params.id, await request.arrayBuffer())
      return new HttpResponse(null, { status: 204 })
    }),
    http.get<{ id: string }>(`${baseUrl}/receipts/:id`, ({ request, params }) => {
      const user = authorizeRequest(request)
      const image = getUserData(state, user.id).receipts.get(params.id)
      if (!image) return createRefusal(404, 'not_found')
      return HttpResponse.arrayBuffer(image, { headers: { 'Content-Type': 'image/jpeg' } })
    }),
    http.post(
      `${baseUrl}/timers/sync`,
      requireSession(({ data, body }: Call<TimerSync>): TimerSyncResults => ({
        results: body.mutations.map((mutation) => applyTimerMutation(state, data, mutation)),
        timers: listChangedRows(data.timers, body.updatedSince),
        cursor: String(data.changeCounter),
        hasMore: false,
      })),
    ),
    http.post(
      `${baseUrl}/activity`,
      requireSession(({ body }: Call<ActivityBatch>) => {
        for (const event of body.events) state.activityEvents.set(event.id, event)
      }),
    ),
  ]
}

function listEntries({ data, query }: Call<undefined>): EntryPage {
  const [from, to, status] = ['from', 'to', 'status'].map((name) => query.get(name))
  const isChangeFeed = !from && !to && !status
  const entries = listChangedRows(data.entries, query.get('updatedSince'))
    .filter((entry) => isChangeFeed || !entry.isDeleted)
    .filter((entry) => (!from || entry.date >= from) && (!to || entry.date <= to))
    .filter((entry) => !status || entry.status === status)
  return { entries, cursor: String(data.changeCounter), hasMore: false }
}

function listChangedRows<Row extends { version: number }>(
  rows: Map<string, Row>,
  cursor: string | null | undefined,
): Row[] {
  return [...rows.values()].filter((row) => row.version > Number(cursor ?? 0))
}

function getToken(request: Request): string {
  return request.headers.get('Authorization')?.replace('Bearer ', '') ?? ''
}

function createRefusal(status: number, reason: ErrorReason): Response {
  return HttpResponse.json<ErrorBody>({ reason, message: 'Refused by the mock API' }, { status })
}
