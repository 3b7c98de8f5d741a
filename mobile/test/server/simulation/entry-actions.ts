import type { EntryInput } from '@tenths/api-client'
import { convertToEdit, type EntryEdit } from '@/features/sync/entry-store'
import type { EntryConflict, LocalEntry } from '@/features/sync/local-entry'
import { getHistory, getTimerHistory, recordWriter } from './ledger'
import type { Device, World } from './world'

// Each action records its intent before the write, because a killed app may have stored it, and
// its confirmation after.

/** Runs `write`, which replaces `entry`. A write that visibly failed supersedes nothing. */
export async function supersedeVersion(
  { ledger }: World,
  device: Device,
  entry: EntryInput | null | undefined,
  write: () => Promise<unknown>,
): Promise<void> {
  const history = entry ? getHistory(ledger, entry) : undefined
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

export async function saveEntry(world: World, device: Device, edit: EntryEdit): Promise<void> {
  recordWriter(world.ledger, edit.entry.id, device.index)
  await device.phone.entryStore.saveEntry(edit)
  getHistory(world.ledger, edit.entry).isConfirmed = true
}

export async function releaseEntry(world: World, device: Device, edit: EntryEdit): Promise<void> {
  const history = getHistory(world.ledger, edit.entry)
  recordWriter(world.ledger, edit.entry.id, device.index)
  history.releaseRequestCount += 1
  await device.phone.entryStore.releaseEntries([edit])
  history.isConfirmed = true
  history.isReleaseConfirmed = true
}

export async function withdrawRelease(
  { ledger }: World,
  device: Device,
  entry: LocalEntry,
): Promise<void> {
  const history = getHistory(ledger, entry)
  history.isSavedAgain ||= entry.canWithdrawRelease
  if (await device.phone.entryStore.withdrawRelease(entry.id)) history.releaseRequestCount -= 1
}

export function editEntry(world: World, device: Device, shownEntry: LocalEntry): Promise<void> {
  const text = `Edit ${world.createId()}`
  const entry =
    shownEntry.kind === 'time'
      ? { ...shownEntry, narrative: text }
      : { ...shownEntry, description: text }
  const edit = { ...convertToEdit(shownEntry), entry }
  return supersedeVersion(world, device, shownEntry, () => saveEntry(world, device, edit))
}

export async function deleteEntry(world: World, device: Device, entry: LocalEntry): Promise<void> {
  recordWriter(world.ledger, entry.id, device.index)
  getTimerHistory(world.ledger, entry.id).canBeShorter = true
  await supersedeVersion(world, device, entry, () => device.phone.entryStore.deleteEntry(entry))
  getHistory(world.ledger, entry).isDeleteConfirmed = true
  device.deletedEntry = entry
}

export async function undoDelete(world: World, device: Device, entry: LocalEntry): Promise<void> {
  const history = getHistory(world.ledger, entry)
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
  world: World,
  device: Device,
  entry: LocalEntry,
  keep: 'phone' | 'server',
): Promise<void> {
  if (!entry.conflict) return
  const { phoneVersion, serverVersion } = entry.conflict
  const savedVersion = getSavedVersion(entry)
  const resolveConflict = () => device.phone.entryStore.resolveConflict(entry, { keep })
  recordWriter(world.ledger, entry.id, device.index)
  const timerHistory = getTimerHistory(world.ledger, entry.id)
  const isReleased = serverVersion?.status === 'released'
  timerHistory.canBeShorter ||= keep === 'server' || (serverVersion !== null && !isReleased)
  timerHistory.canBeLonger ||=
    keep === 'phone' && entry.conflict.kind !== 'additional_time' && (!serverVersion || isReleased)

  if (keep === 'server') {
    if (serverVersion) getHistory(world.ledger, serverVersion).isSavedAgain = true
    return supersedeVersion(world, device, savedVersion, resolveConflict)
  }

  const history = phoneVersion && getHistory(world.ledger, phoneVersion)
  if (history) history.isSavedAgain = true
  if (serverVersion && serverVersion.status !== 'released') {
    const isMerged = savedVersion && getHistory(world.ledger, savedVersion) !== history
    return supersedeVersion(world, device, serverVersion, () =>
      supersedeVersion(world, device, isMerged ? savedVersion : null, resolveConflict),
    )
  }
  history?.copyKeys.add(`${device.index}/${entry.id}`)
  if (!isTimerConflict(entry.conflict)) history?.copiedEntryIds.add(entry.id)
  await resolveConflict()
  if (history) history.isConfirmed = true
}
