import { test } from '../support/fixtures'
import { OFFLINE_ERROR } from '../support/phone'
import { captureScreen } from './capture'

test.beforeEach(({ phone, user }) => phone.signIn(user))

test('empty states', async ({ phone, page }) => {
  await captureScreen(page, 'today-empty')
  await phone.openTab('Entries')
  await captureScreen(page, 'entries-empty')
  await phone.tapButton('Calendar')
  await captureScreen(page, 'calendar-empty')
  await phone.openTab('Settings')
  await phone.tapButton(/^Abbreviations/)
  await captureScreen(page, 'abbreviations-empty')

  await phone.launchApp('/time/unknown')
  await phone.getText('Entry not found').waitFor()
  await captureScreen(page, 'time-not-found')
  await phone.launchApp('/unknown')
  await phone.getText('Nothing here').waitFor()
  await captureScreen(page, 'not-found')
})

test('offline work', async ({ phone, page, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.goOffline()
  await phone.fillTimeEntry({ matterName: 'Patent Appeal', narrative: '' })
  await phone.tapButton('Save draft')
  await phone.fillTimeEntry({
    hours: '2.4',
    narrative: 'Revise the charter; call on closing terms',
  })
  await phone.tapButton('Save draft')
  await phone.fillTimeEntry()
  await phone.tapButton('Release')
  await captureScreen(page, 'today-offline')
  await phone.tapButton('Release 1 of 2 drafts')
  await captureScreen(page, 'release-summary-invalid')
  await phone.tapButton(/^Patent Appeal/)
  await phone.getField('Narrative').fill('Draft the reply brief')
  await phone.tapButton('Save draft')
  await phone.getHeading('Release 2 entries?').waitFor()
  await captureScreen(page, 'release-summary-corrected')
  await phone.tapButton('Cancel')

  await phone.openTab('Settings')
  await phone.tapButton('Sign out')
  await captureScreen(page, 'settings-sign-out-unsynced')
  await phone.tapButton('Cancel')

  await phone.openTab('Today')
  await phone.tapButton(/^Series B Financing, 2\.4 h/)
  await phone.tapButton('More actions')
  await phone.tapButton('Split')
  await phone.getHeading('Split entry').waitFor()
  await captureScreen(page, 'split')
})

test('expense editor', async ({ phone, page }) => {
  await phone.tapButton('New expense')
  await captureScreen(page, 'expense-new')
  await phone.tapButton('Release')
  await captureScreen(page, 'expense-errors')

  await phone.chooseMatter('Patent Appeal')
  await phone.tapButton(/^Expense code/)
  await phone.tapButton(/E112/)
  await phone.getField('Amount').fill('€80,50')
  await captureScreen(page, 'expense-foreign-amount')
  await phone.getField('Amount').fill('605')
  await captureScreen(page, 'expense-amount')
})
