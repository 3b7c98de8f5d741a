import { addMinutes } from 'date-fns'
import { closeMatter, rejectEntry } from '../support/firm-actions'
import type { GoServer } from '../support/go-server'
import { createInterceptor, InjectedError } from './faults'
import {
  checkConflictsAreReal,
  checkNothingIsDoubled,
  checkNothingIsLost,
  checkPhonesEqualServer,
  checkReleasedEntries,
  checkTimers,
} from './invariants'
import { selectItem, type Schedule, type Step, type StorageFault } from './schedule'
import { performAction } from './user-actions'
import { createWorld, type Device, type World } from './world'

const MINUTES_PER_STEP = 4

/** Runs the steps for a new user, lets the queues drain without faults, and checks every invariant. */
export async function runSchedule(server: GoServer, schedule: Schedule): Promise<void> {
  const world = await createWorld(server)
  for (const step of schedule.steps) {
    for (const { phone } of world.devices) phone.now = addMinutes(phone.now, MINUTES_PER_STEP)
    await performStep(world, step)
    if (step.type !== 'act') checkReleasedEntries(world, await world.account.listEntryRows())
    checkConflictsAreReal(world)
  }

  await drainQueues(world)
  for (const request of world.lateRequests) await deliverRequest(request)
  await checkServer(world)

  for (const device of world.devices) await resolveConflicts(world, device, schedule.finalChoice)
  await drainQueues(world)
  await checkServer(world)
  // Relaunching proves that what the phones show is also what they have stored.
  for (const { phone } of world.devices) await phone.relaunch()
  const { account } = world
  checkPhonesEqualServer(world, await account.listEntryRows(), await account.listTimerRows())
}

async function performStep(world: World, step: Step): Promise<unknown> {
  const { firm, user, server } = world.account
  if ('phoneIndex' in step) {
    const device = selectItem(world.devices, step.phoneIndex)
    return device && performDeviceStep(world, device, step)
  }

  switch (step.type) {
    case 'syncAllAtOnce':
      return Promise.all(world.devices.map(({ phone }) => phone.sync()))
    case 'closeMatter':
      return closeMatter(server.database, firm.id, firm.secondMatterId)
    case 'deliverLateRequest': {
      const request = selectItem(world.lateRequests, step.index)
      return request && deliverRequest(request)
    }
    case 'rejectEntry': {
      const entryId = selectItem([...world.releasedRows.keys()], step.index)
      if (!entryId) return
      world.releasedRows.delete(entryId)
      return rejectEntry(server.database, user.id, entryId, 'Name the subject')
    }
  }
}

async function performDeviceStep(
  world: World,
  device: Device,
  step: Extract<Step, { phoneIndex: number }>,
): Promise<void> {
  const { phone } = device
  switch (step.type) {
    case 'skewClock':
      phone.now = addMinutes(phone.now, step.minutes)
      return
    case 'act':
      return runWithFault(device, step.storageFault, () =>
        performAction(world, device, step.action),
      )
    case 'actDuringPush': {
      let action: Promise<void> | undefined
      const removeInterceptor = phone.interceptOnce('/entries/push', async (request, send) => {
        action = performAction(world, device, step.action)
        await action
        return send(request)
      })
      await phone.sync()
      removeInterceptor()
      // The API client would report a failed action as a network error, so it is awaited again.
      return action
    }
    case 'sync': {
      const fault = step.networkFault
      const removeInterceptor =
        fault && phone.interceptOnce(fault.path, createInterceptor(fault.type, world.lateRequests))
      await runWithFault(device, step.storageFault, phone.sync)
      removeInterceptor?.()
      if (phone.engine.status.getSnapshot().needsSignIn) await phone.relaunch()
    }
  }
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

async function deliverRequest(request: Request): Promise<void> {
  await (await fetch(request.clone())).text()
}

async function syncWithoutFault({ phone }: Device): Promise<void> {
  expect(await phone.sync()).toMatchObject({ isOffline: false, hasFailed: false })
}

async function drainQueues({ devices }: World): Promise<void> {
  for (const device of devices) await syncWithoutFault(device)
}

/** Syncs first, so that each choice is made against the other phones' choices. */
async function resolveConflicts(
  world: World,
  device: Device,
  type: Schedule['finalChoice'],
): Promise<void> {
  await syncWithoutFault(device)
  const { conflictCount } = device.phone.engine.status.getSnapshot()
  for (let index = 0; index < conflictCount; index += 1) {
    await performAction(world, device, { type, index: 0 })
  }
  if (conflictCount > 0) await syncWithoutFault(device)
}

async function checkServer(world: World): Promise<void> {
  const rows = await world.account.listEntryRows()
  checkReleasedEntries(world, rows)
  checkConflictsAreReal(world)
  checkNothingIsLost(world, rows)
  checkNothingIsDoubled(world, rows)
  checkTimers(world, await world.account.listTimerRows())
}
