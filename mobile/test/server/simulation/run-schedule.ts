import { addMinutes } from 'date-fns/addMinutes'
import type { GoServer } from '../support/go-server'
import {
  checkNoSpuriousConflicts,
  checkNoDuplicates,
  checkNoDataLoss,
  checkPhonesEqualServer,
  checkReleasedEntries,
  checkTimers,
} from './invariants'
import type { Schedule } from './schedule'
import { deliverLateRequest, performStep } from './steps'
import { checkTimerSeconds } from './timer-invariants'
import { recordRunningPeriods } from './expected-timer-state'
import { performAction } from './user-actions'
import { createSimulation, getDevice, type Device, type Simulation } from './simulation'

const MINUTES_PER_STEP = 4

/** Runs the steps for a new user, lets the queues drain without faults, and checks every invariant. */
export async function runSchedule(server: GoServer, schedule: Schedule): Promise<void> {
  const simulation = await createSimulation(server)
  await shareDraftAndTimer(simulation)
  for (const { phoneIndex, steps } of schedule.episodes) {
    for (const step of steps) {
      for (const { phone } of simulation.devices)
        phone.now = addMinutes(phone.now, MINUTES_PER_STEP)
      await recordRunningPeriods(simulation)
      await performStep(simulation, getDevice(simulation, phoneIndex), step)
      if (step.type !== 'act')
        checkReleasedEntries(simulation, await simulation.account.listEntryRows())
      checkNoSpuriousConflicts(simulation)
    }
  }

  await recordRunningPeriods(simulation)
  await drainQueues(simulation)
  for (const request of simulation.lateRequests) await deliverLateRequest(simulation, request)
  // The first phones have yet to pull what the later ones pushed, and to offer what that replaced.
  await drainQueues(simulation)
  await checkServer(simulation)

  for (const device of simulation.devices)
    await resolveConflicts(simulation, device, schedule.finalChoice)
  await drainQueues(simulation)
  await checkServer(simulation)
  // Relaunching proves that what the phones show is also what they have stored.
  for (const { phone } of simulation.devices) await phone.relaunch()
  const { account } = simulation
  checkPhonesEqualServer(simulation, await account.listEntryRows(), await account.listTimerRows())
}

/** Creates shared records, so that the first step can already cause a conflict. */
async function shareDraftAndTimer(simulation: Simulation): Promise<void> {
  const device = getDevice(simulation, 0)
  await performAction(simulation, device, {
    type: 'createTime',
    durationMinutes: 780,
    usesSecondMatter: false,
  })
  await performAction(simulation, device, { type: 'startTimer', index: 0 })
  await drainQueues(simulation)
}

async function syncWithoutFault({ phone }: Device): Promise<void> {
  expect(await phone.sync()).toMatchObject({ isOffline: false, hasFailed: false })
}

async function drainQueues({ devices }: Simulation): Promise<void> {
  for (const device of devices) await syncWithoutFault(device)
}

/** Syncs first, so that each choice is made against the other phones' choices. */
async function resolveConflicts(
  simulation: Simulation,
  device: Device,
  type: Schedule['finalChoice'],
): Promise<void> {
  await syncWithoutFault(device)
  const { conflictCount } = device.phone.engine.status.getSnapshot()
  for (let index = 0; index < conflictCount; index += 1) {
    await performAction(simulation, device, { type, index: 0 })
  }
  // A kept version can raise a second conflict, about its timer.
  if (conflictCount > 0) await resolveConflicts(simulation, device, type)
}

async function checkServer(simulation: Simulation): Promise<void> {
  const rows = await simulation.account.listEntryRows()
  checkReleasedEntries(simulation, rows)
  checkNoSpuriousConflicts(simulation)
  checkNoDataLoss(simulation, rows)
  checkNoDuplicates(simulation, rows)
  checkTimerSeconds(simulation, rows)
  checkTimers(simulation, await simulation.account.listTimerRows())
}
