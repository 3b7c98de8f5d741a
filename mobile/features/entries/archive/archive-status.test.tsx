import { act, screen } from '@testing-library/react-native'
import { http, HttpResponse } from 'msw'
import { RefreshControl } from 'react-native'
import { pressButton, pressButtons } from '@/test/app-actions'
import { buildServerTimeEntry } from '@/test/builders'
import { getButton } from '@/test/queries'
import { httpServer, renderApp } from '@/test/render-app'

const ARCHIVED_ROW_NAME = /Released.*Negotiate the original lease$/
const OPTIONS = {
  url: '/entries?from=2025-03-01&to=2025-03-31',
  entries: [
    buildServerTimeEntry({
      date: '2025-03-03',
      status: 'released',
      narrative: 'Negotiate the original lease',
    }),
  ],
}

/** Leaves the change feed, which has no `from` parameter, to the default handler. */
function overrideRangeResponse(createResponse: () => Response | Promise<Response>) {
  httpServer.use(
    http.get('*/entries', ({ request }) =>
      new URL(request.url).searchParams.has('from') ? createResponse() : undefined,
    ),
  )
}

describe('a range older than 13 months', () => {
  it('is fetched from the server', async () => {
    await renderApp(OPTIONS)

    expect(screen.getByRole('heading', { name: /^Monday,? 3 March 2025$/ })).toBeOnTheScreen()
    expect(getButton(ARCHIVED_ROW_NAME)).toBeOnTheScreen()
  })

  it('opens a fetched entry in the editor', async () => {
    const app = await renderApp(OPTIONS)

    await app.user.press(getButton(ARCHIVED_ROW_NAME))

    expect(screen.getByLabelText('Narrative')).toHaveDisplayValue('Negotiate the original lease')
  })

  it('opens the menu of a fetched entry', async () => {
    const app = await renderApp(OPTIONS)

    await pressButton(app, 'Actions for Harbour Lease Dispute')

    expect(getButton('Duplicate')).toBeOnTheScreen()
  })

  it('omits a fetched entry that became a draft and was deleted', async () => {
    const app = await renderApp(OPTIONS)
    app.server.putEntries(OPTIONS.entries.map((entry) => ({ ...entry, status: 'draft' })))
    await app.returnToForeground()

    await pressButtons(app, 'Actions for Harbour Lease Dispute', 'Delete')

    expect(screen.getByText('No entries on these dates.')).toBeOnTheScreen()
  })

  it('does not replace an open draft that is deleted elsewhere with its fetched copy', async () => {
    const app = await renderApp(OPTIONS)
    const drafts = OPTIONS.entries.map((entry) => ({ ...entry, status: 'draft' as const }))
    app.server.putEntries(drafts)
    await app.returnToForeground()
    await pressButton(app, /Draft.*Negotiate the original lease$/)

    app.server.putEntries(drafts.map((draft) => ({ ...draft, isDeleted: true })))
    await app.returnToForeground()

    expect(screen.getByText('Entry not found')).toBeOnTheScreen()
  })

  it('shows a skeleton while it loads', async () => {
    await renderApp({
      ...OPTIONS,
      prepareServices: () => overrideRangeResponse(() => new Promise(() => {})),
    })

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
  })

  it('says that it needs a connection', async () => {
    await renderApp({ ...OPTIONS, isOnline: false })

    expect(
      screen.getByRole('heading', { name: 'Older entries need a connection' }),
    ).toBeOnTheScreen()
  })

  it('loads on Retry after a refusal', async () => {
    const createResponse = jest
      .fn()
      .mockReturnValueOnce(
        HttpResponse.json({ reason: 'forbidden', message: 'refused' }, { status: 403 }),
      )
    const app = await renderApp({
      ...OPTIONS,
      prepareServices: () => overrideRangeResponse(createResponse),
    })

    await pressButton(app, 'Retry')

    expect(getButton(ARCHIVED_ROW_NAME)).toBeOnTheScreen()
  })

  it('loads on pull to refresh after a reconnection', async () => {
    const app = await renderApp({ ...OPTIONS, isOnline: false })
    await app.goOnline()

    act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh())
    await app.waitForIdle()

    expect(getButton(ARCHIVED_ROW_NAME)).toBeOnTheScreen()
  })

  it('shows no count of released entries while some are missing', async () => {
    await renderApp({
      url: '/entries?range=allDates',
      entries: [...OPTIONS.entries, buildServerTimeEntry({ status: 'released' })],
      isOnline: false,
    })

    expect(screen.getByLabelText('Released')).toBeOnTheScreen()
  })

  describe('with stored entries, offline', () => {
    const options = {
      url: '/entries?range=allDates',
      entries: [...OPTIONS.entries, buildServerTimeEntry()],
      isOnline: false,
    }

    it('totals the stored entries', async () => {
      await renderApp(options)
      expect(screen.getByLabelText('Billable, 1.0 h')).toBeOnTheScreen()
    })

    it('says what the totals omit', async () => {
      await renderApp(options)
      expect(
        screen.getByText('Entries older than 13 months need a connection and aren’t included.'),
      ).toBeOnTheScreen()
    })
  })
})
