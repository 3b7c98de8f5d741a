import { screen } from '@testing-library/react-native'
import type { ErrorReason } from '@tenths/api-client'
import { http, HttpResponse, type HttpResponseResolver } from 'msw'
import { getUserData } from '@/dev/api/mock-state'
import { pressButtons } from '@/test/app-actions'
import { buildServerExpenseEntry, buildServerTimeEntry } from '@/test/builders'
import { listStoredReceipts, openExpense } from '@/test/receipt-driver'
import { httpServer, type TestApp } from '@/test/render-app'

/** Answers requests to `path` with `resolver`, until the returned function is called. */
function interceptRequests(path: string, resolver: HttpResponseResolver): () => void {
  let isActive = true
  httpServer.use(http.all(`*${path}`, (info) => (isActive ? resolver(info) : undefined)))
  return () => {
    isActive = false
  }
}

function failUploads(status: number, reason: ErrorReason): () => void {
  return interceptRequests('/receipts/:id', () =>
    HttpResponse.json({ reason, message: '' }, { status }),
  )
}

function failEveryUploadOfFirstReceipt(): void {
  let failingUrl: string | undefined
  httpServer.use(
    http.put('*/receipts/:id', ({ request }) => {
      failingUrl ??= request.url
      return request.url === failingUrl ? HttpResponse.html('Blocked', { status: 403 }) : undefined
    }),
  )
}

function listUploadedBytes(app: TestApp): number[][] {
  const images = [...getUserData(app.server.state).receipts.values()]
  return images.map((image) => [...new Uint8Array(image)])
}

it('releases an expense with the receipt that was attached offline before a kill', async () => {
  const app = await openExpense({}, { isOnline: false })
  await pressButtons(app, 'Take photo', 'Release')
  await app.relaunch()

  await app.goOnline()

  expect(app.server.getEntries()).toMatchObject([{ status: 'released' }])
  expect(listUploadedBytes(app)).toEqual([[0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]])
})

it.each(['Save draft', 'Release'])(
  'deletes the phone’s copy once %s has synced',
  async (button) => {
    const app = await openExpense()

    await pressButtons(app, 'Take photo', button)

    expect(listUploadedBytes(app)).toHaveLength(1)
    expect(await listStoredReceipts(app)).toEqual([])
  },
)

it('uploads nothing before the expense is saved', async () => {
  const app = await openExpense()

  await pressButtons(app, 'Take photo')

  expect(listUploadedBytes(app)).toEqual([])
})

it('defers a release until its photo has been scaled', async () => {
  const app = await openExpense()
  let finishEncoding = (_image: string): void => undefined
  app.services.photoPicker.encodeJpeg.mockReturnValue(
    new Promise((resolve) => (finishEncoding = resolve)),
  )
  await pressButtons(app, 'Take photo', 'Release')

  finishEncoding('/9j/')
  await app.waitForIdle()

  expect(app.server.getEntries()).toMatchObject([
    { status: 'released', receiptIds: [expect.any(String)] },
  ])
})

it('uploads a receipt again if the server deleted it before the release arrived', async () => {
  const app = await openExpense()
  const restorePushes = interceptRequests('/entries/push', () => HttpResponse.error())
  await pressButtons(app, 'Take photo', 'Release')
  getUserData(app.server.state).receipts.clear()
  restorePushes()

  await app.relaunch({ after: { days: 40 } })

  expect(app.server.getEntries()).toMatchObject([{ status: 'released' }])
})

it('loses no receipt that the server deleted while the app stayed open', async () => {
  const app = await openExpense()
  const restorePushes = interceptRequests('/entries/push', () => HttpResponse.error())
  await pressButtons(app, 'Take photo', 'Release')
  getUserData(app.server.state).receipts.clear()
  restorePushes()

  await app.returnToForeground()

  expect(listUploadedBytes(app)).toHaveLength(1)
})

it.each([
  [413, 'too_large', /^This receipt is too large/],
  [415, 'unsupported_media_type', /^This receipt couldn’t be read as a photo/],
  [409, 'invalid_state', /^Your firm’s system didn’t accept this receipt/],
] as const)(
  'returns the expense to draft with the reason after status %i',
  async (status, reason, expectedMessage) => {
    const app = await openExpense()
    failUploads(status, reason)

    await pressButtons(app, 'Take photo', 'Release', /^Harbour Lease Dispute, \$37\.50, Draft/)

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  },
)

it('counts the receipts that were refused for the same reason', async () => {
  const app = await openExpense()
  failUploads(413, 'too_large')

  await pressButtons(
    app,
    'Take photo',
    'Take photo',
    'Release',
    /^Harbour Lease Dispute, \$37\.50, Draft/,
  )

  expect(screen.getByText(/^2 receipts are too large/)).toBeOnTheScreen()
})

it('keeps the phone’s copy of a receipt that is refused after its draft has synced', async () => {
  const app = await openExpense()
  failUploads(503, 'unavailable')
  await pressButtons(app, 'Take photo', 'Save draft')
  failUploads(413, 'too_large')

  await app.returnToForeground()

  expect(await listStoredReceipts(app)).toHaveLength(1)
})

it('does not release an expense again while it has the refused receipt', async () => {
  const app = await openExpense()
  failUploads(413, 'too_large')
  await pressButtons(app, 'Take photo', 'Release', /^Harbour Lease Dispute, \$37\.50, Draft/)

  await pressButtons(app, 'Release')

  expect(screen.getByRole('button', { name: 'Receipt 1, not accepted' })).toBeOnTheScreen()
})

it('uploads the receipt of an expense that was deleted elsewhere and saved as a new draft', async () => {
  const expense = buildServerExpenseEntry()
  const app = await openExpense(expense)
  await pressButtons(app, 'Take photo')
  app.server.putEntries([{ ...expense, isDeleted: true }])
  await app.returnToForeground()

  await pressButtons(app, 'Save as new draft')

  expect(listUploadedBytes(app)).toHaveLength(1)
})

it('releases another entry during an upload that stalls', async () => {
  const app = await openExpense({}, { entries: [buildServerTimeEntry()] })
  interceptRequests('/receipts/:id', () => new Promise<never>(() => undefined))
  await pressButtons(app, 'Take photo', 'Release')

  await pressButtons(app, /^Harbour Lease Dispute, 1\.0 h/, 'Release')

  expect(app.server.getEntries()).toMatchObject([
    { kind: 'expense', status: 'draft' },
    { kind: 'time', status: 'released' },
  ])
})

it('uploads the next receipt when one upload keeps failing', async () => {
  const app = await openExpense()
  failEveryUploadOfFirstReceipt()
  await pressButtons(app, 'Take photo', 'Take photo', 'Save draft')

  await app.returnToForeground()

  expect(getUserData(app.server.state).receipts.size).toBe(1)
})

describe('while the object store is down', () => {
  it('shows the delayed-receipt banner instead of the offline banner', async () => {
    const app = await openExpense()
    failUploads(503, 'unavailable')

    await pressButtons(app, 'Take photo', 'Release')

    expect(screen.getByText('1 receipt hasn’t uploaded.')).toBeOnTheScreen()
    expect(screen.queryByText(/offline/i)).toBeNull()
  })

  it('syncs a draft and keeps its receipt on the phone', async () => {
    const app = await openExpense()
    failUploads(503, 'unavailable')

    await pressButtons(app, 'Take photo', 'Save draft')

    expect(app.server.getEntries()).toMatchObject([{ receiptIds: [expect.any(String)] }])
    expect(await listStoredReceipts(app)).toHaveLength(1)
  })

  it('retries until the expense is released', async () => {
    const app = await openExpense()
    const restoreUploads = failUploads(503, 'unavailable')
    await pressButtons(app, 'Take photo', 'Release')

    restoreUploads()

    expect(
      await screen.findByRole(
        'button',
        { name: /\$37\.50, Released/ },
        { timeout: 10_000, interval: 1_000 },
      ),
    ).toBeOnTheScreen()
  })

  it('counts the receipt in the sync status of Settings', async () => {
    const app = await openExpense()
    failUploads(503, 'unavailable')
    await pressButtons(app, 'Take photo', 'Save draft')

    await app.relaunch({ url: '/settings' })

    expect(screen.getByText('1 receipt not uploaded')).toBeOnTheScreen()
  })

  it('counts the receipt in the sign-out warning', async () => {
    const app = await openExpense()
    failUploads(503, 'unavailable')
    await pressButtons(app, 'Take photo', 'Save draft')
    await app.relaunch({ url: '/settings' })

    await pressButtons(app, 'Sign out')

    expect(screen.getByText('1 receipt that hasn’t uploaded')).toBeOnTheScreen()
  })
})
