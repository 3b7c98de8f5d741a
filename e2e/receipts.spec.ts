import type { Page } from '@playwright/test'
import type { Pool } from 'pg'
import { setClockToStartOfDay } from './support/clock'
import { expect, test } from './support/fixtures'
import { OFFLINE_ERROR } from './support/phone'

const JPEG_FILE = { name: 'receipt.jpg', mimeType: 'image/jpeg' }

/** Returns a JPEG of random noise, which compresses worse than any real photo. */
async function createPhoto(page: Page, size: { width: number; height: number }): Promise<Buffer> {
  const dataUri = await page.evaluate(({ width, height }) => {
    const pixels = new ImageData(width, height)
    for (let index = 0; index < pixels.data.length; index += 1) {
      pixels.data[index] = Math.random() * 256
    }
    const canvas = Object.assign(document.createElement('canvas'), { width, height })
    canvas.getContext('2d')?.putImageData(pixels, 0, 0)
    return canvas.toDataURL('image/jpeg')
  }, size)
  return Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64')
}

async function listReleasedReceiptSizes(database: Pool, userId: string): Promise<number[]> {
  const { rows } = await database.query<{ sizeBytes: number }>(
    `SELECT receipts.size_bytes::integer AS "sizeBytes"
     FROM entries JOIN receipts ON receipts.is_stored AND entries.receipt_ids ? receipts.id::text
     WHERE entries.user_id = $1 AND entries.status = 'released'`,
    [userId],
  )
  return rows.map((row) => row.sizeBytes)
}

test.beforeEach(async ({ context, phone, user }) => {
  await setClockToStartOfDay(context)
  await phone.signIn(user)
})

test('a receipt attached offline survives a restart and is released with its expense', async ({
  phone,
  page,
  user,
  server,
  expectedErrors,
}) => {
  expectedErrors.push(OFFLINE_ERROR)
  await phone.goOffline()
  await phone.fillExpense([
    { ...JPEG_FILE, buffer: await createPhoto(page, { width: 300, height: 400 }) },
  ])
  // The thumbnail has an image only once the scaled photo is stored.
  await phone
    .getButton(/^Receipt 1/)
    .locator('img')
    .waitFor({ state: 'attached' })
  await phone.tapButton('Release')
  await expect(phone.getButton(/^Series B Financing, .*Queued/)).toBeVisible()

  await phone.launchApp()
  await expect(phone.getButton(/^Series B Financing, .*Queued/)).toBeVisible()
  await phone.goOnline()

  await phone.tapButton(/^Series B Financing, .*Released/)
  await phone.tapButton('Receipt 1')
  await expect(page.getByRole('img', { name: 'Receipt' }).first()).toBeVisible()
  expect(await listReleasedReceiptSizes(server.database, user.id)).toHaveLength(1)
})

test('a 12-megapixel photo is stored in less than 1 MB', async ({ phone, page, user, server }) => {
  const photo = await createPhoto(page, { width: 3000, height: 4000 })
  expect(photo.length).toBeGreaterThan(5_000_000)
  await phone.fillExpense([{ ...JPEG_FILE, buffer: photo }])

  await phone.tapButton('Release')

  await expect(phone.getButton(/^Series B Financing, .*Released/)).toBeVisible()
  const [sizeBytes] = await listReleasedReceiptSizes(server.database, user.id)
  expect(sizeBytes).toBeLessThan(1_000_000)
})
