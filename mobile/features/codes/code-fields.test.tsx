import { screen } from '@testing-library/react-native'
import { pressButton } from '@/test/app-actions'
import {
  buildClient,
  buildExpenseCode,
  buildGuidelines,
  buildMatter,
  buildServerExpenseEntry,
  buildServerTimeEntry,
  buildTask,
} from '@/test/builders'
import { getButton } from '@/test/queries'
import { renderApp, type RenderAppOptions, type TestApp } from '@/test/render-app'
import { blockReads } from '@/test/storage-faults'

const codes = {
  clients: [
    buildClient(),
    buildClient({ id: 'client-2', number: '20871', name: 'Müller Systems' }),
  ],
  matters: [
    buildMatter(),
    buildMatter({ id: 'matter-2', clientId: 'client-2', number: '0003', name: 'Patent Appeal' }),
    buildMatter({ id: 'matter-3', number: '0009', name: 'Depot Lease', open: false }),
  ],
}

function listMatterNames() {
  return screen
    .queryAllByRole('button', { name: /, \d+-\d+ · / })
    .map((row) => (row.props.accessibilityLabel as string).split(',')[0])
}

function renderNewTimer(options: RenderAppOptions = {}) {
  return renderApp({ url: '/timer/new', codes, ...options })
}

async function selectAlder(app: TestApp) {
  await app.user.press(getButton(/^Client/))
  await app.user.press(getButton('Alder Logistics, 10234'))
}

async function searchMatters(app: TestApp, query: string) {
  await app.user.press(getButton(/^Matter/))
  await app.user.paste(screen.getByRole('searchbox'), query)
}

describe('matter search', () => {
  it('lists open matters only', async () => {
    await searchMatters(await renderNewTimer(), 'lease')

    expect(listMatterNames()).toEqual(['Harbour Lease Dispute'])
  })

  it('keeps the matches while a query ends in a stop word', async () => {
    await searchMatters(await renderNewTimer(), 'alder v')

    expect(listMatterNames()).toEqual(['Harbour Lease Dispute'])
  })

  it('underlines the match', async () => {
    await searchMatters(await renderNewTimer(), 'muller')

    expect(screen.getByText('Müller')).toHaveStyle({ textDecorationLine: 'underline' })
  })

  it('lists a recently used matter first', async () => {
    const entries = [buildServerTimeEntry({ clientId: 'client-2', matterId: 'matter-2' })]

    await searchMatters(await renderNewTimer({ entries }), '')

    expect(listMatterNames()).toEqual(['Patent Appeal', 'Harbour Lease Dispute'])
  })

  it('lists a recently used matter first among those of a typed client number', async () => {
    const matters = [buildMatter(), buildMatter({ id: 'matter-2', number: '0021', name: 'Depot' })]
    const entries = [buildServerTimeEntry({ matterId: 'matter-2' })]

    await searchMatters(await renderNewTimer({ entries, codes: { matters } }), '10234')

    expect(listMatterNames()).toEqual(['Depot', 'Harbour Lease Dispute'])
  })

  it('says that codes are loading instead of reporting no match', async () => {
    const app = await renderNewTimer({
      prepareServices: ({ storage }) => blockReads(storage, /codes\/matters\//),
    })

    await searchMatters(app, 'patent')

    expect(screen.getByText('Loading your firm’s codes…')).toBeOnTheScreen()
    expect(screen.queryByText('No matching open matters')).toBeNull()
  })

  it('says what to try when nothing matches', async () => {
    await searchMatters(await renderNewTimer(), 'zzzz')

    expect(
      screen.getByText('Check the spelling, or try the client’s name or the matter number.'),
    ).toBeOnTheScreen()
  })

  it('does not list a matter of another client', async () => {
    const app = await renderNewTimer()
    await selectAlder(app)

    await searchMatters(app, 'patent')

    expect(screen.getByText('No matching open matters')).toBeOnTheScreen()
  })

  it('searches every client once the client chip is removed', async () => {
    const app = await renderNewTimer()
    await selectAlder(app)
    await searchMatters(app, 'patent')

    await app.user.press(getButton('Remove filter: Alder Logistics'))

    expect(listMatterNames()).toEqual(['Patent Appeal'])
  })

  it('stores a pin in the user’s preferences', async () => {
    const app = await renderNewTimer()
    await searchMatters(app, 'patent')

    await app.user.press(getButton('Pin Patent Appeal'))
    await app.relaunch()

    expect(getButton('Start timer: Patent Appeal')).toBeOnTheScreen()
  })

  it('keeps a row at its position when it is pinned', async () => {
    const app = await renderNewTimer()
    await searchMatters(app, '')

    await app.user.press(getButton('Pin Patent Appeal'))

    expect(listMatterNames()).toEqual(['Harbour Lease Dispute', 'Patent Appeal'])
    expect(screen.queryByText('Pinned')).toBeNull()
  })

  describe('offline with an unreadable chunk', () => {
    const options: RenderAppOptions = {
      isOnline: false,
      prepareAccount: (account) => account.storage.setItem('codes/matters/0', 'unreadable'),
    }

    it('says that codes are missing', async () => {
      await searchMatters(await renderNewTimer(options), 'patent')

      expect(screen.getByText(/codes aren’t on this phone yet/)).toBeOnTheScreen()
    })

    it('downloads the codes on Retry after a reconnection', async () => {
      const app = await renderNewTimer(options)
      await searchMatters(app, 'patent')

      app.server.state.isOffline = false
      await pressButton(app, 'Retry')

      expect(listMatterNames()).toEqual(['Patent Appeal'])
    })
  })
})

describe('matter field in an editor', () => {
  it('starts a timer from the play button and confirms it', async () => {
    const app = await renderApp({ url: '/time/new', codes })
    await searchMatters(app, 'patent')

    await app.user.press(getButton('Start timer: Patent Appeal'))

    expect(await screen.findByText('Timer running: Patent Appeal')).toBeOnTheScreen()
  })
})

describe('client field', () => {
  it('lists a recently used client first', async () => {
    const entries = [buildServerTimeEntry({ clientId: 'client-2', matterId: 'matter-2' })]
    const app = await renderNewTimer({ entries })

    await app.user.press(getButton(/^Client/))

    const rows = screen.getAllByRole('button', { name: /, \d{5}$/ })
    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Müller Systems, 20871',
      'Alder Logistics, 10234',
    ])
  })

  it('clears the matter of the previous client', async () => {
    const app = await renderNewTimer()
    await searchMatters(app, 'patent')
    await app.user.press(getButton(/^Patent Appeal/))

    await selectAlder(app)

    expect(getButton('Matter')).toHaveTextContent(/Choose/)
  })
})

describe('task field', () => {
  it('explains missing tasks while offline', async () => {
    const app = await renderApp({
      url: '/time/new',
      isOnline: false,
      prepareAccount: (account) => account.storage.setItem('codes/tasks/0', 'unreadable'),
    })

    await app.user.press(getButton(/^Task/))

    expect(screen.getByText(/codes aren’t on this phone yet/)).toBeOnTheScreen()
  })

  it('offers only the open tasks that the matter allows', async () => {
    const entry = buildServerTimeEntry()
    const app = await renderApp({
      url: `/time/${entry.id}`,
      entries: [entry],
      codes: {
        matters: [buildMatter({ allowedTaskIds: ['task-1', 'closed-task'] })],
        tasks: [
          buildTask(),
          buildTask({ id: 'closed-task', code: 'L110', open: false }),
          buildTask({ id: 'other-task', code: 'L120' }),
        ],
      },
    })

    await app.user.press(getButton(/^Task/))

    expect(getButton(/^L\d{3}/)).toHaveTextContent('L330 Depositions')
  })
})

describe('expense code field', () => {
  it('does not offer a code that the client prohibits', async () => {
    const expense = buildServerExpenseEntry({ expenseCodeId: null })
    const guidelines = buildGuidelines({ prohibitedExpenseCodeIds: ['meals'] })
    const app = await renderApp({
      url: `/expense/${expense.id}`,
      entries: [expense],
      codes: {
        clients: [buildClient({ guidelines })],
        expenseCodes: [buildExpenseCode(), buildExpenseCode({ id: 'meals', code: 'E111' })],
      },
    })

    await app.user.press(getButton(/^Expense code/))

    expect(getButton(/^E\d{3}/)).toHaveTextContent('E107 Delivery')
  })
})
