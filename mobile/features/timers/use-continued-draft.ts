import { useEntry } from '@/features/account/account-hooks'
import type { LocalTimeEntry } from '@/features/sync/local-entry'
import type { LocalTimer } from '@/features/sync/timer-store'
import { getContinuableDraft } from './timer-entry'

export function useContinuedDraft(timer: LocalTimer | undefined): LocalTimeEntry | undefined {
  const entry = useEntry(timer?.continuedEntryId ?? undefined)
  return timer && getContinuableDraft(timer, entry)
}
