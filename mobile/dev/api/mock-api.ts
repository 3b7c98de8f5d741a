import type { ActivityEvent, Entry, Session, Timer, User } from '@tenths/api-client'
import type { HttpHandler } from 'msw'
import type { Clock } from '@/lib/clock'
import { createMockHandlers, createMockSession } from './mock-handlers'
import {
  createMockState,
  getUserData,
  MOCK_USER,
  type CodeLists,
  type MockState,
} from './mock-state'

/**
 * An in-memory stand-in for the server. It serves the firm `northgate` and the unlicensed firm
 * `lapsed`. Every `user` and `userId` parameter defaults to `MOCK_USER`.
 */
export interface MockApi {
  handlers: HttpHandler[]
  state: MockState
  /** Inserts or replaces codes by id. */
  putCodes: (codes: Partial<CodeLists>) => void
  /** Inserts or replaces entries by id, and gives each the next version. */
  putEntries: (entries: Entry[], userId?: string) => void
  /** Returns the one-time code that the hosted sign-in page would issue. */
  issueSignInCode: (user?: User) => string
  createSession: (user?: User) => Session
  revokeTokens: () => void
  /** Includes tombstones. */
  getEntries: (userId?: string) => Entry[]
  getTimers: (userId?: string) => Timer[]
  getActivityEvents: () => ActivityEvent[]
}

interface MockApiOptions {
  baseUrl: string
  clock?: Clock
}

export function createMockApi({ baseUrl, clock = () => new Date() }: MockApiOptions): MockApi {
  const state = createMockState(clock)

  return {
    handlers: createMockHandlers(state, baseUrl),
    state,
    putCodes(codes) {
      state.codeVersion += 1
      state.codes = {
        clients: mergeById(state.codes.clients, codes.clients),
        matters: mergeById(state.codes.matters, codes.matters),
        tasks: mergeById(state.codes.tasks, codes.tasks),
        activityCodes: mergeById(state.codes.activityCodes, codes.activityCodes),
        expenseCodes: mergeById(state.codes.expenseCodes, codes.expenseCodes),
      }
    },
    putEntries(entries, userId) {
      const data = getUserData(state, userId)
      for (const entry of entries) {
        data.changeCounter += 1
        data.entries.set(entry.id, { ...entry, userId: data.userId, version: data.changeCounter })
      }
    },
    issueSignInCode(user = MOCK_USER) {
      state.credentialCount += 1
      const code = `code-${state.credentialCount}`
      state.usersBySignInCode.set(code, user)
      return code
    },
    createSession: (user = MOCK_USER) => createMockSession(state, user),
    revokeTokens: () => state.usersByToken.clear(),
    getEntries: (userId) => [...getUserData(state, userId).entries.values()],
    getTimers: (userId) => [...getUserData(state, userId).timers.values()],
    getActivityEvents: () => [...state.activityEvents.values()],
  }
}

function mergeById<Row extends { id: string }>(rows: Row[], replacements: Row[] = []): Row[] {
  return [...new Map([...rows, ...replacements].map((row) => [row.id, row])).values()]
}
