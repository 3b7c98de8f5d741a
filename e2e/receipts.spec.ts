import type { Page } from '@playwright/test'
import { expect, test } from './support/fixtures'
import { OFFLINE_ERROR } from './support/phone'

/** Returns a 12-megapixel JPEG of random noise, which compresses worse than any real photo. */
async function createLargePhoto(page: Page): Promise<Buffer> {
  const dataUri = await page.evaluate(() => {
    const pixels = new ImageData(3000, 4000)
    for (let index = 0; index < pixels.data.length; index += 1) {
      pixels.data[index] = Math.random() * 256
    }
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 })
    canvas.getContext('2d')?.putImageData(pixels, 0, 0)
    return canvas.toDataURL('image/jpeg')
  })
  return Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64')
}

test('a receipt attached offline survives a restart and is released with its expense', async ({
  phone,
  page,
  user,
  server,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  const photo = await createLargePhoto(page)
  await phone.signIn(user)
  await phone.goOffline()
  await phone.tapButton('New expense')
  await phone.chooseMatter('Series B Financing')
  await phone.tapButton('Expense code')
  await phone.tapButton(/E107/)
  await phone.getField('Quantity').fill('3')
  await phone.getField('Unit rate').fill('12.50')
  await phone.getField('Description').fill('Courier to the court')
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    phone.tapButton('Choose photo'),
  ])
  await fileChooser.setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: photo })
  await phone.tapButton('Receipt 1, not uploaded yet')
  await page.getByRole('img', { name: 'Receipt' }).first().waitFor()
  await phone.tapButton('Close')
  await phone.tapButton('Release')
  await expect(phone.getButton(/^Series B Financing, .*Queued/)).toBeVisible()

  await phone.launchApp()
  await expect(phone.getButton(/^Series B Financing, .*Queued/)).toBeVisible()
  await phone.goOnline()

  await phone.tapButton(/^Series B Financing, .*Released/)
  await phone.tapButton('Receipt 1')
  await expect(page.getByRole('img', { name: 'Receipt' }).first()).toBeVisible()
  const { rows } = await server.database.query(
    `SELECT entries.status, receipts.size_bytes::integer AS "sizeBytes"
     FROM entries JOIN receipts ON receipts.is_stored AND entries.receipt_ids ? receipts.id::text
     WHERE entries.user_id = $1`,
    [user.id],
  )
  expect(rows).toMatchObject([{ status: 'released' }])
  expect(photo.length).toBeGreaterThan(5_000_000)
  expect(rows[0].sizeBytes).toBeLessThan(1_000_000)
})
