import type { FirmSettings } from '@tenths/api-client'
import type { CodeLookup } from '@/features/codes/code-lookup'

/** Everything besides the entry that the release rules read. */
export interface ReleaseContext {
  firm: FirmSettings
  codes: CodeLookup
  /** The minutes of the other entries on the same date that are released or queued. */
  otherMinutes: number
  wasRejected: boolean
  receiptsEnabled: boolean
}
