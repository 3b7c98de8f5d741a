import { useEntry } from '@/features/account/account-hooks'
import { listTimerIds } from '@/features/sync/entry-timers'
import type { LocalTimeEntry } from '@/features/sync/local-entry'
import type { LocalTimer } from '@/features/sync/timer-store'
import { useFrozenValue } from '@/lib/use-frozen-value'
import { getContinuableDraft } from './timer-entry'

/** Returns the draft that Stop adds `timer` to, without the time of `timer`. */
export function useContinuedDraft(timer: LocalTimer | undefined): LocalTimeEntry | undefined {
  const entry = useEntry(timer?.continuedEntryId ?? undefined)
  // The Timer screen still shows `timer` between Stop and the end of the navigation.
  const isTimerAdded = timer !== undefined && listTimerIds(entry).includes(timer.id)
  const entryBeforeStop = useFrozenValue(entry, isTimerAdded)
  return timer && getContinuableDraft(timer, entryBeforeStop)
}
