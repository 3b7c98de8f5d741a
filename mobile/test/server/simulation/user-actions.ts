import { convertToEdit } from '@/features/sync/entry-store'
import { buildEdit, buildExpenseInput } from '../../builders'
import {
  chooseVersion,
  deleteEntry,
  editEntry,
  releaseEntry,
  saveEntry,
  undoDelete,
  withdrawRelease,
} from './entry-actions'
import { selectItem, type UserAction } from './schedule'
import { discardTimer, startTimer, stopTimer } from './timer-actions'
import type { Device, Simulation } from './simulation'

/** Performs `action` if the phone's screens would offer it; otherwise does nothing. */
export async function performAction(
  simulation: Simulation,
  device: Device,
  action: UserAction,
): Promise<void> {
  // An open editor and the Undo toast last for one action.
  const { editorEntry, deletedEntry } = device
  device.editorEntry = undefined
  device.deletedEntry = undefined
  if (!('index' in action)) return createEntry(simulation, device, action)

  const { entryStore, timerStore, timerActions } = device.phone
  const entries = entryStore.getSnapshot()
  const entry =
    editorEntry ??
    selectItem(
      entries.filter((candidate) => candidate.isEditable),
      action.index,
    )
  const conflictEntry = selectItem(
    entries.filter((candidate) => candidate.conflict),
    action.index,
  )
  // A screen rendered before a push can still offer to withdraw a release that has been sent.
  const queuedEntry = selectItem(
    entries.filter((candidate) => candidate.isQueued),
    action.index,
  )
  const timer = selectItem(timerStore.getSnapshot(), action.index)

  switch (action.type) {
    case 'edit':
      return entry && editEntry(simulation, device, entry)
    case 'openEditor':
      device.editorEntry = entry
      return
    case 'release':
      return entry && releaseEntry(simulation, device, convertToEdit(entry))
    case 'withdrawRelease':
      return queuedEntry && withdrawRelease(simulation, device, queuedEntry)
    case 'delete':
      return entry?.status === 'draft' ? deleteEntry(simulation, device, entry) : undefined
    case 'undoDelete':
      return deletedEntry && undoDelete(simulation, device, deletedEntry)
    case 'keepPhone':
      return conflictEntry && chooseVersion(simulation, device, conflictEntry, 'phone')
    case 'keepServer':
      return conflictEntry && chooseVersion(simulation, device, conflictEntry, 'server')
    case 'startTimer':
      return startTimer(simulation, device, null)
    case 'continueDraft':
      return startTimer(simulation, device, entry?.kind === 'time' ? entry.id : null)
    case 'pauseTimer':
      return timer && timerActions.pauseTimer(timer.id)
    case 'resumeTimer':
      return timer && timerActions.resumeTimer(timer.id)
    case 'stopTimer':
      return timer && stopTimer(simulation, device, timer)
    case 'discardTimer':
      return timer && discardTimer(simulation, device, timer)
  }
}

function createEntry(
  simulation: Simulation,
  device: Device,
  { type, durationMinutes, usesSecondMatter }: Exclude<UserAction, { index: number }>,
): Promise<void> {
  const { clientId, matterId, secondMatterId, expenseCodeId } = simulation.account.firm
  const id = simulation.createId()
  const codes = { id, clientId, matterId: usesSecondMatter ? secondMatterId : matterId }

  if (type === 'createExpense') {
    const entry = buildExpenseInput({ ...codes, expenseCodeId, description: `Expense ${id}` })
    return saveEntry(simulation, device, { entry, labels: {}, baseVersion: 0 })
  }
  const unroundedSeconds = durationMinutes * 60
  const edit = buildEdit({ ...codes, durationMinutes, unroundedSeconds, narrative: `Time ${id}` })
  return type === 'createTime'
    ? saveEntry(simulation, device, edit)
    : releaseEntry(simulation, device, edit)
}
