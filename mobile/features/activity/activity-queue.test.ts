import { ApiRefusalError, ApiUnreachableError, type ActivityBatch } from '@tenths/api-client'
import { createMemoryStorage } from '@/test/memory-storage'
import { openActivityQueue, type ActivityQueue } from './activity-queue'

function openQueue(storage = createMemoryStorage(), reportError = jest.fn()) {
  let idCount = 0
  return openActivityQueue({
    storage,
    reportError,
    clock: () => new Date('2027-01-22T14:30:00Z'),
    createId: () => `event-${++idCount}`,
  })
}

/** Resolves after the writes, which settle as microtasks in memory storage. */
async function recordEvents(queue: ActivityQueue, eventCount: number) {
  for (let index = 0; index < eventCount; index += 1) queue.recordEvent('entry_saved')
  await new Promise(setImmediate)
}

async function flushBatches(queue: ActivityQueue) {
  const batches: ActivityBatch['events'][] = []
  await queue.flushEvents({ recordActivity: async ({ events }) => void batches.push(events) })
  return batches
}

async function failFlushes(queue: ActivityQueue, error: Error, flushCount: number) {
  for (let index = 0; index < flushCount; index += 1) {
    await queue.flushEvents({ recordActivity: () => Promise.reject(error) })
  }
}

test('an event holds only an id, a type and a time', async () => {
  const queue = await openQueue()
  await recordEvents(queue, 1)

  expect(await flushBatches(queue)).toEqual([
    [{ id: 'event-1', type: 'entry_saved', at: '2027-01-22T14:30:00.000Z' }],
  ])
})

test('a sent event is not sent again', async () => {
  const queue = await openQueue()
  await recordEvents(queue, 1)
  await flushBatches(queue)

  expect(await flushBatches(queue)).toEqual([])
})

test('queued events survive a restart', async () => {
  const storage = createMemoryStorage()
  await recordEvents(await openQueue(storage), 2)

  const batches = await flushBatches(await openQueue(storage))

  expect(batches.flat()).toHaveLength(2)
})

test('events are sent in batches of at most 200', async () => {
  const queue = await openQueue()
  await recordEvents(queue, 450)

  const batches = await flushBatches(queue)

  expect(batches.map((batch) => batch.length)).toEqual([200, 200, 50])
})

test('the oldest events are dropped past 500', async () => {
  const queue = await openQueue()
  await recordEvents(queue, 502)

  const events = (await flushBatches(queue)).flat()

  expect([events.length, events[0]?.id]).toEqual([500, 'event-3'])
})

test.each([
  ['the server is unreachable', new ApiUnreachableError('timeout')],
  ['the session has expired', new ApiRefusalError(401, 'unauthorized')],
  ['the licence has lapsed', new ApiRefusalError(403, 'licence')],
])('events stay queued while %s', async (_condition, error) => {
  const queue = await openQueue()
  await recordEvents(queue, 1)

  await failFlushes(queue, error, 5)

  expect(await flushBatches(queue)).toHaveLength(1)
})

test.each([
  { refusalCount: 2, outcome: 'kept', expectedBatchCount: 1 },
  { refusalCount: 3, outcome: 'dropped', expectedBatchCount: 0 },
])(
  'a batch refused $refusalCount times is $outcome',
  async ({ refusalCount, expectedBatchCount }) => {
    const queue = await openQueue()
    await recordEvents(queue, 1)

    await failFlushes(queue, new ApiRefusalError(400, 'invalid_request'), refusalCount)

    expect(await flushBatches(queue)).toHaveLength(expectedBatchCount)
  },
)

test('a failed write is reported and not thrown', async () => {
  const writeError = new Error('Storage is full')
  const reportError = jest.fn()
  const storage = { ...createMemoryStorage(), setItem: () => Promise.reject(writeError) }

  await recordEvents(await openQueue(storage, reportError), 1)

  expect(reportError).toHaveBeenCalledWith(writeError)
})
