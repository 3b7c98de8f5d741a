export { createApiClient, type ApiClient, type ApiClientOptions } from './client'
export { ApiRefusalError, ApiUnreachableError, isRefusal } from './errors'
export type * from './schema'
