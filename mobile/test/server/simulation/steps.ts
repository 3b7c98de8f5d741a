import { addMinutes } from 'date-fns/addMinutes'
import { closeMatter, rejectEntry } from '../support/firm-actions'
import { createInterceptor, InjectedError } from './faults'
import { selectItem, type Step, type StorageFault, type UserAction } from './schedule'
import { recordTimerChanges } from './expected-timer-state'
import { performAction } from './user-actions'
import type { Device, Simulation } from './simulation'

export async function performStep(
  simulation: Simulation,
  device: Device,
  step: Step,
): Promise<unknown> {
  const { firm, user, server } = simulation.account
  switch (step.type) {
    case 'act':
      return recordTimerChanges(simulation, device, () =>
        runWithFault(device, step.storageFault, () =>
          performAction(simulation, device, step.action),
        ),
      )
    case 'actDuringPush':
      return performActionDuringPush(simulation, device, step.action)
    case 'sync':
      return syncWithFaults(simulation, device, step)
    case 'syncAllAtOnce':
      return Promise.all(simulation.devices.map(({ phone }) => phone.sync()))
    case 'skewClock':
      device.phone.now = addMinutes(device.phone.now, step.minutes)
      return
    case 'closeMatter':
      return closeMatter(server.database, firm.id, firm.secondMatterId)
    case 'deliverLateRequest': {
      const request = selectItem(simulation.lateRequests, step.index)
      return request && deliverLateRequest(simulation, request)
    }
    case 'rejectEntry': {
      const entryId = selectItem([...simulation.releasedRows.keys()], step.index)
      if (!entryId) return
      simulation.releasedRows.delete(entryId)
      return rejectEntry(server.database, user.id, entryId, 'Name the subject')
    }
  }
}

async function performActionDuringPush(
  simulation: Simulation,
  device: Device,
  action: UserAction,
): Promise<void> {
  let outcome: Promise<void> | undefined
  const removeInterceptor = device.phone.interceptOnce('/entries/push', async (request, send) => {
    outcome = recordTimerChanges(simulation, device, () =>
      performAction(simulation, device, action),
    )
    await outcome
    return send(request)
  })
  await device.phone.sync()
  removeInterceptor()
  // The API client reports a failed action as a network error, so the action is awaited again.
  await outcome
}

async function syncWithFaults(
  { lateRequests }: Simulation,
  device: Device,
  { networkFault, storageFault }: Extract<Step, { type: 'sync' }>,
): Promise<void> {
  const { phone } = device
  const removeInterceptor =
    networkFault &&
    phone.interceptOnce(networkFault.path, createInterceptor(networkFault.type, lateRequests))
  await runWithFault(device, storageFault, phone.sync)
  removeInterceptor?.()
  // Signing in again builds new stores and a new engine.
  if (phone.engine.status.getSnapshot().needsSignIn) await phone.relaunch()
}

async function runWithFault(
  { phone, storage }: Device,
  fault: StorageFault | null,
  operation: () => Promise<unknown>,
): Promise<void> {
  storage.setFault(fault)
  try {
    await operation()
  } catch (error) {
    if (!(error instanceof InjectedError)) throw error
  }
  if (storage.isKilled()) await phone.relaunch()
  storage.setFault(null)
}

/** The first delivery can be the request's first arrival. The second must change nothing. */
export async function deliverLateRequest({ account }: Simulation, request: Request): Promise<void> {
  async function deliverAndReadRows() {
    await (await fetch(request.clone())).text()
    return Promise.all([account.listEntryRows(), account.listTimerRows()])
  }

  const expectedRows = await deliverAndReadRows()
  expect({ rowsAfterRepeat: await deliverAndReadRows() }).toEqual({ rowsAfterRepeat: expectedRows })
}
