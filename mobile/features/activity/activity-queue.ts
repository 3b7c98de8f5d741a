import {
  ApiUnreachableError,
  isRefusal,
  type ActivityEvent,
  type ApiClient,
} from '@tenths/api-client'
import { z } from 'zod'
import type { Clock } from '@/lib/clock'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { openValueStore } from '@/lib/value-store'
import type { ActivityEventType } from './activity-event'

const MAX_QUEUED_EVENT_COUNT = 500
const MAX_BATCH_SIZE = 200
const MAX_REFUSAL_COUNT = 3

const queueSchema = z.object({
  events: z.array(z.object({ id: z.string(), type: z.string(), at: z.string() })),
  /** How many times in a row the server has refused the oldest batch. */
  refusalCount: z.number(),
})

type QueueState = z.infer<typeof queueSchema>

export interface ActivityQueue {
  /** Never throws. Past `MAX_QUEUED_EVENT_COUNT`, the oldest event is dropped. */
  recordEvent: (type: ActivityEventType, eventCount?: number) => void
  /** Resolves on an API failure too, because activity data must not fail a sync run. */
  flushEvents: (api: Pick<ApiClient, 'recordActivity'>) => Promise<void>
}

interface ActivityQueueOptions {
  storage: KeyValueStorage
  clock: Clock
  createId: () => string
  reportError: (error: unknown) => void
}

export async function openActivityQueue(options: ActivityQueueOptions): Promise<ActivityQueue> {
  const { storage, clock, createId, reportError } = options
  const queue = await openValueStore({
    storage,
    key: 'activity',
    schema: queueSchema,
    initialValue: { events: [], refusalCount: 0 },
  })

  return {
    recordEvent(type, eventCount = 1) {
      const at = clock().toISOString()
      const events = Array.from({ length: eventCount }, () => ({ id: createId(), type, at }))
      queue.updateValue((state) => appendEvents(state, events)).catch(reportError)
    },

    async flushEvents(api) {
      while (queue.getSnapshot().events.length > 0) {
        const batch = queue.getSnapshot().events.slice(0, MAX_BATCH_SIZE)
        try {
          await api.recordActivity({ events: batch })
        } catch (error) {
          if (isTemporaryFailure(error)) return
          return queue.updateValue((state) => countRefusal(state, batch))
        }
        await queue.updateValue((state) => removeBatch(state, batch))
      }
    },
  }
}

function isTemporaryFailure(error: unknown): boolean {
  return error instanceof ApiUnreachableError || isRefusal(error, 'unauthorized', 'licence')
}

function appendEvents(state: QueueState, events: ActivityEvent[]): QueueState {
  return { ...state, events: [...state.events, ...events].slice(-MAX_QUEUED_EVENT_COUNT) }
}

function countRefusal(state: QueueState, batch: ActivityEvent[]): QueueState {
  const refusalCount = state.refusalCount + 1
  return refusalCount < MAX_REFUSAL_COUNT ? { ...state, refusalCount } : removeBatch(state, batch)
}

function removeBatch(state: QueueState, batch: ActivityEvent[]): QueueState {
  const batchIds = new Set(batch.map(({ id }) => id))
  return { events: state.events.filter(({ id }) => !batchIds.has(id)), refusalCount: 0 }
}
