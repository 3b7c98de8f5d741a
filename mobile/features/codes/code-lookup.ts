import type { ActivityCode, Client, ExpenseCode, Matter, Task } from '@tenths/api-client'

/** Resolves code ids, open or closed. A null or unknown id gives `undefined`. */
export interface CodeLookup {
  getClient(id: string | null): Client | undefined
  getMatter(id: string | null): Matter | undefined
  getTask(id: string | null): Task | undefined
  getActivityCode(id: string | null): ActivityCode | undefined
  getExpenseCode(id: string | null): ExpenseCode | undefined
}
