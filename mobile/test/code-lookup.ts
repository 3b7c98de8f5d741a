import type { CodePage } from '@tenths/api-client'
import type { CodeLookup } from '@/features/codes/code-lookup'
import {
  buildActivityCode,
  buildClient,
  buildExpenseCode,
  buildMatter,
  buildTask,
} from './builders'

/** A lookup over plain lists. An omitted list holds its builder's default row. */
export function createCodeLookup({
  clients = [buildClient()],
  matters = [buildMatter()],
  tasks = [buildTask()],
  activityCodes = [buildActivityCode()],
  expenseCodes = [buildExpenseCode()],
}: Partial<CodePage> = {}): CodeLookup {
  return {
    getClient: (id) => clients.find((row) => row.id === id),
    getMatter: (id) => matters.find((row) => row.id === id),
    getTask: (id) => tasks.find((row) => row.id === id),
    getActivityCode: (id) => activityCodes.find((row) => row.id === id),
    getExpenseCode: (id) => expenseCodes.find((row) => row.id === id),
  }
}
