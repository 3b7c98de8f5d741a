import type { Page } from '@playwright/test'
import { addDaysToWorkDate, toWorkDate } from '@/lib/work-date'
import { createTestFirm, createTestUser } from '@/test/server/support/accounts'
import { rejectEntry } from '@/test/server/support/firm-actions'
import { test } from '../support/fixtures'
import { OFFLINE_ERROR, type Phone } from '../support/phone'
import { captureScreen, disableToastTimeout } from './capture'

async function createReceiptPhoto(page: Page): Promise<Buffer> {
  const receiptPage = await page.context().newPage()
  await receiptPage.setContent(
    '<pre style="width: 22ch; padding: 3em 2em 8em; background: ivory">' +
      'CITY COURIERS\n\nDelivery x 3     37.50\n\nTOTAL            37.50</pre>',
  )
  const photo = await receiptPage.locator('pre').screenshot()
  await receiptPage.close()
  return photo
}

async function fillExpenseWithReceipts(phone: Phone, receiptCount: number): Promise<void> {
  const buffer = await createReceiptPhoto(phone.page)
  await phone.fillExpense(
    Array(receiptCount).fill({ name: 'receipt.png', mimeType: 'image/png', buffer }),
  )
  await phone.getButton(`Receipt ${receiptCount}, not uploaded yet`).locator('img').waitFor()
}

/** Scrolls to the receipts after each change of viewport or text size. */
async function captureReceipts(page: Page, stateName: string): Promise<void> {
  await page.getByText('Receipts', { exact: true }).evaluate((label) => {
    new ResizeObserver(() => label.scrollIntoView()).observe(label.parentElement ?? label)
  })
  await captureScreen(page, stateName)
}

async function openSplit(phone: Phone): Promise<void> {
  await phone.tapButton('More actions')
  await phone.tapButton('Split')
}

test.beforeEach(({ phone, user }) => phone.signIn(user))

test('editor recovery', async ({ phone, page, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.fillTimeEntry({ hours: '0.23' })
  await phone.tapButton(/^Activity/)
  await phone.tapButton(/A107/)
  await phone.goOffline()
  await phone.launchApp()
  await phone.getText('This screen closed before you saved').waitFor()
  await captureScreen(page, 'time-restored')

  const restoreStorage = await page.evaluateHandle(() => {
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = () => {
      throw new Error('Storage is full')
    }
    return () => Object.assign(Storage.prototype, { setItem })
  })
  await disableToastTimeout(page)
  await phone.tapButton('Save draft')
  await captureScreen(page, 'time-save-failed')
  await restoreStorage.evaluate((restore) => void restore())

  await phone.tapButton('Release')
  await phone.tapButton(/^Series B Financing, .*Queued/)
  await captureScreen(page, 'time-queued')
})

test('day limit and split errors', async ({ phone, page }) => {
  await phone.fillTimeEntry({ hours: '13' })
  await phone.tapButton('Save draft')
  await phone.fillTimeEntry({ hours: '12', narrative: 'Draft the closing checklist' })
  await phone.getField('Narrative').blur()
  await captureScreen(page, 'time-day-limit')
  await phone.tapButton('See that day')
  await captureScreen(page, 'time-day-entries')
  await phone.tapButton('Close')

  await phone.getField('Hours').fill('2')
  await openSplit(phone)
  await phone.tapButton('Add another entry')
  await phone.getField('Hours').last().fill('5')
  await phone.getButton('Add another entry').focus()
  await captureScreen(page, 'split-errors')
})

test('partly saved split', async ({ phone, page }) => {
  await phone.fillTimeEntry({ hours: '2' })
  await openSplit(phone)
  await phone.getButton('Add another entry').waitFor()
  await page.evaluate(() => {
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = (key, value) => {
      const isNewEntry = key.includes('entry/') && localStorage.getItem(key) === null
      if (isNewEntry) throw new Error('Storage is full')
      setItem.call(localStorage, key, value)
    }
  })
  await disableToastTimeout(page)

  await phone.tapButton('Split into 2 drafts')
  await phone.getButton('Retry').waitFor()
  await captureScreen(page, 'split-partly-saved')
})

test('edited split', async ({ phone, page }) => {
  await phone.fillTimeEntry({ hours: '2' })
  await openSplit(phone)
  await phone.getButton('Add another entry').waitFor()
  await phone.getField('Hours').last().fill('7m')
  await phone.getField('Hours').last().blur()
  await phone.getText('Total after rounding (was').waitFor()
  await captureScreen(page, 'split-rounded-total')

  await phone.tapButton('Back')
  await phone.getText('Discard this split?').waitFor()
  await captureScreen(page, 'split-discard')
  await phone.tapButton('Keep editing')

  await disableToastTimeout(page)
  await phone.tapButton('Split into 2 drafts')
  await phone.getText('Saved as 2 drafts').waitFor()
  await captureScreen(page, 'split-saved')
})

test('split of an unknown entry', async ({ phone, page }) => {
  await phone.launchApp('/split/unknown')
  await phone.getText('Only a draft with hours can be split').waitFor()
  await captureScreen(page, 'split-unavailable')
})

test('split of an entry with a conflict', async ({ phone, page, secondPhone, user }) => {
  await phone.fillTimeEntry()
  await Promise.all([page.waitForResponse('**/entries/push'), phone.tapButton('Save draft')])
  await phone.tapButton(/^Series B Financing, 0\.5 h/)
  await phone.getField('Hours').fill('0.6')
  await secondPhone.signIn(user)
  await secondPhone.tapButton(/^Series B Financing, 0\.5 h/)
  await secondPhone.getField('Hours').fill('0.8')
  await secondPhone.tapButton('Save draft')
  await phone.getButton('Load latest').waitFor()

  await openSplit(phone)
  await phone.getText('Go back and compare them').waitFor()
  await captureScreen(page, 'split-conflict')
})

test('split of an entry whose hours change after confirmation', async ({
  phone,
  page,
  secondPhone,
  user,
}) => {
  await phone.fillTimeEntry({ hours: '2' })
  await Promise.all([page.waitForResponse('**/entries/push'), openSplit(phone)])
  // The split waits for this read of its journal, so a pull can change the entry before the first write.
  await page.evaluate(() => {
    const { getItem } = Storage.prototype
    function deferJournalRead(key: string): unknown {
      if (!key.endsWith('pending-split')) return getItem.call(localStorage, key)
      Storage.prototype.getItem = getItem
      return new Promise((resolve) => addEventListener('resolve-journal-read', () => resolve(null)))
    }
    Object.assign(Storage.prototype, { getItem: deferJournalRead })
  })
  await phone.tapButton('Split into 2 drafts')
  await secondPhone.signIn(user)
  await secondPhone.tapButton(/^Series B Financing, 2\.0 h/)
  await secondPhone.getField('Hours').fill('3')
  await secondPhone.tapButton('Save draft')
  await page.waitForFunction(() =>
    Object.values(localStorage).join().includes('"durationMinutes":180'),
  )

  await disableToastTimeout(page)
  await page.evaluate(() => dispatchEvent(new Event('resolve-journal-read')))
  await phone.getText('The draft has changed').waitFor()
  await captureScreen(page, 'split-stale')
})

test.describe('in a firm of its own', () => {
  test.use({
    user: async ({ server }, provideFixture) => {
      const firm = await createTestFirm(server.database)
      await provideFixture(await createTestUser(server.database, firm.id))
    },
  })

  test('split of a rejected entry before the lock date', async ({ phone, page, server, user }) => {
    await phone.fillTimeEntry({ matterName: 'Harbour Lease Dispute' })
    await phone.tapButton('Release')
    await phone.tapButton(/^Harbour Lease Dispute, .*Released/)
    await page.waitForURL('**/time/*')
    const entryId = new URL(page.url()).pathname.replace('/time/', '')
    await rejectEntry(server.database, user.id, entryId, 'Bill each task separately')
    await server.database.query('UPDATE firms SET lock_date = $2 WHERE id = $1', [
      user.firmId,
      addDaysToWorkDate(toWorkDate(new Date()), 1),
    ])

    await phone.launchApp(`/split/${entryId}`)
    await phone.getText('Billing is closed for this date').waitFor()
    await captureScreen(page, 'split-date-locked')
  })
})

test('entry changed on another phone', async ({ phone, page, secondPhone, user }) => {
  await phone.fillTimeEntry()
  await Promise.all([page.waitForResponse('**/entries/push'), phone.tapButton('Save draft')])
  await phone.tapButton(/^Series B Financing, 0\.5 h/)
  await phone.getField('Hours').fill('0.6')
  await phone.getField('Hours').blur()
  await secondPhone.signIn(user)

  await secondPhone.tapButton(/^Series B Financing, 0\.5 h/)
  await secondPhone.getField('Hours').fill('0.8')
  await secondPhone.tapButton('Save draft')
  await phone.getButton('Load latest').waitFor()
  await captureScreen(page, 'time-changed-elsewhere')

  await secondPhone.tapButton(/^Series B Financing, 0\.8 h/)
  await secondPhone.tapButton('Delete')
  await phone.getButton('Save as new draft').waitFor()
  await captureScreen(page, 'time-deleted-elsewhere')
})

test('attached receipt', async ({ phone, page }) => {
  await fillExpenseWithReceipts(phone, 1)
  await captureScreen(page, 'expense-receipt')
  await phone.tapButton(/^Receipt 1/)
  await captureScreen(page, 'receipt-viewer')
})

test('lost receipt photo', async ({ phone, page }) => {
  await fillExpenseWithReceipts(phone, 1)
  // A kill while the photo is scaled leaves an empty value.
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.includes('receipt/'))
        localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage[key]), value: '' }))
    }
  })

  await phone.launchApp()
  await phone.tapButton('Receipt 1, not accepted')
  await captureScreen(page, 'receipt-viewer-unreadable')
})

test('receipt limit and denied camera', async ({ phone, page }) => {
  await fillExpenseWithReceipts(phone, 10)
  await captureReceipts(page, 'expense-receipt-limit')

  await phone.tapButton(/^Receipt 10/)
  await phone.tapButton('Remove receipt')
  await page.evaluate(() => localStorage.setItem('dev.camera-denied', 'true'))
  await phone.tapButton('Take photo')
  await phone.getButton('Phone settings').waitFor()
  await phone.getButton('Undo').waitFor({ state: 'hidden' })
  await captureReceipts(page, 'expense-camera-denied')
})

test('refused receipt', async ({ phone, page, expectedErrors }) => {
  expectedErrors.push(/^413 /)
  await page.route('**/receipts/*', (route) =>
    route.fulfill({ status: 413, json: { reason: 'too_large', message: '' } }),
  )
  await fillExpenseWithReceipts(phone, 2)
  await phone.tapButton('Release')

  await phone.tapButton(/^Series B Financing, .*Draft/)
  await captureScreen(page, 'expense-refused')
  await captureReceipts(page, 'expense-receipt-refused')
  await phone.tapButton('Receipt 1, not accepted')
  await captureScreen(page, 'receipt-viewer-refused')
})

test('receipts without a connection', async ({ phone, page, expectedErrors }) => {
  expectedErrors.push(OFFLINE_ERROR)
  await fillExpenseWithReceipts(phone, 1)
  await phone.goOffline()
  await phone.tapButton('Release')
  await phone.tapButton(/^Series B Financing, .*Queued/)
  await captureScreen(page, 'expense-queued')

  await phone.goOnline()
  await phone.getText('This entry has gone to billing').waitFor()
  await page.waitForFunction(() => !Object.keys(localStorage).join().includes('receipt/'))
  await phone.goOffline()
  await phone.launchApp()
  await phone.tapButton(/^Series B Financing, .*Released/)
  await phone.tapButton('Receipt 1')
  await phone.getButton('Retry').waitFor()
  await captureScreen(page, 'receipt-viewer-failed')
})
