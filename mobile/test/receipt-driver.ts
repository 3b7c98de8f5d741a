import type { ExpenseEntry } from '@tenths/api-client'
import { buildServerExpenseEntry } from './builders'
import { openEntry } from './editor-driver'
import type { RenderAppOptions, TestApp } from './render-app'

/** Launches the app in the editor of a releasable expense, on a server that stores receipts. */
export function openExpense(
  overrides: Partial<ExpenseEntry> = {},
  options: RenderAppOptions = {},
): Promise<TestApp> {
  return openEntry(buildServerExpenseEntry(overrides), { receiptsEnabled: true, ...options })
}

/** Resolves to the storage key of each receipt that the phone holds. */
export async function listStoredReceipts(app: TestApp): Promise<string[]> {
  return (await app.services.storage.getAllKeys()).filter((key) => key.includes('receipt/'))
}
