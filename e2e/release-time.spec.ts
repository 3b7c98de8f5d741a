import { listEntryRows } from '@/test/server/support/rows'
import { setClockToStartOfDay } from './support/clock'
import { expect, test } from './support/fixtures'
import { OFFLINE_ERROR, type Phone } from './support/phone'

const RELEASED_ROW = {
  status: 'released',
  narrative: 'Call with general counsel on closing terms',
  durationMinutes: 6,
  releaseCount: 1,
}

async function timeAndReleaseMatter(phone: Phone) {
  await phone.tapButton('Start timer')
  await phone.tapButton('Start')
  await expect(phone.getButton('Pause')).toBeVisible()
  await phone.chooseMatter('Series B Financing')
  await phone.tapButton('Stop')
  await phone.getField('Narrative').fill('Call with general counsel on closing terms')
  await phone.tapButton('Release')
}

test.beforeEach(({ context }) => setClockToStartOfDay(context))

test('a timed matter is released into PostgreSQL', async ({ phone, server, user }) => {
  await phone.signIn(user)

  await timeAndReleaseMatter(phone)

  await expect(phone.getButton(/^Series B Financing, 0\.1 h, Released/)).toBeVisible()
  expect(await listEntryRows(server.database, user.id)).toMatchObject([RELEASED_ROW])
})

test('a matter timed offline survives a relaunch and is released once', async ({
  phone,
  server,
  user,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.signIn(user)
  await phone.goOffline()
  await timeAndReleaseMatter(phone)
  await expect(phone.getButton(/^Series B Financing, 0\.1 h, Queued/)).toBeVisible()

  await phone.launchApp()
  await expect(phone.getButton(/^Series B Financing, 0\.1 h, Queued/)).toBeVisible()
  expect(await listEntryRows(server.database, user.id)).toEqual([])
  await phone.goOnline()

  await expect(phone.getButton(/^Series B Financing, 0\.1 h, Released/)).toBeVisible()
  expect(await listEntryRows(server.database, user.id)).toMatchObject([RELEASED_ROW])
})
