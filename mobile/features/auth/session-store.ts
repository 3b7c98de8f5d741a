import type { Session } from '@tenths/api-client'
import { openAccount, type Account } from '@/features/account/account'
import { createObservable, type Observable } from '@/lib/observable'
import { createTaskQueue } from '@/lib/task-queue'
import type { Services } from '@/services/services'
import { revokeToken } from './revoke-token'
import { writeSessionRecord, type ConnectedFirm, type SessionUser } from './session-record'
import { clearSession, restoreSession, saveSession } from './stored-session'

export interface SignedInState {
  status: 'signedIn'
  firm: ConnectedFirm
  user: SessionUser
  account: Account
}

export type SessionState =
  | { status: 'loading' | 'failed'; firm: null }
  | { status: 'signedOut'; firm: ConnectedFirm | null }
  | SignedInState

/** Owns the stored session and the lifetime of its `Account`. Operations run one at a time. */
export interface SessionStore extends Observable<SessionState> {
  /** Never rejects: a storage error gives the status `failed`, from which it can be called again. */
  loadSession: () => Promise<void>
  connectFirm: (firm: ConnectedFirm) => Promise<void>
  /**
   * Keeps the local data if `session` is of the signed-in user, and clears it otherwise.
   * Only revokes `session` if `firm` is no longer the connected firm.
   */
  startSession: (firm: ConnectedFirm, session: Session) => Promise<void>
  signOut: () => Promise<void>
  /** Disposes the account and keeps its data. */
  unloadSession: () => Promise<void>
}

export function isSameUser(account: Account, session: Session): boolean {
  return account.firmId === session.firmId && account.userId === session.user.id
}

export function createSessionStore(services: Services): SessionStore {
  const { apiUrl, storage, devicePolicy, crashReporter } = services
  const { subscribe, getSnapshot, setSnapshot } = createObservable<SessionState>({
    status: 'loading',
    firm: null,
  })
  const enqueueTask = createTaskQueue()

  async function disposeAccount(): Promise<void> {
    const state = getSnapshot()
    if (state.status === 'signedIn') await state.account.dispose()
  }

  async function reloadState(): Promise<void> {
    try {
      await disposeAccount()
      setSnapshot(await loadState(services))
    } catch (error) {
      crashReporter.recordError(error)
      setSnapshot({ status: 'failed', firm: null })
    }
  }

  /** Reloads even if `writeSession` fails, so that the state always matches what a launch would read. */
  function changeSession(writeSession: (state: SessionState) => Promise<void>): Promise<void> {
    return enqueueTask(() => writeSession(getSnapshot()).finally(reloadState))
  }

  async function endSession({ firm, user, account }: SignedInState): Promise<void> {
    await account.dispose()
    await clearSession(services, firm, user)
  }

  return {
    subscribe,
    getSnapshot,
    loadSession: () => enqueueTask(reloadState),
    unloadSession: () => enqueueTask(disposeAccount),
    connectFirm: (firm) => changeSession(() => writeSessionRecord(storage, { firm, user: null })),
    startSession: (firm, session) =>
      changeSession(async (state) => {
        // The user can sign out or connect another firm while the sign-in code is exchanged.
        if (state.firm?.firmId !== firm.firmId) return revokeToken(apiUrl, session.token)
        if (state.status === 'signedIn' && !isSameUser(state.account, session))
          await endSession(state)
        await saveSession(services, firm, session)
      }),
    signOut: () =>
      changeSession(async (state) => {
        if (state.status === 'signedIn') await endSession(state)
        // The administrator enforces the firm's policy, so it stays for as long as the data does.
        await devicePolicy.removeAdmin().catch(crashReporter.recordError)
      }),
  }
}

async function loadState(services: Services): Promise<SessionState> {
  const { firm, user, token } = await restoreSession(services)
  if (!firm || !user) return { status: 'signedOut', firm }
  const account = await openAccount({ firmId: firm.firmId, userId: user.id, token }, services)
  return { status: 'signedIn', firm, user, account }
}
