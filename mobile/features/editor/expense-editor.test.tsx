import { screen } from '@testing-library/react-native'
import { pressButtons } from '@/test/app-actions'
import {
  buildClient,
  buildExpenseCode,
  buildGuidelines,
  buildServerExpenseEntry,
} from '@/test/builders'
import { commitFieldText, openEntry } from '@/test/editor-driver'
import { renderApp } from '@/test/render-app'

it('shows the amount while the quantity and rate are typed', async () => {
  await renderApp({ url: '/expense/new' })

  await commitFieldText('Quantity', '7')
  await commitFieldText('Unit rate', '0,655')

  expect(screen.getByLabelText('Amount, 7 × $0.655, $4.59')).toBeOnTheScreen()
})

it('releases an expense whose code requires no quantity', async () => {
  const expenseCodes = [
    buildExpenseCode({ code: 'E112', label: 'Court fees', requiresQuantity: false }),
  ]
  const app = await renderApp({ url: '/expense/new', codes: { expenseCodes } })

  await pressButtons(app, 'Expense code', /Court fees/, 'Matter', /^Harbour Lease Dispute/)
  await commitFieldText('Amount', '405')
  await commitFieldText('Description', 'Filing fee for the complaint')
  await pressButtons(app, 'Release')

  expect(app.server.getEntries()).toMatchObject([
    { status: 'released', quantity: '1', amount: '405.00' },
  ])
})

it('hides the quantity of a code that requires no quantity', async () => {
  const expenseCodes = [buildExpenseCode({ requiresQuantity: false })]

  await openEntry(buildServerExpenseEntry({ quantity: '1' }), { codes: { expenseCodes } })

  expect(screen.queryByLabelText('Quantity')).not.toBeOnTheScreen()
})

it.each([
  ['Enter the unit rate.', true],
  ['Enter the amount.', false],
])('shows %j if requiresQuantity is %s', async (expectedMessage, requiresQuantity) => {
  const expenseCodes = [buildExpenseCode({ requiresQuantity })]
  const entry = buildServerExpenseEntry({ quantity: '1', unitRate: null })
  const app = await openEntry(entry, { codes: { expenseCodes } })

  await pressButtons(app, 'Release')

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

it('shows the client’s cap while the rate is typed', async () => {
  const guidelines = buildGuidelines({ unitRateCaps: { 'expense-code-1': '20' } })
  await openEntry(buildServerExpenseEntry(), { codes: { clients: [buildClient({ guidelines })] } })

  await commitFieldText('Unit rate', '25')

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This client pays a unit rate of $20.00 at most.',
  )
})

it('keeps the receipts of an edited expense', async () => {
  const app = await openEntry(buildServerExpenseEntry({ receiptIds: ['receipt-1'] }))

  await commitFieldText('Quantity', '4')
  await pressButtons(app, 'Save draft')

  expect(app.server.getEntries()).toMatchObject([{ quantity: '4', receiptIds: ['receipt-1'] }])
})

it('keeps the date, client and matter after each Save and new', async () => {
  const app = await openEntry(buildServerExpenseEntry({ date: '2027-01-20', description: 'Taxi' }))

  await pressButtons(app, 'More actions', 'Save and new')
  await commitFieldText('Description', 'Hotel')
  await pressButtons(app, 'More actions', 'Save and new', 'Save draft')

  const sharedFields = { date: '2027-01-20', clientId: 'client-1', matterId: 'matter-1' }
  expect(app.server.getEntries()).toMatchObject([
    { ...sharedFields, description: 'Taxi' },
    { ...sharedFields, description: 'Hotel' },
    { ...sharedFields, description: '' },
  ])
})
