import type { EntryInput } from '@tenths/api-client'
import { convertToEdit, type EntryEdit } from '@/features/sync/entry-store'
import type { EntryConflict, LocalEntry } from '@/features/sync/local-entry'
import { getHistory, getTimerHistory, recordWriter } from './expected-state'
import type { Device, Simulation } from './simulation'

// Each action records its intent before the write, because a killed app may have stored it, and
// its confirmation after.

/** Runs `write`, which replaces `entry`. A write that visibly failed supersedes nothing. */
export async function supersedeVersion(
  { expectedState }: Simulation,
  device: Device,
  entry: EntryInput | null | undefined,
  write: () => Promise<unknown>,
): Promise<void> {
  const history = entry ? getHistory(expectedState, entry) : undefined
  const shownEntry = entry && device.phone.entryStore.getEntry(entry.id)
  try {
    await write()
  } catch (error) {
    const isUnchanged = entry && device.phone.entryStore.getEntry(entry.id) === shownEntry
    if (history && (device.storage.isKilled() || !isUnchanged)) history.supersededCount += 1
    throw error
  }
  if (history) history.supersededCount += 1
}

export async function saveEntry(
  simulation: Simulation,
  device: Device,
  edit: EntryEdit,
): Promise<void> {
  recordWriter(simulation.expectedState, edit.entry.id, device.index)
  await device.phone.entryStore.saveEntry(edit)
  getHistory(simulation.expectedState, edit.entry).isConfirmed = true
}

export async function releaseEntry(
  simulation: Simulation,
  device: Device,
  edit: EntryEdit,
): Promise<void> {
  const history = getHistory(simulation.expectedState, edit.entry)
  recordWriter(simulation.expectedState, edit.entry.id, device.index)
  history.releaseRequestCount += 1
  await device.phone.entryStore.releaseEntries([edit])
  history.isConfirmed = true
  history.isReleaseConfirmed = true
}

export async function withdrawRelease(
  { expectedState }: Simulation,
  device: Device,
  entry: LocalEntry,
): Promise<void> {
  const history = getHistory(expectedState, entry)
  history.isSavedAgain ||= entry.canWithdrawRelease
  if (await device.phone.entryStore.withdrawRelease(entry.id)) history.releaseRequestCount -= 1
}

export function editEntry(
  simulation: Simulation,
  device: Device,
  shownEntry: LocalEntry,
): Promise<void> {
  const text = `Edit ${simulation.createId()}`
  const entry =
    shownEntry.kind === 'time'
      ? { ...shownEntry, narrative: text }
      : { ...shownEntry, description: text }
  const edit = { ...convertToEdit(shownEntry), entry }
  return supersedeVersion(simulation, device, shownEntry, () => saveEntry(simulation, device, edit))
}

export async function deleteEntry(
  simulation: Simulation,
  device: Device,
  entry: LocalEntry,
): Promise<void> {
  recordWriter(simulation.expectedState, entry.id, device.index)
  getTimerHistory(simulation.expectedState, entry.id).canBeShorter = true
  await supersedeVersion(simulation, device, entry, () =>
    device.phone.entryStore.deleteEntry(entry),
  )
  getHistory(simulation.expectedState, entry).isDeleteConfirmed = true
  device.deletedEntry = entry
}

export async function undoDelete(
  simulation: Simulation,
  device: Device,
  entry: LocalEntry,
): Promise<void> {
  const history = getHistory(simulation.expectedState, entry)
  history.isSavedAgain = true
  await device.phone.entryStore.restoreEntry(entry)
  history.supersededCount -= 1
}

/** In a timer conflict, the phones disagree about a timer rather than about this entry. */
export function isTimerConflict({ kind }: EntryConflict): boolean {
  return kind === 'additional_time' || kind === 'timer_already_recorded'
}

/** Returns the phone's side of a conflict as the user saved it, before any duration was merged. */
export function getSavedVersion(entry: LocalEntry): EntryInput | null {
  const phoneVersion = entry.conflict?.phoneVersion ?? null
  return phoneVersion && entry.conflict?.kind === 'edited_elsewhere' ? entry : phoneVersion
}

export async function chooseVersion(
  simulation: Simulation,
  device: Device,
  entry: LocalEntry,
  keep: 'phone' | 'server',
): Promise<void> {
  if (!entry.conflict) return
  const { phoneVersion, serverVersion } = entry.conflict
  const savedVersion = getSavedVersion(entry)
  const resolveConflict = () => device.phone.entryStore.resolveConflict(entry, { keep })
  recordWriter(simulation.expectedState, entry.id, device.index)
  const timerHistory = getTimerHistory(simulation.expectedState, entry.id)
  const isReleased = serverVersion?.status === 'released'
  timerHistory.canBeShorter ||= keep === 'server' || (serverVersion !== null && !isReleased)
  timerHistory.canBeLonger ||=
    keep === 'phone' && entry.conflict.kind !== 'additional_time' && (!serverVersion || isReleased)

  if (keep === 'server') {
    if (serverVersion) getHistory(simulation.expectedState, serverVersion).isSavedAgain = true
    return supersedeVersion(simulation, device, savedVersion, resolveConflict)
  }

  const history = phoneVersion && getHistory(simulation.expectedState, phoneVersion)
  if (history) history.isSavedAgain = true
  if (serverVersion && serverVersion.status !== 'released') {
    if (entry.conflict.kind === 'additional_time') history?.lengthenedOfferIds.add(entry.id)
    const isMerged = savedVersion && getHistory(simulation.expectedState, savedVersion) !== history
    return supersedeVersion(simulation, device, serverVersion, () =>
      supersedeVersion(simulation, device, isMerged ? savedVersion : null, resolveConflict),
    )
  }
  history?.copyKeys.add(`${device.index}/${entry.id}`)
  if (!isTimerConflict(entry.conflict)) history?.copiedEntryIds.add(entry.id)
  await resolveConflict()
  if (history) history.isConfirmed = true
}
