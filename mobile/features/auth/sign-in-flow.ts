import { ApiUnreachableError, createApiClient, isRefusal, type Session } from '@tenths/api-client'
import { listUnsentReceipts } from '@/features/receipts/unsent-receipts'
import { createObservable, type Observable } from '@/lib/observable'
import type { Services } from '@/services/services'
import { createAuthorizationUrl, takeCodeVerifier } from './authorization-request'
import { revokeToken } from './revoke-token'
import type { ConnectedFirm } from './session-record'
import { isSameUser, type SessionState, type SessionStore } from './session-store'
import { listUnsyncedWork } from './unsynced-work'

export type SignInFailure = 'unreachable' | 'licence' | 'refused'

export type SignInState =
  | { status: 'idle' | 'browserOpen' | 'exchanging' }
  | { status: 'failed'; failure: SignInFailure }
  /** `session` is of another user, and the signed-in user has unsynced work. */
  | { status: 'confirmingUserSwitch'; firm: ConnectedFirm; session: Session; isConfirmed: boolean }

export interface RedirectParameters {
  code: string
  state: string
}

/** No operation rejects; the outcome is the next snapshot. */
export interface SignInFlow extends Observable<SignInState> {
  signIn: (firmId: string) => Promise<void>
  /** Android delivers the redirect to the browser call, to the router or to both. A repeat is ignored. */
  completeSignIn: (redirect: RedirectParameters) => Promise<void>
  confirmUserSwitch: () => Promise<void>
  /** Clears a failure, or declines a user switch and revokes the other user's token. */
  cancelSignIn: () => void
}

const IDLE: SignInState = { status: 'idle' }

export function createSignInFlow(sessionStore: SessionStore, services: Services): SignInFlow {
  const { apiUrl, authBrowser, crashReporter, storage } = services
  const { subscribe, getSnapshot, setSnapshot } = createObservable<SignInState>(IDLE)
  let lastCode: string | null = null

  function handleError(error: unknown): void {
    if (!isRefusal(error) && !(error instanceof ApiUnreachableError))
      crashReporter.recordError(error)
    setSnapshot({ status: 'failed', failure: classifyError(error) })
  }

  async function startSession(firm: ConnectedFirm, session: Session): Promise<SignInState> {
    await sessionStore.startSession(firm, session)
    const started = sessionStore.getSnapshot()
    if (started.status === 'signedIn') started.account.activityQueue.recordEvent('signed_in')
    return IDLE
  }

  async function exchangeCode({ code, state }: RedirectParameters): Promise<SignInState> {
    const { firm } = sessionStore.getSnapshot()
    const codeVerifier = firm && (await takeCodeVerifier(storage, firm.firmId, state))
    if (!firm || !codeVerifier) {
      // Android can deliver a used redirect again at a later launch, when no sign-in was requested.
      return needsSignIn(sessionStore.getSnapshot())
        ? { status: 'failed', failure: 'refused' }
        : IDLE
    }

    const api = createApiClient({ baseUrl: apiUrl })
    const session = await api.createToken({
      code,
      codeVerifier,
      redirectUri: authBrowser.redirectUri,
    })
    if (wouldDiscardWork(sessionStore.getSnapshot(), session)) {
      return { status: 'confirmingUserSwitch', firm, session, isConfirmed: false }
    }
    return startSession(firm, session)
  }

  async function completeSignIn(redirect: RedirectParameters): Promise<void> {
    if (redirect.code === lastCode) return
    lastCode = redirect.code
    setSnapshot({ status: 'exchanging' })
    await exchangeCode(redirect).then(setSnapshot, handleError)
  }

  async function openBrowser(firmId: string): Promise<void> {
    const redirectUrl = await authBrowser.openSignIn(await createAuthorizationUrl(services, firmId))
    // Android can report a dismissal after the router has already started the exchange.
    if (getSnapshot().status === 'browserOpen') setSnapshot(IDLE)
    if (!redirectUrl) return
    const { searchParams } = new URL(redirectUrl)
    await completeSignIn({
      code: searchParams.get('code') ?? '',
      state: searchParams.get('state') ?? '',
    })
  }

  return {
    subscribe,
    getSnapshot,
    completeSignIn,
    async signIn(firmId) {
      if (isSignInPending(getSnapshot())) return
      setSnapshot({ status: 'browserOpen' })
      await openBrowser(firmId).catch(handleError)
    },
    async confirmUserSwitch() {
      const state = getSnapshot()
      if (state.status !== 'confirmingUserSwitch') return
      setSnapshot({ ...state, isConfirmed: true })
      await startSession(state.firm, state.session).then(setSnapshot, handleError)
    },
    cancelSignIn() {
      const state = getSnapshot()
      if (state.status === 'confirmingUserSwitch') revokeToken(apiUrl, state.session.token)
      setSnapshot(IDLE)
    },
  }
}

export function isSignInPending({ status }: SignInState): boolean {
  return status === 'browserOpen' || status === 'exchanging'
}

function needsSignIn(sessionState: SessionState): boolean {
  return (
    sessionState.status !== 'signedIn' ||
    sessionState.account.syncEngine.status.getSnapshot().needsSignIn
  )
}

function wouldDiscardWork(sessionState: SessionState, session: Session): boolean {
  if (sessionState.status !== 'signedIn' || isSameUser(sessionState.account, session)) return false
  const { account } = sessionState
  const work = listUnsyncedWork({
    status: account.syncEngine.status.getSnapshot(),
    unsentReceiptCount: listUnsentReceipts(account).length,
    unsavedFormCount: account.unsavedFormStore.listForms().length,
  })
  return work.length > 0
}

function classifyError(error: unknown): SignInFailure {
  if (error instanceof ApiUnreachableError) return 'unreachable'
  return isRefusal(error, 'licence') ? 'licence' : 'refused'
}
