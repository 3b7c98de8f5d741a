import type { ErrorReason } from './schema'

/** The server refused the request with a 4xx status. A retry gets the same response. */
export class ApiRefusalError extends Error {
  readonly status: number
  readonly reason: ErrorReason

  constructor(status: number, reason: ErrorReason) {
    super(`Request refused with status ${status} and reason ${reason}`)
    this.name = 'ApiRefusalError'
    this.status = status
    this.reason = reason
  }
}

/** No valid response arrived. The server may or may not have processed the request. */
export class ApiUnreachableError extends Error {
  constructor(detail: string) {
    super(`Server unreachable: ${detail}`)
    this.name = 'ApiUnreachableError'
  }
}

/** Returns whether `error` is a refusal with one of `reasons`, or any refusal if none is given. */
export function isRefusal(error: unknown, ...reasons: ErrorReason[]): error is ApiRefusalError {
  return (
    error instanceof ApiRefusalError && (reasons.length === 0 || reasons.includes(error.reason))
  )
}
