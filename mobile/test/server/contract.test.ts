import { randomUUID } from 'node:crypto'
import {
  createApiClient,
  type ApiClient,
  type EntryMutation,
  type TimeEntryInput,
  type TimerInput,
} from '@tenths/api-client'
import { createMockApi } from '@/dev/api/mock-api'
import { fetchEarlierTimeEntry } from '@/features/entries/archive/archived-entries'
import { buildClient, buildMatter, buildPreferences, buildTimeInput, buildTimer } from '../builders'
import { createMockFetch, MOCK_BASE_URL } from '../mock-phone'
import { closeMatter, setLicenceActive } from './support/firm-actions'
import { createTestAccount, setUpGoServer } from './test-account'

interface Backend {
  api: ApiClient
  firmId: string
  /** A new entry that passes the release rules. */
  entry: TimeEntryInput
  closeMatter: () => Promise<void>
  lapseLicence: () => Promise<void>
}

const getServer = setUpGoServer()

async function createGoBackend(): Promise<Backend> {
  const { api, firm, server } = await createTestAccount(getServer())
  return {
    api,
    firmId: firm.id,
    entry: buildTimeInput({ clientId: firm.clientId, matterId: firm.matterId }),
    closeMatter: () => closeMatter(server.database, firm.id, firm.matterId),
    lapseLicence: () => setLicenceActive(server.database, firm.id, false),
  }
}

async function createMockBackend(): Promise<Backend> {
  const mockApi = createMockApi({ baseUrl: MOCK_BASE_URL })
  mockApi.putCodes({ clients: [buildClient()], matters: [buildMatter()] })
  const { token } = mockApi.createSession()
  return {
    api: createApiClient({ baseUrl: MOCK_BASE_URL, token, fetch: createMockFetch(mockApi) }),
    firmId: 'northgate',
    entry: buildTimeInput(),
    closeMatter: async () => mockApi.putCodes({ matters: [buildMatter({ open: false })] }),
    async lapseLicence() {
      mockApi.state.firm.licenceActive = false
    },
  }
}

describe.each([
  ['the Go server', createGoBackend],
  ['the msw handlers', createMockBackend],
])('%s', (_name, createBackend) => {
  let backend: Backend
  beforeEach(async () => {
    backend = await createBackend()
  })

  async function pushEntry(overrides: Partial<EntryMutation> = {}) {
    const { api, entry } = backend
    const { syncEpoch } = await api.getSettings()
    const mutations: EntryMutation[] = [
      { mutationId: randomUUID(), action: 'save', baseVersion: 0, entry, ...overrides },
    ]
    return (await api.pushEntries({ syncEpoch, mutations })).results[0]
  }

  async function pushTimer(overrides: Partial<TimerInput>, baseVersion = 0) {
    const { syncEpoch } = await backend.api.getSettings()
    const { labels, ...timer } = buildTimer({ clientId: null, matterId: null, ...overrides })
    const mutations = [{ mutationId: randomUUID(), baseVersion, timer }]
    return backend.api.syncTimers({ syncEpoch, mutations })
  }

  test('finds a firm whatever the letter case', async () => {
    const firm = await backend.api.getFirm(backend.firmId.toUpperCase())

    expect(firm).toMatchObject({ firmId: backend.firmId, licenceActive: true })
  })

  test('returns 404 for an unknown firm', async () => {
    const lookup = backend.api.getFirm('unknown')

    await expect(lookup).rejects.toMatchObject({ status: 404, reason: 'not_found' })
  })

  test('refuses an unknown sign-in code', async () => {
    const body = { code: 'unknown', codeVerifier: 'v'.repeat(43), redirectUri: 'app://callback' }

    await expect(backend.api.createToken(body)).rejects.toMatchObject({ reason: 'invalid_grant' })
  })

  test('returns 401 for a revoked token', async () => {
    await backend.api.revokeToken()

    await expect(backend.api.getSettings()).rejects.toMatchObject({ status: 401 })
  })

  test('returns 403 with reason licence once the licence lapses', async () => {
    await backend.lapseLicence()

    const request = backend.api.getSettings()

    await expect(request).rejects.toMatchObject({ status: 403, reason: 'licence' })
  })

  test('refuses a receipt download once the licence lapses', async () => {
    await backend.lapseLicence()

    const request = backend.api.downloadReceipt(randomUUID())

    await expect(request).rejects.toMatchObject({ status: 403, reason: 'licence' })
  })

  test('lists a closed matter after the previous code cursor', async () => {
    const { cursor } = await backend.api.listCodes()
    await backend.closeMatter()

    const page = await backend.api.listCodes({ updatedSince: cursor })

    expect(page.matters).toMatchObject([{ number: '0017', open: false }])
  })

  test('releases a valid entry, adding hours and labels', async () => {
    const result = await pushEntry({ action: 'release' })

    expect(result).toMatchObject({
      outcome: 'synced',
      isApplied: true,
      entry: { status: 'released', hours: '1.0', labels: { matterName: 'Harbour Lease Dispute' } },
    })
  })

  test('stores a release on a closed matter as a draft with the reason', async () => {
    await backend.closeMatter()

    const result = await pushEntry({ action: 'release' })

    expect(result).toMatchObject({
      outcome: 'conflict',
      reason: 'refused',
      isApplied: true,
      entry: { status: 'draft', violations: [{ field: 'matterId', reason: 'closed' }] },
    })
  })

  test('returns the stored result for a repeated mutation', async () => {
    const mutation = { mutationId: randomUUID(), action: 'release' } as const
    const firstResult = await pushEntry(mutation)

    expect(await pushEntry(mutation)).toEqual(firstResult)
  })

  test('does not apply an edit of an older version', async () => {
    await pushEntry()

    const result = await pushEntry({ entry: { ...backend.entry, narrative: 'Stale edit' } })

    expect(result).toMatchObject({ isApplied: false, reason: 'version_mismatch' })
  })

  test('does not apply an edit of a released entry', async () => {
    const release = await pushEntry({ action: 'release' })

    const result = await pushEntry({ baseVersion: release?.appliedVersion })

    expect(result).toMatchObject({ isApplied: false, reason: 'already_released' })
  })

  test('keeps the splitFromId of a new entry after an edit that omits it', async () => {
    const splitFromId = randomUUID()
    const save = await pushEntry({ splitFromId })

    const result = await pushEntry({ baseVersion: save?.appliedVersion })

    expect(result).toMatchObject({ isApplied: true, entry: { splitFromId } })
  })

  test('lists a tombstone in the change feed but not in a date range', async () => {
    const save = await pushEntry()
    await pushEntry({ action: 'delete', baseVersion: save?.appliedVersion })

    const feed = await backend.api.listEntries()
    const range = await backend.api.listEntries({ from: '2027-01-01', to: '2027-01-31' })

    expect(feed.entries).toMatchObject([{ isDeleted: true }])
    expect(range.entries).toEqual([])
  })

  test('lists no entries after the latest cursor', async () => {
    await pushEntry()
    const { cursor } = await backend.api.listEntries()

    const page = await backend.api.listEntries({ updatedSince: cursor })

    expect(page).toMatchObject({ entries: [], hasMore: false })
  })

  test('finds an earlier time entry on the second page of released entries', async () => {
    const firstPageDates = Array.from({ length: 20 }, () => '2025-03-01')
    for (const date of [...firstPageDates, '2025-02-28']) {
      await pushEntry({ action: 'release', entry: { ...backend.entry, id: randomUUID(), date } })
    }

    const entries = await fetchEarlierTimeEntry(backend.api, '2025-03-01')

    expect(entries).toMatchObject([{ date: '2025-02-28', status: 'released' }])
  })

  test('finds no earlier time entry before the first released one', async () => {
    await pushEntry({ action: 'release', entry: { ...backend.entry, date: '2025-03-01' } })

    expect(await fetchEarlierTimeEntry(backend.api, '2025-03-01')).toEqual([])
  })

  test('does not resume a stopped timer', async () => {
    const id = randomUUID()
    await pushTimer({ id, state: 'stopped', startedAt: null })

    const { results, timers } = await pushTimer({ id, state: 'running' })

    expect(results).toMatchObject([{ isApplied: false, reason: 'already_stopped' }])
    expect(timers).toMatchObject([{ id, state: 'stopped' }])
  })

  test('returns a stopped timer with the state that the stop replaced', async () => {
    const timer = { id: randomUUID(), startedAt: null }
    const { results } = await pushTimer({ ...timer, state: 'paused', accumulatedSeconds: 600 })
    const stop = { ...timer, state: 'stopped', accumulatedSeconds: 60 } as const

    const { timers } = await pushTimer(stop, results[0]?.appliedVersion)

    expect(timers).toMatchObject([{ ...stop, beforeStop: { accumulatedSeconds: 600 } }])
  })

  test.each([
    [undefined, false],
    [true, true],
  ])('applies billable %s to a non-billable timer as %s', async (billable, expected) => {
    const id = randomUUID()
    const { results } = await pushTimer({ id, billable: false })

    const { timers } = await pushTimer({ id, billable }, results[0]?.appliedVersion)

    expect(timers).toMatchObject([{ billable: expected }])
  })

  test('updates only the preference fields in the mask', async () => {
    const preferences = buildPreferences({ dailyGoalMinutes: 420, eveningReminderTime: '18:00' })

    const result = await backend.api.updatePreferences({
      updateMask: ['dailyGoalMinutes'],
      preferences,
    })

    expect(result).toEqual(buildPreferences({ dailyGoalMinutes: 420 }))
  })

  test('accepts activity events', async () => {
    const events = [{ id: randomUUID(), type: 'app_opened', at: '2027-01-22T10:00:00Z' }]

    await expect(backend.api.recordActivity({ events })).resolves.toBeUndefined()
  })
})
