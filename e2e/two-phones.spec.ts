import { setClockToStartOfDay } from './support/clock'
import { expect, test } from './support/fixtures'
import { OFFLINE_ERROR, type Phone } from './support/phone'

async function editNarrative(phone: Phone, narrative: string) {
  await phone.tapButton(/^Series B Financing, 0\.5 h/)
  await phone.getField('Narrative').fill(narrative)
  await phone.tapButton('Save draft')
}

test.beforeEach(async ({ phone, secondPhone, user }) => {
  for (const device of [phone, secondPhone]) {
    await setClockToStartOfDay(device.page.context())
    await device.signIn(user)
  }
})

test('a timer reaches the other phone without a refresh', async ({ phone, secondPhone }) => {
  await phone.tapButton('Start timer')
  await phone.tapButton('Start')

  await expect(secondPhone.getButton(/^Running timer/)).toBeVisible()
})

test('the version kept after a conflict reaches both phones', async ({
  phone,
  secondPhone,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await secondPhone.fillTimeEntry()
  await secondPhone.tapButton('Save draft')
  await expect(phone.getButton(/^Series B Financing, 0\.5 h/)).toBeVisible()
  await phone.goOffline()
  await editNarrative(phone, 'Edited in court')
  await Promise.all([
    secondPhone.page.waitForResponse('**/entries/push'),
    editNarrative(secondPhone, 'Edited at the office'),
  ])
  await phone.goOnline()

  await phone.tapButton(/^Series B Financing, 0\.5 h, Conflict/)
  await expect(phone.getText('Edited at the office')).toBeVisible()
  await phone.page.getByRole('radio', { name: /Edited in court/ }).click()
  await phone.tapButton(/^Keep/)

  await expect(phone.getButton(/Draft.*Edited in court/)).toBeVisible()
  await expect(secondPhone.getButton(/Draft.*Edited in court/)).toBeVisible()
})
