import type { ExpenseEntryInput } from '@tenths/api-client'
import { screen } from '@testing-library/react-native'
import { buildServerExpenseEntry } from '@/test/builders'
import { renderApp, type RenderAppOptions } from '@/test/render-app'

const EXPENSE = buildServerExpenseEntry()

/** Opens the conflict between the offline `phoneChange` of an expense and `serverChange`. */
function renderExpenseConflict(
  phoneChange: Partial<ExpenseEntryInput>,
  serverChange: Partial<ExpenseEntryInput>,
  options: RenderAppOptions = {},
) {
  return renderApp({
    ...options,
    url: `/conflict/${EXPENSE.id}`,
    entries: [EXPENSE],
    async prepareAccount({ entryStore, syncEngine }, server) {
      const entry = { ...EXPENSE, ...phoneChange }
      await entryStore.saveEntry({ entry, labels: EXPENSE.labels, baseVersion: 1 })
      server.putEntries([{ ...EXPENSE, ...serverChange }])
      await syncEngine.requestSync()
    },
  })
}

test('versions with one different receipt each are marked as different', async () => {
  await renderExpenseConflict({ receiptIds: ['receipt-1'] }, { receiptIds: ['receipt-2'] })

  expect(screen.getByRole('radio', { name: /On this phone/ })).toHaveTextContent(
    /ReceiptsDifferent1/,
  )
})

test('versions with the same receipts do not list them', async () => {
  await renderExpenseConflict(
    { receiptIds: ['receipt-1'], description: 'Courier' },
    { receiptIds: ['receipt-1'] },
  )

  expect(screen.getByRole('radio', { name: /On this phone/ })).not.toHaveTextContent(/Receipts/)
})

test('a quantity has the decimal separator of the locale', async () => {
  const locale = { languageTag: 'de-DE', decimalSeparator: ',', weekStartsOn: 1 } as const

  await renderExpenseConflict({ quantity: '1.25' }, { quantity: '2' }, { services: { locale } })

  expect(screen.getByRole('radio', { name: /On this phone/ })).toHaveTextContent(
    /QuantityDifferent1,25/,
  )
})
