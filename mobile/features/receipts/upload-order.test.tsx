import { http, HttpResponse } from 'msw'
import { getUserData } from '@/dev/api/mock-state'
import { pressButtons } from '@/test/editor-driver'
import { openExpense } from '@/test/receipt-driver'
import { httpServer } from '@/test/render-app'

function failEveryUploadOfFirstReceipt(): void {
  let failingUrl: string | undefined
  httpServer.use(
    http.put('*/receipts/:id', ({ request }) => {
      failingUrl ??= request.url
      return request.url === failingUrl ? HttpResponse.html('Blocked', { status: 403 }) : undefined
    }),
  )
}

it('uploads the next receipt when one upload keeps failing', async () => {
  const app = await openExpense()
  failEveryUploadOfFirstReceipt()
  await pressButtons(app, 'Take photo', 'Take photo', 'Save draft')

  await app.returnToForeground()

  expect(getUserData(app.server.state).receipts.size).toBe(1)
})
