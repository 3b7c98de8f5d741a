import type { LocalTimer } from '@/features/sync/timer-store'
import { supersedeVersion } from './entry-actions'
import { getHistory, getTimerHistory, recordWriter } from './expected-state'
import type { Device, Simulation } from './simulation'

export async function startTimer(
  { account, expectedState, createId }: Simulation,
  device: Device,
  continuedEntryId: string | null,
): Promise<void> {
  const { clientId, matterId } = account.firm
  const details = { clientId, matterId, note: `Timer ${createId()}`, continuedEntryId }
  expectedState.startedTimerIds.add(await device.phone.timerActions.startTimer(details))
}

export function discardTimer(
  simulation: Simulation,
  device: Device,
  timer: LocalTimer,
): Promise<void> {
  getTimerHistory(simulation.expectedState, timer.id).canBeShorter = true
  return endTimer(simulation, device, timer, () => device.phone.timerActions.discardTimer(timer.id))
}

export function stopTimer(
  simulation: Simulation,
  device: Device,
  timer: LocalTimer,
): Promise<void> {
  const { entryStore, timerActions } = device.phone
  const continuedEntry = entryStore.getEntry(timer.continuedEntryId ?? timer.id)
  const isContinued = continuedEntry?.isEditable && continuedEntry.status === 'draft'
  const replacedEntry = isContinued ? continuedEntry : undefined
  recordWriter(simulation.expectedState, replacedEntry?.id ?? timer.id, device.index)
  if (replacedEntry) {
    getTimerHistory(simulation.expectedState, timer.id).canBeShorter = true
    getTimerHistory(simulation.expectedState, replacedEntry.id).canBeLonger = true
  }

  async function writeStop(): Promise<void> {
    const entryId = await timerActions.stopTimer(timer.id)
    const history = getHistory(simulation.expectedState, device.phone.getEntry(entryId ?? timer.id))
    history.isSavedAgain ||= history.isConfirmed
    history.isConfirmed = true
  }
  return endTimer(simulation, device, timer, () =>
    supersedeVersion(simulation, device, replacedEntry, writeStop),
  )
}

async function endTimer(
  { expectedState }: Simulation,
  device: Device,
  timer: LocalTimer,
  write: () => Promise<void>,
): Promise<void> {
  getTimerHistory(expectedState, timer.id).endingPhoneIndexes.add(device.index)
  if (!expectedState.endedTimers.has(timer.id)) expectedState.endedTimers.set(timer.id, false)
  await write()
  expectedState.endedTimers.set(timer.id, true)
}
