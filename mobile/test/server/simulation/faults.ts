import type { ErrorBody } from '@tenths/api-client'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import { createMemoryStorage } from '../../memory-storage'
import { loseRequest, loseResponse, type Interceptor } from '../../test-phone'
import type { NetworkFault, StorageFault } from './schedule'

export class InjectedError extends Error {}

export interface FaultyStorage extends KeyValueStorage {
  /** Replaces the pending fault, and ends the effect of an earlier kill. */
  setFault: (fault: StorageFault | null) => void
  /** After a kill, every write fails, as a dead process writes nothing. */
  isKilled: () => boolean
}

export function createFaultyStorage(): FaultyStorage {
  const storage = createMemoryStorage()
  let fault: StorageFault | null = null
  let writeCount = 0
  let isKilled = false

  async function performWrite(write: () => Promise<void>): Promise<void> {
    const faultType = fault?.writeIndex === writeCount ? fault.type : undefined
    writeCount += 1
    if (isKilled || faultType === 'fail') throw new InjectedError('Storage write failed')
    await write()
    isKilled = faultType === 'kill'
    if (isKilled) throw new InjectedError('App killed')
  }

  return {
    ...storage,
    setItem: (key, value) => performWrite(() => storage.setItem(key, value)),
    removeItem: (key) => performWrite(() => storage.removeItem(key)),
    setFault(nextFault) {
      fault = nextFault
      writeCount = 0
      isKilled = false
    },
    isKilled: () => isKilled,
  }
}

/** A request that is to reach the server later is appended to `lateRequests`. */
export function createInterceptor(
  type: NetworkFault['type'],
  lateRequests: Request[],
): Interceptor {
  switch (type) {
    case 'requestLost':
      return loseRequest
    case 'responseLost':
      return loseResponse
    case 'repeatedLate':
      return (request, sendRequest) => {
        lateRequests.push(request.clone())
        return sendRequest(request)
      }
    case 'timeout':
      // The client times out immediately instead of after 15 s, and the request remains in flight.
      return (request, sendRequest) => {
        lateRequests.push(request)
        return loseRequest(request, sendRequest)
      }
    case 'serverError':
      // A proxy can answer 500 after the server has committed.
      return async (request, sendRequest) => {
        await (await sendRequest(request)).text()
        return createErrorResponse(500, { reason: 'internal', message: 'Injected' })
      }
    case 'unauthorized':
      return async () => createErrorResponse(401, { reason: 'unauthorized', message: 'Injected' })
  }
}

function createErrorResponse(status: number, body: ErrorBody): Response {
  return Response.json(body, { status })
}
