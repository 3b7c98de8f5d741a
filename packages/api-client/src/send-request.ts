import { ApiRefusalError, ApiUnreachableError } from './errors'
import type { ErrorBody } from './schema'

const REQUEST_TIMEOUT_MS = 15_000

interface FetchResult<Body> {
  data?: Body
  error?: unknown
  response: Response
}

export type Operation<Body> = (signal: AbortSignal) => Promise<FetchResult<Body>>

/** Returns the response body of `operation`, or throws `ApiRefusalError` or `ApiUnreachableError`. */
export async function sendRequest<Body>(
  operation: Operation<Body>,
  cancelSignal?: AbortSignal,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Body> {
  const { data, error, response } = await runWithTimeout(operation, timeoutMs, cancelSignal)
  if (response.ok && (data !== undefined || response.status === 204)) return data as Body
  throw createResponseError(response.status, error)
}

/** `operation` resolves after the body is read, so the timeout also covers a stalled body. */
async function runWithTimeout<Body>(
  operation: Operation<Body>,
  timeoutMs: number,
  cancelSignal?: AbortSignal,
): Promise<FetchResult<Body>> {
  if (cancelSignal?.aborted) throw new ApiUnreachableError('request cancelled')

  const controller = new AbortController()
  const abortRequest = (): void => controller.abort()
  const timeoutId = setTimeout(abortRequest, timeoutMs)
  cancelSignal?.addEventListener('abort', abortRequest)
  try {
    return await operation(controller.signal)
  } catch {
    // The cause is dropped because a JSON syntax error quotes the body, which can hold client text.
    throw new ApiUnreachableError(
      controller.signal.aborted ? 'request timed out or cancelled' : 'no JSON response',
    )
  } finally {
    clearTimeout(timeoutId)
    cancelSignal?.removeEventListener('abort', abortRequest)
  }
}

function createResponseError(status: number, body: unknown): Error {
  // A reverse proxy enforces its own size limit and responds without an ErrorBody.
  if (status === 413) return new ApiRefusalError(status, 'too_large')

  const isTransient = status === 429 || status >= 500
  return !isTransient && isErrorBody(body)
    ? new ApiRefusalError(status, body.reason)
    : new ApiUnreachableError(`status ${status}`)
}

function isErrorBody(body: unknown): body is ErrorBody {
  return typeof body === 'object' && body !== null && 'reason' in body && 'message' in body
}
