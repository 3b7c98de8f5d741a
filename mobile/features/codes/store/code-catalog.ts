import type { ActivityCode, CodePage, ExpenseCode, Task } from '@tenths/api-client'
import { compareText } from '@/lib/compare-text'
import type { KeyValueStorage } from '@/lib/key-value-storage'
import type { CodeLookup } from '../code-lookup'
import { searchClients } from '../search/search-clients'
import { createSearchIndex, indexClient, indexMatter } from '../search/search-index'
import { searchMatters, type MatterFilter } from '../search/search-matters'
import type { SearchResults } from '../search/search-results'
import { createCodeList } from './code-list'
import {
  clientSchema,
  expenseCodeSchema,
  labelledCodeSchema,
  matterSchema,
  type Checkpoint,
} from './code-schemas'

export interface CodeQueries extends CodeLookup {
  /** The three short lists are in code order and include closed codes. */
  tasks: readonly Task[]
  activityCodes: readonly ActivityCode[]
  expenseCodes: readonly ExpenseCode[]
  searchClients(query: string, clientIds?: readonly string[]): SearchResults
  searchMatters(query: string, filter?: MatterFilter): SearchResults
}

/** The five code lists and the search index over them. */
export interface CodeCatalog {
  /** Resolves to false if a chunk is missing or unreadable. */
  loadChunks(chunkCounts: Checkpoint['chunkCounts']): Promise<boolean>
  savePage(page: CodePage): Promise<void>
  countRows(): number
  countChunks(): Checkpoint['chunkCounts']
  buildQueries(): CodeQueries
}

function sortByCode<Row extends { code: string }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => compareText(first.code, second.code))
}

export function createCodeCatalog(storage: KeyValueStorage, signal: AbortSignal): CodeCatalog {
  const searchIndex = createSearchIndex()
  const options = { storage, signal }
  const clients = createCodeList({
    ...options,
    name: 'clients',
    rowSchema: clientSchema,
    onRow: (client) => indexClient(searchIndex, client),
  })
  const matters = createCodeList({
    ...options,
    name: 'matters',
    rowSchema: matterSchema,
    onRow: (matter) => indexMatter(searchIndex, matter),
  })
  const tasks = createCodeList({ ...options, name: 'tasks', rowSchema: labelledCodeSchema })
  const activities = createCodeList({
    ...options,
    name: 'activities',
    rowSchema: labelledCodeSchema,
  })
  const expenses = createCodeList({ ...options, name: 'expenses', rowSchema: expenseCodeSchema })
  const lists = [tasks, activities, expenses, clients, matters]

  return {
    async loadChunks(chunkCounts) {
      const results: boolean[] = []
      for (const list of lists) results.push(await list.loadChunks(chunkCounts[list.name] ?? 0))
      return results.every(Boolean)
    },
    async savePage(page) {
      await tasks.saveRows(page.tasks)
      await activities.saveRows(page.activityCodes)
      await expenses.saveRows(page.expenseCodes)
      await clients.saveRows(page.clients)
      await matters.saveRows(page.matters)
    },
    countRows: () => lists.reduce((rowCount, list) => rowCount + list.countRows(), 0),
    countChunks: () => Object.fromEntries(lists.map((list) => [list.name, list.countChunks()])),
    buildQueries: () => ({
      getClient: clients.getRow,
      getMatter: matters.getRow,
      getTask: tasks.getRow,
      getActivityCode: activities.getRow,
      getExpenseCode: expenses.getRow,
      tasks: sortByCode(tasks.listRows()),
      activityCodes: sortByCode(activities.listRows()),
      expenseCodes: sortByCode(expenses.listRows()),
      searchClients: (query, clientIds) => searchClients(searchIndex, query, clientIds),
      searchMatters: (query, filter) => searchMatters(searchIndex, query, filter),
    }),
  }
}
