import { z } from 'zod'

const httpsUrlSchema = z.url({ protocol: /^https$/ })

/** Returns `value` without a trailing slash. Throws unless it is an https URL. */
export function parseApiUrl(value: string | undefined): string {
  const result = httpsUrlSchema.safeParse(value)
  if (!result.success) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https URL, but is ${JSON.stringify(value)}`)
  }
  return result.data.replace(/\/+$/, '')
}
