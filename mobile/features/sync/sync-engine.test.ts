import { buildEdit, buildServerTimeEntry, buildTimer } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'
import { failWrites } from '@/test/storage-faults'
import { loseRequest, type Interceptor, type TestPhone } from '@/test/test-phone'

async function createPhoneWithDraft() {
  const context = await createMockPhone()
  await context.phone.sync()
  await context.phone.entryStore.saveEntry(buildEdit({ id: 'entry-1' }))
  return context
}

const exceedTimeout: Interceptor = async (request, sendRequest) => {
  jest.advanceTimersByTime(15_000)
  return sendRequest(request)
}

afterEach(() => jest.useRealTimers())

/** Runs one sync that fails when it writes a storage key that matches `keyPattern`. */
async function syncWithWriteFailure(phone: TestPhone, keyPattern: RegExp): Promise<void> {
  const restoreWrites = failWrites(phone.storage, keyPattern)
  expect(await phone.sync()).toMatchObject({ hasFailed: true })
  restoreWrites()
}

test('the first successful run completes the first download', async () => {
  const { phone } = await createMockPhone()
  expect(phone.engine.status.getSnapshot().isFirstDownloadComplete).toBe(false)

  expect(await phone.sync()).toMatchObject({
    isFirstDownloadComplete: true,
    lastSyncedAt: '2027-01-22T10:00:00.000Z',
  })
})

test.each<[string, Interceptor]>([
  ["a captive portal's 200", async () => new Response('<h1>Hotel Wi-Fi</h1>')],
  ['a 503', async () => new Response('', { status: 503 })],
  ['a 429', async () => Response.json({ reason: 'rate_limited', message: '' }, { status: 429 })],
  ['a timeout', exceedTimeout],
])('%s counts as offline, and nothing leaves the queue', async (_name, interceptor) => {
  const { phone } = await createPhoneWithDraft()
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] })
  phone.interceptOnce('/entries/push', interceptor)

  expect(await phone.sync()).toMatchObject({ isOffline: true, unsyncedEntryCount: 1 })
})

test('a response with no result for a mutation keeps it queued', async () => {
  const { phone } = await createPhoneWithDraft()
  phone.interceptOnce('/entries/push', async () => Response.json({ results: [] }))

  expect(await phone.sync()).toMatchObject({ hasFailed: true, unsyncedEntryCount: 1 })
})

test.each([
  ['doubles with each failure', [true, true, true], [1000, 2000, 4000]],
  ['resets after a success', [true, false, true], [1000, 1000]],
])('the retry delay %s', async (_behaviour, offlineStates, expectedDelaysMs) => {
  const { phone, mockApi } = await createMockPhone()
  const random = jest.spyOn(Math, 'random').mockReturnValue(0)

  for (const isOffline of offlineStates) {
    mockApi.state.isOffline = isOffline
    await phone.sync()
  }

  random.mockRestore()
  expect(phone.retryDelaysMs).toEqual(expectedDelaysMs)
})

test('the retry delay is capped at 2.5 minutes with minimum jitter', async () => {
  const { phone, mockApi } = await createMockPhone()
  const random = jest.spyOn(Math, 'random').mockReturnValue(0)
  mockApi.state.isOffline = true

  for (let failureCount = 0; failureCount < 10; failureCount += 1) await phone.sync()

  random.mockRestore()
  expect(phone.retryDelaysMs.slice(-3)).toEqual([128_000, 150_000, 150_000])
})

test('after a 401 needsSignIn stays true while offline', async () => {
  const { phone, mockApi } = await createPhoneWithDraft()
  mockApi.revokeTokens()
  await phone.sync()
  mockApi.state.isOffline = true

  expect(await phone.sync()).toMatchObject({ needsSignIn: true, unsyncedEntryCount: 1 })
})

test('isLicenceLapsed persists across an offline launch', async () => {
  const { phone, mockApi } = await createPhoneWithDraft()
  mockApi.state.firm.licenceActive = false
  await phone.sync()

  await phone.relaunch()

  expect(phone.engine.status.getSnapshot().isLicenceLapsed).toBe(true)
})

test('a storage failure that repeats is reported once', async () => {
  const { phone } = await createPhoneWithDraft()
  jest.spyOn(phone.storage, 'setItem').mockRejectedValue(new Error('Disk full'))

  await phone.sync()
  await phone.sync()

  expect(phone.reportedErrors).toEqual([new Error('Disk full')])
})

test('a pulled entry that could not be stored is pulled again', async () => {
  const { phone, mockApi } = await createMockPhone()
  mockApi.putEntries([buildServerTimeEntry({ id: 'entry-1' })])
  await syncWithWriteFailure(phone, /^entry\//)

  await phone.sync()

  expect(phone.entryStore.getSnapshot()).toMatchObject([{ id: 'entry-1' }])
})

test('a pulled timer that could not be stored is pulled again', async () => {
  const { phone, mockApi } = await createMockPhone()
  const { phone: otherPhone } = await createMockPhone(mockApi)
  await otherPhone.timerStore.saveTimer(buildTimer({ id: 'timer-1' }))
  await otherPhone.sync()
  await syncWithWriteFailure(phone, /^timer\//)

  await phone.sync()

  expect(phone.timerStore.getSnapshot()).toMatchObject([{ id: 'timer-1' }])
})

test('requests made during a run share one follow-up run', async () => {
  const { phone, mockApi } = await createMockPhone()
  mockApi.state.isOffline = true
  const followUps: Promise<void>[] = []
  phone.interceptOnce('/settings', (request, sendRequest) => {
    followUps.push(phone.engine.requestSync(), phone.engine.requestSync())
    return loseRequest(request, sendRequest)
  })

  await phone.sync()
  await Promise.all(followUps)

  expect(phone.retryDelaysMs).toHaveLength(2)
})

test('a response that arrives after dispose is not stored', async () => {
  const { phone, mockApi } = await createMockPhone()
  await phone.sync()
  mockApi.putEntries([buildServerTimeEntry()])
  const setItem = jest.spyOn(phone.storage, 'setItem')
  phone.interceptOnce('/entries', (request, sendRequest) => {
    void phone.engine.dispose()
    return sendRequest(request)
  })

  await phone.sync()

  expect(setItem).not.toHaveBeenCalled()
})

test('an idle sync writes only the checkpoint', async () => {
  const { phone } = await createPhoneWithDraft()
  await phone.timerActions.startTimer()
  await phone.sync()
  phone.now = new Date('2027-01-22T11:00:00Z')
  const setItem = jest.spyOn(phone.storage, 'setItem')

  await phone.sync()

  expect(new Set(setItem.mock.calls.map(([key]) => key))).toEqual(new Set(['sync-checkpoint']))
})
