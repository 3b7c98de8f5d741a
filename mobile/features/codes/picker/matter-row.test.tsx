import { pressButtons } from '@/test/app-actions'
import { getButton } from '@/test/queries'
import { renderApp } from '@/test/render-app'

test.each(['Pin Harbour Lease Dispute', 'Start timer: Harbour Lease Dispute'])(
  'the accessibility hint of "%s" is the matter number and client',
  async (buttonName) => {
    const app = await renderApp({ url: '/time/new' })

    await pressButtons(app, 'Matter')

    expect(getButton(buttonName)).toHaveProp('accessibilityHint', '10234-0017 · Alder Logistics')
  },
)
