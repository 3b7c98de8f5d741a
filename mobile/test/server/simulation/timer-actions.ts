import type { LocalTimer } from '@/features/sync/timer-store'
import { supersedeVersion } from './entry-actions'
import { getHistory, getTimerHistory, recordWriter } from './ledger'
import type { Device, World } from './world'

export async function startTimer(
  { account, ledger, createId }: World,
  device: Device,
  continuedEntryId: string | null,
): Promise<void> {
  const { clientId, matterId } = account.firm
  const details = { clientId, matterId, note: `Timer ${createId()}`, continuedEntryId }
  ledger.startedTimerIds.add(await device.phone.timerActions.startTimer(details))
}

export function discardTimer(world: World, device: Device, timer: LocalTimer): Promise<void> {
  getTimerHistory(world.ledger, timer.id).canBeShorter = true
  return endTimer(world, device, timer, () => device.phone.timerActions.discardTimer(timer.id))
}

export function stopTimer(world: World, device: Device, timer: LocalTimer): Promise<void> {
  const { entryStore, timerActions } = device.phone
  const continuedEntry = entryStore.getEntry(timer.continuedEntryId ?? timer.id)
  const isContinued = continuedEntry?.isEditable && continuedEntry.status === 'draft'
  const replacedEntry = isContinued ? continuedEntry : undefined
  recordWriter(world.ledger, replacedEntry?.id ?? timer.id, device.index)
  if (replacedEntry) {
    getTimerHistory(world.ledger, timer.id).canBeShorter = true
    getTimerHistory(world.ledger, replacedEntry.id).canBeLonger = true
  }

  async function writeStop(): Promise<void> {
    const entryId = await timerActions.stopTimer(timer.id)
    const history = getHistory(world.ledger, device.phone.getEntry(entryId ?? timer.id))
    history.isSavedAgain ||= history.isConfirmed
    history.isConfirmed = true
  }
  return endTimer(world, device, timer, () =>
    supersedeVersion(world, device, replacedEntry, writeStop),
  )
}

async function endTimer(
  { ledger }: World,
  device: Device,
  timer: LocalTimer,
  write: () => Promise<void>,
): Promise<void> {
  getTimerHistory(ledger, timer.id).endingPhoneIndexes.add(device.index)
  if (!ledger.endedTimers.has(timer.id)) ledger.endedTimers.set(timer.id, false)
  await write()
  ledger.endedTimers.set(timer.id, true)
}
