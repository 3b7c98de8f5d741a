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
import { recordRunningPeriods } from './timer-ledger'
import { performAction } from './user-actions'
import { createWorld, getDevice, type Device, type World } from './world'

const MINUTES_PER_STEP = 4

/** Runs the steps for a new user, lets the queues drain without faults, and checks every invariant. */
export async function runSchedule(server: GoServer, schedule: Schedule): Promise<void> {
  const world = await createWorld(server)
  await shareDraftAndTimer(world)
  for (const { phoneIndex, steps } of schedule.episodes) {
    for (const step of steps) {
      for (const { phone } of world.devices) phone.now = addMinutes(phone.now, MINUTES_PER_STEP)
      await recordRunningPeriods(world)
      await performStep(world, getDevice(world, phoneIndex), step)
      if (step.type !== 'act') checkReleasedEntries(world, await world.account.listEntryRows())
      checkNoSpuriousConflicts(world)
    }
  }

  await recordRunningPeriods(world)
  await drainQueues(world)
  for (const request of world.lateRequests) await deliverLateRequest(world, request)
  // The first phones have yet to pull what the later ones pushed, and to offer what that replaced.
  await drainQueues(world)
  await checkServer(world)

  for (const device of world.devices) await resolveConflicts(world, device, schedule.finalChoice)
  await drainQueues(world)
  await checkServer(world)
  // Relaunching proves that what the phones show is also what they have stored.
  for (const { phone } of world.devices) await phone.relaunch()
  const { account } = world
  checkPhonesEqualServer(world, await account.listEntryRows(), await account.listTimerRows())
}

/** Gives the phones something to disagree about from the first step. */
async function shareDraftAndTimer(world: World): Promise<void> {
  const device = getDevice(world, 0)
  await performAction(world, device, {
    type: 'createTime',
    durationMinutes: 780,
    usesSecondMatter: false,
  })
  await performAction(world, device, { type: 'startTimer', index: 0 })
  await drainQueues(world)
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
  // A kept version can raise a second conflict, about its timer.
  if (conflictCount > 0) await resolveConflicts(world, device, type)
}

async function checkServer(world: World): Promise<void> {
  const rows = await world.account.listEntryRows()
  checkReleasedEntries(world, rows)
  checkNoSpuriousConflicts(world)
  checkNoDataLoss(world, rows)
  checkNoDuplicates(world, rows)
  checkTimerSeconds(world, rows)
  checkTimers(world, await world.account.listTimerRows())
}
