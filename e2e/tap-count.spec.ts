import type { Locator } from '@playwright/test'
import { listEntryRows } from '@/test/server/support/rows'
import { setClockToStartOfDay } from './support/clock'
import { expect, test } from './support/fixtures'
import type { Phone } from './support/phone'

async function countTaps(phone: Phone, runSteps: () => Promise<void>) {
  const initialCount = phone.tapCount
  await runSteps()
  return phone.tapCount - initialCount
}

/** Counts the tap that focuses the field; the typing is not counted. */
async function tapAndType(phone: Phone, field: Locator, text: string) {
  await field.click()
  phone.tapCount += 1
  await phone.page.keyboard.type(text)
}

async function pinMatter(phone: Phone, matterName: string) {
  await phone.tapButton('Start timer')
  await phone.searchMatters(matterName)
  await phone.tapButton(`Pin ${matterName}`)
  await phone.tapButton('Close')
  await phone.tapButton('Back')
}

test.beforeEach(async ({ context, phone, user }) => {
  await setClockToStartOfDay(context)
  await phone.signIn(user)
})

test('tap count: starting a timer on a pinned matter takes 1', async ({ phone }) => {
  await pinMatter(phone, 'Series B Financing')

  const tapCount = await countTaps(phone, () => phone.tapButton('Start timer: Series B Financing'))

  await expect(phone.getButton(/^Running timer: Series B Financing/)).toBeVisible()
  expect(tapCount).toBe(1)
})

test('tap count: switching to a timer on a pinned matter takes 1', async ({ phone }) => {
  await pinMatter(phone, 'Series B Financing')
  await pinMatter(phone, 'Patent Appeal')
  await phone.tapButton('Start timer: Series B Financing')
  // A timer that is paused within its first second counts as not started.
  await expect(phone.page.getByRole('timer')).not.toHaveText('0:00:00')

  const tapCount = await countTaps(phone, () => phone.tapButton('Start timer: Patent Appeal'))

  await expect(phone.getButton(/^Running timer: Patent Appeal/)).toBeVisible()
  await expect(phone.getButton(/^Paused timer: Series B Financing/)).toBeVisible()
  expect(tapCount).toBe(1)
})

test('tap count: stopping and releasing a timer with a matter and a note takes 2', async ({
  phone,
}) => {
  await phone.tapButton('Start timer')
  await phone.chooseMatter('Series B Financing')
  await phone.getField('Note').fill('Revise the term sheet')
  await phone.tapButton('Start')
  await expect(phone.getButton('Pause')).toBeVisible()
  await phone.tapButton('Back')

  const tapCount = await countTaps(phone, async () => {
    await phone.tapButton('Stop timer')
    await phone.tapButton('Release')
  })

  await expect(
    phone.getButton(/^Series B Financing, 0\.1 h, Released.*Revise the term sheet/),
  ).toBeVisible()
  expect(tapCount).toBe(2)
})

test('tap count: recording and releasing 0.3 h on a recent matter takes 6', async ({ phone }) => {
  await phone.fillTimeEntry()
  await phone.tapButton('Save draft')

  const tapCount = await countTaps(phone, async () => {
    await phone.tapButton('New time')
    await phone.tapButton(/^Matter/)
    await phone.tapButton(/^Series B Financing, 10251/)
    await tapAndType(phone, phone.getField('Hours'), '0.3')
    await tapAndType(phone, phone.getField('Narrative'), 'Review the disclosure schedule')
    await phone.tapButton('Release')
  })

  await expect(phone.getButton(/^Series B Financing, 0\.3 h, Released/)).toBeVisible()
  expect(tapCount).toBe(6)
})

test('tap count: releasing the whole day takes 2', async ({ phone, server, user }) => {
  for (const hours of ['0.5', '1.2', '2']) {
    await phone.fillTimeEntry({ hours })
    await phone.tapButton('Save draft')
  }

  const tapCount = await countTaps(phone, async () => {
    await phone.tapButton('Release 3 drafts')
    await phone.tapButton('Release')
  })

  await expect
    .poll(async () => (await listEntryRows(server.database, user.id)).map((row) => row.status))
    .toEqual(['released', 'released', 'released'])
  expect(tapCount).toBe(2)
})
