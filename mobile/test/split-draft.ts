import { randomUUID } from 'node:crypto'
import { storeSplit } from '@/features/editor/split/store-split'
import { detachTimers } from '@/features/sync/entry-timers'
import type { TestPhone } from './test-phone'

function buildDuration(minutes: number) {
  return { durationMinutes: minutes, unroundedSeconds: minutes * 60 }
}

/** Splits entry `id` in two. Returns the id of the new draft, which has `movedMinutes`. */
export async function splitDraft(
  phone: TestPhone,
  id: string,
  movedMinutes: number,
): Promise<string> {
  const original = phone.getEntry(id)
  if (original.kind !== 'time') throw new Error(`Entry ${id} is not a time entry`)
  const keptMinutes = (original.durationMinutes ?? 0) - movedMinutes
  const shortened = { ...original, ...buildDuration(keptMinutes) }
  const part = detachTimers({ ...original, ...buildDuration(movedMinutes), id: randomUUID() })
  const drafts = [shortened, part].map((entry) => ({ entry, labels: original.labels }))
  await storeSplit(phone, original, drafts)
  return part.id
}
